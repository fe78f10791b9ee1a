import { account } from './account';
import { badge } from './badge';
import { centre } from './centre';
import { common } from './common';
import { corruptData } from './corruptData';
import { devices } from './devices';
import { diary } from './diary';
import { errors } from './errors';
import { exercises } from './exercises';
import { headset } from './headset';
import { lessons } from './lessons';
import { members } from './members';
import { navigation } from './navigation';
import { profile } from './profile';
import { programmes } from './programmes';
import { progress } from './progress';
import { roster } from './roster';
import { timetable } from './timetable';
import { training } from './training';
import { validation } from './validation';
import { visits } from './visits';
import { voice } from './voice';
import { workout } from './workout';

export const englishMessages = {
  account,
  badge,
  centre,
  common,
  corruptData,
  devices,
  diary,
  errors,
  exercises,
  headset,
  lessons,
  members,
  navigation,
  profile,
  programmes,
  progress,
  roster,
  timetable,
  training,
  validation,
  visits,
  voice,
  workout,
};
