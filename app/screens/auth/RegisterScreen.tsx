import { useNavigationState } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { SubmitButton } from '@/app/screens/shared/SubmitButton';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useRegistrationForm } from '@/hooks/account/useRegistrationForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { spacingScale } from '@/theme';

import { AccountButtons } from './AccountButtons';
import { RegistrationFields } from './RegistrationFields';

export function RegisterScreen({ navigation }: ScreenProps<'Register'>): ReactElement {
  const { t } = useTranslation();
  const { form, resumedEmail, ...submission } = useRegistrationForm();
  const mode = resumedEmail === null ? 'register' : 'resume';
  const isFirstRoute = useNavigationState((state) => state.routes[0]?.name === 'Register');
  const hasSignInRoute = useNavigationState((state) => state.routeNames.includes('SignIn'));

  useDiscardGuard(form.formState.isDirty && !isFirstRoute);

  // A sign-out makes SignIn available again, but the stack still holds only this screen.
  useEffect(() => {
    if (isFirstRoute && hasSignInRoute) navigation.replace('SignIn');
  }, [isFirstRoute, hasSignInRoute, navigation]);

  function handleBack(): void {
    // SignIn leaves the stack as soon as the account exists, before the submission ends.
    if (!isFirstRoute) navigation.goBack();
  }

  return (
    <ScrollScreen
      header={
        <ScreenTitleBar
          title={t(`account.${mode}.title`)}
          onBack={mode === 'register' ? handleBack : undefined}
        />
      }
      contentStyle={styles.content}
    >
      <AppText color="textSecondary">{t(`account.${mode}.message`)}</AppText>
      {resumedEmail !== null && (
        <ListGroup>
          <ListItem
            leading={<IconTile icon="check-bold" tone="success" />}
            title={t('account.accountCreated')}
            subtitle={resumedEmail}
          />
        </ListGroup>
      )}
      <RegistrationFields form={form} hasLoginFields={mode === 'register'} />
      <View style={styles.actions}>
        <SubmitButton label={t(`account.${mode}.submit`)} submission={submission} />
        {mode === 'resume' && <AccountButtons stage="unregistered" />}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacingScale.lg },
  actions: { gap: spacingScale.md, marginTop: spacingScale.sm },
});
