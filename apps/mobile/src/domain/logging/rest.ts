import { LIMITS, type LoggedSet, type PrescribedSet, type User } from '@rlt/records';

import type { LiftSets } from './liftLog';

export type RestLengths = NonNullable<User['restSec']>;
export type SetRole = PrescribedSet['role'];

export const restLengthsOf = (user?: Pick<User, 'restSec'>): RestLengths =>
  user?.restSec ?? { main: 180, accessory: 90 };

export const restSecAfter = (role: SetRole, { main, accessory, warmup }: RestLengths): number =>
  ({ work: main, accessory, warmup: warmup ?? main })[role];

/** A set that the athlete added takes the role that its exercise has in the lift. */
export function roleOf({ prescribed = [] }: LiftSets, set: LoggedSet): SetRole {
  const planned =
    prescribed[set.index ?? -1] ?? prescribed.findLast((one) => one.exercise === set.exercise);
  return set.role ?? planned?.role ?? 'work';
}

export const allowedRestSec = (seconds: number): number =>
  Math.min(LIMITS.restSec.max, Math.max(LIMITS.restSec.min, seconds));
