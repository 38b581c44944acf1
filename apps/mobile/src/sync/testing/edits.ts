import { randomUUID } from 'node:crypto';

import type { Change, CivilDate } from '@rlt/records';

import { putRecord, type Edit } from '@/domain/records/recordSet';
import { civilDateOf, plusDays } from '@/domain/time/civil';

export const daysFromNow = (days: number): CivilDate => plusDays(civilDateOf(new Date()), days);

export const runEdit = (km: number, date = daysFromNow(0), id: string = randomUUID()): Edit =>
  putRecord('SessionLog', {
    id,
    date,
    kind: 'run',
    source: 'manual',
    run: { km, durationSec: 2400, effort: 5 },
  });

/** A session on each date, then their enrollment. */
export function planEdits(dates: CivilDate[], newId: () => string = randomUUID): Edit[] {
  const enrollmentId = newId();
  const sessions = dates.map((date) =>
    putRecord('PlannedSession', {
      id: newId(),
      enrollmentId,
      date,
      kind: 'run',
      detail: { type: 'easy', km: 8, zone: 2 },
      isHard: false,
      lowerBody: false,
      adjustment: 'none',
      status: 'planned',
    }),
  );
  const enrollment = putRecord('Enrollment', {
    id: enrollmentId,
    raceId: newId(),
    runPlanId: 'm-intermediate-18',
    liftProgramId: '5/3/1',
    startDate: dates[0]!,
    status: 'active',
    preferences: {},
    phases: [],
  });
  return [...sessions, enrollment];
}

/** An edit as some other device would push it. */
export const changeFrom = ({ type, id, data }: Edit, stampedAt = Date.now()): Change => ({
  type,
  id,
  updatedAt: new Date(stampedAt).toISOString(),
  deviceId: '00000000-0000-4000-8000-000000000001',
  deleted: !data,
  data,
});

/** A run and a reading for every day up to today, oldest first. */
export const dailyHistory = (days: number): Edit[] =>
  Array.from({ length: days }, (_, day) => daysFromNow(day + 1 - days)).flatMap((date) => [
    runEdit(10, date),
    putRecord('HealthDaily', { id: randomUUID(), date, hrvMs: 62, source: 'typed' }),
  ]);
