import { act, screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '@varco/domain/common/calendar';
import { Linking } from 'react-native';

import { queryFields } from '@/tests/functions/support/storedDocuments';
import { setAppState } from '@/tests/support/appState';
import { pressOpen } from '@/tests/support/badgeScenario';
import { pressButton } from '@/tests/support/steps/commonSteps';
import { launchWithTrigger, speakCommand } from '@/tests/support/steps/headsetSteps';
import type { TestPhone } from '@/tests/support/testPhone';

async function launchWithActiveButton() {
  const scenario = await launchWithTrigger('button');
  await screen.findByText('Headset button on');
  return scenario;
}

async function pressHeadsetButton(phone: TestPhone) {
  await waitFor(() => expect(phone.headsetTrigger.isCapturing).toBe(true));
  await act(async () => phone.headsetTrigger.pressButton());
}

it('records a command in the background as a presence with method headset', async () => {
  const { phone, member } = await launchWithActiveButton();
  await setAppState('background');
  await pressHeadsetButton(phone);
  await speakCommand(phone, 'open the door');
  await waitFor(async () =>
    expect(await queryFields('presences', 'memberId', member.id)).toMatchObject([
      { method: 'headset', result: 'granted' },
    ]),
  );
});

it('sends no packet for a press without a command', async () => {
  const { phone, transport } = await launchWithActiveButton();
  await pressHeadsetButton(phone);
  expect(await speakCommand(phone, 'next song')).toMatch(/^Command not recognised/);
  expect(transport.sentPackets).toEqual([]);
});

it('restarts the scan on a press', async () => {
  const { phone, transport } = await launchWithActiveButton();
  const startScanSpy = jest.spyOn(transport, 'startScan');
  await pressHeadsetButton(phone);
  expect(startScanSpy).toHaveBeenCalled();
});

it('releases the button after a granted entry', async () => {
  const { phone } = await launchWithActiveButton();
  await pressOpen();
  await screen.findByText('Headset button off');
  await waitFor(() => expect(phone.headsetTrigger.isCapturing).toBe(false));
});

it('stops the background scan after 10 minutes in which no timer ran', async () => {
  const { phone } = await launchWithActiveButton();
  await setAppState('background');
  await act(async () => {
    const clockSpy = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 10 * MINUTE_MS);
    phone.headsetTrigger.emitTick();
    clockSpy.mockRestore();
  });
  expect(screen.queryByLabelText(/^Main entrance, Nearest/)).toBeNull();
});

it('accepts a command after Stop and Start', async () => {
  const { phone } = await launchWithActiveButton();
  await pressButton('Stop the headset button');
  await pressButton('Start the headset button');
  await pressHeadsetButton(phone);
  expect(await speakCommand(phone, 'open the door')).toMatch(/^Opened/);
});

it('replaces the status with a link to the settings when the microphone is denied', async () => {
  const { phone } = await launchWithActiveButton();
  await setAppState('background');
  phone.speechRecognizer.permission = 'denied';
  await setAppState('active');
  await pressButton('Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});
