import jwt from 'jsonwebtoken';

import { tokenReply } from '@rlt/records';

import { sendRequest, TestClient, newCredentials, errorOf } from '../../testing/caller';
import { aChange } from '../../testing/changes';
import { passTime, suiteServer } from '../../testing/suiteServer';
import { ACCESS_TOKEN_TTL_SEC } from './signer';
import { IDLE_EXPIRY_MS, MAX_SIGN_INS } from './signIns';
import { deleteExpiredRows } from './cleanup';

const server = suiteServer();
const post = (route: string, body: unknown) =>
  sendRequest(server.url, `POST /auth/${route}`, { body });

describe('signing up and in', () => {
  test('an email is trimmed and compared without case', async () => {
    const password = 'long enough';
    const created = await post('signup', { email: ' Ada@Example.com ', password });
    expect(created.status).toBe(201);
    const again = await post('signup', { email: 'ADA@example.com', password });
    expect(errorOf(again)).toBe('409 email_taken');

    const { json } = await post('signin', { email: 'ada@EXAMPLE.com\n', password });
    const { userId, accessToken } = tokenReply.parse(json);
    expect(created.json).toMatchObject({ userId });
    expect(jwt.decode(accessToken)).toMatchObject({ sub: userId });
  });

  test('of simultaneous sign-ups with one email, one succeeds', async () => {
    const credentials = newCredentials();
    const answers = await Promise.all([1, 2, 3, 4].map(() => post('signup', credentials)));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  });

  test('a wrong password, an unknown email and an impossible email get the same answer', async () => {
    const { credentials } = await TestClient.signUp(server.url);
    const wrong = await post('signin', { ...credentials, password: 'not the password' });
    expect(errorOf(wrong)).toBe('401 wrong_credentials');
    for (const email of ['nobody@example.com', 'a\u0000@example.com', '\ud800', '']) {
      const { status, text } = await post('signin', { ...credentials, email });
      expect([status, text]).toEqual([401, wrong.text]);
    }
  });

  test.each([
    [{ email: 'no-at-sign', password: 'long enough' }, /email/],
    [{ email: 'a\u0000@example.com', password: 'long enough' }, /email/],
    [{ email: 'b@example.com', password: 'short' }, /password.*8/],
    [{ email: 'b@example.com', password: 12345678 }, /password/],
    [null, /object/],
  ])('sign-up refuses %j, and says why', async (body, reason) => {
    const answer = await post('signup', body);
    expect(errorOf(answer)).toBe('400 bad_request');
    expect(answer.text).toMatch(reason);
  });

  test('a password is stored as Argon2id, whole, however its accents are composed', async () => {
    const { email } = newCredentials();
    await post('signup', { email, password: 'caf\u00e9 au \u0000lait' });
    const { password_hash } = await server.db('accounts').where({ email }).first();
    expect(password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
    expect((await post('signin', { email, password: 'cafe\u0301 au \u0000lait' })).status).toBe(
      200,
    );
    expect((await post('signin', { email, password: 'caf\u00e9 au \u0000miel' })).status).toBe(401);
  });
});

describe('access tokens', () => {
  test('an expired one gets 401, and a refresh mends it', async () => {
    const member = await TestClient.signUp(server.url);
    await member.pull();
    passTime(ACCESS_TOKEN_TTL_SEC * 1000);
    expect(errorOf(await member.ask('GET /sync/pull'))).toBe('401 unauthorized');
    const { accessToken: token } = tokenReply.parse((await member.refresh()).json);
    expect((await sendRequest(server.url, 'GET /sync/pull', { token })).status).toBe(200);
  });

  test('nothing else passes for one, and one does not pass for a refresh token', async () => {
    const member = await TestClient.signUp(server.url);
    const { accessToken, refreshToken } = member.tokens;
    const claims = jwt.decode(accessToken) as object;
    const unsigned = jwt.sign(claims, '', { algorithm: 'none' });
    for (const token of ['', 'x.y.z', refreshToken, unsigned, jwt.sign(claims, 'another secret')]) {
      expect(errorOf(await sendRequest(server.url, 'GET /sync/pull', { token }))).toBe(
        '401 unauthorized',
      );
    }
    expect(errorOf(await member.refresh(accessToken))).toBe('401 unauthorized');
  });
});

describe('refresh tokens', () => {
  const successor = async (member: TestClient, token?: string) =>
    tokenReply.parse((await member.refresh(token)).json).refreshToken;

  test('a lost reply, or two refreshes at once, signs no one out', async () => {
    const member = await TestClient.signUp(server.url);
    const lost = await successor(member);
    const repeats = await Promise.all([successor(member), successor(member)]);
    expect(lost).not.toBe(member.tokens.refreshToken);
    expect(repeats).toEqual([lost, lost]);
    expect((await member.refresh(lost)).status).toBe(200);
  });

  test('one whose successor was used ends that sign-in, and no other', async () => {
    const member = await TestClient.signUp(server.url);
    const other = await member.secondPhone();
    const newest = await successor(member, await successor(member));
    expect(errorOf(await member.refresh())).toBe('401 unauthorized');
    expect((await member.refresh(newest)).status).toBe(401);
    expect((await member.ask('GET /sync/pull')).status).toBe(401);
    expect((await other.refresh()).status).toBe(200);
  });

  test('signing out ends both tokens, and can be repeated', async () => {
    const member = await TestClient.signUp(server.url);
    const other = await member.secondPhone();
    for (const body of [member.tokens, member.tokens, { refreshToken: 'junk\u0000' }]) {
      expect((await post('signout', body)).status).toBe(204);
    }
    expect((await member.refresh()).status).toBe(401);
    expect((await member.ask('POST /sync/push', { changes: [aChange()] })).status).toBe(401);
    expect((await member.ask('DELETE /account')).status).toBe(401);
    expect(await other.everything()).toEqual([]);
  });

  test('use keeps a sign-in alive; idle ones lapse and are swept', async () => {
    const active = await TestClient.signUp(server.url);
    const [idle] = [await active.secondPhone(), await active.secondPhone()];
    passTime(IDLE_EXPIRY_MS - 60_000);
    const token = await successor(active);
    passTime(120_000);
    expect((await idle.refresh()).status).toBe(401);
    await deleteExpiredRows(server.db);
    expect(await server.db('sign_ins').where({ account_id: active.tokens.userId })).toHaveLength(1);
    expect((await active.refresh(token)).status).toBe(200);
  });
});

test('an account keeps only so many sign-ins, and loses the longest unused first', async () => {
  const phone = await TestClient.signUp(server.url);
  const account_id = phone.tokens.userId;
  const unused = Array.from({ length: MAX_SIGN_INS }, (_, index) => ({
    id: `unused ${index}`,
    account_id,
    generation: 0,
    expires_at: Date.now() + 60_000 + index,
  }));
  await server.db('sign_ins').insert(unused);
  const second = await phone.secondPhone();
  const ids = await server.db('sign_ins').where({ account_id }).pluck('id');
  expect(ids).toHaveLength(MAX_SIGN_INS);
  expect(ids).not.toContain('unused 1');
  for (const each of [phone, second]) expect((await each.ask('GET /sync/pull')).status).toBe(200);
});
