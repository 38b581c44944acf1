import { z } from 'zod';

import { civilDate, extensibleObject, instant, shortText, uuid } from './fields';

export const MAX_NAMES = 1000;

const count = z.int().min(0);

/** One import of files. What it added carries its id as `importId`, so it can be taken back whole. */
export const importSchema = extensibleObject({
  /** The first file's format, such as `strong`. */
  kind: shortText,
  fileName: z.string().max(200),
  at: instant,
  /** The days that it added to. */
  from: civilDate,
  to: civilDate,
  counts: extensibleObject({ days: count, runs: count, lifts: count }).partial(),
  /** The own exercises that it added, by id. */
  exercises: z.array(shortText).max(MAX_NAMES).optional(),
  /** By a name in the file, the exercise that the athlete chose for it. Later imports follow it. */
  matches: z.record(shortText, shortText).optional(),
});
export type Import = z.infer<typeof importSchema>;

export const MAX_IMPORTS_A_DAY = 10;

/** What one import gave a day. Readings that were imported before imports had ids have none. */
const importedPartSchema = extensibleObject({
  importId: uuid.optional(),
  hrvMs: z.number().optional(),
  restingHr: z.number().optional(),
  sleepMin: z.number().optional(),
  hrvMethod: shortText.optional(),
  wearable: shortText.optional(),
});

/** The fields by which a day's imported readings are taken back. */
export const importedReadingsFields = {
  /** The newest import that changed the day. */
  importId: uuid.optional(),
  /** Oldest first, once a second import has changed the day, so that any one can be taken back. */
  parts: z.array(importedPartSchema).max(MAX_IMPORTS_A_DAY).optional(),
};
