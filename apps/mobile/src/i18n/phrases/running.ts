import type { RaceDistance, RunDetail, RunStep, Zone } from '@rlt/records';

import { racePaceOf, type Paces } from '@/domain/running/paces';
import { raceOfLength, stepKm, stepsOf, stepZone } from '@/domain/running/runs';
import { fromKm, roundTo, toKm, type DistanceUnit, type Units } from '@/domain/units/units';
import { t } from '@/i18n';

import { distanceText, paceFigure, paceText } from './measures';
import { tuneUpName } from './week';

const isRunWalk = (run: RunDetail): boolean => run.steps?.[0]?.kind === 'runWalk';

/** The kinds of run that have a name and a purpose beyond their type's. */
function kindOf(
  run: RunDetail,
):
  | 'timeTrial'
  | 'hills'
  | 'strides'
  | 'progression'
  | 'racePaceRun'
  | 'marathonPace'
  | 'fastFinish'
  | undefined {
  const fast = (run.steps ?? []).filter((step) => stepZone(step) > 2);
  const [first] = fast;
  if (run.timeTrial) return 'timeTrial';
  if (first?.kind === 'repeats') return first.drill;
  if (run.type === 'long') return first && 'fastFinish';
  if (run.type !== 'tempo') return undefined;
  if (fast.length > 1) return 'progression';
  if (first?.kind === 'steady' && first.racePace) return 'racePaceRun';
  return run.zone === 3 ? 'marathonPace' : undefined;
}

const raceIn = ({ type, km }: RunDetail): RaceDistance | undefined =>
  type === 'race' ? raceOfLength(km) : undefined;

/** "Tempo run". */
export function runName(run: RunDetail): string {
  const race = raceIn(run);
  if (race) return run.tuneUp ? tuneUpName(race) : t(`running.raceName.${race}`);
  const kind = kindOf(run);
  if (kind && kind !== 'strides' && kind !== 'fastFinish') return t(`running.${kind}`);
  if (isRunWalk(run) && run.type !== 'long') return t('running.runWalk');
  return t(`common.runType.${run.type}`);
}

/** "Tempo run · 10 km". A race's name gives its distance already. */
export const runTitle = (run: RunDetail, units: Units): string =>
  raceIn(run)
    ? runName(run)
    : t('running.title', { type: runName(run), distance: distanceText(run.km, units.distance) });

/** "5:56–6:38 /km". */
export function zonePaceText(zone: Zone, paces: Paces, { distance: unit }: Units): string {
  const { fast, slow } = paces.zones[zone];
  if (zone === 1) return t('running.slowerThan', { pace: paceText(fast, unit) });
  if (fast === slow) return paceText(fast, unit);
  return t('running.paceRange', { fast: paceFigure(fast, unit), slow: paceText(slow, unit) });
}

/** The pace; or the effort when there is none; or both when the pace is only rough. */
export function paceOrEffortText(zone: Zone, paces: Paces | null, units: Units): string {
  const effort = t(`running.effort.z${zone}`);
  if (!paces) return effort;
  const pace = zonePaceText(zone, paces, units);
  return paces.rough ? t('running.paceWithEffort', { pace, effort }) : pace;
}

/** "Zone 4 · 5:06 /km", or "Race pace · 5:27 /km". */
export function zoneText(run: RunDetail, paces: Paces | null, units: Units): string {
  const pace = runPaceText(run, paces, units);
  return t(isAtRacePace(run) ? 'running.racePaceLine' : 'running.zoneLine', {
    zone: run.zone,
    pace,
  });
}

export function racePaceText(run: RunDetail, paces: Paces | null, units: Units): string {
  const pace = racePaceOf(run, paces);
  return pace ? paceText(pace, units.distance) : t('running.raceEffort');
}

/** The pace of a run's main part. Hills and a time trial go by effort. */
export function runPaceText(run: RunDetail, paces: Paces | null, units: Units): string {
  const kind = kindOf(run);
  if (kind === 'hills' || kind === 'timeTrial') return t(`running.effort.${kind}`);
  return isAtRacePace(run)
    ? racePaceText(run, paces, units)
    : paceOrEffortText(run.zone, paces, units);
}

export const isAtRacePace = ({ type, zone, steps }: RunDetail): boolean =>
  type === 'race' ||
  (zone > 2 && !!steps?.some((step) => step.kind !== 'runWalk' && step.racePace));

/** "Easy 5:56–6:38 /km · Threshold 5:06 /km". */
export const mainPacesText = (paces: Paces | null, units: Units): string =>
  paces
    ? t('running.mainPaces', {
        easy: zonePaceText(2, paces, units),
        threshold: zonePaceText(4, paces, units),
      })
    : t('running.byEffort');

