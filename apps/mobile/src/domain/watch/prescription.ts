// A watch hands back, with each tap, the prescription of the lift that it was showing.
import { sessionLogSchema, type LiftLog } from '@rlt/records';
import { z } from 'zod';

import type { DayLift } from '../day/types';
import type { RecordSet } from '../records/recordSet';
import { frozenPrescriptionOf, asLoadable, type FrozenPrescription } from '../logging/liftLog';

const { prescribed, adjustment, reliefs, neutral, program, place, taper, unit } =
  sessionLogSchema.options[1].shape;
const prescriptionSchema = z.object({
  prescribed,
  adjustment,
  reliefs,
  neutral,
  program,
  place,
  taper,
  unit,
});

const frozenIn = (log: LiftLog, records: RecordSet): FrozenPrescription | undefined =>
  prescriptionSchema.safeParse(asLoadable(log, records)).data;

export const prescriptionText = (records: RecordSet, lift: DayLift): string | undefined =>
  JSON.stringify(lift.log ? frozenIn(lift.log, records) : frozenPrescriptionOf(records, lift));

export function readPrescription(text = ''): FrozenPrescription | undefined {
  try {
    return prescriptionSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
