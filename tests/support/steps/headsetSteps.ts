import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { launchBadge } from '../badgeScenario';
import type { TestPhone } from '../testPhone';
import { pressButton } from './commonSteps';

export async function selectTab(name: string) {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

/** Launches Badge's scenario, chooses `triggerName` and stays on the Headset trigger screen. */
export async function launchWithTrigger(triggerName: RegExp) {
  const scenario = await launchBadge();
  await selectTab('Profile');
  await pressButton(/Headset trigger/);
  await userEvent.press(await screen.findByRole('radio', { name: triggerName }));
  await screen.findByRole('radio', { name: triggerName, checked: true });
  return scenario;
}

export function waitForListening(phone: TestPhone) {
  return waitFor(() => expect(phone.speechRecognizer.activeRequest).not.toBeNull());
}

/** Speaks `phrase` once the app listens, and returns the result that the app speaks. */
export async function speakCommand(phone: TestPhone, phrase: string) {
  const { spokenTexts } = phone.speechSynthesizer;
  const previousCount = spokenTexts.length;
  await waitForListening(phone);
  await act(() => phone.speechRecognizer.speakPhrase(phrase));
  await waitFor(() => expect(spokenTexts).toHaveLength(previousCount + 1));
  return spokenTexts.at(-1);
}
