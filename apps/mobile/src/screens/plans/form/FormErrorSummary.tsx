import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Txt } from '@/components/ui';

import { useGoalAnswers, type FormContext } from './answers';
import { liftingError, raceDateError, weekErrors } from './goalRules';

/** Says beside the button why it did nothing, since the field at fault may be out of view. */
export function FormErrorSummary(formContext: FormContext): ReactElement | null {
  const { t } = useTranslation();
  const { errors } = useFormState();
  const answers = useGoalAnswers();
  if (Object.keys(errors).length === 0) return null;

  // These errors can be fixed from another field, which the form would not notice until the next
  // press.
  const live = {
    raceDate: raceDateError(answers, formContext),
    lifting: liftingError(answers),
    runs: undefined,
    fixedRuns: undefined,
    daysOff: undefined,
    liftsPerWeek: undefined,
    ...weekErrors(answers, formContext),
  };
  const faults = Object.keys(errors).filter(
    (name) => !(name in live) || live[name as keyof typeof live],
  );
  if (faults.length === 0) return null;
  return (
    <Txt as="label" ink="red" center>
      {(faults.includes('lifting') && live.lifting) ||
        t(faults.includes('daysOff') ? 'plans.checkDays' : 'plans.checkFields')}
    </Txt>
  );
}
