import type { PlanOutline } from '@/domain/running/outline';

export const MARATHON: readonly PlanOutline[] = [
  {
    distance: 'M',
    level: 'beginner',
    method: 'Higdon',
    lengths: [18, 15],
    runDays: 4,
    weekKm: [25, 28, 22, 31, 34, 27, 37, 41, 44, 35, 48, 52, 41, 52, 56, 40, 29, 12],
    longKm: [10, 12, 9, 14, 16, 12, 18, 21, 23, 16, 26, 28, 19, 24, 30, 19, 13],
    taperWeeks: 3,
    workouts: { build: [['tempo'], []], peak: [['pace'], []], taper: [['pace'], [], []] },
  },
  {
    distance: 'M',
    level: 'intermediate',
    method: 'Higdon',
    lengths: [18, 15, 12],
    runDays: 4,
    weekKm: [32, 35, 28, 38, 40, 32, 42, 46, 50, 40, 55, 60, 46, 58, 62, 44, 31, 13],
    longKm: [13, 15, 12, 17, 18, 14, 20, 23, 26, 18, 29, 32, 20, 25, 32, 21, 14],
    taperWeeks: 3,
    workouts: {
      base: [['tempo'], ['interval']],
      build: [['tempo'], ['pace'], ['interval']],
      peak: [['pace'], ['tempo']],
      taper: [['pace'], ['tempo'], ['pace']],
    },
  },
  {
    distance: 'M',
    level: 'advanced',
    method: 'Pfitzinger',
    lengths: [18, 15, 12],
    runDays: 5,
    weekKm: [50, 53, 44, 56, 59, 48, 61, 66, 71, 57, 76, 81, 64, 80, 85, 70, 49, 34],
    longKm: [16, 17, 14, 18, 20, 16, 21, 23, 25, 19, 27, 29, 21, 26, 30, 23, 16],
    taperWeeks: 3,
    workouts: {
      base: [['tempo'], ['interval']],
      build: [
        ['tempo', 'pace'],
        ['interval', 'pace'],
      ],
      peak: [['tempo', 'pace']],
      taper: [['interval', 'pace'], ['tempo'], ['pace']],
    },
  },
];
