import { LIMITS } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { weightRule } from '@/components/forms/fieldRules';
import { stepLoad } from '@/components/lifting/setDraft';
import { Button, Notice, Sheet, Stepper, ToggleRow } from '@/components/ui';
import { gymOf, loadToStore } from '@/domain/lifting/gym';
import { programOf } from '@/domain/lifting/programs';
import type { LoadOrigin } from '@/domain/lifting/loadOrigins';
import { changeMax } from '@/domain/lifting/currentLoads';
import { useRecords, useToday, useUnits } from '@/hooks/useAthlete';
import { exerciseName } from '@/i18n/phrases/lifting';
import { holdText } from '@/i18n/phrases/loads';
import { weightFigure, weightText } from '@/i18n/phrases/measures';
import { saveWithUndo } from '@/store/records';

/** Anything lighter would round to no load at all. */
const MAX_KG = { ...LIMITS.loadKg, min: 2 };

export function MaxSheet({
  lift,
  onClose,
}: {
  lift: LoadOrigin;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const unit = useUnits().weight;
  const records = useRecords();
  const today = useToday();
  const [text, setText] = useState(() => weightFigure(lift.kg, unit));
  const [hold, setHold] = useState(lift.hold);
  const [error, setError] = useState<string>();
  const [stage, setStage] = useState<'typing' | 'saving' | 'failed'>('typing');
  const name = exerciseName(lift.exercise);

  async function save(): Promise<void> {
    const read = weightRule(MAX_KG, unit, lift.kg).safeParse(text);
    setError(read.error?.issues[0]?.message);
    if (!read.success) return;
    const kg = loadToStore(lift.program, gymOf(records), lift.exercise, read.data);
    if (kg === lift.kg && hold === lift.hold) return onClose();
    setStage('saving');
    const message = t('programs.maxes.saved', { lift: name, load: weightText(kg, unit) });
    if (await saveWithUndo([changeMax(records, today, { ...lift, kg, hold })], message)) onClose();
    else setStage('failed');
  }

  return (
    <Sheet
      title={name}
      onClose={onClose}
      actions={
        <Button label={t('common.save')} busy={stage === 'saving'} onPress={() => void save()} />
      }
    >
      {stage === 'failed' && <Notice tone="error" message={t('common.saveFailed')} />}
      <Stepper
        label={t(`programs.maxes.field.${programOf(lift.program).progression}`, {
          unit: t(`common.unit.${unit}`),
        })}
        hint={t('programs.maxes.editHint')}
        error={error}
        value={text}
        onChangeText={setText}
        onStep={(direction) => setText(stepLoad(text, direction, unit))}
      />
      <ToggleRow
        title={t('programs.maxes.hold')}
        note={hold && hold === lift.hold ? holdText(lift) : t('programs.maxes.holdNote')}
        on={!!hold}
        onChange={(on) => setHold(on ? 'always' : undefined)}
      />
    </Sheet>
  );
}
