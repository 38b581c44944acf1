import { zodResolver } from '@hookform/resolvers/zod';
import type { CivilDate } from '@rlt/records';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormField } from '@/components/forms/FormField';
import { IconButton } from '@/components/ui';
import { addTypedHrv } from '@/domain/readings/edits';
import { useHealthDays } from '@/hooks/useRecovery';
import { saveWithUndo } from '@/store/records';

import { hrvRule } from '../readings/readingsForm';

/** One field for the reading that the score waits for. */
export function MorningHrv({ today }: { today: CivilDate }): ReactElement {
  const { t } = useTranslation();
  const stored = useHealthDays();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ hrvMs: hrvRule() })),
    defaultValues: { hrvMs: '' },
  });
  const submit = handleSubmit(({ hrvMs }) =>
    saveWithUndo(addTypedHrv(stored, today, hrvMs), t('recovery.form.saved')),
  );
  return (
    <FormField
      control={control}
      name="hrvMs"
      label={t('today.morning.hrv')}
      inputMode="decimal"
      returnKeyType="done"
      onSubmitEditing={() => void submit()}
      end={
        <IconButton
          icon="checkmark"
          label={t('today.morning.save')}
          onPress={() => void submit()}
        />
      }
    />
  );
}
