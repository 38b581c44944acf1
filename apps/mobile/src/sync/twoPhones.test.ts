import { RECORD_TYPES, type RunLog } from '@rlt/records';

import { runPlanById } from '@/data/runPlans';
import { enroll } from '@/domain/builder/enroll';
import { trainingDayOn } from '@/domain/day/day';
import { putRecord, type Edit, type RecordSet } from '@/domain/records/recordSet';
import { addReadings } from '@/domain/readings/edits';
import { recoveryOn } from '@/domain/recovery/score';
import { proposeMove } from '@/domain/schedule/moves';
import { calendarOf } from '@/domain/schedule/timeline';
import { mondayOf, plusDays } from '@/domain/time/civil';

import { newAthlete } from '../../../../tools/sample/athlete';
import { daysFromNow, runEdit } from './testing/edits';
import type { TestPhone } from './testing/testPhone';
import { withServer } from './testing/withServer';

const server = withServer();
const today = mondayOf(daysFromNow(0));

const recordsOf = (phone: TestPhone): RecordSet => phone.account.replica.records;

/** Two phones with the same plan. They meet again only in `meet`. */
async function enrolledPhones() {
  const { phone, signIn } = await server.signUp();
  const athlete = newAthlete({ startedOn: today });
  await phone.account.save(
    RECORD_TYPES.flatMap((type) => athlete[type].map((it) => putRecord(type, it))),
  );
  await phone.sync();
  const other = await signIn();
  async function meet(): Promise<RecordSet[]> {
    for (const each of [phone, other, phone]) expect(await each.sync()).toBe(true);
    return [phone, other].map(recordsOf);
  }
  return { phone, other, meet };
}

it('a phone with no HRV never blanks the other’s readings', async () => {
  const { phone, other, meet } = await enrolledPhones();
  const dates = Array.from({ length: 8 }, (_, ago) => plusDays(today, -ago));
  const full = dates.map((date, n) => ({ date, hrvMs: 60 + n, hrvMethod: 'sdnn' as const }));
  await phone.account.save(addReadings([], full, 'ios'));
  const { score } = recoveryOn(recordsOf(phone).HealthDaily, today, 'granted') as { score: number };
  expect(score).toBeGreaterThan(0);
  const sparse = [...dates.map((date) => ({ date })), { date: dates[7]!, sleepMin: 400 }];
  await other.account.save(addReadings([], sparse, 'android'));

  for (const { HealthDaily } of await meet()) {
    expect(recoveryOn(HealthDaily, today, 'granted')).toMatchObject({ score });
  }
});

it('a stale move never un-does a finished session', async () => {
  const { phone, other, meet } = await enrolledPhones();
  const run = calendarOf(recordsOf(phone)).find(({ kind }) => kind === 'run')!;
  const { id, data } = runEdit(8, run.date);
  await phone.account.save([
    putRecord('SessionLog', { ...(data as RunLog), id, plannedSessionId: run.id }),
  ]);
  await phone.account.save([putRecord('PlannedSession', { ...run, status: 'done' })], true);
  const move = proposeMove(recordsOf(other), today, run.id, plusDays(run.date, 1));
  await other.account.save((move as { edits: Edit[] }).edits);

  for (const records of await meet()) {
    expect(records.PlannedSession.find((it) => it.id === run.id)!.date).not.toBe(run.date);
    const { sessions } = trainingDayOn(
      { records, today: run.date, healthAccess: 'denied' },
      run.date,
    );
    expect(sessions).toContainEqual(expect.objectContaining({ id: run.id, status: 'done' }));
  }
});

it('rebuilding the plan on both leaves one calendar', async () => {
  const { phone, other, meet } = await enrolledPhones();
  async function rebuild(on: TestPhone, planId: string, hour: string) {
    const records = recordsOf(on);
    const built = enroll(records, {
      today,
      builtAt: `${today}T${hour}:00:00.000Z`,
      race: records.Race[0]!,
      plan: runPlanById(planId)!,
      liftProgram: '5x5',
      preferences: {},
    });
    await on.account.save((built as { edits: Edit[] }).edits);
    return calendarOf(recordsOf(on)).map(({ id }) => id);
  }
  const later = await rebuild(phone, 'm-beginner-18', '11');
  expect(await rebuild(other, 'm-advanced-18', '10')).not.toEqual(later);

  for (const records of await meet())
    expect(calendarOf(records).map(({ id }) => id)).toEqual(later);
});
