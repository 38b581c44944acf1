import type { CivilDate } from '@rlt/records';

import { daysBetween, plusDays } from '../time/civil';
import type { CalendarIndex } from './calendarIndex';
import { isKeySession } from './conflicts';
import { roleOf, type DatedSession } from './sessionSpec';

/** What a coach would say about a move that the conflict rule allows. */
export type MoveAdvice =
  | 'dayOff'
  | 'nearRace'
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

/** `on` gives a day's sessions as they stand after the move. */
export function moveAdviceFor(
  moved: readonly DatedSession[],
  on: (date: CivilDate) => readonly DatedSession[],
  { isOff, raceDate }: Pick<CalendarIndex, 'isOff' | 'raceDate'>,
): MoveAdvice[] {
  const advice = new Set<MoveAdvice>();
  for (const session of moved) {
    const { date, kind, lowerBody } = session;
    const [before, after] = [on(plusDays(date, -1)), on(plusDays(date, 1))];
    const isKey = isKeySession(session);

    if (isOff(date)) advice.add('dayOff');
    const toRace = daysBetween(date, raceDate);
    if (
      isKey &&
      toRace > 0 &&
      toRace < (isLong(session) ? MIN_DAYS_LONG_RUN_TO_RACE : MIN_DAYS_WORKOUT_TO_RACE)
    ) {
      advice.add('nearRace');
    }
    if (on(date).filter((one) => one.kind === kind).length > 1) {
      advice.add(kind === 'run' ? 'twoRuns' : 'twoLifts');
    }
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
