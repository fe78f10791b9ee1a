import { Linking } from 'react-native';
import { State } from 'react-native-ble-plx';

import {
  ANDROID_11,
  createBleFixture,
  createScanningFixture,
  IOS,
  PLATFORMS,
} from '@/tests/support/bluetooth/createBleFixture';

describe.each(PLATFORMS)('the Bluetooth status on $name', (platform) => {
  it.each([
    [State.PoweredOff, 'poweredOff'],
    [State.Unsupported, 'unsupported'],
    [State.Unauthorized, 'permissionDenied'],
  ])('maps adapter state %s to %s', async (state, expectedStatus) => {
    const { manager, scan } = await createScanningFixture(platform);
    manager.setAdapterState(state);
    expect(scan.statuses).toEqual(['ready', expectedStatus]);
  });

  it.each([State.Unknown, State.Resetting])('ignores the transient state %s', async (state) => {
    const { manager, scan } = await createScanningFixture(platform);
    manager.setAdapterState(state);
    expect(scan.statuses).toEqual(['ready']);
  });

  it('returns to ready when Bluetooth is switched on', async () => {
    const { manager, scan } = await createScanningFixture(platform);
    manager.setAdapterState(State.PoweredOff);
    manager.setAdapterState(State.PoweredOn);
    expect(scan.statuses).toEqual(['ready', 'poweredOff', 'ready']);
  });
});

describe('openSettings', () => {
  beforeEach(() => jest.clearAllMocks());

  it.each(PLATFORMS)('opens the app settings for permissionDenied on $name', async (platform) => {
    await createBleFixture(platform).transport.openSettings('permissionDenied');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the app settings for poweredOff on iOS', async () => {
    await createBleFixture(IOS).transport.openSettings('poweredOff');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['poweredOff', 'android.settings.BLUETOOTH_SETTINGS'],
    ['locationDisabled', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ])('sends the Android intent for %s', async (status, expectedIntent) => {
    await createBleFixture(ANDROID_11).transport.openSettings(status);
    expect(Linking.sendIntent).toHaveBeenCalledWith(expectedIntent);
  });
});
