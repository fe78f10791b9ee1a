import { join } from 'node:path';

import { expect } from '@playwright/test';

import { findSeriousViolations } from './findSeriousViolations';
import type { PreviewPhone } from './PreviewPhone';

/** Saves numbered screenshots. An axe-core violation fails the scenario without stopping it. */
export class ScreenRecorder {
  private screenshotCount = 0;

  constructor(
    private readonly phone: PreviewPhone,
    private readonly outputDirectory: string,
  ) {}

  /** Captures the screen once it shows `expectedText` and no loading indicator. */
  async captureScreen(name: string, expectedText?: string | RegExp) {
    if (expectedText) await this.phone.waitForText(expectedText);
    await this.phone.waitUntilLoaded();
    await this.captureFrame(name);
  }

  /** Captures the part of the screen around `text`. */
  async captureSection(name: string, text: string | RegExp) {
    await this.phone.waitUntilLoaded();
    await this.phone.scrollToText(text);
    await this.captureFrame(name);
  }

  /** Captures the toast with `text`, then waits until it no longer covers the screen. */
  async captureToast(name: string, text: string) {
    const toast = this.phone.page.getByRole('alert').filter({ hasText: text });
    await toast.waitFor();
    await this.captureFrame(name);
    await toast.waitFor({ state: 'hidden' });
  }

  /** Captures the screen as it is, also while it is loading or has further pages to load. */
  async captureFrame(name: string) {
    const { page } = this.phone;
    this.screenshotCount += 1;
    const fileName = `${String(this.screenshotCount).padStart(2, '0')}-${name}.png`;
    await page.screenshot({ path: join(this.outputDirectory, fileName) });
    expect.soft(await findSeriousViolations(page), `axe-core on ${fileName}`).toEqual([]);
  }
}
