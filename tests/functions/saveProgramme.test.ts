import { closeAdminClients } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createExerciseFixture, getExerciseId } from '@/dev/fixtures/exerciseFixture';
import { createMemberAccount } from '@/dev/fixtures/memberFixture';
import { createProgrammeFixture, createProgrammeInput } from '@/dev/fixtures/programmeFixture';

import { callAsAccount, expectRefusal } from './support/callableClient';
import { queryFields, readFields } from './support/storedDocuments';

let centre;
let otherCentre;
let member;

beforeAll(async () => {
  [centre, otherCentre] = await Promise.all([createCentreFixture(), createCentreFixture()]);
});
beforeEach(async () => {
  member = await createMemberAccount(centre);
});
afterAll(closeAdminClients);

async function saveProgramme(options = {}) {
  const input = createProgrammeInput(centre, member, options);
  await callAsAccount(centre.staff, 'saveProgramme', input);
  return input;
}

async function listActiveTitles({ userId } = member) {
  const programmes = await queryFields('programmes', 'memberId', userId);
  return programmes.filter(({ active }) => active).map(({ title }) => title);
}

function createSingleDay(setCounts, exerciseId = getExerciseId(centre, 'dip')) {
  const items = setCounts.map((sets) => ({
    exerciseId,
    sets,
    reps: '8',
    loadKg: null,
    restSec: 60,
  }));
  return { days: [{ name: 'Push', items }] };
}

it('stores the programme in the centre of the caller', async () => {
  const { id, ...fields } = await saveProgramme();

  expect(await readFields(`programmes/${id}`)).toMatchObject({ ...fields, centreId: centre.id });
});

describe('the active programme', () => {
  it('is replaced by a new active one', async () => {
    await saveProgramme({ title: 'First' });
    await saveProgramme({ title: 'Second' });

    expect(await listActiveTitles()).toEqual(['Second']);
  });

  it('stays active when it is edited', async () => {
    const { id } = await saveProgramme({ title: 'First' });
    await saveProgramme({ id, title: 'Edited' });

    expect(await listActiveTitles()).toEqual(['Edited']);
  });

  it('stays active when an inactive one is saved', async () => {
    await saveProgramme({ title: 'First' });
    await saveProgramme({ title: 'Second', active: false });

    expect(await listActiveTitles()).toEqual(['First']);
  });

  it('ends when it is saved as inactive', async () => {
    const { id } = await saveProgramme();
    await saveProgramme({ id, active: false });

    expect(await listActiveTitles()).toEqual([]);
  });

  it('stays active after a reassignment when its former member gets another', async () => {
    const otherMember = await createMemberAccount(centre);
    const programme = await saveProgramme({ title: 'Reassigned' });
    await saveProgramme({ ...programme, memberId: otherMember.userId });

    await saveProgramme({ title: 'Second' });

    expect(await listActiveTitles(otherMember)).toEqual(['Reassigned']);
  });

  it('is the only one after simultaneous assignments', async () => {
    // The fixture calls the handler in this process, so the transactions overlap.
    await Promise.all(Array.from({ length: 3 }, () => createProgrammeFixture(centre, member)));

    expect(await listActiveTitles()).toHaveLength(1);
  });
});

describe('references', () => {
  it('refuses a member of another centre', async () => {
    const { userId } = await createMemberAccount(otherCentre);

    await expectRefusal(saveProgramme({ memberId: userId }), 'notFound');
  });

  it('refuses an exercise of another centre', async () => {
    const exerciseId = getExerciseId(otherCentre, 'dip');

    await expectRefusal(saveProgramme(createSingleDay([3], exerciseId)), 'notFound');
  });

  it('refuses an unknown exercise', async () => {
    await expectRefusal(saveProgramme(createSingleDay([3], 'unknown')), 'notFound');
  });

  it('refuses to overwrite a programme of another centre', async () => {
    const { id } = await createProgrammeFixture(
      otherCentre,
      await createMemberAccount(otherCentre),
    );

    await expectRefusal(saveProgramme({ id }), 'notFound');
  });

  it('accepts an archived exercise', async () => {
    const { id } = await createExerciseFixture(centre, { isArchived: true });

    await saveProgramme(createSingleDay([3], id));

    expect(await listActiveTitles()).toHaveLength(1);
  });
});

describe('the set limit of a day', () => {
  const setCountsAtLimit = Array(10).fill(20);

  it('accepts 200 sets', async () => {
    await saveProgramme(createSingleDay(setCountsAtLimit));

    expect(await listActiveTitles()).toHaveLength(1);
  });

  it('refuses 201 sets and names the day', async () => {
    await expect(saveProgramme(createSingleDay([...setCountsAtLimit, 1]))).rejects.toMatchObject({
      reason: 'invalidInput',
      message: 'days.0.items: tooManySets',
    });
  });
});
