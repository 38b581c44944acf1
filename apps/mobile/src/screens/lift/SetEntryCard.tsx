import type { LiftLog } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SetFields } from '@/components/lifting/SetFields';
import { Button, Card, Notice, Row } from '@/components/ui';
import { nextLoadKg } from '@/domain/exercises/loads';
import { skipBefore, withoutSet, withoutSkip } from '@/domain/logging/liftLog';
import { restLengthsOf, restSecAfter, roleOf } from '@/domain/logging/rest';
import type { LogTarget } from '@/domain/logging/logTarget';
import type { SetLine } from '@/domain/logging/setLines';
import { useProfile, useUnits } from '@/hooks/useAthlete';
import { useExercise } from '@/hooks/useExercises';
import { useStableCallback } from '@/hooks/useStableCallback';
import { clockText } from '@/i18n/phrases/measures';
import { changeLift } from '@/store/liftSession';
import { skipRest } from '@/store/restTimer';

import { PlatesLine } from './PlatesLine';
import { RestLengthsSheet } from './RestLengthsSheet';
import type { SetEntry } from './useSetEntry';

interface Props {
  target: LogTarget;
  entry: SetEntry;
  line: SetLine;
  log?: LiftLog;
}

export function SetEntryCard({ target, entry, line, log }: Props): ReactElement | null {
  const { t } = useTranslation();
  const unit = useUnits().weight;
  const user = useProfile();
  const exercise = useExercise(line.exercise);
  const restSec = restSecAfter(line.role, restLengthsOf(user));
  const [showRpe, setShowRpe] = useState(false);
  const [editingRest, setEditingRest] = useState(false);
  const hasFailed = useStore(entry.storage, (stage) => stage === 'failed');
  const lastSet = log?.sets.at(-1);
  const skip = log && skipBefore(log, entry.index ?? -1);

  const undoSet = useStableCallback((): void => {
    const index = skip ?? lastSet?.index;
    if (index !== undefined) entry.choose(index);
    if (skip !== undefined) return void changeLift(target, (saved) => withoutSkip(saved, skip));
    skipRest();
    const removed = t('lifting.logger.setDeleted');
    void changeLift(target, (saved) => withoutSet(saved, saved.sets.length - 1), removed);
  });
  if (!entry.draft || !entry.set) return null;

  return (
    <Card>
      {hasFailed && <Notice tone="error" message={t('lifting.logger.notSaved')} />}
      <SetFields
        draft={entry.draft}
        errors={entry.errors}
        unit={unit}
        showRpe={showRpe}
        nextLoad={(kg, direction) => nextLoadKg(kg, direction, exercise, user)}
        onChange={entry.type}
      />
      <PlatesLine exercise={line.exercise} kg={entry.set.kg} />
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
          after={log && lastSet && roleOf(log, lastSet)}
          onClose={() => setEditingRest(false)}
        />
      )}
    </Card>
  );
}
