import type { LiftLog, PlannedLift } from '@rlt/records';

import { holdsHeavyLegs } from '../exercises/standIn';
import type { RecordSet, Saved } from '../records/recordSet';
import type { LiftPrescription } from '../lifting/prescribe';
import { asLoadable } from '../logging/liftLog';
import {
  causeOf,
  clearedBy,
  easeReasonOf,
  resolveAdjustment,
  type SessionConditions,
} from './conditions';
import { easingOf, RED_DAY, strongerOf, type Easing } from './easing';
import { injuryTo, uninjuredSets } from './injuredSets';
import { easeSet, withTopSet, worksLegs } from './liftSets';
import type { DayLift } from './types';

interface LiftSetting {
  records: RecordSet;
  inTaper: boolean;
}

function reasonToSkip(
  lift: Pick<DayLift, 'planned' | 'origins' | 'sets'>,
  conditions: SessionConditions,
  { records, inTaper }: LiftSetting,
): DayLift['skipAdvised'] {
  const exercise = lift.sets.find((set) => set.optional)?.exercise;
  if (!exercise) return undefined;
  const { absenceEffect, choice, inSlump } = conditions;
  const { taper } = lift.planned.detail;
  if (absenceEffect?.absence.reason === 'ill') return 'illness';
  if (injuryTo(exercise, conditions)) return 'injured';
  if (inSlump || absenceEffect?.absence.reason === 'slump') return 'slump';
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
  const allowed = uninjuredSets(prescribed, conditions);
  const isStopped = allowed.length === 0 && prescribed.length > 0;
  const cleared = log ? undefined : (clearedBy(conditions) ?? (isStopped ? 'injured' : undefined));
  const injuries = prescribed.flatMap(({ exercise }) => injuryTo(exercise, conditions) ?? []);
  const isRamping = !cleared && injuries.some(({ ramp }) => ramp);
  const absenceEffect = cleared ? null : conditions.absenceEffect;
  const lighter = absenceEffect && easingOf(absenceEffect);
  const sore = !cleared && conditions.choice?.relief === 'sore';

  const band = cleared ? null : conditions.band;
  const eases = band === 'red' && RED_DAY.load < (lighter?.load ?? 1);
  const pushes = band === 'green' && prescribed.some((set) => set.role === 'work');
  const asked = eases ? 'eased' : pushes ? 'pushed' : 'none';
  const { adjustment, suggested } = resolveAdjustment(asked, conditions.choice, log);

  function easingFor(exercise: string): Easing | null {
    const injury = isRamping ? injuryTo(exercise, conditions) : null;
    const least = injury ? strongerOf(lighter, easingOf(injury)) : lighter;
    const isEased = adjustment === 'eased' || (sore && worksLegs(exercise, records));
    return isEased ? strongerOf(least, RED_DAY) : least;
  }
  const eased = (isStopped ? prescribed : allowed).flatMap(
    (set) => easeSet(set, easingFor(set.exercise), records) ?? [],
  );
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
    lowerBody: holdsHeavyLegs(records, sets),
    status: log && !isAbandoned ? (log.inProgress ? 'started' : 'done') : unlogged,
    adjustment,
    suggested,
    reliefs: [
      ...(absenceEffect ? [easeReasonOf(absenceEffect)] : isRamping ? ['ramp' as const] : []),
      ...(sore ? ['sore' as const] : []),
    ],
    cause: causeOf(injuries[0] ?? absenceEffect),
    byFeel: conditions.byFeel,
    cleared,
    prescribed,
    origins,
    place,
    sets,
    neutral: log ? !!log.neutral : adjustment === 'eased' || !!absenceEffect || sore || isRamping,
    skipAdvised: reasonToSkip({ planned, origins, sets }, conditions, setting),
  };
}
