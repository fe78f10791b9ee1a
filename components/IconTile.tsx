import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { cornerRadius, getToneFill, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';

const ICON_SIZES = { regular: 20, large: 36 };

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof ICON_SIZES;
}

export function IconTile({ icon, tone = 'accent', size = 'regular' }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: getToneFill(tone) }]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: 40, height: 40, borderRadius: cornerRadius.tile },
  large: { width: 72, height: 72, borderRadius: 24 },
});
