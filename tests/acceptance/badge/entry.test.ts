import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getPresenceId, presenceSchema } from '@varco/domain/access/presence';
import { notificationAsync } from 'expo-haptics';

import { readDocument } from '@/dev/fixtures/readDocument';
import {
  createBadgeScenario,
  findOpenButton,
  findRecentPresences,
  findToast,
  getRecipientNames,
  launchBadge,
  pressOpen,
} from '@/tests/support/badgeScenario';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

beforeEach(() => jest.mocked(notificationAsync).mockClear());

describe('opening by tap', () => {
  it('opens the -60 dBm reader, shows Opened and lists the presence', async () => {
    const { transport, door } = await launchBadge();
    await pressOpen();
    expect(await findToast('Opened')).toHaveTextContent(/Main entrance, \d\d:\d\d/);
    expect(getRecipientNames(transport)).toEqual([door.bleName]);
    expect(await findRecentPresences('Main entrance')).toHaveLength(1);
  });

  it('uploads the presence with method tap', async () => {
    const { transport, door } = await launchBadge();
    await pressOpen();
    const path = `presences/${getPresenceId(transport.sentPackets[0].packet)}`;
    const presence = await waitFor(() => readDocument(path, presenceSchema));
    expect(presence).toMatchObject({ readerId: door.id, result: 'granted', method: 'tap' });
  });
});

describe('a tap', () => {
  it('on a listed reader sends the packet to that reader', async () => {
    const { transport, turnstile } = await launchBadge();
    await userEvent.press(screen.getByLabelText(/^Pool turnstile/));
    expect(getRecipientNames(transport)).toEqual([turnstile.bleName]);
  });

  it('on a listed reader shows progress for that reader until it replies', async () => {
    const { transport, turnstile } = await launchBadge();
    const verifyPacket = () => new Promise(() => undefined);
    transport.addReader({ bleName: turnstile.bleName, verifyPacket }, -80);
    await userEvent.press(screen.getByLabelText(/^Pool turnstile/));
    expect(await screen.findByHintText('Pool turnstile')).toBeBusy();
  });

  it('calls the transport before any asynchronous operation can complete', async () => {
    const { transport } = await launchBadge();
    fireEvent.press(await findOpenButton());
    expect(transport.sentPackets).toHaveLength(1);
  });

  it('starts no storage read and no request', async () => {
    const { phone } = await launchBadge();
    const openButton = await findOpenButton();
    const spies = [
      jest.spyOn(phone.secureStorage, 'getItem'),
      jest.spyOn(phone.keyValueStorage, 'getItem'),
      jest.spyOn(phone.keyValueStorage, 'multiGet'),
      jest.spyOn(phone.keyValueStorage, 'getAllKeys'),
      jest.spyOn(globalThis, 'fetch'),
    ];
    fireEvent.press(openButton);
    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });
});

describe('three fast taps', () => {
  it('send one packet when no render separates them', async () => {
    const { transport } = await launchBadge();
    const openButton = await findOpenButton();
    act(() => {
      for (let index = 0; index < 3; index += 1) fireEvent.press(openButton);
    });
    expect(transport.sentPackets).toHaveLength(1);
  });

  it('give one packet and one presence when the reader replies between them', async () => {
    const { transport } = await launchBadge();
    const openButton = await findOpenButton();
    for (let index = 0; index < 3; index += 1) await act(async () => fireEvent.press(openButton));
    expect(transport.sentPackets).toHaveLength(1);
    expect(await findRecentPresences('Main entrance')).toHaveLength(1);
  });
});

describe('the result', () => {
  it('is No reader when no reader is in range', async () => {
    const { phone } = await createBadgeScenario({ readers: [] });
    await phone.launchApp();
    await pressOpen();
    expect(await findToast('No reader')).toHaveTextContent(/Move closer/);
  });

  it.each([
    ['unknownDevice', /doesn’t recognise this phone/],
    ['invalidSignature', /couldn’t verify this phone/],
    ['clockSkew', /Set date and time to automatic/],
    ['nonceReused', /Tap Open again/],
    [undefined, /didn’t let you in/],
  ])('explains a denial with reason %s', async (reason, expectedMessage) => {
    const { transport, door } = await launchBadge();
    const verifyPacket = () => ({ result: 'denied', reason });
    transport.addReader({ bleName: door.bleName, verifyPacket }, -60);
    await pressOpen();
    expect(await findToast('Denied')).toHaveTextContent(expectedMessage);
  });

  it.each([
    ['timeout', /took too long/],
    ['invalidReply', /couldn’t be read/],
    ['connectionFailed', /connection failed/],
  ])('explains the transport failure %s', async (failure, expectedMessage) => {
    const { transport } = await launchBadge();
    transport.sendFailure = failure;
    await pressOpen();
    expect(await findToast('No answer from Main entrance')).toHaveTextContent(expectedMessage);
  });

  it('of a failed exchange does not prevent the next one', async () => {
    const { transport } = await launchBadge();
    transport.sendFailure = 'timeout';
    await pressOpen();
    transport.sendFailure = null;
    await pressOpen();
    expect(await findToast('Opened')).toBeOnTheScreen();
  });

  it('plays the success haptic for a grant', async () => {
    await launchBadge();
    await pressOpen();
    await findToast('Opened');
    expect(notificationAsync).toHaveBeenCalledWith('success');
  });

  it('says so when the presence cannot be stored', async () => {
    const { phone } = await launchBadge();
    // The session store logs the writes that fail from here on.
    jest.spyOn(console, 'warn').mockImplementation();
    const storageError = new Error('storage is full');
    jest.spyOn(phone.keyValueStorage, 'setItem').mockRejectedValue(storageError);
    jest.spyOn(phone.keyValueStorage, 'multiSet').mockRejectedValue(storageError);
    await pressOpen();
    expect(await findToast(/couldn’t be saved/)).toHaveTextContent(/Opened/);
  });
});
