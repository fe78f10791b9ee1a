import { listDiaryRows, listMeasurementRows, listPresenceRows } from './exportTables';

const SQUAT_SET = { exerciseId: 'squat', reps: 8, loadKg: 62.5 };
const ENTRY = { date: '2026-03-02', createdAt: 1, note: '', programmeDay: null, sets: [SQUAT_SET] };

function getName(id: string) {
  return id.toUpperCase();
}

describe('listDiaryRows', () => {
  it('writes one row for each set, numbered within its exercise', () => {
    const sets = [SQUAT_SET, { exerciseId: 'dip', reps: 12, loadKg: 0 }, SQUAT_SET];
    const entry = { ...ENTRY, sets, note: 'Heavy', programmeDay: { name: 'Legs' } };

    expect(listDiaryRows([entry], getName)).toEqual([
      ['2026-03-02', 1, 'Legs', 'SQUAT', 1, 8, 62.5, 'Heavy'],
      ['2026-03-02', 1, 'Legs', 'DIP', 1, 12, 0, null],
      ['2026-03-02', 1, 'Legs', 'SQUAT', 2, 8, 62.5, null],
    ]);
  });

  it('orders workouts by date, then by start time', () => {
    const entries = [
      { ...ENTRY, createdAt: 2, note: 'third' },
      { ...ENTRY, date: '2026-03-01', createdAt: 3, note: 'first' },
      { ...ENTRY, note: 'second' },
    ];

    expect(listDiaryRows(entries, getName).map((row) => row.at(-1))).toEqual([
      'first',
      'second',
      'third',
    ]);
  });
});

it('lists measurements oldest first', () => {
  const values = { weightKg: 80, muscleMassKg: null, fatMassKg: 16, bodyFatPct: 20 };

  expect(
    listMeasurementRows([
      { ...values, date: '2026-03-02' },
      { ...values, date: '2026-02-01' },
    ]),
  ).toEqual([
    ['2026-02-01', 80, null, 16, 20],
    ['2026-03-02', 80, null, 16, 20],
  ]);
});

it('lists the measurements of one day in the order of saving', () => {
  const rows = listMeasurementRows([
    { date: '2026-03-02', weightKg: 81, updatedAt: 2 },
    { date: '2026-03-02', weightKg: 80, updatedAt: 1 },
    { date: '2026-03-02', weightKg: 82, updatedAt: 3 },
  ]);

  expect(rows.map(([, weightKg]) => weightKg)).toEqual([80, 81, 82]);
});

it.each([
  ['2026-01-10T23:30:05Z', '2026-01-11', '00:30:05'],
  ['2026-07-10T23:30:05Z', '2026-07-11', '01:30:05'],
])(
  'writes a presence at %s in the timezone of the centre',
  (instant, expectedDate, expectedTime) => {
    const presence = {
      at: Date.parse(instant),
      readerId: 'door',
      result: 'denied',
      method: 'voice',
    };
    const options = { timezone: 'Europe/Rome', getReaderName: getName, getValueLabel: getName };

    expect(listPresenceRows([presence], options)).toEqual([
      [expectedDate, expectedTime, 'Europe/Rome', 'DOOR', 'DENIED', 'VOICE'],
    ]);
  },
);
