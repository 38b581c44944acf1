import { MAIN_LIFTS, type CivilDate, type MainLift } from '@rlt/records';

import { EMPTY_RECORDS } from '@/domain/records/recordSet';
import { DEFAULT_PROGRAM } from '@/domain/lifting/programs';
import { liftsPerWeekOf } from '@/domain/lifting/rotation';
import { longRunDayOf } from '@/domain/running/changePlan';
import { readNumber } from '@/domain/units/parseInput';
import { toKg, toKm, type Units } from '@/domain/units/units';
import { distanceFigure, weightFigure } from '@/i18n/phrases/measures';

import { suggestedRaceDate, type GoalAnswers } from '../plans/form/answers';
import { ownWeekOf } from '../plans/week/ownWeekAnswers';
import {
  cmFromFeet,
  cmText,
  feetAndInches,
  profileAnswersOf,
  type ProfileAnswers,
} from './profile';

export interface SignUpAnswers extends GoalAnswers, ProfileAnswers {
  /** Each lift's best set; with one rep it is a 1RM. */
  loads: Record<MainLift, string>;
  reps: Record<MainLift, string>;
}

/** Light enough for someone new to the barbell. */
const STARTING_LOADS = {
  kg: { squat: '50', bench: '40', deadlift: '60', press: '30' },
  lb: { squat: '115', bench: '85', deadlift: '135', press: '65' },
};

const USUAL_RUNNING = {
  km: { weeklyDistance: '25', longestRun: '10' },
  mi: { weeklyDistance: '15', longestRun: '6' },
};

export const byLift = <Value>(value: (lift: MainLift) => Value): Record<MainLift, Value> =>
  Object.fromEntries(MAIN_LIFTS.map((lift) => [lift, value(lift)])) as Record<MainLift, Value>;

export function firstAnswers(units: Units, today: CivilDate): SignUpAnswers {
  return {
    ...profileAnswersOf(units),
    noRace: false,
    distance: 'HM',
    raceDate: suggestedRaceDate('HM', { records: EMPTY_RECORDS, today }),
    targetTime: '',
    resultDistance: '5K',
    resultTime: '',
    ...USUAL_RUNNING[units.distance],
    planId: '',
    runs: 0,
    peakWish: 'usual',
    longRunDay: longRunDayOf({}),
    daysOff: [],
    ...ownWeekOf(),
    program: DEFAULT_PROGRAM,
    liftsPerWeek: liftsPerWeekOf(DEFAULT_PROGRAM),
    lifting: {},
    loads: STARTING_LOADS[units.weight],
    reps: byLift(() => '1'),
  };
}

/** Text that is no number is left as it was typed. */
function converted(text: string, convert: (value: number) => string): string {
  const value = readNumber(text);
  return value === null ? text : convert(value);
}

function inWeightUnit(answers: SignUpAnswers, to: Units['weight']): Partial<SignUpAnswers> {
  const from = answers.units.weight;
  const weight = (text: string): string =>
    converted(text, (value) => weightFigure(toKg(value, from), to));
  const load = (lift: MainLift): string =>
    answers.loads[lift] === STARTING_LOADS[from][lift]
      ? STARTING_LOADS[to][lift]
      : weight(answers.loads[lift]);
  return { weight: weight(answers.weight), loads: byLift(load) };
}

function inDistanceUnit(answers: SignUpAnswers, to: Units['distance']): Partial<SignUpAnswers> {
  const from = answers.units.distance;
  const distance = (name: 'weeklyDistance' | 'longestRun'): string =>
    answers[name] === USUAL_RUNNING[from][name]
      ? USUAL_RUNNING[to][name]
      : converted(answers[name], (value) => distanceFigure(toKm(value, from), to));

  const cm = to === 'km' ? cmFromFeet(answers) : readNumber(answers.heightCm);
  const typedCm = readNumber(answers.heightCm);
  // Back in centimetres, a height whose feet were left alone is the one that was first typed.
  const isUnedited = typedCm !== null && cmFromFeet(feetAndInches(typedCm)) === cm;
  return {
    weeklyDistance: distance('weeklyDistance'),
    longestRun: distance('longestRun'),
    ...(cm !== null && to === 'mi' && feetAndInches(cm)),
    ...(cm !== null && to === 'km' && !isUnedited && { heightCm: cmText(cm) }),
  };
}

/** The same answers in other units. A default that was left alone stays a round number. */
export const inUnits = (answers: SignUpAnswers, units: Units): SignUpAnswers => ({
  ...answers,
  ...(units.weight !== answers.units.weight && inWeightUnit(answers, units.weight)),
  ...(units.distance !== answers.units.distance && inDistanceUnit(answers, units.distance)),
  units,
});
