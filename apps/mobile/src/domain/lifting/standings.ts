import { MAIN_LIFTS, TRACKED_LIFTS, type CivilDate, type TrainingMax } from '@rlt/records';

import type { Edit, Journal } from '../journal/journal';
import { currentEnrollment, logsOf } from '../schedule/timeline';
import { daysBetween } from '../time/civil';
import { unitsOf } from '../units/units';
import type { LiftCheckpoint } from './checkpoint';
import { afterEvent, eventsOf, isUnderWay, liftLogsOf } from './history';
import { keptLoad, putMax } from './maxes';
import { originOf, type LoadOrigin } from './origins';
import { CUT } from './programs';
import { inProgram, NO_PROGRESS } from './progress';

/** Where each lift of the athlete's program stands today. */
export function standingsOf(
  journal: Journal,
  today: CivilDate,
  checkpoint?: LiftCheckpoint,
): LoadOrigin[] {
  const program = currentEnrollment(journal, today)?.liftProgramId;
  if (!program) return [];
  const unit = unitsOf(journal.User[0]).weight;
  const defaults = { enrollments: journal.Enrollment, unit };
  const reached = eventsOf(liftLogsOf(logsOf(journal)), journal.TrainingMax)
    .filter((event) => event.date >= (checkpoint?.before ?? ''))
    .filter((event) => !('log' in event && isUnderWay(event.log, today)))
    .reduce(
      (sofar, event) => afterEvent(sofar, event, defaults),
      checkpoint?.progress ?? NO_PROGRESS,
    );
  const progress = inProgram(reached, program);
  const lifts = program === '5x5' ? TRACKED_LIFTS : MAIN_LIFTS;
  return lifts.map((lift) => originOf(program, progress, lift, unit));
}

export type MaxChange = Pick<LoadOrigin, 'exercise' | 'program' | 'kg' | 'hold'>;

/** Sets a training max or a working load, and its hold, from now on. */
export function changeMax(journal: Journal, today: CivilDate, change: MaxChange): Edit {
  const { exercise, program, kg, hold } = change;
  const orders = journal.TrainingMax.filter((max) => max.since === today).map(
    (max) => max.order ?? 0,
  );
  const lastLog = liftLogsOf(logsOf(journal).filter((log) => log.date === today)).at(-1);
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
export function progressOffers(standings: LoadOrigin[], today: CivilDate): ProgressOffer[] {
  const isRusty = ({ touchedOn }: LoadOrigin): boolean =>
    !!touchedOn && daysBetween(touchedOn, today) >= LAYOFF_DAYS;
  const rusty = standings.filter(isRusty);
  const missed = standings.filter(
    (lift) => lift.program === '5/3/1' && lift.failures > 0 && !isRusty(lift),
  );
  return [
    ...(rusty.length > 0 ? [{ reason: 'layoff' as const, lifts: rusty }] : []),
    ...missed.map((lift) => ({ reason: 'missedReps' as const, lifts: [lift] })),
  ];
}

export type OfferAnswer = 'hold' | 'cut' | 'carryOn';

/** In 5/3/1, a hold and a cut both give up the rise at the end of this cycle. */
export function answeredLoad(journal: Journal, lift: LoadOrigin, answer: OfferAnswer): MaxChange {
  const { exercise, program } = lift;
  const unit = unitsOf(journal.User[0]).weight;
  const kg = answer === 'cut' ? keptLoad(program, lift.kg * CUT, unit) : lift.kg;
  const holds = program === '5/3/1' && answer !== 'carryOn';
  return { exercise, program, kg, hold: lift.hold ?? (holds ? 'cycle' : undefined) };
}
