import { setImmediate as flushPromises } from 'node:timers/promises';

import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

import { createExpoHeadsetTrigger } from './expoHeadsetTrigger';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

const LABEL = { title: 'Headset button on', subtitle: 'Press pause' };

/** Like the native player, it reports a pause in the same way whoever caused it. */
function createFakePlayer() {
  const listeners = new Set<(status: object) => void>();
  function emitStatus(timeControlStatus: string, error: string | null = null) {
    const status = { timeControlStatus, playing: timeControlStatus === 'playing', error };
    listeners.forEach((listener) => listener(status));
  }
  return {
    loop: false,
    emitStatus,
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    play: jest.fn(() => emitStatus('playing')),
    pause: jest.fn(() => emitStatus('paused')),
    setActiveForLockScreen: jest.fn(),
    clearLockScreenControls: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
}

function createTriggerFixture() {
  const player = createFakePlayer();
  jest.mocked(createAudioPlayer).mockReturnValue(player as never);
  const observer = { onPress: jest.fn(), onTick: jest.fn(), onFailure: jest.fn() };
  return { player, observer, trigger: createExpoHeadsetTrigger() };
}

async function startCapture(fixture = createTriggerFixture()) {
  const stopCapture = fixture.trigger.startCapture(LABEL, fixture.observer);
  await flushPromises();
  return { ...fixture, stopCapture };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(setAudioModeAsync).mockResolvedValue();
  jest.mocked(setIsAudioActiveAsync).mockResolvedValue();
});

describe('a capture', () => {
  it('creates no player before it starts', () => {
    createTriggerFixture();
    expect(createAudioPlayer).not.toHaveBeenCalled();
  });

  it('loops its track', async () => {
    const { player } = await startCapture();
    expect(player.loop).toBe(true);
  });

  it('plays in the background without mixing', async () => {
    await startCapture();
    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ interruptionMode: 'doNotMix', shouldPlayInBackground: true }),
    );
  });

  it('registers with the lock screen once', async () => {
    const { player } = await startCapture();
    player.emitStatus('paused');
    await flushPromises();
    expect(player.setActiveForLockScreen).toHaveBeenCalledTimes(1);
  });

  it('reports a periodic status as a tick', async () => {
    const { player, observer } = await startCapture();
    player.emitStatus('playing');
    expect(observer.onTick).toHaveBeenCalledTimes(1);
  });

  it('fails when the system refuses the audio session', async () => {
    jest.mocked(setIsAudioActiveAsync).mockRejectedValue(new Error('Session activation failed'));
    const { observer } = await startCapture();
    expect(observer.onFailure).toHaveBeenCalledTimes(1);
  });

  it('deactivates the audio session when it stops', async () => {
    const { stopCapture } = await startCapture();
    stopCapture();
    expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
  });

  it('never plays if it stops while the session is being configured', async () => {
    const { trigger, observer, player } = createTriggerFixture();
    const stopCapture = trigger.startCapture(LABEL, observer);
    stopCapture();
    await flushPromises();
    expect(player.play).not.toHaveBeenCalled();
  });
});

describe('a press', () => {
  it('is reported for each pause by the system', async () => {
    const { player, observer } = await startCapture();
    player.emitStatus('paused');
    await flushPromises();
    player.emitStatus('paused');
    expect(observer.onPress).toHaveBeenCalledTimes(2);
  });

  it('is reported once for a repeated paused status', async () => {
    const { player, observer } = await startCapture();
    player.emitStatus('paused');
    player.emitStatus('paused');
    expect(observer.onPress).toHaveBeenCalledTimes(1);
  });

  it('is not reported while the track loads', async () => {
    const fixture = createTriggerFixture();
    fixture.player.play.mockImplementation(() => fixture.player.emitStatus('paused'));
    const { observer } = await startCapture(fixture);
    expect(observer.onPress).not.toHaveBeenCalled();
  });

  it.each([
    ['buffering', ({ player }) => player.emitStatus('waitingToPlayAtSpecifiedRate')],
    ['a playback error', ({ player }) => player.emitStatus('paused', 'Decoder failed')],
    ['a suspension', ({ trigger }) => trigger.suspendCapture()],
    ['the end of the capture', ({ stopCapture }) => stopCapture()],
  ])('is not reported for %s', async (_cause, interruptPlayback) => {
    const fixture = await startCapture();
    interruptPlayback(fixture);
    expect(fixture.observer.onPress).not.toHaveBeenCalled();
  });
});

describe('a suspension', () => {
  it('ignores the pauses that another user of the audio session causes', async () => {
    const { trigger, player, observer } = await startCapture();
    trigger.suspendCapture();
    player.emitStatus('playing');
    player.emitStatus('paused');
    expect(observer.onPress).not.toHaveBeenCalled();
  });

  it('restores the audio mode when it ends', async () => {
    const { trigger } = await startCapture();
    const resumeCapture = trigger.suspendCapture();
    jest.mocked(setAudioModeAsync).mockClear();
    resumeCapture();
    expect(setAudioModeAsync).toHaveBeenCalled();
  });

  it('lasts until an overlapping suspension ends too', async () => {
    const { trigger, player } = await startCapture();
    const resumeCapture = trigger.suspendCapture();
    trigger.suspendCapture();
    resumeCapture();
    await flushPromises();
    expect(player.play).toHaveBeenCalledTimes(1);
  });

  it('applies to a capture that starts later', async () => {
    const fixture = createTriggerFixture();
    fixture.trigger.suspendCapture();
    const { player } = await startCapture(fixture);
    expect(player.play).not.toHaveBeenCalled();
  });
});
