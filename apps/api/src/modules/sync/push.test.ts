import fc from 'fast-check';

import { type Change, CLOCK_AHEAD, MAX_CLOCK_LEAD_MS, PUSH_LIMITS } from '@rlt/records';

import { TestClient, errorOf } from '../../testing/caller';
import { aChange, manyChanges, PHONE_A, PHONE_B, runOf, stampAt } from '../../testing/changes';
import { passTime, suiteServer } from '../../testing/suiteServer';
import { MAX_RECORD_BYTES } from './validateChange';

const server = suiteServer();
let member: TestClient;
beforeEach(async () => {
  member = await TestClient.signUp(server.url);
});

const statusesOf = async (...changes: unknown[]) =>
  (await member.push(...changes)).map(({ status }) => status);

describe('which version wins', () => {
  test('the later stamp, then the greater device; the loser is told the winner', async () => {
    const first = aChange({ updatedAt: stampAt(5) });
    const tied = { ...first, deviceId: PHONE_B, data: runOf(2) };
    const older = { ...tied, updatedAt: stampAt(4), data: runOf(3) };
    expect([await statusesOf(first), await statusesOf(tied)]).toEqual([['applied'], ['applied']]);
    for (const loser of [first, older, { ...tied, data: runOf(4) }]) {
      expect(await member.push(loser)).toEqual([
        { type: 'SessionLog', id: first.id, status: 'stale', current: tied },
      ]);
    }
    expect(await member.everything()).toEqual([tied]);
  });

  test('a retry gets the same results, and changes nothing', async () => {
    const changes = manyChanges(5);
    const results = await member.push(...changes);
    const { cursor } = await member.pull();
    expect(await member.push(...changes)).toEqual(results);
    expect(await member.pull(cursor)).toMatchObject({ changes: [], cursor });
  });

  test('a deletion is a tombstone without data, which only a later edit undoes', async () => {
    const log = aChange();
    await member.push(log);
    await member.push({ ...log, updatedAt: stampAt(2), deleted: true });
    expect(await statusesOf({ ...log, updatedAt: stampAt(1) })).toEqual(['stale']);
    expect(await member.everything()).toMatchObject([{ deleted: true, data: null }]);
    expect(await statusesOf({ ...log, updatedAt: stampAt(3) })).toEqual(['applied']);
  });

  test('one record may come several times in one push', async () => {
    const newer = aChange({ updatedAt: stampAt(1), data: runOf(9) });
    const older = aChange({ id: newer.id });
    const statuses = await statusesOf(older, newer, older, newer);
    expect(statuses).toEqual(['stale', 'applied', 'stale', 'applied']);
    expect(await member.everything()).toEqual([newer]);
  });

  test('records of two types may share an id', async () => {
    const log = aChange();
    const race = { ...log, type: 'Race', data: { distance: 'M', date: '2024-05-05' } };
    await member.push(log, race);
    expect(await member.everything()).toEqual([log, race]);
  });

  test('stamps are compared as instants, and UUIDs without case', async () => {
    const log = aChange({ updatedAt: '2024-01-01T08:00:00.000Z', deviceId: PHONE_A });
    const id = log.id.toUpperCase();
    await member.push(log);
    expect(await statusesOf({ ...log, id, updatedAt: '2024-01-01T09:59:59+02:00' })).toEqual([
      'stale',
    ]);

    const tied = {
      id,
      updatedAt: '2024-01-01T03:00:00.0004-05:00',
      deviceId: PHONE_B.toUpperCase(),
    };
    expect(await member.push({ ...log, ...tied })).toMatchObject([{ id, status: 'applied' }]);
    expect(await member.everything()).toEqual([{ ...log, deviceId: PHONE_B }]);
  });

  test('simultaneous pushes, in any order and grouping, leave the greatest versions', async () => {
    const edit = fc.tuple(fc.nat(3), fc.nat(4), fc.constantFrom(PHONE_A, PHONE_B));
    const histories = fc.array(fc.array(edit, { maxLength: 6 }), { minLength: 2, maxLength: 6 });
    let cursor = '';
    const converges = fc.asyncProperty(histories, async (history) => {
      const ids = manyChanges(4).map(({ id }) => id);
      const pushes = history.map((edits) =>
        edits.map(([record, second, deviceId]) =>
          aChange({ id: ids[record], updatedAt: stampAt(second), deviceId, data: runOf(second) }),
        ),
      );
      await Promise.all(pushes.map((changes) => member.push(...changes)));

      const byId = (changes: Change[]) => Object.fromEntries(changes.map((one) => [one.id, one]));
      const version = (change: Change) => change.updatedAt + change.deviceId;
      const oldestFirst = pushes.flat().sort((a, b) => version(a).localeCompare(version(b)));
      const page = await member.pull(cursor);
      cursor = page.cursor;
      expect(byId(page.changes)).toEqual(byId(oldestFirst));
    });
    await fc.assert(converges, { seed: 6, numRuns: 50 });
  });
});

