import { parse } from 'papaparse';

import { serializeCsv } from './serializeCsv';

function roundTripText(text: string) {
  return parse(serializeCsv([[text, 'next']], 'en-GB'), { delimiter: ',', newline: '\r\n' }).data;
}

it('starts with a byte order mark, so that Excel reads accents', () => {
  expect(serializeCsv([['Perché']], 'en-GB')).toBe('\uFEFFPerché');
});

it.each(['=1+1', '+39 055', '-5 kg', '@coach', '\t=1', '\r=1', '=SUM(A1)\nsecond line'])(
  'keeps %j as text',
  (text) => {
    expect(roundTripText(text)).toEqual([[`'${text}`, 'next']]);
  },
);

it('keeps delimiters, quotes and line breaks inside one cell', () => {
  const text = 'Slow, "paused"\r\n=then fast';
  expect(roundTripText(text)).toEqual([[text, 'next']]);
});

it.each([
  ['en-GB', '62.5,,0,1000'],
  ['it-IT', '62,5;;0;1000'],
  ['de-DE', '62,5;;0;1000'],
])('uses the separators of %s', (locale, expectedLine) => {
  expect(serializeCsv([[62.5, null, 0, 1000]], locale)).toBe(`\uFEFF${expectedLine}`);
});
