import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { NoticeBanner } from '@/components/NoticeBanner';
import { SurfaceCard } from '@/components/SurfaceCard';
import { useMediaUrlResolver } from '@/hooks/exercises/useMediaUrlResolver';
import { useIsConnected } from '@/hooks/useIsConnected';

import { LoopingVideo } from './LoopingVideo';

interface VideoCardProps {
  uri: string;
}

interface ExerciseVideoProps {
  videoUrl: string;
}

/** A failure unmounts the player, so a retry starts with a new one. */
function VideoCard({ uri }: VideoCardProps): ReactElement {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <SurfaceCard style={[styles.frame, styles.failure]}>
        <IconTile icon="video-off-outline" tone="neutral" />
        <AppText role="alert" variant="bodyStrong" isCentered>
          {t('exercises.video.failed')}
        </AppText>
        <ActionButton
          variant="secondary"
          size="compact"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => setHasFailed(false)}
        />
      </SurfaceCard>
    );
  }
  return (
    <SurfaceCard isPadded={false} style={styles.frame}>
      <LoopingVideo uri={uri} onFailure={() => setHasFailed(true)} />
    </SurfaceCard>
  );
}

export function ExerciseVideo({ videoUrl }: ExerciseVideoProps): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const resolveMediaUrl = useMediaUrlResolver();

  if (!isConnected) {
    return (
      <NoticeBanner tone="info" icon="cloud-off-outline" message={t('exercises.video.offline')} />
    );
  }
  return <VideoCard key={videoUrl} uri={resolveMediaUrl(videoUrl)} />;
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 4 / 3 },
  failure: { alignItems: 'center', justifyContent: 'center' },
});
