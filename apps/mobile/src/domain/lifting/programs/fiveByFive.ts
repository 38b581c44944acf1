import { slotsOn, warmUp, work, type LiftProgram, type SetRow } from './program';

const fives = (sets: number): SetRow[] => [warmUp(50, 5), warmUp(75, 3), work(100, 5, sets)];

export const FIVE_BY_FIVE: LiftProgram = {
  template: {
    id: '5x5',
    name: '5×5',
    cycleDays: 4,
    slots: [
      ...slotsOn(0, { squat: fives(5), bench: fives(5), row: fives(5) }),
      ...slotsOn(2, { squat: fives(5), press: fives(5), deadlift: fives(1) }),
    ],
  },
  progression: 'linear',
  liftsPerWeek: [3, 2],
  besideLongRace: 2,
  startShare: 0.5,
  switchShare: 0.7,
  startsFrom: { row: { lift: 'bench', share: 0.7 } },
  missesBeforeCut: 3,
};
