// What one account can ask of the server, and what others get meanwhile.
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { connect, type Socket } from 'node:net';
import { join } from 'node:path';

import { OVER_QUOTA } from '@rlt/records';

import { STALL_MS } from './app';
import { RECHECK_MS, RESERVE_FILE } from './db/diskSpace';
import { isPostgres } from './db/sql';
import { ACCOUNT_MEMORY_BYTES } from './middlewares/memoryShare';
import { MAX_CURRENT_BYTES } from './modules/sync/push';
import { MAX_UNKNOWN_VALUES } from './modules/sync/unknownFields';
import { errorOf, sendRequest, TestClient } from './testing/caller';
import { aChange, manyChanges, runOf, stampAt } from './testing/changes';
import { passTime, startOn, suiteServer } from './testing/suiteServer';

const server = suiteServer();
let member: TestClient;
beforeEach(async () => {
  member = await TestClient.signUp(server.url);
});

const ofSize = (bytes: number, fields = {}) =>
  aChange({ data: { ...runOf(1), note: 'x'.repeat(bytes) }, ...fields });
const several = (count: number, make) => Array.from({ length: count }, make);
const statuses = (results) => results.map(({ status }) => status);

test('2,000 older changes to one large record get a bounded answer', async () => {
  const large = ofSize(127_000, { updatedAt: stampAt(9) });
  await member.push(large);
  const changes = several(2000, () => aChange({ id: large.id }));
  const { text, json } = await member.ask('POST /sync/push', { changes });
  expect(text.length).toBeLessThan(MAX_CURRENT_BYTES + 300_000);
  expect(new Set(statuses(json.results))).toEqual(new Set(['stale']));
  expect(json.results[0].current).toEqual(large);
});

test('unknown fields have an allowance, wherever they stand', async () => {
  const fields = (count: number) => Object.fromEntries(several(count, (_, at) => [`f${at}`, 0]));
  const withUnknown = (count: number) => [
    aChange({ data: { ...runOf(1), ...fields(count) } }),
    aChange({ data: { ...runOf(1), run: { ...runOf(1).run, ...fields(count) } } }),
    aChange({ data: { ...runOf(1), more: Array(count - 1).fill(0) } }),
  ];
  const allowed = withUnknown(MAX_UNKNOWN_VALUES);
  const refused = withUnknown(MAX_UNKNOWN_VALUES + 1);
  const results = await member.push(...refused, ...allowed);
  for (const { reason } of results.slice(0, refused.length)) expect(reason).toMatch(/unknown/);
  expect(await member.everything()).toEqual(allowed);
  const changes = withUnknown(12_000);
  expect(errorOf(await member.ask('POST /sync/push', { changes }))).toBe('413 too_large');
});

test('a long lift has no unknown fields', async () => {
  const set = { exercise: 'squat', reps: 5, kg: 100 };
  const sets = several(200, (_, index) => ({ ...set, index, rpe: 8, id: `set ${index}` }));
  const lift = { date: '2024-01-01', kind: 'lift', source: 'manual', sets, prescribed: sets };
  expect(statuses(await member.push(aChange({ data: lift })))).toEqual(['applied']);
});

test('a full account takes only what adds nothing, and deleting makes room', async () => {
  const small = await startOn(server.scratch, { QUOTA_MB: '1' });
  const phone = member.via(small.url);
  try {
    const changes = several(12, () => ofSize(100_000));
    const results = await phone.push(...changes);
    expect(statuses(results)).toEqual([...Array(10).fill('applied'), 'rejected', 'rejected']);
    expect(results[11].reason).toMatch(OVER_QUOTA);

    const [edited, deleted] = changes.map((change) => ({ ...change, updatedAt: stampAt(1) }));
    expect(statuses(await phone.push(edited, changes[10]))).toEqual(['applied', 'rejected']);
    expect(statuses(await phone.push({ ...deleted, deleted: true }))).toEqual(['applied']);
    expect(statuses(await phone.push(changes[10], changes[11]))).toEqual(['applied', 'rejected']);

    const other = await TestClient.signUp(small.url);
    expect(statuses(await other.push(changes[11]))).toEqual(['applied']);
    expect((await phone.ask('DELETE /account')).status).toBe(204);
  } finally {
    await small.close();
  }
});

