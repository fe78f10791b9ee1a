import { screen } from '@testing-library/react-native';

import { setAppState } from '@/tests/support/appState';
import {
  createBadgeScenario,
  findNearestReaderRow,
  findToast,
  launchBadge,
  pressOpen,
} from '@/tests/support/badgeScenario';
import { findButton, pressButton } from '@/tests/support/steps/commonSteps';

async function launchWithStatus(bluetoothStatus) {
  const { phone, transport } = await createBadgeScenario({ bluetoothStatus });
  await phone.launchApp();
  return transport;
}

describe('Bluetooth permission denied', () => {
  it('shows an explanation and a link to the settings', async () => {
    const transport = await launchWithStatus('permissionDenied');
    expect(await screen.findByText(/Varco uses Bluetooth to find the readers/)).toBeOnTheScreen();
    await pressButton('Open settings');
    expect(transport.openedSettings).toEqual(['permissionDenied']);
  });
});

describe('an undetermined permission', () => {
  it('leads to the reader list when the member grants it', async () => {
    await launchWithStatus('permissionUndetermined');
    await pressButton('Continue');
    expect(await findNearestReaderRow()).toBeOnTheScreen();
  });

  it('leads to the settings link when the member denies it', async () => {
    const transport = await launchWithStatus('permissionUndetermined');
    transport.permissionAnswer = 'denied';
    await pressButton('Continue');
    expect(await findButton('Open settings')).toBeOnTheScreen();
  });
});

describe('Badge', () => {
  it.each([
    ['permissionDenied', 'Allow Bluetooth'],
    ['poweredOff', 'Turn on Bluetooth'],
    ['locationDisabled', 'Turn on location'],
  ])('recovers from %s on return from Settings', async (status, expectedTitle) => {
    const transport = await launchWithStatus(status);
    await screen.findByText(expectedTitle);
    await setAppState('background');
    transport.setStatus('ready');
    await setAppState('active');
    await pressOpen();
    expect(await findToast('Opened')).toBeOnTheScreen();
  });

  it('shows "Turn on Bluetooth" when Bluetooth is switched off during a scan', async () => {
    const { transport } = await launchBadge();
    transport.setStatus('poweredOff');
    expect(await screen.findByText('Turn on Bluetooth')).toBeOnTheScreen();
  });

  it('offers no settings link on a phone without Bluetooth', async () => {
    await launchWithStatus('unsupported');
    await screen.findByText('Bluetooth isn’t available');
    expect(screen.queryByRole('button', { name: 'Open settings' })).toBeNull();
  });
});
