import { screen } from '@testing-library/react-native';
import { deviceSchema } from '@varco/domain/access/device';
import { memberSchema } from '@varco/domain/accounts/member';

import { getAdminContext } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createDeviceFixture } from '@/dev/fixtures/deviceFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { createPresenceFixture } from '@/dev/fixtures/presenceFixture';
import { readDocument } from '@/dev/fixtures/readDocument';
import { createReaderFixture } from '@/dev/fixtures/readerFixture';
import {
  pressButton,
  pressDialogButton,
  NETWORK_ERROR_MESSAGE,
} from '@/tests/support/steps/commonSteps';
import { launchStaffApp, openMemberRecord } from '@/tests/support/steps/staffSteps';

async function openNewMemberRecord(status = 'active') {
  const centre = await createCentreFixture();
  const member = await createMemberFixture(centre, {
    name: 'Giulia Rinaldi',
    birthDate: '1991-05-08',
    cardNumber: '0048 2210',
    modelName: 'Pixel 9',
    status,
  });
  const phone = await launchStaffApp(centre);
  await openMemberRecord(member.name);
  return { centre, member, phone };
}

async function readDeviceState({ deviceCode }) {
  return (await readDocument(`devices/${deviceCode}`, deviceSchema)).state;
}

describe('member record', () => {
  it('shows the card number and the date of birth', async () => {
    await openNewMemberRecord();

    expect(screen.getByText('Card 0048 2210 · born 8 May 1991')).toBeOnTheScreen();
  });

  it('shows a new presence without a refresh', async () => {
    const { centre, member } = await openNewMemberRecord();
    const reader = await createReaderFixture(centre, { label: 'Pool turnstile' });

    await createPresenceFixture(member, reader);

    expect(await screen.findByText('Pool turnstile')).toBeOnTheScreen();
  });

  it('keeps the loaded record under the retry banner when offline', async () => {
    const { phone } = await openNewMemberRecord();

    phone.setNetworkMode('refuse');
    await screen.findByText(NETWORK_ERROR_MESSAGE);

    expect(screen.getByText('Pixel 9')).toBeOnTheScreen();
  });

  it('reports a deleted member', async () => {
    const { member } = await openNewMemberRecord();
    const { firestore } = getAdminContext();

    await firestore.runTransaction(async (transaction) => {
      transaction.delete(firestore.doc(`members/${member.id}`));
    });

    expect(await screen.findByText('Member not found')).toBeOnTheScreen();
  });
});

describe('Disable device', () => {
  it('disables the device after confirmation', async () => {
    const { member } = await openNewMemberRecord();

    await pressButton('Disable device: Pixel 9');
    await pressDialogButton('Disable');
    await screen.findByText('Disabled');

    expect(await readDeviceState(member.credential)).toBe('disabled');
  });

  it('warns that the action is final', async () => {
    await openNewMemberRecord();

    await pressButton('Disable device: Pixel 9');

    expect(await screen.findByTestId('confirm-dialog')).toHaveTextContent(/can’t be undone/);
  });
});

describe('pending device', () => {
  it('shows the renewed registration code', async () => {
    const { member } = await openNewMemberRecord();

    await createDeviceFixture(member);

    const { registrationCode } = await readDocument(`members/${member.id}`, memberSchema);
    expect(await screen.findByText(registrationCode)).toBeOnTheScreen();
  });

  it('replaces the active device when activated', async () => {
    const { member } = await openNewMemberRecord();
    const newCredential = await createDeviceFixture(member);

    await pressButton('Activate phone');
    await pressDialogButton('Activate');
    await screen.findByText('Phone activated');

    expect(await readDeviceState(newCredential)).toBe('active');
    expect(await readDeviceState(member.credential)).toBe('disabled');
  });

  it('cannot be activated before the member is linked', async () => {
    await openNewMemberRecord('pending');

    expect(screen.getByText(/^Link the card in Registrations/)).toBeOnTheScreen();
    expect(screen.queryByText('Activate phone')).not.toBeOnTheScreen();
  });
});
