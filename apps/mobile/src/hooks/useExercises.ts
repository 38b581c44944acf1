import { useShallow } from 'zustand/react/shallow';

import { exerciseOf, type ExerciseInfo } from '@/domain/exercises/catalogue';
import type { LoadRecords } from '@/domain/exercises/loads';
import { useRecordStore } from '@/store/records';

export const useExerciseRecords = (): LoadRecords =>
  useRecordStore(useShallow(({ records: { Exercise, User } }) => ({ Exercise, User })));

export const useExercise = (id: string): ExerciseInfo => exerciseOf(useExerciseRecords(), id);
