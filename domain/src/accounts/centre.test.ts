import { centreSchema } from './centre';

it('accepts an IANA timezone with surrounding spaces', () => {
  expect(centreSchema.shape.timezone.parse(' Europe/Rome ')).toBe('Europe/Rome');
});

it.each(['', 'Rome', 'Europe/Milan'])('rejects the timezone "%s"', (timezone) => {
  expect(centreSchema.shape.timezone.safeParse(timezone).error.issues).toMatchObject([
    { params: { validationCode: 'invalidTimezone' } },
  ]);
});
