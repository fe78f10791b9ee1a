export const navigation = {
  badge: 'Badge',
  lessons: 'Lessons',
  training: 'Training',
  progress: 'Progress',
  registrations: 'Registrations',
  members: 'Members',
  timetable: 'Timetable',
  programmes: 'Programmes',
};
