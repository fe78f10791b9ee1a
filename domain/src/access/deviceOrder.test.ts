import { sortDevicesByState } from './deviceOrder';

describe('sortDevicesByState', () => {
  it('orders devices as pending, active, disabled', () => {
    const devices = [{ state: 'disabled' }, { state: 'active' }, { state: 'pending' }];

    const states = sortDevicesByState(devices).map((device) => device.state);

    expect(states).toEqual(['pending', 'active', 'disabled']);
  });
});
