import { newCredentials } from './testing/testServer';
import { TrainingSimulation } from './testing/trainingSimulation';
import { withServer } from './testing/withServer';

/** `SYNC_HISTORIES=1000` runs them all. */
const HISTORIES = Number(process.env.SYNC_HISTORIES ?? 20);
/** Each of these once found a fault. */
const HARD_SEEDS = [124, 155, 227, 309, 352, 394];
const SEEDS = new Set([...Array.from({ length: HISTORIES }, (_, i) => i + 1), ...HARD_SEEDS]);
const DAYS = 3;
const STEPS_A_DAY = 60;

const server = withServer();
const totals = {};

afterEach(() => jest.useRealTimers());

it.each([...SEEDS])('every phone counts each set and run once: history %i', async (seed) => {
  jest.useFakeTimers({
    now: new Date(2027, 1, 8 + (seed % 7), 9),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout', 'clearTimeout'],
  });
  const simulation = new TrainingSimulation(seed, server.online, newCredentials());
  await simulation.run(DAYS, STEPS_A_DAY);
  const { phones, diary, events } = simulation;

  const logsOn = (phone) => simulation.logsOn(phone).sort((a, b) => a.id.localeCompare(b.id));
  for (const phone of phones) {
    expect(simulation.miscountedOn(phone)).toEqual([]);
    expect(logsOn(phone)).toEqual(logsOn(phones[0]));
  }
  const counts = { ...events, done: diary.size, enteredTwice: diary.enteredTwice };
  for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
});

it('met every kind of event on the way', () => {
  if (process.env.SYNC_HISTORIES) process.stdout.write(`${JSON.stringify(totals)}\n`);
  expect(Math.min(...Object.values(totals))).toBeGreaterThan(HISTORIES / 2);
});
