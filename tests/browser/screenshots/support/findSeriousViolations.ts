import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const SERIOUS_IMPACTS = ['serious', 'critical'];

/** Valid React Native hints, which react-native-web does not translate to HTML's `bday-*`. */
const BIRTH_DATE_AUTOFILL = /autocomplete="birthdate-(day|month|year)"/;

/** Returns one line for each element that breaks a serious or critical axe-core rule. */
export async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // The app has no frames, so axe does not need a second page to merge their results.
    .setLegacyMode()
    .analyze();

  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => ({ id, ...node })))
    .filter(({ id, html }) => !(id === 'autocomplete-valid' && BIRTH_DATE_AUTOFILL.test(html)))
    .map(({ id, html, failureSummary }) => `${id}: ${html} ${failureSummary}`);
}
