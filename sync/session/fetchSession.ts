import type { Session } from '@varco/domain/accounts/session';
import type { User } from '@varco/domain/accounts/user';

import { hasUserClaims, refreshClaims } from '@/api/auth';
import { BackendError } from '@/api/BackendError';
import { callFunction } from '@/api/callFunction';
import type { FirebaseClients } from '@/api/firebaseClients';
import { fetchReaders, fetchSessionDocument } from '@/api/sessionDocuments';

import type { AppRuntime } from '../appRuntime';
import { ensureDevice } from './deviceRegistration';

async function fetchCentreDocuments(
  firebase: FirebaseClients,
  centreId: string,
): Promise<Pick<Session, 'centre' | 'readers'>> {
  const [centre, readers] = await Promise.all([
    fetchSessionDocument(firebase, 'centres', centreId),
    fetchReaders(firebase, centreId),
  ]);
  if (!centre) throw new BackendError('notFound', `centreId=${centreId}: no such centre`);
  return { centre, readers };
}

async function fetchMemberSession(runtime: AppRuntime, user: User): Promise<Session> {
  const { firebase } = runtime.services;
  const member = await fetchSessionDocument(firebase, 'members', user.id);
  if (!member) throw new BackendError('notFound', `memberId=${user.id}: no such member`);
  await runtime.localMembers.addMember(user.id);

  if (!(await hasUserClaims(firebase, user))) {
    // The registration was interrupted before its claims arrived. A repeat only sets them.
    const { name, birthDate, centreId } = member;
    await callFunction(firebase, 'registerMember', { name, birthDate, centreId });
    await refreshClaims(firebase);
  }

  const [centreDocuments, deviceChange] = await Promise.all([
    fetchCentreDocuments(firebase, user.centreId),
    // A session without a device offers to register one, and shows the cause if that fails too.
    ensureDevice(runtime, user.id).catch(() => null),
  ]);
  return { role: 'member', user, member, device: null, ...centreDocuments, ...deviceChange };
}

/** Builds the session of `userId` from the server. Resolves null when it has no user document. */
export async function fetchSession(runtime: AppRuntime, userId: string): Promise<Session | null> {
  const { firebase } = runtime.services;
  const user = await fetchSessionDocument(firebase, 'users', userId);
  if (!user) return null;
  if (user.role === 'member') return fetchMemberSession(runtime, user);
  return { role: 'staff', user, ...(await fetchCentreDocuments(firebase, user.centreId)) };
}
