export const TEST_PASSWORD = 'varco-test';

/** The e-mail address of each seeded account that the dev panel can switch to. */
export const TEST_LOGINS = {
  member: 'giulia@example.com',
  newMember: 'marco@example.com',
  newPhone: 'niccolo@example.com',
  disabledPhone: 'elena@example.com',
  pending: 'luca@example.com',
  suspended: 'davide@example.com',
  rejected: 'paolo@example.com',
  staff: 'staff@example.com',
  otherCentreStaff: 'riverside@example.com',
};
export type TestLoginName = keyof typeof TEST_LOGINS;

export const TEST_LOGIN_DESCRIPTIONS: Record<TestLoginName, string> = {
  member: 'Member with a year of visits',
  newMember: 'Member with no history',
  newPhone: 'Member whose new phone is pending',
  disabledPhone: 'Member whose phone is disabled',
  pending: 'Pending registration',
  suspended: 'Suspended member',
  rejected: 'Rejected registration',
  staff: 'Staff of Aurora Wellness',
  otherCentreStaff: 'Staff of Riverside Fitness',
};

export const TEST_LOGIN_NAMES = Object.keys(TEST_LOGINS) as TestLoginName[];
