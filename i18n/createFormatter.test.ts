import { createFormatter } from './createFormatter';
import { createI18n } from './createI18n';

function createRomeFormatter(languageTag) {
  const i18n = createI18n([languageTag]);
  return createFormatter({
    t: i18n.t,
    locale: i18n.language,
    timezone: 'Europe/Rome',
    today: '2027-01-12',
  });
}

describe('createFormatter', () => {
  it('formats an instant in the timezone of the centre', () => {
    const instant = Date.parse('2027-01-11T23:30:00Z');
    expect(createRomeFormatter('en').formatRelativeDateTime(instant)).toBe('Today, 00:30');
  });

  it('names the previous day in Italian', () => {
    expect(createRomeFormatter('it').formatRelativeDate('2027-01-11')).toBe('Ieri');
  });

  it('adds the year to a date in another year', () => {
    expect(createRomeFormatter('en').formatRelativeDate('2026-06-12')).toBe('12 Jun 2026');
  });

  it('uses the decimal separator of the locale', () => {
    expect(createRomeFormatter('it').formatNumber(93.5)).toBe('93,5');
  });
});

describe('formatWeek', () => {
  it.each([
    ['2027-01-11', '11–17 January'],
    ['2026-12-28', '28 Dec – 3 Jan'],
    ['2026-12-21', '21 Dec – 27 Dec 2026'],
  ])('formats the week of %s as %s', (weekStart, expected) => {
    expect(createRomeFormatter('en').formatWeek(weekStart)).toBe(expected);
  });
});

describe('formatShortDate', () => {
  it.each([
    ['2027-01-09', '9 Jan'],
    ['2026-01-09', '9 Jan 2026'],
  ])('formats %s as %s', (date, expected) => {
    expect(createRomeFormatter('en').formatShortDate(date)).toBe(expected);
  });
});

describe('formatPastMonth', () => {
  it.each([
    ['2026-07-09', 'July'],
    ['2026-01-20', 'January 2026'],
  ])('formats %s as %s', (date, expected) => {
    expect(createRomeFormatter('en').formatPastMonth(date)).toBe(expected);
  });
});
