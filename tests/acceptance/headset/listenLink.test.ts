import { act, screen, userEvent } from '@testing-library/react-native';
import { LISTEN_URL } from '@varco/domain/headset/listenLink';

import { setAppState } from '@/tests/support/appState';
import { findNearestReaderRow, findToast, launchBadge } from '@/tests/support/badgeScenario';
import { openProfile } from '@/tests/support/steps/accountSteps';
import { pressButton } from '@/tests/support/steps/commonSteps';
import {
  launchWithTrigger,
  speakCommand,
  waitForListening,
} from '@/tests/support/steps/headsetSteps';
import type { TestPhone } from '@/tests/support/testPhone';

async function openListenLink(phone: TestPhone) {
  await act(async () => phone.linkSource.openUrl(LISTEN_URL));
}

it('returns to Badge from another screen and listens', async () => {
  const { phone } = await launchBadge();
  await openProfile();
  await pressButton(/Headset trigger/);
  await userEvent.press(await screen.findByRole('radio', { name: /Phone assistant/ }));
  await openListenLink(phone);
  expect(await speakCommand(phone, 'open the door')).toMatch(/^Opened/);
  expect(await findNearestReaderRow()).toBeVisible();
});

it('listens when the link launches the app', async () => {
  const { phone } = await launchWithTrigger('assistant');
  phone.linkSource.initialUrl = LISTEN_URL;
  await phone.restartApp();
  expect(await speakCommand(phone, 'open the door')).toMatch(/^Opened/);
});

it('stops listening in the background', async () => {
  const { phone } = await launchWithTrigger('assistant');
  await openListenLink(phone);
  await waitForListening(phone);
  await setAppState('background');
  expect(phone.speechRecognizer.activeRequest).toBeNull();
});

it('says how to turn the trigger on, instead of listening, while it is off', async () => {
  const { phone } = await launchBadge();
  await openListenLink(phone);
  await findToast('Phone assistant is off');
  expect(phone.speechRecognizer.activeRequest).toBeNull();
});
