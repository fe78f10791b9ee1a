import fc from 'fast-check';

import {
  buildSearchFields,
  matchesTerms,
  parseSearchTerms,
  selectLookupPrefixes,
} from './memberSearch';

function getLookupPrefixes(searchText) {
  return selectLookupPrefixes(parseSearchTerms(searchText));
}

function matchesLookup(searchText, name, cardNumber) {
  const { searchPrefixes } = buildSearchFields(name, cardNumber);
  return getLookupPrefixes(searchText).some((prefix) => searchPrefixes.includes(prefix));
}

function matchesFilter(searchText, name, cardNumber) {
  return matchesTerms(parseSearchTerms(searchText), name, cardNumber);
}

function matchesMember(searchText, name, cardNumber = null) {
  return matchesLookup(searchText, name, cardNumber) && matchesFilter(searchText, name, cardNumber);
}

describe('search by name', () => {
  it.each([
    ['niccolo', 'Niccolò Ferri'],
    ['FERRI', 'Niccolò Ferri'],
    ['ferri nic', 'Niccolò Ferri'],
    ['  Ferri,   Niccolò ', 'Niccolò Ferri'],
    ["niccolo'", 'Niccolò Ferri'],
    ['niccolo\u0300', 'Niccolò Ferri'],
    ['niccolò', 'Niccolo Ferri'],
    ['soren', 'Søren Kjær'],
    ['kjaer', 'Søren Kjær'],
    ['strauss', 'Jörg Strauß'],
    ['STRAUẞ', 'Jörg Strauss'],
    ['lukasz walesa', 'Łukasz Wałęsa'],
    ['yildiz ipek', 'İpek Yıldız'],
    ['dang', 'Đặng Thị Hoa'],
    ["d'angelo", 'Sara D’Angelo'],
    ['d’angelo', "Sara D'Angelo"],
    ['dangelo', 'Sara DʼAngelo'],
    ['d angelo', 'Sara D’Angelo'],
    ['angelo', 'Sara D’Angelo'],
    ['deluca', 'Anna De Luca'],
    ['de luca', 'Anna Deluca'],
    ['marie', 'Anne-Marie Roux'],
    ['roux anne marie', 'Anne-Marie Roux'],
    ['anne-marie', 'Anne Marie Roux'],
    ['ИВАНОВ петр', 'Пётр Иванов'],
    ['ΚΩΣ', 'Κώστας Παππάς'],
    ['小明', '王小明'],
    ['𠮷', '𠮷田 花子'],
    ['김민', '김민준'],
    ['احمد', 'أَحْمَد علي'],
    ['शर्मा', 'प्रिया शर्मा'],
    ['Wolfeschlegelsteinhausenbergerdorff', 'Hubert Wolfeschlegelsteinhausenbergerdorff'],
  ])('matches %j to %s', (searchText, name) => {
    expect(matchesMember(searchText, name)).toBe(true);
  });

  it('does not match the middle of a word', () => {
    expect(matchesMember('erri', 'Niccolò Ferri')).toBe(false);
  });

  it('requires every term to match', () => {
    expect(matchesMember('ferri luca', 'Niccolò Ferri')).toBe(false);
  });

  it('does not match two terms to the same word', () => {
    expect(matchesMember('maria m', 'Maria Rossi')).toBe(false);
  });

  it('matches a term that is a prefix of another term', () => {
    expect(matchesMember('mar maria', 'Maria Marchi')).toBe(true);
  });
});

describe('search by card number', () => {
  it.each([
    ['0048-2210', '0048 2210'],
    ['00482210', '0048 2210'],
    ['0048 2210', '00482210'],
    ['0048 – 22', '0048-2210'],
    ['ferri 0048 2210', '0048 2210'],
    ['ab 12 cd', 'AB-12-CD'],
    ['12/345', '12.345'],
  ])('matches %j to card %s', (searchText, cardNumber) => {
    expect(matchesMember(searchText, 'Niccolò Ferri', cardNumber)).toBe(true);
  });

  it('treats leading zeros as significant', () => {
    expect(matchesMember('482210', 'Niccolò Ferri', '0048 2210')).toBe(false);
  });
});

describe('parseSearchTerms', () => {
  it.each(['', '   ', " - ' "])('returns no terms for %j', (searchText) => {
    expect(parseSearchTerms(searchText)).toEqual([]);
  });
});

describe('selectLookupPrefixes', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."abÀß1 -'王"), maxLength: 8 });

  it('looks up a card typed in groups by its whole number', () => {
    expect(getLookupPrefixes('0048 2210')).toEqual(['00482210']);
  });

  it('does not look up a card by the letters that all cards share', () => {
    expect(getLookupPrefixes('GYM 12')).toEqual(['12', 'gym12']);
  });

  it('never omits a member who matches the terms', () => {
    fc.assert(
      fc.property(textArbitrary, textArbitrary, textArbitrary, (searchText, name, cardNumber) => {
        fc.pre(parseSearchTerms(searchText).length > 0);
        expect(matchesMember(searchText, name, cardNumber)).toBe(
          matchesFilter(searchText, name, cardNumber),
        );
      }),
      { numRuns: 2000 },
    );
  });

  it('selects exactly the matching members for a single term', () => {
    fc.assert(
      fc.property(textArbitrary, textArbitrary, textArbitrary, (searchText, name, cardNumber) => {
        fc.pre(parseSearchTerms(searchText).length === 1);
        expect(matchesLookup(searchText, name, cardNumber)).toBe(
          matchesFilter(searchText, name, cardNumber),
        );
      }),
      { numRuns: 2000 },
    );
  });
});

describe('buildSearchFields', () => {
  it('removes case and accents from sortName', () => {
    expect(buildSearchFields('Émile Ødegaard', null).sortName).toBe('emile odegaard');
  });

  it('does not split a surrogate pair', () => {
    expect(buildSearchFields('𠮷', null).searchPrefixes).toEqual(['𠮷']);
  });
});
