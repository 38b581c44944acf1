import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Divider, Hero, IconBadge, Txt } from '@/components/ui';
import { isChangeable } from '@/domain/day/choices';
import { upcomingSessions } from '@/domain/day/day';
import { nextSession, dayStateOf } from '@/domain/day/state';
import type { DayContext, TrainingDay } from '@/domain/day/types';
import type { Paces } from '@/domain/running/paces';
import { enrollmentOn } from '@/domain/schedule/timeline';
import type { Units } from '@/domain/units/units';
import { extraTitle, logSummary } from '@/i18n/phrases/day';
import { upcomingText, dayStateText, dayNoticeText } from '@/i18n/phrases/dayState';

import { useMoveSheets } from '../day/useMoveSheets';
import { AdjustmentBar } from './AdjustmentBar';
import { heroAction } from './heroAction';
import { HeroAside } from './HeroAside';
import { HeroRecovery } from './HeroRecovery';
import { HeroRow } from './HeroRow';
import { HeroSession } from './HeroSession';
import { openLog } from './routes';

export interface DayProps {
  context: DayContext;
  day: TrainingDay;
  paces: Paces | null;
  units: Units;
}

/** How recovered the athlete is, what that changed, and what to do, in order. */
export function DayHero(props: DayProps): ReactElement {
  const { context, day, units } = props;
  const { t } = useTranslation();
  const [moveSheets, moveHandlers] = useMoveSheets();
  const { sessions, extraLogs } = day;
  const state = dayStateOf(context.records, day);
  const headline = state === 'training' ? null : dayStateText(state, day);
  const { weekOne } = enrollmentOn(context.records.Enrollment, day.date) ?? {};
  const notice = dayNoticeText(day, state, weekOne);
  const ahead = nextSession(day) ? [] : upcomingSessions(context);
  const coming = upcomingText(ahead, day.date, units);
  const run = sessions.find(({ kind, cleared }) => kind === 'run' && !cleared);
  const liftFollows = run && sessions.some((each) => each.kind === 'lift' && isChangeable(each));

  return (
    <Hero label={t('today.hero')} action={heroAction(day, state, ahead[0]?.date)}>
      <HeroRecovery today={day.date} hasWork={state === 'training'} />
      <AdjustmentBar sessions={sessions} />
      <Divider />
      {headline && (
        <Column gap="xs">
          <Txt as="banner" role="heading" aria-level={2}>
            {headline.title}
          </Txt>
          <Txt>{headline.note}</Txt>
        </Column>
      )}
      {sessions.map((session) => (
        <HeroSession key={session.id} {...props} session={session} moves={moveHandlers} />
      ))}
      {extraLogs.map((log) => (
        <HeroRow
          key={log.id}
          badge={<IconBadge icon="checkmark" hue="green" />}
          onPress={() => openLog(log)}
        >
          <Txt as="lead">{extraTitle(log)}</Txt>
          <Txt as="strong" ink="body">
            {logSummary(log, units)}
          </Txt>
        </HeroRow>
      ))}
      {liftFollows && (
        <HeroAside icon="time-outline" text={t(run.log ? 'today.orderAfterRun' : 'today.order')} />
      )}
      {coming && <HeroAside icon="calendar-outline" text={coming} />}
      {notice && <HeroAside icon="information-circle-outline" text={notice} />}
      {moveSheets}
    </Hero>
  );
}
