export const navigation = {
  badge: 'Badge',
  registrations: 'Registrations',
  members: 'Members',
};
