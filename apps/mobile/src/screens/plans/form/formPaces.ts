import { fitnessFrom, fitnessOn } from '@/domain/running/fitness';
import { pacesAt, pacesFor, type Paces } from '@/domain/running/paces';
import { TYPICAL_WEEKLY_KM } from '@/domain/running/weeklyDistance';
import { currentEnrollment, raceOf } from '@/domain/schedule/timeline';
import type { RecordSet } from '@/domain/records/recordSet';
import { readNumber } from '@/domain/units/parseInput';
import { toKm } from '@/domain/units/units';

import { raceFrom, typedResultOf, type GoalAnswers } from './answers';

/** The paces that the answers would give. A new race has no weeks yet, so it takes the typed one. */
export function formPaces(answers: GoalAnswers, records: RecordSet): Paces | null {
  const { distance, weeklyDistance, units } = answers;
  const typed = typedResultOf(answers);
  const race = raceOf(records, currentEnrollment(records));
  const planned = race?.distance === distance ? pacesFor(records)?.weeklyKm : undefined;
  const weeklyKm =
    planned ?? (toKm(readNumber(weeklyDistance) ?? 0, units.distance) || TYPICAL_WEEKLY_KM);
  return pacesAt(typed ? fitnessFrom(typed) : fitnessOn(records), raceFrom(answers), weeklyKm);
}