/** Makes every write to a record fail as it does on a full disk. Returns the way back. */
async function fillDisk() {
  const { db } = server;
  if (!isPostgres(db)) {
    await db.raw('vacuum');
    await db.raw('pragma max_page_count = 1');
    return () => db.raw('pragma max_page_count = 1000000');
  }
  await db.raw(`create function fail() returns trigger language plpgsql
    as $$ begin raise disk_full; end $$`);
  for (const table of ['records', 'generated_values']) {
    await db.raw(`create trigger full_disk before insert on ${table} execute function fail()`);
  }
  return () => db.raw('drop function fail cascade');
}

test('on a full disk /health tells, an account can be deleted, and pushes resume', async () => {
  const health = () => sendRequest(server.url, 'GET /health');
  const reserve = join(server.scratch.env.DATA_DIR, RESERVE_FILE);
  const leaving = await TestClient.signUp(server.url);
  await leaving.push(aChange());
  const changes = [aChange(), ofSize(100_000)];
  const makeRoom = await fillDisk();

  expect(errorOf(await member.ask('POST /sync/push', { changes }))).toBe('503 disk_full');
  expect(existsSync(reserve)).toBe(false);
  expect(await member.everything()).toEqual([]);
  passTime(RECHECK_MS);
  expect(errorOf(await health())).toBe('503 disk_full');
  expect((await (await leaving.secondPhone()).ask('DELETE /account')).status).toBe(204);

  await makeRoom();
  passTime(RECHECK_MS);
  expect((await health()).status).toBe(200);
  expect(existsSync(reserve)).toBe(!isPostgres(server.db));
  await member.push(...changes);
  expect(await member.everything()).toEqual(changes);
});

test('others are served while a large account is being deleted, and it is gone at once', async () => {
  const other = await TestClient.signUp(server.url);
  const second = await member.secondPhone();
  for (let pushes = 0; pushes < 4; pushes++) await member.push(...several(60, () => ofSize(1e5)));
  const left = async () =>
    (await server.db('records').where({ account_id: member.tokens.userId }).pluck('name')).length;

  const deletion = member.ask('DELETE /account');
  while ((await left()) === 240) await other.pull();
  await other.pull();
  expect(errorOf(await second.ask('GET /sync/pull'))).toBe('401 account_gone');
  expect(await left()).toBeGreaterThan(0);
  expect((await deletion).status).toBe(204);
  expect(await left()).toBe(0);
});

test('a deletion that was cut short is finished at the next start', async () => {
  await member.push(...manyChanges(600));
  const account = () => server.db('accounts').where({ id: member.tokens.userId });
  await account().update({ erasing: 1 });
  const next = await startOn(server.scratch);
  while (await account().first()) await sendRequest(next.url, 'GET /health');
  await next.close();
  expect(await server.db('records').where({ account_id: member.tokens.userId })).toEqual([]);
});

test('pulls that are never read wait their turn, and are closed', async () => {
  expect(server.http.timeout).toBe(STALL_MS);
  await member.push(...several(60, () => ofSize(100_000)));
  const copy = await startOn(server.scratch);
  copy.http.timeout = 1500;
  const accepted: Socket[] = [];
  copy.http.on('connection', (socket) => accepted.push(socket));
  const request = `GET /sync/pull HTTP/1.1\r\nhost: test\r\nauthorization: Bearer ${member.tokens.accessToken}\r\n\r\n`;
  const sockets = several(20, () => connect(Number(new URL(copy.url).port), '127.0.0.1').pause());
  try {
    for (const socket of sockets) socket.on('error', () => {}).write(request);
    while (accepted.length < sockets.length) await once(copy.http, 'connection');
    let held = 0;
    for (const socket of accepted) {
      socket.prependOnceListener('timeout', () => {
        held ||= accepted.filter(({ bytesWritten }) => bytesWritten > 0).length;
      });
    }
    await Promise.all(accepted.map((socket) => new Promise((done) => socket.on('close', done))));
    expect(held).toBeGreaterThan(0);
    expect(held * 5e6).toBeLessThanOrEqual(ACCOUNT_MEMORY_BYTES);
    expect(await member.via(copy.url).everything()).toHaveLength(60);
  } finally {
    for (const socket of sockets) socket.destroy();
    await copy.close();
  }
});
