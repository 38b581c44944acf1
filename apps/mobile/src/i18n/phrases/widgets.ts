import type { DaySession, TrainingDay } from '@/domain/day/types';
import type { Units } from '@/domain/units/units';
import type { WidgetContent, WidgetEntry, WidgetRow } from '@/domain/widgets/content';
import type { DaySnapshot } from '@/domain/widgets/snapshots';
import { t } from '@/i18n';

import { dateText } from './dates';
import { joinWithDots, sessionTitle } from './day';
import { liftTitle } from './lifting';
import { distanceText } from './measures';
import { runName } from './running';

/** As many as the small widget has room for. */
const MAX_ROWS = 2;

type Countdown = Pick<WidgetContent, 'countdownFigure' | 'countdownCaption'>;
const NO_COUNTDOWN: Countdown = { countdownFigure: '', countdownCaption: '' };

function stateText({ status, adjustment, reliefs }: DaySession): string | false {
  if (status === 'done' || status === 'started') return t(`companions.widget.${status}`);
  if (adjustment === 'eased' || reliefs.length > 0) return t('companions.widget.eased');
  return adjustment === 'pushed' && t('companions.widget.pushed');
}

function rowOf(session: DaySession, units: Units): WidgetRow {
  if (session.kind === 'run') {
    const distance = distanceText(session.log?.run.km ?? session.run.km, units.distance);
    return {
      kind: 'run',
      title: runName(session.run),
      detail: joinWithDots(distance, stateText(session)),
    };
  }
  const sets =
    session.status === 'done' && session.log
      ? session.log.sets
      : session.sets.filter((set) => !set.optional);
  return {
    kind: 'lift',
    title: liftTitle(session.sets),
    detail: joinWithDots(t('today.session.sets', { count: sets.length }), stateText(session)),
  };
}

function countdownOf({ position }: TrainingDay): Countdown {
  const count = position?.daysToRace ?? null;
  if (!position?.race || count === null) return NO_COUNTDOWN;
  const { distance } = position.race;
  if (count === 0) {
    return {
      countdownFigure: t('common.today'),
      countdownCaption: t(`common.race.${distance}`),
    };
  }
  const race = t(`companions.widget.race.${distance}`);
  return {
    countdownFigure: String(count),
    countdownCaption: t('companions.widget.toRace', { count, race }),
  };
}

function contentOf(snapshot: DaySnapshot, units: Units): WidgetContent {
  if (snapshot.kind !== 'day') {
    const message = t(`companions.widget.${snapshot.kind}`);
    return { heading: t('companions.widget.name'), rows: [], message, ...NO_COUNTDOWN };
  }
  const sessions = snapshot.day.sessions.filter(({ status }) => status !== 'skipped');
  const count = sessions.length - MAX_ROWS;
  const more = count > 0 ? t('companions.widget.more', { count }) : '';
  return {
    // Android may turn the day over half an hour late, so the widget says which day it means.
    heading: dateText(snapshot.day.date),
    rows: sessions.slice(0, MAX_ROWS).map((session) => rowOf(session, units)),
    message: sessions.length ? more : t('companions.widget.restDay'),
    ...countdownOf(snapshot.day),
  };
}

export const widgetTimeline = (snapshots: readonly DaySnapshot[], units: Units): WidgetEntry[] =>
  snapshots.map((snapshot) => ({ from: snapshot.from, content: contentOf(snapshot, units) }));

export function morningReminderText(
  day: TrainingDay,
  units: Units,
): { title: string; body: string } {
  const toDo = day.sessions.filter(({ status }) => status === 'planned');
  const isRaceDay = day.position?.daysToRace === 0;
  return {
    title: t(isRaceDay ? 'companions.morning.raceDay' : 'companions.morning.title'),
    body: toDo
      .map((session) => joinWithDots(sessionTitle(session, units), stateText(session)))
      .join('\n'),
  };
}
