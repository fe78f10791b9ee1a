import type { ReactElement } from 'react';

import { useBadge } from '@/hooks/badge/useBadge';

import { DeviceSetupCard } from '../../shared/DeviceSetupCard';
import { AvailabilityNotice } from './AvailabilityNotice';
import { BadgeCard } from './BadgeCard';
import { BluetoothNotice } from './BluetoothNotice';
import { ReaderList } from './ReaderList';

/** Holds the scan state, so that a signal update does not render the rest of the screen. */
export function BadgePanel(): ReactElement {
  const { availability, blockingStatus, detectedReaders, phase, requestEntry } = useBadge();
  const isDisabled = availability === 'deviceDisabled';

  if (availability === 'deviceUnregistered') return <DeviceSetupCard />;
  if (availability === 'activationPending' || availability === 'memberSuspended') {
    return <AvailabilityNotice availability={availability} />;
  }
  if (blockingStatus && !isDisabled) return <BluetoothNotice status={blockingStatus} />;

  return (
    <>
      <BadgeCard
        state={isDisabled ? 'disabled' : phase}
        nearestReader={detectedReaders.find(({ isNearest }) => isNearest)?.reader ?? null}
        onOpen={() => requestEntry({ method: 'tap' })}
      />
      {!isDisabled && (
        <ReaderList
          detectedReaders={detectedReaders}
          onSelect={(peripheralId) => requestEntry({ method: 'tap', peripheralId })}
        />
      )}
    </>
  );
}
