import type { CivilDate, TuneUp } from '@rlt/records';

import type { RecordSet } from '../records/recordSet';
import { SPIKE_DAYS } from '../running/growth';
import { raceDateSpan, recoveredOn } from '../running/planDates';
import { RACE_KM } from '../running/runs';
import { recoveryDaysAfter } from '../schedule/raceRest';
import { isTuneUp, type DatedSession } from '../schedule/sessionSpec';
import { byDate, isWithin, plusDays } from '../time/civil';
import type { BuildWarning, WeekProblem } from './outcome';

/** A tune-up this many days before the goal race, or fewer, is refused. */
const TOO_NEAR_DAYS = { '5K': 6, '10K': 6, HM: 14 };

/** Why one of the tune-ups that are still to come cannot be run. */
export function tuneUpProblem(
  records: RecordSet,
  today: CivilDate,
  tuneUps: readonly TuneUp[] = [],
  raceDate?: CivilDate,
): WeekProblem | null {
  const open = { from: recoveredOn(records, today), to: raceDateSpan(today).to };
  const inOrder = [...tuneUps].sort(byDate);
  for (const [index, tuneUp] of inOrder.entries()) {
    const { date, distance } = tuneUp;
    if (date < today) continue;
    if (distance === 'M') return { code: 'tuneUpTooLong', tuneUp };
    if (date < open.from) return { code: 'tuneUpTooSoon', tuneUp, date: open.from };
    const latest = raceDate ? plusDays(raceDate, -TOO_NEAR_DAYS[distance] - 1) : open.to;
    if (date > latest) {
      return { code: raceDate ? 'tuneUpNearGoal' : 'tuneUpTooFar', tuneUp, date: latest };
    }
    const before = inOrder[index - 1];
    const rested = before && plusDays(before.date, recoveryDaysAfter(RACE_KM[before.distance]) + 1);
    if (rested && date < rested) return { code: 'tuneUpTooSoon', tuneUp, date: rested };
  }
  return null;
}

/** A race this much longer than the longest run of the month before it is worth a warning. */
const LONG_RACE_SHARE = 1.6;

export function tuneUpWarnings(
  sessions: readonly DatedSession[],
  today: CivilDate,
  knownKm = 0,
): BuildWarning[] {
  const runs = sessions.filter((session) => session.kind === 'run');
  return runs.flatMap((race) => {
    if (!isTuneUp(race) || race.date < today) return [];
    const month = { from: plusDays(race.date, -SPIKE_DAYS), to: plusDays(race.date, -1) };
    const earlier = runs.filter(({ date }) => isWithin(date, month)).map(({ detail }) => detail.km);
    const longestKm = Math.max(month.from < today ? knownKm : 0, ...earlier);
    return race.detail.km > longestKm * LONG_RACE_SHARE
      ? { code: 'longTuneUp', date: race.date }
      : [];
  });
}
