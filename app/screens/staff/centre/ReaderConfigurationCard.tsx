import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Share, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { ListItem } from '@/components/ListItem';
import { showToast } from '@/components/showToast';
import { SurfaceCard } from '@/components/SurfaceCard';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { ReaderConfiguration } from '@/hooks/centre/useTokenRotation';
import { cornerRadius, palette, spacingScale } from '@/theme';

const FIELD_NAMES = ['token', 'accessListUrl'] as const;

interface ReaderConfigurationCardProps {
  readerLabel: string;
  configuration: ReaderConfiguration;
  onDone: () => void;
}

export function ReaderConfigurationCard({
  readerLabel,
  configuration,
  onDone,
}: ReaderConfigurationCardProps): ReactElement {
  const { t } = useTranslation();
  const title = t('centre.token.title', { label: readerLabel });
  useAnnouncement(title);

  function handleShare(): void {
    const lines = FIELD_NAMES.map(
      (name) => `${t(`centre.token.fields.${name}`)}: ${configuration[name]}`,
    );
    Share.share({ message: [readerLabel, ...lines].join('\n') }).catch(() =>
      showToast({ tone: 'danger', title: t('centre.token.shareFailed') }),
    );
  }

  return (
    <SurfaceCard tone="accent">
      <ListItem
        title={title}
        subtitle={t('centre.token.hint')}
        leading={<IconTile icon="key-variant" />}
        isPadded={false}
      />
      {FIELD_NAMES.map((name) => (
        <View key={name} style={styles.field}>
          <AppText variant="label" color="textSecondary">
            {t(`centre.token.fields.${name}`)}
          </AppText>
          <View style={styles.value}>
            <AppText testID={`reader-${name}`} selectable style={styles.valueText}>
              {configuration[name]}
            </AppText>
          </View>
        </View>
      ))}
      <ActionButton icon="share-variant" label={t('centre.token.share')} onPress={handleShare} />
      <ActionButton variant="secondary" label={t('centre.token.hide')} onPress={onDone} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacingScale.xs },
  // Manrope draws I and l alike, and a token may have to be typed by hand.
  valueText: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
  value: {
    padding: spacingScale.md,
    borderRadius: cornerRadius.field,
    backgroundColor: palette.background,
  },
});
