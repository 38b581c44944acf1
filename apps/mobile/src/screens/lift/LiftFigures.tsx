import type { LoggedSet } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Row, Tile } from '@/components/ui';
import { volumeKg } from '@/domain/logging/liftLog';
import { fromKg, type WeightUnit } from '@/domain/units/units';
import { useSecondsUntil } from '@/hooks/useWorkout';
import { clockText, groupedText } from '@/i18n/phrases/measures';

function RunningTime({ since }: { since: number }): ReactElement {
  const { t } = useTranslation();
  const seconds = Math.max(0, -useSecondsUntil(since));
  return <Tile bare label={t('lifting.logger.time')} value={clockText(seconds)} />;
}

interface Props {
  sets: LoggedSet[];
  startedAt?: string;
  running: boolean;
  unit: WeightUnit;
}

export function LiftFigures({ sets, startedAt, running, unit }: Props): ReactElement {
  const { t } = useTranslation();
  const start = Date.parse(startedAt ?? '');
  const tookSec = (Date.parse(sets.findLast((set) => set.at)?.at ?? '') - start) / 1000;
  const volume = groupedText(fromKg(volumeKg(sets), unit));
  return (
    <Card>
      <Row align="flex-start">
        {running && startedAt ? (
          <RunningTime since={start} />
        ) : (
          (running || tookSec > 0) && (
            <Tile bare label={t('lifting.logger.time')} value={clockText(tookSec || 0)} />
          )
        )}
        <Tile
          bare
          label={t('lifting.logger.volume', { unit: t(`common.unit.${unit}`) })}
          value={volume}
        />
        <Tile bare label={t('lifting.logger.setsDone')} value={String(sets.length)} />
      </Row>
    </Card>
  );
}
