import type {
  HeadsetObserver,
  HeadsetTrigger,
  LockScreenLabel,
} from '@/services/headset/HeadsetTrigger';

export class FakeHeadsetTrigger implements HeadsetTrigger {
  private observer: HeadsetObserver | null = null;
  private suspensionCount = 0;

  /** Whether a press would reach the app. */
  get isCapturing(): boolean {
    return this.observer !== null && this.suspensionCount === 0;
  }

  startCapture(_label: LockScreenLabel, observer: HeadsetObserver): () => void {
    this.observer = observer;
    return () => {
      this.observer = null;
    };
  }

  suspendCapture(): () => void {
    this.suspensionCount += 1;
    return () => {
      this.suspensionCount -= 1;
    };
  }

  pressButton(): void {
    if (this.isCapturing) this.observer?.onPress();
  }

  emitTick(): void {
    this.observer?.onTick();
  }

  emitFailure(): void {
    this.observer?.onFailure();
  }
}
