import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';

interface RegistrationCodeTextProps {
  code: string;
}

export function RegistrationCodeText({ code }: RegistrationCodeTextProps): ReactElement {
  const { t } = useTranslation();
  // The spaces make a screen reader spell the code out.
  const spokenLabel = t('members.registrationCode', { code: [...code].join(' ') });

  return (
    <AppText aria-label={spokenLabel} variant="subheading" color="accentLight" style={styles.code}>
      {code}
    </AppText>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2 },
});
