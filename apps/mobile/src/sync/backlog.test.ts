import { deleteRecord } from '@/domain/records/recordSet';

import { StillArrivingError } from './replica';
import { changeFrom, dailyHistory, daysFromNow, planEdits, runEdit } from './testing/edits';
import { OFFLINE, TestPhone, type Network } from './testing/testPhone';
import { withServer } from './testing/withServer';

/** More than one round's share of the backlog. */
const DAYS = 3000;
const LONG_AGO = { from: daysFromNow(-2990), to: daysFromNow(-2990) };

const server = withServer();
let first: Awaited<ReturnType<typeof server.signUp>>;

const logCount = async ({ account }: TestPhone) =>
  (await account.replica.history('SessionLog')).length;
const shownOn = ({ account }: TestPhone, date: string) =>
  account.replica.records.SessionLog.filter((log) => log.date === date);

beforeAll(async () => {
  first = await server.signUp();
  const edits = [...dailyHistory(DAYS), ...planEdits([daysFromNow(1)])];
  await server.direct(first.phone).push(edits.map((edit) => changeFrom(edit)));
  const { summary, replica } = first.phone.account;
  summary.source = () => ({ before: replica.loadedFrom, value: 'the loads' });
});
beforeEach(() => first.phone.sync());

/** A phone that has just opened the account. */
async function newPhone(network = server.online) {
  const phone = new TestPhone(network);
  await (await phone.launch()).device.signInOrUp('signin', first.credentials);
  await new Promise<void>((resolve) =>
    phone.device.subscribe(() => phone.device.state.account?.progress.lastSyncedAt && resolve()),
  );
  return phone;
}

async function finish(phone: TestPhone) {
  do expect(await phone.sync()).toBe(true);
  while (phone.account.progress.hasBacklog);
  expect(await logCount(phone)).toBe(await logCount(first.phone));
  expect(phone.account.isUsable).toBe(true);
}

it('opens on the recent months, and shows no older one until all are there', async () => {
  const phone = await newPhone();
  const { replica, isUsable, progress } = phone.account;
  expect([isUsable, progress.state]).toEqual([true, 'syncing']);
  expect(replica.store.manifest.backlog).toMatchObject({ value: 'the loads' });
  for (const type of ['SessionLog', 'HealthDaily', 'PlannedSession', 'Enrollment'] as const)
    expect(new Set<object>(replica.records[type])).toEqual(
      new Set<object>(first.phone.account.replica.records[type]),
    );
  expect(await logCount(phone)).toBeLessThan(130);

  await phone.sync();
  await replica.openSpan(LONG_AGO);
  expect(await replica.history('SessionLog', LONG_AGO)).toHaveLength(1);
  expect(shownOn(phone, LONG_AGO.from)).toEqual([]);
  await expect(phone.account.save([runEdit(5, LONG_AGO.from)])).rejects.toThrow(StillArrivingError);

  await finish(phone);
  expect(shownOn(phone, LONG_AGO.from)).toHaveLength(1);
  expect([...phone.disk.keys()].join()).not.toMatch(/backlog/);
});

it('sends and receives today’s changes meanwhile, and resumes after a kill', async () => {
  const asked: string[] = [];
  const network: Network = (url, init) => (asked.push(url), server.online(url, init));
  const phone = await newPhone(network);
  const [today] = shownOn(phone, daysFromNow(0));
  const [yesterday] = shownOn(phone, daysFromNow(-1));
  await phone.account.save([runEdit(21, today!.date, today!.id)]);
  await first.phone.account.save([deleteRecord('SessionLog', yesterday!.id)]);
  await first.phone.sync();
  await phone.sync();
  await first.phone.sync();
  expect(phone.account.progress).toMatchObject({ hasBacklog: true, unsent: 0 });
  expect(shownOn(first.phone, today!.date)).toMatchObject([{ run: { km: 21 } }]);
  expect(shownOn(phone, yesterday!.date)).toEqual([]);

  phone.network = OFFLINE;
  expect((await phone.launch()).account.isUsable).toBe(true);
  await phone.account.save([runEdit(22, today!.date, today!.id)]);
  phone.network = network;
  await finish(phone);
  expect(shownOn(phone, today!.date)).toMatchObject([{ run: { km: 22 } }]);
  const pages = asked.filter((url) => url.includes('limit'));
  expect(new Set(pages).size).toBe(pages.length);
});

const changeManifest =
  (change: (text: string) => string) =>
  ({ disk, account }: TestPhone) => {
    const key = `account/${account.identity.userId}/head`;
    disk.set(key, change(disk.get(key)!));
  };

it('stays open offline after an update that can still read the summary', async () => {
  const phone = await newPhone();
  Object.assign(phone, { build: 'second', readsOlderSummaries: true, network: OFFLINE });
  expect((await phone.launch()).account.isUsable).toBe(true);
});

it.each([
  ['an update that cannot read the summary', (phone: TestPhone) => (phone.build = 'second')],
  ['losing its manifest', changeManifest(() => '{')],
  [
    'a tab of an older app has dropped the backlog from the manifest',
    changeManifest((text) => JSON.stringify({ ...JSON.parse(text), backlog: undefined })),
  ],
])('waits for the whole history after %s', async (_, mishap) => {
  const phone = await newPhone();
  mishap(phone);
  phone.network = OFFLINE;
  expect((await phone.launch()).account.isUsable).toBe(false);
  phone.network = server.online;
  await finish(phone);
  expect([...phone.disk.keys()].join()).not.toMatch(/backlog/);
});

it('restores all of it first from an older server, which has no summaries', async () => {
  const older: Network = (url, init) =>
    server.online(url.replace(/&.*/, '').replace('summary', 'missing'), init);
  const phone = await newPhone(older);
  expect(phone.account.progress.hasBacklog).toBe(false);
  phone.account.summary.source = first.phone.account.summary.source;
  await finish(phone);
  expect(phone.reports).toEqual([]);
});

it('sends its summary again only when an older month has changed', async () => {
  const sent = jest.spyOn(first.phone.account.api, 'sendSummary');
  await first.phone.account.save([runEdit(5)]);
  await first.phone.sync();
  expect(sent).not.toHaveBeenCalled();
  await first.phone.account.save([runEdit(5, daysFromNow(-400))]);
  await first.phone.sync();
  expect(sent).toHaveBeenCalledTimes(1);
  expect((await newPhone()).account.progress.hasBacklog).toBe(true);
});
