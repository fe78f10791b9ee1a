import type { Member } from '@varco/domain/accounts/member';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardNumberField } from '@/app/screens/staff/shared/CardNumberField';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { useCardCorrectionForm } from '@/hooks/members/useCardCorrectionForm';

interface CardCorrectionSheetProps {
  member: Member;
  onHidden: () => void;
}

/** Opens on mount. Unmount it in `onHidden`, so that each opening starts from the stored number. */
export function CardCorrectionSheet({ member, onHidden }: CardCorrectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(true);
  const form = useCardCorrectionForm(member, () => setIsVisible(false));

  return (
    <BottomSheet
      title={t('members.cardCorrection.title')}
      isVisible={isVisible}
      isDirty={form.isDirty}
      onClose={() => setIsVisible(false)}
      onHidden={onHidden}
    >
      <AppText color="textSecondary">
        {t('members.cardCorrection.message', { name: member.name })}
      </AppText>
      <CardNumberField form={form} />
      <ActionButton
        label={t('common.save')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </BottomSheet>
  );
}
