import type { SpeechSynthesizer } from '@/services/headset/SpeechSynthesizer';

export class FakeSpeechSynthesizer implements SpeechSynthesizer {
  readonly spokenTexts: string[] = [];

  async speakText(text: string): Promise<void> {
    this.spokenTexts.push(text);
  }
}
