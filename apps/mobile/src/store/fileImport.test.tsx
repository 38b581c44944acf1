import { plusDays } from '@/domain/time/civil';

import { useClock } from './clock';
import { readPicked, saveImport, takeBackImport } from './fileImport';
import { readHistory } from './records';
import { openLocalAccount } from './testing/openLocalAccount';

jest.mock('@/services/files', () => ({}));
// A phone has no Buffer. With Node's in sight, the library would take Expo's TextDecoder for Node's.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual('@exodus/bytes/encoding-lite.js');
  } finally {
    globalThis.Buffer = nodeBuffer;
  }
});

const LIFTS = 150;

function picked() {
  const { today } = useClock.getState();
  const rows = Array.from(
    { length: LIFTS },
    (_, ago) => `${plusDays(today, -5 * ago)},Squat,100,5,3`,
  );
  const bytes = Buffer.from(['date,exercise,kg,reps,sets', ...rows].join('\n'));
  return [{ name: 'lifts.csv', size: bytes.length, bytes: async () => bytes }];
}

const jobThatStopsAt = (limit = Infinity) => {
  const job = { cancelled: false, onProgress: (share) => void (job.cancelled ||= share >= limit) };
  return job;
};
const planned = async () => (await readPicked(picked(), jobThatStopsAt())).preview.plan;
const stored = async () => [
  (await readHistory('SessionLog')).length,
  (await readHistory('Import')).length,
];

beforeEach(() => openLocalAccount());

test('an import that reaches past the loaded months is stored once, and taken back whole', async () => {
  const saved = await saveImport(await planned(), jobThatStopsAt());
  expect(await stored()).toEqual([LIFTS, 1]);
  expect((await planned()).history).toEqual({ logs: [], same: LIFTS });
  expect(await takeBackImport(saved.id)).toBe(true);
  expect(await stored()).toEqual([0, 0]);
});

test('cancelling a read or a save leaves nothing', async () => {
  expect(await readPicked(picked(), jobThatStopsAt(0))).toBeNull();
  expect(await saveImport(await planned(), jobThatStopsAt(0.5))).toBeUndefined();
  expect(await stored()).toEqual([0, 0]);
});
