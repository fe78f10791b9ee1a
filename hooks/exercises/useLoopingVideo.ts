import { useEvent } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';

import { useReducedMotion } from '@/components/useReducedMotion';

import { useIsScreenVisible } from '../useIsScreenVisible';

/** A connection that never answers would otherwise show the spinner until the player gives up. */
export const VIDEO_LOAD_TIMEOUT_MS = 20_000;

interface LoopingVideo {
  player: VideoPlayer;
  isReady: boolean;
  isPaused: boolean;
  togglePause: () => void;
}

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  player.muted = true;
  player.audioMixingMode = 'mixWithOthers';
  // A loop never ends, so the default would keep the screen on indefinitely.
  player.keepScreenOnWhilePlaying = false;
}

/** Plays `uri` silently while its screen is visible. With reduced motion it starts paused. */
export function useLoopingVideo(uri: string, onFailure: () => void): LoopingVideo {
  const player = useVideoPlayer(uri, configurePlayer);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const isScreenVisible = useIsScreenVisible();
  const isMotionReduced = useReducedMotion();
  const [isPausedByUser, setIsPausedByUser] = useState<boolean | null>(null);

  const isReady = status === 'readyToPlay';
  const isPaused = isPausedByUser ?? isMotionReduced;
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    if (isPaused || !isScreenVisible) player.pause();
    else if (isReady) player.play();
  }, [player, isPaused, isScreenVisible, isReady]);

  useEffect(() => {
    if (status === 'error') reportFailure();
  }, [status]);

  useEffect(() => {
    if (isReady || !isScreenVisible) return;
    const timer = setTimeout(() => reportFailure(), VIDEO_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady, isScreenVisible]);

  return { player, isReady, isPaused, togglePause: () => setIsPausedByUser(!isPaused) };
}
