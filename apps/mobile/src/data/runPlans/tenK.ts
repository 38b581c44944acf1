import type { PlanOutline } from '@/domain/running/outline';

export const TEN_K: readonly PlanOutline[] = [
  {
    distance: '10K',
    level: 'beginner',
    method: 'Higdon',
    lengths: [10, 9, 6],
    runDays: 3,
    first: { km: 10, longKm: 4 },
    peak: { km: 19, longKm: 8.5 },
    taper: [{ km: 0.48, longKm: 0 }],
    workouts: { peak: [['progression'], ['tempo']] },
  },
  {
    distance: '10K',
    level: 'intermediate',
    method: 'Daniels',
    lengths: [12, 8, 4],
    runDays: 4,
    first: { km: 24, longKm: 10 },
    peak: { km: 38, longKm: 15 },
    taper: [{ km: 0.45, longKm: 0 }],
    workouts: {
      base: [['tempo'], ['hills'], ['progression']],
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
    first: { km: 45, longKm: 14 },
    peak: { km: 62, longKm: 19 },
    taper: [
      { km: 0.82, longKm: 0.8 },
      { km: 0.7, longKm: 0.7 },
      { km: 0.38, longKm: 0 },
    ],
    workouts: {
      base: [['tempo'], ['hills'], ['progression']],
      build: [['interval', 'tempo']],
      peak: [['interval', 'tempo']],
      taper: [['interval']],
    },
  },
];
