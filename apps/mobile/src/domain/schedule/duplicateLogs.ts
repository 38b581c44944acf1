// Two phones can each store a log of one session. The copies show as one log. Each set stays in the
// copy that it was logged in, since its index means something only in that copy's prescription.
import { MAX_SETS, type LiftLog, type LoggedSet, type SessionLog } from '@rlt/records';

import { deleteRecord, putRecord, type Edit, type Saved } from '../records/recordSet';
import { isSame } from '../records/diff';

type Log = Saved<SessionLog>;
type Lift = Saved<LiftLog>;

/** One set of the joined log, and the stored sets that it stands for. */
interface JoinedSet {
  shown: LoggedSet;
  stored: LoggedSet[];
}

/** Names each prescribed set, such as "squat work 2", so that two prescriptions can be lined up. */
function setKeysOf({ prescribed = [] }: LiftLog): string[] {
  return numbered(prescribed.map(({ exercise, role }) => `${exercise} ${role}`));
}

function numbered(names: readonly string[]): string[] {
  const counts = new Map<string, number>();
  return names.map((name) => {
    counts.set(name, (counts.get(name) ?? 0) + 1);
    return `${name} ${counts.get(name)}`;
  });
}

/** A set is known by its place in the prescription, else by its id, else by its figures. */
function setNames(log: LiftLog): string[] {
  const places = setKeysOf(log);
  return numbered(
    log.sets.map(({ index = -1, id, exercise, reps, kg }) => {
      return places[index] ?? id ?? `${exercise} ${reps} ${kg}`;
    }),
  );
}

/** The index in `to` of the set that has this index in `from`. */
function indexIn(to: LiftLog, from: LiftLog, index = -1): number | undefined {
  const found = setKeysOf(to).indexOf(setKeysOf(from)[index] ?? '');
  return found < 0 ? undefined : found;
}

function joinedSets(lead: Lift, copies: readonly Lift[]): JoinedSet[] {
  const joined = new Map<string, JoinedSet>();
  for (const copy of copies) {
    setNames(copy).forEach((name, at) => {
      const set = copy.sets[at]!;
      const shown = copy === lead ? set : { ...set, index: indexIn(lead, copy, set.index) };
      const known = joined.get(name) ?? { shown, stored: [] };
      joined.set(name, { ...known, stored: [...known.stored, set] });
    });
  }
  const sets = [...joined.values()].slice(0, MAX_SETS);
  const timeOf = ({ shown }: JoinedSet): number => Date.parse(shown.at ?? '');
  return sets.every(timeOf) ? sets.sort((a, b) => timeOf(a) - timeOf(b)) : sets;
}

const liftsIn = (copies: readonly Log[]): Lift[] => copies.filter((log) => log.kind === 'lift');

const rankOf = (log: Log): string =>
  `${log.kind === 'lift' && !log.prescribed?.length ? 1 : 0}${log.id}`;

/** The order in which copies count. It is the same on every phone, and no edit changes it. */
export const primaryFirst = (a: Log, b: Log): number => (rankOf(a) < rankOf(b) ? -1 : 1);

/** Copies of one session as one log. A run is its first copy; a lift has the sets of them all. */
export function mergeDuplicateLogs(copies: readonly Log[]): Log {
  const lead = copies[0]!;
  if (lead.kind !== 'lift' || copies.length === 1) return lead;
  const lifts = liftsIn(copies);
  const sets = joinedSets(lead, lifts).map(({ shown }) => shown);
  const skips = lifts.flatMap((copy) =>
    (copy.skipped ?? []).flatMap((skip) => indexIn(lead, copy, skip) ?? []),
  );
  const skipped = [...new Set(skips)].filter((skip) => !sets.some(({ index }) => index === skip));
  return { ...lead, sets, skipped, inProgress: lifts.every(({ inProgress }) => inProgress) };
}

const isEditOf = (a: LoggedSet, b: LoggedSet): boolean =>
  a.id === b.id && (!!a.id || (a.index === undefined ? isSame(a, b) : a.index === b.index));

/** New sets go to the first copy. A changed or removed set is changed wherever it is stored. */
function liftEdits(copies: readonly Lift[], edited: Lift): Edit[] {
  const lead = copies[0]!;
  const added = [...edited.sets];
  const outcomes = new Map<LoggedSet, LoggedSet[]>();
  for (const { shown, stored } of joinedSets(lead, copies)) {
    const at = added.findIndex((set) => isEditOf(set, shown));
    const now = at < 0 ? [] : added.splice(at, 1);
    for (const set of stored) {
      const changed = now.map((one) => ({ ...one, id: set.id, index: set.index }));
      outcomes.set(set, isSame(now[0], shown) ? [set] : changed);
    }
  }
  return copies.flatMap((copy) => {
    const sets = copy.sets.flatMap((set) => outcomes.get(set) ?? set);
    if (copy === lead) return putRecord('SessionLog', { ...edited, sets: [...sets, ...added] });
    const skipped = copy.skipped?.filter((skip) =>
      edited.skipped?.includes(indexIn(lead, copy, skip) ?? -1),
    );
    const next = { ...copy, sets, skipped, date: edited.date, inProgress: edited.inProgress };
    if (isSame(next, copy)) return [];
    return sets.length > 0 ? putRecord('SessionLog', next) : deleteRecord('SessionLog', copy.id);
  });
}

/** What an edit of the joined log, or its deletion, does to the stored copies. */
export function editsOnCopies(copies: readonly Log[], edited: SessionLog | null): Edit[] {
  const [lead, ...others] = copies as [Log, ...Log[]];
  if (edited?.kind === 'lift') return liftEdits(liftsIn(copies), { ...edited, id: lead.id });
  const ownEdit = edited
    ? putRecord('SessionLog', { ...edited, id: lead.id })
    : deleteRecord('SessionLog', lead.id);
  // Copies of a run that no longer name a session would each count.
  const isGone = !edited?.plannedSessionId;
  return [
    ownEdit,
    ...others.map(({ id }) =>
      isGone ? deleteRecord('SessionLog', id) : putRecord('SessionLog', { ...edited, id }),
    ),
  ];
}
