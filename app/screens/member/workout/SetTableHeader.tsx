import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';

import { MAX_TABLE_FONT_SCALE, setTableStyles } from './setTableStyles';

const COLUMNS = [
  { name: 'set', style: setTableStyles.numberColumn },
  { name: 'lastTime', style: setTableStyles.lastTimeColumn },
  { name: 'load', style: setTableStyles.loadColumn },
  { name: 'reps', style: setTableStyles.repsColumn },
] as const;

/** Hidden from screen readers, because each control's label names its column. */
export function SetTableHeader(): ReactElement {
  const { t } = useTranslation();

  return (
    <View aria-hidden style={setTableStyles.row}>
      {COLUMNS.map(({ name, style }) => (
        <AppText
          key={name}
          variant="overline"
          color="textMuted"
          isCentered
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
          style={style}
        >
          {t(`workout.columns.${name}`)}
        </AppText>
      ))}
      <View style={setTableStyles.actionColumn} />
    </View>
  );
}
