import { useShallow } from 'zustand/react/shallow';

import { exerciseOf, type ExerciseInfo, type ExerciseRecords } from '@/domain/exercises/catalogue';
import { useRecordStore } from '@/store/records';

export const useExerciseRecords = (): ExerciseRecords =>
  useRecordStore(useShallow(({ records }) => ({ Exercise: records.Exercise })));

export const useExercise = (id: string): ExerciseInfo => exerciseOf(useExerciseRecords(), id);
