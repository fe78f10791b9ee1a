import type { Session } from '@varco/domain/accounts/session';

type NavigatorName = 'auth' | 'applicant' | 'member' | 'staff';

/** An applicant is a member whom staff have not linked. A suspended member keeps the member screens. */
export function selectNavigator(session: Session | null): NavigatorName {
  if (!session) return 'auth';
  if (session.role === 'staff') return 'staff';
  const { status } = session.member;
  return status === 'pending' || status === 'rejected' ? 'applicant' : 'member';
}
