import type { CivilDate } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Tile } from '@/components/ui';
import type { PlanPosition } from '@/domain/schedule/position';
import { daysBetween } from '@/domain/time/civil';
import { dateText } from '@/i18n/phrases/dates';

interface Props {
  position: PlanPosition;
  today: CivilDate;
}

/** The days to the race, and the week and phase of the plan. */
export function Countdown({ position, today }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { race, daysToRace, week, weeks } = position;
  if (!race) return null;
  const name = t(`common.race.${race.distance}`);
  const phase = t(`common.phase.${position.phase}`);
  const days = t('common.days', { count: Math.abs(daysBetween(today, race.date)) });
  const notToday = daysToRace ? days : t('today.countdown.ago', { days });
  const isOver = daysToRace === null;
  const unnumbered = isOver ? phase : t('today.countdown.weeks', { weeks });
  const note = week ? 'of' : isOver ? 'afterRace' : 'leadIn';
  return (
    <Row gap="md" align="stretch">
      <Tile
        label={daysToRace ? t('today.countdown.label', { race: name }) : name}
        value={daysToRace === 0 ? t('common.today') : notToday}
        note={dateText(race.date)}
      />
      <Tile
        label={t('today.countdown.plan')}
        value={week ? t('today.countdown.week', { week }) : unnumbered}
        note={t(`today.countdown.${note}`, { weeks, phase })}
      />
    </Row>
  );
}
