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

  // Requesting a code turns `deviceDisabled` into `deviceUnregistered` before the server answers.
  // The key keeps the card mounted across that change, so that it can show the answer.
  const setupCard = <DeviceSetupCard key="setup" />;

  if (availability === 'deviceUnregistered') return setupCard;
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
      {isDisabled && setupCard}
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
