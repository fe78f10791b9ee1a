import type { navigation as source } from '../en/navigation';

export const navigation: typeof source = {
  badge: 'Badge',
  registrations: 'Richieste',
  members: 'Iscritti',
};
