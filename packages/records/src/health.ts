import { z } from 'zod';

import { importedReadingsFields } from './imports';
import { civilDate, extensibleObject, shortText, within } from './fields';
import { LIMITS } from './limits';

export const HRV_METHODS = ['sdnn', 'rmssd'] as const;
export type HrvMethod = (typeof HRV_METHODS)[number];

/** In order of precedence. Each source has its own record for a day, so none blanks another. */
export const READING_SOURCES = ['typed', 'file', 'ios', 'android'] as const;
export type ReadingSource = (typeof READING_SOURCES)[number];

export const healthDailySchema = extensibleObject({
  date: civilDate,
  hrvMs: within(LIMITS.hrvMs).nullish(),
  restingHr: within(LIMITS.restingHr).int().nullish(),
  sleepMin: within(LIMITS.sleepMin).int().nullish(),
  hrvMethod: z.enum(HRV_METHODS).optional(),
  source: z.enum(READING_SOURCES).default('typed'),
  ...importedReadingsFields,
  /** What measured the HRV, as a short name in lower case such as `whoop`. */
  wearable: shortText.optional(),
  /** The wearable was known by this name before, so its baseline carries on. */
  sameAs: shortText.optional(),
  /** The HRV that the athlete said was real, though it looks like a glitch. */
  confirmedHrvMs: within(LIMITS.hrvMs).optional(),
  /** Readings that the athlete left out. They stay stored, and count as missing. */
  leftOut: z
    .array(z.enum(['hrvMs', 'restingHr', 'sleepMin']))
    .max(3)
    .optional(),
});
export type HealthDaily = z.infer<typeof healthDailySchema>;

export const BANDS = ['red', 'yellow', 'green'] as const;
export type Band = (typeof BANDS)[number];

export const recoveryScoreSchema = extensibleObject({
  date: civilDate,
  score: z.int().min(0).max(100),
  band: z.enum(BANDS),
  inputsUsed: z.int().min(1).max(3),
});
export type RecoveryScore = z.infer<typeof recoveryScoreSchema>;
