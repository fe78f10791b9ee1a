import { extendRestTimer, getRemainingSec, startRestTimer } from './restTimer';

const timer = startRestTimer(90, 0);

it('has 30 s left 60 s into a 90 s rest', () => {
  expect(getRemainingSec(timer, 60_000)).toBe(30);
});

it('stays at 0 after the deadline', () => {
  expect(getRemainingSec(timer, 500_000)).toBe(0);
});

it('does not exceed its duration when the clock is set back', () => {
  expect(getRemainingSec(timer, -60_000)).toBe(90);
});

it('gains 15 s from an extension', () => {
  expect(getRemainingSec(extendRestTimer(timer), 0)).toBe(105);
});

it('does not start for a rest of 0 s', () => {
  expect(startRestTimer(0, 0)).toBeNull();
});
