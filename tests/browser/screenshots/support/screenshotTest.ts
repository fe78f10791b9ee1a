import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join, parse } from 'node:path';

import { test as baseTest } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { CentreFixture } from '@/dev/fixtures/centreFixture';
import { createI18n } from '@/i18n/createI18n';

import { getPreviewPath } from '../../getPreviewPath';
import { PreviewPhone } from './PreviewPhone';
import { ScreenRecorder } from './ScreenRecorder';
import { createTemporaryCentre, deleteCentre } from './temporaryCentre';

interface ScreenshotFixtures {
  /** Translates into the language of the project. */
  t: TFunction;
  /** A new, signed-out phone. What it saves while offline is discarded with it. */
  phone: PreviewPhone;
  /** Writes to `screenshots/<project>/<scenario file>/`. */
  recorder: ScreenRecorder;
  /** An empty centre for a scenario that writes to the server, which must not change the seed. */
  centre: CentreFixture;
}

export const test = baseTest.extend<ScreenshotFixtures>({
  t: ({ locale }, provideFixture) => provideFixture(createI18n([locale]).t),

  phone: async ({ page, t }, provideFixture) => {
    // Intercepting Metro's sockets keeps an edit from reloading the page during a scenario.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await page.goto(getPreviewPath(randomUUID()));
    await page.getByRole('button', { name: t('account.signIn.submit') }).waitFor({ timeout: 0 });
    await provideFixture(new PreviewPhone(page, t));
    // Leaving the page closes its Firestore channel, which the emulator would otherwise keep open.
    await page.goto('about:blank');
  },

  recorder: async ({ phone }, provideFixture, { project, file }) => {
    const outputDirectory = join('screenshots', project.name, parse(file).name);
    await rm(outputDirectory, { recursive: true, force: true });
    await provideFixture(new ScreenRecorder(phone, outputDirectory));
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  centre: async ({}, provideFixture) => {
    const centre = await createTemporaryCentre();
    await provideFixture(centre);
    await deleteCentre(centre.id);
  },
});
