import { LIMITS, type User } from '@rlt/records';

import { isTracked } from '../lifting/exercises';

export type RestLengths = NonNullable<User['restSec']>;

export const restLengthsOf = (user?: Pick<User, 'restSec'>): RestLengths =>
  user?.restSec ?? { main: 180, accessory: 90 };

export const restSecAfter = (exercise: string, lengths: RestLengths): number =>
  isTracked(exercise) ? lengths.main : lengths.accessory;

export const allowedRestSec = (seconds: number): number =>
  Math.min(LIMITS.restSec.max, Math.max(LIMITS.restSec.min, seconds));
