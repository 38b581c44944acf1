import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { SQLITE_FILE } from '../../db/database';
import { DiskSpace } from '../../db/diskSpace';
import { sendRequest, TestClient, errorOf } from '../../testing/caller';
import { aChange, manyChanges, runOf } from '../../testing/changes';
import { POSTGRES_URL, scratchDatabase } from '../../testing/scratch';
import { passTime, startOn, suiteServer } from '../../testing/suiteServer';
import { finishErasures } from './erasure';
import { ACCESS_TOKEN_TTL_SEC } from './signer';

const TOKEN_SECRET = 'a secret that only these tests use';
const server = suiteServer({ RATE_LIMIT: '1', TOKEN_SECRET });

const rowsOf = (table: string, { tokens }: TestClient) =>
  server.db(table).where(table === 'accounts' ? 'id' : 'account_id', tokens.userId);

test('deletion leaves no row, and the same details start an empty account', async () => {
  const member = await TestClient.signUp(server.url);
  await member.push(...manyChanges(3));
  await sendRequest(server.url, 'POST /auth/signin', {
    body: { ...member.credentials, password: 'no' },
  });
  const aboutAnEmail = () => server.db('attempts').whereNotIn('subject', ['*', 'sign-up']);
  expect(await aboutAnEmail()).not.toEqual([]);

  expect((await member.ask('DELETE /account')).status).toBe(204);
  for (const table of ['accounts', 'sign_ins', 'records']) {
    expect(await rowsOf(table, member)).toEqual([]);
  }
  expect(await aboutAnEmail()).toEqual([]);
  const signIn = await sendRequest(server.url, 'POST /auth/signin', { body: member.credentials });
  expect(errorOf(signIn)).toBe('401 wrong_credentials');

  const fresh = await TestClient.enter(server.url, 'signup', member.credentials);
  expect(fresh.tokens.userId).not.toBe(member.tokens.userId);
  expect(await fresh.everything()).toEqual([]);
});

test('a second phone is told that the account is gone, and cannot bring data back', async () => {
  const member = await TestClient.signUp(server.url);
  const second = await member.secondPhone();
  await second.pull();
  await member.ask('DELETE /account');
  const fresh = await TestClient.enter(server.url, 'signup', member.credentials);

  const answers = [
    await second.ask('POST /sync/push', { changes: [aChange()] }),
    await second.ask('POST /sync/push', { changes: [] }),
    await second.ask('GET /sync/pull'),
    await second.ask('DELETE /account'),
    await second.refresh(),
  ];
  expect(await fresh.everything()).toEqual([]);
  passTime(ACCESS_TOKEN_TTL_SEC * 1000);
  answers.push(await second.ask('GET /sync/pull'));
  expect(answers.map(errorOf)).toEqual(Array(6).fill('401 account_gone'));
});

test('pushes that race with the deletion leave nothing behind', async () => {
  const member = await TestClient.signUp(server.url);
  const push = () => member.ask('POST /sync/push', { changes: manyChanges(20) });
  const answers = await Promise.all([
    push(),
    push(),
    member.ask('DELETE /account'),
    push(),
    push(),
  ]);
  expect(answers[2].status).toBe(204);
  for (const { status } of answers) expect([200, 204, 401]).toContain(status);
  expect(await rowsOf('records', member)).toEqual([]);
});

test('a server on the wrong database does not claim that the account is gone', async () => {
  const member = await TestClient.signUp(server.url);
  const wrong = await startOn(await scratchDatabase(), { TOKEN_SECRET });
  const lost = member.via(wrong.url);
  const answers = [await lost.ask('GET /sync/pull'), await lost.refresh()];
  await wrong.close().then(wrong.scratch.remove);
  expect(answers.map(errorOf)).toEqual(['401 unauthorized', '401 unauthorized']);
});

(POSTGRES_URL ? test.skip : test)("SQLite's files keep no trace of the account", async () => {
  const { DATA_DIR } = server.scratch.env;
  const member = await TestClient.signUp(server.url);
  await member.push(aChange({ data: { ...runOf(5), note: 'sore left knee' } }));
  const traces = () => {
    const files = readdirSync(DATA_DIR).map((name) => readFileSync(join(DATA_DIR, name)));
    const words = [member.credentials.email, 'sore left knee'];
    return words.filter((word) => files.some((bytes) => bytes.includes(word)));
  };
  expect(traces()).toHaveLength(2);
  await member.ask('DELETE /account');
  expect(traces()).toEqual([]);
});

(POSTGRES_URL ? test.skip : test)('a deletion does not wait for a backup under way', async () => {
  const file = join(server.scratch.env.DATA_DIR, SQLITE_FILE);
  const member = await TestClient.signUp(server.url);
  await member.push(aChange({ data: { ...runOf(5), note: 'sore right knee' } }));
  const backup = new Sqlite(file);
  backup.exec('begin; select * from records');
  // Any wait for the reader would outlast the test.
  await server.db.raw('pragma busy_timeout = 600000');
  expect((await member.ask('DELETE /account')).status).toBe(204);
  expect(await server.db.raw('pragma busy_timeout')).toEqual([{ timeout: 600_000 }]);
  backup.close();
  await finishErasures(server.db, new DiskSpace(server.db));
  expect(readFileSync(`${file}-wal`).includes('sore right knee')).toBe(false);
});
