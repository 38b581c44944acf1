import type { CivilDate, LiftDetail, RunDetail } from '@rlt/records';

export interface RunWork {
  kind: 'run';
  detail: RunDetail;
  lowerBody: boolean;
}

export interface LiftWork {
  kind: 'lift';
  detail: LiftDetail;
  lowerBody: boolean;
}

/** A session, without its day. */
export type Work = RunWork | LiftWork;

/** All that the placing rules need to know of a session. Every PlannedSession is one. */
export type Placed = Work & { date: CivilDate; movedFrom?: CivilDate };

export const plannedDate = (session: Placed): CivilDate => session.movedFrom ?? session.date;

export const runWork = (detail: RunDetail): RunWork => ({ kind: 'run', detail, lowerBody: false });

export const isRace = (work: Work): boolean => work.kind === 'run' && work.detail.type === 'race';

export const isHardRun = ({ type }: Pick<RunDetail, 'type'>): boolean =>
  type === 'tempo' || type === 'interval';

/** What a session is for. One session can stand in for another with the same role. */
export function roleOf(work: Work): string {
  if (work.kind === 'lift') return `lift ${work.detail.lifts.join(' ')}`;
  const { type } = work.detail;
  return isHardRun(work.detail) ? 'hard' : type === 'long' || type === 'race' ? type : 'easy';
}

export function groupByDate<Dated extends { date: CivilDate }>(
  items: readonly Dated[],
): Map<CivilDate, Dated[]> {
  const days = new Map<CivilDate, Dated[]>();
  for (const item of items) {
    const day = days.get(item.date);
    if (day) day.push(item);
    else days.set(item.date, [item]);
  }
  return days;
}
