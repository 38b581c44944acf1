import type { CivilDate, LiftDetail, RunDetail } from '@rlt/records';

export interface RunSpec {
  kind: 'run';
  detail: RunDetail;
  lowerBody: boolean;
}

export interface LiftSpec {
  kind: 'lift';
  detail: LiftDetail;
  lowerBody: boolean;
}

/** A session to be placed: what it is, without a date. */
export type SessionSpec = RunSpec | LiftSpec;

/** A session with its date: all that the placing rules need. Every PlannedSession is one. */
export type DatedSession = SessionSpec & {
  date: CivilDate;
  movedFrom?: CivilDate;
  editedFrom?: RunDetail;
};

export const plannedDate = (session: DatedSession): CivilDate => session.movedFrom ?? session.date;

export const runSpec = (detail: RunDetail): RunSpec => ({ kind: 'run', detail, lowerBody: false });

/** What the builder put in a session, before any edit. */
export const plannedSpec = (session: DatedSession): SessionSpec =>
  session.editedFrom ? runSpec(session.editedFrom) : session;

/** Whether the athlete has moved or edited a session. */
export const isChanged = (session: DatedSession): boolean =>
  plannedDate(session) !== session.date || !!session.editedFrom;

export const isRace = (spec: SessionSpec): boolean =>
  spec.kind === 'run' && spec.detail.type === 'race';

export const isTuneUp = (spec: SessionSpec): boolean => spec.kind === 'run' && !!spec.detail.tuneUp;

export const isFixedRun = (spec: SessionSpec): boolean =>
  spec.kind === 'run' && !!spec.detail.fixed;

export const isHardRun = ({ type }: Pick<RunDetail, 'type'>): boolean =>
  type === 'tempo' || type === 'interval';

/** What a session is for. One session can stand in for another with the same role. */
export function roleOf(spec: SessionSpec): string {
  if (spec.kind === 'lift') {
    return `lift ${spec.detail.lifts.join(' ') || (spec.lowerBody ? 'legs' : 'upper')}`;
  }
  const { type } = spec.detail;
  return isHardRun(spec.detail) ? 'hard' : type === 'long' || type === 'race' ? type : 'easy';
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
