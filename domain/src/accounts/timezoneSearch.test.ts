import { searchTimezones } from './timezoneSearch';

describe('searchTimezones', () => {
  it.each([
    [' new york ', 'America/New_York'],
    ['São Paulo', 'America/Sao_Paulo'],
    ['europe/zürich', 'Europe/Zurich'],
  ])('finds "%s" whatever its case, accents and separators', (searchText, timezone) => {
    expect(searchTimezones(searchText, 'Europe/Rome')).toEqual([timezone]);
  });

  it('lists the selected zone first, even one that the table lacks', () => {
    expect(searchTimezones('', 'UTC')[0]).toBe('UTC');
  });

  it('lists the selected zone once', () => {
    expect(searchTimezones('rome', 'Europe/Rome')).toEqual(['Europe/Rome']);
  });
});
