import { signInFormSchema } from '@varco/domain/accounts/signInForm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { PASSWORD_FIELD_PROPS } from '@/app/screens/shared/passwordFieldProps';
import { SubmitButton } from '@/app/screens/shared/SubmitButton';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { BrandLogo } from '@/components/BrandLogo';
import { FormTextField } from '@/components/FormTextField';
import { RadialGlow } from '@/components/RadialGlow';
import { ScrollScreen } from '@/components/ScrollScreen';
import { TextLink } from '@/components/TextLink';
import { useIsShortWindow } from '@/components/useIsShortWindow';
import { useAccountActions } from '@/hooks/useAccountActions';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { spacingScale } from '@/theme';

import { EmailField } from './EmailField';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { signIn } = useAccountActions();
  const form = useSchemaForm(signInFormSchema, { email: '', password: '' });
  const submission = useFormSubmission(form, signIn);
  const isCompact = useIsShortWindow();

  return (
    <ScrollScreen
      backdrop={<RadialGlow centerX="15%" centerY="3%" radiusX="95%" radiusY="44%" />}
      contentStyle={styles.content}
    >
      <BrandLogo size={isCompact ? 44 : 64} />
      <View style={[styles.introduction, !isCompact && styles.introductionMargins]}>
        <AppText role="heading" variant={isCompact ? 'headline' : 'display'}>
          {t('account.signIn.title')}
        </AppText>
        <AppText color="textSecondary">{t('account.signIn.message')}</AppText>
      </View>
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        label={t('account.fields.password')}
        returnKeyType="go"
        onSubmitEditing={submission.submitForm}
      />
      <TextLink
        label={t('account.signIn.forgotPassword')}
        onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email') })}
        style={styles.resetLink}
      />
      <SubmitButton label={t('account.signIn.submit')} submission={submission} />
      <ActionButton
        variant="secondary"
        label={t('account.signIn.register')}
        onPress={() => navigation.navigate('Register')}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    justifyContent: 'center',
    paddingTop: spacingScale.xl,
    paddingHorizontal: spacingScale.xl,
  },
  introduction: { gap: spacingScale.sm },
  introductionMargins: { marginTop: spacingScale.md, marginBottom: spacingScale.lg },
  // The link's 44 pt touch target already provides the spacing.
  resetLink: { alignSelf: 'flex-end', marginVertical: -spacingScale.sm },
});
