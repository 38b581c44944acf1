import { LIMITS } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WeightUnit } from '@/domain/units/units';

import { FieldRow } from '../forms/FieldRow';
import { Field, Stepper } from '../ui';
import { stepValue, stepLoad, type LoadStepper, type SetDraft, type SetErrors } from './setDraft';

/** Side by side where "107.5" fits between its buttons. */
const WIDTHS = [156, 122];

interface Props {
  draft: SetDraft;
  errors?: SetErrors;
  unit: WeightUnit;
  showRpe: boolean;
  nextLoad?: LoadStepper;
  onChange: (draft: SetDraft) => void;
}

export function SetFields({
  draft,
  errors,
  unit,
  showRpe,
  nextLoad,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const change = (part: Partial<SetDraft>): void => onChange({ ...draft, ...part });
  return (
    <>
      <FieldRow widths={WIDTHS}>
        <Stepper
          label={t('lifting.logger.load', { unit: t(`common.unit.${unit}`) })}
          value={draft.kg}
          error={errors?.kg}
          onChangeText={(kg) => change({ kg })}
          onStep={(direction) => change({ kg: stepLoad(draft.kg, direction, unit, nextLoad) })}
        />
        <Stepper
          label={t('lifting.logger.reps')}
          inputMode="numeric"
          value={draft.reps}
          error={errors?.reps}
          onChangeText={(reps) => change({ reps })}
          onStep={(direction) =>
            change({ reps: stepValue(draft.reps, direction, LIMITS.reps.max) })
          }
        />
      </FieldRow>
      {showRpe && (
        <Field
          label={t('lifting.logger.rpe')}
          hint={t('lifting.logger.rpeHint')}
          inputMode="decimal"
          value={draft.rpe}
          error={errors?.rpe}
          onChangeText={(rpe) => change({ rpe })}
        />
      )}
    </>
  );
}
