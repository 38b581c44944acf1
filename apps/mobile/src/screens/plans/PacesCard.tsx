import type { Race } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PredictionNotice } from '@/components/running/PredictionNotice';
import { Button, Card, ListRow, Txt } from '@/components/ui';
import type { RecordSet } from '@/domain/records/recordSet';
import { fitnessEvents } from '@/domain/running/fitness';
import { pacesFor } from '@/domain/running/paces';
import { hasRaced } from '@/domain/running/results';
import { useToday, useUnits } from '@/hooks/useAthlete';
import { joinWithDots } from '@/i18n/phrases/day';
import { paceSourceText } from '@/i18n/phrases/paces';
import { zonePaceText } from '@/i18n/phrases/running';

import { ResultSheet } from './ResultSheet';
import { ResultsSheet } from './ResultsSheet';

const ZONES = [1, 2, 3, 4, 5] as const;

export function PacesCard({ records, race }: { records: RecordSet; race?: Race }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const today = useToday();
  const [sheet, setSheet] = useState<'add' | 'results'>();
  const paces = pacesFor(records, race);
  return (
    <Card title={t('paces.title')}>
      <Txt ink="muted">{paceSourceText(records, paces, today, units.distance)}</Txt>
      {ZONES.map((zone) => {
        const [name, effort] = [t(`running.zone.z${zone}`), t(`running.effort.z${zone}`)];
        return (
          <ListRow
            key={zone}
            letter={String(zone)}
            hue="blue"
            title={paces ? zonePaceText(zone, paces, units) : name}
            note={paces ? joinWithDots(name, effort) : effort}
          />
        );
      })}
      {race && !hasRaced(records, race, today) && (
        <PredictionNotice race={race} paces={paces} unit={units.distance} />
      )}
      <Button
        kind="outline"
        icon="add"
        label={t('plans.result.add')}
        onPress={() => setSheet('add')}
      />
      {fitnessEvents(records).length > 0 && (
        <Button kind="link" label={t('paces.history.open')} onPress={() => setSheet('results')} />
      )}
      {sheet === 'add' && <ResultSheet onClose={() => setSheet(undefined)} />}
      {sheet === 'results' && <ResultsSheet onClose={() => setSheet(undefined)} />}
    </Card>
  );
}
