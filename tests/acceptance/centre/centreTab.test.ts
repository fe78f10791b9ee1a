import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { centreSchema } from '@varco/domain/accounts/centre';
import { getCalendarDate, getInstant } from '@varco/domain/common/calendar';

import { createLogin } from '@/dev/fixtures/accountFixture';
import { getAdminContext } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { createPresenceFixture } from '@/dev/fixtures/presenceFixture';
import { readDocument } from '@/dev/fixtures/readDocument';
import { createReaderFixture } from '@/dev/fixtures/readerFixture';
import { createStaffFixture } from '@/dev/fixtures/staffFixture';
import { fetchIssuedCodes } from '@/tests/support/fetchIssuedCodes';
import { recordDocumentReads } from '@/tests/support/recordDocumentReads';
import { openCentreTab } from '@/tests/support/steps/centreSteps';
import { fillField, pressButton, pressDialogButton } from '@/tests/support/steps/commonSteps';
import { selectMenuAction } from '@/tests/support/steps/menuSteps';
import { waitForTextRemoval } from '@/tests/support/steps/staffSteps';

let centre;

beforeEach(async () => {
  centre = await createCentreFixture();
});

describe('Today’s entries', () => {
  let member;
  let reader;

  beforeEach(async () => {
    member = await createMemberFixture(centre, { name: 'Ada Rossi' });
    reader = await createReaderFixture(centre, { label: 'Pool' });
  });

  it('adds a denied entry without a refresh', async () => {
    await openCentreTab(centre);
    await screen.findByText('No entries yet today');

    await createPresenceFixture(member, reader, { result: 'denied', method: 'voice' });

    expect(await screen.findByRole('button', { name: 'Ada Rossi' })).toHaveTextContent(
      /Pool · Voice.*Denied/,
    );
  });

  it('starts at midnight in the timezone of the centre', async () => {
    const today = getCalendarDate(Date.now(), centre.timezone);
    const midnight = getInstant(today, '00:00', centre.timezone);
    await createPresenceFixture(member, reader, { at: midnight - 1000 });
    await createPresenceFixture(member, reader, { at: midnight });

    await openCentreTab(centre);

    expect(await screen.findByText('00:00')).toBeOnTheScreen();
    expect(screen.getAllByText('Ada Rossi')).toHaveLength(1);
  });

  it('opens the member of a pressed entry', async () => {
    await createPresenceFixture(member, reader);
    await openCentreTab(centre);

    await pressButton('Ada Rossi');

    expect(await screen.findByText('Recent visits')).toBeOnTheScreen();
  });

  it('reads beyond 30 entries only when the list reaches its end', async () => {
    for (let index = 0; index < 31; index += 1) await createPresenceFixture(member, reader);
    const reads = recordDocumentReads();
    await openCentreTab(centre);
    await pressButton('See all');
    const list = await screen.findByTestId('today-presences');
    await waitFor(() => expect(list.props.data).toHaveLength(30));
    expect(reads.listDocumentIds('presences')).toHaveLength(30);

    fireEvent(list, 'endReached');

    await waitFor(() => expect(list.props.data).toHaveLength(31));
  });
});

describe('Centre settings', () => {
  it('stores the edited settings', async () => {
    await openCentreTab(centre);
    await pressButton('Centre settings');

    await fillField('Centre name', ' Hudson  Fitness ');
    await fillField('Booking opens', '14');
    await fillField('Members can cancel until', '0');
    await pressButton('Time zone');
    await fillField('Search by city', 'new york');
    await pressButton('New York');
    await pressButton('Save changes');
    await screen.findByText('Settings saved');

    expect(await readDocument(`centres/${centre.id}`, centreSchema)).toMatchObject({
      name: 'Hudson Fitness',
      timezone: 'America/New_York',
      bookingOpenDays: 14,
      bookingCancelHours: 0,
    });
  });
});

describe('Staff accounts', () => {
  async function openStaffAccounts() {
    await openCentreTab(centre);
    await pressButton('Staff accounts');
    await screen.findByText('Your account');
  }

  it('sends a password-reset e-mail to an added colleague', async () => {
    const { email } = createLogin();
    await openStaffAccounts();

    await pressButton('Add a colleague');
    await fillField('Colleague’s e-mail', ` ${email.toUpperCase()} `);
    await pressButton('Add and send e-mail');
    await screen.findByText('Account added');

    expect(await fetchIssuedCodes(email)).toHaveLength(1);
  });

  it('sends the e-mail again on request', async () => {
    const { email } = await createStaffFixture(centre);
    await openStaffAccounts();

    await selectMenuAction(`Actions for ${email}`, 'Send password e-mail again');
    await screen.findByText('E-mail sent');

    expect(await fetchIssuedCodes(email)).toHaveLength(1);
  });

  it('names the readers that lose their token before a removal', async () => {
    const colleague = await createStaffFixture(centre);
    await createReaderFixture(centre, { label: 'Main entrance' });
    await createReaderFixture({ ...centre, staff: colleague }, { label: 'Pool' });
    await openStaffAccounts();

    await selectMenuAction(`Actions for ${colleague.email}`, 'Remove account');

    expect(await screen.findByText(/token they issued for Pool will stop/)).toBeOnTheScreen();
  });

  it('deletes the account of a removed colleague', async () => {
    const { email, userId } = await createStaffFixture(centre);
    await openStaffAccounts();

    await selectMenuAction(`Actions for ${email}`, 'Remove account');
    await pressDialogButton('Remove account');
    await waitForTextRemoval(email);

    expect((await getAdminContext().firestore.doc(`users/${userId}`).get()).exists).toBe(false);
  });

  it('offers no removal of the signed-in account', async () => {
    await openStaffAccounts();

    expect(screen.queryAllByLabelText(/^Actions for/)).toHaveLength(0);
  });
});
