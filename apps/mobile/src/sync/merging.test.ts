import { randomUUID } from 'node:crypto';

import type { LiftLog, RecordType } from '@rlt/records';

import { deleteRecord, putRecord, type Edit } from '@/domain/records/recordSet';

import { newAthlete } from '../../../../tools/sample/athlete';
import { changeFrom, daysFromNow, runEdit } from './testing/edits';
import { OFFLINE, type TestPhone } from './testing/testPhone';
import { withServer } from './testing/withServer';

const server = withServer();
const date = daysFromNow(0);
const profile = putRecord('User', newAthlete({ startedOn: date }).User[0]!);

const setAt = (index: number) => ({
  id: `set ${index}`,
  index,
  exercise: 'squat',
  reps: 5,
  kg: 80,
});
const liftOfTwo = () =>
  putRecord('SessionLog', {
    id: randomUUID(),
    date,
    kind: 'lift',
    source: 'manual',
    inProgress: true,
    sets: [setAt(0), setAt(1)],
  });

const only = (phone: TestPhone, type: RecordType): any => phone.account.replica.records[type][0];

/** Each save is stamped clearly after the one before, on whichever phone. */
async function save(phone: TestPhone, edit: Edit) {
  await new Promise((resolve) => setTimeout(resolve, 55));
  await phone.account.save([edit]);
}

const change = (phone: TestPhone, type: RecordType, part: object) =>
  save(phone, putRecord(type, { ...only(phone, type), ...part }));

async function logSets(phone: TestPhone, ...indexes: number[]) {
  for (const index of indexes) {
    await change(phone, 'SessionLog', { sets: [...only(phone, 'SessionLog').sets, setAt(index)] });
  }
}

const indexesOf = (log: LiftLog) => log.sets.map(({ index }) => index).sort();

async function phonesWith(...edits: Edit[]) {
  const { phone: a, signIn } = await server.signUp();
  await a.account.save(edits);
  await a.sync();
  return { a, b: await signIn(), signIn };
}

/** Runs `meanwhile` after the phone has pulled, just before its push arrives. */
async function syncAround(phone: TestPhone, meanwhile: () => Promise<unknown>) {
  phone.network = async (url, init) => {
    if (url.includes('/push')) {
      phone.network = server.online;
      await meanwhile();
    }
    return server.online(url, init);
  };
  await phone.sync();
}

const MEETINGS: Record<string, (a: TestPhone, b: TestPhone) => Promise<unknown>> = {
  'A syncs first': (a, b) => a.sync().then(() => b.sync()),
  'B syncs first': (a, b) => b.sync().then(() => a.sync()),
  'A’s push lands between B’s pull and push': (a, b) => syncAround(b, () => a.sync()),
  'B’s push lands between A’s pull and push': (a, b) => syncAround(a, () => b.sync()),
};

