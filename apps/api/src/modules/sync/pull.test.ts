import { pullReply } from '@rlt/records';

import { MARK_SLOTS } from '../../db/migrations/002-limitsAndResets';
import { sendRequest, TestClient, errorOf } from '../../testing/caller';
import { aChange, manyChanges, runOf, stampAt } from '../../testing/changes';
import { suiteServer } from '../../testing/suiteServer';
import { PAGE_POSITIONS } from './pull';

const server = suiteServer();
let member: TestClient;
beforeEach(async () => {
  member = await TestClient.signUp(server.url);
});

const idsOf = (changes: { id: string }[]) => changes.map(({ id }) => id);

test('a pull gives what changed after its cursor, in order, with the server time', async () => {
  const empty = await member.pull();
  expect(empty).toEqual({ changes: [], cursor: '0', more: false, serverTime: expect.any(String) });
  const [first, second] = [aChange(), aChange()];
  await member.push(first, second);
  const { changes, cursor } = await member.pull(empty.cursor);
  expect(changes).toEqual([first, second]);

  const edited = { ...first, updatedAt: stampAt(1), data: runOf(3) };
  await member.push(edited);
  expect(await member.everything(cursor)).toEqual([edited]);
  expect(await member.everything()).toEqual([second, edited]);
});

test('small pages of an old account carry on while a phone pushes', async () => {
  const changes = manyChanges(5);
  for (const change of changes) await member.push(change);
  // From here on, each push takes the mark of the oldest.
  await server.db('accounts').where({ id: member.tokens.userId }).update({ pushes: MARK_SLOTS });
  await member.push(aChange());
  await member.push(aChange());
  const first = await member.pull('&limit=2');
  expect(first).toMatchObject({ changes: changes.slice(0, 2), more: true });

  await member.push(aChange());
  expect((await member.pull(`${first.cursor}&limit=2`)).changes).toEqual(changes.slice(2, 4));
});

test('a long history comes in pages, and an edit between two pages is not missed', async () => {
  const changes = manyChanges(PAGE_POSITIONS + 1);
  for (let at = 0; at < changes.length; at += 2000)
    await member.push(...changes.slice(at, at + 2000));
  const page = await member.pull();
  expect(page.more).toBe(true);
  expect(idsOf(page.changes)).toEqual(idsOf(changes.slice(0, -1)));

  const edited = aChange({ id: changes[0]?.id, updatedAt: stampAt(1) });
  await member.push(edited);
  expect(await member.pull(page.cursor)).toMatchObject({
    changes: [changes.at(-1), edited],
    more: false,
  });
});

test('large records make shorter pages', async () => {
  const large = () => aChange({ data: { ...runOf(1), note: 'x'.repeat(120_000) } });
  const changes = Array.from({ length: 60 }, large);
  await member.push(...changes);
  expect((await member.ask('GET /sync/pull')).text.length).toBeLessThan(5.2 * 2 ** 20);
  expect(idsOf(await member.everything())).toEqual(idsOf(changes));
});

test.each(['gzip', 'br'])('a page is compressed with %s', async (encoding) => {
  const changes = manyChanges(1000);
  await member.push(...changes);
  const { headers, json } = await sendRequest(server.url, 'GET /sync/pull', {
    token: member.tokens.accessToken,
    headers: { 'accept-encoding': encoding },
  });
  expect(headers.get('content-encoding')).toBe(encoding);
  expect(pullReply.parse(json).changes).toEqual(changes);
});

test.each([
  'abc',
  '-1',
  '1e3',
  '%00',
  '%20',
  '%E0%A4%A',
  '2024-01-01T00:00:00Z',
  '9'.repeat(20),
  '1&since=2',
])('the cursor %s gets 400', async (since) => {
  expect(errorOf(await member.ask(`GET /sync/pull?since=${since}`))).toBe('400 bad_request');
});

test('a cursor that this database never gave out starts again, and says so', async () => {
  const changes = manyChanges(2);
  await member.push(...changes);
  const { cursor } = await member.pull();
  for (const since of ['3', '9'.repeat(15), '1.5', '1.0.1']) {
    expect(await member.pull(since)).toMatchObject({ changes, cursor, restarted: true });
  }
});

test('positions beyond 32 bits work', async () => {
  await server
    .db('accounts')
    .where({ id: member.tokens.userId })
    .update({ last_position: 2 ** 40 });
  const changes = manyChanges(2);
  await member.push(...changes);
  expect(await member.pull(String(2 ** 40 + 1))).toMatchObject({
    changes: changes.slice(1),
    cursor: expect.stringMatching(`^${2 ** 40 + 2}\\.`),
  });
});
