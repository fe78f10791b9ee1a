import type { BadgeAvailability } from '@varco/domain/access/badgeAvailability';
import type { DeviceCredential } from '@varco/domain/access/deviceCredential';
import type { PresenceMethod } from '@varco/domain/access/presence';
import type { ReaderCriteria } from '@varco/domain/access/readerSelection';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/showToast';
import type { ReaderScanner } from '@/services/reader/readerScanner';
import { sendCredential } from '@/services/reader/sendCredential';
import { createPresenceRecord, type PresenceRecord } from '@/store/records/presenceRecord';

import { useDeviceCredential } from '../useDeviceCredential';
import { useMemberRuntime } from '../useMemberRuntime';
import { useMemberSession } from '../useMemberSession';
import { useServices } from '../useServices';
import { type EntryPhase, useEntryPhase } from './useEntryPhase';
import { useOutcomeToast } from './useOutcomeToast';

export interface EntryRequest extends ReaderCriteria {
  method: PresenceMethod;
}

export interface EntryControl {
  phase: EntryPhase;
  /** The request that `phase` describes, or null in phase `idle`. */
  activeRequest: EntryRequest | null;
  /** Sends the credential, reports the outcome and saves the presence, for every input method. */
  requestEntry: (request: EntryRequest) => void;
}

export function useEntryRequest(
  scanner: ReaderScanner,
  availability: BadgeAvailability,
): EntryControl {
  const { t } = useTranslation();
  const { readerTransport: transport } = useServices();
  const { member, readers } = useMemberSession();
  const { recordStore } = useMemberRuntime();
  const deviceCredential = useDeviceCredential();
  const showOutcomeToast = useOutcomeToast();
  const { phase, runAttempt } = useEntryPhase();
  const [lastRequest, setLastRequest] = useState<EntryRequest | null>(null);

  function savePresence(presence: PresenceRecord): void {
    recordStore.saveRecord('presences', presence).catch(() => {
      const title = t(`badge.result.${presence.result}`);
      showToast({ tone: 'warning', title, message: t('badge.result.presenceUnsaved') });
    });
  }

  async function attemptEntry(
    credential: DeviceCredential,
    request: EntryRequest,
  ): Promise<boolean> {
    setLastRequest(request);
    const { method, ...criteria } = request;
    const outcome = await sendCredential({ transport, scanner, credential, readers }, criteria);
    showOutcomeToast(outcome);
    if (outcome.type !== 'replied') return false;

    const { packet, reader } = outcome;
    const { result } = outcome.reply;
    savePresence(createPresenceRecord({ packet, member, readerId: reader.id, result, method }));
    return result === 'granted';
  }

  function requestEntry(request: EntryRequest): void {
    if (availability === 'deviceDisabled') {
      const title = t('badge.availability.deviceDisabled.title');
      showToast({ tone: 'danger', icon: 'cellphone-off', title });
    } else if (availability === 'available' && deviceCredential) {
      runAttempt(() => attemptEntry(deviceCredential, request));
    }
  }

  return { phase, activeRequest: phase === 'idle' ? null : lastRequest, requestEntry };
}