describe('data', () => {
  test('comes back as it was sent, with unknown fields and with no defaults added', async () => {
    const odd = ['nul \u0000', 'lone \ud800 \udfff', '🏃 é \u2028', '"\\ ? $1 ]}', "'; --"];
    const changes = [
      ...odd.map((text) => aChange({ data: { ...runOf(0.1 + 0.2), [text]: { text } } })),
      aChange({ type: 'HealthDaily', data: { date: '2024-01-01', hrvMs: null } }),
      aChange({
        data: { ...runOf(1), ...JSON.parse('{"__proto__":{"a":1},"constructor":{"prototype":1}}') },
      }),
    ];
    expect(new Set(await statusesOf(...changes))).toEqual(new Set(['applied']));
    expect((await member.ask('GET /sync/pull')).text).toContain(JSON.stringify(changes));
  });

  test.each<[string, unknown, RegExp]>([
    ['an id that is no UUID', aChange({ id: 'run-1\u0000' }), /^id:/],
    ['a device that is no UUID', aChange({ deviceId: 'phone' }), /^deviceId:/],
    ['a stamp in words', aChange({ updatedAt: 'yesterday' }), /^updatedAt:/],
    ['a stamp with no zone', aChange({ updatedAt: '2024-01-01T08:00:00' }), /^updatedAt:/],
    ['a day that never was', aChange({ updatedAt: '2023-02-29T08:00:00Z' }), /^updatedAt:/],
    ['the year 0', aChange({ updatedAt: '0000-01-01T00:00:00+14:00' }), /^updatedAt:/],
    ['an unknown type', aChange({ type: 'constructor' }), /^type:/],
    ['a negative distance', aChange({ data: runOf(-1) }), /^data\.run\.km:/],
    ['no data', aChange({ data: null }), /^data:/],
    [
      'huge data',
      aChange({ data: { ...runOf(1), note: 'é'.repeat(MAX_RECORD_BYTES / 2) } }),
      /128 KB/,
    ],
    ['no change at all', null, /^change:/],
    ['fields of the wrong kind', { type: {}, id: 7 }, /^type:/],
  ])('with %s is rejected alone, with its reason', async (_name, bad, reason) => {
    const [before, after] = manyChanges(2);
    expect(await member.push(before, bad, after)).toMatchObject([
      { status: 'applied' },
      { status: 'rejected', reason: expect.stringMatching(reason) },
      { status: 'applied' },
    ]);
    expect(await member.everything()).toEqual([before, after]);
  });

  test('any JSON value in any field is answered with a result', async () => {
    const field = fc.constantFrom(...Object.keys(aChange()));
    const samples = fc.sample(
      fc.tuple(field, fc.jsonValue({ maxDepth: 3, stringUnit: 'binary' })),
      { seed: 6, numRuns: 500 },
    );
    const results = await member.push(
      ...samples.map(([key, value]) => ({ ...aChange(), [key]: value })),
    );
    const applied = results.filter(({ status }) => status === 'applied');
    expect(results).toHaveLength(500);
    expect(await member.everything()).toHaveLength(applied.length);
  });

  test('a stamp may run 5 minutes ahead and no more', async () => {
    passTime(0);
    const ahead = (ms: number) => aChange({ updatedAt: new Date(Date.now() + ms).toISOString() });
    expect(await member.push(ahead(MAX_CLOCK_LEAD_MS), ahead(MAX_CLOCK_LEAD_MS + 1))).toMatchObject(
      [
        { status: 'applied' },
        { status: 'rejected', reason: expect.stringMatching(`^${CLOCK_AHEAD}`) },
      ],
    );
  });
});

describe('size', () => {
  test('a push may be empty, or hold 2,000 changes in nearly 8 MB', async () => {
    expect(await member.push()).toEqual([]);
    const data = { ...runOf(1), note: 'x'.repeat(3900) };
    const full = manyChanges(PUSH_LIMITS.changes).map((change) => ({ ...change, data }));
    expect(new Set(await statusesOf(...full))).toEqual(new Set(['applied']));
  });

  test('one change more gets 413, and nothing is stored', async () => {
    const changes = manyChanges(PUSH_LIMITS.changes + 1);
    expect(errorOf(await member.ask('POST /sync/push', { changes }))).toBe('413 too_large');
    expect(await member.everything()).toEqual([]);
  });
});
