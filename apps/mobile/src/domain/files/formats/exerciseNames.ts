import type { BundledId } from '../../exercises/bundled';

/** Other apps' names for our exercises. Our own name, alone or with its equipment, matches too. */
export const OTHER_NAMES: Partial<Record<BundledId, string[]>> = {
  squat: ['Back Squat', 'High Bar Squat', 'Low Bar Squat'],
  gobletSquat: ['Goblet Squat (Kettlebell)'],
  legPress: ['Seated Leg Press'],
  deadlift: ['Conventional Deadlift'],
  trapBarDeadlift: ['Hex Bar Deadlift', 'Deadlift Hex'],
  romanianDeadlift: ['RDL'],
  singleLegDeadlift: ['Single Leg Romanian Deadlift'],
  legCurl: ['Lying Leg Curl'],
  nordicCurl: ['Nordic Hamstring Curl'],
  splitSquat: ['Bulgarian Split Squat'],
  bench: ['Bench Press', 'Flat Bench Press'],
  dumbbellBench: ['Dumbbell Bench Press', 'Flat Dumbbell Bench Press'],
  inclineBench: ['Incline Bench Press'],
  closeGripBench: ['Close Grip Bench Press'],
  inclineDumbbellPress: ['Incline Dumbbell Bench Press'],
  pushUp: ['Pushup'],
  dip: ['Chest Dip', 'Triceps Dip'],
  dumbbellFly: ['Chest Fly (Dumbbell)', 'Flat Dumbbell Fly'],
  press: [
    'Overhead Press',
    'OHP',
    'Military Press',
    'Strict Military Press',
    'Barbell Shoulder Press',
  ],
  dumbbellPress: ['Overhead Press (Dumbbell)', 'Shoulder Press (Dumbbell)'],
  machineShoulderPress: ['Seated Shoulder Press (Machine)'],
  row: ['Bent Over Row'],
  dumbbellRow: ['Bent Over One Arm Row (Dumbbell)'],
  cableRow: ['Seated Cable Row'],
  chinUp: ['Chinup'],
  pullUp: ['Pullup'],
  curl: ['Bicep Curl', 'Bicep Curl (Barbell)', 'Barbell Curl'],
  tricepsPushdown: ['Triceps Pushdown (Cable - Straight Bar)'],
  hipAbduction: ['Hip Abductor'],
  legRaise: ['Hanging Leg Raise'],
  abWheel: ['Ab Roller'],
};

/** What a name says of an exercise that becomes the athlete's own. They can change it later. */
export const NAME_HINTS = {
  equipment: [
    ['dumbbell', /dumbbell|\bdb\b/i],
    ['cable', /cable/i],
    ['machine', /machine/i],
    ['barbell', /barbell/i],
  ],
  lowerBody:
    /^(?!.*calf).*(squat|deadlift|lunge|leg (press|curl|extension)|thrust|clean|step.?up)/i,
} as const;
