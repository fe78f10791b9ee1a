import { createRecordStore } from '@/store/records/recordStore';
import { setAppState } from '@/tests/support/appState';
import { launchBadge, pressOpen } from '@/tests/support/badgeScenario';
import { resetPassword } from '@/tests/support/resetPassword';
import { findButton } from '@/tests/support/steps/commonSteps';

describe('After a password reset, a signed-in phone', () => {
  let member;
  let phone;

  beforeEach(async () => {
    ({ member, phone } = await launchBadge());
    await resetPassword(member);
  });

  it('signs out when it returns to the foreground', async () => {
    await setAppState('background');
    await setAppState('active');

    expect(await findButton('Sign in')).toBeOnTheScreen();
  });

  it('signs out at its next call, and keeps the record that the call carried', async () => {
    await pressOpen();

    await findButton('Sign in');
    expect(await createRecordStore(phone.keyValueStorage, member.id).countPendingRecords()).toBe(1);
  });
});
