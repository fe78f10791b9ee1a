import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createLogin } from '@/dev/fixtures/accountFixture';
import { createCallerContext, getAdminContext } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { createProgrammeFixture } from '@/dev/fixtures/programmeFixture';
import { handleDeleteAccount } from '@/functions/src/accounts/deleteAccount';
import { readCredential } from '@/store/credentialStorage';
import {
  createBadgeScenario,
  findNearestReaderRow,
  findToast,
  pressOpen,
} from '@/tests/support/badgeScenario';
import { dropNextReply, refuseNextCall } from '@/tests/support/interceptNextCall';
import { recordDocumentReads } from '@/tests/support/recordDocumentReads';
import { openProfile, signIn, signOut } from '@/tests/support/steps/accountSteps';
import {
  fillField,
  findButton,
  launchPhone,
  pressButton,
  pressDialogButton,
} from '@/tests/support/steps/commonSteps';
import { pressTab } from '@/tests/support/steps/staffSteps';
import { completeSet, saveDoneSets, startNextSession } from '@/tests/support/steps/workoutSteps';

/** Returns every stored key and value as one text. */
async function dumpStorage({ keyValueStorage }) {
  return JSON.stringify(await keyValueStorage.multiGet(await keyValueStorage.getAllKeys()));
}

/** Stays on Badge until the programme and the exercises are stored. */
async function launchWithProgramme() {
  const scenario = await createBadgeScenario();
  const { centre, member, phone } = scenario;
  await createProgrammeFixture(centre, member);
  await phone.launchApp();
  await findNearestReaderRow();
  await waitFor(async () => expect(await dumpStorage(phone)).toContain('Strength base'));
  await waitFor(async () => expect(await dumpStorage(phone)).toContain('Back squat'));
  return scenario;
}

/** Ends offline on Profile, with a pending record of each type, a draft and a changed setting. */
async function launchWithLocalData() {
  const scenario = await launchWithProgramme();
  act(() => scenario.phone.setNetworkMode('refuse'));
  await pressOpen();
  await findToast('Opened');

  await startNextSession();
  await completeSet('Back squat, set 1');
  await saveDoneSets();
  await pressButton('Done');
  await pressButton('Start session');
  await userEvent.press(await screen.findByLabelText('Back'));
  await screen.findByText('Resume workout');

  await pressTab('Progress');
  await pressButton('Add measurement');
  await fillField('Weight', '80');
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByLabelText('Weight')).not.toBeOnTheScreen());

  await openProfile();
  fireEvent(await screen.findByLabelText('Voice activation'), 'valueChange', true);
  await waitFor(() => expect(screen.getByLabelText('Voice activation')).toBeChecked());
  return scenario;
}

async function confirmDeletion() {
  await pressButton('Delete account');
  await pressDialogButton('Delete account');
}

async function expectAccountDeleted({ email }) {
  await findToast('Account deleted');
  expect(await findButton('Sign in')).toBeOnTheScreen();
  await expect(getAdminContext().auth.getUserByEmail(email)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
}

async function expectNoLocalData(phone, { userId }) {
  await waitFor(async () => expect(await dumpStorage(phone)).not.toContain(userId));
  expect(await readCredential(phone.secureStorage, userId)).toBeNull();
}

describe('Delete account', () => {
  it('erases an active member from the phone after asking for the password', async () => {
    const { phone, member } = await launchWithProgramme();
    await openProfile();
    refuseNextCall('deleteAccount', 'recentSignInRequired');

    await confirmDeletion();
    await fillField('Password', member.password);
    await pressButton('Continue');

    await expectAccountDeleted(member);
    await expectNoLocalData(phone, member);
  });

  it.each(['pending', 'rejected'])('is available to a %s member', async (status) => {
    const member = await createMemberFixture(await createCentreFixture(), { status });
    await launchPhone({ account: member });

    await confirmDeletion();

    await expectAccountDeleted(member);
  });

  it('is available during an unfinished registration', async () => {
    const login = createLogin();
    await getAdminContext().auth.createUser(login);
    await launchPhone({ account: login });

    await confirmDeletion();

    await expectAccountDeleted(login);
  });

  it('reports success when only the reply is lost', async () => {
    const { member } = await launchWithProgramme();
    await openProfile();
    dropNextReply('deleteAccount');

    await confirmDeletion();

    await expectAccountDeleted(member);
  });

  it('erases the member from a phone that was off during the deletion', async () => {
    const { phone, member } = await launchWithLocalData();
    await phone.closeApp();
    await handleDeleteAccount(createCallerContext(member));

    phone.setNetworkMode('forward');
    await phone.launchApp();

    await findButton('Sign in');
    await expectNoLocalData(phone, member);
  });
});

it('shows a second account nothing of the first', async () => {
  const { centre, phone, member } = await launchWithLocalData();
  const secondMember = await createMemberFixture(centre, { name: 'Bruno Neri' });
  await signOut();
  await findButton('Sign in');
  act(() => phone.setNetworkMode('forward'));

  await signIn(secondMember);

  expect(await screen.findByText('Waiting for your centre')).toBeOnTheScreen();
  expect(await readCredential(phone.secureStorage, secondMember.id)).not.toEqual(member.credential);
  expect(await screen.findByText('No visits yet')).toBeOnTheScreen();
  await pressTab('Training');
  expect(await screen.findByText(/hasn’t assigned a programme/)).toBeOnTheScreen();
  expect(await screen.findByText('No workouts yet')).toBeOnTheScreen();
  expect(screen.queryByText('Resume workout')).not.toBeOnTheScreen();
  await pressTab('Progress');
  expect(await findButton('Add your first measurement')).toBeOnTheScreen();
  await openProfile();
  expect(await screen.findByLabelText('Voice activation')).not.toBeChecked();
});

describe('The programme of a member who has not opened Training', () => {
  it('is available offline', async () => {
    const { phone } = await launchWithProgramme();
    await phone.closeApp();
    phone.setNetworkMode('refuse');

    await phone.launchApp();
    await pressTab('Training');

    expect(await screen.findByText('Back squat')).toBeOnTheScreen();
  });

  it('is not read again at the next launch', async () => {
    const { phone, member } = await launchWithProgramme();
    await phone.closeApp();
    const { listDocumentIds } = recordDocumentReads();

    await phone.launchApp();
    await waitFor(() => expect(listDocumentIds('members')).toEqual([member.id]));
    await openProfile();

    expect([...listDocumentIds('programmes'), ...listDocumentIds('exercises')]).toEqual([]);
  });
});
