import type { BadgeAvailability } from '@varco/domain/access/badgeAvailability';
import type { DeviceCredential } from '@varco/domain/access/deviceCredential';
import type { PresenceMethod } from '@varco/domain/access/presence';
import type { ReaderCriteria } from '@varco/domain/access/readerSelection';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getToastText, showToast, type ToastContent } from '@/components/showToast';
import type { ReaderScanner } from '@/services/reader/readerScanner';
import { sendCredential } from '@/services/reader/sendCredential';
import { createPresenceRecord, type PresenceRecord } from '@/store/records/presenceRecord';

import { useDeviceCredential } from '../useDeviceCredential';
import { useErrorMessage } from '../useErrorMessage';
import { useMemberRuntime } from '../useMemberRuntime';
import { useMemberSession } from '../useMemberSession';
import { useServices } from '../useServices';
import { type EntryPhase, type EntryReport, useEntryPhase } from './useEntryPhase';
import { useOutcomeToast } from './useOutcomeToast';

interface EntryRequest extends ReaderCriteria {
  method: PresenceMethod;
}

export interface EntryControl {
  phase: EntryPhase;
  /** The request that `phase` describes, or null in phase `idle`. */
  activeRequest: EntryRequest | null;
  /**
   * Sends the credential, reports the outcome and saves the presence, for every input method.
   * Resolves to null when the request is ignored.
   */
  requestEntry: (request: EntryRequest) => Promise<EntryReport | null>;
}

function reportEntry(toast: ToastContent, isGranted = false): EntryReport {
  showToast(toast);
  return { isGranted, text: getToastText(toast) };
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
  const getOutcomeToast = useOutcomeToast();
  const getErrorMessage = useErrorMessage();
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
  ): Promise<EntryReport> {
    setLastRequest(request);
    const { method, ...criteria } = request;
    const outcome = await sendCredential({ transport, scanner, credential, readers }, criteria);
    const isGranted = outcome.type === 'replied' && outcome.reply.result === 'granted';
    const report = reportEntry(getOutcomeToast(outcome), isGranted);

    if (outcome.type === 'replied') {
      const { packet, reader } = outcome;
      const { result } = outcome.reply;
      savePresence(createPresenceRecord({ packet, member, readerId: reader.id, result, method }));
    }
    return report;
  }

  function reportError(error: unknown): EntryReport {
    return reportEntry({ tone: 'danger', title: getErrorMessage(error) });
  }

  async function requestEntry(request: EntryRequest): Promise<EntryReport | null> {
    if (availability === 'deviceDisabled') {
      const title = t('badge.availability.deviceDisabled.title');
      return reportEntry({ tone: 'danger', icon: 'cellphone-off', title });
    }
    if (availability !== 'available' || !deviceCredential) return null;
    return runAttempt(() => attemptEntry(deviceCredential, request).catch(reportError));
  }

  return { phase, activeRequest: phase === 'idle' ? null : lastRequest, requestEntry };
}
