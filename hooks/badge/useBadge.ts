import {
  type BadgeAvailability,
  getBadgeAvailability,
} from '@varco/domain/access/badgeAvailability';
import { useStore } from 'zustand';

import { useMemberSession } from '../useMemberSession';
import { useVoiceCommand, type VoiceControl } from '../voice/useVoiceCommand';
import type { BlockingStatus } from './useBluetoothNotice';
import { type DetectedReader, useDetectedReaders } from './useDetectedReaders';
import { type EntryControl, useEntryRequest } from './useEntryRequest';
import { useReaderScan } from './useReaderScan';

interface BadgeState extends EntryControl {
  availability: BadgeAvailability;
  /** Null when Bluetooth is ready, and before its status is known, so that Open shows at once. */
  blockingStatus: BlockingStatus | null;
  detectedReaders: DetectedReader[];
  voice: VoiceControl;
}

export function useBadge(): BadgeState {
  const { member, device } = useMemberSession();
  const availability = getBadgeAvailability(member, device);
  const scanner = useReaderScan(availability === 'available');
  const blockingStatus = useStore(scanner.store, ({ bluetoothStatus }) =>
    bluetoothStatus === 'ready' ? null : bluetoothStatus,
  );
  const detectedReaders = useDetectedReaders(scanner);
  const entryControl = useEntryRequest(scanner, availability);
  const voice = useVoiceCommand({
    requestEntry: entryControl.requestEntry,
    isEntryAvailable: availability === 'available' && blockingStatus === null,
    isHeadsetActive: false,
  });

  return { availability, blockingStatus, detectedReaders, voice, ...entryControl };
}
