import { reasonsText } from '@/i18n/phrases/day';
import { offerText } from '@/i18n/phrases/offerTexts';

import { trainingDayOn } from '../day/day';
import { topSetOf } from '../day/liftSets';
import { athleteOn, dayIn, liftOn, MON, START, withAbsence } from '../day/testing/scenes';
import { addReadings } from '../readings/edits';
import { datesIn, plusDays } from '../time/civil';
import { unitsOf } from '../units/units';
import { declineOffer, offersFor } from './offers';
import { sessionsIn, withEdits } from './preview';

const ONSET = dayIn(4, MON);

/** Sixty usual days, then HRV 26% down and resting HR 6 up. `day` counts from the onset. */
function slumping(day: number, onset = ONSET, today = {}) {
  const date = plusDays(onset, day);
  const days = datesIn({ from: plusDays(onset, -60), to: date }).map((each, index) => ({
    date: each,
    hrvMs: (58 + 4 * (index % 3)) * (each < onset ? 1 : 0.74),
    restingHr: 49 + (index % 3) + (each < onset ? 0 : 6),
    sleepMin: 480,
    ...(each === date && today),
  }));
  return withEdits({ ...athleteOn(START), today: date }, addReadings([], days, 'file'));
}
const offerOf = (context) => offersFor(context).find(({ kind }) => kind === 'lighterWeek');

it('offers a lighter week within days, and still when the red days have stopped', () => {
  expect(offerOf(slumping(-1))).toBeUndefined();
  expect(offerOf(slumping(2))).toBeDefined();
  const later = slumping(21);
  expect(trainingDayOn(later, later.today).band).not.toBe('red');
  const { lines } = offerText(offerOf(later), later.today, unitsOf(undefined));
  expect(lines.map(({ label }) => label)).toEqual(['Running', 'Loads']);
});

it('lightens both sports for seven days, and keeps the workout’s pace', () => {
  const before = slumping(21);
  const after = withEdits(before, offerOf(before).actions[0].edits);
  const week = sessionsIn(after, { from: before.today, to: plusDays(before.today, 6) });
  expect(week.some(({ planned }) => planned.isHard)).toBe(true);
  for (const session of week) {
    expect(reasonsText(session)).toContain('A lighter week');
    if (session.kind === 'run') {
      expect(session.run.km).toBeCloseTo(session.planned.detail.km * 0.7);
      expect(session.run.type).toBe(session.planned.detail.type);
    } else {
      expect(topSetOf(session.sets).kg).toBeLessThan(topSetOf(session.prescribed).kg);
      expect([session.neutral, session.sets.some(({ allOut }) => allOut)]).toEqual([true, false]);
    }
  }
  const next = sessionsIn(after, {
    from: plusDays(before.today, 7),
    to: plusDays(before.today, 13),
  });
  expect(next.flatMap(({ reliefs }) => reliefs)).toEqual([]);
  expect(offerOf(after)).toBeUndefined();
});

it('waits a week after a lighter week or a refusal, then says that it is still low', () => {
  const week = {
    reason: 'slump',
    mode: 'lighten',
    from: plusDays(ONSET, 3),
    to: plusDays(ONSET, 9),
  };
  expect(offerOf(withAbsence(slumping(14), week))).toBeUndefined();
  expect(offerOf(withAbsence(slumping(18), week)).again).toBe(true);
  const refusal = declineOffer(slumping(10), offerOf(slumping(10)));
  expect(offerOf(withEdits(slumping(14), refusal))).toBeUndefined();
  expect(offerOf(withEdits(slumping(18), refusal))).toBeDefined();
});

it('leaves the taper alone', () => {
  expect(offerOf(slumping(7, dayIn(16, MON)))).toBeUndefined();
});

it('advises skipping the set of a green day in a slump', () => {
  const green = slumping(21, ONSET, { hrvMs: 52, restingHr: 54 });
  expect(liftOn(green)).toMatchObject({ adjustment: 'pushed', skipAdvised: 'slump' });
});
