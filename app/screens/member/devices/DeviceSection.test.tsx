import { fireEvent, screen } from '@testing-library/react-native';

import { sendPasswordReset } from '@/api/auth';
import { BackendError } from '@/api/BackendError';
import { callFunction } from '@/api/callFunction';
import { useMemberDevices } from '@/hooks/devices/useMemberDevices';
import { OFFLINE_ERROR } from '@/hooks/useLiveQuery';
import { renderWithSession } from '@/tests/support/renderWithSession';

import { DeviceSection } from './DeviceSection';

jest.mock('@/api/auth', () => ({ reauthenticateAccount: jest.fn(), sendPasswordReset: jest.fn() }));
jest.mock('@/api/callFunction', () => ({ callFunction: jest.fn() }));
jest.mock('@/hooks/devices/useMemberDevices', () => ({ useMemberDevices: jest.fn() }));
jest.mock('@/hooks/useAccountActions', () => ({ useAccountActions: () => ({}) }));
jest.mock('@/hooks/useServices', () => ({ useServices: () => ({ firebase: {} }) }));
jest.useFakeTimers();

function buildDevice(id: string, state: string) {
  const changedAt = Date.now();
  return {
    id,
    modelName: id,
    state,
    createdAt: changedAt,
    disabledAt: state === 'disabled' ? changedAt : null,
  };
}

function renderSection(state: string | null, devicesQuery = {}) {
  jest.mocked(useMemberDevices).mockReturnValue({ isLoading: false, error: null, ...devicesQuery });
  renderWithSession(<DeviceSection />, {
    role: 'member',
    user: { email: 'ada@example.com' },
    centre: { timezone: 'Europe/Rome' },
    member: { id: 'ada', registrationCode: 'K7M4QX' },
    device: state && buildDevice('Pixel 9', state),
  });
}

async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
}

beforeEach(() => jest.clearAllMocks());

describe('DeviceSection', () => {
  it('shows an active phone offline, without an error', () => {
    renderSection('active', { error: OFFLINE_ERROR });

    expect(screen.getByText('Active')).toBeOnTheScreen();
    expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
  });

  it('offers a retry on a pending phone when the other phones fail to load', () => {
    renderSection('pending', { error: OFFLINE_ERROR });

    expect(screen.getByText('Try again')).toBeOnTheScreen();
  });

  it('shows the registration code on a pending phone', () => {
    renderSection('pending');

    expect(screen.getByLabelText(/K, 7, M, 4, Q, X/)).toBeOnTheScreen();
  });

  it.each(['active', 'disabled'])('hides the registration code when the phone is %s', (state) => {
    renderSection(state);

    expect(screen.queryByLabelText(/K, 7, M, 4, Q, X/)).not.toBeOnTheScreen();
  });

  it.each(['disabled', null])(
    'offers a new code instead of a report when the device is %s',
    (state) => {
      renderSection(state);

      expect(screen.getByText('Get a new code')).toBeOnTheScreen();
      expect(screen.queryByText('Report lost phone')).not.toBeOnTheScreen();
    },
  );

  it('lets a pending phone disable only the other phone', () => {
    renderSection('pending', { data: [buildDevice('Pixel 7', 'active')] });

    expect(screen.getByText('Disable Pixel 7')).toBeOnTheScreen();
    expect(screen.queryByText('Report lost phone')).not.toBeOnTheScreen();
  });

  it('asks before disabling this phone', async () => {
    renderSection('active');

    await pressText('Report lost phone');

    await screen.findByText('Disable this phone?');
    expect(callFunction).not.toHaveBeenCalled();
  });

  it('disables this phone after the password when the sign-in is not recent', async () => {
    jest
      .mocked(callFunction)
      .mockRejectedValueOnce(new BackendError('recentSignInRequired', 'auth_time expired'));
    renderSection('active');

    await pressText('Report lost phone');
    await pressText('Disable phone');
    fireEvent.changeText(await screen.findByLabelText('Password'), 'correct horse');
    await pressText('Continue');

    expect(await screen.findByText('Phone disabled')).toBeOnTheScreen();
  });

  it('shows why a report failed', async () => {
    jest.mocked(callFunction).mockRejectedValueOnce(OFFLINE_ERROR);
    renderSection('active');

    await pressText('Report lost phone');
    await pressText('Disable phone');

    expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  });

  it('offers no password reset while the other phone can still open the door', () => {
    renderSection('pending', { data: [buildDevice('Pixel 7', 'active')] });

    expect(screen.queryByText('Reset password')).not.toBeOnTheScreen();
  });

  it('sends a password reset after staff have replaced the other phone', async () => {
    renderSection('active', { data: [buildDevice('Pixel 7', 'disabled')] });

    await pressText('Reset password');
    await pressText('Send link');

    await screen.findByText('Check your inbox');
    expect(sendPasswordReset).toHaveBeenCalledWith({}, 'ada@example.com');
  });
});
