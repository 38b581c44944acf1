import type { CivilDate, SessionChoice } from '@rlt/records';

import { isChangeable, setSessionChoice } from '../day/choices';
import { daySessionOf } from '../day/day';
import {
  ENOUGH_OF_WEEK,
  LOOKBACK_DAYS,
  NOTICE_DAYS,
  safeDistance,
  type SafeLongRun,
} from '../day/safeLongRun';
import type { DayContext, DayRun } from '../day/types';
import { daysBefore, longestRunIn, runsIn, saidTheyRan } from '../running/recentRuns';
import { totalKm } from '../running/runs';
import { calendarOf } from '../schedule/timeline';
import { isWithin, plusDays } from '../time/civil';
import { withEdits } from './preview';
import type { OfferOf } from './types';

/** A long run that covered this share of its plan was not missed. */
const ENOUGH_OF_LONG_RUN = 0.85;

export interface LongRunCap extends SafeLongRun {
  session: DayRun;
  /** `easedLongRun`: it was run as asked, but a ramp, a cap or a cut had asked for less. */
  cause: 'missedLongRun' | 'shortLongRun' | 'easedLongRun' | 'missedWeek';
  /** The long run that has no log, in case it was run after all. */
  unloggedId?: string;
}

/** What was missed lately, if it bears on the next long run. */
export function trainingGap(context: DayContext): Pick<LongRunCap, 'cause' | 'unloggedId'> | null {
  const { records, today } = context;
  const [week, month] = [daysBefore(today, 7), daysBefore(today, LOOKBACK_DAYS)];
  const runs = calendarOf(records)
    .filter((session) => session.kind === 'run')
    .filter((run) => isWithin(run.date, month));
  const longRuns = runs.filter((run) => run.detail.type === 'long');
  const lastLong = longRuns.at(-1);
  if (!lastLong) return null;

  // A run that was cleared on purpose is not one whose log was forgotten.
  const unlogged = (id: string): string | undefined => {
    const session = daySessionOf(context, id);
    return session?.log || session?.cleared ? undefined : id;
  };

  const weekKm = totalKm(runs.filter((run) => run.date >= week.from).map((run) => run.detail));
  if (totalKm(runsIn(records, { ...week, to: today })) < weekKm * ENOUGH_OF_WEEK) {
    return { cause: 'missedWeek', unloggedId: unlogged(lastLong.id) };
  }
  // Any long enough run since then covers a long run, on whatever day and however it was logged.
  // A cutback week's long run may be too short to cover an earlier one, which then stays missed.
  const isCovered = (date: CivilDate, km: number): boolean =>
    longestRunIn(records, { from: plusDays(date, -2), to: today }) >= km * ENOUGH_OF_LONG_RUN;
  const missed = longRuns.findLast(({ date, detail }) => !isCovered(date, detail.km));
  if (!missed) return null;
  const session = daySessionOf(context, missed.id);
  if (session?.kind === 'run' && isCovered(missed.date, session.run.km)) {
    return { cause: 'easedLongRun' };
  }
  const begun = !!session?.log;
  return { cause: begun ? 'shortLongRun' : 'missedLongRun', unloggedId: unlogged(missed.id) };
}

function nextLongRun(context: DayContext): DayRun | undefined {
  const soon = { from: context.today, to: plusDays(context.today, NOTICE_DAYS) };
  const next = calendarOf(context.records).find(
    (each) => each.kind === 'run' && each.detail.type === 'long' && isWithin(each.date, soon),
  );
  const session = next && daySessionOf(context, next.id);
  return session?.kind === 'run' && isChangeable(session) ? session : undefined;
}

const choiceOn = ({ records }: DayContext, { id, date }: DayRun): SessionChoice | undefined =>
  records.SessionChoice.find((choice) => choice.plannedSessionId === id && choice.date === date);

/** After a smaller gap, or one that may be only in the log, the shorter long run is just offered. */
export function longRunCap(context: DayContext): LongRunCap | null {
  const { records, today } = context;
  const session = nextLongRun(context);
  if (!session || session.reliefs.includes('capped') || choiceOn(context, session)?.fullLength)
    return null;
  const gap = !saidTheyRan(records, today) && trainingGap(context);
  if (!gap) return null;

  const longestKm = longestRunIn(records, { ...daysBefore(today, LOOKBACK_DAYS), to: today });
  const safe = safeDistance(records, session.run.km, longestKm, gap.cause === 'missedWeek');
  return safe && { session, ...gap, ...safe };
}

export type SafeLongRunOffer = OfferOf<'safeLongRun'> & { session: DayRun; fullKm: number };

/** Says that the long run was shortened, and offers the full one. */
export function safeLongRunOffers(context: DayContext): SafeLongRunOffer[] {
  const session = nextLongRun(context);
  if (!session?.reliefs.includes('capped') || choiceOn(context, session)?.capKm !== undefined)
    return [];
  const edits = [setSessionChoice(context.records, session, { fullLength: true })];
  const fullKm = nextLongRun(withEdits(context, edits))?.run.km ?? 0;
  if (fullKm <= session.run.km) return [];
  const actions = [{ kind: 'fullLength', edits }];
  return [{ kind: 'safeLongRun', key: `safeLongRun ${session.id}`, session, actions, fullKm }];
}
