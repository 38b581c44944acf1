import { z } from 'zod';

import { civilDate, openObject, uuid } from './fields';

const amount = z.int().min(0).max(100_000);

export const nutritionTargetSchema = openObject({
  date: civilDate,
  kcal: amount,
  proteinG: amount,
  carbsG: amount,
  fatG: amount,
});
export type NutritionTarget = z.infer<typeof nutritionTargetSchema>;

/** What the athlete decided about one session on one day. It lapses if the session moves. */
export const sessionChoiceSchema = openObject({
  date: civilDate,
  plannedSessionId: uuid,
  undone: z.boolean().optional(),
});
export type SessionChoice = z.infer<typeof sessionChoiceSchema>;

export const absenceSchema = openObject({
  reason: z.enum(['ill', 'away']),
  from: civilDate,
  to: civilDate,
  mode: z.enum(['clear', 'lighten']),
});
export type Absence = z.infer<typeof absenceSchema>;
