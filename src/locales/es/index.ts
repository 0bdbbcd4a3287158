import type { Catalogue } from '../catalogue';
import { auth } from './auth';
import { badges } from './badges';
import { comments } from './comments';
import { common } from './common';
import { components } from './components';
import { errors } from './errors';
import { home } from './home';
import { leaderboard } from './leaderboard';
import { notifications } from './notifications';
import { profile } from './profile';
import { safety } from './safety';
import { settings } from './settings';
import { submission } from './submission';
import { submit } from './submit';
import { time } from './time';

export const es: Catalogue = {
  auth,
  badges,
  comments,
  common,
  components,
  errors,
  home,
  leaderboard,
  notifications,
  profile,
  safety,
  settings,
  submission,
  submit,
  time,
};
