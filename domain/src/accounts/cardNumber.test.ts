import { cardNumberSchema, normalizeCardNumber } from './cardNumber';

describe('normalizeCardNumber', () => {
  it.each(['AB 0048', 'ab-0048', 'aB\u00a00048', 'ab\u20130048', ' a b 00-48 '])(
    'normalizes "%s" to ab0048',
    (cardNumber) => {
      expect(normalizeCardNumber(cardNumber)).toBe('ab0048');
    },
  );

  it('keeps leading zeros', () => {
    expect(normalizeCardNumber('0048')).toBe('0048');
  });
});

describe('cardNumberSchema', () => {
  it('trims a number and keeps its inner spaces', () => {
    expect(cardNumberSchema.parse(' 0048 2210 ')).toBe('0048 2210');
  });

  it('accepts 32 characters', () => {
    expect(cardNumberSchema.safeParse('1'.repeat(32)).success).toBe(true);
  });

  it.each(['', '  ', '- -', '1'.repeat(33)])('rejects "%s"', (cardNumber) => {
    expect(cardNumberSchema.safeParse(cardNumber).success).toBe(false);
  });
});
