import type { LiftLog } from '@rlt/records';

import { exerciseOf } from '../../exercises/catalogue';
import { barLoadOf, roundingOf } from '../../exercises/loads';
import { liftLogsOf } from '../../lifting/history';
import { isRaceNear } from '../../lifting/taper';
import { mondayOf } from '../../time/civil';
import { trainingDayOn } from '../day';
import type { DayContext } from '../types';

/** Checks one athlete's lifts day by day, and remembers what it has seen. */
export class LiftWatch {
  deloads = 0;
  private readonly cycleWeeks = new Map<string, number>();

  faultsOn(context: DayContext): string[] {
    const { records, today } = context;
    const faults: string[] = [];
    for (const lift of trainingDayOn(context, today).sessions) {
      if (lift.kind !== 'lift') continue;
      const { planned, prescribed, origins, sets } = lift;
      if (prescribed.length === 0 || (sets.length === 0 && !lift.cleared)) {
        faults.push('a lift has no sets');
      }
      for (const { exercise, kg } of sets) {
        const isRound = Math.abs(roundingOf(records)(kg, exercise) - kg) < 1e-6;
        const bar = barLoadOf(kg, exerciseOf(records, exercise), records.User[0]);
        if (!isRound || bar?.kind === 'cannotMake')
          faults.push(`${exercise} at ${kg} kg cannot be loaded`);
      }
      if (
        prescribed.some((set) => exerciseOf(records, set.exercise).lowerBody) !== planned.lowerBody
      ) {
        faults.push('a lift’s leg work is not what its day says');
      }

      for (const { cycle, week, deload } of origins.filter((origin) => origin.cycle)) {
        // A change of plan starts its own reckoning.
        const key = `${planned.enrollmentId} ${mondayOf(today)}`;
        if (!this.cycleWeeks.has(key)) this.deloads += Number(deload);
        if (week !== (this.cycleWeeks.get(key) ?? cycle?.week))
          faults.push('the lifts are out of step');
        this.cycleWeeks.set(key, week);
      }

      if (!isRaceNear(planned.detail.taper)) continue;
      const logs = liftLogsOf(records.SessionLog);
      for (const { exercise, kg } of prescribed.filter(({ role }) => role === 'work')) {
        const loads = (log: LiftLog): number[] =>
          log.sets.flatMap((set) => (set.exercise === exercise ? set.kg : []));
        const isTrained = logs.some((log) => !log.neutral && !log.taper && loads(log).length > 0);
        // A change of unit rounds the same load anew.
        if (isTrained && kg > Math.max(...logs.flatMap(loads)) + 1.3) {
          faults.push(`${exercise} is at its heaviest in the taper`);
        }
      }
    }
    return faults;
  }
}
