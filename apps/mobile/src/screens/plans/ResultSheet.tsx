import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Txt } from '@/components/ui';
import { addResult, latestResult } from '@/domain/running/results';
import { useRecords, useToday } from '@/hooks/useAthlete';
import { saveWithUndo } from '@/store/records';

import { useSecondLook } from '../race/useSecondLook';
import { typedResultOf, type ResultAnswers } from './form/answers';
import { finishTimeRule, resultDateRule } from './form/finishTime';
import { resolverFor } from './form/resolver';
import { ResultFields } from './form/ResultFields';

export function ResultSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const records = useRecords();
  const newest = latestResult(records)?.date ?? '';
  const secondLook = useSecondLook();
  const form = useForm<ResultAnswers>({
    defaultValues: { resultDistance: '5K', resultTime: '' },
    resolver: resolverFor((answers) => ({
      resultTime: finishTimeRule(answers.resultDistance),
      resultDate: resultDateRule(today),
    })),
  });
  const save = form.handleSubmit(async ({ resultDate: date = today, ...answers }) => {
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
        <ResultFields required />
      </FormProvider>
      {secondLook.sheet}
    </Sheet>
  );
}
