import type { Member } from '@varco/domain/accounts/member';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/showToast';

import { useCallable } from '../useCallable';
import { type CardNumberForm, useCardNumberForm } from './useCardNumberForm';

export function useCardCorrectionForm(member: Member, onSaved: () => void): CardNumberForm {
  const { t } = useTranslation();
  const updateCardNumber = useCallable('updateCardNumber');

  return useCardNumberForm(member.cardNumber ?? '', async (cardNumber) => {
    await updateCardNumber.mutateAsync({ memberId: member.id, cardNumber });
    onSaved();
    showToast({ tone: 'success', title: t('members.cardCorrection.saved') });
  });
}
