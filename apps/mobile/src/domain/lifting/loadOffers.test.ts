import { offerText } from '@/i18n/phrases/offerTexts';

import { athleteOn, dayIn, MON } from '../day/testing/scenes';
import { declineOffer, offersFor } from '../offers/offers';
import { withEdits } from '../offers/preview';
import { positionOn } from '../schedule/position';
import { plusDays } from '../time/civil';
import { changeMax, currentLoadsOf } from './currentLoads';
import { loadOffers } from './loadOffers';
import { Lifter, short } from './testing/lifter';

const UNITS = { weight: 'kg', distance: 'km' } as const;

describe('a grind', () => {
  function afterHardSquats() {
    const athlete = new Lifter('5x5');
    const { sets } = athlete.ahead()[0];
    const hard = sets.map((set, index) => ({
      ...set,
      index,
      rpe: set.exercise === 'squat' ? 9.5 : 7,
    }));
    athlete.lift(undefined, { sets: hard });
    return athlete;
  }

  it('is offered a hold at the load that was lifted, which ends by itself', () => {
    const athlete = afterHardSquats();
    const [offer] = loadOffers(athlete);
    expect(offerText(offer, athlete.today, UNITS).message).toMatch(
      /^Stay at 100 kg until Tue 2 Mar/,
    );
    athlete.apply(...offer.actions[0].edits);
    athlete.repeat(12);
    expect([athlete.load('squat'), loadOffers(athlete)]).toEqual([100, []]);
    athlete.lift();
    expect(athlete.load('squat')).toBe(105);
  });

  it('keeps the spec’s step when it is turned down', () => {
    const athlete = afterHardSquats();
    athlete.apply(...loadOffers(athlete)[0].declineEdits);
    expect([athlete.load('squat'), loadOffers(athlete)]).toEqual([105, []]);
  });

  it('is also seen in missed reps, for those who log no RPE', () => {
    const athlete = new Lifter('5x5');
    athlete.lift(short('bench'));
    expect(loadOffers(athlete)).toMatchObject([{ kind: 'grind', lifts: [{ exercise: 'bench' }] }]);
  });
});

describe.each(['5/3/1', '5x5'] as const)('the peak phase in %s', (liftProgram) => {
  const start = athleteOn(dayIn(1, MON), { liftProgram });
  const weeks = Array.from({ length: 18 }, (_, week) => dayIn(week + 1, MON));
  const today = weeks.find((date) => positionOn(start.records, date).phase === 'peak');
  const touched = currentLoadsOf(start.records, today).map((lift) =>
    changeMax(start.records, today, lift),
  );
  const peak = withEdits({ ...start, today }, touched);
  const holdOffer = (context) => offersFor(context).find(({ kind }) => kind === 'holdLegs');

  it('offers to hold the leg lifts until the race', () => {
    expect(holdOffer({ ...peak, today: plusDays(today, -1) })).toBeUndefined();
    const { records } = withEdits(peak, holdOffer(peak).actions[0].edits);
    const heldOn = (date) =>
      currentLoadsOf(records, date).flatMap((l) => (l.hold ? l.exercise : []));
    const { date } = records.Race[0];
    expect([heldOn(date), heldOn(plusDays(date, 1))]).toEqual([['squat', 'deadlift'], []]);
  });

  it('asks once', () => {
    const declined = withEdits(peak, declineOffer(peak, holdOffer(peak)));
    expect(holdOffer({ ...declined, today: plusDays(today, 10) })).toBeUndefined();
  });
});
