import type { LiftLog } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '@/components/ui';
import { recordsIn } from '@/domain/exercises/history';
import type { Saved } from '@/domain/records/recordSet';
import { logsOf } from '@/domain/schedule/timeline';
import { useUnits } from '@/hooks/useAthlete';
import { useDayContext } from '@/hooks/useDay';
import { useEveryLog } from '@/hooks/useEveryLog';
import { exerciseName, setText } from '@/i18n/phrases/lifting';

export function NewRecords({ log }: { log: Saved<LiftLog> }): ReactElement | null {
  const { t } = useTranslation();
  const unit = useUnits().weight;
  const { records: loaded, liftCheckpoint } = useDayContext();
  const bests =
    liftCheckpoint && log.date >= liftCheckpoint.before ? liftCheckpoint.bests : undefined;
  const logs = useEveryLog(!bests) ?? (bests && logsOf(loaded));
  const records = logs ? recordsIn(log, logs, bests) : [];
  if (records.length === 0) return null;
  return (
    <Card title={t('gym.records.title')}>
      {records.map(({ kind, set }) => (
        <ListRow
          key={set.exercise}
          icon="trophy-outline"
          hue="amber"
          title={exerciseName(set.exercise)}
          note={t(`gym.records.${kind}`)}
          end={setText(set, unit)}
        />
      ))}
    </Card>
  );
}
