import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, Sheet } from '@/components/ui';
import { deleteRecord } from '@/domain/records/recordSet';
import { fitnessEvents } from '@/domain/running/fitness';
import { removeResult } from '@/domain/running/results';
import { useRecords, useUnits } from '@/hooks/useAthlete';
import { dateText } from '@/i18n/phrases/dates';
import { resultText } from '@/i18n/phrases/paces';
import { saveWithUndo } from '@/store/records';

/** All that has set the paces, newest first. */
export function ResultsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const records = useRecords();
  const unit = useUnits().distance;
  const rows = [...fitnessEvents(records)].reverse().map((event) => {
    const isChange = 'vdot' in event;
    const name = isChange ? t('paces.history.change') : resultText(event, unit);
    function remove(): void {
      const edits = isChange
        ? [deleteRecord('PaceChange', event.id)]
        : removeResult(records, event);
      onClose();
      void saveWithUndo(edits, t('paces.history.removed'));
    }
    return (
      <ListRow
        key={event.id}
        title={name}
        note={dateText(event.date, 'full')}
        end={
          <IconButton
            icon="trash-outline"
            label={t('paces.history.remove', { name })}
            onPress={remove}
          />
        }
      />
    );
  });
  return (
    <Sheet title={t('paces.history.open')} onClose={onClose}>
      {rows}
    </Sheet>
  );
}
