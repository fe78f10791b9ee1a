import { LISTEN_URL } from '@varco/domain/headset/listenLink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { cornerRadius, palette, spacingScale } from '@/theme';

import { InstructionCard } from './InstructionCard';

export function AssistantInstructions(): ReactElement {
  const { t } = useTranslation();

  return (
    <InstructionCard topic={Platform.OS === 'ios' ? 'ios' : 'android'}>
      <View style={styles.link}>
        <AppText selectable variant="subheading" color="accent" isCentered>
          {LISTEN_URL}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('headset.instructions.linkHint')}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('headset.instructions.unlockHint')}
      </AppText>
    </InstructionCard>
  );
}

const styles = StyleSheet.create({
  link: {
    gap: spacingScale.xs,
    padding: spacingScale.md,
    borderRadius: cornerRadius.field,
    backgroundColor: palette.raised,
  },
});
