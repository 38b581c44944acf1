// A watch hands back, with each tap, the basis of the lift that it was showing.
import { sessionLogSchema, type LiftLog } from '@rlt/records';
import { z } from 'zod';

import type { DayLift } from '../day/types';
import type { RecordSet } from '../records/recordSet';
import { frozenPrescriptionOf, inUnit, type FrozenPrescription } from '../logging/liftLog';
import { unitsOf } from '../units/units';

const { prescribed, adjustment, reliefs, neutral, program, taper, unit } =
  sessionLogSchema.options[1].shape;
const basisSchema = z.object({ prescribed, adjustment, reliefs, neutral, program, taper, unit });

const frozenIn = (log: LiftLog, records: RecordSet): FrozenPrescription | undefined =>
  basisSchema.safeParse(inUnit(log, unitsOf(records.User[0]).weight)).data;

export const basisText = (records: RecordSet, lift: DayLift): string | undefined =>
  JSON.stringify(lift.log ? frozenIn(lift.log, records) : frozenPrescriptionOf(records, lift));

export function readBasis(text = ''): FrozenPrescription | undefined {
  try {
    return basisSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
