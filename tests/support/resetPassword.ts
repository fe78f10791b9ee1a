import { setTimeout } from 'node:timers/promises';

import { SECOND_MS } from '@varco/domain/common/calendar';

import { createLogin, type AccountFixture } from '@/dev/fixtures/accountFixture';
import { getAdminContext } from '@/dev/fixtures/adminContext';

/** Revokes every earlier sign-in of `account`, and returns its new login. */
export async function resetPassword({ userId, email }: AccountFixture) {
  // Auth compares whole seconds, so a sign-in of the same second would stay valid.
  await setTimeout(SECOND_MS);
  const login = createLogin({ email });
  await getAdminContext().auth.updateUser(userId, { password: login.password });
  return login;
}
