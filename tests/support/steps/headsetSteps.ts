import { act, waitFor } from '@testing-library/react-native';

import { HANDS_FREE_SETTINGS, type HandsFreeSettings } from '@/store/handsFreeSettings';
import { createPersistedStore } from '@/store/persistedStore';

import { createBadgeScenario, findNearestReaderRow } from '../badgeScenario';
import type { TestPhone } from '../testPhone';

/** Launches Badge's scenario with `headsetTrigger` already chosen. */
export async function launchWithTrigger(headsetTrigger: HandsFreeSettings['headsetTrigger']) {
  const scenario = await createBadgeScenario();
  const { phone, member } = scenario;
  const store = createPersistedStore(phone.keyValueStorage, member.userId, HANDS_FREE_SETTINGS);
  await store.getState().updateValue((settings) => ({ ...settings, headsetTrigger }));
  await phone.launchApp();
  await findNearestReaderRow();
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
