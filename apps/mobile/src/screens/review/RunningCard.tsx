import type { CivilDate } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/BarChart';
import { FinishChart } from '@/components/running/FinishChart';
import { Card, ListRow, Row, Tile, Txt } from '@/components/ui';
import type { RecordSet } from '@/domain/records/recordSet';
import { runningProgress, type RunningProgress } from '@/domain/review/running';
import { fromKm, unitsOf, type DistanceUnit } from '@/domain/units/units';
import { dateText } from '@/i18n/phrases/dates';
import { clockText, distanceText } from '@/i18n/phrases/measures';
import { courseName } from '@/i18n/phrases/paces';
import { resultDistanceText } from '@/i18n/phrases/plans';

interface PartProps {
  progress: RunningProgress;
  unit: DistanceUnit;
}

/** A change under this share of the time is noise. */
const STEADY = 0.003;

function Predicted({ progress: { km, targetSec, predictions }, unit }: PartProps): ReactElement {
  const { t } = useTranslation();
  const [first, last] = [predictions[0], predictions.at(-1)];
  if (!first || !last) return <Txt ink="muted">{t('coaching.progress.noResult')}</Txt>;
  const gain = first.timeSec - last.timeSec;
  const trend = Math.abs(gain) < last.timeSec * STEADY ? 'steady' : gain > 0 ? 'faster' : 'slower';
  return (
    <>
      <Row align="flex-end">
        <Tile
          bare
          label={t('coaching.progress.predicted', { race: resultDistanceText(km, unit) })}
          value={clockText(last.timeSec)}
        />
        {targetSec ? (
          <Tile bare label={t('coaching.progress.target')} value={clockText(targetSec)} />
        ) : null}
      </Row>
      {first !== last && (
        <>
          <FinishChart predictions={predictions} targetSec={targetSec} />
          <Txt>
            {t(`coaching.progress.${trend}`, {
              gap: clockText(Math.abs(gain)),
              date: dateText(first.monday, 'dayMonth'),
            })}
            {targetSec ? ` ${t('coaching.progress.dashed')}` : ''}
          </Txt>
        </>
      )}
    </>
  );
}

function WeeklyDistance({ progress: { weeks }, unit }: PartProps): ReactElement | null {
  const { t } = useTranslation();
  if (!weeks.some(({ loggedKm }) => loggedKm)) return null;
  const distances = weeks.map(({ loggedKm }) => distanceText(loggedKm, unit, 1)).join(', ');
  return (
    <BarChart
      height={72}
      summary={t('coaching.progress.weeks', { distances })}
      unit={t('coaching.progress.aWeek', { unit: t(`common.unit.${unit}`) })}
      bars={weeks.map(({ monday, loggedKm }, index) => ({
        label: dateText(monday, 'dayMonth'),
        value: fromKm(loggedKm, unit),
        faint: index < weeks.length - 1,
      }))}
    />
  );
}

interface Props {
  records: RecordSet;
  date: CivilDate;
  /** Plans charts the weeks already, and asks for a result beside the paces. */
  brief?: boolean;
}

export function RunningCard({ records, date, brief }: Props): ReactElement | null {
  const { t } = useTranslation();
  const unit = unitsOf(records.User[0]).distance;
  const progress = runningProgress(records, date);
  if (brief && progress.predictions.length < 2) return null;
  return (
    <Card title={t('coaching.progress.title')}>
      <Predicted progress={progress} unit={unit} />
      {!brief && <WeeklyDistance progress={progress} unit={unit} />}
      {progress.bests.map(({ km, timeSec, date: day }) => (
        <ListRow
          key={km}
          icon="trophy-outline"
          hue="blue"
          title={t('coaching.progress.best', { race: courseName(km, unit) })}
          note={dateText(day, 'full')}
          end={<Txt as="strong">{clockText(timeSec)}</Txt>}
        />
      ))}
    </Card>
  );
}
