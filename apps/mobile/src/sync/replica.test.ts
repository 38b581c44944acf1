import { RECORD_SCHEMAS, SCHEMA_EDITION } from '@rlt/records';

import { revisionBefore } from '@/data/storage/manifest';
import { deleteRecord, type Edit } from '@/domain/records/recordSet';

import { InvalidEditError } from './parsedRecords';
import { changeFrom, dailyHistory, daysFromNow, planEdits, runEdit } from './testing/edits';
import { OFFLINE, settle, type TestPhone } from './testing/testPhone';
import { withServer } from './testing/withServer';

const server = withServer();

async function offlinePhone(edits: Edit[] = []): Promise<TestPhone> {
  const { phone } = await server.signUp();
  await phone.account.save(edits);
  await phone.sync();
  phone.network = OFFLINE;
  return phone;
}

const keyEnding = (phone: TestPhone, name: string): string =>
  `account/${phone.account.identity.userId}/${name}`;

const logs = (phone: TestPhone) => phone.account.replica.records.SessionLog;
const thisMonth = (): string => daysFromNow(0).slice(0, 7);

describe('a save', () => {
  it('of a log shows only once it is stored, and changes no object once it is synced', async () => {
    const { phone } = await server.signUp();
    const saved = phone.account.save([runEdit(8)]);
    expect(phone.account.replica.records.SessionLog).toEqual([]);
    await saved;
    const { records } = phone.account.replica;
    expect(records.SessionLog).toMatchObject([{ run: { km: 8 } }]);
    await phone.sync();
    expect(phone.account.replica.records).toBe(records);
  });

  it('is refused whole if one edit is out of range', async () => {
    const phone = await offlinePhone();
    await expect(phone.account.save([runEdit(8), runEdit(-1)])).rejects.toThrow(InvalidEditError);
    expect(logs(phone)).toEqual([]);
  });

  it('is all or nothing after a kill at any write', async () => {
    const run = runEdit(8);
    const phone = await offlinePhone([run]);
    const before = new Map(phone.disk);
    const edits = [
      runEdit(9, daysFromNow(40), run.id),
      ...planEdits([0, 40, 400].map(daysFromNow)),
    ];
    const outcomes = new Set<string>();
    for (let round = 0; round < 60; round++) {
      phone.disk.clear();
      before.forEach((text, key) => phone.disk.set(key, text));
      await phone.launch();
      phone.writesUntilKill = round % 5;
      await Promise.race([phone.account.save(edits).then(settle), phone.killed]);
      const { records } = (await phone.launch()).account.replica;
      const dates = records.SessionLog.map(({ date }) => date);
      const counts = [records.PlannedSession.length, records.Enrollment.length];
      outcomes.add([dates, counts, phone.account.progress.unsent].join());
    }
    expect(outcomes).toEqual(new Set([`${daysFromNow(0)},0,0,0`, `${daysFromNow(40)},3,1,5`]));
  });

  it.each([2, 3, 4])('is done once committed, and outlives a kill at write %i', async (writes) => {
    const phone = await offlinePhone();
    await settle();
    phone.writesUntilKill = writes;
    await phone.account.save([runEdit(8)]);
    expect(logs(phone)).toHaveLength(1);
    await phone.killed;
    expect(logs(await phone.launch())).toHaveLength(1);
  });

  it.each([0, 1, 2, 3])('tells the truth when the disk fills at write %i', async (writes) => {
    const phone = await offlinePhone();
    phone.writesUntilFull = writes;
    const saved = await phone.account.save([runEdit(8)]).then(Boolean, () => false);
    expect(saved).toBe(writes >= 2);
    await expect(phone.account.save([runEdit(9)])).rejects.toThrow('full');
    expect(logs(phone)).toHaveLength(Number(saved));
    expect(logs(await phone.launch())).toHaveLength(Number(saved));

    phone.writesUntilFull = Infinity;
    await phone.account.save([runEdit(10)]);
    expect(logs(await phone.launch())).toHaveLength(Number(saved) + 1);
  });

  it('gives an undo that restores a record from outside the record set', async () => {
    const old = runEdit(8, daysFromNow(-400));
    const { account } = await offlinePhone([old]);
    await account.save(await account.save([deleteRecord('SessionLog', old.id), runEdit(9)]));
    expect(await account.replica.history('SessionLog')).toEqual([{ ...old.data, id: old.id }]);
  });

  it('writes no value that Android could not read back', async () => {
    const phone = await offlinePhone();
    phone.writesUntilKill = 2;
    await Promise.race([phone.account.save(dailyHistory(4000)).then(settle), phone.killed]);
    expect(Math.max(...[...phone.disk.values()].map((text) => text.length))).toBeLessThan(1e6);
    expect(await (await phone.launch()).account.replica.history('HealthDaily')).toHaveLength(4000);
  });
});

