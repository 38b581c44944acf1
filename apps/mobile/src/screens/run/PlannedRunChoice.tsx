import type { CivilDate } from '@rlt/records';
import type { ReactElement } from 'react';

import { Card, ToggleRow } from '@/components/ui';
import type { DayRun } from '@/domain/day/types';
import { useUnits } from '@/hooks/useAthlete';
import { t } from '@/i18n';
import { dateText } from '@/i18n/phrases/dates';
import { runTitle } from '@/i18n/phrases/running';

interface Props {
  runs: readonly DayRun[];
  chosen?: DayRun;
  /** The day on which the run was done. */
  date: CivilDate;
  onChoose: (run?: DayRun) => void;
}

/** Which planned run a log counts for, if any. */
export function PlannedRunChoice({ runs, chosen, date, onChoose }: Props): ReactElement | null {
  const units = useUnits();
  if (runs.length === 0) return null;
  return (
    <Card>
      {runs.map((run) => (
        <ToggleRow
          key={run.id}
          title={t(run.date === date ? 'runLog.isPlanned' : 'runLog.isPlannedFor', {
            date: dateText(run.date),
          })}
          note={runTitle(run.run, units)}
          on={run === chosen}
          onChange={(on) => onChoose(on ? run : undefined)}
        />
      ))}
    </Card>
  );
}
