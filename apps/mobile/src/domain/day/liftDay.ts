import type { LiftLog, PlannedLift } from '@rlt/records';

import type { Saved } from '../journal/journal';
import type { LiftPrescription } from '../lifting/prescribe';
import { inUnit } from '../logging/liftLog';
import type { WeightUnit } from '../units/units';
import { clearedBy, reliefOf, settleAdjustment, type Circumstances } from './circumstances';
import { easingOf, RED_DAY, strongerOf, type Easing } from './easing';
import { easeSet, withTopSet, worksLegs } from './liftSets';
import type { DayLift } from './types';

function reasonToSkip(
  lift: Pick<DayLift, 'planned' | 'origins' | 'sets'>,
  { disruption, choice }: Circumstances,
  inTaper: boolean,
): DayLift['skipAdvised'] {
  const exercise = lift.sets.find((set) => set.optional)?.exercise;
  if (!exercise) return undefined;
  const { taper } = lift.planned.detail;
  if (disruption?.absence.reason === 'ill') return 'illness';
  if (inTaper || (taper && (taper !== 'noLegMax' || worksLegs(exercise)))) return 'taper';
  if (lift.origins.some((origin) => origin.exercise === exercise && origin.deload)) return 'deload';
  return choice?.relief === 'sore' && worksLegs(exercise) ? 'sore' : undefined;
}

export function liftDay(
  planned: Saved<PlannedLift>,
  log: Saved<LiftLog> | undefined,
  around: Circumstances,
  { sets: prescribed, origins }: LiftPrescription,
  { unit, inTaper }: { unit: WeightUnit; inTaper: boolean },
): DayLift {
  const cleared = log ? undefined : clearedBy(around);
  const disruption = cleared ? null : around.disruption;
  const lighter = disruption && easingOf(disruption);
  const sore = !cleared && around.choice?.relief === 'sore';

  const band = cleared ? null : around.band;
  const eases = band === 'red' && RED_DAY.load < (lighter?.load ?? 1);
  const pushes = band === 'green' && prescribed.some((set) => set.role === 'work');
  const asked = eases ? 'eased' : pushes ? 'pushed' : 'none';
  const { adjustment, suggested } = settleAdjustment(asked, around.choice, log);

  const easingFor = (exercise: string): Easing | null =>
    adjustment === 'eased' || (sore && worksLegs(exercise))
      ? strongerOf(lighter, RED_DAY)
      : lighter;
  const eased = prescribed.flatMap((set) => easeSet(set, easingFor(set.exercise), unit) ?? []);
  const frozen = log && !around.isPast ? inUnit(log, unit) : log;
  const sets = frozen?.prescribed ?? (adjustment === 'pushed' ? withTopSet(eased) : eased);
  const isAbandoned = around.isPast && log?.sets.length === 0;
  const unlogged = cleared || around.isPast ? 'skipped' : 'planned';

  return {
    kind: 'lift',
    id: planned.id,
    date: planned.date,
    planned,
    log,
    status: log && !isAbandoned ? (log.inProgress ? 'started' : 'done') : unlogged,
    adjustment,
    suggested,
    reliefs: [...(disruption ? [reliefOf(disruption)] : []), ...(sore ? ['sore' as const] : [])],
    cleared,
    prescribed,
    origins,
    sets,
    neutral: log ? !!log.neutral : adjustment === 'eased' || !!disruption || sore,
    skipAdvised: reasonToSkip({ planned, origins, sets }, around, inTaper),
  };
}