describe('old months', () => {
  it('join the record set only when asked for', async () => {
    const phone = await offlinePhone([runEdit(8, daysFromNow(-400)), runEdit(9)]);
    const span = { from: daysFromNow(-401), to: daysFromNow(-400) };
    expect(await phone.account.replica.history('SessionLog', span)).toHaveLength(1);
    expect(logs(phone)).toHaveLength(1);
    await phone.account.replica.openSpan(span);
    expect(logs(phone)).toHaveLength(2);
  });

  it('have a mark that only their own changes move', async () => {
    const { phone } = await server.signUp();
    const mark = () =>
      revisionBefore(
        phone.account.replica.store.manifest,
        'SessionLog',
        daysFromNow(-90).slice(0, 7),
      );
    await phone.account.save(dailyHistory(1000));
    const marks = [mark()];
    await phone.sync();
    await phone.account.save([runEdit(8)]);
    await phone.launch();
    expect(mark()).toBe(marks[0]);
    for (const days of [-150, -900, -2000]) {
      await phone.account.save([runEdit(8, daysFromNow(days))]);
      marks.push(mark());
    }
    expect(new Set(marks).size).toBe(4);
  });

  it('cost start-up and a daily edit next to nothing', async () => {
    async function traffic(days: number) {
      const phone = await offlinePhone(dailyHistory(days));
      Object.assign(phone.traffic, { read: 0, written: 0 });
      await phone.launch();
      await phone.account.save([runEdit(9, daysFromNow(0), logs(phone).at(-1)!.id)]);
      return phone.traffic;
    }
    const [short, long] = [await traffic(400), await traffic(4000)];
    // Only the manifest grows, by a few characters a year; the history itself is over a megabyte.
    expect(long.read - short.read).toBeLessThan(4000);
    expect(long.written - short.written).toBeLessThan(2000);
  });
});

describe('a stored record', () => {
  afterEach(() => jest.restoreAllMocks());

  it('is not checked again at start-up, whether it was saved here or pulled', async () => {
    const { phone } = await server.signUp();
    const bare = { type: 'HealthDaily', id: runEdit(1).id, data: { date: daysFromNow(0) } };
    await phone.account.save([runEdit(8)]);
    await server.direct(phone).push([runEdit(9), bare].map((edit) => changeFrom(edit)));
    await phone.sync();
    phone.network = OFFLINE;
    const { records } = phone.account.replica;
    expect(records.HealthDaily).toMatchObject([{ source: 'typed' }]);
    expect(records.SessionLog).toHaveLength(2);

    const checks = Object.values(RECORD_SCHEMAS).map((schema) => jest.spyOn(schema, 'safeParse'));
    expect((await phone.launch()).account.replica.records).toEqual(records);
    expect(checks.flatMap((check) => check.mock.calls)).toEqual([]);
  });

  it('is checked again if it passed another edition of the schemas', async () => {
    const phone = await offlinePhone([runEdit(8), runEdit(9)]);
    const key = keyEnding(phone, `SessionLog/${thisMonth()}`);
    const byNewerApp = phone.disk
      .get(key)
      .replaceAll(`"checked":${SCHEMA_EDITION}`, `"checked":${SCHEMA_EDITION + 1}`)
      .replace('"kind":"run"', '"kind":"swim"');
    phone.disk.set(key, byNewerApp);
    expect(logs(await phone.launch())).toMatchObject([{ run: { km: 9 } }]);
  });
});

