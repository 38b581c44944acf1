import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayLines } from '@/components/running/DayLines';
import { Button, Card, Column, Notice, Sheet, Txt } from '@/components/ui';
import type { BuildOutcome, BuildSuccess } from '@/domain/builder/enroll';
import { trainingDayOn } from '@/domain/day/day';
import { applyEdits, type RecordSet } from '@/domain/records/recordSet';
import { remainingTraining, type PlanChoices } from '@/domain/running/changePlan';
import { pacesFor } from '@/domain/running/paces';
import { datesIn, plusDays } from '@/domain/time/civil';
import { useUnits } from '@/hooks/useAthlete';
import { useDayContext } from '@/hooks/useDay';
import { buildProblemText } from '@/i18n/phrases/calendar';
import { choiceTexts, remainingTrainingText } from '@/i18n/phrases/plans';
import { mainPacesText } from '@/i18n/phrases/running';
import { workoutChanges } from '@/i18n/phrases/workouts';

import { NewLoads } from '../../workouts/NewLoads';
import { BuildNotices } from '../form/BuildNotices';
import { saveChange } from './saveChange';

export interface Proposal {
  choices: PlanChoices;
  outcome: BuildOutcome;
}

interface Props extends Proposal {
  current: PlanChoices;
  onClose: () => void;
  onSaved: () => void;
}

const CHOICES = ['race', 'running', 'lifting', 'days'] as const;

function Differences(
  props: Pick<Props, 'choices' | 'current'> & { built: BuildSuccess },
): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  // Held still, so that saving does not redraw the preview against the new plan.
  const [{ context, current }] = useState({ context: useDayContext(), current: props.current });
  const { built } = props;
  const { today } = context;
  const after = { ...context, records: applyEdits(context.records, built.edits) };
  const [was, now] = [choiceTexts(current, today), choiceTexts(props.choices, today)];
  const pacesText = (records: RecordSet): string => mainPacesText(pacesFor(records), units);
  const rows = [
    ...CHOICES.map((name) => ({
      label: t(`plans.change.${name}`),
      before: was[name],
      text: now[name],
    })),
    {
      label: t('plans.change.paces'),
      before: pacesText(context.records),
      text: pacesText(after.records),
    },
    ...(current.liftProgram === props.choices.liftProgram
      ? [
          {
            label: t('plans.change.workouts'),
            ...workoutChanges(current.liftProgram, current.preferences, props.choices.preferences),
          },
        ]
      : []),
    {
      label: t('plans.change.ahead'),
      before: remainingTrainingText(remainingTraining(context.records, today), units.distance),
      text: remainingTrainingText(remainingTraining(after.records, today), units.distance),
    },
  ].filter((row) => row.before !== row.text);
  const { kept, dropped } = built.moves;
  const days = datesIn({ from: today, to: plusDays(today, 6) }).map((date) =>
    trainingDayOn(after, date),
  );
  return (
    <>
      <BuildNotices built={built} unit={units.distance} />
      <Card>
        {rows.length === 0 && <Txt as="strong">{t('plans.change.nothing')}</Txt>}
        {rows.map(({ label, before, text }) => (
          <Column key={label} gap="none" role="group" aria-label={label}>
            <Txt as="label">{label}</Txt>
            <Txt as="strong">{text}</Txt>
            <Txt as="note">{t('plans.change.was', { before })}</Txt>
          </Column>
        ))}
        <Txt ink="muted">
          {[
            t('plans.change.history'),
            ...(kept ? [t('plans.change.movesKept', { count: kept })] : []),
            ...(dropped ? [t('plans.change.movesDropped', { count: dropped })] : []),
          ].join(' ')}
        </Txt>
      </Card>
      <NewLoads before={context} after={after} />
      <Card title={t('plans.change.coming')}>
        <DayLines days={days} today={today} units={units} />
      </Card>
    </>
  );
}

export function ChangePreview({
  choices,
  outcome,
  current,
  onClose,
  onSaved,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [saving, setSaving] = useState(false);

  async function apply(): Promise<void> {
    setSaving(true);
    if (await saveChange(choices, current)) onSaved();
    else setSaving(false);
  }

  const actions = (
    <>
      {outcome.ok && (
        <Button label={t('plans.change.apply')} busy={saving} onPress={() => void apply()} />
      )}
      <Button kind="outline" label={t('plans.change.keepEditing')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={t('plans.change.previewTitle')} onClose={onClose} actions={actions}>
      {outcome.ok ? (
        <Differences choices={choices} current={current} built={outcome} />
      ) : (
        <Notice tone="error" message={buildProblemText(outcome.problem)} />
      )}
    </Sheet>
  );
}
