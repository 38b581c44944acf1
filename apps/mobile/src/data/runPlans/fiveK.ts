import type { PlanOutline } from '@/domain/running/outline';

export const FIVE_K: readonly PlanOutline[] = [
  {
    distance: '5K',
    level: 'beginner',
    method: 'Higdon',
    lengths: [8, 7, 4, 3],
    runDays: 3,
    first: { km: 6.5, longKm: 2.5 },
    peak: { km: 13, longKm: 5 },
    taper: [{ km: 0.56, longKm: 0 }],
    workouts: {},
    runWalk: true,
  },
  {
    distance: '5K',
    level: 'intermediate',
    method: 'Daniels',
    lengths: [10, 6, 3],
    runDays: 4,
    first: { km: 22, longKm: 9 },
    peak: { km: 33, longKm: 13 },
    taper: [{ km: 0.42, longKm: 0 }],
    workouts: {
      base: [['tempo'], ['hills']],
      build: [['interval'], ['interval'], ['tempo']],
      peak: [['interval']],
      taper: [['interval']],
    },
  },
  {
    distance: '5K',
    level: 'advanced',
    method: 'Daniels',
    lengths: [12, 8, 5],
    runDays: 5,
    first: { km: 40, longKm: 12 },
    peak: { km: 57, longKm: 17 },
    taper: [
      { km: 0.82, longKm: 0.8 },
      { km: 0.72, longKm: 0.72 },
      { km: 0.4, longKm: 0 },
    ],
    workouts: {
      base: [['tempo'], ['hills']],
      build: [['interval', 'tempo']],
      peak: [['interval', 'tempo']],
      taper: [['interval']],
    },
  },
];
