import { buildRoster, listAttendanceCorrections } from './roster';

const START_AT = Date.parse('2027-01-12T18:00:00Z');

function listRosterIds(memberIds, membersById) {
  const bookings = memberIds.map((memberId) => ({ memberId }));
  const entries = buildRoster(bookings, new Map(Object.entries(membersById)), 'it');
  return entries.map(({ booking }) => booking.memberId);
}

function listCorrections(booking, now) {
  return listAttendanceCorrections(
    { startAt: START_AT, isCorrectedByStaff: false, ...booking },
    now,
  );
}

describe('buildRoster', () => {
  it('sorts by name, regardless of case and accents', () => {
    const members = { a: { name: 'Zoe' }, b: { name: 'Élodie' }, c: { name: 'bruno' } };

    expect(listRosterIds(['a', 'b', 'c'], members)).toEqual(['c', 'b', 'a']);
  });

  it('lists a deleted member last', () => {
    expect(listRosterIds(['a', 'b'], { a: null, b: { name: 'Zoe' } })).toEqual(['b', 'a']);
  });

  it('omits a booking whose member has not loaded', () => {
    expect(listRosterIds(['a', 'b'], { b: { name: 'Zoe' } })).toEqual(['b']);
  });
});

describe('listAttendanceCorrections', () => {
  it('does not offer noShow before the start', () => {
    expect(listCorrections({ state: 'booked' }, START_AT - 1)).toEqual(['attended']);
  });

  it('offers noShow from the start', () => {
    expect(listCorrections({ state: 'booked' }, START_AT)).toEqual(['attended', 'noShow']);
  });

  it.each(['attended', 'noShow'])('does not offer the current state %s', (state) => {
    expect(listCorrections({ state }, START_AT)).not.toContain(state);
  });

  it('offers to undo a correction', () => {
    const booking = { state: 'attended', isCorrectedByStaff: true };

    expect(listCorrections(booking, START_AT - 1)).toEqual(['booked']);
  });
});
