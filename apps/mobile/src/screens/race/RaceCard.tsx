import { useState, type ReactElement } from 'react';

import type { TrainingDay } from '@/domain/day/types';
import { hasRaced } from '@/domain/running/results';
import { useJournal } from '@/hooks/useAthlete';

import { AfterRace } from './AfterRace';
import { FinishSheet } from './FinishSheet';
import { RaceSplits } from './RaceSplits';

function FromRaceDay({ date, position }: TrainingDay): ReactElement | null {
  const journal = useJournal();
  const [asking, setAsking] = useState(false);
  if (!position) return null;
  const { race } = position;
  const ask = (): void => setAsking(true);
  return (
    <>
      {!hasRaced(journal, race, date) ? (
        <RaceSplits race={race} onFinish={ask} />
      ) : (
        <AfterRace race={race} today={date} onFinish={ask} />
      )}
      {asking && <FinishSheet race={race} onClose={() => setAsking(false)} />}
    </>
  );
}

/** Today's card from race day on: the splits, then the result, then the next race. */
export function RaceCard({ day }: { day: TrainingDay }): ReactElement | null {
  return day.position && day.date >= day.position.race.date ? <FromRaceDay {...day} /> : null;
}
