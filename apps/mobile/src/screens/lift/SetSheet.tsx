import type { LoggedSet } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { draftOf, readDraft, type SetErrors } from '@/components/lifting/setDraft';
import { SetFields } from '@/components/lifting/SetFields';
import { Button, Card, ListRow, Notice, Sheet } from '@/components/ui';
import type { WeightUnit } from '@/domain/units/units';
import { exerciseName } from '@/i18n/phrases/lifting';

import { ExercisePicker } from '../exercises/ExercisePicker';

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
  const [picking, setPicking] = useState(false);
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

  if (picking) {
    return (
      <ExercisePicker
        title={t('lifting.logger.exercise')}
        onPick={(exercise) => {
          setSet({ ...set, exercise });
          setPicking(false);
        }}
        onClose={() => setPicking(false)}
      />
    );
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
        <Card>
          <ListRow
            title={exerciseName(set.exercise)}
            end={t('gym.menu.change')}
            onPress={() => setPicking(true)}
          />
        </Card>
      )}
      <SetFields showRpe draft={draft} errors={errors} unit={unit} onChange={setDraft} />
    </Sheet>
  );
}
