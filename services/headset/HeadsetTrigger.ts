export interface HeadsetObserver {
  /** A headset disconnect or an incoming call is indistinguishable from a press. */
  onPress(): void;
  /** Called periodically by a native clock, which keeps running when Android pauses JS timers. */
  onTick(): void;
  /** The system refused playback, so no press can arrive. */
  onFailure(): void;
}

export interface LockScreenLabel {
  title: string;
  subtitle: string;
}

/** The play/pause button of a headset. Capturing it interrupts the audio of other apps. */
export interface HeadsetTrigger {
  /** Returns the function that stops the capture. One capture runs at a time. */
  startCapture(label: LockScreenLabel, observer: HeadsetObserver): () => void;
  /**
   * Ignores the button while another part of the app uses the audio session. Returns the function
   * that ends the suspension. Suspensions can overlap, and can begin before a capture.
   */
  suspendCapture(): () => void;
}
