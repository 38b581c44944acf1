import { liftingByWeek } from './seasonLoad';
import { Lifter, START } from './testing/lifter';

it('adds up each week’s top sets, done and to come, and dips in the deload', () => {
  const athlete = new Lifter('5/3/1', { days: 2 });
  athlete.lift();
  const weeks = liftingByWeek({ records: athlete.records, today: athlete.today }, START, 4);
  expect(weeks[0]).toEqual({ liftedKg: 152.5 + 77.5, plannedKg: 167.5 + 45 });
  expect(weeks[3].plannedKg).toBeLessThan(0.7 * weeks[2].plannedKg);
});
