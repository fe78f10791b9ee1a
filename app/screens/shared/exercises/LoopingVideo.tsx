import { VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { useLoopingVideo } from '@/hooks/exercises/useLoopingVideo';
import { palette, spacingScale } from '@/theme';

interface LoopingVideoProps {
  uri: string;
  onFailure: () => void;
}

/** Fits the whole picture into its parent. */
export function LoopingVideo({ uri, onFailure }: LoopingVideoProps): ReactElement {
  const { t } = useTranslation();
  const { player, isReady, isPaused, togglePause } = useLoopingVideo(uri, onFailure);

  return (
    <View style={StyleSheet.absoluteFill}>
      <VideoView
        player={player}
        contentFit="contain"
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        // Android's default SurfaceView ignores the rounded corners of its parent.
        surfaceType="textureView"
        style={styles.video}
      />
      {isReady ? (
        <View style={styles.control}>
          <IconButton
            icon={isPaused ? 'play' : 'pause'}
            label={t(isPaused ? 'exercises.video.play' : 'exercises.video.pause')}
            onPress={togglePause}
          />
        </View>
      ) : (
        <ActivityIndicator
          aria-label={t('exercises.video.loading')}
          size="large"
          color={palette.accent}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
  control: { position: 'absolute', end: spacingScale.sm, bottom: spacingScale.sm },
});
