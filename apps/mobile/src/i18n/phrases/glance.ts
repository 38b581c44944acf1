import type { PrescribedSet, RunDetail } from '@rlt/records';

import { changesOf } from '@/domain/day/changes';
import { listedSets, liftMinutes } from '@/domain/day/liftSets';
import type { DaySession } from '@/domain/day/types';
import { byExercise } from '@/domain/lifting/sets';
import { runMinutes, type Paces } from '@/domain/running/paces';
import type { Units } from '@/domain/units/units';
import { t } from '@/i18n';

import { capitalized } from './capitalized';
import { joinWithDots, sessionSummary } from './day';
import { exerciseName, liftTitle, setLines, setText } from './lifting';
import { minutesText, weightText } from './measures';
import { isAtRacePace, runPaceText, runStepLines, runTitle } from './running';

/** What Today says under a session's title. */
export interface Glance {
  /** The run's main set, each main lift's top set, or what was done. */
  work: string[];
  notes: string[];
}

const MOST_LIFTS = 3;
/** A longer name leaves no room for its figures on the same line. */
const LONGEST_NAME = 24;

const hasLongName = (exercise: string): boolean => exerciseName(exercise).length > LONGEST_NAME;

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
function setsText(sets: PrescribedSet[], { weight }: Units): string {
  const [alike = '', ...more] = setLines(sets, weight);
  if (more.length === 0) return alike;
  const top = sets.reduce((best, set) => (set.kg >= best.kg ? set : best));
  return t('today.session.upTo', { set: setText(top, weight) });
}

/** A long name is left to the title, which begins with the first lift. */
function liftLines(sets: PrescribedSet[], units: Units): string[] {
  const lifts = byExercise(sets.filter(({ role }) => role === 'work'));
  const [first] = lifts;
  if (first && hasLongName(first[0])) return [capitalized(setsText(first[1], units))];
  return lifts
    .slice(0, MOST_LIFTS)
    .filter(([exercise]) => !hasLongName(exercise))
    .map(([exercise, own]) =>
      t('today.session.liftSets', { name: exerciseName(exercise), sets: setsText(own, units) }),
    );
}

function liftGlance(sets: PrescribedSet[], units: Units): Glance {
  const listed = listedSets(sets);
  const count = t('today.session.sets', { count: listed.length });
  return {
    work: liftLines(listed, units),
    notes: [joinWithDots(count, minutesText(liftMinutes(sets)))],
  };
}

/** What a lightened session was before. */
function beforeNotes(session: DaySession, units: Units): string[] {
  const changes = changesOf(session);
  const stopped = changes.filter((each) => each.kind === 'stopped');
  if (stopped.length > 0) return [t('today.adjustment.leftOut', { lifts: liftTitle(stopped) })];
  const [change] = changes;
  if (change?.kind === 'run') {
    return [t('today.adjustment.was', { before: runTitle(change.before, units) })];
  }
  if (change?.kind !== 'load') return [];
  const { exercise, beforeKg } = change;
  const words = { name: exerciseName(exercise), before: weightText(beforeKg, units.weight) };
  return [t(`today.adjustment.${hasLongName(exercise) ? 'was' : 'wasLoad'}`, words)];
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
