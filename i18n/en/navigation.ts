export const navigation = {
  badge: 'Badge',
  lessons: 'Lessons',
  training: 'Training',
  progress: 'Progress',
  profile: 'Profile',
  registrations: 'Registrations',
  members: 'Members',
  timetable: 'Timetable',
  programmes: 'Programmes',
  centre: 'Centre',
};
