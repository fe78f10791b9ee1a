import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MEMBER_PAGE_SIZE } from '@/api/members';
import { createCallerContext } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { handleSetMemberStatus } from '@/functions/src/members/setMemberStatus';
import { createMemberDocuments, generateNames } from '@/tests/support/memberDocuments';
import { pullToRefresh } from '@/tests/support/pullToRefresh';
import { fillField, pressButton, NETWORK_ERROR_MESSAGE } from '@/tests/support/steps/commonSteps';
import {
  launchStaffApp,
  openMemberRecord,
  pressTab,
  waitForTextRemoval,
} from '@/tests/support/steps/staffSteps';

const SEARCH_LABEL = 'Name or card number';

let centre;

beforeEach(async () => {
  centre = await createCentreFixture();
});

async function openMemberSearch(expectedText) {
  await launchStaffApp(centre);
  await pressTab('Members');
  await screen.findByText(expectedText);
}

/** Counts the list's data, because a virtualised list renders only some of its rows. */
function getLoadedRowCount() {
  return screen.getByTestId('member-results').props.data.length;
}

describe('search', () => {
  it.each(['niccolo', 'FERRI', 'ferri nic', '0048-2210'])(
    'finds Niccolò Ferri by %j',
    async (searchText) => {
      await createMemberFixture(centre, { name: 'Niccolò Ferri', cardNumber: '0048 2210' });
      await createMemberDocuments(centre, ['Ada Rossi']);
      await openMemberSearch('Ada Rossi');

      await fillField(SEARCH_LABEL, searchText);
      await waitForTextRemoval('Ada Rossi');

      expect(screen.getByRole('button', { name: 'Niccolò Ferri' })).toHaveTextContent(
        /Card 0048 2210/,
      );
    },
  );

  it('shows the empty state when no member matches', async () => {
    await createMemberDocuments(centre, ['Ada Rossi']);
    await openMemberSearch('Ada Rossi');

    await fillField(SEARCH_LABEL, 'rossi zoe');

    expect(await screen.findByText('No members found')).toBeOnTheScreen();
  });
});

describe('paging', () => {
  beforeEach(async () => {
    const names = [...generateNames('Anna Rossini', 2 * MEMBER_PAGE_SIZE), 'Zoe Rossini'];
    await createMemberDocuments(centre, ['Ada Verdi', ...names]);
    await openMemberSearch('Ada Verdi');
  });

  it('loads one page for a one-word search', async () => {
    await fillField(SEARCH_LABEL, 'rossini');
    await waitForTextRemoval('Ada Verdi');

    expect(getLoadedRowCount()).toBe(MEMBER_PAGE_SIZE);
  });

  it('loads the next page at the end of the list', async () => {
    fireEvent(screen.getByTestId('member-results'), 'endReached');

    await waitFor(() => expect(getLoadedRowCount()).toBe(2 * MEMBER_PAGE_SIZE));
  });

  it('finds a two-word match that follows two pages without one', async () => {
    await fillField(SEARCH_LABEL, 'rossini zo');

    expect(await screen.findByText('Zoe Rossini')).toBeOnTheScreen();
  });
});

describe('status filter', () => {
  beforeEach(async () => {
    await createMemberDocuments(centre, ['Ada Rossi']);
    await createMemberFixture(centre, { name: 'Marco Conti', status: 'suspended' });
    await openMemberSearch('Ada Rossi');
    await pressTab('Suspended');
    await waitForTextRemoval('Ada Rossi');
  });

  it('lists the members with the selected status', () => {
    expect(screen.getByText('Marco Conti')).toBeOnTheScreen();
  });

  it('offers all statuses when the filter hides every match', async () => {
    await fillField(SEARCH_LABEL, 'ada');

    await pressButton('Show all statuses');

    expect(await screen.findByText('Ada Rossi')).toBeOnTheScreen();
  });
});

describe('refresh', () => {
  it('shows a changed status after going back from the member record', async () => {
    const member = await createMemberFixture(centre, { name: 'Ada Rossi' });
    await launchStaffApp(centre);
    await openMemberRecord('Ada Rossi');
    await handleSetMemberStatus(createCallerContext(centre.staff), {
      memberId: member.id,
      status: 'suspended',
    });

    await pressButton('Back');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Ada Rossi' })).toHaveTextContent(/Suspended/),
    );
  });

  it('shows a new member after a pull-down', async () => {
    await openMemberSearch('No members yet');
    await createMemberDocuments(centre, ['Ada Rossi']);

    await pullToRefresh();

    expect(await screen.findByText('Ada Rossi')).toBeOnTheScreen();
  });
});

describe('with an unreachable server', () => {
  async function openSearchInNetworkMode(networkMode) {
    await createMemberDocuments(centre, ['Ada Rossi']);
    const phone = await launchStaffApp(centre);
    phone.setNetworkMode(networkMode);
    await pressTab('Members');
    await screen.findByLabelText(SEARCH_LABEL);
    await screen.findByText(NETWORK_ERROR_MESSAGE);
    return phone;
  }

  it('shows the retry banner instead of the empty state', async () => {
    await openSearchInNetworkMode('refuse');

    expect(screen.queryByText('No members yet')).not.toBeOnTheScreen();
  });

  it('loads the members when the connection returns', async () => {
    const phone = await openSearchInNetworkMode('refuse');

    phone.setNetworkMode('forward');

    expect(await screen.findByText('Ada Rossi')).toBeOnTheScreen();
  });

  it('loads the members on Try again after a timeout', async () => {
    const phone = await openSearchInNetworkMode('hang');
    phone.setNetworkMode('forward');

    await pressButton('Try again');

    expect(await screen.findByText('Ada Rossi')).toBeOnTheScreen();
  });
});
