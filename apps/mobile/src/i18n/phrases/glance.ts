import type { PrescribedSet, RunDetail } from '@rlt/records';

import { listedSets, liftMinutes } from '@/domain/day/liftSets';
import type { DaySession } from '@/domain/day/types';
import { byExercise } from '@/domain/lifting/sets';
import { runMinutes, type Paces } from '@/domain/running/paces';
import type { Units } from '@/domain/units/units';
import { t } from '@/i18n';

import { capitalized } from './capitalized';
import { changeLines, joinWithDots, reliefKeys, sessionSummary } from './day';
import { exerciseName, setLines, setText } from './lifting';
import { minutesText } from './measures';
import { isAtRacePace, runPaceText, runStepLines } from './running';

/** What Today says under a session's title. */
export interface Glance {
  /** The run's main set, each main lift's top set, or what was done. */
  work: string[];
  notes: string[];
}

const MOST_LIFTS = 3;

function runGlance(run: RunDetail, units: Units, paces: Paces | null): Glance {
  const steps = run.steps?.length ? runStepLines(run, paces, units).map(({ text }) => text) : [];
  // Three steps or more have a warm-up and a cool-down around them.
  const mainSet = steps.length > 2 ? steps.slice(1, -1) : steps;
  const zone = isAtRacePace(run) ? t('running.racePace') : t('running.zoneNumber', { ...run });
  // With no paces, a time would be a guess at how fast this athlete runs.
  const hasTime = paces && run.type !== 'race';
  return {
    work: mainSet.length > 0 ? mainSet : [capitalized(runPaceText(run, paces, units))],
    notes: [joinWithDots(zone, hasTime && minutesText(runMinutes(run, paces)))],
  };
}

/** Sets that are all alike are given whole, and sets that build by their heaviest. */
function liftLine(exercise: string, sets: PrescribedSet[], { weight }: Units): string {
  const name = exerciseName(exercise);
  const [alike, ...more] = setLines(sets, weight);
  if (more.length === 0) return t('today.session.liftSets', { name, sets: alike });
  const top = sets.reduce((best, set) => (set.kg >= best.kg ? set : best));
  return t('today.session.liftUpTo', { name, set: setText(top, weight) });
}

function liftGlance(sets: PrescribedSet[], units: Units): Glance {
  const listed = listedSets(sets);
  const count = t('today.session.sets', { count: listed.length });
  return {
    work: byExercise(listed.filter(({ role }) => role === 'work'))
      .slice(0, MOST_LIFTS)
      .map(([exercise, own]) => liftLine(exercise, own, units)),
    notes: [joinWithDots(count, minutesText(liftMinutes(sets)))],
  };
}

/** What a lightened session was before. */
function beforeNotes(session: DaySession, units: Units): string[] {
  const isLighter = session.adjustment === 'eased' || reliefKeys(session).length > 0;
  const [change] = isLighter ? changeLines(session, units) : [];
  const key = session.kind === 'run' ? 'today.adjustment.was' : 'today.adjustment.wasLoad';
  return change ? [t(key, { ...change })] : [];
}

export function glanceAt(session: DaySession, units: Units, paces: Paces | null): Glance {
  if (session.cleared) return { work: [], notes: [sessionSummary(session, units)] };
  if (session.log) {
    const done = session.status === 'done' && t('today.tag.done');
    return { work: [joinWithDots(done, sessionSummary(session, units))], notes: [] };
  }
  const { work, notes } =
    session.kind === 'run' ? runGlance(session.run, units, paces) : liftGlance(session.sets, units);
  return { work, notes: [...notes, ...beforeNotes(session, units)] };
}
