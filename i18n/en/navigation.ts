export const navigation = {
  badge: 'Badge',
  lessons: 'Lessons',
  registrations: 'Registrations',
  members: 'Members',
  timetable: 'Timetable',
};
