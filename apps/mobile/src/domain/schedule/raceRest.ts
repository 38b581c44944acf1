import type { CivilDate, TuneUp } from '@rlt/records';
import memoizeOne from 'memoize-one';

import type { RecordSet } from '../records/recordSet';
import { RACE_KM } from '../running/runs';
import { plusDays, type DateSpan } from '../time/civil';
import { logsOf } from './timeline';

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

const racesIn = memoizeOne((logs: RecordSet['SessionLog']): DatedRace[] =>
  logs.flatMap((log) =>
    log.kind === 'run' && log.race && !log.asked?.timeTrial
      ? { date: log.date, km: log.race.km }
      : [],
  ),
);

/** The races that were run, planned or not. A plan's time trial is a workout, and is not one. */
export const loggedRaces = (records: RecordSet): readonly DatedRace[] => racesIn(logsOf(records));
