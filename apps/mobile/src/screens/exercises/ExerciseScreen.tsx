import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ConfirmSheet, ListRow, Page } from '@/components/ui';
import { exerciseOf, exerciseRecordOf } from '@/domain/exercises/catalogue';
import { editExercise } from '@/domain/exercises/edits';
import { useExerciseRecords } from '@/hooks/useExercises';
import { exerciseName, exerciseTraits } from '@/i18n/phrases/exercises';
import { saveWithUndo } from '@/store/records';

import { goBack } from '../shell/goBack';
import { ExerciseProgress } from './ExerciseProgress';
import { NoteSheet } from './NoteSheet';
import { OwnExerciseSheet } from './OwnExerciseSheet';

export function ExerciseScreen(): ReactElement {
  const { t } = useTranslation();
  const { id = 'squat' } = useLocalSearchParams<{ id?: string }>();
  const records = useExerciseRecords();
  const [sheet, setSheet] = useState<'note' | 'edit' | 'delete'>();
  const close = (): void => setSheet(undefined);
  const stored = exerciseRecordOf(records, id);
  const name = exerciseName(id);

  async function remove(): Promise<void> {
    close();
    const edit = editExercise(records, id, { deleted: true });
    if (await saveWithUndo([edit], t('gym.history.deleted'))) goBack();
  }

  return (
    <Page title={name} subtitle={exerciseTraits(exerciseOf(records, id))} onBack={goBack}>
      <Card>
        <ListRow
          icon="create-outline"
          title={t('gym.note.title')}
          note={stored?.note ?? t('gym.note.add')}
          onPress={() => setSheet('note')}
        />
      </Card>
      <ExerciseProgress exercise={id} />
      {stored?.name && !stored.deleted && (
        <>
          <Button kind="outline" label={t('gym.history.edit')} onPress={() => setSheet('edit')} />
          <Button
            kind="destructive"
            label={t('gym.history.delete')}
            onPress={() => setSheet('delete')}
          />
        </>
      )}
      {sheet === 'note' && <NoteSheet exercise={id} onClose={close} />}
      {sheet === 'edit' && (
        <OwnExerciseSheet editing name={name} like={id} onSaved={close} onClose={close} />
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          destructive
          title={t('gym.history.deleteTitle', { exercise: name })}
          message={t('gym.history.deleteBody')}
          confirmLabel={t('common.delete')}
          onConfirm={() => void remove()}
          onClose={close}
        />
      )}
    </Page>
  );
}
