import { act, screen, waitFor } from '@testing-library/react-native';
import { getPresenceId, presenceSchema } from '@varco/domain/access/presence';

import { readDocument } from '@/dev/fixtures/readDocument';
import { createReaderFixture } from '@/dev/fixtures/readerFixture';
import { setAppState } from '@/tests/support/appState';
import {
  createBadgeScenario,
  findNearestReaderRow,
  findToast,
  getRecipientNames,
} from '@/tests/support/badgeScenario';
import { findButton, pressButton, pressDialogButton } from '@/tests/support/steps/commonSteps';

const MICROPHONE_LABEL = 'Voice command';

/** Adds a clock reader (-85 dBm), which is further away than the scenario's other readers. */
async function launchVoiceScenario({ languageTag = 'en-GB', ...recognizerState } = {}) {
  const scenario = await createBadgeScenario({ languageTag });
  const { centre, phone } = scenario;
  const clock = await createReaderFixture(centre, { label: 'Time clock', kind: 'clock' });
  phone.addReader(clock, -85);
  await phone.refreshAccessLists();
  const recognizer = Object.assign(phone.speechRecognizer, recognizerState);
  await phone.launchApp();
  await screen.findByText('Time clock');
  return { ...scenario, clock, recognizer };
}

async function enableVoice() {
  await pressButton(MICROPHONE_LABEL);
  await pressDialogButton('Turn on');
}

async function launchListeningScenario() {
  const scenario = await launchVoiceScenario();
  await enableVoice();
  await screen.findByText('Listening…');
  return scenario;
}

describe('voice command', () => {
  it.each(['Open the door.', 'please open the door'])(
    'opens the nearest reader once for "%s"',
    async (phrase) => {
      const { recognizer, transport, door } = await launchListeningScenario();
      await act(() => recognizer.speakPhrase(phrase));
      expect(await findToast('Opened')).toHaveTextContent(/Main entrance/);
      expect(getRecipientNames(transport)).toEqual([door.bleName]);
    },
  );

  it('uploads the presence with method voice', async () => {
    const { recognizer, transport } = await launchListeningScenario();
    await act(() => recognizer.speakPhrase('open the door'));
    await findToast('Opened');
    const path = `presences/${getPresenceId(transport.sentPackets[0].packet)}`;
    const presence = await waitFor(() => readDocument(path, presenceSchema));
    expect(presence).toMatchObject({ result: 'granted', method: 'voice' });
  });

  it('opens once for "Apri la porta!" on an Italian phone', async () => {
    const { recognizer, transport, door } = await launchVoiceScenario({ languageTag: 'it-IT' });
    await pressButton('Comando vocale');
    await pressDialogButton('Attiva');
    await screen.findByText('Ti ascolto…');
    await act(() => recognizer.speakPhrase('Apri la porta!'));
    await findToast('Aperto');
    expect(getRecipientNames(transport)).toEqual([door.bleName]);
  });

  it('prefers the clock reader for "clock in"', async () => {
    const { recognizer, transport, clock } = await launchListeningScenario();
    await act(() => recognizer.speakPhrase('clock in'));
    await findToast('Opened');
    expect(getRecipientNames(transport)).toEqual([clock.bleName]);
  });

  it.each(["don't open the door", 'open the window'])(
    'sends no packet for "%s"',
    async (phrase) => {
      const { recognizer, transport } = await launchListeningScenario();
      await act(() => recognizer.speakPhrase(phrase));
      expect(await findToast('Command not recognised')).toBeOnTheScreen();
      expect(transport.sentPackets).toEqual([]);
    },
  );
});

describe('listening', () => {
  it('shows the live transcript', async () => {
    const { recognizer } = await launchListeningScenario();
    act(() => recognizer.emitTranscript({ text: 'open the', isFinal: false }));
    expect(screen.getByText('“open the…”')).toBeOnTheScreen();
  });

  it('stops on Cancel', async () => {
    const { recognizer } = await launchListeningScenario();
    await pressButton('Cancel');
    expect(recognizer.activeRequest).toBeNull();
  });

  it('stops when the app leaves the foreground', async () => {
    const { recognizer } = await launchListeningScenario();
    await setAppState('background');
    expect(recognizer.activeRequest).toBeNull();
  });

  it('names the missing connection when recognition is unavailable offline', async () => {
    const { phone } = await launchVoiceScenario({ failure: 'unavailable' });
    act(() => phone.setNetworkMode('refuse'));
    await enableVoice();
    expect(await findToast('Voice needs a connection')).toBeOnTheScreen();
  });
});

describe('the microphone button', () => {
  it('listens without a question after a restart with voice activation on', async () => {
    const { phone } = await launchListeningScenario();
    await phone.restartApp();
    await findNearestReaderRow();
    await pressButton(MICROPHONE_LABEL);
    expect(await screen.findByText('Listening…')).toBeOnTheScreen();
  });

  it('is hidden once the permission is denied', async () => {
    await launchVoiceScenario({ permission: 'undetermined', permissionAnswer: 'denied' });
    await enableVoice();
    await findToast('Voice needs your permission');
    expect(screen.queryByRole('button', { name: MICROPHONE_LABEL })).toBeNull();
  });

  it('returns after the permission is granted in the system settings', async () => {
    const { recognizer } = await launchVoiceScenario({ permission: 'denied' });
    expect(screen.queryByRole('button', { name: MICROPHONE_LABEL })).toBeNull();
    await setAppState('background');
    recognizer.permission = 'granted';
    await setAppState('active');
    expect(await findButton(MICROPHONE_LABEL)).toBeOnTheScreen();
  });
});
