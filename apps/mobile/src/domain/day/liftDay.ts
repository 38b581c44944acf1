import type { LiftLog, PlannedLift } from '@rlt/records';

import type { RecordSet, Saved } from '../records/recordSet';
import type { LiftPrescription } from '../lifting/prescribe';
import { asLoadable } from '../logging/liftLog';
import { clearedBy, easeReasonOf, resolveAdjustment, type SessionConditions } from './conditions';
import { easingOf, RED_DAY, strongerOf, type Easing } from './easing';
import { easeSet, withTopSet, worksLegs } from './liftSets';
import type { DayLift } from './types';

interface LiftSetting {
  records: RecordSet;
  inTaper: boolean;
}

function reasonToSkip(
  lift: Pick<DayLift, 'planned' | 'origins' | 'sets'>,
  { absenceEffect, choice }: SessionConditions,
  { records, inTaper }: LiftSetting,
): DayLift['skipAdvised'] {
  const exercise = lift.sets.find((set) => set.optional)?.exercise;
  if (!exercise) return undefined;
  const { taper } = lift.planned.detail;
  if (absenceEffect?.absence.reason === 'ill') return 'illness';
  if (inTaper || (taper && (taper !== 'noLegMax' || worksLegs(exercise, records)))) return 'taper';
  if (lift.origins.some((origin) => origin.exercise === exercise && origin.deload)) return 'deload';
  return choice?.relief === 'sore' && worksLegs(exercise, records) ? 'sore' : undefined;
}

export function adjustLift(
  planned: Saved<PlannedLift>,
  log: Saved<LiftLog> | undefined,
  conditions: SessionConditions,
  { sets: prescribed, origins, place }: LiftPrescription,
  setting: LiftSetting,
): DayLift {
  const { records } = setting;
  const cleared = log ? undefined : clearedBy(conditions);
  const absenceEffect = cleared ? null : conditions.absenceEffect;
  const lighter = absenceEffect && easingOf(absenceEffect);
  const sore = !cleared && conditions.choice?.relief === 'sore';

  const band = cleared ? null : conditions.band;
  const eases = band === 'red' && RED_DAY.load < (lighter?.load ?? 1);
  const pushes = band === 'green' && prescribed.some((set) => set.role === 'work');
  const asked = eases ? 'eased' : pushes ? 'pushed' : 'none';
  const { adjustment, suggested } = resolveAdjustment(asked, conditions.choice, log);

  const easingFor = (exercise: string): Easing | null =>
    adjustment === 'eased' || (sore && worksLegs(exercise, records))
      ? strongerOf(lighter, RED_DAY)
      : lighter;
  const eased = prescribed.flatMap((set) => easeSet(set, easingFor(set.exercise), records) ?? []);
  const frozen = log && !conditions.isPast ? asLoadable(log, records) : log;
  const sets = frozen?.prescribed ?? (adjustment === 'pushed' ? withTopSet(eased) : eased);
  const isAbandoned = conditions.isPast && log?.sets.length === 0;
  const unlogged = cleared || conditions.isPast ? 'skipped' : 'planned';

  return {
    kind: 'lift',
    id: planned.id,
    date: planned.date,
    planned,
    log,
    status: log && !isAbandoned ? (log.inProgress ? 'started' : 'done') : unlogged,
    adjustment,
    suggested,
    reliefs: [
      ...(absenceEffect ? [easeReasonOf(absenceEffect)] : []),
      ...(sore ? ['sore' as const] : []),
    ],
    cleared,
    prescribed,
    origins,
    place,
    sets,
    neutral: log ? !!log.neutral : adjustment === 'eased' || !!absenceEffect || sore,
    skipAdvised: reasonToSkip({ planned, origins, sets }, conditions, setting),
  };
}
