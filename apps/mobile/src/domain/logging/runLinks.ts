import type { CivilDate, RunLog } from '@rlt/records';

import { trainingDayOn } from '../day/day';
import type { DayContext, DayRun } from '../day/types';
import { isRace } from '../schedule/sessionSpec';
import { isLoggable } from './logTarget';

/** A run under this share of what was asked is more likely a jog beside it. */
const ENOUGH_OF_PLAN = 0.7;

export interface RunLinks {
  /** The planned runs that the run could be. */
  options: DayRun[];
  /** The one that it counts as unless the athlete says otherwise; none for an extra run. */
  likely?: DayRun;
}

/**
 * Which planned run a run is, as its form stands: `km` is 0 until a distance is typed. `opened` is
 * what the form was opened on.
 */
export function runLinksFor(
  context: DayContext,
  { date, km }: { date: CivilDate; km: number },
  { session, log }: { session?: DayRun; log?: RunLog },
): RunLinks {
  const ofDay = isLoggable(date, context.today)
    ? trainingDayOn(context, date).sessions.filter((each) => each.kind === 'run')
    : [];
  if (session?.date === date) return { options: [session], likely: session };

  const open = ofDay.filter((run) => !run.log && run.id !== session?.id);
  const options = session ? [...open, session] : open;
  if (log?.date === date) return { options };

  const fits = ({ run }: DayRun): boolean => km === 0 || km >= run.km * ENOUGH_OF_PLAN;
  const own = open.find((run) => fits(run) && !run.cleared && !isRace(run.planned));
  // On a day with no run of its own, it is the opened run, done on another day.
  const moved = session && ofDay.length === 0 && (log || fits(session)) ? session : undefined;
  return { options, likely: own ?? moved };
}
