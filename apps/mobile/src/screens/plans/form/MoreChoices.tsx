import { LIMITS } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Labelled, ListRow, Picker, SegmentedButtons } from '@/components/ui';
import { joinWithDots } from '@/i18n/phrases/day';
import { ownWeekText } from '@/i18n/phrases/week';

import { OwnWeekFields } from '../week/OwnWeekFields';
import { useGoalAnswers, type FormContext, type GoalAnswers } from './answers';
import { weekErrors } from './goalRules';
import { PlanLengthField } from './PlanChooser';

const { min, max } = LIMITS.runsPerWeek;
const RUNS = Array.from({ length: max - min + 1 }, (_, index) => min + index);
const WISHES = ['gentler', 'usual', 'bigger'] as const;

/** The choices that most people leave alone, behind one row. It opens by itself to show an error. */
export function MoreChoices({
  hasNoRow = false,
  ...formContext
}: FormContext & { hasNoRow?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<GoalAnswers>();
  const { field: runs } = useController({ control, name: 'runs' });
  const { field: peak } = useController({ control, name: 'peakWish' });
  const answers = useGoalAnswers();
  const errors = weekErrors(answers, formContext);
  const [open, setOpen] = useState(hasNoRow);
  const runsText = (count: number): string =>
    count ? t('plans.runsAWeek', { count }) : t('plans.more.auto');
  const chosen = joinWithDots(
    ownWeekText(answers, formContext.today),
    runs.value > 0 && runsText(runs.value),
    peak.value !== 'usual' && t(`plans.more.peakNote.${peak.value}`),
  );
  return (
    <>
      {!hasNoRow && (
        <Card>
          <ListRow
            icon="options-outline"
            hue="grey"
            title={t('plans.more.title')}
            note={chosen || t('week.summary.none')}
            onPress={() => setOpen(!open)}
          />
        </Card>
      )}
      {(open || !!errors.runs || !!errors.fixedRuns) && (
        <>
          <OwnWeekFields {...formContext} error={errors.fixedRuns} />
          {!hasNoRow && <PlanLengthField {...formContext} />}
          <Picker
            label={t('plans.more.runs')}
            options={[0, ...RUNS].map((count) => ({
              value: String(count),
              label: runsText(count),
            }))}
            value={String(runs.value)}
            error={errors.runs}
            onChange={(value) => runs.onChange(Number(value))}
          />
          <Labelled label={t('plans.more.peak')}>
            <SegmentedButtons
              label={t('plans.more.peak')}
              options={WISHES.map((value) => ({ value, label: t(`plans.more.wish.${value}`) }))}
              value={peak.value}
              onChange={peak.onChange}
            />
          </Labelled>
        </>
      )}
    </>
  );
}
