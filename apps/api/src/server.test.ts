import { once } from 'node:events';
import { readdirSync, statSync } from 'node:fs';
import { type IncomingMessage, request } from 'node:http';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { buildSync } from 'esbuild';

import type { Environment } from './config/settings';
import { serve } from './server';
import { TestClient } from './testing/caller';
import { aChange } from './testing/changes';
import { POSTGRES_URL, runOnPostgres } from './testing/scratch';
import { spawnServer } from './testing/serverProcess';
import { scratchForEach, startOn } from './testing/suiteServer';

const scratch = scratchForEach();
const start = (env?: Environment) => serve({ env: { PORT: '0', ...scratch.env, ...env } });

test('with no settings it listens on loopback, and keeps records and tokens over a restart', async () => {
  const first = await start();
  expect(first.url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
  const member = await TestClient.signUp(first.url);
  const change = aChange();
  await member.push(change);
  await first.close();

  const second = await start();
  expect(await member.via(second.url).everything().finally(second.close)).toEqual([change]);
});

test('a new TOKEN_SECRET signs everyone out, and loses nothing', async () => {
  const first = await start();
  const member = await TestClient.signUp(first.url);
  await member.push(aChange());
  await first.close();

  const second = await start({ TOKEN_SECRET: 'a secret that only this test uses' });
  expect((await member.via(second.url).refresh()).status).toBe(401);
  const again = await member.via(second.url).secondPhone();
  expect(await again.everything().finally(second.close)).toHaveLength(1);
});

(POSTGRES_URL ? test.skip : test)('only its owner can read the data folder', async () => {
  const DATA_DIR = join(scratch.env.DATA_DIR, 'not/there/yet');
  const server = await start({ DATA_DIR });
  const paths = [DATA_DIR, ...readdirSync(DATA_DIR).map((name) => join(DATA_DIR, name))];
  const othersRights = paths.map((path) => statSync(path).mode & 0o077);
  await server.close();
  expect(othersRights).toEqual([0, 0, 0, 0, 0, 0]);
});

test('SIGTERM lets a push that is under way finish, then exits cleanly', async () => {
  const server = await spawnServer(scratch.env);
  const member = await TestClient.signUp(server.url);
  const push = request(`${server.url}/sync/push`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${member.tokens.accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(push, 'continue');
  const exitCode = server.stop('SIGTERM');
  const isListening = () => member.ask('GET /health').then(Boolean, () => false);
  while (await isListening()) await sleep(10);

  const change = aChange();
  const [response] = await once(push.end(JSON.stringify({ changes: [change] })), 'response');
  expect((response as IncomingMessage).resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);
  const next = await start();
  expect(await member.via(next.url).everything().finally(next.close)).toEqual([change]);
});

test('a port in use is explained', async () => {
  const first = await start();
  const PORT = new URL(first.url).port;
  await expect(start({ PORT }).finally(first.close)).rejects.toThrow(`Port ${PORT} is in use`);
});

test('a DATA_DIR that cannot be a folder is explained', async () => {
  const starting = start({ DATABASE_URL: '', DATA_DIR: __filename });
  await expect(starting).rejects.toThrow('DATA_DIR must be a folder');
});

(POSTGRES_URL ? test : test.skip)(
  'it will not open a database that cannot hold all text',
  async () => {
    const own = scratch.env.DATABASE_URL ?? '';
    const name = `${new URL(own).pathname.slice(1)}_latin`;
    await runOnPostgres(
      own,
      `create database ${name} encoding 'LATIN1' locale 'C' template template0`,
    );
    await expect(start({ DATABASE_URL: `${own}_latin` })).rejects.toThrow('must be UTF8');
    await runOnPostgres(own, `drop database ${name}`);
  },
);

test('it will not open a database that a newer version has migrated', async () => {
  const newer = await startOn(scratch);
  await newer.db('applied_migrations').insert({ name: '999-fromTheFuture', batch: 2 });
  await newer.close();
  await expect(start()).rejects.toThrow(/newer version.*999-fromTheFuture/);
});

test('the fault switch is not in the production bundle', () => {
  const { metafile } = buildSync({
    entryPoints: [join(__dirname, 'commands.ts')],
    bundle: true,
    packages: 'external',
    platform: 'node',
    metafile: true,
    write: false,
  });
  const inputs = Object.keys(metafile.inputs);
  expect(inputs).toContainEqual(expect.stringContaining('modules/sync/push.ts'));
  expect(inputs).not.toContainEqual(expect.stringContaining('testing/'));
});
