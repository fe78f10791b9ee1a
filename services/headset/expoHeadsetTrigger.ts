import type { HeadsetTrigger } from './HeadsetTrigger';
import { createSilentTrack, type SilentTrack } from './silentTrack';

/** A headset button reaches only the app that is playing audio, so a capture plays silence. */
export function createExpoHeadsetTrigger(): HeadsetTrigger {
  let track: SilentTrack | null = null;
  let suspensionCount = 0;

  function playUnlessSuspended(): void {
    if (suspensionCount === 0) track?.playTrack();
  }

  return {
    startCapture(label, observer) {
      track = createSilentTrack(label, {
        ...observer,
        onPress() {
          observer.onPress();
          playUnlessSuspended();
        },
      });
      playUnlessSuspended();
      return () => {
        track?.releaseTrack();
        track = null;
      };
    },
    suspendCapture() {
      suspensionCount += 1;
      track?.pauseTrack();
      return () => {
        suspensionCount -= 1;
        playUnlessSuspended();
      };
    },
  };
}
