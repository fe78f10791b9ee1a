import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { cornerRadius, fontFamily, getToneFill, palette, type Tone } from '@/theme';

import { getInitials } from './getInitials';

const INITIALS_TONES: Tone[] = ['accent', 'info', 'purple', 'success', 'warning'];
const INITIALS_SIZE_RATIO = 0.34;

interface MemberPhotoProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
  /** Defaults to a tone derived from `name`, which is the same on every screen. */
  tone?: Tone;
}

function selectTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return INITIALS_TONES[checksum % INITIALS_TONES.length] ?? 'accent';
}

export function MemberPhoto({
  name,
  photoUrl,
  size = 40,
  tone = selectTone(name),
}: MemberPhotoProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: getToneFill(tone) }]}
    >
      {photoUrl ? (
        // A disk cache would keep the photo after sign-out.
        <Image
          alt=""
          cachePolicy="memory"
          source={{ uri: photoUrl }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text
          allowFontScaling={false}
          style={[styles.initials, { color: palette[tone], fontSize: size * INITIALS_SIZE_RATIO }]}
        >
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.full,
    overflow: 'hidden',
  },
  initials: { fontFamily: fontFamily.extraBold },
});
