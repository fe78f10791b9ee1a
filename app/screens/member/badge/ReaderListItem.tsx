import { getSignalLevel, isRssiInRange, MAX_SIGNAL_LEVEL } from '@varco/domain/access/readerSignal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { READER_KIND_ICONS } from '@/app/screens/shared/readerKindIcons';
import { IconTile } from '@/components/IconTile';
import { ListItem } from '@/components/ListItem';
import { StatusChip } from '@/components/StatusChip';
import type { DetectedReader } from '@/hooks/badge/useDetectedReaders';
import { palette } from '@/theme';

import { SignalBars } from './SignalBars';

/** In a narrower window the chip leaves too little room for the label, so the subtitle has its text. */
const MIN_WINDOW_WIDTH_FOR_CHIP = 360;

interface ReaderListItemProps {
  detectedReader: DetectedReader;
  isSending: boolean;
  onPress: () => void;
}

export function ReaderListItem({
  detectedReader,
  isSending,
  onPress,
}: ReaderListItemProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { reader, bleName, rssi, isNearest } = detectedReader;
  const level = getSignalLevel(rssi);

  if (reader === null) {
    return (
      <ListItem
        leading={<IconTile icon="bluetooth" tone="neutral" />}
        title={bleName}
        titleColor="textSecondary"
        subtitle={t('badge.readers.unregistered')}
        trailing={<SignalBars level={level} color="textMuted" />}
      />
    );
  }

  const hasChip = width / fontScale >= MIN_WINDOW_WIDTH_FOR_CHIP;
  const nearestText = t('badge.readers.nearest');
  const levelText = t('badge.readers.signalLevel', { level, maxLevel: MAX_SIGNAL_LEVEL });
  const rssiText = isRssiInRange(rssi)
    ? t('badge.readers.rssi', { magnitude: -rssi })
    : t('badge.readers.outOfRange');

  return (
    <ListItem
      leading={
        <IconTile icon={READER_KIND_ICONS[reader.kind]} tone={isNearest ? 'accent' : 'neutral'} />
      }
      title={reader.label}
      subtitle={isNearest && !hasChip ? `${rssiText} · ${nearestText}` : rssiText}
      trailing={
        <>
          {hasChip && (
            <View aria-hidden={!isNearest} style={!isNearest && styles.hiddenChip}>
              <StatusChip tone="accent" label={nearestText} />
            </View>
          )}
          {isSending ? (
            <ActivityIndicator aria-hidden color={palette.accent} />
          ) : (
            <SignalBars level={level} color="textPrimary" />
          )}
        </>
      }
      accessibilityLabel={[reader.label, isNearest && nearestText, levelText]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  // The chip keeps its width, so that no row changes height when the nearest reader changes.
  hiddenChip: { opacity: 0 },
});
