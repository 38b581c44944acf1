import {
  derivedId,
  equipmentSchema,
  type CivilDate,
  type Equipment,
  type PrescribedSet,
} from '@rlt/records';

import { outgrownLoadKg } from '@/domain/exercises/loads';
import { EMPTY_RECORDS, type RecordSet } from '@/domain/records/recordSet';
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
  lifts: { date: CivilDate; sets?: readonly PrescribedSet[] }[],
): { date: CivilDate; message: string }[] {
  for (const { date, sets = [] } of lifts) {
    const heaviestKg = outgrownLoadKg(records, sets);
    if (heaviestKg !== undefined) return [{ date, message: tooFewPlatesText(heaviestKg, 'kg') }];
  }
  return [];
}
