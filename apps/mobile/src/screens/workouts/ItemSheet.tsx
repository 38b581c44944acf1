import { LIMITS, type RoutineItem } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/forms/FieldRow';
import { integerRule, optionalRule, weightRule } from '@/components/forms/fieldRules';
import { stepLoad, stepValue } from '@/components/lifting/setDraft';
import { Button, Row, Sheet, Stepper } from '@/components/ui';
import type { WeightUnit } from '@/domain/units/units';
import { useNewId } from '@/hooks/useNewId';
import { exerciseName } from '@/i18n/phrases/exercises';
import { weightFigure } from '@/i18n/phrases/measures';

const COUNT_LIMITS = { sets: LIMITS.sets, reps: { ...LIMITS.reps, min: 1 } };

interface Props {
  item: RoutineItem;
  /** Its load today, which may have risen since the item was written. */
  kg?: number;
  unit: WeightUnit;
  onDone: (item: RoutineItem) => void;
  /** What else can be done to an item that is in the workout already. */
  links: { label: string; onPress: () => void }[];
  onClose: () => void;
}

/** An exercise's sets, reps and load. */
export function ItemSheet({ item, kg, unit, onDone, links, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const newTrack = useNewId();
  const [draft, setDraft] = useState({
    sets: String(item.sets),
    reps: String(item.reps),
    kg: kg === undefined ? '' : weightFigure(kg, unit),
  });
  const [isChecked, setChecked] = useState(false);
  const read = {
    sets: integerRule(COUNT_LIMITS.sets).safeParse(draft.sets),
    reps: integerRule(COUNT_LIMITS.reps).safeParse(draft.reps),
    kg: optionalRule(weightRule(LIMITS.loadKg, unit, kg)).safeParse(draft.kg),
  };
  const field = (name: keyof typeof draft) => ({
    value: draft[name],
    error: isChecked ? read[name].error?.issues[0]?.message : undefined,
    onChangeText: (text: string) => setDraft({ ...draft, [name]: text }),
  });

  function done(): void {
    if (!read.sets.success || !read.reps.success || !read.kg.success) return setChecked(true);
    const counted = { ...item, sets: read.sets.data, reps: read.reps.data };
    if (read.kg.data === kg) return onDone(counted);
    // A load that replaces an earlier one starts its rises afresh.
    onDone({ ...counted, kg: read.kg.data, ...(links.length > 0 && { track: newTrack }) });
  }

  return (
    <Sheet
      title={exerciseName(item.exercise)}
      onClose={onClose}
      actions={<Button label={t('programs.workouts.done')} onPress={done} />}
    >
      <FieldRow widths={[90, 90]}>
        {(['sets', 'reps'] as const).map((name) => (
          <Stepper
            key={name}
            label={t(`programs.workouts.${name}`)}
            {...field(name)}
            onStep={(by) =>
              field(name).onChangeText(stepValue(draft[name], by, COUNT_LIMITS[name].max))
            }
          />
        ))}
      </FieldRow>
      <Stepper
        label={t('programs.workouts.load', { unit: t(`common.unit.${unit}`) })}
        hint={t('programs.workouts.loadHint')}
        {...field('kg')}
        onStep={(by) => field('kg').onChangeText(stepLoad(draft.kg, by, unit))}
      />
      <Row wrap gap="xl">
        {links.map((link) => (
          <Button key={link.label} kind="link" {...link} />
        ))}
      </Row>
    </Sheet>
  );
}
