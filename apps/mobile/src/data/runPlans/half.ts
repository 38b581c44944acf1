import type { PlanOutline } from '@/domain/running/outline';

export const HALF: readonly PlanOutline[] = [
  {
    distance: 'HM',
    level: 'beginner',
    method: 'Higdon',
    lengths: [12, 9],
    runDays: 3,
    first: { km: 18, longKm: 8 },
    peak: { km: 34, longKm: 17 },
    taper: [
      { km: 0.76, longKm: 0.7 },
      { km: 0.33, longKm: 0 },
    ],
    rehearsals: [2],
    workouts: { build: [['progression'], [], ['tempo']], peak: [['tempo'], ['pace']] },
  },
  {
    distance: 'HM',
    level: 'intermediate',
    method: 'Pfitzinger',
    lengths: [12, 11, 8],
    runDays: 4,
    first: { km: 24, longKm: 10 },
    peak: { km: 41, longKm: 19 },
    taper: [
      { km: 0.87, longKm: 0.74 },
      { km: 0.36, longKm: 0 },
    ],
    rehearsals: [2, 5],
    workouts: {
      base: [['tempo'], ['hills'], ['progression']],
      build: [['tempo'], ['interval']],
      peak: [['tempo'], ['pace']],
      taper: [['interval'], ['pace']],
    },
  },
  {
    distance: 'HM',
    level: 'advanced',
    method: 'Hansons',
    lengths: [16, 12, 8],
    runDays: 5,
    first: { km: 42, longKm: 13 },
    peak: { km: 67, longKm: 22 },
    taper: [
      { km: 0.78, longKm: 0.73 },
      { km: 0.43, longKm: 0 },
    ],
    rehearsals: [2, 6],
    workouts: {
      base: [['hills'], ['tempo'], ['interval']],
      build: [['interval', 'tempo']],
      peak: [
        ['interval', 'tempo'],
        ['tempo', 'pace'],
      ],
      taper: [['tempo'], ['pace']],
    },
  },
];
