import { screen, userEvent } from '@testing-library/react-native';

import { ActionButton } from '@/components/ActionButton';
import { renderComponent } from '@/tests/support/renderComponent';

import { useConfirmedAction } from './useConfirmedAction';

const CONFIRMATION = { title: 'Delete it?', message: 'This is final.', confirmLabel: 'Confirm' };

const mockShowErrorToast = jest.fn();
jest.mock('./useErrorToast', () => ({ useErrorToast: () => mockShowErrorToast }));

function DeleteButton({ runAction, confirmation }) {
  return <ActionButton label="Delete" onPress={useConfirmedAction(runAction, confirmation)} />;
}

async function pressButtons(...names) {
  for (const name of names) await userEvent.press(await screen.findByRole('button', { name }));
}

it('runs the action once it is confirmed', async () => {
  const runAction = jest.fn();
  renderComponent(<DeleteButton runAction={runAction} confirmation={CONFIRMATION} />);

  await pressButtons('Delete', 'Confirm');

  expect(runAction).toHaveBeenCalledTimes(1);
});

it('does not run a cancelled action', async () => {
  const runAction = jest.fn();
  renderComponent(<DeleteButton runAction={runAction} confirmation={CONFIRMATION} />);

  await pressButtons('Delete', 'Cancel');

  expect(runAction).not.toHaveBeenCalled();
});

it('runs the action at once without a confirmation', async () => {
  const runAction = jest.fn();
  renderComponent(<DeleteButton runAction={runAction} />);

  await pressButtons('Delete');

  expect(runAction).toHaveBeenCalledTimes(1);
});

it('reports a failed action', async () => {
  const error = new Error('write failed');
  renderComponent(<DeleteButton runAction={() => Promise.reject(error)} />);

  await pressButtons('Delete');

  expect(mockShowErrorToast).toHaveBeenCalledWith(error);
});
