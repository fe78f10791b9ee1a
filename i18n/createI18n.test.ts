import { selectLocale } from './createI18n';

describe('selectLocale', () => {
  it.each([
    [['it-CH'], 'it-IT'],
    [['en-US', 'it-IT'], 'en-GB'],
    [['de-DE', 'it-IT'], 'it-IT'],
    [['de-DE'], 'en-GB'],
  ])('maps language tags %j to %s', (languageTags, expectedLocale) => {
    expect(selectLocale(languageTags)).toBe(expectedLocale);
  });
});
