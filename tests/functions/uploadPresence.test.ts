import { getPresenceId } from '@varco/domain/access/presence';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@varco/domain/common/calendar';
import { Timestamp } from 'firebase-admin/firestore';

import { closeAdminClients, createCallerContext } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createDeviceFixture } from '@/dev/fixtures/deviceFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { createPacketFixture } from '@/dev/fixtures/presenceFixture';
import { createReaderFixture } from '@/dev/fixtures/readerFixture';
import { handleDisableDevice } from '@/functions/src/devices/disableDevice';

import { callAsAccount, expectRefusal } from './support/callableClient';
import { queryFields, readFields } from './support/storedDocuments';

let centre;
let member;
let reader;

beforeEach(async () => {
  centre = await createCentreFixture();
  member = await createMemberFixture(centre, { createdAt: Date.now() - 30 * DAY_MS });
  reader = await createReaderFixture(centre);
});
afterAll(closeAdminClients);

function uploadPresence(packet, overrides = {}) {
  return callAsAccount(member, 'uploadPresence', {
    packet,
    readerId: reader.id,
    result: 'granted',
    method: 'tap',
    ...overrides,
  });
}

function listPresences() {
  return queryFields('presences', 'memberId', member.id);
}

it('stores the presence at the time of the packet', async () => {
  const packet = createPacketFixture(member.credential, Date.now() - 7 * DAY_MS);

  await uploadPresence(packet, { method: 'voice' });

  expect(await readFields(`presences/${getPresenceId(packet)}`)).toEqual({
    memberId: member.id,
    centreId: centre.id,
    deviceId: packet.deviceCode,
    readerId: reader.id,
    at: new Timestamp(packet.ts, 0),
    result: 'granted',
    method: 'voice',
    syncedAt: expect.any(Timestamp),
  });
});

it('stores a denied presence', async () => {
  await uploadPresence(createPacketFixture(member.credential), { result: 'denied' });

  expect(await listPresences()).toMatchObject([{ result: 'denied' }]);
});

it('keeps the first document on a repeat', async () => {
  const packet = createPacketFixture(member.credential);
  await uploadPresence(packet, { result: 'denied' });
  const expectedPresences = await listPresences();

  await uploadPresence(packet, { result: 'granted' });

  expect(await listPresences()).toEqual(expectedPresences);
});

it('stores one document for concurrent uploads of a packet', async () => {
  const packet = createPacketFixture(member.credential);

  await Promise.all([uploadPresence(packet), uploadPresence(packet)]);

  expect(await listPresences()).toHaveLength(1);
});

it('refuses a packet that was changed after signing', async () => {
  const packet = createPacketFixture(member.credential);

  await expectRefusal(uploadPresence({ ...packet, ts: packet.ts - 1 }), 'invalidSignature');
});

it('refuses the packet of another member', async () => {
  const otherMember = await createMemberFixture(centre);

  await expectRefusal(uploadPresence(createPacketFixture(otherMember.credential)), 'notFound');
});

it('refuses a reader of another centre', async () => {
  const otherReader = await createReaderFixture(await createCentreFixture());
  const packet = createPacketFixture(member.credential);

  await expectRefusal(uploadPresence(packet, { readerId: otherReader.id }), 'notFound');
});

it('refuses a reader that never existed', async () => {
  const packet = createPacketFixture(member.credential);

  await expectRefusal(uploadPresence(packet, { readerId: 'missing' }), 'notFound');
});

it('refuses a device that was never activated', async () => {
  const pendingDevice = await createDeviceFixture(member);

  await expectRefusal(uploadPresence(createPacketFixture(pendingDevice)), 'deviceNotActive');
});

it('accepts a packet 5 minutes ahead', async () => {
  const packet = createPacketFixture(member.credential, Date.now() + 5 * MINUTE_MS);

  await expect(uploadPresence(packet)).resolves.toBeNull();
});

it('refuses a packet 8 minutes ahead', async () => {
  const packet = createPacketFixture(member.credential, Date.now() + 8 * MINUTE_MS);

  await expectRefusal(uploadPresence(packet), 'invalidInput');
});

it('accepts a presence that was queued before the member was suspended', async () => {
  const packet = createPacketFixture(member.credential);
  await callAsAccount(centre.staff, 'setMemberStatus', {
    memberId: member.id,
    status: 'suspended',
  });

  await expect(uploadPresence(packet)).resolves.toBeNull();
});

describe('disabled device', () => {
  const disabledAt = Date.now() - HOUR_MS;

  function disableDevice() {
    const context = createCallerContext(centre.staff, disabledAt);
    return handleDisableDevice(context, { deviceId: member.credential.deviceCode });
  }

  it('accepts a packet from the second before disabledAt', async () => {
    await disableDevice();
    const packet = createPacketFixture(member.credential, disabledAt - SECOND_MS);

    await expect(uploadPresence(packet)).resolves.toBeNull();
  });

  it('refuses a packet from the second of disabledAt', async () => {
    await disableDevice();
    const packet = createPacketFixture(member.credential, disabledAt);

    await expectRefusal(uploadPresence(packet), 'deviceDisabled');
  });

  it('accepts a repeat of a stored presence', async () => {
    const packet = createPacketFixture(member.credential, disabledAt);
    await uploadPresence(packet);
    await disableDevice();

    await expect(uploadPresence(packet)).resolves.toBeNull();
  });
});
