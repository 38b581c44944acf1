import { setTimeout as sleep } from 'node:timers/promises';

import { runCommand } from '../../commands';
import { errorOf, newCredentials, sendRequest, TestClient } from '../../testing/caller';
import { aChange } from '../../testing/changes';
import { startMailServer, type MailServer } from '../../testing/mailServer';
import { passTime, startOn, suiteServer } from '../../testing/suiteServer';
import { ATTEMPT_LIMITS } from './attempts';
import { RESET_CODE_MINUTES } from './resetCodes';

const NEW_PASSWORD = 'deadlift after dusk';
const server = suiteServer({ RATE_LIMIT: '1', SUPPORT_CONTACT: 'help@example.com' });
let member: TestClient;
let email: string;
let password: string;
beforeEach(async () => {
  member = await TestClient.signUp(server.url);
  ({ email, password } = member.credentials);
});

const post = (path: string, body: object, url = server.url) =>
  sendRequest(url, `POST /auth/${path}`, { body });
const reset = (code: string) => post('reset', { email, code, password: NEW_PASSWORD });
const operatorsCode = async () =>
  (await runCommand(['reset-code', email.toUpperCase()], server.scratch)).split('\n')[0];

test('a new password ends the other sign-ins, and keeps this one', async () => {
  const second = await member.secondPhone();
  const change = { password, newPassword: NEW_PASSWORD };
  expect((await member.ask('POST /account/password', change)).status).toBe(204);
  expect(errorOf(await second.ask('GET /sync/pull'))).toBe('401 unauthorized');
  expect(errorOf(await second.refresh())).toBe('401 unauthorized');
  expect((await member.refresh()).status).toBe(200);
  expect((await post('signin', { email, password })).status).toBe(401);
  expect((await post('signin', { email, password: NEW_PASSWORD })).status).toBe(200);
});

test('a change needs the current password, and guesses at it are limited', async () => {
  const guess = { password: 'a guess', newPassword: NEW_PASSWORD, email: newCredentials().email };
  for (let tries = 0; tries < ATTEMPT_LIMITS.emailAtAddress; tries++) {
    const route = `POST /account/${tries % 2 ? 'email' : 'password'}`;
    expect(errorOf(await member.ask(route, guess))).toBe('403 wrong_password');
  }
  expect(errorOf(await member.ask('POST /account/email', guess))).toBe('429 rate_limited');
});

test('a new email keeps the records, frees the old one, and voids a code sent to it', async () => {
  const log = aChange();
  await member.push(log);
  const code = await operatorsCode();
  const taken = (await TestClient.signUp(server.url)).credentials.email;
  const changeTo = (to: string) => member.ask('POST /account/email', { password, email: to });
  expect(errorOf(await changeTo(taken))).toBe('409 email_taken');

  const next = newCredentials().email;
  expect((await changeTo(` ${next.toUpperCase()} `)).status).toBe(204);
  const again = await TestClient.enter(server.url, 'signin', { email: next, password });
  expect(await again.everything()).toEqual([log]);
  expect((await post('signup', { email, password })).status).toBe(201);
  email = next;
  expect(errorOf(await reset(code))).toBe('401 wrong_code');
});

describe('with no mail server', () => {
  test('the answer names whom to ask, for any email', async () => {
    for (const asked of [email, newCredentials().email]) {
      const { json } = await post('reset-code', { email: asked });
      expect(json).toEqual({ mailed: false, contact: 'help@example.com' });
    }
  });

  test("the operator's code works once, however it is typed, and ends every sign-in", async () => {
    for (let tries = 0; tries <= ATTEMPT_LIMITS.emailAtAddress; tries++) {
      await post('signin', { email, password: 'forgotten' });
    }
    const code = await operatorsCode();
    const typed = ` ${code.toLowerCase().replace('-', ' ')} `;
    const answers = await Promise.all([reset(typed), reset(typed)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);
    expect(answers.find(({ status }) => status === 200).json.userId).toBe(member.tokens.userId);
    expect(errorOf(await member.refresh())).toBe('401 unauthorized');
    expect((await post('signin', { email, password: NEW_PASSWORD })).status).toBe(200);
  });

  test('a code expires', async () => {
    const code = await operatorsCode();
    passTime(RESET_CODE_MINUTES * 60_000);
    expect(errorOf(await reset(code))).toBe('401 wrong_code');
  });

  test.each(['an account', 'no account'])('tries at a code are limited, with %s', async (who) => {
    if (who === 'an account') await operatorsCode();
    else email = newCredentials().email;
    for (let tries = 0; tries < ATTEMPT_LIMITS.emailAtAddress; tries++) {
      expect(errorOf(await reset('AAAAA-AAAAA'))).toBe('401 wrong_code');
    }
    expect(errorOf(await reset('AAAAA-AAAAA'))).toBe('429 rate_limited');
  });

  test('the command says when no account has the email', async () => {
    await expect(runCommand(['reset-code', 'x@example.com'], server.scratch)).rejects.toThrow(
      'No account has the email',
    );
  });
});

describe('with a mail server', () => {
  let mail: MailServer;
  beforeAll(async () => {
    mail = await startMailServer();
  });
  afterAll(() => mail.close());

  test('only an account is mailed, and the answers are alike', async () => {
    const mailing = await startOn(server.scratch, { SMTP_URL: mail.url });
    for (const asked of [newCredentials().email, email]) {
      const { json } = await post('reset-code', { email: asked }, mailing.url);
      expect(json).toEqual({ mailed: true });
    }
    while (!mail.codeFor(email)) await sleep(20);
    await mailing.close();
    expect(mail.messages.map(({ to }) => to)).toEqual([[email]]);
    expect((await reset(mail.codeFor(email))).status).toBe(200);
  });
});
