import { z } from 'zod';

import { extensibleObject, shortText, within } from './fields';
import { LIMITS } from './limits';

export const EQUIPMENT_KINDS = [
  'barbell',
  'dumbbell',
  'machine',
  'cable',
  'bodyweight',
  'other',
] as const;
export type EquipmentKind = (typeof EQUIPMENT_KINDS)[number];

/** The athlete's own exercise, which has a `name`, or their note on a bundled one. */
export const exerciseSchema = extensibleObject({
  name: z.string().min(1).max(LIMITS.exerciseName.max).optional(),
  equipment: z.enum(EQUIPMENT_KINDS).optional(),
  /** Heavy leg work, which the conflict rule keeps away from key runs. */
  lowerBody: z.boolean().optional(),
  /** How much its load rises at a time. */
  stepKg: within(LIMITS.stepKg).optional(),
  note: z.string().max(LIMITS.exerciseNote.max).optional(),
  /** No longer offered. The record stays, since logs and routines may still name it. */
  deleted: z.boolean().optional(),
});
export type Exercise = z.infer<typeof exerciseSchema>;

export const equipmentSchema = extensibleObject({
  barKg: within(LIMITS.barKg),
  /** One entry for each pair. */
  platesKg: z.array(within(LIMITS.plateKg)).min(LIMITS.platePairs.min).max(LIMITS.platePairs.max),
});
export type Equipment = z.infer<typeof equipmentSchema>;

/** An exercise that replaces another for one day, with the load of its heaviest set. */
export const standInSchema = extensibleObject({ exercise: shortText, kg: within(LIMITS.loadKg) });
export type StandIn = z.infer<typeof standInSchema>;
