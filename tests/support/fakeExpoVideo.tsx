import { EventEmitter } from 'node:events';

import { useMemo } from 'react';
import { View } from 'react-native';

/** The part of expo-video's player that the app uses. It loads nothing: a test sets its status. */
class FakeVideoPlayer {
  status = 'loading';
  playing = false;

  private readonly emitter = new EventEmitter();

  constructor(readonly source: string) {}

  addListener(eventName, listener) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  setStatus(status) {
    this.status = status;
    this.emitter.emit('statusChange', { status });
  }
}

export function useVideoPlayer(source, configurePlayer) {
  return useMemo(() => {
    const player = new FakeVideoPlayer(source);
    configurePlayer(player);
    return player;
  }, [source, configurePlayer]);
}

/** A test reaches the player through the `player` prop of the element `video-view`. */
export function VideoView(props) {
  return <View testID="video-view" {...props} />;
}
