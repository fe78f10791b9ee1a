import { account } from './account';
import { badge } from './badge';
import { common } from './common';
import { diary } from './diary';
import { errors } from './errors';
import { exercises } from './exercises';
import { lessons } from './lessons';
import { members } from './members';
import { navigation } from './navigation';
import { programmes } from './programmes';
import { progress } from './progress';
import { roster } from './roster';
import { timetable } from './timetable';
import { training } from './training';
import { validation } from './validation';
import { visits } from './visits';
import { workout } from './workout';

export const englishMessages = {
  account,
  badge,
  common,
  diary,
  errors,
  exercises,
  lessons,
  members,
  navigation,
  programmes,
  progress,
  roster,
  timetable,
  training,
  validation,
  visits,
  workout,
};
