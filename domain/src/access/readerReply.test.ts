import { readerReplySchema } from './readerReply';

it('keeps a known denial reason', () => {
  const reply = { result: 'denied', reason: 'clockSkew' };

  expect(readerReplySchema.parse(reply)).toEqual(reply);
});

it('keeps the result when the reason is unknown', () => {
  expect(readerReplySchema.parse({ result: 'denied', reason: 'doorJammed' })).toEqual({
    result: 'denied',
  });
});

it('rejects an unknown result', () => {
  expect(readerReplySchema.safeParse({ result: 'ok' }).success).toBe(false);
});
