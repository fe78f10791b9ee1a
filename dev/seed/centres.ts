import { createCentreFixture, type CentreFixture } from '../fixtures/centreFixture';
import { createStaffFixture } from '../fixtures/staffFixture';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';

export type SeededCentres = Record<'aurora' | 'riverside', CentreFixture>;

export async function seedCentres(): Promise<SeededCentres> {
  const aurora = await createCentreFixture({
    id: 'aurora',
    name: 'Aurora Wellness',
    timezone: 'Europe/Rome',
    staff: { email: TEST_LOGINS.staff, password: TEST_PASSWORD },
  });
  const riverside = await createCentreFixture({
    id: 'riverside',
    name: 'Riverside Fitness',
    timezone: 'Europe/London',
    staff: { email: TEST_LOGINS.otherCentreStaff, password: TEST_PASSWORD },
  });
  await createStaffFixture(aurora, { email: 'coach@example.com', password: TEST_PASSWORD });
  return { aurora, riverside };
}
