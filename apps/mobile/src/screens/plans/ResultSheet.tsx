import { civilDate, type CivilDate } from '@rlt/records';
import type { ReactElement } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, DateField, Sheet, Txt } from '@/components/ui';
import { addResult, latestResult } from '@/domain/running/results';
import { isWithin, plusMonths } from '@/domain/time/civil';
import { useRecords, useToday } from '@/hooks/useAthlete';
import { dateText } from '@/i18n/phrases/dates';
import { saveWithUndo } from '@/store/records';

import { useSecondLook } from '../race/useSecondLook';
import { typedResultOf, type ResultAnswers } from './form/answers';
import { finishTimeRule } from './form/finishTime';
import { resolverFor } from './form/resolver';
import { ResultFields } from './form/ResultFields';

type DatedResult = ResultAnswers & { date: CivilDate };

export function ResultSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const records = useRecords();
  const newest = latestResult(records)?.date ?? '';
  const secondLook = useSecondLook();
  const span = { from: plusMonths(today, -12), to: today };
  const isRecent = (date: string): boolean =>
    civilDate.safeParse(date).success && isWithin(date, span);
  const form = useForm<DatedResult>({
    defaultValues: { resultDistance: '5K', resultTime: '', date: today },
    resolver: resolverFor((answers) => ({
      resultTime: finishTimeRule(answers.resultDistance),
      date: z
        .string()
        .refine(isRecent, t('plans.result.badDate', { date: dateText(span.from, 'full') })),
    })),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'date' });
  const save = form.handleSubmit(async ({ date, ...answers }) => {
    const result = typedResultOf(answers);
    const message = t(date < newest ? 'plans.result.savedOlder' : 'plans.result.saved');
    if (!result) return;
    await secondLook.check({ ...result, date }, async () => {
      if (await saveWithUndo(addResult(records, { ...result, date }), message)) onClose();
    });
  });
  return (
    <Sheet
      title={t('plans.result.add')}
      onClose={onClose}
      actions={<Button label={t('common.save')} onPress={() => void save()} />}
    >
      <Txt ink="muted">{t('plans.result.newest')}</Txt>
      <FormProvider {...form}>
        <ResultFields />
      </FormProvider>
      <DateField
        label={t('plans.result.date')}
        value={field.value}
        min={span.from}
        max={span.to}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      {secondLook.sheet}
    </Sheet>
  );
}
