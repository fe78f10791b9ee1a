import { buildDeviceRequests } from './deviceRequests';

const ada = { id: 'ada' };
const bruno = { id: 'bruno' };
const pendingDevices = [
  { memberId: 'ada', createdAt: 1 },
  { memberId: 'bruno', createdAt: 2 },
];

describe('buildDeviceRequests', () => {
  it('puts the newest device first', () => {
    const requests = buildDeviceRequests(pendingDevices, [ada, bruno], []);

    expect(requests.map(({ member }) => member)).toEqual([bruno, ada]);
  });

  it('omits a device whose owner is not active', () => {
    const requests = buildDeviceRequests(pendingDevices, [ada], []);

    expect(requests.map(({ member }) => member)).toEqual([ada]);
  });

  it('pairs a device only with the active device of the same member', () => {
    const activeDevice = { memberId: 'ada' };

    const requests = buildDeviceRequests(pendingDevices, [ada, bruno], [activeDevice]);

    expect(requests.map((request) => request.activeDevice)).toEqual([undefined, activeDevice]);
  });
});
