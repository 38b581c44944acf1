import { LIMITS, type LiftProgramId } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { weightRule } from '@/components/forms/fieldRules';
import { stepLoad } from '@/components/lifting/setDraft';
import { Button, Notice, Sheet, Stepper, ToggleRow } from '@/components/ui';
import { loadToStore } from '@/domain/lifting/maxes';
import type { LoadOrigin } from '@/domain/lifting/loadOrigins';
import { changeMax } from '@/domain/lifting/currentLoads';
import { useRecords, useToday, useUnits } from '@/hooks/useAthlete';
import { exerciseName } from '@/i18n/phrases/lifting';
import { weightFigure, weightText } from '@/i18n/phrases/measures';
import { saveWithUndo } from '@/store/records';

/** Anything lighter would round to no load at all. */
const MAX_KG = { ...LIMITS.loadKg, min: 2 };

export const kindOf = (program: LiftProgramId): 'cycle' | 'linear' =>
  program === '5/3/1' ? 'cycle' : 'linear';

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
    const kg = loadToStore(lift.program, read.data, unit);
    if (kg === lift.kg && hold === lift.hold) return onClose();
    setStage('saving');
    const message = t('lifting.maxes.saved', { lift: name, load: weightText(kg, unit) });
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
        label={t(`lifting.maxes.field.${kindOf(lift.program)}`, { unit: t(`common.unit.${unit}`) })}
        hint={t('lifting.maxes.editHint')}
        error={error}
        value={text}
        onChangeText={setText}
        onStep={(direction) => setText(stepLoad(text, direction, unit))}
      />
      <ToggleRow
        title={t('lifting.maxes.hold')}
        note={t(hold === 'cycle' ? 'lifting.origin.heldCycle' : 'lifting.maxes.holdNote')}
        on={!!hold}
        onChange={(on) => setHold(on ? 'always' : undefined)}
      />
    </Sheet>
  );
}
