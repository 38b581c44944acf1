// The two messages between phone and watch. Each travels as one JSON string, and either may be
// lost, late or repeated. `apps/mobile/targets/watch/Messages.swift` declares them again in Swift.
import { LIMITS, shortText, uuid, within } from '@rlt/records';
import { z } from 'zod';

/** Raised only for a change that an older reader would get wrong. A new optional field needs none. */
export const WATCH_FORMAT = 1;

const YEAR_2100 = Date.UTC(2100, 0);

/** In ms since the epoch. */
const epochMs = z.number().min(0).max(YEAR_2100);

const liftedSetSchema = z.object({
  /** The set's place in the session. */
  index: z.int().min(0),
  exercise: shortText,
  reps: within(LIMITS.reps).int(),
  kg: within(LIMITS.loadKg),
});

const shownSetSchema = liftedSetSchema.extend({
  /** These three are ready to show, in the athlete's language and units. */
  name: z.string(),
  caption: z.string(),
  load: z.string(),
  /** The plates on each side of a barbell, ready to show. */
  plates: z.string().optional(),
  /** The loads to step through, in kg and lightest first, where the unit's step does not fit. */
  loads: z.array(within(LIMITS.loadKg)).optional(),
  restSec: z.int().min(0),
});
export type ShownSet = z.infer<typeof shownSetSchema>;

/** What a watch needs in order to step a load: the unit's name, its kg, and a step in that unit. */
const loadUnitSchema = z.object({
  name: z.string(),
  kg: z.number().positive(),
  step: z.number().positive(),
});
export type LoadUnit = z.infer<typeof loadUnitSchema>;

/** The prescription and adjustment that a lift is shown from. Only the phone reads it. */
const prescription = z.string().optional();

const shownLiftSchema = z.object({
  session: uuid,
  title: z.string(),
  started: z.boolean(),
  finished: z.boolean(),
  /** The sets still to do, in order. */
  sets: z.array(shownSetSchema),
  unit: loadUnitSchema.optional(),
  prescription,
});
export type ShownLift = z.infer<typeof shownLiftSchema>;

/** Ready to show: a title, and a line for each step. */
const shownRunSchema = z.object({ title: z.string(), steps: z.array(z.string()) });
export type ShownRun = z.infer<typeof shownRunSchema>;

/** Phone to watch: all that the watch shows. Each one replaces the last. */
export const briefingSchema = z.object({
  v: z.literal(WATCH_FORMAT),
  type: z.literal('briefing'),
  sentAt: epochMs,
  /** Left out when nobody is signed in. */
  account: uuid.optional(),
  /** A lift cannot be started from this moment on. */
  entitledUntil: epochMs,
  /** The end of the day that it describes. */
  validUntil: epochMs,
  lift: shownLiftSchema.optional(),
  /** Those still to do. */
  runs: z.array(shownRunSchema).optional(),
  restEndsAt: epochMs.optional(),
  /** The taps that the phone has stored, which the watch may now forget. */
  stored: z.array(uuid),
  /** A deleted account, whose taps the watch must forget. */
  erase: uuid.optional(),
});
export type Briefing = z.infer<typeof briefingSchema>;

const tapped = { id: uuid, account: uuid, session: uuid, at: epochMs, prescription };

/** One thing that the athlete did on the watch, with the prescription of the lift that it showed. */
export const tapSchema = z.discriminatedUnion('kind', [
  z.object({ ...tapped, kind: z.enum(['set', 'skipSet']), set: liftedSetSchema }),
  z.object({ ...tapped, kind: z.enum(['skipRest', 'finish']) }),
]);
export type Tap = z.infer<typeof tapSchema>;

/** Watch to phone: every tap not yet stored, oldest first. With none, it asks for a briefing. */
export interface TapReport {
  v: typeof WATCH_FORMAT;
  type: 'taps';
  taps: Tap[];
}

/** A prescription is long, so a report leaves it out of a tap that has the same one as the tap before. */
export const reportOf = (taps: readonly Tap[]): TapReport => ({
  v: WATCH_FORMAT,
  type: 'taps',
  taps: taps.map((tap, i) => {
    const before = taps[i - 1];
    const repeats = before?.session === tap.session && before.prescription === tap.prescription;
    return repeats ? { ...tap, prescription: undefined } : tap;
  }),
});
