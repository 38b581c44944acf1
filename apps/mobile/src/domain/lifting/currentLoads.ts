import { MAIN_LIFTS, TRACKED_LIFTS, type CivilDate, type TrainingMax } from '@rlt/records';

import type { Edit, RecordSet } from '../records/recordSet';
import { currentEnrollment, logsOf } from '../schedule/timeline';
import { daysBetween } from '../time/civil';
import { unitsOf } from '../units/units';
import { foldInputsOf, foldLifts, progressAfter, type LiftCheckpoint } from './fold';
import { liftLogsOf } from './history';
import { loadToStore, putMax } from './maxes';
import { loadOriginOf, type LoadOrigin } from './loadOrigins';
import { LOAD_CUT_SHARE } from './programs';
import { inProgram } from './progress';

/** Today's load for each lift of the athlete's program. */
export function currentLoadsOf(
  records: RecordSet,
  today: CivilDate,
  checkpoint?: LiftCheckpoint,
): LoadOrigin[] {
  const program = currentEnrollment(records, today)?.liftProgramId;
  if (!program) return [];
  const inputs = foldInputsOf(records);
  const steps = foldLifts(logsOf(records), inputs, today, checkpoint);
  const progress = inProgram(progressAfter(steps), program);
  const lifts = program === '5x5' ? TRACKED_LIFTS : MAIN_LIFTS;
  return lifts.map((lift) => loadOriginOf(program, progress, lift, inputs.unit));
}

export type MaxChange = Pick<LoadOrigin, 'exercise' | 'program' | 'kg' | 'hold'>;

/** Sets a training max or a working load, and its hold, from now on. */
export function changeMax(records: RecordSet, today: CivilDate, change: MaxChange): Edit {
  const { exercise, program, kg, hold } = change;
  const orders = records.TrainingMax.filter((max) => max.since === today).map(
    (max) => max.order ?? 0,
  );
  const lastLog = liftLogsOf(logsOf(records).filter((log) => log.date === today)).at(-1);
  const max: TrainingMax = {
    exercise,
    program,
    kg,
    since: today,
    order: Math.max(0, ...orders) + 1,
  };
  return putMax({ ...max, ...(hold && { hold }), ...(lastLog && { afterLogId: lastLog.id }) });
}

const LAYOFF_DAYS = 21;

export interface ProgressOffer {
  reason: 'missedReps' | 'layoff';
  lifts: LoadOrigin[];
}

/** Loads that may now be too heavy. Any answer is saved as a change, which ends the offer. */
export function progressOffers(loads: LoadOrigin[], today: CivilDate): ProgressOffer[] {
  const isAfterLayoff = ({ touchedOn }: LoadOrigin): boolean =>
    !!touchedOn && daysBetween(touchedOn, today) >= LAYOFF_DAYS;
  const afterLayoff = loads.filter(isAfterLayoff);
  const missed = loads.filter(
    (lift) => lift.program === '5/3/1' && lift.failures > 0 && !isAfterLayoff(lift),
  );
  return [
    ...(afterLayoff.length > 0 ? [{ reason: 'layoff' as const, lifts: afterLayoff }] : []),
    ...missed.map((lift) => ({ reason: 'missedReps' as const, lifts: [lift] })),
  ];
}

export type OfferAnswer = 'hold' | 'cut' | 'continue';

/** In 5/3/1, a hold and a cut both skip the training max's increase at the end of this cycle. */
export function answeredLoad(records: RecordSet, lift: LoadOrigin, answer: OfferAnswer): MaxChange {
  const { exercise, program } = lift;
  const unit = unitsOf(records.User[0]).weight;
  const kg = answer === 'cut' ? loadToStore(program, lift.kg * LOAD_CUT_SHARE, unit) : lift.kg;
  const holds = program === '5/3/1' && answer !== 'continue';
  return { exercise, program, kg, hold: lift.hold ?? (holds ? 'cycle' : undefined) };
}
