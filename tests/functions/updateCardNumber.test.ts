import { buildSearchFields } from '@varco/domain/accounts/memberSearch';

import { closeAdminClients } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';

import { callAsAccount, collectOutcomes, expectRefusal } from './support/callableClient';
import { readFields, readMember } from './support/storedDocuments';

let centre;
let member;
let otherMember;

beforeEach(async () => {
  centre = await createCentreFixture();
  member = await createMemberFixture(centre, { cardNumber: 'AB-100' });
  otherMember = await createMemberFixture(centre);
});
afterAll(closeAdminClients);

function updateCardNumber({ id }, cardNumber) {
  return callAsAccount(centre.staff, 'updateCardNumber', { memberId: id, cardNumber });
}

it('stores the card number with its search fields', async () => {
  await updateCardNumber(member, 'CD-200');

  expect(await readFields(`members/${member.id}`)).toMatchObject({
    cardNumber: 'CD-200',
    ...buildSearchFields(member.name, 'CD-200'),
  });
});

it('frees the previous card number', async () => {
  await updateCardNumber(member, 'CD-200');

  await expect(updateCardNumber(otherMember, 'AB-100')).resolves.toBeNull();
});

it('stores another format of the current card number', async () => {
  await updateCardNumber(member, 'ab 100');

  expect((await readMember(member)).cardNumber).toBe('ab 100');
});

it('keeps a reformatted card number reserved', async () => {
  await updateCardNumber(member, 'ab 100');

  await expectRefusal(updateCardNumber(otherMember, 'AB100'), 'cardNumberInUse');
});

it('assigns a card number to only one of two simultaneous requests', async () => {
  const requests = [updateCardNumber(member, 'CD-200'), updateCardNumber(otherMember, 'CD-200')];

  expect(await collectOutcomes(requests)).toEqual(['cardNumberInUse', 'success']);
});

it('keeps a suspended member suspended', async () => {
  const suspendedMember = await createMemberFixture(centre, { status: 'suspended' });

  await updateCardNumber(suspendedMember, 'CD-200');

  expect(await readMember(suspendedMember)).toMatchObject({
    cardNumber: 'CD-200',
    status: 'suspended',
  });
});

it('refuses a member who is not linked', async () => {
  const pendingMember = await createMemberFixture(centre, { status: 'pending' });

  await expectRefusal(updateCardNumber(pendingMember, 'CD-200'), 'memberNotActive');
});

it('refuses a member of another centre', async () => {
  const otherCentreMember = await createMemberFixture(await createCentreFixture());

  await expectRefusal(updateCardNumber(otherCentreMember, 'CD-200'), 'notFound');
});
