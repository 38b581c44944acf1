import { LIMITS } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Field, Sheet } from '@/components/ui';
import { exerciseRecordOf } from '@/domain/exercises/catalogue';
import { editExercise } from '@/domain/exercises/edits';
import { useExerciseRecords } from '@/hooks/useExercises';
import { exerciseName } from '@/i18n/phrases/exercises';
import { saveEdits } from '@/store/records';
import { spacing } from '@/theme';

interface Props {
  exercise: string;
  onClose: () => void;
}

export function NoteSheet({ exercise, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const records = useExerciseRecords();
  const [typed, setTyped] = useState(() => exerciseRecordOf(records, exercise)?.note ?? '');
  const note = typed.trim() || undefined;
  const isTooLong = (note?.length ?? 0) > LIMITS.exerciseNote.max;

  async function save(): Promise<void> {
    if (await saveEdits([editExercise(records, exercise, { note })])) onClose();
  }

  return (
    <Sheet
      title={exerciseName(exercise)}
      onClose={onClose}
      actions={<Button label={t('common.save')} disabled={isTooLong} onPress={() => void save()} />}
    >
      <Field
        multiline
        autoFocus
        style={styles.note}
        label={t('gym.note.title')}
        placeholder={t('gym.note.add')}
        value={typed}
        error={isTooLong ? t('gym.note.tooLong', LIMITS.exerciseNote) : undefined}
        onChangeText={setTyped}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: {
    minHeight: 96,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
