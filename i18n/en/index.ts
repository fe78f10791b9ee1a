import { account } from './account';
import { badge } from './badge';
import { common } from './common';
import { errors } from './errors';
import { members } from './members';
import { navigation } from './navigation';
import { validation } from './validation';
import { visits } from './visits';

export const englishMessages = {
  account,
  badge,
  common,
  errors,
  members,
  navigation,
  validation,
  visits,
};
