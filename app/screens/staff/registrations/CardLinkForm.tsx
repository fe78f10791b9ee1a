import type { Member } from '@varco/domain/accounts/member';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardNumberField } from '@/app/screens/staff/shared/CardNumberField';
import { DecisionButtons } from '@/app/screens/staff/shared/DecisionButtons';
import { type CardNumberDrafts, useCardLinkForm } from '@/hooks/members/useCardLinkForm';
import { useMemberStatusChange } from '@/hooks/members/useMemberStatusChange';
import { spacingScale } from '@/theme';

interface CardLinkFormProps {
  member: Member;
  drafts: CardNumberDrafts;
}

export function CardLinkForm({ member, drafts }: CardLinkFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useCardLinkForm(member, drafts);
  const rejection = useMemberStatusChange(member);

  return (
    <View style={styles.form}>
      <CardNumberField form={form} />
      <DecisionButtons
        rejectButton={{
          label: t('members.registrations.reject'),
          isLoading: rejection.isPending,
          onPress: rejection.runAction,
        }}
        acceptButton={{
          label: t('members.registrations.link'),
          icon: 'link-variant',
          isLoading: form.isSubmitting,
          onPress: form.submitForm,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacingScale.md, padding: spacingScale.lg, paddingTop: 0 },
});
