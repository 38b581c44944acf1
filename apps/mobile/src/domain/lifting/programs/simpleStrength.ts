import { accessory, slotsOn, warmUp, work, type LiftProgram, type SetRow } from './program';

const ramp = (...reps: number[]): SetRow[] => [
  ...reps.map((count, index) => warmUp(60 + 10 * index, count)),
  work(100, 5),
];
const FIVES = ramp(5, 5, 5, 5);
const PULLS = ramp(5, 3, 2, 1);

const during = (stage: Pick<SetRow, 'from' | 'until'>, rows: SetRow[]): SetRow[] =>
  rows.map((row) => ({ ...row, ...stage }));

export const SIMPLE_STRENGTH: LiftProgram = {
  template: {
    id: 'RSS',
    name: 'RSS',
    cycleDays: 4,
    slots: [
      ...slotsOn(0, {
        squat: FIVES,
        bench: FIVES,
        deadlift: during({ until: 12 }, PULLS),
        chinUp: during({ from: 12 }, accessory(3, 8)),
      }),
      ...slotsOn(2, {
        squat: during({ until: 24 }, FIVES),
        press: FIVES,
        deadlift: PULLS,
        curl: during({ from: 24 }, accessory(3, 10)),
        tricepsExtension: during({ from: 24 }, accessory(3, 10)),
      }),
    ],
  },
  progression: 'linear',
  liftsPerWeek: [3, 2],
  startShare: 0.7,
  switchShare: 0.7,
  ofPress: { curl: 0.35, tricepsExtension: 0.3 },
  smallSteps: true,
  missesBeforeCut: 2,
};
