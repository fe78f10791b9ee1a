import { getPresenceId } from './presence';

it('derives the presence id from deviceCode and nonce', () => {
  expect(getPresenceId({ deviceCode: 'device', ts: 1, nonce: '00ff', sig: '' })).toBe(
    'device_00ff',
  );
});
