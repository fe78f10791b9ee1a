import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { cornerRadius, getToneFill, spacingScale, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  /** In a column, set `alignSelf` here so that the chip does not stretch. */
  style?: StyleProp<ViewStyle>;
}

export function StatusChip({ label, tone, icon, style }: StatusChipProps): ReactElement {
  return (
    <View style={[styles.chip, { backgroundColor: getToneFill(tone) }, style]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <AppText variant="chip" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: cornerRadius.tile,
  },
  label: { flexShrink: 1 },
});
