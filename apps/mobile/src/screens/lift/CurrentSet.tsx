import type { CivilDate, LiftLog } from '@rlt/records';
import type { ReactElement } from 'react';

import { SetHero } from '@/components/lifting/SetHero';
import type { DayContext } from '@/domain/day/types';
import { exerciseRecordOf } from '@/domain/exercises/catalogue';
import { outingsOf, repsToBeat, setsOf } from '@/domain/exercises/history';
import type { SetLine } from '@/domain/logging/setLines';
import { findLift, type LogTarget } from '@/domain/logging/logTarget';
import { logsOf } from '@/domain/schedule/timeline';
import { useUnits } from '@/hooks/useAthlete';

interface Props {
  context: DayContext;
  target: LogTarget;
  line: SetLine;
  date: CivilDate;
  adjustment: LiftLog['adjustment'];
  onOptions: (exercise: string) => void;
}

export function CurrentSet(props: Props): ReactElement {
  const { context, target, line, date, adjustment, onOptions } = props;
  const { exercise, planned } = line;
  const earlier = outingsOf(logsOf(context.records), exercise, date);
  return (
    <SetHero
      line={line}
      lastTime={earlier.at(-1)?.sets ?? []}
      toBeat={planned?.allOut ? repsToBeat(planned, setsOf(earlier)) : undefined}
      note={exerciseRecordOf(context.records, exercise)?.note}
      eased={adjustment === 'eased'}
      // Only an optional set has the day worked out, which is too slow for every set.
      skipAdvised={!!planned?.optional && !!findLift(context, target).session?.skipAdvised}
      unit={useUnits().weight}
      onOptions={() => onOptions(exercise)}
    />
  );
}
