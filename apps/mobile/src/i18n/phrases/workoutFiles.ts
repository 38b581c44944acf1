import type { DayRun } from '@/domain/day/types';
import type { RecordSet } from '@/domain/records/recordSet';
import { guidedBlocks, type GuidedStep } from '@/domain/running/guidedSteps';
import { pacesOn } from '@/domain/running/paces';
import { localTime } from '@/domain/time/civil';
import { t } from '@/i18n';

import { dateText } from './dates';
import { runName } from './running';

export interface NamedWorkout {
  /** Without its extension. */
  fileName: string;
  name: string;
  /** Tells it from other days' workouts on a watch. */
  madeFor: Date;
  blocks: { times: number; steps: (GuidedStep & { name: string })[] }[];
}

function stepName({ role, of, walks }: GuidedStep, { run }: DayRun): string {
  if (role === 'warmUp' || role === 'coolDown') return t(`running.step.${role}`);
  if (role === 'recover') return t(walks ? 'coaching.file.walk' : 'coaching.file.jog');
  if (of?.kind === 'runWalk') return t('coaching.file.run');
  if (of?.kind === 'repeats' && of.drill) return t(`coaching.file.${of.drill}`);
  if (!of || of.racePace) return t('running.racePace');
  return run.timeTrial && of.zone > 2 ? t('coaching.file.allOut') : t(`running.zone.z${of.zone}`);
}

/** A run as adjusted, with the paces of its day. The date leads, since a watch cuts names short. */
function namedWorkout(records: RecordSet, session: DayRun, place: number): NamedWorkout {
  const { date, run } = session;
  return {
    fileName: [date, run.type, ...(place ? [place + 1] : [])].join('-'),
    name: `${dateText(date, 'dayMonth')} ${runName(run)}`,
    madeFor: localTime(date, 0, place),
    blocks: guidedBlocks(run, pacesOn(records, date)).map(({ times, steps }) => ({
      times,
      steps: steps.map((step) => ({ ...step, name: stepName(step, session) })),
    })),
  };
}

export const namedWorkouts = (records: RecordSet, runs: readonly DayRun[]): NamedWorkout[] =>
  runs.map((run, index) =>
    namedWorkout(records, run, runs.slice(0, index).filter(({ date }) => date === run.date).length),
  );
