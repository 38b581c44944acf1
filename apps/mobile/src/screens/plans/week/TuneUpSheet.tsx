import { civilDate, type TuneUp } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, Labelled, SegmentedButtons } from '@/components/ui';
import type { WeekProblem } from '@/domain/builder/outcome';
import type { DateSpan } from '@/domain/time/civil';
import { weekProblemText } from '@/i18n/phrases/week';

import { ItemSheet, type ItemProps } from './ItemSheet';

const DISTANCES = ['5K', '10K', 'HM'] as const;

interface Props extends ItemProps<TuneUp> {
  span: DateSpan;
  problemWith: (tuneUp: TuneUp) => WeekProblem | null;
}

export function TuneUpSheet(props: Props): ReactElement {
  const { t } = useTranslation();
  const { span, problemWith, onKeep } = props;
  const [tuneUp, setTuneUp] = useState(props.item);
  const isDate = civilDate.safeParse(tuneUp.date).success && tuneUp.date >= span.from;
  const problem = isDate && problemWith(tuneUp);
  const error = problem ? weekProblemText(problem) : isDate ? undefined : t('week.tuneUp.notADate');
  const label = t('week.tuneUp.distance');
  return (
    <ItemSheet
      {...props}
      title={t('week.tuneUp.edit')}
      onDone={error ? undefined : () => onKeep(tuneUp)}
    >
      <Labelled label={label}>
        <SegmentedButtons
          label={label}
          options={DISTANCES.map((value) => ({ value, label: t(`week.tuneUp.short.${value}`) }))}
          value={tuneUp.distance}
          onChange={(distance) => setTuneUp({ ...tuneUp, distance })}
        />
      </Labelled>
      <DateField
        label={t('week.tuneUp.date')}
        value={tuneUp.date}
        min={span.from}
        max={span.to}
        error={error}
        onChange={(date) => setTuneUp({ ...tuneUp, date })}
      />
    </ItemSheet>
  );
}
