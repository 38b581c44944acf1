import type { ReactElement } from 'react';
import { useFormState, type Control } from 'react-hook-form';

import { Button, Txt } from '@/components/ui';
import { t } from '@/i18n';

import type { RunFields, RunValues } from './runForm';

interface Props {
  control: Control<RunFields, unknown, RunValues>;
  onSave: () => void;
}

export function SaveRunBar({ control, onSave }: Props): ReactElement {
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <>
      {/* A typed field takes the focus when it is refused, but the effort may be out of view. */}
      {errors.effort && (
        <Txt as="label" ink="red" center>
          {t('runLog.effortFirst')}
        </Txt>
      )}
      <Button label={t('runLog.save')} busy={isSubmitting} onPress={onSave} />
    </>
  );
}
