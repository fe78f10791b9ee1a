import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { Login } from '@/dev/fixtures/accountFixture';
import type { MemberFixture } from '@/dev/fixtures/memberFixture';
import { pullToRefresh } from '@/tests/support/pullToRefresh';

import {
  fillField,
  findButton,
  launchPhone,
  pressButton,
  pressDialogButton,
  selectOption,
} from './commonSteps';

const CODE_LABEL_PREFIX = 'Your registration code: ';
export const CODE_LABEL_PATTERN = new RegExp(`^${CODE_LABEL_PREFIX}`);

/** Opens Pending or Rejected, and returns when no refresh of the session is in progress. */
export async function launchApplicantPhone(member: MemberFixture) {
  const phone = await launchPhone({ account: member });
  await findButton('Sign out');
  await pullToRefresh();
  await waitFor(() => expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false));
  return phone;
}

export async function signIn({ email, password }: Login) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export async function signOut() {
  await pressButton('Sign out');
  await pressDialogButton('Sign out');
}

export async function openProfile() {
  await userEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
}

export async function signOutMember() {
  await openProfile();
  await signOut();
}

/** Enters Niccolò Ferri, born on 4 March 1994. */
export async function fillMemberDetails(centreId: string) {
  await fillField('Full name', 'Niccolò Ferri');
  await fillField('Day of birth', '4');
  await fillField('Month of birth', '3');
  await fillField('Year of birth', '1994');
  await selectOption('Centre', centreId);
}

export async function fillRegistration({ email, password }: Login, centreId: string) {
  await pressButton('Register');
  await fillMemberDetails(centreId);
  await fillField('E-mail', email);
  await fillField('Password', password);
}

export async function findRegistrationCode() {
  const card = await screen.findByLabelText(CODE_LABEL_PATTERN);
  return card.props['aria-label'].replace(CODE_LABEL_PREFIX, '').replaceAll(', ', '');
}
