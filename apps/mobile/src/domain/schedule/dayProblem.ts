import type { CivilDate } from '@rlt/records';

import { isWithin } from '../time/civil';
import { isKeySession } from './conflicts';
import { noLegsSpan } from './liftTaper';
import { clearSpan, type DatedRace } from './raceRest';
import type { DatedSession } from './sessionSpec';

export type DayProblem = 'raceDay' | 'acrossRace' | 'legsNearRace' | 'nearTuneUp';

/** Why the goal race or a tune-up rules a day out for a session; null when none does. */
export function dayProblem(
  session: DatedSession,
  to: CivilDate,
  raceDate: CivilDate | undefined,
  tuneUps: readonly DatedRace[] = [],
): DayProblem | null {
  if (to === raceDate || tuneUps.some(({ date }) => date === to)) return 'raceDay';
  if (raceDate && to < raceDate !== session.date < raceDate) return 'acrossRace';
  if (raceDate && session.lowerBody && isWithin(to, noLegsSpan(raceDate))) return 'legsNearRace';
  const isHeavy = session.lowerBody || isKeySession(session);
  return isHeavy && tuneUps.some((race) => isWithin(to, clearSpan(race))) ? 'nearTuneUp' : null;
}
