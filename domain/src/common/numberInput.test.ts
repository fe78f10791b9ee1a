import { z } from 'zod';

import {
  createDecimalInputSchema,
  createIntegerInputSchema,
  createOptionalDecimalInputSchema,
} from './numberInput';

function getFirstIssue(schema, text) {
  return schema.safeParse(text).error?.issues[0];
}

describe.each([
  ['required', createDecimalInputSchema(z.number().max(500))],
  ['optional', createOptionalDecimalInputSchema(z.number().max(500))],
])('%s decimal input', (_, schema) => {
  it.each([
    ['93,5', 93.5],
    ['93.5', 93.5],
    [' 93.5 ', 93.5],
    ['93', 93],
    ['93,', 93],
    [',5', 0.5],
    ['1.25', 1.25],
    ['0', 0],
  ])('parses %j as %d', (text, expected) => {
    expect(schema.parse(text)).toBe(expected);
  });

  it.each(['9 3', '1e2', '80kg5', '0x10', 'Infinity', '-5', ',', '1.2.3', '1.000,5', '5²'])(
    'refuses %j',
    (text) => {
      expect(getFirstIssue(schema, text).params.validationCode).toBe('invalidDecimal');
    },
  );

  it.each(['1,000', '1.000'])('refuses the ambiguous %j', (text) => {
    expect(getFirstIssue(schema, text).params.validationCode).toBe('tooManyFractionDigits');
  });

  it('applies the limits of the value schema', () => {
    expect(getFirstIssue(schema, '500,01').code).toBe('too_big');
  });
});

describe('integer input', () => {
  const schema = createIntegerInputSchema(z.int().min(1));

  it.each(['12', ' 12 ', '012'])('parses %j as 12', (text) => {
    expect(schema.parse(text)).toBe(12);
  });

  it.each(['1,000', '1.000', '1 000', '12,5', '9 3', '1e2', '80kg5', '-5'])(
    'refuses %j',
    (text) => {
      expect(getFirstIssue(schema, text).params.validationCode).toBe('invalidInteger');
    },
  );

  it('applies the limits of the value schema', () => {
    expect(getFirstIssue(schema, '0').code).toBe('too_small');
  });
});

describe('blank text', () => {
  it.each([createIntegerInputSchema, createDecimalInputSchema])(
    'is an error for %p',
    (createSchema) => {
      expect(createSchema(z.number()).safeParse(' ').success).toBe(false);
    },
  );

  it('is null for an optional decimal', () => {
    expect(createOptionalDecimalInputSchema(z.number()).parse(' ')).toBeNull();
  });
});
