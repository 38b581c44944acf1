import { MAX_SETS, type LiftLog, type LoggedSet, type SessionLog } from '@rlt/records';

import type { Saved } from '../journal/journal';

type Log = Saved<SessionLog>;

/** Names each prescribed set, such as "squat work 2", so that two prescriptions can be lined up. */
function placesIn({ prescribed = [] }: LiftLog): string[] {
  const counts = new Map<string, number>();
  return prescribed.map(({ exercise, role }) => {
    const name = `${exercise} ${role}`;
    counts.set(name, (counts.get(name) ?? 0) + 1);
    return `${name} ${counts.get(name)}`;
  });
}

/** A set with no place in the prescription is known by its id, or failing that by its figures. */
const isSameSet = (a: LoggedSet, b: LoggedSet): boolean =>
  (a.index !== undefined && a.index === b.index) ||
  (a.id === b.id &&
    (a.id !== undefined ||
      (a.index === b.index && a.exercise === b.exercise && a.reps === b.reps && a.kg === b.kg)));

function withSetsOf(lead: Saved<LiftLog>, copy: LiftLog): Saved<LiftLog> {
  const [ours, theirs] = [placesIn(lead), placesIn(copy)];
  function placeOf(index = -1): number | undefined {
    const place = ours.indexOf(theirs[index] ?? '');
    return place < 0 ? undefined : place;
  }

  const unmatched = [...lead.sets];
  const added = copy.sets
    .map((set) => ({ ...set, index: placeOf(set.index) }))
    .filter((set) => {
      const twin = unmatched.findIndex((other) => isSameSet(set, other));
      if (twin >= 0) unmatched.splice(twin, 1);
      return twin < 0;
    });
  const sets = [...lead.sets, ...added].slice(0, MAX_SETS);
  const skips = [...(lead.skipped ?? []), ...(copy.skipped ?? []).flatMap((i) => placeOf(i) ?? [])];
  const skipped = [...new Set(skips)].filter((skip) => !sets.some(({ index }) => index === skip));
  return { ...lead, sets, skipped, inProgress: lead.inProgress && copy.inProgress };
}

const rankOf = (log: Log): string =>
  `${log.kind === 'lift' && !log.prescribed?.length ? 1 : 0}${log.id}`;

/** The order in which copies count. It is the same on every phone, and no edit changes it. */
export const leadFirst = (a: Log, b: Log): number => (rankOf(a) < rankOf(b) ? -1 : 1);

/** Copies of one session as one log. A run is its first copy; a lift has the sets of them all. */
export const joinCopies = (copies: readonly Log[]): Log =>
  copies.reduce((lead, copy) =>
    lead.kind === 'lift' && copy.kind === 'lift' ? withSetsOf(lead, copy) : lead,
  );
