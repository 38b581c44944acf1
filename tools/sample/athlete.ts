import {
  derivedId,
  type CivilDate,
  type LiftProgramId,
  type MainLift,
  type Race,
  type User,
  type WeekPreferences,
} from '@rlt/records';

import { runPlanById } from '@/data/runPlans';
import { enroll } from '@/domain/builder/enroll';
import { applyEdits, EMPTY_RECORDS, putRecord, type RecordSet } from '@/domain/records/recordSet';
import { startingMaxes } from '@/domain/lifting/maxes';
import { mondayOf, plusDays } from '@/domain/time/civil';
import { unitsOf } from '@/domain/units/units';

export interface AthleteChoices {
  /** The day on which the athlete finished onboarding. */
  startedOn: CivilDate;
  userId?: string;
  planId?: string;
  /** By default the plan's week 1 starts on the first Monday, and the race is on a Sunday. */
  race?: Partial<Race>;
  liftProgram?: LiftProgramId;
  oneRepMaxKg?: Partial<Record<MainLift, number>>;
  preferences?: WeekPreferences;
  user?: Partial<User>;
  /** An instant, or null for an athlete who never subscribed. */
  subscribedUntil?: string | null;
}

const ONE_REP_MAX_KG = { squat: 140, bench: 100, deadlift: 180, press: 60 };

/** An invented athlete straight after onboarding, enrolled by the app's own engine. */
export function newAthlete(choices: AthleteChoices): RecordSet {
  const { startedOn: today, planId = 'm-intermediate-18', liftProgram = '5/3/1' } = choices;
  const { subscribedUntil = `${plusDays(today, 730)}T00:00:00.000Z`, preferences = {} } = choices;
  const plan = runPlanById(planId);
  if (!plan) throw new Error(`There is no plan "${planId}".`);

  const builtAt = `${today}T06:00:00.000Z`;
  const user: User = {
    email: 'sample@example.com',
    sex: 'male',
    birthYear: 1990,
    heightCm: 178,
    weightKg: 75,
    units: 'metric',
    createdAt: builtAt,
    ...choices.user,
  };
  const oneRepMaxKg = { ...ONE_REP_MAX_KG, ...choices.oneRepMaxKg };
  const records = applyEdits(EMPTY_RECORDS, [
    putRecord('User', { ...user, id: choices.userId ?? derivedId('User') }),
    ...startingMaxes(liftProgram, oneRepMaxKg, today, unitsOf(user).weight),
  ]);

  const date = plusDays(mondayOf(plusDays(today, 6)), plan.weeks * 7 - 1);
  const race = { id: derivedId('Race', today), distance: plan.distance, date, ...choices.race };
  const built = enroll(records, { today, builtAt, race, plan, liftProgram, preferences });
  if (!built.ok) throw new Error(`The plan was refused: ${JSON.stringify(built.problem)}`);

  const subscription = subscribedUntil && {
    id: derivedId('Entitlement'),
    status: 'active' as const,
    productId: 'annual',
    expiresAt: subscribedUntil,
  };
  return applyEdits(records, [
    ...built.edits,
    ...(subscription ? [putRecord('Entitlement', subscription)] : []),
  ]);
}