describe('damage', () => {
  it.each(['{"torn', '[{"id":7}]', undefined])('%s in a shard is mended', async (text) => {
    const phone = await offlinePhone([runEdit(8), runEdit(9, daysFromNow(40))]);
    const key = keyEnding(phone, `SessionLog/${thisMonth()}`);
    if (text) phone.disk.set(key, text);
    else phone.disk.delete(key);

    expect(logs(await phone.launch())).toHaveLength(1);
    expect(phone.account.replica.store.manifest.restored).toBe(true);
    expect(phone.disk.get(keyEnding(phone, `damaged/SessionLog/${thisMonth()}`))).toBe(text ?? '');
    phone.network = server.online;
    await (await phone.launch()).sync();
    expect(logs(phone)).toHaveLength(2);
  });

  it('that takes a shard in the middle of a save is mended by the next pull', async () => {
    const phone = await offlinePhone([runEdit(8)]);
    phone.network = server.online;
    await phone.sync();
    // The redo log and the manifest are written, and the kill comes among the shards.
    phone.writesUntilKill = 2;
    await Promise.race([phone.account.save([runEdit(9)]).then(settle), phone.killed]);
    phone.disk.delete(keyEnding(phone, `SessionLog/${thisMonth()}`));
    await (await phone.launch()).sync();
    expect(logs(phone)).toHaveLength(2);
  });

  it.each(['Enrollment', 'Enrollment head'])(
    'to the plan still opens the app offline, with its unsent rebuild (%s)',
    async (keys) => {
      const phone = await offlinePhone(planEdits([daysFromNow(0)]));
      await phone.account.save(planEdits([daysFromNow(1)]));
      for (const key of keys.split(' ')) phone.disk.set(keyEnding(phone, key), '{"torn');
      const { replica } = (await phone.launch()).account;
      expect([replica.store.manifest.restored, replica.records.Enrollment.length]).toEqual([
        true,
        2,
      ]);
      await phone.sync();
      phone.network = server.online;
      await phone.sync();
      expect(await server.direct(phone).records()).toHaveLength(4);
    },
  );

  it('to the plan and its spare copy leads to a restore, not to onboarding', async () => {
    const phone = await offlinePhone(planEdits([daysFromNow(0)]));
    phone.disk.set(keyEnding(phone, 'Enrollment'), '');
    phone.disk.set(keyEnding(phone, 'spare/Enrollment'), '');
    expect((await phone.launch()).account.replica.store.manifest.restored).toBe(false);
    phone.network = server.online;
    await phone.sync();
    expect(phone.account.replica.records.Enrollment).toHaveLength(1);
  });

  it('to the manifest loses no unsent change', async () => {
    const phone = await offlinePhone(planEdits([daysFromNow(0)]));
    await phone.account.save([runEdit(8, daysFromNow(-400))]);
    phone.disk.set(keyEnding(phone, 'head'), '{');
    expect((await phone.launch()).account.replica.store.manifest.restored).toBe(true);
    phone.network = server.online;
    await phone.sync();
    expect(await server.direct(phone).records()).toHaveLength(3);
  });

  it('is not what a newer format is taken for', async () => {
    const phone = await offlinePhone([runEdit(8)]);
    phone.disk.set(keyEnding(phone, 'head'), '{"format":2}');
    const before = new Map(phone.disk);
    expect((await phone.launch()).device.state.lastSignOut?.reason).toBe('newerFormat');
    expect(phone.disk).toEqual(before);
  });
});

describe('two tabs on one store', () => {
  it('keep each other’s records and local values', async () => {
    const phone = await offlinePhone();
    const tab = phone.openTab();
    await tab.resume();
    await Promise.all(
      [phone.account, tab.state.account!].flatMap((account, index) => [
        account.save([runEdit(index + 1)]),
        account.local.set(`key ${index}`, index),
        account.save([runEdit(index + 5)]),
      ]),
    );
    await phone.device.resume();
    expect(logs(phone)).toHaveLength(4);
    const { local } = (await phone.launch()).account;
    expect([local.get('key 0'), local.get('key 1')]).toEqual([0, 1]);
  });

  it('drop a derived record of a record that the other tab has just edited', async () => {
    const run = runEdit(8);
    const phone = await offlinePhone([run]);
    const tab = phone.openTab();
    await tab.resume();
    await tab.state.account!.save([runEdit(9, daysFromNow(0), run.id)]);
    await phone.account.save([run], true);
    expect(logs(phone)).toMatchObject([{ run: { km: 9 } }]);
  });

  it('cannot write to an account that the other has signed out', async () => {
    const phone = await offlinePhone();
    const tab = phone.openTab();
    await tab.resume();
    await tab.signOut();
    await expect(phone.account.save([runEdit(8)])).rejects.toThrow('left this device');
    await phone.device.resume();
    expect(phone.device.state.account).toBeUndefined();
    expect([...phone.disk.keys()]).toEqual(['roster']);
  });
});
