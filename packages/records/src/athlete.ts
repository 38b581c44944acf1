import { z } from 'zod';

import { equipmentSchema } from './exercise';
import { civilDate, instant, extensibleObject, shortText, within } from './fields';
import { LIMITS } from './limits';

export const SEXES = ['female', 'male', 'unspecified'] as const;
export type Sex = (typeof SEXES)[number];

const physique = {
  sex: z.enum(SEXES),
  birthYear: within(LIMITS.birthYear).int(),
  heightCm: within(LIMITS.heightCm),
  weightKg: within(LIMITS.weightKg),
};

export const userSchema = extensibleObject({
  email: z.string().max(254),
  ...physique,
  /** By the day of each change, the values that it replaced. */
  before: z.record(civilDate, extensibleObject(physique).partial()).optional(),
  /** Sets distances, and weights too unless `weightUnit` says otherwise. */
  units: z.enum(['metric', 'imperial']),
  weightUnit: z.enum(['kg', 'lb']).optional(),
  restSec: extensibleObject({
    main: within(LIMITS.restSec).int(),
    accessory: within(LIMITS.restSec).int(),
    /** After a warm-up set. Without it, that rest is `main`. */
    warmup: within(LIMITS.restSec).int().optional(),
  }).optional(),
  /** The athlete's own bar and plates, to which barbell loads round. */
  equipment: equipmentSchema.optional(),
  createdAt: instant,
});
export type User = z.infer<typeof userSchema>;

export const entitlementSchema = extensibleObject({
  status: z.enum(['trial', 'active', 'expired']),
  productId: shortText,
  expiresAt: instant,
});
export type Entitlement = z.infer<typeof entitlementSchema>;
