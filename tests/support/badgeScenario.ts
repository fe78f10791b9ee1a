import { screen, userEvent, within } from '@testing-library/react-native';

import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { createReaderFixture } from '@/dev/fixtures/readerFixture';

import { createTestPhone } from './testPhone';

/** Creates an active member whose phone is near a door (-60 dBm) and a turnstile (-80 dBm). */
export async function createBadgeScenario(phoneOptions = {}) {
  const centre = await createCentreFixture();
  const member = await createMemberFixture(centre);
  const door = await createReaderFixture(centre, { label: 'Main entrance' });
  const turnstile = await createReaderFixture(centre, {
    label: 'Pool turnstile',
    kind: 'turnstile',
  });
  const readers = [
    { reader: turnstile, rssi: -80 },
    { reader: door, rssi: -60 },
  ];
  const phone = await createTestPhone({ account: member, readers, ...phoneOptions });
  return { centre, member, door, turnstile, phone, transport: phone.readerTransport };
}

/** Launches the scenario's app and waits until Badge lists the door as the nearest reader. */
export async function launchBadge() {
  const scenario = await createBadgeScenario();
  await scenario.phone.launchApp();
  await findNearestReaderRow();
  return scenario;
}

export function findNearestReaderRow(label = 'Main entrance') {
  return screen.findByLabelText(new RegExp(`^${label}, Nearest`));
}

export function findOpenButton() {
  return screen.findByRole('button', { name: 'Open', busy: false });
}

export async function pressOpen() {
  await userEvent.press(await findOpenButton());
}

export function findToast(title) {
  return screen.findByRole('alert', { name: title });
}

export function findRecentPresences(readerLabel) {
  return within(screen.getByTestId('recent-presences')).findAllByText(readerLabel);
}

export function getRecipientNames(transport) {
  return transport.sentPackets.map(({ bleName }) => bleName);
}
