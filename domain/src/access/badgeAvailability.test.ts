import { getBadgeAvailability } from './badgeAvailability';

it.each([
  ['active', 'active', 'available'],
  ['active', 'pending', 'activationPending'],
  ['active', 'disabled', 'deviceDisabled'],
  ['pending', 'active', 'activationPending'],
  ['rejected', 'active', 'activationPending'],
  ['suspended', 'active', 'memberSuspended'],
  ['suspended', 'pending', 'memberSuspended'],
])('maps member status %s and device state %s to %s', (status, state, expectedAvailability) => {
  expect(getBadgeAvailability({ status }, { state })).toBe(expectedAvailability);
});

it('reports deviceUnregistered for an active member without a device', () => {
  expect(getBadgeAvailability({ status: 'active' }, null)).toBe('deviceUnregistered');
});
