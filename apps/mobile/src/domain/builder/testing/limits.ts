import type { CivilDate, RunDetail } from '@rlt/records';

import { stepKm, stepsOf, stepZone, totalKm } from '../../running/runs';
import type { DatedSession } from '../../schedule/sessionSpec';
import { daysBetween, mondayOf, plusDays } from '../../time/civil';

export interface Runner {
  today: CivilDate;
  race?: { distance: '5K' | '10K' | 'HM' | 'M'; date: CivilDate };
  weeklyKm: number;
  longestKm: number;
  runsPerWeek?: number;
  peak?: 'gentler' | 'bigger';
  /** The athlete was told that the plan starts under their week. */
  startsLow: boolean;
  /** The Monday on which the taper starts, or after the last week. */
  taperStart: CivilDate;
}

type Run = RunDetail & { date: CivilDate };

const NEEDS_KM = { '5K': 18, '10K': 25, HM: 40, M: 60 };
const SLACK = 1e-6;

const isHard = ({ type }: Run): boolean => type === 'tempo' || type === 'interval';
const mainSet = (run: Run): string =>
  JSON.stringify(stepsOf(run).filter((step) => stepZone(step) > 2));
const kmInZone = (run: Run, zone: number): number =>
  stepsOf(run).reduce((km, step) => km + (stepZone(step) === zone ? stepKm(step) : 0), 0);

function runFaults(runs: readonly Run[], { today, longestKm }: Runner): string[] {
  const history = [{ date: plusDays(today, -1), km: longestKm }, ...runs];
  return runs.flatMap((run) => {
    if (run.type === 'race') return [];
    const from = plusDays(run.date, -30);
    const month = history.filter(({ date }) => date >= from && date < run.date);
    const longest = Math.max(0, ...month.map(({ km }) => km));
    const steps = stepsOf(run);
    return [
      run.km > Math.max(longest * 1.1, longest + 1.5) + SLACK && 'spike',
      run.km < 1 && 'tiny run',
      steps.some((step) => stepKm(step) <= 0) && 'empty step',
      Math.abs(totalKm(steps.map((step) => ({ km: stepKm(step) }))) - run.km) > SLACK && 'steps',
      longestKm >= 3 && steps[0]?.kind === 'runWalk' && 'run-walk',
    ].flatMap((fault) => (fault ? `${fault} on ${run.date}` : []));
  });
}

const runsIn = (calendar: readonly DatedSession[]): Run[] =>
  calendar.flatMap((one) => (one.kind === 'run' ? { ...one.detail, date: one.date } : []));

/** The runs with too much fast work for their week, and the recovery runs that are too long. */
export function effortFaults(calendar: readonly DatedSession[]): string[] {
  const runs = runsIn(calendar).map((run) => ({ ...run, monday: mondayOf(run.date) }));
  return runs.flatMap((run) => {
    if (run.type === 'race' || run.timeTrial) return [];
    const km = totalKm(runs.filter(({ monday }) => monday === run.monday));
    return [
      kmInZone(run, 4) > km * 0.1 + SLACK && 'threshold',
      kmInZone(run, 3) > km * 0.2 + SLACK && 'race pace',
      run.type === 'recovery' && run.km > 10 && 'long recovery run',
    ].flatMap((fault) => (fault ? `${fault} on ${run.date}` : []));
  });
}

/** Every way in which a first calendar breaks the limits in docs/plans.md. It shares no code with the plans. */
export function limitFaults(calendar: readonly DatedSession[], runner: Runner): string[] {
  const { today, race, weeklyKm, startsLow, taperStart } = runner;
  const runs = runsIn(calendar);
  const faults = [...runFaults(runs, runner), ...effortFaults(calendar)];
  const rule = (name: string, isBroken: boolean): void => void (isBroken && faults.push(name));

  const weeks: Run[][] = [];
  const end = race ? mondayOf(race.date) : taperStart;
  const first = mondayOf(plusDays(today, 6));
  for (let monday = first; monday < end; monday = plusDays(monday, 7)) {
    const sunday = plusDays(monday, 6);
    weeks.push(runs.filter(({ date }) => date >= monday && date <= sunday));
  }
  const totals = weeks.map(totalKm);
  const climb = Math.min(weeks.length, daysBetween(first, taperStart) / 7);
  const [opening = weeklyKm] = totals.slice(0, Math.max(0, climb));
  rule('first week high', opening > Math.max(weeklyKm * 1.1, weeklyKm + 3) + SLACK);
  rule('first week low', !startsLow && opening < Math.min(weeklyKm * 0.85, weeklyKm - 3));
  const median = totals.slice(0, climb).sort((a, b) => a - b)[Math.floor(climb / 2)] ?? weeklyKm;
  rule('median', !startsLow && median < weeklyKm * 0.9);
  const most = Math.max(Math.min(weeklyKm * 1.5, weeklyKm + 30), NEEDS_KM[race?.distance ?? '5K']);
  rule('peak', runner.peak !== 'bigger' && Math.max(...totals) > most + SLACK);

  weeks.forEach((week, index) => {
    const km = totals[index]!;
    const high = Math.max(weeklyKm, ...totals.slice(0, index));
    const at = `in week ${index + 1}`;
    rule(`jump ${at}`, km - high > Math.min(10, Math.max(3, high * 0.15)) + SLACK);
    rule(`too many runs ${at}`, week.length > (runner.runsPerWeek ?? 7));
    rule(`long share ${at}`, week.length >= 4 && week.some((run) => run.km > km / 2 + SLACK));
    const before = (weeks[index - 1] ?? []).filter(isHard).map(mainSet);
    rule(
      `repeat ${at}`,
      week.filter(isHard).some((run) => before.includes(mainSet(run))),
    );
    if (index >= climb) return;
    const three = index >= 2 ? weeks.slice(index - 2, index + 1) : [];
    const withWorkout = three.filter((one) => one.some(isHard)).length;
    rule(`few workouts ${at}`, weeklyKm >= 30 && !startsLow && three.length > 0 && withWorkout < 2);
    const six = totals.slice(Math.max(0, index - 6), index + 1);
    rule(`no cutback ${at}`, index >= 6 && six.every((each, i) => each >= (six[i - 1] ?? 0) * 0.9));
  });
  return faults;
}
