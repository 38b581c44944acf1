import { derivedId, type EquipmentKind, type Exercise, type MainLift } from '@rlt/records';

import type { RecordSet, Saved } from '../records/recordSet';
import { BUNDLED, isBundled, MOVEMENTS, type BundledRow, type Movement } from './bundled';

export type ExerciseRecords = Pick<RecordSet, 'Exercise'>;

/** What an exercise is, bundled or the athlete's own. `exerciseName` has its name. */
export interface ExerciseInfo {
  id: string;
  equipment: EquipmentKind;
  /** Heavy leg work, for the conflict rule. */
  lowerBody: boolean;
  /** Any leg work, calves and hips included. */
  worksLegs: boolean;
  /** The athlete's own step. `stepKgOf` gives the step of any exercise. */
  stepKg?: number;
  movement?: Movement;
  /** Its 1RM as a share of a main lift's. */
  estimate?: { like: MainLift; share: number };
}

// An own exercise's id holds its name, so its logs read the same wherever they go and whatever
// becomes of its record. The prefix keeps it apart from the bundled ids.
const OWN = 'own:';

export const ownExerciseId = (name: string): string => OWN + name;

export const ownNameIn = (id: string): string | undefined =>
  id.startsWith(OWN) ? id.slice(OWN.length) : undefined;

/** Names that differ only in case, spaces or hyphens are one name. */
export const nameKey = (name: string): string =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s-]+/g, '');

const keyOf = (id: string): string => (ownNameIn(id) === undefined ? id : nameKey(id));

export const exerciseRecordId = (id: string): string => derivedId('Exercise', keyOf(id));

export function exerciseRecordOf(
  records: ExerciseRecords,
  id: string,
): Saved<Exercise> | undefined {
  if (records.Exercise.length === 0) return undefined;
  const recordId = exerciseRecordId(id);
  return records.Exercise.find((record) => record.id === recordId);
}

const BUNDLED_INFO = new Map(
  Object.entries<BundledRow>(BUNDLED).map(
    ([id, [movement, equipment, like, share]]): [string, ExerciseInfo] => [
      id,
      {
        id,
        equipment,
        movement,
        lowerBody: MOVEMENTS[movement].legs === 'heavy',
        worksLegs: MOVEMENTS[movement].legs !== 'none',
        estimate: like && share ? { like, share } : undefined,
      },
    ],
  ),
);

function ownInfo(id: string, record: Exercise = {}): ExerciseInfo {
  const { equipment = 'other', lowerBody = false, stepKg } = record;
  return { id, equipment, lowerBody, worksLegs: lowerBody, stepKg };
}

const ownCache = new WeakMap<RecordSet['Exercise'], Map<string, ExerciseInfo>>();

/** Answers for any id, also that of a deleted exercise or of one that this version does not know. */
export function exerciseOf(records: ExerciseRecords, id: string): ExerciseInfo {
  const bundled = BUNDLED_INFO.get(id);
  if (bundled) return bundled;
  const known = ownCache.get(records.Exercise) ?? new Map<string, ExerciseInfo>();
  const info = known.get(id) ?? ownInfo(id, exerciseRecordOf(records, id));
  ownCache.set(records.Exercise, known.set(id, info));
  return info;
}

export const ownExercises = (records: ExerciseRecords): ExerciseInfo[] =>
  records.Exercise.flatMap((record) =>
    record.name && !record.deleted ? ownInfo(ownExerciseId(record.name), record) : [],
  );

/** Every exercise that can be chosen. */
export const allExercises = (records: ExerciseRecords): ExerciseInfo[] => [
  ...BUNDLED_INFO.values(),
  ...ownExercises(records),
];

const MOST_ALTERNATIVES = 8;

/** The same movement first, then the nearest other. An own exercise is matched by its leg work. */
export function alternativesTo(records: ExerciseRecords, id: string): ExerciseInfo[] {
  const { movement, lowerBody, equipment } = exerciseOf(records, id);
  const others = allExercises(records).filter((other) => other.id !== id);
  const alike = movement
    ? [movement, MOVEMENTS[movement].near].flatMap((wanted) =>
        others.filter((other) => other.movement === wanted),
      )
    : others.filter((other) => other.lowerBody === lowerBody && other.equipment === equipment);
  return alike.slice(0, MOST_ALTERNATIVES);
}

export const isKnownExercise = (records: ExerciseRecords, id: string): boolean =>
  isBundled(id) || !!exerciseRecordOf(records, id)?.name;
