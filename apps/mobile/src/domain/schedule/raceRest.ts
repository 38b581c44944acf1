import type { CivilDate, TuneUp } from '@rlt/records';

import { RACE_KM } from '../running/runs';
import { plusDays, type DateSpan } from '../time/civil';

/** A race that is planned or was run. */
export interface DatedRace {
  date: CivilDate;
  km: number;
}

export const CLEAR_DAYS_BEFORE = 2;

/** Two days after a 5K, three after a 10K, five after a half and seven after a longer race. */
export const recoveryDaysAfter = (km: number): number =>
  km < 8 ? 2 : km < 15 ? 3 : km < 30 ? 5 : 7;

export const datedRace = ({ date, distance }: TuneUp): DatedRace => ({
  date,
  km: RACE_KM[distance],
});

/** The days around a race that hold no other key run and no leg day. */
export const clearSpan = ({ date, km }: DatedRace): DateSpan => ({
  from: plusDays(date, -CLEAR_DAYS_BEFORE),
  to: plusDays(date, recoveryDaysAfter(km)),
});
