import type { Member } from '@varco/domain/accounts/member';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/FormTextField';
import { type CardNumberDrafts, useCardLinkForm } from '@/hooks/members/useCardLinkForm';
import { useMemberRejection } from '@/hooks/members/useMemberRejection';
import { spacingScale } from '@/theme';

import { DecisionButtons } from '../DecisionButtons';

interface CardLinkFormProps {
  member: Member;
  drafts: CardNumberDrafts;
}

export function CardLinkForm({ member, drafts }: CardLinkFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, isSubmitting, submitForm } = useCardLinkForm(member, drafts);
  const rejection = useMemberRejection(member);

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="cardNumber"
        label={t('members.registrations.cardNumberLabel')}
        icon="card-account-details-outline"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        // Card numbers can contain letters, which a number pad lacks.
        keyboardType="numbers-and-punctuation"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <DecisionButtons
        rejectButton={{
          label: t('members.registrations.reject'),
          isLoading: rejection.isPending,
          onPress: rejection.runAction,
        }}
        acceptButton={{
          label: t('members.registrations.link'),
          icon: 'link-variant',
          isLoading: isSubmitting,
          onPress: submitForm,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacingScale.md, padding: spacingScale.lg, paddingTop: 0 },
});
