import { PUSH_LIMITS } from '@rlt/records';

import { sendRequest, TestClient, errorOf } from '../testing/caller';
import { manyChanges } from '../testing/changes';
import { suiteServer } from '../testing/suiteServer';
import { MAX_DEPTH, MAX_VALUES } from '../modules/sync/pushBody';

const server = suiteServer();
let member: TestClient;
beforeAll(async () => {
  member = await TestClient.signUp(server.url);
});

const POSTS = [
  '/auth/signup',
  '/auth/signin',
  '/auth/refresh',
  '/auth/signout',
  '/auth/deleted',
  '/auth/reset-code',
  '/auth/reset',
  '/account/email',
  '/account/password',
  '/sync/push',
];
const nested = (depth: number) => `{"changes":${'['.repeat(depth - 1)}${']'.repeat(depth - 1)}}`;

test.each(POSTS)('%s answers a body that it cannot use with 400', async (path) => {
  for (const body of ['', '{"cut off', 'null', '[]', '"text"', '{}', '{"changes":{}}', '\u0000']) {
    expect(errorOf(await member.ask(`POST ${path}`, body))).toBe('400 bad_request');
  }
});

test('a body that is not JSON gets 400, with the remedy', async () => {
  const headers = { 'content-type': 'text/plain' };
  const answer = await sendRequest(server.url, 'POST /auth/signin', {
    body: member.credentials,
    headers,
  });
  expect(errorOf(answer)).toBe('400 bad_request');
  expect(answer.text).toContain('application/json');
});

test('nesting is limited, and brackets inside text do not count', async () => {
  const push = (body: unknown) => member.ask('POST /sync/push', body);
  expect((await push(nested(MAX_DEPTH))).status).toBe(200);
  expect((await push({ changes: ['\\', `\\"${'[{'.repeat(100)}`] })).status).toBe(200);
  for (const depth of [MAX_DEPTH + 1, 3_000_000]) {
    const answer = await push(nested(depth));
    expect(errorOf(answer)).toBe('400 bad_request');
    expect(answer.text).toContain('levels deep');
  }
});

test('an oversized body gets 413, on a connection left open so that the sender sees it', async () => {
  const long = JSON.stringify({ changes: ['x'.repeat(PUSH_LIMITS.bytes)] });
  const crowded = `{"changes":[[${'{},'.repeat(1_000_000)}{}]]}`;
  for (const path of ['/sync/push', '/auth/signin']) {
    for (const body of [long, crowded]) {
      const answer = await member.ask(`POST ${path}`, body);
      expect(errorOf(answer)).toBe('413 too_large');
      expect(answer.headers.get('connection')).not.toBe('close');
    }
  }
});

test('a change with too many values gets 413, however they are grouped', async () => {
  const push = (...changes: unknown[]) => member.ask('POST /sync/push', { changes });
  const fields = (count: number) => ({ ...Array(count).fill(',,,') });
  const full = { data: fields(MAX_VALUES - 1) };
  expect((await push(full, full)).status).toBe(200);
  for (const data of [fields(MAX_VALUES), Array(300).fill(fields(300))]) {
    expect(errorOf(await push({ data }))).toBe('413 too_large');
  }
});

test('a push that is read in pieces is whole, or is refused whole', async () => {
  const changes = manyChanges(1500);
  const text = JSON.stringify({ note: 'a, [b]', changes, more: [1, 2] }, null, 1);
  for (const broken of [text.slice(0, -1), text.replace(/\}\s*\],\s*"more"/, '},],"more"')]) {
    expect(errorOf(await member.ask('POST /sync/push', broken))).toBe('400 bad_request');
  }
  expect(await member.everything()).toEqual([]);
  expect((await member.ask('POST /sync/push', text)).status).toBe(200);
  expect(await member.everything()).toEqual(changes);
});

test('unknown routes and broken addresses get the same error shape', async () => {
  expect(errorOf(await member.ask('GET /sync/push'))).toBe('404 not_found');
  expect(errorOf(await member.ask('GET /'))).toBe('404 not_found');
  expect(errorOf(await member.ask('GET /%E0%A4%A'))).toBe('400 bad_request');
});
