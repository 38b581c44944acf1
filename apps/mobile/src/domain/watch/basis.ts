// A watch hands back, with each tap, the basis of the lift that it was showing.
import { sessionLogSchema, type LiftLog } from '@rlt/records';
import { z } from 'zod';

import type { DayLift } from '../day/types';
import type { Journal } from '../journal/journal';
import { basisOf, inUnit, type LiftBasis } from '../logging/liftLog';
import { unitsOf } from '../units/units';

const { prescribed, adjustment, reliefs, neutral, program, taper, unit } =
  sessionLogSchema.options[1].shape;
const basisSchema = z.object({ prescribed, adjustment, reliefs, neutral, program, taper, unit });

const frozenIn = (log: LiftLog, journal: Journal): LiftBasis | undefined =>
  basisSchema.safeParse(inUnit(log, unitsOf(journal.User[0]).weight)).data;

export const basisText = (journal: Journal, lift: DayLift): string | undefined =>
  JSON.stringify(lift.log ? frozenIn(lift.log, journal) : basisOf(journal, lift));

export function readBasis(text = ''): LiftBasis | undefined {
  try {
    return basisSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
