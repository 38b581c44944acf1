import { randomUUID } from 'node:crypto';

import type { Change } from '@rlt/records';

export const PHONE_A = 'aaaaaaaa-0000-4000-8000-000000000000';
export const PHONE_B = 'bbbbbbbb-0000-4000-8000-000000000000';

/** A stamp this many seconds into a day long past. */
export const stampAt = (seconds: number): string =>
  new Date(Date.UTC(2024, 0, 1) + seconds * 1000).toISOString();

export const runOf = (km: number): Record<string, unknown> => ({
  date: '2024-01-01',
  kind: 'run',
  source: 'manual',
  run: { km, durationSec: 2400, effort: 5 },
});

/** A new run log, unless `fields` say otherwise. */
export function aChange(fields: Partial<Change> = {}): Change {
  return {
    type: 'SessionLog',
    id: randomUUID(),
    updatedAt: stampAt(0),
    deviceId: PHONE_A,
    deleted: false,
    data: runOf(8),
    ...fields,
  };
}

export const manyChanges = (count: number): Change[] =>
  Array.from({ length: count }, () => aChange());