const FUEL_MINUTES = { from: 90, most: 150 };

/** What to take on a long run or in a race, once it is long enough to need it. */
export function fuelText({ type }: RunDetail, minutes: number): string {
  if ((type !== 'long' && type !== 'race') || minutes <= FUEL_MINUTES.from) return '';
  return t(
    'running.fuel',
    minutes > FUEL_MINUTES.most ? { from: 60, to: 90 } : { from: 30, to: 60 },
  );
}

const shortDurationText = (seconds: number): string =>
  seconds % 60 ? t('running.seconds', { seconds }) : t('common.minutes', { minutes: seconds / 60 });

/** Repeats and time trials are track distances in either unit; four laps count as a mile. */
export function trackDistanceText(km: number, unit: DistanceUnit): string {
  const whole = unit === 'mi' ? km === 1.6 : km >= 1;
  return whole ? distanceText(km, unit) : t('running.metres', { metres: Math.round(km * 1000) });
}

function stepText(step: RunStep, run: RunDetail, paces: Paces | null, units: Units): string {
  const inWords = step.kind === 'repeats' ? trackDistanceText : distanceText;
  const distance = inWords(step.km, units.distance);
  if (step.kind === 'runWalk') {
    const spells = { run: shortDurationText(step.runSec), walk: shortDurationText(step.walkSec) };
    return t('running.step.runWalk', { distance, ...spells });
  }
  // Before strides, the easy part is the run itself, so it shows its pace.
  if (step.zone === 2 && !(paces && kindOf(run) === 'strides'))
    return t('running.step.easy', { distance });

  if (step.kind === 'repeats' && step.drill) {
    return t(`running.step.${step.drill}`, { count: step.count, distance });
  }
  if (step.kind === 'steady' && step.zone === 5) {
    return t('running.step.timeTrial', { distance: trackDistanceText(step.km, units.distance) });
  }

  const effort = t(step.racePace ? 'running.effort.race' : `running.effort.z${step.zone}`);
  const pace = step.racePace
    ? paces?.race && paceText(paces.race, units.distance)
    : paces && zonePaceText(step.zone, paces, units);
  const piece = pace
    ? t(`running.step.${paces?.rough ? 'atPaceAndEffort' : 'atPace'}`, { distance, pace, effort })
    : t('running.step.byEffort', { distance, effort });
  if (step.kind === 'steady') return piece;
  return t('running.step.repeats', {
    count: step.count,
    piece,
    jog: shortDurationText(step.jogSec),
  });
}

/** The last easy step takes up the rounding, so that the steps add up to the run in miles too. */
function stepsAsShown(run: RunDetail, { distance: unit }: Units): RunStep[] {
  const steps = stepsOf(run);
  const shown = (km: number): number => roundTo(fromKm(km, unit), 0.1);
  const last = steps.findLastIndex((step) => step.kind === 'steady' && step.zone === 2);
  const others = steps.reduce((sum, step, i) => sum + (i === last ? 0 : shown(stepKm(step))), 0);
  return steps.map((step, i) =>
    i === last ? { ...step, km: toKm(shown(run.km) - others, unit) } : step,
  );
}

export interface StepLine {
  label: string;
  text: string;
  zone: Zone;
  /** Its share of the run's distance. */
  share: number;
  repeats: number;
}

const STEP_LABELS = [
  ['repeat'],
  ['start', 'finish'],
  ['warmUp', 'work', 'coolDown'],
  ['warmUp', 'build', 'finish', 'coolDown'],
] as const satisfies string[][];

export function runStepLines(run: RunDetail, paces: Paces | null, units: Units): StepLine[] {
  return stepsAsShown(run, units).map((step, index, { length }) => ({
    label: t(`running.step.${STEP_LABELS[length - 1]?.[index] ?? 'work'}`),
    text: stepText(step, run, paces, units),
    zone: stepZone(step),
    share: stepKm(step) / run.km,
    repeats: step.kind === 'repeats' ? step.count : 1,
  }));
}

/** "2 km easy, 5 × 1 km at 4:42 /km with 2 min jog, 2 km easy". */
export function runStepsText(run: RunDetail, paces: Paces | null, units: Units): string {
  if (run.type === 'race') {
    const distance = distanceText(run.km, units.distance);
    return t('running.step.atPace', { distance, pace: racePaceText(run, paces, units) });
  }
  return runStepLines(run, paces, units)
    .map((line) => line.text)
    .join(', ');
}

export function runPurposeText(run: RunDetail): string {
  if (isRunWalk(run)) return t('running.purpose.runWalk');
  return t(`running.purpose.${kindOf(run) ?? run.type}`);
}
