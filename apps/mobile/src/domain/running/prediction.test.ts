import { athleteOn, dayIn, MON, runLogged, runOn, START, SUN } from '../day/testing/scenes';
import { sessionsIn, withEdits } from '../offers/preview';
import { pacesFor } from './paces';
import { predictFinish } from './prediction';
import { typedResultEdit } from './results';
import { RACE_KM } from './runs';
import { surpriseOf } from './secondLook';
import { predictedSec } from './vdot';

const half = { km: RACE_KM.HM, timeSec: 6480 };
const marathonOn = (weeklyKm, results = [half]) => predictFinish(RACE_KM.M, results, weeklyKm);

it.each([30, 55, 90])('is close to Vickers and Vertosick’s model on %d km a week', (km) => {
  const riegel = 42_195 / (half.timeSec * 2 ** 1.07);
  const speed = 0.16018617 + 0.83076202 * riegel + (0.06423826 * km) / 16.09344;
  expect(Math.abs((marathonOn(km).timeSec * speed) / 42_195 - 1)).toBeLessThan(0.025);
});

it('is in order for every runner, distance and week', () => {
  for (const from of Object.values(RACE_KM)) {
    for (const weeklyKm of [0, 20, 50, 110, 300]) {
      let slower = Infinity;
      for (let vdot = 15; vdot <= 85; vdot += 5) {
        const result = { km: from, timeSec: predictedSec(vdot, from) };
        const all = Object.values(RACE_KM).map((km) => ({
          km,
          ...predictFinish(km, [result], weeklyKm),
        }));
        const paces = all.map(({ km, timeSec }) => timeSec / km);
        expect(paces).toEqual([...paces].sort((a, b) => a - b));
        expect(all.find(({ km }) => km === from).timeSec).toBe(result.timeSec);
        expect(all.every((one) => one.lowSec < one.timeSec && one.timeSec < one.highSec)).toBe(
          true,
        );
        expect(paces[3]).toBeLessThan(slower);
        slower = paces[3];
      }
    }
  }
});

it('trusts the result that is nearer to the distance', () => {
  const fiveK = { km: 5, timeSec: 1200 };
  const [both, byHalf, byFiveK] = [[half, fiveK], [half], [fiveK]].map(
    (each) => marathonOn(55, each).timeSec,
  );
  expect(byHalf - both).toBeLessThan(both - byFiveK);
});

describe('for an athlete', () => {
  const context = athleteOn(dayIn(16, MON));
  const withHalf = withEdits(context, [typedResultEdit({ ...half, date: START })]);
  const logged = (from, share) =>
    withEdits(
      from,
      sessionsIn(from, { from: START, to: dayIn(15, SUN) })
        .filter(({ kind }) => kind === 'run')
        .map(({ date, run }) => runLogged(date, { km: run.km * share }, runOn(from, date))),
    ).records;

  it('takes the weeks as they were logged, else as they were planned', () => {
    const [planned, halved] = [pacesFor(withHalf.records), pacesFor(logged(withHalf, 0.5))];
    expect(planned.weeklyKm).toBeGreaterThan(45);
    expect(halved.weeklyKm / planned.weeklyKm).toBeCloseTo(0.5, 1);
    expect(halved.outlook.goalSec).toBeGreaterThan(planned.outlook.goalSec + 300);
  });

  it.each([
    ['a result', withHalf.records],
    ['only easy runs', logged(context, 1)],
  ])('asks for a second look at a 1:06 half, going by %s', (_, records) => {
    const look = (timeSec) =>
      surpriseOf(records, { ...half, timeSec, date: context.today })?.direction;
    expect([3960, 6100, 6900, 10_800].map(look)).toEqual([
      'faster',
      undefined,
      undefined,
      'slower',
    ]);
  });
});
