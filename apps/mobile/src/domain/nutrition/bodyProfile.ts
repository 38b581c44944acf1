import type { CivilDate, User } from '@rlt/records';

import type { BodyProfile } from './targets';

const TRAITS = ['sex', 'birthYear', 'heightCm', 'weightKg'] as const;

/** A year of daily weigh-ins. */
const CHANGES_KEPT_BY_DAY = 366;

type Changes = NonNullable<User['before']>;

/** Joins the older changes of each month into its first, so that the record stays small enough to sync. */
function thinned(changes: Changes): Changes {
  const days = Object.keys(changes).sort();
  const kept: Changes = {};
  let into = '';
  days.forEach((day, index) => {
    const isRecent = index >= days.length - CHANGES_KEPT_BY_DAY;
    if (isRecent || day.slice(0, 7) !== into.slice(0, 7)) into = day;
    kept[into] = { ...changes[day], ...kept[into] };
  });
  return kept;
}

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
  const before = thinned({ ...user.before, [today]: { ...old, ...user.before?.[today] } });
  return { ...next, before };
}

export function bodyProfileOn({ before = {}, ...now }: User, date: CivilDate): BodyProfile {
  const changesSince = Object.keys(before).filter((day) => day > date);
  return changesSince.sort().reduceRight((body, day) => ({ ...body, ...before[day] }), now);
}
