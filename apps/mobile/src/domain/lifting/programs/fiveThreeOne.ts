import { accessory, slotsOn, warmUp, work, type LiftProgram, type SetRow } from './program';

const allOut = (pctTM: number, reps: number): SetRow => ({ ...work(pctTM, reps), allOut: true });

const WARM_UP = [warmUp(40, 5), warmUp(50, 5), warmUp(60, 3)];
const WEEKS = [
  [...WARM_UP, work(65, 5), work(75, 5), allOut(85, 5)],
  [...WARM_UP, work(70, 3), work(80, 3), allOut(90, 3)],
  [...WARM_UP, work(75, 5), work(85, 3), allOut(95, 1)],
  [work(40, 5), work(50, 5), work(60, 5)],
];

export const FIVE_THREE_ONE: LiftProgram = {
  template: {
    id: '5/3/1',
    name: '5/3/1',
    cycleDays: 28,
    slots: WEEKS.flatMap((sets, week) => [
      ...slotsOn(week * 7, { press: sets, chinUp: accessory(3, 8) }),
      ...slotsOn(week * 7 + 1, { deadlift: sets, legRaise: accessory(3, 10) }),
      ...slotsOn(week * 7 + 3, { bench: sets, dumbbellRow: accessory(3, 10) }),
      ...slotsOn(week * 7 + 4, { squat: sets, calfRaise: accessory(3, 15) }),
    ]),
  },
  progression: 'cycle',
  liftsPerWeek: [3, 2, 4],
  days: {
    2: [
      [3, 2],
      [1, 0],
    ],
    3: [[3, 2], [0], [1]],
    4: [[0], [1], [2], [3]],
  },
  startShare: 0.9,
  switchShare: 0.9,
  ofPress: { dumbbellRow: 0.35 },
};
