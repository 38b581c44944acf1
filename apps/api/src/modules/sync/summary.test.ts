import { pullReply, SUMMARY_LENGTH, type Change } from '@rlt/records';

import { errorOf, TestClient } from '../../testing/caller';
import { aChange, runOf, stampAt } from '../../testing/changes';
import { suiteServer } from '../../testing/suiteServer';

const server = suiteServer();
const SUMMARY = { before: '2024-06-01', build: 'abc123', value: '{"nul":"\0"}' };

const runOn = (date: string) => aChange({ data: { ...runOf(8), date } });
const edit = (change: Change, fields: Partial<Change>) => ({
  ...change,
  updatedAt: stampAt(1),
  ...fields,
});
const DELETED = { deleted: true, data: null };

const [old, recent, removed] = [runOn('2024-05-31'), runOn('2024-06-01'), runOn('2024-08-01')];
const undated = aChange({
  type: 'Entitlement',
  data: { status: 'trial', productId: 'annual', expiresAt: stampAt(9) },
});

let member: TestClient;
beforeEach(async () => {
  member = await TestClient.signUp(server.url);
  await member.push(old, recent, removed, undated);
  const { cursor } = await member.pull();
  expect((await member.ask('POST /sync/summary', { ...SUMMARY, cursor })).status).toBe(204);
});

const firstPage = async (query = 'from=2024-07-01&build=abc123', client = member) =>
  pullReply.parse((await client.ask(`GET /sync/pull?since=&${query}`)).json);

test('a new phone gets the summary, with the undated and recent records and their tombstones', async () => {
  const later = [edit(removed, DELETED), runOn('2025-01-01')];
  await member.push(...later);
  const page = await firstPage();
  expect(page).toMatchObject({ summary: SUMMARY, more: false });
  expect(new Set(page.changes)).toEqual(new Set([recent, undated, ...later]));

  const next = edit(old, DELETED);
  await member.push(next);
  expect(await member.everything(page.cursor)).toEqual([next]);
});

test.each([
  ['an old record is added', runOn('2020-01-01')],
  ['an old record is deleted', edit(old, DELETED)],
  ['an old record moves to a recent month', edit(old, { data: recent.data })],
  ['a recent record moves to an old month', edit(recent, { data: old.data })],
  ['an undated record changes', edit(undated, DELETED)],
])('the summary is not given once %s, even if it is sent late', async (_, change) => {
  const { cursor } = await member.pull();
  await member.push(change);
  await member.ask('POST /sync/summary', { ...SUMMARY, cursor });
  const page = await firstPage();
  expect(page.summary).toBeUndefined();
  expect(page.changes).toEqual(await member.everything());

  await member.ask('POST /sync/summary', { ...SUMMARY, cursor: page.cursor });
  expect((await firstPage()).summary).toEqual(SUMMARY);
});

test.each([
  ['an older phone', ''],
  ['another build', 'from=2024-07-01&build=other'],
  ['a phone that needs earlier months', 'from=2024-05-01&build=abc123'],
])('%s gets the whole account', async (_, query) => {
  const page = await firstPage(query);
  expect([page.summary, page.changes.length]).toEqual([undefined, 4]);
});

test('recent months that would not fit a page come with the rest', async () => {
  const large = () => aChange({ data: { ...(recent.data as object), pad: 'x'.repeat(120_000) } });
  await member.push(...Array.from({ length: 45 }, large));
  const page = await firstPage();
  expect([page.summary, page.more]).toEqual([undefined, true]);
});

test('a summary stays with its account, and goes with it', async () => {
  const other = await TestClient.signUp(server.url);
  expect((await firstPage(undefined, other)).summary).toBeUndefined();
  await member.ask('DELETE /account');
  expect(await server.db('summaries').where({ account_id: member.tokens.userId })).toEqual([]);
  const again = await member.ask('POST /sync/summary', { ...SUMMARY, cursor: '1' });
  expect(errorOf(again)).toBe('401 account_gone');
});

test('one from a cursor that was never given out is dropped', async () => {
  await member.ask('POST /sync/summary', { ...SUMMARY, value: 'other', cursor: '999' });
  expect((await firstPage()).summary).toEqual(SUMMARY);
});

test.each([
  { before: '2024-06-02' },
  { build: 'a\0' },
  { cursor: 'x' },
  { value: 'x'.repeat(SUMMARY_LENGTH + 1) },
])('a bad summary is refused: %#', async (fields) => {
  const answer = await member.ask('POST /sync/summary', { ...SUMMARY, cursor: '1', ...fields });
  expect(errorOf(answer)).toBe('400 bad_request');
});

test.each(['limit=0', 'limit=5001', 'limit=x', 'from=soon&build=a', 'from=2024-07-01&build=%00'])(
  'a pull with %s is refused',
  async (query) => {
    expect(errorOf(await member.ask(`GET /sync/pull?${query}`))).toBe('400 bad_request');
  },
);
