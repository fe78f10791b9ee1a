import type { navigation as source } from '../en/navigation';

export const navigation: typeof source = {
  badge: 'Badge',
  lessons: 'Lezioni',
  training: 'Allenamento',
  progress: 'Progressi',
  profile: 'Profilo',
  registrations: 'Richieste',
  members: 'Iscritti',
  timetable: 'Orario',
  programmes: 'Schede',
  centre: 'Centro',
};
