import { fireEvent, screen } from '@testing-library/react-native';

import { BackendError } from '@/api/BackendError';
import { callFunction } from '@/api/callFunction';
import { renderWithSession } from '@/tests/support/renderWithSession';
import { selectMenuAction } from '@/tests/support/steps/menuSteps';

import { MemberActionMenu } from './MemberActionMenu';

jest.mock('@/api/callFunction', () => ({ callFunction: jest.fn() }));
jest.mock('@/hooks/useServices', () => ({ useServices: () => ({ firebase: {} }) }));
jest.useFakeTimers();

function renderMenu(status: string, cardNumber: string | null = '0048 2210') {
  const member = { id: 'ada', name: 'Ada Rossi', status, cardNumber };
  renderWithSession(<MemberActionMenu member={member} />, { role: 'staff' });
}

async function openCardNumberField() {
  renderMenu('active');
  await selectMenuAction('Member actions', 'Correct card number');
  return screen.findByLabelText('Customer card number');
}

beforeEach(() => jest.clearAllMocks());

describe('MemberActionMenu', () => {
  it.each([
    ['active', 'suspended', 'Suspend member', 'Member suspended'],
    ['suspended', 'active', 'Reinstate member', 'Member reinstated'],
    ['rejected', 'pending', 'Undo rejection', 'Back in Registrations'],
    ['pending', 'rejected', 'Reject registration', 'Registration rejected'],
  ])('changes the status from %s to %s', async (status, expectedStatus, label, toastTitle) => {
    renderMenu(status);

    await selectMenuAction('Member actions', label);
    fireEvent.press(await screen.findByRole('button', { name: label }));

    await screen.findByText(toastTitle);
    expect(callFunction).toHaveBeenCalledWith({}, 'setMemberStatus', {
      memberId: 'ada',
      status: expectedStatus,
    });
  });

  it('warns that a suspension cancels future bookings', async () => {
    renderMenu('active');

    await selectMenuAction('Member actions', 'Suspend member');

    expect(await screen.findByText(/future bookings will be cancelled/)).toBeOnTheScreen();
  });

  it('offers no card correction for a member without a card', async () => {
    renderMenu('rejected', null);

    fireEvent.press(screen.getByLabelText('Member actions'));

    await screen.findByText('Undo rejection');
    expect(screen.queryByText('Correct card number')).not.toBeOnTheScreen();
  });

  it('starts a correction from the stored card number', async () => {
    expect(await openCardNumberField()).toHaveDisplayValue('0048 2210');
  });

  it('keeps a card number that another member has, with the reason', async () => {
    jest
      .mocked(callFunction)
      .mockRejectedValueOnce(new BackendError('cardNumberInUse', 'cardNumber=77'));
    const field = await openCardNumberField();

    fireEvent.changeText(field, '77');
    fireEvent.press(screen.getByText('Save'));

    await screen.findByText('Another member already has this card number.');
    expect(field).toHaveDisplayValue('77');
  });

  it('asks before discarding an edited card number', async () => {
    fireEvent.changeText(await openCardNumberField(), '77');

    fireEvent(screen.getByLabelText('Correct card number'), 'requestClose');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
