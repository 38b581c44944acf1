import type { PlanOutline } from '@/domain/running/outline';

export const MARATHON: readonly PlanOutline[] = [
  {
    distance: 'M',
    level: 'beginner',
    method: 'Higdon',
    lengths: [18, 15],
    runDays: 4,
    first: { km: 25, longKm: 11 },
    peak: { km: 60, longKm: 30 },
    taper: [
      { km: 0.72, longKm: 0.63 },
      { km: 0.52, longKm: 0.43 },
      { km: 0.2, longKm: 0 },
    ],
    rehearsals: [2],
    workouts: {
      build: [['tempo'], ['progression'], ['pace']],
      peak: [['pace'], ['tempo']],
      taper: [['pace'], [], ['pace']],
    },
  },
  {
    distance: 'M',
    level: 'intermediate',
    method: 'Higdon',
    lengths: [18, 15, 12],
    runDays: 4,
    first: { km: 32, longKm: 13 },
    peak: { km: 64, longKm: 32 },
    taper: [
      { km: 0.7, longKm: 0.66 },
      { km: 0.5, longKm: 0.44 },
      { km: 0.2, longKm: 0 },
    ],
    rehearsals: [2, 6],
    workouts: {
      base: [['tempo'], ['interval'], ['hills']],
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
    first: { km: 50, longKm: 16 },
    peak: { km: 85, longKm: 30 },
    taper: [
      { km: 0.82, longKm: 0.77 },
      { km: 0.58, longKm: 0.53 },
      { km: 0.4, longKm: 0 },
    ],
    rehearsals: [2, 5, 7],
    workouts: {
      base: [['tempo'], ['interval'], ['hills']],
      build: [
        ['tempo', 'pace'],
        ['interval', 'pace'],
      ],
      peak: [['tempo', 'pace']],
      taper: [['interval', 'pace'], ['tempo'], ['pace']],
    },
  },
];
