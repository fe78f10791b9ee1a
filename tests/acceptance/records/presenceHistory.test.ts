import { screen, userEvent, within } from '@testing-library/react-native';
import { DateTime } from 'luxon';

import { getAdminContext } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { createPresenceFixture } from '@/dev/fixtures/presenceFixture';
import { createReaderFixture } from '@/dev/fixtures/readerFixture';
import { launchPhone, pressButton } from '@/tests/support/steps/commonSteps';

// At UTC+14 and UTC+13, the first presence falls in an earlier month in UTC. The zone whose day
// is about to end is skipped, so that the month cannot change during the tests.
const TIMEZONE = ['Pacific/Kiritimati', 'Pacific/Tongatapu'].find(
  (zone) => DateTime.now().setZone(zone).hour < 23,
);
const LAST_MONTH_PRESENCES = [
  { day: 1, hour: 0, minute: 10 },
  { day: 5, hour: 7, minute: 0 },
  { day: 12, hour: 18, minute: 0 },
  { day: 12, hour: 18, minute: 5 },
  { day: 15, hour: 9, minute: 0 },
  { day: 20, hour: 10, minute: 0, isReaderDeleted: true },
  { day: 25, hour: 11, minute: 0, result: 'denied' },
];
const TIME_PATTERN = /\d\d:\d\d$/;

let member;
let phone;

beforeAll(async () => {
  const centre = await createCentreFixture({ timezone: TIMEZONE });
  const reader = await createReaderFixture(centre);
  const deletedReader = await createReaderFixture(centre);
  const lastMonth = DateTime.now().setZone(TIMEZONE).startOf('month').minus({ months: 1 });
  member = await createMemberFixture(centre, { createdAt: lastMonth.toMillis() });
  for (const { result, isReaderDeleted, ...time } of LAST_MONTH_PRESENCES) {
    const at = lastMonth.set(time).toMillis();
    await createPresenceFixture(member, isReaderDeleted ? deletedReader : reader, { at, result });
  }
  const { firestore } = getAdminContext();
  await firestore.runTransaction(async (transaction) => {
    transaction.delete(firestore.doc(`readers/${deletedReader.id}`));
  });
});

beforeEach(async () => {
  phone = await launchPhone({ account: member });
  await screen.findByText('See all');
});

function getListedTimes(testId) {
  const subtitles = within(screen.getByTestId(testId)).queryAllByText(TIME_PATTERN);
  return subtitles.map((subtitle) => subtitle.props.children.match(TIME_PATTERN)[0]);
}

async function openLastMonth() {
  await userEvent.press(await screen.findByText('See all'));
  await pressButton('Previous month');
}

function pressDay(day) {
  return userEvent.press(screen.getByLabelText(new RegExp(` ${day} `)));
}

async function restartOfflineWithoutHistory() {
  await phone.closeApp();
  const keys = await phone.keyValueStorage.getAllKeys();
  await phone.keyValueStorage.multiRemove(keys.filter((key) => key.includes('records/')));
  phone.setNetworkMode('refuse');
  await phone.launchApp();
  await screen.findByText('Couldn’t load all your visits.');
}

describe('recent visits', () => {
  it('lists the last five granted presences, newest first', () => {
    expect(getListedTimes('recent-presences')).toEqual([
      '10:00',
      '09:00',
      '18:05',
      '18:00',
      '07:00',
    ]);
  });

  it('keeps a presence whose reader was deleted', () => {
    expect(screen.getByText('Deleted reader')).toBeOnTheScreen();
  });

  it('does not show a failed first download as an empty list', async () => {
    await restartOfflineWithoutHistory();

    expect(screen.queryByText('No visits yet')).not.toBeOnTheScreen();
  });

  it('recovers from a failed first download when the network returns', async () => {
    await restartOfflineWithoutHistory();

    phone.setNetworkMode('forward');

    expect(await screen.findAllByText(TIME_PATTERN)).toHaveLength(5);
  });
});

describe('visit calendar', () => {
  it("marks the days with a granted presence in the centre's timezone", async () => {
    await openLastMonth();

    const markedDays = screen.getAllByLabelText(/, visited$/);

    expect(markedDays.map((day) => within(day).getByText(/\d/).props.children)).toEqual([
      1, 5, 12, 15, 20,
    ]);
  });

  it('counts a day with two presences once', async () => {
    await openLastMonth();

    expect(screen.getByText('5 days at the centre')).toBeOnTheScreen();
  });

  it('lists only the tapped day', async () => {
    await openLastMonth();

    await pressDay(12);

    expect(getListedTimes('presence-history')).toEqual(['18:05', '18:00']);
  });

  it('returns from a day to the whole month', async () => {
    await openLastMonth();
    await pressDay(12);

    await userEvent.press(screen.getByText('Whole month'));

    expect(getListedTimes('presence-history')).toHaveLength(6);
  });

  it('shows a day with only a denial as having no visits', async () => {
    await openLastMonth();

    await pressDay(25);

    expect(screen.getByText('No visits on this day')).toBeOnTheScreen();
  });

  it('lists the stored visits after a cold start with no network', async () => {
    phone.setNetworkMode('refuse');
    await phone.restartApp();

    await openLastMonth();

    expect(getListedTimes('presence-history')).toHaveLength(6);
  });
});
