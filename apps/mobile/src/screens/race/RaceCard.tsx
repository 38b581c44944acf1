import { useState, type ReactElement } from 'react';

import type { TrainingDay } from '@/domain/day/types';
import type { RecordSet } from '@/domain/records/recordSet';
import { hasRaced, recentRace } from '@/domain/running/results';

import { AfterRace } from './AfterRace';
import { FinishSheet } from './FinishSheet';
import { RaceSplits } from './RaceSplits';

interface Props {
  records: RecordSet;
  day: TrainingDay;
}

/** Today's card from race day on: the splits, then the result, then the next race. */
export function RaceCard({ records, day: { date, position } }: Props): ReactElement | null {
  const [asking, setAsking] = useState(false);
  const goal = position?.race;
  const hasNext = !!goal && goal.date > date;
  const race = goal && !hasNext ? goal : recentRace(records, date);
  if (!race) return null;
  const ask = (): void => setAsking(true);
  return (
    <>
      {!hasRaced(records, race, date) ? (
        <RaceSplits race={race} onFinish={ask} />
      ) : (
        <AfterRace race={race} today={date} hasNext={hasNext} onFinish={ask} />
      )}
      {asking && <FinishSheet race={race} onClose={() => setAsking(false)} />}
    </>
  );
}
