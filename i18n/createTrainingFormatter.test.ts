import { createI18n } from './createI18n';
import { createTrainingFormatter } from './createTrainingFormatter';

it.each([
  ['en-GB', 'formatPlan', { sets: 4, reps: '8', loadKg: 60 }, '4 × 8 · 60\u00a0kg'],
  ['en-GB', 'formatPlan', { sets: 3, reps: 'max', loadKg: null }, '3 × max · body weight'],
  ['en-GB', 'formatSet', { reps: 10, loadKg: 0 }, '10 reps'],
  ['it-IT', 'formatSet', { reps: 8, loadKg: 57.5 }, '57,5 × 8'],
  ['en-GB', 'formatSetWithUnit', { reps: 8, loadKg: 1.25 }, '1.25\u00a0kg × 8'],
  ['en-GB', 'formatDuration', 65, '1:05'],
  ['en-GB', 'formatDuration', 3600, '60:00'],
  ['en-GB', 'formatVolume', 3419.5, '3,420\u00a0kg'],
])('in %s, %s formats %j as "%s"', (languageTag, methodName, value, expected) => {
  const formatter = createTrainingFormatter(createI18n([languageTag]).t, languageTag);

  expect(formatter[methodName](value)).toBe(expected);
});
