import { screen } from '@testing-library/react-native';
import { memberSchema } from '@varco/domain/accounts/member';

import { type CentreFixture, createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createDeviceFixture } from '@/dev/fixtures/deviceFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { readDocument } from '@/dev/fixtures/readDocument';
import { readDeviceStates } from '@/tests/support/readDeviceStates';
import { fillField, pressButton, pressDialogButton } from '@/tests/support/steps/commonSteps';
import { selectMenuAction } from '@/tests/support/steps/menuSteps';
import {
  launchStaffApp,
  openMemberRecord,
  pressTab,
  waitForTextRemoval,
} from '@/tests/support/steps/staffSteps';

const MEMBER_NAME = 'Niccolò Ferri';

let centre: CentreFixture;

beforeEach(async () => {
  centre = await createCentreFixture();
});

async function createMemberWithNewPhone(status = 'active') {
  const member = await createMemberFixture(centre, {
    name: MEMBER_NAME,
    modelName: 'Pixel 7',
    status,
  });
  await createDeviceFixture(member, { modelName: 'iPhone 17' });
  return member;
}

async function readRegistrationCode(memberId: string) {
  return (await readDocument(`members/${memberId}`, memberSchema)).registrationCode;
}

describe('New phones in Registrations', () => {
  it('disables the old phone when the new one is activated', async () => {
    const member = await createMemberWithNewPhone();
    await launchStaffApp(centre);

    await pressButton(`Activate phone: ${MEMBER_NAME}`);
    await pressDialogButton('Activate');

    await screen.findByText('Nobody is waiting');
    expect(await readDeviceStates(member.id)).toEqual(['disabled', 'active']);
  });

  it('keeps the old phone when the new one is rejected', async () => {
    const member = await createMemberWithNewPhone();
    await launchStaffApp(centre);

    await pressButton(`Reject phone: ${MEMBER_NAME}`);
    await pressDialogButton('Reject phone');

    await screen.findByText('Nobody is waiting');
    expect(await readDeviceStates(member.id)).toEqual(['active', 'disabled']);
  });

  it('shows a later phone and its code without a refresh', async () => {
    const member = await createMemberWithNewPhone();
    await launchStaffApp(centre);

    await createDeviceFixture(member, { modelName: 'Galaxy S25' });

    await screen.findByText('Galaxy S25 replaces Pixel 7');
    expect(screen.getByText(await readRegistrationCode(member.id))).toBeOnTheScreen();
  });

  it('counts new members and new phones, each once', async () => {
    await createMemberWithNewPhone();
    await createMemberFixture(centre, { status: 'pending' });
    await createMemberFixture(centre, { status: 'rejected' });

    await launchStaffApp(centre);

    expect(screen.getByText('2 waiting')).toBeOnTheScreen();
  });

  it('finds a phone by its code', async () => {
    const member = await createMemberWithNewPhone();
    await createDeviceFixture(await createMemberFixture(centre, { name: 'Ada Rossi' }));
    await launchStaffApp(centre);

    await fillField('Name or code', (await readRegistrationCode(member.id)).toLowerCase());

    await waitForTextRemoval('Ada Rossi');
    expect(screen.getByText('iPhone 17 replaces Pixel 7')).toBeOnTheScreen();
  });
});

describe('The menu of the member record', () => {
  async function selectMemberAction(status: string, label: string) {
    await createMemberWithNewPhone(status);
    await launchStaffApp(centre);
    await openMemberRecord(MEMBER_NAME);
    await selectMenuAction('Member actions', label);
  }

  it('suspends a member', async () => {
    await selectMemberAction('active', 'Suspend member');
    await pressDialogButton('Suspend member');

    expect(await screen.findByText(/once the membership is active/)).toBeOnTheScreen();
  });

  it.each([
    ['suspended', 'New phones', 'Reinstate member'],
    ['rejected', 'New members', 'Undo rejection'],
  ])('returns a %s member to %s', async (status, sectionTitle, label) => {
    await selectMemberAction(status, label);
    await pressDialogButton(label);

    await pressButton('Back');
    await pressTab('Registrations');

    expect(await screen.findByText(sectionTitle)).toBeOnTheScreen();
  });

  it('corrects the card number', async () => {
    await selectMemberAction('active', 'Correct card number');

    await fillField('Customer card number', '0048 2391');
    await pressButton('Save');

    expect(await screen.findByText(/^Card 0048 2391 · born/)).toBeOnTheScreen();
  });
});
