import type { PlanOutline } from '@/domain/running/outline';

export const HALF: readonly PlanOutline[] = [
  {
    distance: 'HM',
    level: 'beginner',
    method: 'Higdon',
    lengths: [12, 9],
    runDays: 3,
    weekKm: [18, 20, 16, 22, 24, 26, 21, 29, 32, 34, 26, 11],
    longKm: [8, 9, 7, 10, 11, 13, 9, 14, 16, 17, 12],
    taperWeeks: 2,
    workouts: { build: [['tempo'], []], peak: [['tempo']] },
  },
  {
    distance: 'HM',
    level: 'intermediate',
    method: 'Pfitzinger',
    lengths: [12, 11, 8],
    runDays: 4,
    weekKm: [24, 26, 28, 23, 30, 32, 26, 35, 38, 41, 36, 15],
    longKm: [10, 11, 12, 10, 13, 14, 11, 16, 17, 19, 14],
    taperWeeks: 2,
    workouts: {
      base: [['tempo'], ['interval']],
      build: [['tempo'], ['interval']],
      peak: [['tempo']],
      taper: [['interval'], ['tempo']],
    },
  },
  {
    distance: 'HM',
    level: 'advanced',
    method: 'Hansons',
    lengths: [16, 12, 8],
    runDays: 5,
    weekKm: [42, 44, 46, 38, 48, 50, 52, 42, 53, 57, 46, 61, 64, 67, 52, 29],
    longKm: [13, 14, 15, 12, 15, 16, 17, 13, 17, 19, 15, 20, 21, 22, 16],
    taperWeeks: 2,
    workouts: {
      base: [['interval'], ['tempo']],
      build: [['interval', 'tempo']],
      peak: [
        ['interval', 'tempo'],
        ['tempo', 'pace'],
      ],
      taper: [['tempo']],
    },
  },
];
