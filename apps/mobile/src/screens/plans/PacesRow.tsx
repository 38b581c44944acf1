import type { Race } from '@rlt/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '@/components/ui';
import type { RecordSet } from '@/domain/records/recordSet';
import { pacesFor } from '@/domain/running/paces';
import { useUnits } from '@/hooks/useAthlete';
import { clockText } from '@/i18n/phrases/measures';
import { zonePaceText } from '@/i18n/phrases/running';

interface Props {
  records: RecordSet;
  race?: Race;
  isOver: boolean;
}

/** Leads to the paces, with the one figure that matters most now. */
export function PacesRow({ records, race, isOver }: Props): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const paces = pacesFor(records, race);

  function note(): string {
    if (!paces) return t('plans.overview.noPaces');
    const predicted = !isOver && paces.outlook?.predicted;
    return predicted
      ? t('paces.outlook.predicted', { time: clockText(predicted.timeSec) })
      : t('plans.overview.easyPace', { pace: zonePaceText(2, paces, units) });
  }

  return (
    <Card>
      <ListRow
        icon="stopwatch-outline"
        hue="blue"
        title={t('plans.overview.paces')}
        note={note()}
        onPress={() => router.push('/paces')}
      />
    </Card>
  );
}
