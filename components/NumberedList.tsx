import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { cornerRadius, getToneFill, spacingScale } from '@/theme';

import { AppText } from './AppText';

interface NumberedListProps {
  lines: string[];
}

/** The parent, usually a `SurfaceCard`, sets the gap between the rows. */
export function NumberedList({ lines }: NumberedListProps): ReactElement {
  return (
    <>
      {lines.map((line, index) => (
        <View key={index} accessible style={styles.row}>
          <View style={styles.marker}>
            <AppText variant="chip" color="accentLight" isTabular>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{line}</AppText>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacingScale.md },
  marker: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.full,
    backgroundColor: getToneFill('accent'),
  },
  text: { flex: 1, alignSelf: 'center' },
});
