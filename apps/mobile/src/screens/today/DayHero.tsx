import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Divider, Hero, Icon, Row, Txt, type Glyph } from '@/components/ui';
import { isOpen } from '@/domain/day/choices';
import { comingSessions } from '@/domain/day/day';
import { nextSession, stateOf } from '@/domain/day/state';
import type { DayContext, TrainingDay } from '@/domain/day/types';
import type { Paces } from '@/domain/running/paces';
import { enrollmentOn } from '@/domain/schedule/timeline';
import type { Units } from '@/domain/units/units';
import { comingText, stateWords, stretchText } from '@/i18n/phrases/dayState';

import { AdjustmentBar } from './AdjustmentBar';
import { heroAction } from './heroAction';
import { HeroRecovery } from './HeroRecovery';
import { HeroSession } from './HeroSession';

export interface DayProps {
  context: DayContext;
  day: TrainingDay;
  paces: Paces | null;
  units: Units;
}

function Aside({ glyph, text }: { glyph: Glyph; text: string }): ReactElement {
  return (
    <Row align="flex-start">
      <Icon glyph={glyph} size={16} ink="muted" />
      <Column grow>
        <Txt as="note" ink="body">
          {text}
        </Txt>
      </Column>
    </Row>
  );
}

/** How recovered the athlete is, what that changed, and what to do, in order. */
export function DayHero({ context, day, paces, units }: DayProps): ReactElement {
  const { t } = useTranslation();
  const state = stateOf(context.journal, day);
  const headline = state === 'training' ? null : stateWords(state, day);
  const { weekOne } = enrollmentOn(context.journal.Enrollment, day.date) ?? {};
  const stretch = stretchText(day, state, weekOne);
  const sessions = day.sessions.filter(({ cleared }) => !cleared);
  const ahead = nextSession(day) ? [] : comingSessions(context);
  const coming = comingText(ahead, day.date, units);
  const run = sessions.find(({ kind }) => kind === 'run');
  const liftFollows = run && sessions.some((each) => each.kind === 'lift' && isOpen(each));

  return (
    <Hero label={t('today.hero')} action={heroAction(day, state, ahead[0]?.date)}>
      {day.recovery && (
        <HeroRecovery recovery={day.recovery} today={day.date} hasWork={state === 'training'} />
      )}
      <Divider />
      <AdjustmentBar sessions={sessions} />
      {headline && (
        <Column gap="hair">
          <Txt as="banner" role="heading" aria-level={2}>
            {headline.title}
          </Txt>
          <Txt>{headline.note}</Txt>
        </Column>
      )}
      {sessions.map((session) => (
        <HeroSession key={session.id} session={session} paces={paces} units={units} />
      ))}
      {liftFollows && (
        <Aside glyph="time-outline" text={t(run.log ? 'today.orderAfterRun' : 'today.order')} />
      )}
      {coming && <Aside glyph="calendar-outline" text={coming} />}
      {stretch && <Aside glyph="information-circle-outline" text={stretch} />}
    </Hero>
  );
}
