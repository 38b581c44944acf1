import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Hero, ProgressBar, Row, Txt } from '@/components/ui';
import type { PlannedVsDone, WeekTotalsData } from '@/domain/review/weekTotals';
import type { Units } from '@/domain/units/units';
import { joinWithDots } from '@/i18n/phrases/day';
import { distanceFigure, distanceText } from '@/i18n/phrases/measures';
import { extraText, weekVerdict } from '@/i18n/phrases/review';
import type { HueName } from '@/theme';

interface SportProps {
  label: string;
  figures: string;
  amount: PlannedVsDone;
  hue: HueName;
}

function Sport({ label, figures, amount, hue }: SportProps): ReactElement {
  const share = amount.planned > 0 ? amount.done / amount.planned : Math.sign(amount.done);
  return (
    <Column gap="xs" role="group" aria-label={label}>
      <Row spread wrap>
        <Txt as="strong">{label}</Txt>
        <Txt>{figures}</Txt>
      </Row>
      <ProgressBar label={label} share={share} hue={hue} />
    </Column>
  );
}

/** Planned against done, in both sports. */
export function WeekHero({
  totals,
  units,
}: {
  totals: WeekTotalsData;
  units: Units;
}): ReactElement {
  const { t } = useTranslation();
  const { sessions, runs, km, lifts, sets } = totals;
  const counted = (what: 'sessions' | 'runs' | 'lifts' | 'sets', amount: PlannedVsDone): string =>
    t(`today.review.${what}`, { done: amount.done, count: amount.planned });
  const distance = t('today.review.ofPlanned', {
    done: distanceFigure(km.done, units.distance),
    planned: distanceText(km.planned, units.distance),
  });
  return (
    <Hero label={t('today.review.summary')}>
      <Column gap="xs">
        <Txt as="banner">{counted('sessions', sessions)}</Txt>
        <Txt>{weekVerdict(totals)}</Txt>
      </Column>
      <Sport
        label={t('today.review.running')}
        figures={joinWithDots(counted('runs', runs), extraText(runs), distance)}
        amount={km}
        hue="blue"
      />
      <Sport
        label={t('today.review.lifting')}
        figures={joinWithDots(counted('lifts', lifts), extraText(lifts), counted('sets', sets))}
        amount={sets}
        hue="coral"
      />
    </Hero>
  );
}
