import fc from 'fast-check';

import { closeAdminClients } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';

import {
  capacityArbitrary,
  commandArbitrary,
  createBookingScenario,
  runCommand,
} from './support/bookingCommands';
import { queryFields, readFields, readMember } from './support/storedDocuments';

const SEED_COUNT = 20;
const RUNS_PER_SEED = 2;

const planArbitrary = fc.record({
  capacity: capacityArbitrary,
  sequentialCommands: fc.array(
    commandArbitrary.map((command) => ({ ...command, callCount: 1 })),
    { maxLength: 2 },
  ),
  simultaneousCommands: fc.array(commandArbitrary, { minLength: 3, maxLength: 5 }),
});

afterAll(closeAdminClients);

async function countActiveBookings(field: 'lessonId' | 'memberId', id: string) {
  const bookings = await queryFields('bookings', field, id);
  return bookings.filter(({ state }) => state !== 'cancelled').length;
}

async function expectLessonInvariants({ id }) {
  const { bookedCount, capacity, state } = await readFields(`lessons/${id}`);
  expect(bookedCount).toBe(await countActiveBookings('lessonId', id));
  expect(bookedCount).toBeLessThanOrEqual(state === 'cancelled' ? 0 : capacity);
}

async function expectMemberInvariants(member) {
  const { status } = await readMember(member);
  // The scenario's lessons overlap, so a second booking would be an overlap.
  const maxBookingCount = status === 'suspended' ? 0 : 1;
  expect(await countActiveBookings('memberId', member.userId)).toBeLessThanOrEqual(maxBookingCount);
}

it('keeps the booking invariants under any mix of simultaneous and repeated calls', async () => {
  const centre = await createCentreFixture();
  const property = fc.asyncProperty(planArbitrary, async (plan) => {
    const scenario = await createBookingScenario(centre, plan.capacity);
    for (const command of plan.sequentialCommands) await runCommand(scenario, command);

    await Promise.all(plan.simultaneousCommands.map((command) => runCommand(scenario, command)));

    for (const lesson of scenario.lessons) await expectLessonInvariants(lesson);
    for (const member of scenario.members) await expectMemberInvariants(member);
  });

  // The seeds run in parallel, because a run mostly waits for lock timeouts and retry backoff.
  // Shrinking is off, because a seed fixes the commands but not how they interleave.
  const parameters = {
    numRuns: RUNS_PER_SEED,
    endOnFailure: true,
    unbiased: true,
    includeErrorInReport: true,
  };
  const results = await Promise.allSettled(
    Array.from({ length: SEED_COUNT }, (_, seed) => fc.assert(property, { ...parameters, seed })),
  );

  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
});
