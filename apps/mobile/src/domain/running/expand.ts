import type { RunPlanTemplate } from '@rlt/records';

import type { PlanOutline, Workout } from './outline';
import { longRun, RACE_KM, withWalkBreaks, type WeekRun } from './runs';
import { layOutWeek } from './week';
import { fastFinish, mainSetOf, type WorkoutSetting } from './workouts';

type NumberedPhase = keyof PlanOutline['workouts'];

export const planIdOf = ({ distance, level }: PlanOutline, weeks: number): string =>
  `${distance.toLowerCase()}-${level}-${weeks}`;

function phasesOf(weeks: number, taperWeeks: number): NumberedPhase[] {
  const climb = weeks - taperWeeks;
  const base = Math.floor(climb * 0.4);
  const peak = Math.max(1, Math.round(climb * 0.25));
  return Array.from({ length: weeks }, (_, index) => {
    if (index >= climb) return 'taper';
    return index < base ? 'base' : index < climb - peak ? 'build' : 'peak';
  });
}

/** The last `weeks` weeks of an outline, with every run spelt out. */
export function expandPlan(outline: PlanOutline, weeks: number): RunPlanTemplate {
  const { distance, level, method, runDays, taperWeeks } = outline;
  const skipped = outline.weekKm.length - weeks;
  const [weekKm, longKm] = [outline.weekKm.slice(skipped), outline.longKm.slice(skipped)];
  const phases = phasesOf(weeks, taperWeeks);
  const isCutback = weekKm.map((km, i) => phases[i] !== 'taper' && km < (weekKm[i - 1] ?? 0));

  function workoutsOf(index: number, phase: NumberedPhase): readonly Workout[] {
    // A cutback keeps one short workout, or none for a beginner, and does not use up a turn.
    if (isCutback[index]) {
      if (level === 'beginner') return [];
      return phase === 'peak' && RACE_KM[distance] <= 10 ? ['interval'] : ['tempo'];
    }
    const cycle = outline.workouts[phase] ?? [[]];
    const turn = phases.filter((p, i) => i < index && p === phase && !isCutback[i]).length;
    return cycle[turn % cycle.length] ?? [];
  }

  function weekAt(index: number, phase: NumberedPhase): WeekRun[] {
    const [km = 0, long] = [weekKm[index], longKm[index]];
    const light = isCutback[index] || phase === 'taper' ? 'light' : 'full';
    const setting: WorkoutSetting = {
      distance,
      level,
      weekKm: km,
      progress: Math.min(1, (index + 0.5) / (weeks - taperWeeks - 0.5)),
      load: long ? light : 'raceWeek',
    };
    // A full peak week whose long run is no longer than before makes it faster instead.
    const rehearsal =
      distance === 'M' &&
      level !== 'beginner' &&
      phase === 'peak' &&
      !isCutback[index] &&
      (long ?? 0) < Math.max(...longKm.slice(0, index));
    const workouts: readonly Workout[] = rehearsal ? ['tempo'] : workoutsOf(index, phase);

    const runs = layOutWeek({
      runDays,
      km,
      long: long ? (rehearsal ? fastFinish(long, setting) : longRun(long)) : null,
      work: workouts.map((workout) =>
        mainSetOf(workout, rehearsal ? { ...setting, load: 'light' } : setting),
      ),
    });
    const runWalk = outline.runWalk?.[skipped + index];
    return runWalk ? runs.map((run) => withWalkBreaks(run, runWalk)) : runs;
  }

  const race = { '5K': '5K', '10K': '10K', HM: 'Half marathon', M: 'Marathon' }[distance];
  return {
    id: planIdOf(outline, weeks),
    name: `${race}, ${level}, ${weeks} weeks`,
    distance,
    level,
    method,
    weeks,
    phases,
    sessions: phases.flatMap((phase, index) =>
      weekAt(index, phase).map((run) => ({ week: index + 1, ...run })),
    ),
  };
}
