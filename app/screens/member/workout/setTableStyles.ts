import { StyleSheet } from 'react-native';

import { controlSize, spacingScale } from '@/theme';

/** Five columns share the card's width, so their text cannot grow without bound. */
export const MAX_TABLE_FONT_SCALE = 1.3;

export const setTableStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacingScale.xs,
    paddingStart: spacingScale.xs,
    paddingEnd: spacingScale.md,
  },
  numberColumn: { width: 42 },
  lastTimeColumn: { flex: 5 },
  loadColumn: { flex: 4.5 },
  repsColumn: { flex: 3.5, minWidth: controlSize.touchTarget },
  actionColumn: { width: controlSize.touchTarget },
});
