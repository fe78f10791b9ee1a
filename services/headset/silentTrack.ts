import { SECOND_MS } from '@varco/domain/common/calendar';
import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioMode,
  type AudioStatus,
} from 'expo-audio';

import silenceAsset from '@/assets/silence.wav';

import type { HeadsetObserver, LockScreenLabel } from './HeadsetTrigger';

/** The system sends media buttons only to an app whose audio does not mix with others. */
const AUDIO_MODE: Partial<AudioMode> = {
  interruptionMode: 'doNotMix',
  playsInSilentMode: true,
  shouldPlayInBackground: true,
};

/** By default iOS deactivates the session 100 ms after `pause`, which would stop the recognizer. */
const PLAYER_OPTIONS = { keepAudioSessionActive: true, updateInterval: SECOND_MS };

type PlaybackState = 'paused' | 'configuring' | 'starting' | 'playing';

export interface SilentTrack {
  playTrack(): void;
  pauseTrack(): void;
  releaseTrack(): void;
}

/** A looping silent track that reports every pause that `pauseTrack` did not cause as a press. */
export function createSilentTrack(label: LockScreenLabel, observer: HeadsetObserver): SilentTrack {
  const player = createAudioPlayer(silenceAsset, PLAYER_OPTIONS);
  const statusSubscription = player.addListener('playbackStatusUpdate', handleStatusUpdate);
  let state: PlaybackState = 'paused';
  let isOnLockScreen = false;
  player.loop = true;

  function handleFailure(): void {
    if (state === 'paused') return;
    state = 'paused';
    observer.onFailure();
  }

  function handleStatusUpdate(status: AudioStatus): void {
    if (status.error) {
      handleFailure();
    } else if (state === 'starting' && status.playing) {
      state = 'playing';
      // expo-video resets the iOS category asynchronously, possibly after `startPlayback` set it.
      setAudioModeAsync(AUDIO_MODE).catch(handleFailure);
    } else if (state === 'playing' && status.timeControlStatus === 'paused') {
      // `playing` is no criterion, because iOS also reports false while it buffers the next loop.
      state = 'paused';
      observer.onPress();
    } else {
      observer.onTick();
    }
  }

  async function startPlayback(): Promise<void> {
    await setAudioModeAsync(AUDIO_MODE);
    if (state !== 'configuring') return;
    await setIsAudioActiveAsync(true);
    if (state !== 'configuring') return;

    state = 'starting';
    // On iOS every call adds another toggle handler, and two handlers cancel each other.
    if (!isOnLockScreen) {
      const metadata = { title: label.title, artist: label.subtitle };
      player.setActiveForLockScreen(true, metadata, { isLiveStream: true });
      isOnLockScreen = true;
    }
    player.play();
  }

  return {
    playTrack() {
      state = 'configuring';
      startPlayback().catch(handleFailure);
    },
    pauseTrack() {
      state = 'paused';
      player.pause();
    },
    releaseTrack() {
      state = 'paused';
      statusSubscription.remove();
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      player.release();
      // Lets interrupted music resume. iOS rejects while other audio of this app is running.
      setIsAudioActiveAsync(false).catch(() => undefined);
    },
  };
}
