import type { CivilDate } from '@rlt/records';

import { longestAfter, SPIKE_DAYS } from '../running/growth';
import { daysBetween, isWithin, plusDays } from '../time/civil';
import type { CalendarIndex } from './calendarIndex';
import { isKeySession } from './conflicts';
import { roleOf, type DatedSession } from './sessionSpec';

/** What a coach would say about a move that the conflict rule allows. */
export type MoveAdvice =
  | 'dayOff'
  | 'nearRace'
  | 'notGymDay'
  | 'twoSessions'
  | 'twoKeyRuns'
  | 'twoLegDays'
  | 'spike'
  | 'twoRuns'
  | 'twoLifts'
  | 'keyRunsInARow'
  | 'legsOnLongRun'
  | 'legsInARow'
  | 'legsBeforeKeyRun';

/** Days before the race, at the least. */
export const MIN_DAYS_WORKOUT_TO_RACE = 3;
const MIN_DAYS_LONG_RUN_TO_RACE = 6;

const hasLegs = (day: readonly DatedSession[]): boolean => day.some((one) => one.lowerBody);
const isLong = (session: DatedSession): boolean => roleOf(session) === 'long';

function doubledAdvice(alike: readonly DatedSession[]): MoveAdvice {
  if (alike.filter(isKeySession).length > 1) return 'twoKeyRuns';
  if (alike.filter((one) => one.lowerBody).length > 1) return 'twoLegDays';
  return alike[0]?.kind === 'run' ? 'twoRuns' : 'twoLifts';
}

/** Whether the athlete has lengthened a run too far beyond the longest of the month before it. */
function isSpike(session: DatedSession, season: readonly DatedSession[]): boolean {
  if (session.kind !== 'run' || !session.editedFrom) return false;
  const month = { from: plusDays(session.date, -SPIKE_DAYS), to: plusDays(session.date, -1) };
  const earlier = season.map((one) =>
    one.kind === 'run' && isWithin(one.date, month) ? one.detail.km : 0,
  );
  return session.detail.km > Math.max(session.editedFrom.km, longestAfter(Math.max(0, ...earlier)));
}

/** `on` gives a day's sessions as they stand after the move. */
export function moveAdviceFor(
  moved: readonly DatedSession[],
  on: (date: CivilDate) => readonly DatedSession[],
  { isOff, isGymDay, oneSessionADay, raceDate, season }: CalendarIndex,
): MoveAdvice[] {
  const advice = new Set<MoveAdvice>();
  for (const session of moved) {
    const { date, kind, lowerBody } = session;
    const [before, after] = [on(plusDays(date, -1)), on(plusDays(date, 1))];
    const isKey = isKeySession(session);

    if (isOff(date)) advice.add('dayOff');
    if (kind === 'lift' && !isGymDay(date)) advice.add('notGymDay');
    if (isSpike(session, season)) advice.add('spike');
    const toRace = raceDate ? daysBetween(date, raceDate) : Infinity;
    if (
      isKey &&
      toRace > 0 &&
      toRace < (isLong(session) ? MIN_DAYS_LONG_RUN_TO_RACE : MIN_DAYS_WORKOUT_TO_RACE)
    ) {
      advice.add('nearRace');
    }
    const alike = on(date).filter((one) => one.kind === kind);
    if (alike.length > 1) advice.add(doubledAdvice(alike));
    else if (oneSessionADay && on(date).length > 1) advice.add('twoSessions');
    if (isKey && [...before, ...after].some(isKeySession)) advice.add('keyRunsInARow');
    if ((lowerBody && on(date).some(isLong)) || (isLong(session) && hasLegs(on(date)))) {
      advice.add('legsOnLongRun');
    }
    if (lowerBody && hasLegs([...before, ...after])) advice.add('legsInARow');
    if ((lowerBody && after.some(isKeySession)) || (isKey && hasLegs(before))) {
      advice.add('legsBeforeKeyRun');
    }
  }
  return [...advice];
}
