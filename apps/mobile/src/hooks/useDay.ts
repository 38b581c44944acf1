import type { CivilDate } from '@rlt/records';

import { trainingDayOn } from '@/domain/day/day';
import type { DayContext, TrainingDay } from '@/domain/day/types';
import { dayContext, onDayChange } from '@/store/day';

import { useWhileShown } from './useWhileShown';

export const useDayContext = (): DayContext => useWhileShown(onDayChange, dayContext);

export const useDay = (date: CivilDate): TrainingDay => trainingDayOn(useDayContext(), date);
