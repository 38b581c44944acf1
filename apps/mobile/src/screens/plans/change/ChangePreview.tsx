import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayLines } from '@/components/running/DayLines';
import { Button, Card, Column, Notice, Sheet, Txt } from '@/components/ui';
import type { BuildOutcome, Built } from '@/domain/builder/enroll';
import { dayOf } from '@/domain/day/day';
import { applyEdits } from '@/domain/journal/journal';
import { workAhead, type Choices } from '@/domain/running/change';
import { datesIn, plusDays } from '@/domain/time/civil';
import { useUnits } from '@/hooks/useAthlete';
import { useDayContext } from '@/hooks/useDay';
import { buildProblemText, buildWarningText } from '@/i18n/phrases/calendar';
import { choiceTexts, workAheadText } from '@/i18n/phrases/plans';

import { saveChange } from './saveChange';

export interface Proposal {
  choices: Choices;
  outcome: BuildOutcome;
}

interface Props extends Proposal {
  current: Choices;
  onClose: () => void;
  onSaved: () => void;
}

const CHOICES = ['race', 'running', 'lifting', 'days'] as const;

function Differences(props: Pick<Props, 'choices' | 'current'> & { built: Built }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  // Held still, so that saving does not redraw the preview against the new plan.
  const [{ context, current }] = useState({ context: useDayContext(), current: props.current });
  const { built } = props;
  const { today } = context;
  const after = { ...context, journal: applyEdits(context.journal, built.edits) };
  const [was, now] = [choiceTexts(current), choiceTexts(props.choices)];
  const rows = [
    ...CHOICES.map((name) => ({
      label: t(`plans.change.${name}`),
      before: was[name],
      text: now[name],
    })),
    {
      label: t('plans.change.ahead'),
      before: workAheadText(workAhead(context.journal, today), units.distance),
      text: workAheadText(workAhead(after.journal, today), units.distance),
    },
  ].filter((row) => row.before !== row.text);
  const { kept, dropped } = built.moves;
  const days = datesIn({ from: today, to: plusDays(today, 6) }).map((date) => dayOf(after, date));
  return (
    <>
      {built.warnings.map((warning) => (
        <Notice key={warning.date} tone="warning" message={buildWarningText(warning)} />
      ))}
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