describe.each(Object.entries(MEETINGS))('when %s', (_, cross) => {
  /** The record that both phones and the server end with. */
  async function agreed(a: TestPhone, b: TestPhone, type: RecordType) {
    await cross(a, b);
    for (const phone of [a, b, a]) expect(await (await phone.launch()).sync()).toBe(true);
    const { id, data } = (await server.direct(a).records()).find((it) => it.type === type)!;
    for (const phone of [a, b]) {
      expect(only(phone, type)).toEqual(data ? { ...data, id } : undefined);
      expect(phone.account.progress).toMatchObject({ unsent: 0, rejected: 0 });
    }
    return only(a, type);
  }

  it('sets logged offline outlive a finish on the other phone', async () => {
    const { a, b } = await phonesWith(liftOfTwo());
    await logSets(a, 2, 3, 4, 5, 6, 7, 8);
    await change(b, 'SessionLog', { inProgress: false });
    const log = await agreed(a, b, 'SessionLog');
    expect(indexesOf(log)).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8]);
    expect(log.inProgress).toBe(false);
  });

  it('a new weight and a switch to miles both hold', async () => {
    const { a, b } = await phonesWith(profile);
    await change(a, 'User', { weightKg: 91 });
    await change(b, 'User', { units: 'imperial' });
    expect(await agreed(a, b, 'User')).toMatchObject({ weightKg: 91, units: 'imperial' });
  });

  it('the later edit decides only the field that both changed', async () => {
    const { a, b } = await phonesWith(profile);
    await change(a, 'User', { weightKg: 91, heightCm: 199 });
    await change(b, 'User', { weightKg: 92 });
    expect(await agreed(a, b, 'User')).toMatchObject({ weightKg: 92, heightCm: 199 });
  });

  it('deleting a lift spares the sets that the deleter never saw', async () => {
    const lift = liftOfTwo();
    const { a, b } = await phonesWith(lift);
    await logSets(a, 2, 3);
    await save(b, deleteRecord('SessionLog', lift.id));
    expect(indexesOf(await agreed(a, b, 'SessionLog'))).toEqual([2, 3]);
  });

  it('a removed set stays removed', async () => {
    const { a, b } = await phonesWith(liftOfTwo());
    await change(a, 'SessionLog', { sets: [setAt(1)] });
    await logSets(b, 2);
    expect(indexesOf(await agreed(a, b, 'SessionLog'))).toEqual([1, 2]);
  });

  it('a record that both made holds what each put in it', async () => {
    const { a, b } = await phonesWith();
    const id = randomUUID();
    await save(a, putRecord('DayNote', { id, date, soreLegs: true, declined: ['cap'] }));
    await save(b, putRecord('DayNote', { id, date, declined: ['swap'] }));
    const note = await agreed(a, b, 'DayNote');
    expect([note.soreLegs, [...note.declined].sort()]).toEqual([true, ['cap', 'swap']]);
  });
});

it('does not bring back a deleted run for an edit of which nothing was left', async () => {
  const { a, b } = await phonesWith(profile);
  const id = randomUUID();
  await save(a, runEdit(5, date, id));
  await save(b, runEdit(8, date, id));
  await b.sync();
  await save(b, runEdit(9, date, id));
  await save(b, deleteRecord('SessionLog', id));
  await syncAround(b, () => a.sync());
  expect(only(a, 'SessionLog')).toMatchObject({ run: { km: 8 } });
  await a.sync();
  await b.sync();
  expect([only(a, 'SessionLog'), only(b, 'SessionLog')]).toEqual([undefined, undefined]);
});

describe('a run that two phones made under one id', () => {
  const id = randomUUID();
  const deletion = deleteRecord('SessionLog', id);

  async function settledKm(...phones: TestPhone[]) {
    for (const phone of [...phones, ...phones]) await phone.sync();
    return [...new Set(phones.map((phone) => only(phone, 'SessionLog')?.run.km))];
  }

  /** C sees A's run, before B's push buries it. */
  async function seenThenBuried(clockErrorOfA = 0) {
    const { a, b, signIn } = await phonesWith(profile);
    const c = await signIn();
    a.clockErrorMs = clockErrorOfA;
    await save(a, runEdit(5, date, id));
    await change(b, 'User', { weightKg: 91 });
    await syncAround(b, async () => {
      await a.sync();
      await c.sync();
      await save(b, runEdit(8, date, id));
    });
    expect([a, b, c].map((phone) => only(phone, 'SessionLog').run.km)).toEqual([5, 8, 5]);
    return { a, b, c };
  }

  it('stays deleted though a merge had kept part of the earlier one', async () => {
    const { a, b } = await phonesWith(profile);
    await save(a, runEdit(5, date, id));
    await change(a, 'SessionLog', { date: daysFromNow(-1) });
    await save(b, runEdit(8, date, id));
    await b.sync();
    await save(b, runEdit(9, date, id));
    await save(b, deletion);
    await syncAround(b, () => a.sync());
    expect(await settledKm(a, b)).toEqual([undefined]);
  });

  it('stays deleted by a third phone that had seen the buried one', async () => {
    const { a, b, c } = await seenThenBuried();
    await save(c, deletion);
    expect(await settledKm(c, a, b)).toEqual([undefined]);
  });

  it('keeps a third phone’s correction of the buried one, whose clock was a day ahead', async () => {
    const { a, b, c } = await seenThenBuried(24 * 60 * 60_000);
    await save(c, runEdit(6, date, id));
    expect(await settledKm(c, a, b)).toEqual([6]);
  });

  it('stands if it was made after the other was deleted', async () => {
    const { a, b } = await phonesWith(profile);
    await save(b, runEdit(8, date, id));
    await save(b, deletion);
    await save(a, runEdit(5, date, id));
    expect(await settledKm(b, a)).toEqual([5]);
  });

  it('can be put back on a slow clock after a merge has restamped its deletion', async () => {
    const { a, b, signIn } = await phonesWith(profile);
    const c = await signIn();
    for (const phone of [a, c, b]) await save(phone, runEdit(5, date, id));
    await save(b, deletion);
    for (const phone of [b, a, c]) await phone.sync();
    b.clockErrorMs = -60_000;
    await save(b, runEdit(8, date, id));
    expect(await settledKm(b, a, c)).toEqual([8]);
  });
});

