import { setTimeout as sleep } from 'node:timers/promises';

import { RECORD_TYPES } from '@rlt/records';

import { sendRequest, TestClient, errorOf } from './testing/caller';
import { aChange, manyChanges } from './testing/changes';
import { POSTGRES_URL, runOnPostgres } from './testing/scratch';
import { startOn, suiteServer } from './testing/suiteServer';

const APP_ORIGIN = 'https://app.example.com';
const server = suiteServer({ LOG_LEVEL: 'info', CORS_ORIGINS: APP_ORIGIN });

test('the OpenAPI description has every route and every record', async () => {
  const { paths, components } = JSON.parse(
    (await sendRequest(server.url, 'GET /openapi.json')).text,
  );
  expect(Object.keys(paths).sort()).toEqual([
    '/account',
    '/account/email',
    '/account/password',
    '/auth/deleted',
    '/auth/refresh',
    '/auth/reset',
    '/auth/reset-code',
    '/auth/signin',
    '/auth/signout',
    '/auth/signup',
    '/health',
    '/sync/pull',
    '/sync/push',
    '/sync/summary',
  ]);
  expect(Object.keys(components.schemas)).toEqual(['Change', ...RECORD_TYPES]);
  expect(components.schemas.User.properties.weightKg).toMatchObject({ minimum: 30, maximum: 250 });
  expect(paths['/sync/pull'].get.security).toEqual([{ bearer: [] }]);
  expect(paths['/account'].delete.responses['204'].content).toBeUndefined();
});

test.each(['GET /health', 'GET /sync/pull'])(
  '%s has security headers, and is never cached',
  async (route) => {
    expect(Object.fromEntries((await sendRequest(server.url, route)).headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
    });
  },
);

test('only the listed origins may call from another site', async () => {
  const allowedFor = async (origin: string) => {
    const headers = { origin, 'access-control-request-method': 'DELETE' };
    const preflight = await sendRequest(server.url, 'OPTIONS /account', { headers });
    return preflight.headers.get('access-control-allow-origin');
  };
  expect(await allowedFor(APP_ORIGIN)).toBe(APP_ORIGIN);
  expect(await allowedFor('https://other.example.com')).toBeNull();
});

test('a failing database gives a bare 500, and the log holds nothing private', async () => {
  const member = await TestClient.signUp(server.url);
  const { credentials, tokens } = member;
  const reading = aChange({ type: 'HealthDaily', data: { date: '2024-01-01', hrvMs: 61.2345678 } });
  await member.push(reading);
  await member.ask(`GET /sync/pull?token=${tokens.refreshToken}`);
  await member.ask('POST /auth/signin', `{"password":"${credentials.password}"`);

  await server.db.schema.renameTable('accounts', 'mislaid');
  const failed = [
    await member.ask('POST /sync/push', { changes: [reading] }),
    await member.ask('POST /auth/signin', credentials),
  ];
  await server.db.schema.renameTable('mislaid', 'accounts');
  expect(failed.map(errorOf)).toEqual(['500 internal', '500 internal']);
  expect(failed.map(({ text }) => text).join()).not.toContain('accounts');

  const log = server.logLines.join('');
  expect(log).toContain('"url":"/sync/pull"');
  expect(log).toContain('request failed');
  for (const secret of [
    ...Object.values(credentials),
    tokens.accessToken,
    tokens.refreshToken,
    '61.2345678',
  ]) {
    expect(log).not.toContain(secret);
  }
});

test('a pull that fails after its first query is an error, not a short page', async () => {
  const member = await TestClient.signUp(server.url);
  await member.push(aChange());
  await server.db.raw('alter table records rename column body to mislaid');
  const plain = await sendRequest(server.url, 'GET /sync/pull', {
    token: member.tokens.accessToken,
    headers: { 'accept-encoding': 'identity' },
  });
  const compressed = await member.ask('GET /sync/pull');
  await server.db.raw('alter table records rename column mislaid to body');
  expect([plain, compressed].map(errorOf)).toEqual(['500 internal', '500 internal']);
  expect(await member.everything()).toHaveLength(1);
});

test.each(['GET /sync/pull', 'POST /sync/push'])(
  'a phone that leaves during %s is no error',
  async (route) => {
    const member = await TestClient.signUp(server.url);
    const changes = manyChanges(2000);
    await member.push(...changes);
    const logged = server.logLines.length;
    const leaving = new AbortController();
    const { client } = server.db;
    jest.spyOn(client, 'acquireConnection').mockImplementationOnce(async () => {
      leaving.abort();
      await sleep(50);
      return client.acquireConnection();
    });
    const [method, path] = route.split(' ');
    const reply = fetch(server.url + path, {
      method,
      signal: leaving.signal,
      body: method === 'POST' ? JSON.stringify({ changes }) : undefined,
      headers: {
        authorization: `Bearer ${member.tokens.accessToken}`,
        'content-type': 'application/json',
      },
    });
    await expect(reply).rejects.toThrow('aborted');
    await sleep(100);
    expect(await member.everything()).toHaveLength(changes.length);
    expect(server.logLines.slice(logged).filter((line) => JSON.parse(line).level > 30)).toEqual([]);
  },
);

test('/health says whether the database answers', async () => {
  const copy = await startOn(server.scratch);
  expect((await sendRequest(copy.url, 'GET /health')).status).toBe(200);
  await copy.db.destroy();
  expect(errorOf(await sendRequest(copy.url, 'GET /health').finally(copy.close))).toBe(
    '503 unavailable',
  );
});

(POSTGRES_URL ? test : test.skip)(
  'it carries on after PostgreSQL drops its connections',
  async () => {
    const member = await TestClient.signUp(server.url);
    const change = aChange();
    await member.push(change);
    await runOnPostgres(
      server.scratch.env.DATABASE_URL ?? '',
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity
     where datname = current_database() and pid <> pg_backend_pid()`,
    );
    expect(await member.everything()).toEqual([change]);
  },
);
