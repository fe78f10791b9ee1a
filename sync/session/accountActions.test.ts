import { MemoryKeyValueStorage } from '@/dev/fakes/MemoryKeyValueStorage';
import { createSessionStore } from '@/store/sessionStore';

import { createAccountActions } from './accountActions';

jest.mock('@/api/auth', () => ({
  createAccount: async (_firebase, { email }) => ({ id: 'user-1', email }),
  refreshClaims: jest.fn(),
}));
jest.mock('@/api/callFunction', () => ({ callFunction: jest.fn() }));

const LOGIN = { email: 'giulia@example.com', password: 'test-password' };
const REGISTRATION = { name: 'Giulia Rossi', birthDate: '1990-05-04', centreId: 'centre-1' };

function createActions(reconcileSession) {
  const runtime = { services: {}, sessionStore: createSessionStore(new MemoryKeyValueStorage()) };
  return createAccountActions(runtime, { reconcileSession });
}

it('resolves createAccount only after the user document has been read', async () => {
  let isReadComplete = false;
  const actions = createActions(async () => {
    await new Promise((resolve) => setImmediate(resolve));
    isReadComplete = true;
  });

  await actions.createAccount(LOGIN);

  expect(isReadComplete).toBe(true);
});

it('rejects completeRegistration when it produces no session', async () => {
  const actions = createActions(jest.fn());

  await expect(actions.completeRegistration(REGISTRATION)).rejects.toThrow('session is null');
});
