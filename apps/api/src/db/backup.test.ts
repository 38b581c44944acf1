import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { runCommand } from '../commands';
import { SECRET_FILE } from '../modules/accounts/tokenSecret';
import { serve } from '../server';
import { errorOf, TestClient } from '../testing/caller';
import { aChange, manyChanges, runOf } from '../testing/changes';
import { POSTGRES_URL } from '../testing/scratch';
import { scratchForEach, startOn, type SuiteServer } from '../testing/suiteServer';
import { SQLITE_FILE } from './database';

const scratch = scratchForEach();
const inFolder = (name: string) => join(scratch.env.DATA_DIR, name);
const run = (command: string, name = 'backup.sqlite', env = scratch.env) =>
  runCommand([command, inFolder(name)], { env });

async function withServer<Result>(work: (server: SuiteServer) => Promise<Result>, env = {}) {
  const server = await startOn(scratch, env);
  return work(server).finally(server.close);
}

const records = [...manyChanges(450), aChange({ data: { ...runOf(1), note: "'?; 🏃 \u0000" } })];

const backedUp = () =>
  withServer(async ({ url }) => {
    const member = await TestClient.signUp(url);
    await member.push(...records);
    expect(await run('backup')).toMatch(/^Saved 1 account to /);
    return member;
  });

test('a restore needs no further step, and keeps what it replaces', async () => {
  const member = await backedUp();
  const lost = aChange();
  const { cursor } = await withServer(async ({ url }) => {
    await member.via(url).push(lost);
    return member.via(url).pull();
  });

  const [, replaced] = /^Restored 1 account\..* in (.+)$/.exec(await run('restore'));
  await withServer(async ({ url, db }) => {
    expect(await member.via(url).pull(cursor)).toMatchObject({ restarted: true, changes: records });
    const { stored_bytes: bytes } = await db('accounts').first();
    expect(Number(bytes)).toBe(Buffer.byteLength(records.map((it) => JSON.stringify(it)).join('')));
  });

  await runCommand(['restore', replaced], scratch);
  const all = await withServer(({ url }) => member.via(url).everything());
  expect(all).toEqual([...records, lost]);
});

test('a restore under a running server does not pass a newer account off as deleted', async () => {
  await withServer(async ({ url }) => {
    await TestClient.signUp(url);
    await run('backup');
    const newer = await TestClient.signUp(url);
    await run('restore');
    for (let more = 0; more < 2; more++) await TestClient.signUp(url);
    expect(errorOf(await newer.refresh())).toBe('401 unauthorized');
  });
});

test('a backup is private, holds no secret, and opens as SQLite on another machine', async () => {
  const member = await backedUp();
  const secret = readFileSync(inFolder(SECRET_FILE), 'utf8');
  expect(readFileSync(inFolder('backup.sqlite')).includes(secret)).toBe(false);
  expect(statSync(inFolder('backup.sqlite')).mode & 0o077).toBe(0);

  const elsewhere = { DATA_DIR: inFolder('elsewhere'), DATABASE_URL: '' };
  await run('restore', 'backup.sqlite', elsewhere);
  await withServer(async ({ url }) => {
    expect(errorOf(await member.via(url).ask('GET /sync/pull'))).toBe('401 unauthorized');
    expect(await (await member.via(url).secondPhone()).everything()).toEqual(records);
  }, elsewhere);
});

test('a wrong file is refused, and changes nothing', async () => {
  const member = await backedUp();
  const whole = readFileSync(inFolder('backup.sqlite'));
  for (const bytes of ['', 'not a database', whole.subarray(0, whole.length / 2)]) {
    writeFileSync(inFolder('wrong'), bytes);
    await expect(run('restore', 'wrong')).rejects.toThrow('is not a whole backup');
  }
  await expect(run('restore', 'missing')).rejects.toThrow('There is no file');
  await expect(run('backup')).rejects.toThrow('already exists');
  await expect(runCommand(['backup'])).rejects.toThrow('Usage');
  expect(await withServer(({ url }) => member.via(url).everything())).toEqual(records);
});

(POSTGRES_URL ? test.skip : test)('a damaged SQLite file can be restored over', async () => {
  const member = await backedUp();
  writeFileSync(inFolder(SQLITE_FILE), 'damaged '.repeat(1000));
  await run('restore');
  expect(await withServer(({ url }) => member.via(url).everything())).toEqual(records);
});

test('a secret that format 1 kept in the database moves to its file', async () => {
  const TOKEN_SECRET = 'the secret that format 1 made';
  const member = await withServer(
    async ({ url, db }) => {
      await db('generated_values').insert({ name: 'signing secret', content: TOKEN_SECRET });
      return TestClient.signUp(url);
    },
    { TOKEN_SECRET },
  );
  expect(existsSync(inFolder(SECRET_FILE))).toBe(false);
  await withServer(async ({ url, db }) => {
    expect((await member.via(url).refresh()).status).toBe(200);
    expect(await db('generated_values').pluck('content')).not.toContain(TOKEN_SECRET);
  });
});

(POSTGRES_URL ? test : test.skip)('a copy with another secret will not start', async () => {
  await withServer(async () => {});
  const env = { ...scratch.env, PORT: '0', DATA_DIR: inFolder('second') };
  await expect(serve({ env })).rejects.toThrow('Set TOKEN_SECRET on every copy');
});
