import { screen, waitFor } from '@testing-library/react-native';
import { memberSchema } from '@varco/domain/accounts/member';

import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createDeviceFixture } from '@/dev/fixtures/deviceFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { readDocument } from '@/dev/fixtures/readDocument';
import { createReaderFixture } from '@/dev/fixtures/readerFixture';
import { errors } from '@/i18n/en/errors';
import {
  fillField,
  pressButton,
  pressDialogButton,
  NETWORK_ERROR_MESSAGE,
} from '@/tests/support/steps/commonSteps';
import { launchStaffApp, submitCardNumber } from '@/tests/support/steps/staffSteps';
import { createTestPhone } from '@/tests/support/testPhone';

let centre;
let member;

beforeEach(async () => {
  centre = await createCentreFixture();
  member = await createMemberFixture(centre, { name: 'Luca Bianchi', status: 'pending' });
});

function readMember() {
  return readDocument(`members/${member.id}`, memberSchema);
}

async function openRegistration() {
  const phone = await launchStaffApp(centre);
  await pressButton('Luca Bianchi');
  return phone;
}

describe('activation', () => {
  it('moves the waiting phone from Pending to Home when staff link the card', async () => {
    const memberPhone = await createTestPhone({ account: member });
    const memberView = await memberPhone.launchApp();
    await memberView.findByLabelText(/^Your registration code/);

    await openRegistration();
    await submitCardNumber('0048 2391');

    expect(await memberView.findByRole('tab', { name: 'Badge' })).toBeSelected();
  });

  it('enables the Badge of the linked member', async () => {
    const readers = [{ reader: await createReaderFixture(centre), rssi: -60 }];
    await openRegistration();
    await submitCardNumber('0048 2391');
    await screen.findByText('Card linked');

    const memberPhone = await createTestPhone({ account: member, readers });
    await memberPhone.launchApp();
    await screen.findByText('Nearest');
    await pressButton('Open');

    expect(await screen.findAllByText('Opened')).not.toHaveLength(0);
  });
});

describe('Link', () => {
  it('stores the card number', async () => {
    await openRegistration();

    await submitCardNumber(' 0048 2391 ');
    await screen.findByText('Nobody is waiting');

    expect(await readMember()).toMatchObject({ status: 'active', cardNumber: '0048 2391' });
  });

  it('requires a card number', async () => {
    await openRegistration();

    await pressButton('Link');

    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
  });

  it('shows a duplicate card number as an error of the field', async () => {
    await createMemberFixture(centre, { cardNumber: '0048 2210' });
    await openRegistration();

    await submitCardNumber('0048-2210');

    expect(await screen.findByHintText(errors.cardNumberInUse)).toHaveDisplayValue('0048-2210');
  });

  it('keeps the card number when the server is unreachable', async () => {
    const phone = await openRegistration();
    phone.setNetworkMode('refuse');
    await screen.findByText(NETWORK_ERROR_MESSAGE);

    await submitCardNumber('0048 2391');
    // The retry banner and the toast show the same message.
    await waitFor(() => expect(screen.getAllByText(NETWORK_ERROR_MESSAGE).length).toBe(2));

    expect(screen.getByLabelText('Customer card number')).toHaveDisplayValue('0048 2391');
  });

  it('keeps the card number while a search hides the registration', async () => {
    await openRegistration();
    await fillField('Customer card number', '0048');

    await fillField('Name or code', 'nobody');
    await screen.findByText('No registration found');
    await pressButton('Clear search');
    await pressButton('Luca Bianchi');

    expect(await screen.findByLabelText('Customer card number')).toHaveDisplayValue('0048');
  });
});

describe('Link after another phone has replaced the pending one', () => {
  beforeEach(async () => {
    await openRegistration();
    await createDeviceFixture(member);
    await screen.findByText((await readMember()).registrationCode);
    await submitCardNumber('0048 2391');
    await screen.findByText(errors.registrationCodeChanged);
  });

  it('leaves the member pending on the first attempt', async () => {
    expect(await readMember()).toMatchObject({ status: 'pending' });
  });

  it('succeeds on the second attempt', async () => {
    await pressButton('Link');

    expect(await screen.findByText('Card linked')).toBeOnTheScreen();
  });
});

describe('Reject', () => {
  it('rejects the member after confirmation', async () => {
    await openRegistration();

    await pressButton('Reject');
    await pressDialogButton('Reject registration');
    await screen.findByText('Nobody is waiting');

    expect(await readMember()).toMatchObject({ status: 'rejected' });
  });

  it('leaves the member linkable when the confirmation is cancelled', async () => {
    await openRegistration();

    await pressButton('Reject');
    await pressDialogButton('Cancel');
    await submitCardNumber('0048 2391');

    expect(await screen.findByText('Card linked')).toBeOnTheScreen();
  });
});
