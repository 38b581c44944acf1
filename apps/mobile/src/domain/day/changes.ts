import type { PrescribedSet, RunDetail } from '@rlt/records';

import type { DayLift, DaySession } from './types';

/** One way in which what is to be done differs from what was prescribed. */
export type SessionChange =
  | { kind: 'run'; before: RunDetail; after: RunDetail }
  | { kind: 'load'; exercise: string; beforeKg: number; afterKg: number }
  | { kind: 'stopped'; exercise: string; beforeKg: number }
  | { kind: 'accessories'; before: number; after: number }
  | { kind: 'topSet'; set: PrescribedSet };

function topLoads(sets: readonly PrescribedSet[]): Map<string, number> {
  const loads = new Map<string, number>();
  for (const { exercise, kg } of sets.filter((set) => set.role === 'work')) {
    loads.set(exercise, Math.max(kg, loads.get(exercise) ?? 0));
  }
  return loads;
}

const accessoryCount = (sets: readonly PrescribedSet[]): number =>
  sets.filter((set) => set.role === 'accessory').length;

function easedParts({ prescribed, sets, cause }: DayLift): SessionChange[] {
  const loads = topLoads(sets);
  const lighter = [...topLoads(prescribed)].flatMap(([exercise, beforeKg]): SessionChange[] => {
    if (cause === 'injured' && !loads.has(exercise))
      return [{ kind: 'stopped', exercise, beforeKg }];
    const afterKg = loads.get(exercise) ?? beforeKg;
    return afterKg < beforeKg ? [{ kind: 'load', exercise, beforeKg, afterKg }] : [];
  });
  const [before, after] = [accessoryCount(prescribed), accessoryCount(sets)];
  return after < before ? [...lighter, { kind: 'accessories', before, after }] : lighter;
}

export function changesOf(session: DaySession): SessionChange[] {
  const eased = session.adjustment === 'eased' || session.reliefs.length > 0 || !!session.cause;
  if (session.kind === 'run') {
    const [before, after] = [session.planned.detail, session.run];
    return eased && after.km !== before.km ? [{ kind: 'run', before, after }] : [];
  }
  const set = session.sets.find(({ optional }) => optional);
  return [
    ...(eased ? easedParts(session) : []),
    ...(set ? [{ kind: 'topSet' as const, set }] : []),
  ];
}