it('keeps the sets of a lift that another phone made under its id and deleted', async () => {
  const lift = liftOfTwo();
  const { a, b } = await phonesWith(profile);
  await save(a, { ...lift, data: { ...lift.data, sets: [setAt(2)] } } as Edit);
  await save(b, lift);
  await save(b, deleteRecord('SessionLog', lift.id));
  for (const phone of [b, a, b]) await phone.sync();
  expect(indexesOf(only(b, 'SessionLog'))).toEqual([2]);
});

it('buries nothing of a phone that never comes back', async () => {
  const { a, b, signIn } = await phonesWith(profile);
  await change(a, 'User', { weightKg: 91 });
  await a.sync();
  await change(b, 'User', { units: 'imperial' });
  await b.sync();
  expect(only(await signIn(), 'User')).toMatchObject({ weightKg: 91, units: 'imperial' });
});

it('does not log a set again because the reply to its push was lost', async () => {
  const { a, b } = await phonesWith(liftOfTwo());
  await logSets(a, 2);
  a.network = async (url, init) => {
    const reply = await server.online(url, init);
    return url.includes('/push') ? OFFLINE(url, init) : reply;
  };
  await a.sync();
  await b.sync();
  await change(b, 'SessionLog', { sets: [setAt(0), setAt(1)] });
  await b.sync();
  await logSets(a, 3);
  a.network = server.online;
  await a.sync();
  expect(indexesOf(only(a, 'SessionLog'))).toEqual([0, 1, 3]);
});

it('carries only unsent changes over the version of an older app', async () => {
  const { a } = await phonesWith(profile);
  await change(a, 'User', { weightKg: 91 });
  await a.sync();
  await change(a, 'User', { heightCm: 199 });
  const older = { ...profile, data: { ...profile.data, birthYear: 1971 } } as Edit;
  await server.direct(a).push([changeFrom(older, Date.now() + 1000)]);
  await a.sync();
  expect(only(a, 'User')).toMatchObject({ ...older.data, heightCm: 199 });
});

it('keeps the sets of an unsent change of format 1, which has no base', async () => {
  const { a, b } = await phonesWith(liftOfTwo());
  await logSets(a, 2, 3);
  for (const [key, text] of a.disk) {
    if (!key.includes('/SessionLog/') || key.includes('/ids/')) continue;
    const entries = JSON.parse(text).map(
      ({ lastEditByDevice: _last, localEdits: _edits, ...entry }: any) => entry,
    );
    a.disk.set(key, JSON.stringify(entries));
  }
  await logSets(b, 4);
  await b.sync();
  await (await a.launch()).sync();
  await b.sync();
  expect(indexesOf(only(b, 'SessionLog'))).toEqual([0, 1, 2, 3, 4]);
});

it('keeps a set that a pull was storing at the moment that another was logged', async () => {
  const { a, b } = await phonesWith(liftOfTwo());
  await logSets(b, 2);
  await b.sync();

  const { store } = a.account.replica;
  const commit = store.commit.bind(store);
  let saved;
  jest.spyOn(store, 'commit').mockImplementationOnce((...args) => {
    const seen = only(a, 'SessionLog');
    saved = a.account.save([putRecord('SessionLog', { ...seen, sets: [...seen.sets, setAt(3)] })]);
    return commit(...args);
  });
  await a.sync();
  await saved;
  for (const phone of [a, b]) await phone.sync();
  for (const phone of [a, b]) expect(indexesOf(only(phone, 'SessionLog'))).toEqual([0, 1, 2, 3]);
});
