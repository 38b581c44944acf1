import { RECORD_TYPES, type RunLog } from '@rlt/records';

import { firstLoadedDayOn } from './openAccount';
import { daysFromNow } from './testing/edits';
import { serialOf, Simulation } from './testing/simulation';
import { newCredentials } from './testing/testServer';
import { withServer } from './testing/withServer';

/** `SYNC_HISTORIES=1000` runs them all. */
const HISTORIES = Number(process.env.SYNC_HISTORIES ?? 20);
const STEPS = 300;
const START = new Date('2027-02-10T09:00:00Z');

const server = withServer();
const totals: Record<string, number> = {};

const byId = <Item extends { id: string }>(items: readonly Item[]): Item[] =>
  [...items].sort((a, b) => a.id.localeCompare(b.id));

// Only the date is faked: the server and the phones all read it, and the history moves it.
beforeEach(() =>
  jest.useFakeTimers({
    now: START,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout', 'clearTimeout'],
  }),
);
afterEach(() => jest.useRealTimers());

it.each(Array.from({ length: HISTORIES }, (_, index) => index + 1))(
  'three phones converge and lose nothing: history %i',
  async (seed) => {
    const simulation = new Simulation(seed, server.online, newCredentials());
    await simulation.run(STEPS);
    const { phones, ledger, network, events, savedPlans } = simulation;

    const live = (await server.direct(phones[0]!).records()).filter(({ deleted }) => !deleted);
    const onServer = (type: string) =>
      byId(live.filter((it) => it.type === type).map(({ id, data }) => ({ ...data!, id })));
    const logs = onServer('SessionLog') as (RunLog & { id: string })[];

    expect(ledger.losses(new Map(logs.map((log) => [log.id, serialOf(log)])))).toEqual([]);
    expect(simulation.falseSummaries).toBe(0);
    expect(onServer('Enrollment').map(({ id }) => id)).toEqual(expect.arrayContaining(savedPlans));
    for (const { account } of phones) {
      for (const type of RECORD_TYPES) {
        expect(byId<{ id: string }>(await account.replica.history(type))).toEqual(onServer(type));
      }
      const recent = logs.filter(({ date }) => date >= firstLoadedDayOn(daysFromNow(0)));
      expect(byId(account.replica.records.SessionLog)).toEqual(recent);
      expect(account.progress).toMatchObject({ state: 'synced', unsent: 0, rejected: 0 });
    }

    const counts = { ...network.mishaps, ...events, saved: ledger.savedCount };
    for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
  },
);

it('met every kind of mishap on the way', () => {
  if (process.env.SYNC_HISTORIES) process.stdout.write(`${JSON.stringify(totals)}\n`);
  expect(Math.min(...Object.values(totals))).toBeGreaterThan(0);
  expect(totals.saved).toBeGreaterThan(HISTORIES * 20);
});
