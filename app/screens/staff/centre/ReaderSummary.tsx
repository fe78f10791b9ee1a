import type { Reader } from '@varco/domain/access/reader';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { READER_KIND_ICONS } from '@/app/screens/shared/readerKindIcons';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { spacingScale } from '@/theme';

interface ReaderSummaryProps {
  reader: Reader;
}

export function ReaderSummary({ reader }: ReaderSummaryProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.summary}>
      <View style={styles.icon}>
        <IconTile icon={READER_KIND_ICONS[reader.kind]} size="large" />
      </View>
      <AppText role="heading" variant="headline" isCentered>
        {reader.label}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t(`centre.readers.kinds.${reader.kind}`)} · {reader.bleName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacingScale.xs, marginBottom: spacingScale.sm },
  icon: { alignSelf: 'center', marginBottom: spacingScale.xs },
});
