import { account } from './account';
import { badge } from './badge';
import { common } from './common';
import { errors } from './errors';
import { lessons } from './lessons';
import { members } from './members';
import { navigation } from './navigation';
import { roster } from './roster';
import { timetable } from './timetable';
import { validation } from './validation';
import { visits } from './visits';

export const englishMessages = {
  account,
  badge,
  common,
  errors,
  lessons,
  members,
  navigation,
  roster,
  timetable,
  validation,
  visits,
};
