import type { RunDetail } from '@rlt/records';

import { plusDays } from '../time/civil';
import { groupByDate, isHardRun, type DatedSession, type SessionSpec } from './sessionSpec';

/** A run that leaves the legs too tired to lift on the next day. */
export const isKeyRun = (detail: Pick<RunDetail, 'type'>): boolean =>
  isHardRun(detail) || detail.type === 'long' || detail.type === 'race';

export const isKeySession = (spec: SessionSpec): boolean =>
  spec.kind === 'run' && isKeyRun(spec.detail);

/** A key run on the day before a lower-body lift. */
export interface Conflict<Session extends DatedSession = DatedSession> {
  run: Session;
  lift: Session;
}

/** One entry for each lift that breaks the rule, in the order of `sessions`. */
export function conflictsIn<Session extends DatedSession>(
  sessions: readonly Session[],
): Conflict<Session>[] {
  const keyRuns = groupByDate(
    sessions.filter(isKeySession).map((run) => ({ run, date: plusDays(run.date, 1) })),
  );
  return sessions.flatMap((lift) => {
    const run = lift.lowerBody ? keyRuns.get(lift.date)?.[0]?.run : undefined;
    return run ? { run, lift } : [];
  });
}
