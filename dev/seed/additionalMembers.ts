import { addDays, DAY_MS, HOUR_MS } from '@varco/domain/common/calendar';
import type { EpochMs } from '@varco/domain/common/fields';

import {
  createMemberFixture,
  type MemberFixture,
  type MemberOptions,
} from '../fixtures/memberFixture';
import type { SeededCentres } from './centres';
import { TEST_PASSWORD } from './testLogins';

// prettier-ignore
const ACTIVE_MEMBER_NAMES = [
  'Alessandro Romano', 'Alice Colombo', 'Andrea Ricci', 'Anna Marino', 'Beatrice Gallo',
  'Camilla De Luca', 'Carlo Mancini', 'Chen Wei', 'Chiara Costa', 'Daniele Giordano',
  'Emma Lindqvist', 'Fatima El Amrani', 'Federica Rizzo', 'Filippo Lombardi', "Francesca D'Angelo",
  'Gabriele Barbieri', 'Giorgia Fontana', 'Hannah Müller', 'Ioana Popescu', 'Jacopo Santoro',
  'José Álvarez', 'Laura Mariani', 'Leonardo Caruso', 'Lorenzo Ferrara', 'Martina Galli',
  'Maria Vittoria Castelbarco Pindemonte Rezzonico', 'Matteo Martini', 'Noemi Leone', 'Priya Nair',
  'Riccardo Longo', 'Sara Gentile', 'Simone Vitale', 'Sofia Ferri', 'Tommaso Villa', 'Valentina Neri',
];

function createActiveProfile(name: string, index: number, now: EpochMs): MemberOptions {
  return {
    name,
    email: `member${index + 1}@example.com`,
    birthDate: addDays('1962-01-15', (index * 4111) % 15_000),
    cardNumber: `0047 ${1000 + index * 137}`,
    createdAt: now - (20 + index * 19) * DAY_MS,
    ...(index % 2 === 0 && { platform: 'android', modelName: 'Galaxy A55' }),
  };
}

/** Seeds enough members for the staff's list to have several pages. */
export async function seedAdditionalMembers(
  { aurora, riverside }: SeededCentres,
  now: EpochMs,
): Promise<MemberFixture[]> {
  const password = TEST_PASSWORD;
  const members = [
    await createMemberFixture(aurora, {
      name: 'Amara Okafor',
      email: 'amara@example.com',
      password,
      birthDate: '1988-11-21',
      status: 'pending',
      createdAt: now - 5 * HOUR_MS,
    }),
    await createMemberFixture(riverside, {
      name: 'Oliver Hughes',
      email: 'oliver@example.com',
      password,
      cardNumber: 'RF-1001',
    }),
  ];
  for (const [index, name] of ACTIVE_MEMBER_NAMES.entries()) {
    const profile = createActiveProfile(name, index, now);
    members.push(await createMemberFixture(aurora, { ...profile, password }));
  }
  return members;
}
