import type { SessionLog } from '@rlt/records';

import { changesOf } from '@/domain/day/changes';
import { liftMinutes, listedSets, topSetOf } from '@/domain/day/liftSets';
import type { DayLift, DaySession } from '@/domain/day/types';
import { runMinutes, type Paces } from '@/domain/running/paces';
import { isHardRun, isRace } from '@/domain/schedule/sessionSpec';
import type { Units } from '@/domain/units/units';
import { t } from '@/i18n';

import { exerciseName, liftTitle, setText } from './lifting';
import { clockText, distanceText, minutesText, paceText, weightText } from './measures';
import { runName, runTitle, zoneText } from './running';

export const joinWithDots = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** "Easy run · 7 km", or "Squat and bench". */
export const sessionTitle = (session: DaySession, units: Units): string =>
  session.kind === 'run' ? runTitle(session.run, units) : liftTitle(session.sets);

/** The session as it was planned, without its figures: "Tempo run". */
export const sessionName = (session: DaySession): string =>
  session.kind === 'run' ? runName(session.planned.detail) : liftTitle(session.prescribed);

export const extraTitle = ({ kind }: SessionLog): string =>
  t(kind === 'run' ? 'today.session.extraRun' : 'today.session.extraLift');

/** "8 km in 40:00 · 5:00 /km", or "12 sets". */
export function logSummary(log: SessionLog, units: Units): string {
  if (log.kind === 'lift') return t('today.session.sets', { count: log.sets.length });
  const { km, durationSec } = log.run;
  return joinWithDots(
    t('today.session.ranIn', {
      distance: distanceText(km, units.distance),
      time: clockText(durationSec),
    }),
    km > 0 && paceText(durationSec / km, units.distance),
  );
}

function liftSummary({ sets }: DayLift, units: Units): string {
  const top = topSetOf(sets);
  return joinWithDots(
    top && t('today.session.topSet', { set: setText(top, units.weight) }),
    t('today.session.sets', { count: listedSets(sets).length }),
    minutesText(liftMinutes(sets)),
  );
}

/** One line under the title: what is asked, or what was done. With `paces`, a run has its pace. */
export function sessionSummary(
  session: DaySession,
  units: Units,
  paces: Paces | null = null,
): string {
  if (session.cleared) return t(`today.cleared.${session.cleared}`);
  if (session.kind === 'lift' && session.log?.inProgress) {
    const done = session.log.sets.length;
    return t('today.session.progress', { done, count: Math.max(done, session.sets.length) });
  }
  if (session.log) return logSummary(session.log, units);
  if (session.kind === 'lift') return liftSummary(session, units);
  const { run } = session;
  if (run.type === 'race') return zoneText(run, paces, units);
  return joinWithDots(zoneText(run, paces, units), minutesText(runMinutes(run, paces)));
}

export interface ChangeLine {
  label: string;
  before: string;
  after: string;
}

/** Before and after, for each way in which a session differs from its prescription. */
export function changeLines(session: DaySession, units: Units): ChangeLine[] {
  const none = t('today.session.none');
  return changesOf(session).map((change) => {
    switch (change.kind) {
      case 'run':
        return {
          label: t('today.session.run'),
          before: runTitle(change.before, units),
          after: runTitle(change.after, units),
        };
      case 'load':
        return {
          label: exerciseName(change.exercise),
          before: weightText(change.beforeKg, units.weight),
          after: weightText(change.afterKg, units.weight),
        };
      case 'stopped':
        return {
          label: exerciseName(change.exercise),
          before: weightText(change.beforeKg, units.weight),
          after: t('today.offer.cleared'),
        };
      case 'accessories':
        return {
          label: t('today.session.accessories'),
          before: t('today.session.sets', { count: change.before }),
          after: change.after ? t('today.session.sets', { count: change.after }) : none,
        };
      case 'topSet':
        return {
          label: t('today.session.extraSet'),
          before: none,
          after: setText(change.set, units.weight),
        };
    }
  });
}

/** The key of each reason that a session is lighter, apart from its recovery adjustment. */
export function reliefKeys(
  session: DaySession,
): (DaySession['reliefs'][number] | 'injured' | 'slump' | 'keptShort')[] {
  const { cause, reliefs } = session;
  const isLong = session.kind === 'run' && session.planned.detail.type === 'long';
  const keys = reliefs.map((relief) => {
    if (relief === 'capped' && !isLong) return 'keptShort';
    return relief === (cause === 'slump' ? 'ramp' : 'ill') ? (cause ?? relief) : relief;
  });
  const isSpared = cause === 'injured' && !session.cleared && keys.length === 0;
  return isSpared ? ['injured'] : keys;
}

function easedText(session: DaySession): string {
  const day = t(session.byFeel ? 'today.why.drained' : 'today.why.red');
  if (session.kind === 'lift') return t('today.why.easedLift', { day });
  return t(isHardRun(session.run) ? 'today.why.shorter' : 'today.why.easedRun', { day });
}

/** For a warning about a key run: says that it was eased to an easy one. Empty if it was not. */
export function easedAwayText(session: DaySession | undefined): string {
  if (session?.kind !== 'run' || !isHardRun(session.planned.detail) || isHardRun(session.run))
    return '';
  return t(session.log ? 'today.why.wasEasedAway' : 'today.why.easedAway');
}

/** Why a session differs from its prescription, or why it does not. */
export function reasonsText(session: DaySession): string {
  const { adjustment, suggested } = session;
  if (isRace(session.planned) && session.cause) {
    return session.cause === 'injured' && !session.log ? t('today.why.raceInjured') : '';
  }
  return [
    adjustment === 'eased' && easedText(session),
    adjustment === 'pushed' && t('today.why.pushed'),
    adjustment !== suggested && t('today.why.undone'),
    ...reliefKeys(session).map((relief) => t(`today.why.${relief}`)),
  ]
    .filter(Boolean)
    .join(' ');
}
