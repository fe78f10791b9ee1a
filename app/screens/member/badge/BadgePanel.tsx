import type { ReactElement } from 'react';

import { useBadge } from '@/hooks/badge/useBadge';

import { DeviceSetupCard } from '../../shared/DeviceSetupCard';
import { HeadsetButtonStatus } from '../handsFree/HeadsetButtonStatus';
import { ActivationNotice } from './ActivationNotice';
import { BadgeCard } from './BadgeCard';
import { BluetoothNotice } from './BluetoothNotice';
import { ListeningSheet } from './ListeningSheet';
import { ReaderList } from './ReaderList';
import { SuspensionNotice } from './SuspensionNotice';

/** Holds the scan state, so that a signal update does not render the rest of the screen. */
export function BadgePanel(): ReactElement {
  const {
    availability,
    blockingStatus,
    detectedReaders,
    phase,
    activeRequest,
    requestEntry,
    voice,
    headsetButton,
  } = useBadge();
  const isDisabled = availability === 'deviceDisabled';

  if (availability === 'deviceUnregistered') return <DeviceSetupCard />;
  if (availability === 'activationPending') return <ActivationNotice />;
  if (availability === 'memberSuspended') return <SuspensionNotice />;
  if (blockingStatus && !isDisabled) return <BluetoothNotice status={blockingStatus} />;

  const requestedId = activeRequest?.peripheralId;
  const target = detectedReaders.find(({ peripheralId, isNearest }) =>
    requestedId ? peripheralId === requestedId : isNearest,
  );

  return (
    <>
      <BadgeCard
        state={isDisabled ? 'disabled' : phase}
        targetReader={target?.reader ?? null}
        onOpen={() => void requestEntry({ method: 'tap' })}
        hasMicrophone={voice.isMicrophoneAvailable && !isDisabled}
        onListen={() => void voice.startListening('voice')}
      />
      <ListeningSheet voice={voice} />
      {headsetButton && <HeadsetButtonStatus {...headsetButton} />}
      {isDisabled && <DeviceSetupCard />}
      {!isDisabled && (
        <ReaderList
          detectedReaders={detectedReaders}
          sendingPeripheralId={phase === 'sending' ? requestedId : undefined}
          onSelect={(peripheralId) => void requestEntry({ method: 'tap', peripheralId })}
        />
      )}
    </>
  );
}
