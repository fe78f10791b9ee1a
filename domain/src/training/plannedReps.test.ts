import { getPlannedReps } from './plannedReps';

it.each([
  ['8', [8, 8, 8]],
  ['8-12', [8, 8, 8]],
  ['8–12', [8, 8, 8]],
  ['12/10/8', [12, 10, 8]],
  ['12, 10, 8', [12, 10, 8]],
  ['12-10-8', [12, 10, 8]],
  ['12 / 10', [12, 10, 10]],
  ['10-12/8-10/6-8', [10, 8, 6]],
  ['10/8/max', [10, 8, null]],
  ['10 per side', [10, 10, 10]],
  ['10/side', [10, 10, 10]],
  ['10/lato', [10, 10, 10]],
])('prefills three sets of "%s" as %j', (repsText, expectedReps) => {
  expect([0, 1, 2].map((setIndex) => getPlannedReps(repsText, setIndex))).toEqual(expectedReps);
});

it.each(['max', '30 s', '45sec', '1 min', '1:00', '30"', '400 m', '70%', '3x8', '0', '1001'])(
  'prefills no reps for "%s"',
  (repsText) => {
    expect(getPlannedReps(repsText, 0)).toBeNull();
  },
);
