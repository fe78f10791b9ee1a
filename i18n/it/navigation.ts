import type { navigation as source } from '../en/navigation';

export const navigation: typeof source = {
  badge: 'Badge',
  lessons: 'Lezioni',
  registrations: 'Richieste',
  members: 'Iscritti',
  timetable: 'Orario',
};
