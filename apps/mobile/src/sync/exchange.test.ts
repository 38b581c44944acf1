import { pullReply, type RunLog } from '@rlt/records';

import { deleteRecord, type Edit } from '@/domain/records/recordSet';
import { failureOf } from '@/services/api/request';

import { PAGE_POSITIONS } from '../../../api/src/modules/sync/pull';
import { POLL_MS } from './loop';
import { changeFrom, dailyHistory, daysFromNow, planEdits, runEdit } from './testing/edits';
import { OFFLINE, settle, TestPhone, type Network } from './testing/testPhone';
import { withServer } from './testing/withServer';

const server = withServer();
const DAY_MS = 86_400_000;

const distances = async ({ account }: TestPhone): Promise<number[]> =>
  ((await account.replica.history('SessionLog')) as readonly RunLog[]).map((log) => log.run.km);

const waits = (phone: TestPhone): number[] => [...phone.timers].map(({ ms }) => ms);

/** The real server, with its replies to one route rewritten. */
const rewriting =
  (route: string, rewrite: (reply: any) => unknown): Network =>
  async (url, init) => {
    const reply = await server.online(url, init);
    if (!url.includes(route)) return reply;
    const body = JSON.stringify(await rewrite(JSON.parse(await reply.text())));
    return { status: reply.status, text: async () => body };
  };

async function twoPhonesWith(run: Edit) {
  const { phone, signIn } = await server.signUp();
  await phone.account.save([run]);
  await phone.sync();
  const other = await signIn();
  const syncBoth = async () => {
    for (const each of [phone, other, phone]) await each.sync();
  };
  return { phone, other, syncBoth };
}

describe('the queue', () => {
  it('survives 5xx and a kill, backs off with jitter, and is reported once', async () => {
    const { phone } = await server.signUp();
    await phone.account.save([runEdit(8)]);
    server.faults().failWith = 503;
    for (const ceiling of [1000, 2000, 4000, 8000, 10_000, 10_000]) {
      await phone.sync();
      const [wait] = waits(phone);
      expect(wait).toBeGreaterThanOrEqual(ceiling / 2);
      expect(wait).toBeLessThan(ceiling);
    }
    expect(phone.account.progress).toMatchObject({ state: 'waiting', unsent: 1 });
    expect(phone.reports.map(failureOf)).toEqual(['server']);

    server.faults().failWith = null;
    await (await phone.launch()).sync();
    expect(phone.account.progress).toMatchObject({ state: 'synced', unsent: 0 });
    expect(await server.direct(phone).records()).toHaveLength(1);
  });

  it('gives up on a request that hangs, and keeps the change', async () => {
    const { phone } = await server.signUp();
    await phone.account.save([runEdit(8)]);
    phone.network = (_, { signal }) =>
      new Promise((_resolve, reject) => signal!.addEventListener('abort', reject));
    for (const allowed of [15_000, 15_000]) {
      const round = phone.sync();
      await settle();
      expect(waits(phone)).toEqual([allowed]);
      phone.fireTimers();
      expect(await round).toBe(false);
    }
    expect(phone.reports.map(failureOf)).toEqual(['timeout']);
    expect(phone.account.progress.unsent).toBe(1);
  });

  it('polls while the app is in front, and writes nothing when nothing changed', async () => {
    const { phone } = await server.signUp();
    const { written } = phone.traffic;
    await phone.sync();
    expect(waits(phone)).toEqual([POLL_MS]);
    expect(phone.traffic.written).toBe(written);
    phone.foreground = false;
    await phone.sync();
    expect(waits(phone)).toEqual([]);
  });

  it('drops only the version that was acknowledged', async () => {
    const { phone } = await server.signUp();
    const run = runEdit(8);
    await phone.account.save([run]);
    phone.network = rewriting('/push', async (reply) => {
      phone.network = OFFLINE;
      await phone.account.save([runEdit(9, daysFromNow(0), run.id)]);
      return reply;
    });
    await phone.sync();
    expect(phone.account.progress.unsent).toBe(1);
    phone.network = server.online;
    await phone.sync();
    expect(await server.direct(phone).records()).toMatchObject([{ data: { run: { km: 9 } } }]);
  });

  it('keeps a rejected record, says so, and sends the rest', async () => {
    const { phone } = await server.signUp();
    const huge = runEdit(8);
    Object.assign(huge.data!, { note: 'x'.repeat(200_000) });
    await phone.account.save([huge, runEdit(9)]);
    await phone.sync();
    await (await phone.launch()).sync();
    expect(phone.account.progress).toMatchObject({ state: 'synced', unsent: 0, rejected: 1 });
    expect(await distances(phone)).toEqual([8, 9]);
    expect(await server.direct(phone).records()).toHaveLength(1);
  });

  it('sends everything again to a server that was restored from a backup', async () => {
    const { phone } = await server.signUp();
    // A push that was acknowledged, and that the server no longer has.
    phone.network = async (url, init) => {
      if (!url.includes('/push')) return server.online(url, init);
      const results = JSON.parse(init.body as string).changes.map((change: object) => ({
        ...change,
        status: 'applied',
      }));
      const body = JSON.stringify({ results, serverTime: new Date().toISOString() });
      return { status: 200, text: async () => body };
    };
    await phone.account.save([runEdit(8, daysFromNow(-400)), runEdit(9)]);
    await phone.sync();
    const { replica } = phone.account;
    await replica.transact(() => replica.store.commit([], () => ({ cursor: '2' })));

    phone.network = server.online;
    await phone.sync();
    await phone.sync();
    expect(await server.direct(phone).records()).toHaveLength(2);
  });
});

