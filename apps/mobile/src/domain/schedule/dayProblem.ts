import type { CivilDate } from '@rlt/records';

import { isWithin } from '../time/civil';
import { noLegsSpan } from './liftTaper';
import type { DatedSession } from './sessionSpec';

export type DayProblem = 'raceDay' | 'acrossRace' | 'legsNearRace';

/** Why the race rules a day out for a session; null when it does not. */
export function dayProblem(
  session: DatedSession,
  to: CivilDate,
  raceDate: CivilDate,
): DayProblem | null {
  if (to === raceDate) return 'raceDay';
  if (to < raceDate !== session.date < raceDate) return 'acrossRace';
  return session.lowerBody && isWithin(to, noLegsSpan(raceDate)) ? 'legsNearRace' : null;
}
