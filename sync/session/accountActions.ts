import type { ProfileFormValues } from '@varco/domain/accounts/profileForm';
import type { MemberSession } from '@varco/domain/accounts/session';
import type { CallableInput } from '@varco/domain/callables';

import { createAccount, refreshClaims, signInAccount, type PasswordLogin } from '@/api/auth';
import { BackendError } from '@/api/BackendError';
import { callFunction } from '@/api/callFunction';
import { fetchSessionDocument } from '@/api/sessionDocuments';
import { updateSession } from '@/store/sessionStore';

import { getMemberRuntime, type AppRuntime } from '../appRuntime';
import { deleteAccount } from './accountDeletion';
import { ensureDevice, registerNewDevice } from './deviceRegistration';
import type { SessionController } from './sessionController';
import { signOut } from './signOut';

export interface AccountActions {
  signIn: (login: PasswordLogin) => Promise<void>;
  /** The first step of a registration: creates the Auth account and signs it in. */
  createAccount: (login: PasswordLogin) => Promise<void>;
  /** The second step of a registration: creates the member of the signed-in account. */
  completeRegistration: (input: CallableInput<'registerMember'>) => Promise<void>;
  /** Reads the member and this phone's device from the server. */
  refreshSession: () => Promise<void>;
  /** Gives this phone a device that is not disabled. May need a recent sign-in. */
  registerDevice: () => Promise<void>;
  updateProfile: (changes: Partial<ProfileFormValues>) => Promise<void>;
  /** Resolves 0 unless a member is signed in. */
  countPendingRecords: () => Promise<number>;
  signOut: () => Promise<void>;
  /** Deletes the account on the server, then its data on this phone. May need a recent sign-in. */
  deleteAccount: () => Promise<void>;
}

export function createAccountActions(
  runtime: AppRuntime,
  { reconcileSession }: SessionController,
): AccountActions {
  const { sessionStore } = runtime;
  const { firebase } = runtime.services;

  function requireMemberSession(): MemberSession {
    const { session } = sessionStore.getState();
    if (session?.role === 'member') return session;
    throw new BackendError('unauthenticated', `role=${session?.role}: expected a member session`);
  }

  return {
    async signIn(login) {
      await signInAccount(firebase, login);
      await reconcileSession();
    },

    async createAccount(login) {
      sessionStore.setState({ unregisteredAccount: await createAccount(firebase, login) });
      // The new account triggers a read of its user document. If that read overlaps
      // `registerMember`, the next one can resume from it and still report the document as missing.
      await reconcileSession();
    },

    async completeRegistration(input) {
      await callFunction(firebase, 'registerMember', input);
      await refreshClaims(firebase);
      await reconcileSession();
      if (!sessionStore.getState().session) {
        throw new BackendError('unknown', 'session is null after registerMember succeeded');
      }
    },

    async refreshSession() {
      // Each result is applied on arrival, so it cannot replace a later one from a listener.
      const { user, device: currentDevice } = requireMemberSession();
      if (currentDevice) {
        const device = await fetchSessionDocument(firebase, 'devices', currentDevice.id);
        updateSession(sessionStore, user.id, { device });
      }
      const member = await fetchSessionDocument(firebase, 'members', user.id);
      if (member) updateSession(sessionStore, user.id, { member });
    },

    async registerDevice() {
      const userId = requireMemberSession().user.id;
      const change = await ensureDevice(runtime, userId);
      const isDisabled = change.device?.state === 'disabled';
      updateSession(
        sessionStore,
        userId,
        isDisabled ? await registerNewDevice(runtime, userId) : change,
      );
    },

    async updateProfile(changes) {
      const userId = requireMemberSession().user.id;
      await callFunction(firebase, 'updateMemberProfile', changes);
      // The member listener can lag the reply, and the form closes on the reply.
      updateSession(sessionStore, userId, {
        member: { ...requireMemberSession().member, ...changes },
      });
    },

    async countPendingRecords() {
      const { session } = sessionStore.getState();
      if (session?.role !== 'member') return 0;
      return getMemberRuntime(runtime, session.user.id).recordStore.countPendingRecords();
    },

    signOut: () => signOut(runtime),
    deleteAccount: () => deleteAccount(runtime, reconcileSession),
  };
}
