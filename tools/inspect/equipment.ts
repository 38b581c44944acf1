import { derivedId, equipmentSchema, type CivilDate, type Equipment } from '@rlt/records';

import { outgrownLoadKg } from '@/domain/exercises/loads';
import type { LiftPrescription } from '@/domain/lifting/prescribe';
import { EMPTY_RECORDS, type RecordSet } from '@/domain/records/recordSet';
import { calendarOf } from '@/domain/schedule/timeline';
import { tooFewPlatesText } from '@/i18n/phrases/gym';

export const equipmentField = { equipment: equipmentSchema.nullish() };

/** An athlete with no plan yet. Only their unit and their equipment bear on a build. */
export function recordsOwning(equipment?: Equipment | null): RecordSet {
  const user = { id: derivedId('User'), units: 'metric', equipment: equipment ?? undefined };
  return { ...EMPTY_RECORDS, User: [user as RecordSet['User'][number]] };
}

/** One warning, on the first day that calls for more than the plates make. */
export function plateWarnings(
  records: RecordSet,
  lifts: Map<string, LiftPrescription>,
): { date: CivilDate; message: string }[] {
  for (const { id, date } of calendarOf(records)) {
    const heaviestKg = outgrownLoadKg(records, lifts.get(id)?.sets ?? []);
    if (heaviestKg !== undefined) return [{ date, message: tooFewPlatesText(heaviestKg, 'kg') }];
  }
  return [];
}
