import { setTimeout as sleep } from 'node:timers/promises';

import type { Change } from '@rlt/records';

import { readSettings } from './config/settings';
import { openDatabase } from './db/database';
import { TestClient, errorOf } from './testing/caller';
import { aChange, manyChanges, stampAt } from './testing/changes';
import { POSTGRES_URL, type Scratch, scratchDatabase } from './testing/scratch';
import { type ServerProcess, spawnServer } from './testing/serverProcess';

let scratch: Scratch;
let one: ServerProcess;
let two: ServerProcess;

// They start at the same moment on an empty database, so both try to migrate it.
beforeAll(async () => {
  scratch = await scratchDatabase();
  [one, two] = await Promise.all([spawnServer(scratch.env), spawnServer(scratch.env)]);
});

afterAll(async () => {
  await Promise.all([one.stop(), two.stop()]);
  await scratch.remove();
});

const idsOf = (changes: Change[]) => changes.map(({ id }) => id).sort();

test('tokens from one copy work on the other, and stop on both at once', async () => {
  const member = await TestClient.signUp(one.url);
  const change = aChange();
  await member.via(two.url).push(change);
  expect(await member.everything()).toEqual([change]);
  expect((await member.via(two.url).refresh()).status).toBe(200);
  await member.via(two.url).ask('DELETE /account');
  expect(errorOf(await member.ask('GET /sync/pull'))).toBe('401 account_gone');
});

test('of two simultaneous edits on two copies, the newer wins 200 times in 200', async () => {
  const member = await TestClient.signUp(one.url);
  for (const older of manyChanges(200)) {
    const newer = { ...older, updatedAt: stampAt(1) };
    await Promise.all([member.push(newer), member.via(two.url).push(older)]);
  }
  const stamps = (await member.everything()).map(({ updatedAt }) => updatedAt);
  expect(stamps).toEqual(Array(200).fill(stampAt(1)));
});

test('pulls that overlap pushes on both copies see each of 10,000 records once', async () => {
  const member = await TestClient.signUp(one.url);
  const changes = manyChanges(10_000);
  const queue = [...changes];
  const write = async ({ url }: ServerProcess, size: number) => {
    while (queue.length) await member.via(url).push(...queue.splice(0, size));
  };
  let isWriting = true;
  const writers = Promise.all([write(one, 5), write(two, 20), write(one, 100), write(two, 250)]);
  void writers.finally(() => (isWriting = false));

  const seen: Change[] = [];
  for (let cursor = '', turn = 0, isLast = false; !isLast; turn++) {
    const wasWriting = isWriting;
    const page = await member.via((turn % 2 ? one : two).url).pull(cursor);
    seen.push(...page.changes);
    cursor = page.cursor;
    isLast = !wasWriting && !page.more;
  }
  await writers;
  expect(idsOf(seen)).toEqual(idsOf(changes));
});

test('a copy killed among pushes keeps each one whole, and all that it acknowledged', async () => {
  const doomed = await spawnServer(scratch.env);
  const member = await TestClient.signUp(one.url);
  const batches = Array.from({ length: 12 }, () => manyChanges(500));
  const pushes = batches.map((batch) => member.via(doomed.url).push(...batch));
  const settled = Promise.allSettled(pushes);
  await Promise.any(pushes);
  await doomed.stop('SIGKILL');

  const outcomes = await settled;
  const stored = new Set(idsOf(await member.everything()));
  batches.forEach((batch, index) => {
    const allowed = outcomes[index]?.status === 'fulfilled' ? [500] : [0, 500];
    expect(allowed).toContain(batch.filter(({ id }) => stored.has(id)).length);
  });
  for (const batch of batches) await member.push(...batch);
  expect(idsOf(await member.everything())).toEqual(idsOf(batches.flat()));
});

(POSTGRES_URL ? test : test.skip)(
  'a copy killed with half a push written shows none of it',
  async () => {
    const doomed = await spawnServer(scratch.env);
    const db = await openDatabase(readSettings(scratch.env));
    const member = await TestClient.signUp(one.url);
    const middle = aChange();
    await member.push(middle);
    const { cursor } = await member.pull();
    const batch = [...manyChanges(100), { ...middle, updatedAt: stampAt(1) }, ...manyChanges(100)];

    // A lock on the middle record holds the push there.
    await db.transaction(async (trx) => {
      await trx('records').where({ account_id: member.tokens.userId }).forUpdate();
      const lost = expect(member.via(doomed.url).push(...batch)).rejects.toThrow('fetch failed');
      const waiting = () =>
        db('pg_stat_activity').whereRaw(
          "wait_event_type = 'Lock' and datname = current_database()",
        );
      while (!(await waiting()).length) await sleep(10);
      await doomed.stop('SIGKILL');
      await lost;
      expect(await member.everything(cursor)).toEqual([]);
    });
    await db.destroy();

    const results = await member.via(two.url).push(...batch);
    expect(results.filter(({ status }) => status === 'applied')).toHaveLength(batch.length);
    expect(await member.everything(cursor)).toEqual(batch);
  },
);
