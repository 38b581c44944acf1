import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { RECORD_TYPES } from '@rlt/records';

import { OFFLINE, TestPhone } from '@/sync/testing/testPhone';

import { MIGRATIONS, type Migration } from './migrations';

const stored: Record<string, string> = JSON.parse(
  readFileSync(join(__dirname, '../../../../../fixtures/phone-format-1.json'), 'utf8'),
);
const { userId } = JSON.parse(stored.roster!).signedIn;
const HEAD = `account/${userId}/head`;
const migrations = MIGRATIONS as Migration[];
const released = migrations.length;

const adding = (field, valueOf): Migration => ({
  types: ['User', 'SessionLog'],
  change: (entry) =>
    entry.data && !(field in entry.data)
      ? { ...entry, data: { ...entry.data, [field]: valueOf(entry.data) } }
      : entry,
});
const addTwo = () =>
  migrations.push(
    adding('first', () => 1),
    adding('second', ({ first }) => first + 1),
  );

afterEach(() => void migrations.splice(released));

function format1Phone() {
  const phone = new TestPhone(OFFLINE);
  Object.entries(stored).forEach(([key, text]) => phone.disk.set(key, text));
  phone.keychain = JSON.stringify({ userId, accessToken: 'none', refreshToken: 'none' });
  phone.clockErrorMs = Date.parse('2026-12-07T18:00:00Z') - Date.now();
  return phone;
}

async function contentOf(phone) {
  const { replica, progress } = (await phone.launch()).account;
  const records = await Promise.all(RECORD_TYPES.map((type) => replica.history(type)));
  return { records, unsent: progress.unsent, format: replica.store.manifest.format };
}

it('runs the migrations in order over every month, and changes nothing else', async () => {
  const before = await contentOf(format1Phone());
  addTwo();
  const records = before.records.map((table, index) =>
    ['User', 'SessionLog'].includes(RECORD_TYPES[index])
      ? table.map((record) => ({ ...record, first: 1, second: 2 }))
      : table,
  );
  expect(await contentOf(format1Phone())).toEqual({ records, unsent: 3, format: released + 3 });
});

it('runs none of them at a later start', async () => {
  addTwo();
  const phone = await format1Phone().launch();
  const change = jest.spyOn(migrations.at(-1), 'change');
  await phone.launch();
  expect(change).not.toHaveBeenCalled();
});

it.each(['writesUntilKill', 'writesUntilFull'])('ends the same at any %s', async (mishap) => {
  addTwo();
  const whole = await contentOf(format1Phone());
  let writes = 0;
  for (let cutShort = true; cutShort; writes++) {
    const phone = format1Phone();
    phone[mishap] = writes;
    await phone.launch();
    cutShort = !phone.alive || phone[mishap] < 0;
    phone[mishap] = Infinity;
    expect(await contentOf(phone)).toEqual(whole);
  }
  expect(writes).toBeGreaterThan(30);
});

it('upgrades shards whose manifest was lost', async () => {
  addTwo();
  const phone = format1Phone();
  phone.disk.set(HEAD, '{"torn');
  expect((await phone.launch()).account.replica.records.User).toMatchObject([{ second: 2 }]);
});

it('leaves an upgraded store untouched by an older app', async () => {
  addTwo();
  const phone = await format1Phone().launch();
  phone.kill();
  migrations.splice(released);
  const disk = new Map(phone.disk);
  expect((await phone.launch()).device.state.lastSignOut).toEqual({ reason: 'newerFormat' });
  expect(phone.disk).toEqual(disk);
});
