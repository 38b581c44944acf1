import type { Race } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PredictionNotice } from '@/components/running/PredictionNotice';
import { Button, Card, ListRow, Txt } from '@/components/ui';
import type { RecordSet } from '@/domain/records/recordSet';
import { pacesFor } from '@/domain/running/paces';
import { latestResult, removeResult } from '@/domain/running/results';
import { useToday, useUnits } from '@/hooks/useAthlete';
import { dateText } from '@/i18n/phrases/dates';
import { clockText } from '@/i18n/phrases/measures';
import { resultDistanceText } from '@/i18n/phrases/plans';
import { zonePaceText } from '@/i18n/phrases/running';
import { saveWithUndo } from '@/store/records';

import { ResultSheet } from './ResultSheet';

const ZONES = [1, 2, 3, 4, 5] as const;

export function PacesCard({ records, race }: { records: RecordSet; race: Race }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const today = useToday();
  const [adding, setAdding] = useState(false);
  const paces = pacesFor(records, race);
  const result = latestResult(records);
  const source = result
    ? t('plans.paces.fromResult', {
        distance: resultDistanceText(result.km, units.distance),
        time: clockText(result.timeSec),
        date: dateText(result.date, 'dayMonth'),
      })
    : t(paces ? 'plans.paces.fromTarget' : 'plans.paces.none');
  return (
    <Card title={t('plans.paces.title')}>
      <Txt ink="muted">{source}</Txt>
      {ZONES.map((zone) => (
        <ListRow
          key={zone}
          letter={String(zone)}
          hue="blue"
          title={t(`running.zone.z${zone}`)}
          note={t(`running.effort.z${zone}`)}
          end={paces && <Txt as="strong">{zonePaceText(zone, paces, units)}</Txt>}
        />
      ))}
      {race.date >= today && <PredictionNotice race={race} result={result} />}
      <Button
        kind="outline"
        icon="add"
        label={t('plans.result.add')}
        onPress={() => setAdding(true)}
      />
      {result && (
        <Button
          kind="link"
          label={t('plans.result.remove')}
          onPress={() =>
            void saveWithUndo(removeResult(records, result), t('plans.result.removed'))
          }
        />
      )}
      {adding && <ResultSheet onClose={() => setAdding(false)} />}
    </Card>
  );
}
