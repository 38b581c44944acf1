import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, OWN_RUN_TYPES, type OwnRunType, type RunDetail } from '@rlt/records';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { DistanceUnit } from '@/domain/units/units';
import { distanceFigure } from '@/i18n/phrases/measures';

import { distanceRule } from '../forms/fieldRules';
import { FormField } from '../forms/FormField';
import { Labelled, SegmentedButtons } from '../ui';

interface Typed {
  type: OwnRunType;
  km: string;
}

interface OwnRun {
  type: OwnRunType;
  km: number;
}

interface OwnRunForm {
  control: Control<Typed, unknown, OwnRun>;
  unit: DistanceUnit;
  /** Absent while the distance cannot be read. */
  run?: OwnRun;
  submit: (save: (run: OwnRun) => unknown) => () => void;
}

export function useOwnRunForm(
  { type, km }: Pick<RunDetail, 'type' | 'km'>,
  unit: DistanceUnit,
): OwnRunForm {
  const rules = z.object({
    type: z.enum(OWN_RUN_TYPES),
    km: distanceRule(LIMITS.ownRunKm, unit, km),
  });
  const { control, handleSubmit } = useForm<Typed, unknown, OwnRun>({
    defaultValues: {
      type: OWN_RUN_TYPES.find((one) => one === type) ?? 'easy',
      km: distanceFigure(km, unit, 0.01),
    },
    resolver: zodResolver(rules),
  });
  const run = rules.safeParse(useWatch({ control })).data;
  return { control, unit, run, submit: (save) => () => void handleSubmit(save)() };
}

/** The type and distance of a run that the athlete sets. */
export function OwnRunFields({ form: { control, unit } }: { form: OwnRunForm }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'type' });
  const label = t('calendar.edit.type');
  const options = OWN_RUN_TYPES.map((value) => ({
    value,
    label: t(`calendar.edit.types.${value}`),
  }));
  return (
    <>
      <Labelled label={label}>
        <SegmentedButtons
          label={label}
          options={options}
          value={field.value}
          onChange={field.onChange}
        />
      </Labelled>
      <FormField
        control={control}
        name="km"
        label={t('calendar.edit.distance')}
        inputMode="decimal"
        selectTextOnFocus
        end={t(`common.unit.${unit}`)}
      />
    </>
  );
}
