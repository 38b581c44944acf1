import type { ShownRun } from '@rlt/watch';

import { trainingDayOn } from '@/domain/day/day';
import type { DayContext } from '@/domain/day/types';
import { pacesFor } from '@/domain/running/paces';
import { unitsOf } from '@/domain/units/units';

import { runStepLines, runStepsText, runTitle, zoneText } from './running';

/** Today's runs that are still to do, as adjusted, with their steps and paces in words. */
export function shownRunsOf(context: DayContext): ShownRun[] {
  const { sessions, position } = trainingDayOn(context, context.today);
  const units = unitsOf(context.records.User[0]);
  return sessions.flatMap((session) => {
    if (session.kind !== 'run' || session.status !== 'planned') return [];
    const { run } = session;
    const paces = pacesFor(context.records, position?.race);
    const title = runTitle(run, units);
    if (run.type === 'race') return { title, steps: [runStepsText(run, paces, units)] };
    if (!run.steps?.length) return { title, steps: [zoneText(run, paces, units)] };
    return { title, steps: runStepLines(run, paces, units).map(({ text }) => text) };
  });
}
