import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { programmeSchema } from '@varco/domain/training/programme';

import { PROGRAMME_PAGE_SIZE } from '@/api/programmes';
import { getAdminContext } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { getExerciseId } from '@/dev/fixtures/exerciseFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { createProgrammeFixture } from '@/dev/fixtures/programmeFixture';
import { interceptNextCall } from '@/tests/support/interceptNextCall';
import { recordDocumentReads } from '@/tests/support/recordDocumentReads';
import {
  fillField,
  findButton,
  NETWORK_ERROR_MESSAGE,
  pressButton,
  pressDialogButton,
} from '@/tests/support/steps/commonSteps';
import { selectMenuAction } from '@/tests/support/steps/menuSteps';
import {
  launchStaffApp,
  openMemberRecord,
  pressTab,
  waitForTextRemoval,
} from '@/tests/support/steps/staffSteps';

const MEMBER_NAME = 'Ada Conti';
const LOAD_LABEL = 'Load in kg, Back squat';

let centre;
let member;

beforeEach(async () => {
  centre = await createCentreFixture();
  member = await createMemberFixture(centre, { name: MEMBER_NAME });
});

async function readProgrammes({ userId }) {
  const { firestore } = getAdminContext();
  const { docs } = await firestore
    .collection('programmes')
    .where('memberId', '==', userId)
    .orderBy('title')
    .get();
  return docs.map((document) => programmeSchema.parse({ ...document.data(), id: document.id }));
}

async function openProgrammesTab() {
  const phone = await launchStaffApp(centre);
  await pressTab('Programmes');
  return phone;
}

async function openActiveProgramme() {
  const programme = await createProgrammeFixture(centre, member);
  const phone = await openProgrammesTab();
  await pressButton(/Strength base/);
  await screen.findByLabelText(LOAD_LABEL);
  return { phone, programme };
}

async function fillNewProgramme() {
  await pressButton('Add exercise');
  await fillField('Search exercises', 'back squat');
  await pressButton(/^Back squat/);
  await waitForTextRemoval('Choose an exercise');
  await fillField(LOAD_LABEL, '62,5');
  await pressButton('Title and start date');
  await fillField('Title', 'First steps');
  await pressButton('Done');
  await waitForTextRemoval('Start date');
}

describe('staff programmes', () => {
  it('builds a programme and assigns it to a member', async () => {
    await openProgrammesTab();
    await pressButton('Build a programme');
    await pressButton(MEMBER_NAME);
    await fillNewProgramme();

    await pressButton('Assign programme');

    await findButton(/First steps/);
    const exerciseId = getExerciseId(centre, 'back-squat');
    const items = [{ exerciseId, sets: 3, reps: '10', loadKg: 62.5, restSec: 90 }];
    expect(await readProgrammes(member)).toMatchObject([
      { title: 'First steps', active: true, days: [{ name: 'Day 1', items }] },
    ]);
  });

  it('replaces the active programme after naming it', async () => {
    await createProgrammeFixture(centre, member);
    await launchStaffApp(centre);
    await openMemberRecord(MEMBER_NAME);
    await pressButton('Assign new');
    await fillNewProgramme();

    await pressButton('Assign programme');
    await screen.findByText('Replace “Strength base”?');
    await pressDialogButton('Replace');

    await findButton(/First steps/);
    expect(await readProgrammes(member)).toMatchObject([
      { title: 'First steps', active: true },
      { title: 'Strength base', active: false },
    ]);
  });

  it('saves an edit to the active programme', async () => {
    const { programme } = await openActiveProgramme();
    await fillField(LOAD_LABEL, '65');

    await pressButton('Save changes');

    await screen.findByText('Programme updated');
    const programmes = await readProgrammes(member);
    expect(programmes).toMatchObject([{ id: programme.id, active: true }]);
    expect(programmes).toHaveProperty('0.days.0.items.0.loadKg', 65);
  });

  it('copies a programme to another member without changing the original', async () => {
    const otherMember = await createMemberFixture(centre, { name: 'Bruno Galli' });
    const { programme } = await openActiveProgramme();

    await selectMenuAction('Programme actions', 'Copy to another member');
    await pressButton('Bruno Galli');
    await pressButton('Assign programme');

    await screen.findByText('Programme assigned to Bruno Galli');
    expect(await readProgrammes(otherMember)).toMatchObject([
      { active: true, days: programme.days },
    ]);
    expect(await readProgrammes(member)).toEqual([programme]);
  });

  it('ends a programme after confirmation', async () => {
    await openActiveProgramme();

    await selectMenuAction('Programme actions', 'End programme');
    await pressDialogButton('End programme');

    await findButton('Assign again');
    expect(await readProgrammes(member)).toMatchObject([{ active: false }]);
  });

  it('keeps the input when saving fails', async () => {
    const { phone } = await openActiveProgramme();
    await fillField(LOAD_LABEL, '65');
    phone.setNetworkMode('refuse');

    await pressButton('Save changes');

    await waitForTextRemoval('Try again');
    expect(screen.getByText(NETWORK_ERROR_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText(LOAD_LABEL)).toHaveDisplayValue('65');
  });

  it('creates one programme when a save is retried after a lost response', async () => {
    await openProgrammesTab();
    await pressButton('New programme');
    await pressButton(MEMBER_NAME);
    await fillNewProgramme();
    interceptNextCall('saveProgramme', async (forwardRequest) => {
      await forwardRequest();
      throw new TypeError('Network request failed');
    });
    await pressButton('Assign programme');
    await screen.findByText(NETWORK_ERROR_MESSAGE);

    await pressButton('Assign programme');

    await screen.findByText(`Programme assigned to ${MEMBER_NAME}`);
    expect(await readProgrammes(member)).toHaveLength(1);
  });

  it('asks before discarding an edit', async () => {
    await openActiveProgramme();
    await selectMenuAction('Actions for Back squat', 'Move down');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('reads the second page only when the list reaches its end', async () => {
    for (let index = 0; index <= PROGRAMME_PAGE_SIZE; index += 1) {
      await createProgrammeFixture(centre, member, { active: false });
    }
    const reads = recordDocumentReads();
    await openProgrammesTab();
    await pressTab('Ended');
    await screen.findAllByText(MEMBER_NAME);
    expect(reads.listDocumentIds('programmes')).toHaveLength(PROGRAMME_PAGE_SIZE);

    fireEvent(screen.getByTestId('programme-list'), 'endReached');

    await waitFor(() =>
      expect(reads.listDocumentIds('programmes')).toHaveLength(PROGRAMME_PAGE_SIZE + 1),
    );
  });
});
