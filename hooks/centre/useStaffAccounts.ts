import type { User } from '@varco/domain/accounts/user';

import { observeStaffAccounts } from '@/api/staffAccounts';

import { useLiveQuery, type LiveQuery } from '../useLiveQuery';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

/** Lists the signed-in account first, and the others by e-mail address. */
export function useStaffAccounts(): LiveQuery<User[]> {
  const { firebase } = useServices();
  const { user, centre } = useSession();
  const query = useLiveQuery(
    ['staffAccounts', centre.id],
    observeStaffAccounts(firebase, centre.id),
  );
  const otherAccounts = query.data
    ?.filter(({ id }) => id !== user.id)
    .sort((first, second) => first.email.localeCompare(second.email));
  return { ...query, data: otherAccounts && [user, ...otherAccounts] };
}
