import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Divider, Hero, Icon, Row, Txt, type IconId } from '@/components/ui';
import { isChangeable } from '@/domain/day/choices';
import { upcomingSessions } from '@/domain/day/day';
import { nextSession, dayStateOf } from '@/domain/day/state';
import type { DayContext, TrainingDay } from '@/domain/day/types';
import type { Paces } from '@/domain/running/paces';
import { enrollmentOn } from '@/domain/schedule/timeline';
import type { Units } from '@/domain/units/units';
import { upcomingText, dayStateText, dayNoticeText } from '@/i18n/phrases/dayState';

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

function Aside({ icon, text }: { icon: IconId; text: string }): ReactElement {
  return (
    <Row align="flex-start">
      <Icon icon={icon} size={16} ink="muted" />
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
  const state = dayStateOf(context.records, day);
  const headline = state === 'training' ? null : dayStateText(state, day);
  const { weekOne } = enrollmentOn(context.records.Enrollment, day.date) ?? {};
  const notice = dayNoticeText(day, state, weekOne);
  const sessions = day.sessions.filter(({ cleared }) => !cleared);
  const ahead = nextSession(day) ? [] : upcomingSessions(context);
  const coming = upcomingText(ahead, day.date, units);
  const run = sessions.find(({ kind }) => kind === 'run');
  const liftFollows = run && sessions.some((each) => each.kind === 'lift' && isChangeable(each));

  return (
    <Hero label={t('today.hero')} action={heroAction(day, state, ahead[0]?.date)}>
      {day.recovery && (
        <HeroRecovery recovery={day.recovery} today={day.date} hasWork={state === 'training'} />
      )}
      <Divider />
      <AdjustmentBar sessions={sessions} />
      {headline && (
        <Column gap="xs">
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
        <Aside icon="time-outline" text={t(run.log ? 'today.orderAfterRun' : 'today.order')} />
      )}
      {coming && <Aside icon="calendar-outline" text={coming} />}
      {notice && <Aside icon="information-circle-outline" text={notice} />}
    </Hero>
  );
}
