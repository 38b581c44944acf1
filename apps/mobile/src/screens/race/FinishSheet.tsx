import type { Race } from '@rlt/records';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/forms/FormField';
import { Button, Sheet } from '@/components/ui';
import type { Saved } from '@/domain/records/recordSet';
import { finishRace, raceLogOf, resultOfRace } from '@/domain/running/results';
import { useRecords } from '@/hooks/useAthlete';
import { clockText } from '@/i18n/phrases/measures';
import { raceDistanceText } from '@/i18n/phrases/plans';
import { saveWithUndo } from '@/store/records';

import { finishTimeInput, finishTimeRule } from '../plans/form/finishTime';
import { resolverFor } from '../plans/form/resolver';

interface Props {
  race: Saved<Race>;
  onClose: () => void;
}

export function FinishSheet({ race, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const records = useRecords();
  const known = resultOfRace(records, race)?.timeSec ?? raceLogOf(records, race)?.run.durationSec;
  const rule = finishTimeRule(race.distance);
  const { control, handleSubmit } = useForm({
    defaultValues: { time: known ? clockText(known) : '' },
    resolver: resolverFor<{ time: string }>(() => ({ time: rule })),
  });
  const save = handleSubmit(async ({ time }) => {
    const edits = finishRace(records, race, rule.parse(time));
    if (await saveWithUndo(edits, t('plans.result.saved'))) onClose();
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
    </Sheet>
  );
}
