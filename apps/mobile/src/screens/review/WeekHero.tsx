import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Hero, Progress, Row, Txt } from '@/components/ui';
import type { Amount, WeekTally } from '@/domain/review/tally';
import type { Units } from '@/domain/units/units';
import { dotted } from '@/i18n/phrases/day';
import { distanceFigure, distanceText } from '@/i18n/phrases/measures';
import { extraText, weekVerdict } from '@/i18n/phrases/review';
import type { HueName } from '@/theme';

interface SportProps {
  label: string;
  figures: string;
  amount: Amount;
  hue: HueName;
}

function Sport({ label, figures, amount, hue }: SportProps): ReactElement {
  const share = amount.planned > 0 ? amount.done / amount.planned : Math.sign(amount.done);
  return (
    <Column gap="hair" role="group" aria-label={label}>
      <Row spread wrap>
        <Txt as="strong">{label}</Txt>
        <Txt>{figures}</Txt>
      </Row>
      <Progress label={label} share={share} hue={hue} />
    </Column>
  );
}

/** Planned against done, in both sports. */
export function WeekHero({ tally, units }: { tally: WeekTally; units: Units }): ReactElement {
  const { t } = useTranslation();
  const { sessions, runs, km, lifts, sets } = tally;
  const counted = (what: 'sessions' | 'runs' | 'lifts' | 'sets', amount: Amount): string =>
    t(`today.review.${what}`, { done: amount.done, count: amount.planned });
  const distance = t('today.review.ofPlanned', {
    done: distanceFigure(km.done, units.distance),
    planned: distanceText(km.planned, units.distance),
  });
  return (
    <Hero label={t('today.review.summary')}>
      <Column gap="hair">
        <Txt as="banner">{counted('sessions', sessions)}</Txt>
        <Txt>{weekVerdict(tally)}</Txt>
      </Column>
      <Sport
        label={t('today.review.running')}
        figures={dotted(counted('runs', runs), extraText(runs), distance)}
        amount={km}
        hue="blue"
      />
      <Sport
        label={t('today.review.lifting')}
        figures={dotted(counted('lifts', lifts), extraText(lifts), counted('sets', sets))}
        amount={sets}
        hue="coral"
      />
    </Hero>
  );
}
