import type { Race } from '@rlt/records';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/forms/FormField';
import { Button, Sheet } from '@/components/ui';
import type { Saved } from '@/domain/records/recordSet';
import { coversCourse, finishRace, raceLogOf, resultOfRace } from '@/domain/running/results';
import { RACE_KM } from '@/domain/running/runs';
import { useRecords } from '@/hooks/useAthlete';
import { clockText } from '@/i18n/phrases/measures';
import { raceDistanceText } from '@/i18n/phrases/plans';
import { saveWithUndo } from '@/store/records';

import { finishTimeInput, finishTimeRule } from '../plans/form/finishTime';
import { resolverFor } from '../plans/form/resolver';
import { useSecondLook } from './useSecondLook';

interface Props {
  race: Saved<Race>;
  onClose: () => void;
}

export function FinishSheet({ race, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const records = useRecords();
  const secondLook = useSecondLook();
  const km = RACE_KM[race.distance];
  const run = raceLogOf(records, race)?.run;
  const whole = run && coversCourse(run.km, km) ? run.durationSec : undefined;
  const known = resultOfRace(records, race)?.timeSec ?? whole;
  const rule = finishTimeRule(race.distance);
  const { control, handleSubmit } = useForm({
    defaultValues: { time: known ? clockText(known) : '' },
    resolver: resolverFor<{ time: string }>(() => ({ time: rule })),
  });
  const save = handleSubmit(async ({ time }) => {
    const timeSec = rule.parse(time);
    await secondLook.check({ date: race.date, km, timeSec }, async () => {
      if (await saveWithUndo(finishRace(records, race, timeSec), t('plans.result.saved')))
        onClose();
    });
  });
  return (
    <Sheet
      title={t('plans.raceDay.ask', { race: raceDistanceText(race.distance) })}
      onClose={onClose}
      actions={<Button label={t('common.save')} onPress={() => void save()} />}
    >
      <FormField
        control={control}
        name="time"
        label={t('plans.raceDay.time')}
        onSubmitEditing={() => void save()}
        {...finishTimeInput(race.distance)}
      />
      {secondLook.sheet}
    </Sheet>
  );
}
