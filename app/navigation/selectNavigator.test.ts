import { selectNavigator } from './selectNavigator';

describe('selectNavigator', () => {
  it('selects auth without a session', () => {
    expect(selectNavigator(null)).toBe('auth');
  });

  it('selects staff for the staff role', () => {
    expect(selectNavigator({ role: 'staff' })).toBe('staff');
  });

  it.each([
    ['applicant', 'pending'],
    ['applicant', 'rejected'],
    ['member', 'active'],
    ['member', 'suspended'],
  ])('selects %s for member status %s', (expectedNavigator, status) => {
    expect(selectNavigator({ role: 'member', member: { status } })).toBe(expectedNavigator);
  });
});
