import { z } from 'zod';

import { parseVersioned, serializeVersioned } from './versionedStorage';

const format = { version: 1, schema: z.object({ count: z.number() }) };

describe('parseVersioned', () => {
  it('returns the value that serializeVersioned stored', () => {
    expect(parseVersioned(format, serializeVersioned(format, { count: 3 }))).toEqual({ count: 3 });
  });

  it.each([
    ['an absent item', null],
    ['truncated JSON', '{"version":1,"val'],
    ['a value that fails the schema', '{"version":1,"value":{"count":"3"}}'],
    ['another version', '{"version":2,"value":{"count":3}}'],
  ])('returns null for %s', (_description, text) => {
    expect(parseVersioned(format, text)).toBeNull();
  });
});
