import { RECENTLY_DISABLED_WINDOW_MS, selectOtherDevices } from './otherDevices';

const NOW = Date.UTC(2026, 6, 14);
const activeDevice = { id: 'active', state: 'active', disabledAt: null };
const pendingDevice = { id: 'pending', state: 'pending', disabledAt: null };

function buildDisabledDevice(id: string, ageMs: number) {
  return { id, state: 'disabled', disabledAt: NOW - ageMs };
}

describe('selectOtherDevices', () => {
  it('lists the enabled devices apart from the current one', () => {
    const devices = [pendingDevice, activeDevice, buildDisabledDevice('old', 0)];

    expect(selectOtherDevices(devices, 'pending', NOW).enabledDevices).toEqual([activeDevice]);
  });

  it('selects the device that was disabled last', () => {
    const devices = [buildDisabledDevice('earlier', 2), buildDisabledDevice('later', 1)];

    expect(selectOtherDevices(devices, undefined, NOW).recentlyDisabledDevice.id).toBe('later');
  });

  it('ignores a device disabled before the window', () => {
    const devices = [buildDisabledDevice('old', RECENTLY_DISABLED_WINDOW_MS)];

    expect(selectOtherDevices(devices, undefined, NOW).recentlyDisabledDevice).toBeUndefined();
  });

  it('does not select the current device as the disabled one', () => {
    const devices = [buildDisabledDevice('current', 0)];

    expect(selectOtherDevices(devices, 'current', NOW).recentlyDisabledDevice).toBeUndefined();
  });
});
