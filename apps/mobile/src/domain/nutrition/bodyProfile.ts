import type { CivilDate, User } from '@rlt/records';

import type { BodyProfile } from './targets';

const TRAITS = ['sex', 'birthYear', 'heightCm', 'weightKg'] as const;

/** The profile with these changes from today on. It keeps what they replace, for the days before. */
export function withProfile<Stored extends User>(
  user: Stored,
  changes: Partial<BodyProfile>,
  today: CivilDate,
): Stored {
  const next = { ...user, ...changes };
  const replaced = TRAITS.filter((trait) => next[trait] !== user[trait]);
  if (replaced.length === 0) return next;
  const old = Object.fromEntries(replaced.map((trait) => [trait, user[trait]]));
  return { ...next, before: { ...user.before, [today]: { ...old, ...user.before?.[today] } } };
}

export function bodyProfileOn({ before = {}, ...now }: User, date: CivilDate): BodyProfile {
  const changesSince = Object.keys(before).filter((day) => day > date);
  return changesSince.sort().reduceRight((body, day) => ({ ...body, ...before[day] }), now);
}
