import type { CivilDate } from '@rlt/records';

import { isChangeable } from '../../day/choices';
import { trainingDayOn } from '../../day/day';
import { doneAsAsked } from '../../day/testing/scenes';
import type { DayContext } from '../../day/types';
import { isRed } from '../../recovery/score';
import { conflictsIn } from '../../schedule/conflicts';
import { isHardRun } from '../../schedule/sessionSpec';
import { calendarOf } from '../../schedule/timeline';
import { datesIn } from '../../time/civil';
import { offersFor } from '../offers';
import { withEdits } from '../preview';

const workoutsOn = (context: DayContext) =>
  trainingDayOn(context, context.today)
    .sessions.filter((session) => session.kind === 'run')
    .filter(({ planned }) => isHardRun(planned.detail));

/** The day's running, and its number of lifts. */
function amountOf(context: DayContext): [km: number, lifts: number] {
  const open = trainingDayOn(context, context.today).sessions.filter(isChangeable);
  const km = open.reduce((sum, each) => sum + (each.kind === 'run' ? each.run.km : 0), 0);
  return [km, open.filter(({ kind }) => kind === 'lift').length];
}

/** Lives each day up to `to`: takes the first action of every offer, then does what is asked. */
export function liveTakingOffers(start: DayContext, to: CivilDate) {
  const ids = () => new Set<string>();
  const [workouts, eased, shortened, lost, fullOnRed] = [ids(), ids(), ids(), ids(), ids()];
  const taken: string[] = [];
  let longerRedDays = 0;
  let context = start;
  for (const today of datesIn({ from: start.today, to })) {
    context = { ...context, today };
    const { recovery } = trainingDayOn(context, today);
    const red = isRed(recovery);
    // Only workouts that met a score are counted, since no other was at risk.
    for (const { id } of recovery?.state === 'scored' ? workoutsOn(context) : []) {
      (red ? eased : workouts).add(id);
    }
    for (let tap = 0; tap < 6; tap++) {
      const offer = offersFor(context).find(({ actions }) => actions.length > 0);
      if (!offer) break;
      const before = amountOf(context);
      context = withEdits(context, offer.actions[0]!.edits);
      taken.push(`${offer.kind} ${offer.actions[0]!.kind}`);
      if (red && amountOf(context).some((amount, i) => amount > before[i]! + 1e-6)) longerRedDays++;
    }
    for (const { id, run, planned, cleared } of workoutsOn(context)) {
      if (cleared || !isHardRun(run)) lost.add(id);
      else if (run.km < planned.detail.km) shortened.add(id);
      else if (red) fullOnRed.add(id);
    }
    const open = trainingDayOn(context, today).sessions.filter(isChangeable);
    context = withEdits(
      context,
      open.map((session) => doneAsAsked(context, session)),
    );
  }
  const conflicts = ({ records }: DayContext) => conflictsIn(calendarOf(records)).length;
  return {
    context,
    taken,
    counts: {
      workouts: new Set([...workouts, ...eased]).size,
      eased: eased.size,
      shortened: shortened.size,
      lost: lost.size,
      fullOnRed: fullOnRed.size,
      longerRedDays,
      conflicts: conflicts(context) - conflicts(start),
    },
  };
}
