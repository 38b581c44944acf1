import type { CivilDate } from '@rlt/records';
import type { ReactElement } from 'react';

import { SetHero } from '@/components/lifting/SetHero';
import type { DayContext } from '@/domain/day/types';
import { lastSessionSets } from '@/domain/logging/liftLog';
import type { SetLine } from '@/domain/logging/setLines';
import { findLift, type LogTarget } from '@/domain/logging/logTarget';
import { logsOf } from '@/domain/schedule/timeline';
import { useUnits } from '@/hooks/useAthlete';

interface Props {
  context: DayContext;
  target: LogTarget;
  line: SetLine;
  date: CivilDate;
}

export function CurrentSet({ context, target, line, date }: Props): ReactElement {
  const { session, log } = findLift(context, target);
  return (
    <SetHero
      line={line}
      lastTime={lastSessionSets(logsOf(context.records), line.exercise, date)}
      eased={(log ?? session)?.adjustment === 'eased'}
      skipAdvised={!!line.planned?.optional && !!session?.skipAdvised}
      unit={useUnits().weight}
    />
  );
}
