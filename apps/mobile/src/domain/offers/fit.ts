import type { DayContext } from '../day/types';
import { putRecord } from '../records/recordSet';
import { positionOn } from '../schedule/position';
import { currentEnrollment } from '../schedule/timeline';
import type { OfferOf } from './types';

/** A plan of format 1 was not fitted to the athlete. By its taper there is nothing left to fit. */
export function fitOffers({ records, today }: DayContext): OfferOf<'canBeFitted'>[] {
  const phase = positionOn(records, today)?.phase;
  if (!phase || phase === 'taper' || phase === 'recovery') return [];
  const enrollment = currentEnrollment(records, today);
  if (!enrollment || enrollment.fittedOn || enrollment.keptUnfitted) return [];
  const link = { to: 'page', path: '/plan/running' } as const;
  const declineEdits = [putRecord('Enrollment', { ...enrollment, keptUnfitted: true })];
  return [{ kind: 'canBeFitted', key: 'canBeFitted', actions: [], link, declineEdits }];
}
