import { accountCallables } from '@varco/domain/accounts/accountCallables';
import type { Member } from '@varco/domain/accounts/member';
import { useEffect, useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { getFailureReason } from '@/api/BackendError';
import { showToast } from '@/components/showToast';

import { useCallable } from '../useCallable';
import { useErrorToast } from '../useErrorToast';
import { useSchemaForm } from '../useSchemaForm';

const cardLinkSchema = accountCallables.linkMember.input.pick({ cardNumber: true });
type CardLinkValues = z.infer<typeof cardLinkSchema>;

/** Typed card numbers by member id. They outlive a form that is collapsed or filtered out. */
export type CardNumberDrafts = Map<string, string>;

interface CardLinkFormState {
  control: Control<CardLinkValues, unknown, CardLinkValues>;
  isSubmitting: boolean;
  submitForm: () => void;
}

export function useCardLinkForm(member: Member, drafts: CardNumberDrafts): CardLinkFormState {
  const { t } = useTranslation();
  const linkMember = useCallable('linkMember');
  const showErrorToast = useErrorToast();
  const { control, formState, getValues, handleSubmit, setError } = useSchemaForm(cardLinkSchema, {
    cardNumber: drafts.get(member.id) ?? '',
  });
  const { isSubmitting } = formState;
  // The server refuses this code once another phone has replaced the one that staff checked. After
  // that refusal it is null, and the current code is sent.
  const [initialCode, setInitialCode] = useState<string | null>(member.registrationCode);

  useEffect(() => {
    return () => {
      drafts.set(member.id, getValues('cardNumber'));
    };
  }, [drafts, member.id, getValues]);

  async function linkCard({ cardNumber }: CardLinkValues): Promise<void> {
    const registrationCode = initialCode ?? member.registrationCode;
    try {
      await linkMember.mutateAsync({ memberId: member.id, cardNumber, registrationCode });
      showToast({
        tone: 'success',
        title: t('members.registrations.linked'),
        message: t('members.registrations.linkedMessage', { name: member.name }),
      });
    } catch (error) {
      const reason = getFailureReason(error);
      if (reason === 'registrationCodeChanged') setInitialCode(null);
      if (reason === 'cardNumberInUse') {
        setError('cardNumber', { message: t('errors.cardNumberInUse') }, { shouldFocus: true });
      } else {
        showErrorToast(error);
      }
    }
  }

  function submitForm(): void {
    if (!isSubmitting) void handleSubmit(linkCard)();
  }

  return { control, isSubmitting, submitForm };
}
