import type { CivilDate } from '@rlt/records';

import type { DayContext } from '../day/types';
import type { OfferAction, OfferOf } from '../offers/types';
import { positionOn } from '../schedule/position';
import { daysBetween, plusDays } from '../time/civil';
import { changeMax, currentLoadsOf, type MaxChange } from './currentLoads';
import { cutLoad, gymOf } from './gym';
import type { LoadOrigin } from './loadOrigins';
import { hasCycle } from './programs';
import { loadKey } from './workouts';

const LAYOFF_DAYS = 21;
const GRIND_HOLD_DAYS = 28;
/** Longer than any peak phase, so that it is asked once for a race. */
const PEAK_QUIET_DAYS = 70;

type Reason = 'layoff' | 'missedReps' | 'grind' | 'holdLegs';

export type LoadOffer = {
  [Kind in Reason]: OfferOf<Kind> & {
    lifts: LoadOrigin[];
    /** The loads that its first action sets, or its cut if it has one. */
    toKg: number[];
    until?: CivilDate;
  };
}[Reason];

/** Loads that may now be too heavy, or that should stop rising for a while. */
export function loadOffers({ records, today, liftCheckpoint }: DayContext): LoadOffer[] {
  const loads = currentLoadsOf(records, today, liftCheckpoint).filter(({ kg }) => kg > 0);
  const position = positionOn(records, today);
  // Once the race is near, the taper holds every load by itself.
  if (position?.phase === 'taper' || position?.phase === 'recovery') return [];
  const gym = gymOf(records);
  type Change = (lift: LoadOrigin) => Partial<MaxChange>;
  const action = (kind: string, lifts: LoadOrigin[], change: Change): OfferAction => ({
    kind,
    edits: lifts.map((lift) => changeMax(records, today, { ...lift, ...change(lift) })),
  });
  const keyOf = (kind: Reason, lifts: LoadOrigin[]): string =>
    `${kind} ${loadKey(lifts[0]!)}`.slice(0, 100);
  // Saving the same load answers the offer.
  const carryOn = (lifts: LoadOrigin[]): OfferAction => action('continue', lifts, () => ({}));

  function holdOrCut(kind: 'layoff' | 'missedReps', lifts: LoadOrigin[]): LoadOffer {
    const cutKg = ({ program, exercise, kg }: LoadOrigin): number =>
      cutLoad(program, gym, exercise, kg);
    // In a cycle, either answer also skips the rise at its end.
    const hold: Change = (lift) => ({
      hold: lift.hold ?? (hasCycle(lift.program) ? 'cycle' : undefined),
    });
    const cut = action('cut', lifts, (lift) => ({ ...hold(lift), kg: cutKg(lift) }));
    const actions = hasCycle(lifts[0]!.program) ? [action('hold', lifts, hold), cut] : [cut];
    const declineEdits = carryOn(lifts).edits;
    return { kind, key: keyOf(kind, lifts), lifts, toKg: lifts.map(cutKg), actions, declineEdits };
  }

  function holdFor(kind: 'grind' | 'holdLegs', lifts: LoadOrigin[], until: CivilDate): LoadOffer {
    // A grind is held at the load that was lifted, not at the one that it earned.
    const heldKg = (lift: LoadOrigin): number =>
      kind === 'grind' && lift.cause === 'rise' && !lift.failures ? lift.fromKg : lift.kg;
    const hold: Change = (lift) => ({ kg: heldKg(lift), hold: 'always', holdUntil: until });
    const actions = [action('hold', lifts, hold)];
    const offer = { key: keyOf(kind, lifts), lifts, toKg: lifts.map(heldKg), until, actions };
    return kind === 'grind'
      ? { ...offer, kind, declineEdits: carryOn(lifts).edits }
      : { ...offer, kind, quietDays: PEAK_QUIET_DAYS };
  }

  const rested = loads.filter(
    ({ touchedOn }) => touchedOn && daysBetween(touchedOn, today) >= LAYOFF_DAYS,
  );
  const trained = loads.filter((lift) => !rested.includes(lift));
  const missed = trained.filter((lift) => hasCycle(lift.program) && lift.failures > 0);
  const grinding = trained.filter((lift) => lift.grinding && !lift.hold);
  const legs = loads.filter((lift) => lift.lowerBody && lift.hold !== 'always');
  const raceDate = position?.phase === 'peak' ? position.race?.date : undefined;
  return [
    ...(rested.length > 0 ? [holdOrCut('layoff', rested)] : []),
    ...missed.map((lift) => holdOrCut('missedReps', [lift])),
    ...(raceDate && legs.length > 0 ? [holdFor('holdLegs', legs, raceDate)] : []),
    ...(grinding.length > 0 ? [holdFor('grind', grinding, plusDays(today, GRIND_HOLD_DAYS))] : []),
  ];
}
