import type { Member } from '@varco/domain/accounts/member';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureReason } from '@/api/BackendError';
import { showToast } from '@/components/showToast';

import { useCallable } from '../useCallable';
import { type CardNumberForm, useCardNumberForm } from './useCardNumberForm';

/** Typed card numbers by member id. They outlive a form that is collapsed or filtered out. */
export type CardNumberDrafts = Map<string, string>;

export function useCardLinkForm(member: Member, drafts: CardNumberDrafts): CardNumberForm {
  const { t } = useTranslation();
  const linkMember = useCallable('linkMember');
  // The server refuses this code once another phone has replaced the one that staff checked. After
  // that refusal it is null, and the current code is sent.
  const [initialCode, setInitialCode] = useState<string | null>(member.registrationCode);

  async function linkCard(cardNumber: string): Promise<void> {
    const registrationCode = initialCode ?? member.registrationCode;
    try {
      await linkMember.mutateAsync({ memberId: member.id, cardNumber, registrationCode });
    } catch (error) {
      if (getFailureReason(error) === 'registrationCodeChanged') setInitialCode(null);
      throw error;
    }
    showToast({
      tone: 'success',
      title: t('members.registrations.linked'),
      message: t('members.registrations.linkedMessage', { name: member.name }),
    });
  }

  const form = useCardNumberForm(drafts.get(member.id) ?? '', linkCard);
  const { getValues } = form;

  useEffect(() => {
    return () => {
      drafts.set(member.id, getValues().cardNumber);
    };
  }, [drafts, member.id, getValues]);

  return form;
}
