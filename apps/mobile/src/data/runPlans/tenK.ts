import type { PlanOutline } from '@/domain/running/outline';

export const TEN_K: readonly PlanOutline[] = [
  {
    distance: '10K',
    level: 'beginner',
    method: 'Higdon',
    lengths: [10, 9, 6],
    runDays: 3,
    weekKm: [10, 11, 12, 10, 13, 15, 12, 17, 19, 9],
    longKm: [4, 4.5, 5, 4, 5.5, 6.5, 5, 7.5, 8.5],
    taperWeeks: 1,
    workouts: { peak: [['tempo']] },
    runWalk: [
      [240, 60],
      [480, 60],
    ],
  },
  {
    distance: '10K',
    level: 'intermediate',
    method: 'Daniels',
    lengths: [12, 8, 4],
    runDays: 4,
    weekKm: [24, 25, 27, 22, 28, 30, 31, 25, 32, 35, 38, 17],
    longKm: [10, 10, 11, 9, 11, 12, 12, 10, 13, 14, 15],
    taperWeeks: 1,
    workouts: {
      base: [['tempo'], ['interval']],
      build: [['interval'], ['tempo']],
      peak: [['tempo'], ['interval']],
      taper: [['interval']],
    },
  },
  {
    distance: '10K',
    level: 'advanced',
    method: 'Pfitzinger',
    lengths: [12, 8, 5],
    runDays: 5,
    weekKm: [45, 48, 51, 41, 53, 56, 45, 59, 62, 51, 43, 24],
    longKm: [14, 15, 16, 13, 16, 17, 14, 18, 19, 15, 13],
    taperWeeks: 2,
    workouts: {
      base: [['tempo'], ['tempo'], ['interval']],
      build: [['interval', 'tempo']],
      peak: [['interval', 'tempo']],
      taper: [['interval']],
    },
  },
];
