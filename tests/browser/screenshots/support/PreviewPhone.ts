import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { DevSettings } from '@/dev/phone/devSettings';

type AccessibleName = string | RegExp;

/** Operates the preview. Where several elements match, the last is on the topmost screen or sheet. */
export class PreviewPhone {
  constructor(
    readonly page: Page,
    private readonly t: TFunction,
  ) {}

  async switchAccount(email: string) {
    await this.page.evaluate((address) => globalThis.varcoDev.switchAccount(address), email);
  }

  async updateSettings(settings: Partial<DevSettings>) {
    await this.page.evaluate((changes) => globalThis.varcoDev.updateSettings(changes), settings);
  }

  /** Refuses every call of `functionName` before it reaches the server. */
  async refuseCallable(functionName: string, reason: string) {
    const error = { status: 'FAILED_PRECONDITION', details: { reason } };
    await this.page.route(`**/${functionName}`, (route) => route.fulfill({ json: { error } }));
  }

  async tapButton(name: AccessibleName) {
    await this.page.getByRole('button', { name, exact: true }).last().click();
  }

  /** Taps the first row or card whose name contains `name`. */
  async tapRow(name: AccessibleName) {
    await this.page.getByRole('button', { name }).first().click();
  }

  async selectTab(name: AccessibleName) {
    await this.page.getByRole('tab', { name, exact: true }).last().click();
  }

  async fillField(label: AccessibleName, value: string) {
    await this.page.getByLabel(label, { exact: true }).last().fill(value);
  }

  async navigateBack() {
    await this.tapButton(this.t('common.back'));
  }

  /** Closes the topmost sheet or dialog, as Android's back button does. */
  async closeModal() {
    await this.page.keyboard.press('Escape');
  }

  async scrollToText(text: AccessibleName) {
    await this.locateText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }

  async waitForText(text: AccessibleName) {
    await this.locateText(text).waitFor();
  }

  async waitUntilLoaded() {
    const name = this.t('common.loading');
    await expect(this.page.getByRole('progressbar', { name })).toHaveCount(0);
    // An image outside the viewport loads lazily, so it may never complete.
    await this.page.waitForFunction(() =>
      [...document.images]
        .filter((image) => image.checkVisibility())
        .every((image) => image.complete || image.getBoundingClientRect().top > innerHeight),
    );
  }

  private locateText(text: AccessibleName) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }
}
