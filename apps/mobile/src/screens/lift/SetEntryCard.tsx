import type { LiftLog } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SetFields } from '@/components/lifting/SetFields';
import { Button, Card, Notice, Row } from '@/components/ui';
import { skipBefore, withoutSet, withoutSkip } from '@/domain/logging/liftLog';
import { restLengthsOf, restSecAfter } from '@/domain/logging/rest';
import type { LogTarget } from '@/domain/logging/logTarget';
import { useProfile, useUnits } from '@/hooks/useAthlete';
import { clockText } from '@/i18n/phrases/measures';
import { changeLift } from '@/store/liftSession';
import { skipRest } from '@/store/restTimer';

import { RestLengthsSheet } from './RestLengthsSheet';
import type { SetEntry } from './useSetEntry';

interface Props {
  target: LogTarget;
  entry: SetEntry;
  exercise: string;
  log?: LiftLog;
}

export function SetEntryCard({ target, entry, exercise, log }: Props): ReactElement | null {
  const { t } = useTranslation();
  const unit = useUnits().weight;
  const restSec = restSecAfter(exercise, restLengthsOf(useProfile()));
  const [showRpe, setShowRpe] = useState(false);
  const [editingRest, setEditingRest] = useState(false);
  if (!entry.draft) return null;
  const skip = log && skipBefore(log, entry.index ?? -1);

  function undoSet(): void {
    const index = skip ?? log?.sets.at(-1)?.index;
    if (index !== undefined) entry.choose(index);
    if (skip !== undefined) return void changeLift(target, (saved) => withoutSkip(saved, skip));
    skipRest();
    const removed = t('lifting.logger.setDeleted');
    void changeLift(target, (saved) => withoutSet(saved, saved.sets.length - 1), removed);
  }

  return (
    <Card>
      {entry.storage === 'failed' && <Notice tone="error" message={t('lifting.logger.notSaved')} />}
      <SetFields
        draft={entry.draft}
        errors={entry.errors}
        unit={unit}
        showRpe={showRpe}
        onChange={entry.type}
      />
      <Row spread wrap>
        <Button
          kind="link"
          icon="timer-outline"
          label={t('lifting.rest.setting', { time: clockText(restSec) })}
          onPress={() => setEditingRest(true)}
        />
        {!showRpe && (
          <Button kind="link" label={t('lifting.logger.addRpe')} onPress={() => setShowRpe(true)} />
        )}
        <Button
          kind="link"
          label={t('lifting.logger.undoSet')}
          disabled={!log?.sets.length && skip === undefined}
          onPress={undoSet}
        />
      </Row>
      {editingRest && (
        <RestLengthsSheet
          exercise={log?.sets.at(-1)?.exercise}
          onClose={() => setEditingRest(false)}
        />
      )}
    </Card>
  );
}
