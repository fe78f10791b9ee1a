import { SECOND_MS } from '@varco/domain/common/calendar';

import { getFunctionUrl } from '@/dev/emulators';
import { FakeReader } from '@/dev/fakes/FakeReader';
import { closeAdminClients, createCallerContext } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { generateCredential } from '@/dev/fixtures/deviceFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { createPacketFixture } from '@/dev/fixtures/presenceFixture';
import { createReaderFixture } from '@/dev/fixtures/readerFixture';
import { startNetworkProxy } from '@/dev/networkProxy';
import { handleDisableDevice } from '@/functions/src/devices/disableDevice';

/** Returns an active member and a reader of their centre that has downloaded the access list. */
async function createScenario(accessListUrl?: string) {
  const centre = await createCentreFixture();
  const { credential } = await createMemberFixture(centre);
  const reader = new FakeReader({ ...(await createReaderFixture(centre)), accessListUrl });
  await reader.refreshAccessList();
  return { centre, credential, reader };
}

afterAll(closeAdminClients);

it('grants a fresh packet from an active device', async () => {
  const { credential, reader } = await createScenario();

  expect(reader.verifyPacket(createPacketFixture(credential))).toEqual({ result: 'granted' });
});

it('denies a replayed packet', async () => {
  const { credential, reader } = await createScenario();
  const packet = createPacketFixture(credential);
  reader.verifyPacket(packet);

  expect(reader.verifyPacket(packet)).toEqual({ result: 'denied', reason: 'nonceReused' });
});

it.each([
  { ageSeconds: 30, expected: { result: 'granted' } },
  { ageSeconds: 31, expected: { result: 'denied', reason: 'clockSkew' } },
  { ageSeconds: -30, expected: { result: 'granted' } },
  { ageSeconds: -31, expected: { result: 'denied', reason: 'clockSkew' } },
])(
  'replies $expected.result to a packet that is $ageSeconds s old',
  async ({ ageSeconds, expected }) => {
    const { credential, reader } = await createScenario();
    const now = Date.now();
    const packet = createPacketFixture(credential, now - ageSeconds * SECOND_MS);

    expect(reader.verifyPacket(packet, now)).toEqual(expected);
  },
);

it('denies a packet signed with another secret', async () => {
  const { credential, reader } = await createScenario();
  const packet = createPacketFixture({ ...credential, secret: generateCredential().secret });

  expect(reader.verifyPacket(packet)).toEqual({ result: 'denied', reason: 'invalidSignature' });
});

it('denies a packet whose timestamp was changed after signing', async () => {
  const { credential, reader } = await createScenario();
  const packet = createPacketFixture(credential);

  const reply = reader.verifyPacket({ ...packet, ts: packet.ts + 1 });

  expect(reply).toEqual({ result: 'denied', reason: 'invalidSignature' });
});

it('denies a disabled device after the next poll', async () => {
  const { centre, credential, reader } = await createScenario();
  await handleDisableDevice(createCallerContext(centre.staff), { deviceId: credential.deviceCode });
  await reader.refreshAccessList();

  const reply = reader.verifyPacket(createPacketFixture(credential));

  expect(reply).toEqual({ result: 'denied', reason: 'unknownDevice' });
});

it.each(['pending', 'suspended'])('denies the device of a %s member', async (status) => {
  const { centre, reader } = await createScenario();
  const { credential } = await createMemberFixture(centre, { status });
  await reader.refreshAccessList();

  const reply = reader.verifyPacket(createPacketFixture(credential));

  expect(reply).toEqual({ result: 'denied', reason: 'unknownDevice' });
});

describe('when the server is unreachable', () => {
  let proxy;
  beforeEach(async () => {
    proxy = await startNetworkProxy();
  });
  afterEach(() => proxy.stopProxy());

  it('keeps its access list', async () => {
    const { credential, reader } = await createScenario(
      getFunctionUrl('getAccessList', proxy.hosts),
    );
    proxy.setMode('refuse');

    await expect(reader.refreshAccessList()).rejects.toThrow('fetch failed');

    expect(reader.verifyPacket(createPacketFixture(credential))).toEqual({ result: 'granted' });
  });
});
