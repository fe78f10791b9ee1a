import { screen, userEvent } from '@testing-library/react-native';

import { FakeReader } from '@/dev/fakes/FakeReader';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createReaderFixture } from '@/dev/fixtures/readerFixture';
import { errors } from '@/i18n/en/errors';
import {
  findReaderConfiguration,
  openCentreTab,
  submitNewReader,
} from '@/tests/support/steps/centreSteps';
import { fillField, pressButton, pressDialogButton } from '@/tests/support/steps/commonSteps';
import { selectMenuAction } from '@/tests/support/steps/menuSteps';

let reader;

beforeEach(async () => {
  const centre = await createCentreFixture();
  reader = await createReaderFixture(centre, { label: 'Main entrance' });
  await new FakeReader(reader).refreshAccessList();
  await openCentreTab(centre);
  await pressButton('Readers');
});

async function answerTokenReplacement(buttonName: string) {
  await pressButton('Main entrance');
  await pressButton('Replace token');
  await pressDialogButton(buttonName);
}

describe('Readers', () => {
  it('shows when a reader last fetched the access list', async () => {
    expect(await screen.findByText(/^List fetched: \w+, \d\d:\d\d$/)).toBeOnTheScreen();
  });

  it('refuses the Bluetooth name of another reader', async () => {
    await submitNewReader({ label: 'Side door', bleName: ` ${reader.bleName} ` });

    expect(await screen.findByText(errors.bleNameInUse)).toBeOnTheScreen();
  });

  it('shows the new label after an edit', async () => {
    await pressButton('Main entrance');
    await selectMenuAction('Reader actions', 'Edit reader');

    await fillField('Name that members see', 'North entrance');
    await pressButton('Save changes');

    expect(await screen.findByRole('heading', { name: 'North entrance' })).toBeOnTheScreen();
  });

  it('returns to the list without a deleted reader', async () => {
    await pressButton('Main entrance');

    await selectMenuAction('Reader actions', 'Delete reader');
    await pressDialogButton('Delete reader');

    expect(await screen.findByText('No readers yet')).toBeOnTheScreen();
  });
});

describe('Replacing a token', () => {
  it('shows a token that the displayed address accepts', async () => {
    await answerTokenReplacement('Replace token');
    const { token, accessListUrl } = await findReaderConfiguration();

    const response = await fetch(accessListUrl, { headers: { Authorization: `Bearer ${token}` } });

    expect(await response.json()).toMatchObject({ entries: [], hasMore: false });
  });

  it('keeps the current token when the question is cancelled', async () => {
    await answerTokenReplacement('Cancel');
    await screen.findByRole('button', { name: 'Replace token', busy: false });

    await expect(new FakeReader(reader).refreshAccessList()).resolves.toBeUndefined();
  });

  it('asks before leaving the screen that shows the token', async () => {
    await answerTokenReplacement('Replace token');
    await findReaderConfiguration();

    await userEvent.press(screen.getByLabelText('Back'));

    expect(await screen.findByText('Have you saved the token?')).toBeOnTheScreen();
  });
});
