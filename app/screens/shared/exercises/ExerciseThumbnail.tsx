import type { Exercise } from '@varco/domain/training/exercise';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { useMediaUrlResolver } from '@/hooks/exercises/useMediaUrlResolver';
import { cornerRadius, palette } from '@/theme';

interface ExerciseThumbnailProps {
  /** Undefined while the library is unavailable. */
  exercise: Pick<Exercise, 'thumbnailUrl'> | undefined;
  size?: number;
}

interface ThumbnailImageProps {
  thumbnailUrl: string;
}

function ThumbnailImage({ thumbnailUrl }: ThumbnailImageProps): ReactElement {
  const resolveMediaUrl = useMediaUrlResolver();
  return (
    <Image
      alt=""
      source={{ uri: resolveMediaUrl(thumbnailUrl) }}
      cachePolicy="memory-disk"
      style={StyleSheet.absoluteFill}
    />
  );
}

/** The image covers an icon, which shows while the image is absent, loading or failed. */
export function ExerciseThumbnail({ exercise, size = 48 }: ExerciseThumbnailProps): ReactElement {
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      <Icon name="dumbbell" size={size / 2} color="textMuted" />
      {exercise?.thumbnailUrl ? <ThumbnailImage thumbnailUrl={exercise.thumbnailUrl} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.tile,
    backgroundColor: palette.raised,
    overflow: 'hidden',
  },
});
