import {
  calendarDateSchema,
  documentIdSchema,
  emailSchema,
  epochMsSchema,
  shortTextSchema,
} from './fields';

describe('documentIdSchema', () => {
  it('accepts letters, digits, hyphens and underscores', () => {
    expect(documentIdSchema.safeParse('aB3-x_9').success).toBe(true);
  });

  it.each(['', 'a/b', '..', '__name__', 'a\n'])('rejects %j', (documentId) => {
    expect(documentIdSchema.safeParse(documentId).success).toBe(false);
  });
});

describe('shortTextSchema', () => {
  it('collapses whitespace', () => {
    expect(shortTextSchema.parse('  Ada \n\t Rossi ')).toBe('Ada Rossi');
  });

  it('applies the limit of 80 characters after trimming', () => {
    expect(shortTextSchema.parse(` ${'a'.repeat(80)} `)).toHaveLength(80);
  });

  it('rejects 81 characters', () => {
    expect(shortTextSchema.safeParse('a'.repeat(81)).success).toBe(false);
  });

  it('rejects whitespace alone', () => {
    expect(shortTextSchema.safeParse(' \n').success).toBe(false);
  });
});

describe('emailSchema', () => {
  it('trims and lowercases an address', () => {
    expect(emailSchema.parse(' Ada@Example.com ')).toBe('ada@example.com');
  });

  it.each(['', 'ada', 'ada@example', 'ada rossi@example.com'])('rejects %j', (email) => {
    expect(emailSchema.safeParse(email).success).toBe(false);
  });
});

describe('calendarDateSchema', () => {
  it('accepts 29 February in a leap year', () => {
    expect(calendarDateSchema.safeParse('2028-02-29').success).toBe(true);
  });

  it.each(['2027-02-29', '2027-1-5', '2027-01-05T00:00:00Z'])('rejects %s', (date) => {
    expect(calendarDateSchema.safeParse(date).success).toBe(false);
  });
});

describe('epochMsSchema', () => {
  it('truncates a Firestore Timestamp to milliseconds', () => {
    expect(epochMsSchema.parse({ seconds: 12, nanoseconds: 345_999_000 })).toBe(12_345);
  });

  it('returns a number unchanged', () => {
    expect(epochMsSchema.parse(12_345)).toBe(12_345);
  });
});
