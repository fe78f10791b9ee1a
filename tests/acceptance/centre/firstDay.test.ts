import { randomUUID } from 'node:crypto';

import { findNearestReaderRow, findToast, pressOpen } from '@/tests/support/badgeScenario';
import { runCreateCentre } from '@/tests/support/runCreateCentre';
import { fillRegistration, findRegistrationCode, signIn } from '@/tests/support/steps/accountSteps';
import { findReaderConfiguration, submitNewReader } from '@/tests/support/steps/centreSteps';
import { launchPhone, pressButton } from '@/tests/support/steps/commonSteps';
import { pressTab, submitCardNumber } from '@/tests/support/steps/staffSteps';

const BLE_NAME = 'VARCO-FRONT';
const staffLogin = { email: `${randomUUID()}@example.com`, password: randomUUID() };
const memberLogin = { email: `${randomUUID()}@example.com`, password: randomUUID() };

/** Runs the command, and sets the staff password through the link that it prints. */
async function createCentre() {
  const { stdout } = await runCreateCentre({
    name: 'First Day Fitness',
    timezone: 'Europe/Rome',
    language: 'en',
    staffEmail: staffLogin.email,
  });
  const passwordLink = stdout.match(/^http\S+/m)[0];
  await fetch(`${passwordLink}&newPassword=${staffLogin.password}`);
  return stdout.match(/centreId=(\w+)/)[1];
}

it('takes a centre from centre:create to a new member opening a new reader', async () => {
  const centreId = await createCentre();

  const staffPhone = await launchPhone();
  await signIn(staffLogin);
  await pressTab('Centre');
  await pressButton('Add your first reader');
  await submitNewReader({ label: 'Front door', bleName: BLE_NAME });
  await pressButton('Issue token');
  const { token } = await findReaderConfiguration();
  await staffPhone.closeApp();

  const memberPhone = await launchPhone();
  await fillRegistration(memberLogin, centreId);
  await pressButton('Create account');
  const registrationCode = await findRegistrationCode();
  await memberPhone.closeApp();

  await staffPhone.launchApp();
  await pressButton(registrationCode);
  await submitCardNumber('0001');
  await findToast('Card linked');

  memberPhone.addReader({ bleName: BLE_NAME, token }, -60);
  await memberPhone.refreshAccessLists();
  await memberPhone.launchApp();
  await findNearestReaderRow('Front door');
  await pressOpen();

  expect(await findToast('Opened')).toBeOnTheScreen();
});
