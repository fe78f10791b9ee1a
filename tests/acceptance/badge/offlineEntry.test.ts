import { screen, waitFor, within } from '@testing-library/react-native';

import { getAdminContext } from '@/dev/fixtures/adminContext';
import {
  createBadgeScenario,
  findNearestReaderRow,
  findToast,
  pressOpen,
} from '@/tests/support/badgeScenario';
import { signIn, signOutMember } from '@/tests/support/steps/accountSteps';
import { findButton } from '@/tests/support/steps/commonSteps';

const sendRequest = globalThis.fetch;

let member;
let phone;
let sendUpload;
let acceptedUploadCount;

/** Routes every `uploadPresence` request through the `sendUpload` mock. */
function interceptUploads() {
  acceptedUploadCount = 0;
  sendUpload = jest.fn(async (url, options) => {
    const response = await sendRequest(url, options);
    if (response.ok) acceptedUploadCount += 1;
    return response;
  });
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, options) =>
      String(url).endsWith('/uploadPresence')
        ? sendUpload(url, options)
        : sendRequest(url, options),
    );
}

beforeEach(async () => {
  ({ member, phone } = await createBadgeScenario());
  interceptUploads();
  await phone.launchApp();
  await screen.findByText('No visits yet');
});

afterEach(() => globalThis.fetch.mockRestore());

async function restartWithNetwork(mode) {
  await phone.closeApp();
  phone.setNetworkMode(mode);
  await phone.launchApp();
}

async function openDoor() {
  await findNearestReaderRow();
  await pressOpen();
  await findToast('Opened');
}

async function queuePresence(mode) {
  await restartWithNetwork(mode);
  await openDoor();
  await screen.findByText('Not synced yet');
}

async function waitForSyncedPresence() {
  await waitFor(() => {
    const recentPresences = within(screen.getByTestId('recent-presences'));
    expect(recentPresences.getAllByText('Main entrance')).toHaveLength(1);
    expect(recentPresences.queryByText('Not synced yet')).not.toBeOnTheScreen();
  });
}

async function countServerPresences() {
  const presences = getAdminContext().firestore.collection('presences');
  return (await presences.where('memberId', '==', member.id).get()).size;
}

describe.each([
  ['no network', 'refuse'],
  ['a network that never answers', 'hang'],
])('after a cold start with %s', (_description, mode) => {
  it('opens the door and lists the presence as not synced', async () => {
    await restartWithNetwork(mode);

    await openDoor();

    expect(await screen.findByText('Not synced yet')).toBeOnTheScreen();
    expect(await countServerPresences()).toBe(0);
  });

  it('uploads the presence exactly once when the network returns', async () => {
    await queuePresence(mode);

    phone.setNetworkMode('forward');
    await waitForSyncedPresence();
    await phone.restartApp();
    await waitForSyncedPresence();

    expect(acceptedUploadCount).toBe(1);
    expect(await countServerPresences()).toBe(1);
  });

  it('stays signed in', async () => {
    await restartWithNetwork(mode);
    await findNearestReaderRow();

    await restartWithNetwork('forward');
    await openDoor();

    await waitFor(async () => expect(await countServerPresences()).toBe(1));
  });
});

it('keeps a pending presence across a restart', async () => {
  await queuePresence('refuse');

  await phone.restartApp();

  expect(await screen.findByText('Not synced yet')).toBeOnTheScreen();
});

it('uploads a presence that was pending at sign-out after the next sign-in', async () => {
  await queuePresence('refuse');
  await signOutMember();
  await findButton('Sign in');
  await restartWithNetwork('forward');

  await signIn(member);
  await waitForSyncedPresence();

  expect(await countServerPresences()).toBe(1);
});

it('removes the synced presences at sign-out while the network never answers', async () => {
  await openDoor();
  await waitForSyncedPresence();
  await restartWithNetwork('hang');
  await waitForSyncedPresence();

  await signOutMember();
  await findButton('Sign in');

  const keys = await phone.keyValueStorage.getAllKeys();
  expect(keys.filter((key) => key.includes('records/'))).toEqual([]);
});

it('leaves one document when the reply to an upload is lost', async () => {
  sendUpload.mockImplementationOnce(async (url, options) => {
    await sendRequest(url, options);
    throw new TypeError('Network request failed');
  });

  await openDoor();
  await waitForSyncedPresence();

  expect(sendUpload).toHaveBeenCalledTimes(2);
  expect(await countServerPresences()).toBe(1);
});
