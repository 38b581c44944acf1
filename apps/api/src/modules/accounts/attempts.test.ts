import type { Credentials } from '@rlt/records';

import { REQUESTS_PER_MINUTE } from '../../middlewares/rateLimit';
import { sendRequest, TestClient, newCredentials, errorOf } from '../../testing/caller';
import { passTime, startOn, suiteServer } from '../../testing/suiteServer';
import { ATTEMPT_LIMITS, ATTEMPT_WINDOW_MS } from './attempts';
import { deleteExpiredRows } from './cleanup';
import { ACCESS_TOKEN_TTL_SEC } from './signer';

const BEHIND_PROXY = { RATE_LIMIT: '1', TRUST_PROXY: 'loopback' };
const server = suiteServer(BEHIND_PROXY);
beforeEach(() => server.db('attempts').delete());

/** The address is only a header: every request goes to the test's own server. */
const from = (address: string) => ({ 'x-forwarded-for': address });

const signIn = (body: Credentials, address: string, origin = server.url) =>
  sendRequest(origin, 'POST /auth/signin', { body, headers: from(address) });

const wrong = ({ email }: Credentials) => ({ email, password: 'a wrong guess' });

async function statuses(count: number, call: (index: number) => Promise<{ status: number }>) {
  const answers = await Promise.all(Array.from({ length: count }, (_, index) => call(index)));
  const tally: Record<number, number> = {};
  for (const { status } of answers) tally[status] = (tally[status] ?? 0) + 1;
  return tally;
}

test('five failures stop one address trying one email, until the window has passed', async () => {
  const { credentials } = await TestClient.signUp(server.url);
  const guesses = await statuses(60, () => signIn(wrong(credentials), '192.0.2.1'));
  expect(guesses).toEqual({ 401: 5, 429: 55 });

  const stopped = await signIn(credentials, '192.0.2.1');
  expect(errorOf(stopped)).toBe('429 rate_limited');
  expect(Number(stopped.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await signIn(credentials, '192.0.2.2')).status).toBe(200);

  passTime(ATTEMPT_WINDOW_MS);
  expect((await signIn(credentials, '192.0.2.1')).status).toBe(200);
  passTime(ATTEMPT_WINDOW_MS);
  await deleteExpiredRows(server.db);
  expect(await server.db('attempts')).toEqual([]);
});

test('signing in is not counted, and forgives earlier slips', async () => {
  const { credentials } = await TestClient.signUp(server.url);
  for (let round = 0; round < 3; round++) {
    expect(await statuses(4, () => signIn(wrong(credentials), '192.0.2.1'))).toEqual({ 401: 4 });
    expect((await signIn(credentials, '192.0.2.1')).status).toBe(200);
  }
  expect(await server.db('attempts').whereNot('subject', 'sign-up').pluck('tally')).toEqual([
    12, 12,
  ]);
});

test('many emails from one address, or one email from many, are limited too', async () => {
  const { address, email } = ATTEMPT_LIMITS;
  const oneNetwork = (index: number) => signIn(newCredentials(), `2001:db8::${index + 1}`);
  expect(await statuses(address + 2, oneNetwork)).toEqual({ 401: address, 429: 2 });
  const target = newCredentials();
  const oneEmail = (index: number) => signIn(target, `198.51.100.${index}`);
  expect(await statuses(email + 2, oneEmail)).toEqual({ 401: email, 429: 2 });
  expect(JSON.stringify(await server.db('attempts'))).not.toMatch(/example\.com|198\.51/);
});

test('sign-ups from one address are limited', async () => {
  await TestClient.signUp(server.url);
  await server.db('attempts').update({ tally: ATTEMPT_LIMITS.signUps - 1 });
  const signUp = () => sendRequest(server.url, 'POST /auth/signup', { body: newCredentials() });
  expect(await statuses(2, signUp)).toEqual({ 201: 1, 429: 1 });
});

test('a second copy of the server allows no more guesses', async () => {
  const copy = await startOn(server.scratch, BEHIND_PROXY);
  const target = newCredentials();
  const guess = (index: number) => signIn(target, '192.0.2.1', index % 2 ? copy.url : server.url);
  expect(await statuses(12, guess).finally(copy.close)).toEqual({ 401: 5, 429: 7 });
});

test('a forwarded address is believed only from a trusted proxy, and only its own entry', async () => {
  const direct = await startOn(server.scratch, { RATE_LIMIT: '1' });
  const target = newCredentials();
  const claimed = await statuses(7, (index) => signIn(target, `192.0.2.${index}`, direct.url));
  await direct.close();
  expect(claimed).toEqual({ 401: 5, 429: 2 });
  expect(direct.logLines).toEqual([expect.stringContaining('Set TRUST_PROXY')]);

  const prefixed = await statuses(7, (index) => signIn(target, `192.0.2.${index}, 203.0.113.1`));
  expect(prefixed).toEqual({ 401: 5, 429: 2 });
});

test('a flood is stopped by account, else by address, and /health never is', async () => {
  const [flooding, neighbour] = [
    await TestClient.signUp(server.url),
    await TestClient.signUp(server.url),
  ];
  passTime(0);
  const pull = (address: string, client?: TestClient) =>
    sendRequest(server.url, 'GET /sync/pull', {
      headers: from(address),
      token: client?.tokens.accessToken,
    });
  for (let sent = 0; sent < REQUESTS_PER_MINUTE; sent += 20) {
    expect(await statuses(20, () => pull('203.0.113.9', flooding))).toEqual({ 200: 20 });
    expect(await statuses(20, () => pull('203.0.113.9'))).toEqual({ 401: 20 });
  }
  expect(errorOf(await pull('203.0.113.10', flooding))).toBe('429 rate_limited');
  expect(errorOf(await pull('203.0.113.9'))).toBe('429 rate_limited');
  expect((await pull('203.0.113.9', neighbour)).status).toBe(200);
  expect((await pull('203.0.113.10')).status).toBe(401);
  const health = await sendRequest(server.url, 'GET /health', { headers: from('203.0.113.9') });
  expect(health.status).toBe(200);
});

test('an expired token does not use up its account’s requests', async () => {
  const { tokens } = await TestClient.signUp(server.url);
  passTime(ACCESS_TOKEN_TTL_SEC * 1000 + 1000);
  const { refreshToken } = tokens;
  const fresh = await sendRequest(server.url, 'POST /auth/refresh', { body: { refreshToken } });
  const leftAfter = async (token: string) => {
    const { headers } = await sendRequest(server.url, 'GET /sync/pull', { token });
    return Number(headers.get('x-ratelimit-remaining'));
  };
  await leftAfter(tokens.accessToken);
  expect(await leftAfter(fresh.json.accessToken)).toBe(REQUESTS_PER_MINUTE - 1);
});

test('RATE_LIMIT=0 lifts the limits', async () => {
  const open = await startOn(server.scratch, { RATE_LIMIT: '0' });
  const target = newCredentials();
  const guesses = statuses(8, () => signIn(target, '192.0.2.1', open.url));
  expect(await guesses.finally(open.close)).toEqual({ 401: 8 });
});
