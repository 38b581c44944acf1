import type { LoggedSet } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { draftOf, readDraft, type SetErrors } from '@/components/lifting/setDraft';
import { SetFields } from '@/components/lifting/SetFields';
import { Button, Notice, Picker, Sheet } from '@/components/ui';
import { EXERCISES } from '@/domain/lifting/exercises';
import type { WeightUnit } from '@/domain/units/units';
import { exerciseName } from '@/i18n/phrases/lifting';

interface Props {
  title: string;
  set: LoggedSet;
  unit: WeightUnit;
  onSave: (set: LoggedSet) => Promise<boolean>;
  /** Absent for a set that is not in the log yet. */
  onDelete?: () => Promise<boolean>;
  onClose: () => void;
}

export function SetSheet(props: Props): ReactElement {
  const { title, unit, onSave, onDelete, onClose } = props;
  const { t } = useTranslation();
  const [set, setSet] = useState(props.set);
  const [draft, setDraft] = useState(() => draftOf(set, unit));
  const [errors, setErrors] = useState<SetErrors>();
  const [stage, setStage] = useState<'typing' | 'saving' | 'failed'>('typing');

  async function store(write: () => Promise<boolean>): Promise<void> {
    setStage('saving');
    if (await write()) onClose();
    else setStage('failed');
  }

  function save(): void {
    const read = readDraft(draft, set, unit);
    setErrors('errors' in read ? read.errors : undefined);
    if ('values' in read) void store(() => onSave({ ...set, ...read.values }));
  }

  const busy = stage === 'saving';
  const isFree = !onDelete && set.index === undefined;
  const actions = (
    <>
      <Button label={t('common.save')} busy={busy} onPress={save} />
      {onDelete && (
        <Button
          kind="destructive"
          label={t('lifting.logger.deleteSet')}
          disabled={busy}
          onPress={() => void store(onDelete)}
        />
      )}
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} actions={actions}>
      {stage === 'failed' && <Notice tone="error" message={t('common.saveFailed')} />}
      {isFree && (
        <Picker<string>
          label={t('lifting.logger.exercise')}
          options={EXERCISES.map((value) => ({ value, label: exerciseName(value) }))}
          value={set.exercise}
          onChange={(exercise) => setSet({ ...set, exercise })}
        />
      )}
      <SetFields showRpe draft={draft} errors={errors} unit={unit} onChange={setDraft} />
    </Sheet>
  );
}
