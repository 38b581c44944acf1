import type { Race } from '@rlt/records';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/forms/FormField';
import { Button, Sheet } from '@/components/ui';
import type { Saved } from '@/domain/journal/journal';
import { finishRace, loggedRaceSec, resultOfRace } from '@/domain/running/results';
import { useJournal } from '@/hooks/useAthlete';
import { clockText } from '@/i18n/phrases/measures';
import { raceWords } from '@/i18n/phrases/plans';
import { saveWithUndo } from '@/store/journal';

import { finishTimeInput, finishTimeRule } from '../plans/form/finishTime';
import { resolverFor } from '../plans/form/resolver';

interface Props {
  race: Saved<Race>;
  onClose: () => void;
}

export function FinishSheet({ race, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const journal = useJournal();
  const known = resultOfRace(journal, race)?.timeSec ?? loggedRaceSec(journal, race);
  const rule = finishTimeRule(race.distance);
  const { control, handleSubmit } = useForm({
    defaultValues: { time: known ? clockText(known) : '' },
    resolver: resolverFor<{ time: string }>(() => ({ time: rule })),
  });
  const save = handleSubmit(async ({ time }) => {
    const edits = finishRace(journal, race, rule.parse(time));
    if (await saveWithUndo(edits, t('plans.result.saved'))) onClose();
  });
  return (
    <Sheet
      title={t('plans.raceDay.ask', { race: raceWords(race.distance) })}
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
