import { zodResolver } from '@hookform/resolvers/zod';
import { EQUIPMENT_KINDS, LIMITS } from '@rlt/records';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { optionalRule, weightRule } from '@/components/forms/fieldRules';
import { FormField } from '@/components/forms/FormField';
import { Button, Chip, Labelled, Row, Sheet, ToggleRow } from '@/components/ui';
import { allExercises, exerciseOf } from '@/domain/exercises/catalogue';
import { defineExercise, nameProblem } from '@/domain/exercises/edits';
import { useUnits } from '@/hooks/useAthlete';
import { useExerciseRecords } from '@/hooks/useExercises';
import { exerciseName } from '@/i18n/phrases/exercises';
import { weightFigure } from '@/i18n/phrases/measures';
import { saveEdits } from '@/store/records';

import { saveLifting } from '../workouts/saveSwap';

interface Props {
  name: string;
  /** The exercise that the form starts from. */
  like?: string;
  /** It edits `like`, whose name is fixed, since its logs go by that name. */
  editing?: boolean;
  onSaved: (exercise: string) => void;
  onClose: () => void;
}

export function OwnExerciseSheet({ name, like, editing, onSaved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const unit = useUnits().weight;
  const records = useExerciseRecords();
  const model = like ? exerciseOf(records, like) : undefined;
  const taken = editing ? [] : allExercises(records).map(({ id }) => exerciseName(id));
  const schema = z.object({
    name: z.string().superRefine((typed, context) => {
      const problem = nameProblem(typed, taken);
      if (problem) context.addIssue(t(`exercises.form.${problem}`, LIMITS.exerciseName));
    }),
    equipment: z.enum(EQUIPMENT_KINDS),
    lowerBody: z.boolean(),
    stepKg: optionalRule(weightRule(LIMITS.stepKg, unit, model?.stepKg)),
  });
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      name,
      equipment: model?.equipment ?? 'barbell',
      lowerBody: model?.lowerBody ?? false,
      stepKg: model?.stepKg ? weightFigure(model.stepKg, unit) : '',
    },
    resolver: zodResolver(schema),
  });

  async function save(typed: z.output<typeof schema>): Promise<void> {
    const { id, edit } = defineExercise(records, typed);
    if (!(await saveEdits([edit]))) return;
    // Heavy leg work decides which days a lift may fall on.
    if (editing && typed.lowerBody !== model?.lowerBody) await saveLifting();
    onSaved(id);
  }

  const saveButton = (
    <Button
      label={t('common.save')}
      busy={formState.isSubmitting}
      onPress={() => void handleSubmit(save)()}
    />
  );
  const equipmentLabel = t('exercises.form.equipment');
  return (
    <Sheet
      title={editing ? name : t('exercises.picker.add')}
      onClose={onClose}
      actions={saveButton}
    >
      {!editing && <FormField control={control} name="name" label={t('exercises.form.name')} />}
      <Controller
        control={control}
        name="equipment"
        render={({ field }) => (
          <Labelled label={equipmentLabel}>
            <Row wrap role="radiogroup" aria-label={equipmentLabel}>
              {EQUIPMENT_KINDS.map((kind) => (
                <Chip
                  key={kind}
                  role="radio"
                  label={t(`exercises.equipment.${kind}`)}
                  chosen={kind === field.value}
                  onPress={() => field.onChange(kind)}
                />
              ))}
            </Row>
          </Labelled>
        )}
      />
      <Controller
        control={control}
        name="lowerBody"
        render={({ field }) => (
          <ToggleRow
            title={t('exercises.heavyLegs')}
            note={t('exercises.form.heavyLegsNote')}
            on={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormField
        control={control}
        name="stepKg"
        label={t('exercises.form.step', { unit: t(`common.unit.${unit}`) })}
        inputMode="decimal"
      />
    </Sheet>
  );
}
