import { parse, v4, v5 } from 'uuid';
import type { z } from 'zod';

import { entitlementSchema, userSchema } from './athlete';
import { absenceSchema, dayNoteSchema, nutritionTargetSchema, sessionChoiceSchema } from './daily';
import { exerciseSchema } from './exercise';
import { fingerprintOf } from './fingerprint';
import { healthDailySchema, recoveryScoreSchema } from './health';
import { importSchema } from './imports';
import { trainingMaxSchema } from './lifting';
import { paceChangeSchema, raceResultSchema, raceSchema } from './running';
import { enrollmentSchema, plannedSessionSchema } from './schedule';
import { sessionLogSchema } from './sessionLog';

/** Records that grow by the day. Each has a `date`, and is stored and loaded by its month. */
const DAILY_SCHEMAS = {
  PlannedSession: plannedSessionSchema,
  SessionLog: sessionLogSchema,
  HealthDaily: healthDailySchema,
  RecoveryScore: recoveryScoreSchema,
  NutritionTarget: nutritionTargetSchema,
  SessionChoice: sessionChoiceSchema,
  DayNote: dayNoteSchema,
};

export const RECORD_SCHEMAS = {
  User: userSchema,
  Entitlement: entitlementSchema,
  Race: raceSchema,
  RaceResult: raceResultSchema,
  PaceChange: paceChangeSchema,
  Enrollment: enrollmentSchema,
  TrainingMax: trainingMaxSchema,
  Exercise: exerciseSchema,
  Absence: absenceSchema,
  Import: importSchema,
  ...DAILY_SCHEMAS,
};

/** Changes by itself with any schema, so that phones check their stored records again. */
export const SCHEMA_EDITION = fingerprintOf(RECORD_SCHEMAS);

export type RecordType = keyof typeof RECORD_SCHEMAS;
export type DailyRecordType = keyof typeof DAILY_SCHEMAS;
export type RecordData<Type extends RecordType> = z.infer<(typeof RECORD_SCHEMAS)[Type]>;

export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];

export const isRecordType = (type: string): type is RecordType =>
  Object.hasOwn(RECORD_SCHEMAS, type);

export const isDailyType = (type: RecordType): type is DailyRecordType => type in DAILY_SCHEMAS;

const ID_NAMESPACE = '6f1d3c0a-52b7-4e8e-9a41-7c2e5b90d3f6';

/** The id of a record that is named by what it is, so that two phones make the same one. */
export function derivedId(type: RecordType, ...parts: (string | number)[]): string {
  return v5([type, ...parts].join('|'), ID_NAMESPACE);
}

/** The caller brings the randomness, because Hermes has no global `crypto`. */
export const randomId = (fill: (bytes: Uint8Array) => Uint8Array): string =>
  v4({ random: fill(new Uint8Array(16)) });

/** Derives the ids of a record's many children. With it as the namespace, each takes half the hashing. */
export function idsUnder(parentId: string): (name: string) => string {
  const namespace = parse(parentId);
  return (name) => v5(name, namespace);
}
