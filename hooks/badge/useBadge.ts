import {
  type BadgeAvailability,
  getBadgeAvailability,
} from '@varco/domain/access/badgeAvailability';
import { useStore } from 'zustand';

import type { ButtonActivation } from '../headset/useButtonActivation';
import { useHeadsetState } from '../headset/useHeadsetState';
import { useHeadsetTriggers } from '../headset/useHeadsetTriggers';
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
  headsetButton: ButtonActivation | null;
}

export function useBadge(): BadgeState {
  const { member, device } = useMemberSession();
  const availability = getBadgeAvailability(member, device);
  const headset = useHeadsetState();
  const scanner = useReaderScan(availability === 'available', headset.isScanRequired);
  const blockingStatus = useStore(scanner.store, ({ bluetoothStatus }) =>
    bluetoothStatus === 'ready' ? null : bluetoothStatus,
  );
  const detectedReaders = useDetectedReaders(scanner);
  const entryControl = useEntryRequest(scanner, availability);
  const isEntryAvailable = availability === 'available' && blockingStatus === null;
  const voice = useVoiceCommand({
    requestEntry: entryControl.requestEntry,
    isEntryAvailable,
    isHeadsetActive: headset.isButtonActive,
  });
  const headsetButton = useHeadsetTriggers(headset, {
    voice,
    scanner,
    isEntryAvailable,
    isEntryGranted: entryControl.phase === 'succeeded',
  });

  return { availability, blockingStatus, detectedReaders, voice, headsetButton, ...entryControl };
}
