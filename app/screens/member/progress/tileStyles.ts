import { StyleSheet } from 'react-native';

import { spacingScale } from '@/theme';

/** A grid of two equal columns, whose cards have the height of their row. */
export const tileStyles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacingScale.md },
  cell: { flexGrow: 1, flexBasis: '40%' },
  fullWidthCell: { flexBasis: '100%' },
  card: { flexGrow: 1, paddingHorizontal: 14, paddingVertical: spacingScale.md },
});