describe('two phones', () => {
  it('follow a record into another year, and then its tombstone', async () => {
    const run = runEdit(8);
    const { phone, other, syncBoth } = await twoPhonesWith(run);
    await phone.account.save([runEdit(9, daysFromNow(-700), run.id)]);
    await syncBoth();
    expect(other.account.replica.records.SessionLog).toEqual([]);
    expect(await distances(await other.launch())).toEqual([9]);

    await phone.account.save([deleteRecord('SessionLog', run.id)]);
    await syncBoth();
    expect(await distances(other)).toEqual([]);
  });

  it.each([DAY_MS, -DAY_MS])('take an edit from a clock that is %i ms off', async (error) => {
    const run = runEdit(8);
    const { phone, other, syncBoth } = await twoPhonesWith(run);
    phone.clockErrorMs = error;
    await phone.account.save([runEdit(9, daysFromNow(0), run.id)]);
    await syncBoth();
    expect(await distances(other)).toEqual([9]);
    expect(phone.account.progress.rejected).toBe(0);
  });

  it('let an edit from a slow clock beat later derived records', async () => {
    const run = runEdit(8);
    const { phone, other, syncBoth } = await twoPhonesWith(run);
    other.clockErrorMs = -DAY_MS;
    await other.account.save([runEdit(9, daysFromNow(0), run.id)]);
    for (let derivedRecord = 0; derivedRecord < 5; derivedRecord++)
      await phone.account.save([run], true);
    await syncBoth();
    expect([await distances(phone), await distances(other)]).toEqual([[9], [9]]);
  });

  it('keep the fields and records of a newer app', async () => {
    const { phone } = await server.signUp();
    const [run, swim] = [runEdit(8), runEdit(2)];
    Object.assign(run.data!, { shoes: 'racers' });
    await server.direct(phone).push([changeFrom(run)]);
    phone.network = rewriting('/pull', (reply) => ({
      ...reply,
      changes: [
        ...reply.changes,
        { ...changeFrom(runEdit(1)), type: 'Mood' },
        { ...changeFrom(swim), data: { ...swim.data, kind: 'swim' } },
      ],
    }));
    expect(await phone.sync()).toBe(true);
    phone.network = server.online;
    await phone.account.save([runEdit(9, daysFromNow(0), run.id)]);
    await phone.sync();

    expect(await distances(phone)).toEqual([9]);
    expect([...phone.disk.values()].join()).toContain('"swim"');
    expect(await server.direct(phone).records()).toMatchObject([{ data: { shoes: 'racers' } }]);
  });

  it('never show a plan before its sessions, though a page ends between them', async () => {
    const { phone } = await server.signUp();
    const [session, enrollment] = planEdits([daysFromNow(0)]);
    const changes = [enrollment!, ...dailyHistory(PAGE_POSITIONS / 2), session!].map((it) =>
      changeFrom(it),
    );
    await server.direct(phone).push(changes);
    phone.network = rewriting('/pull', (reply) => {
      phone.network = OFFLINE;
      return reply;
    });
    await phone.sync();
    expect(phone.account.replica.records.SessionLog).not.toEqual([]);
    expect(phone.account.replica.records.Enrollment).toEqual([]);

    phone.network = server.online;
    await (await phone.launch()).sync();
    const { Enrollment, PlannedSession } = phone.account.replica.records;
    expect([Enrollment.length, PlannedSession.length]).toEqual([1, 1]);
  });

  it('push a plan after its sessions, though it takes several pushes', async () => {
    const { phone } = await server.signUp();
    await phone.account.save(planEdits(Array(1200).fill(daysFromNow(0))).reverse());
    await phone.sync();
    const types = (await server.direct(phone).records()).map(({ type }) => type);
    expect(types.indexOf('Enrollment')).toBe(1200);
  });
});

it('resumes a restore that was cut off, and opens only at its end', async () => {
  const { phone, credentials } = await server.signUp();
  const days = PAGE_POSITIONS / 2 + 50;
  await server.direct(phone).push(dailyHistory(days).map((edit) => changeFrom(edit)));
  const pageSizes: number[] = [];
  const fresh = new TestPhone(
    rewriting('/pull', (reply) => {
      pageSizes.push(pullReply.parse(reply).changes.length);
      if (pageSizes.length === 1) fresh.network = OFFLINE;
      return reply;
    }),
  );
  const { network } = fresh;
  await fresh.signInOrUp('signin', credentials);
  expect(fresh.account.progress).toMatchObject({ state: 'waiting', pulled: PAGE_POSITIONS });
  expect((await fresh.launch()).account.replica.store.manifest.restored).toBe(false);

  fresh.network = network;
  await fresh.sync();
  expect(fresh.account.replica.store.manifest.restored).toBe(true);
  expect(pageSizes.filter(Boolean)).toEqual([PAGE_POSITIONS, 100]);
  expect(await distances(fresh)).toHaveLength(days);
});
