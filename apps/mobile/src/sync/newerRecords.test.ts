import { RECORD_SCHEMAS, SCHEMA_EDITION } from '@rlt/records';

import { deleteRecord } from '@/domain/records/recordSet';

import { NewerRecordError } from './parsedRecords';
import { changeFrom, daysFromNow, planEdits, runEdit } from './testing/edits';
import { alsoPulling } from './testing/newerApp';
import { OFFLINE } from './testing/testPhone';
import { withServer } from './testing/withServer';

const server = withServer();
const run = runEdit(2);
const swim = { ...changeFrom(run), data: { ...run.data, kind: 'swim' } };

afterEach(() => jest.restoreAllMocks());

async function phoneThatPulled(...changes) {
  const { phone } = await server.signUp();
  phone.network = alsoPulling(server.online, changes);
  await phone.sync();
  phone.network = OFFLINE;
  return phone;
}

const onDisk = (phone, from, to) =>
  phone.disk.forEach((text, key) => phone.disk.set(key, text.replaceAll(from, to)));

it('names the kinds that it cannot read, also after a restart', async () => {
  const plan = planEdits([daysFromNow(0)])[1];
  const phone = await phoneThatPulled(
    swim,
    { ...changeFrom(plan), data: { ...plan.data, liftProgramId: 'from the future' } },
    { ...changeFrom(runEdit(1)), type: 'Mood' },
  );
  const kinds = ['Enrollment', 'Mood', 'SessionLog'];
  expect(phone.account.progress.unreadable).toEqual(kinds);
  expect((await phone.launch()).account.progress.unreadable).toEqual(kinds);
});

it('stops asking for an update once the record is deleted elsewhere', async () => {
  const phone = await phoneThatPulled(swim);
  await server
    .direct(phone)
    .push([changeFrom(deleteRecord('SessionLog', run.id), Date.now() + 1000)]);
  phone.network = server.online;
  await (await phone.launch()).sync();
  expect(phone.account.progress.unreadable).toEqual([]);
});

it('refuses a whole save that would replace or delete such a record', async () => {
  const phone = await phoneThatPulled(swim);
  for (const edit of [run, deleteRecord('SessionLog', run.id)]) {
    await expect(phone.account.save([runEdit(5), edit])).rejects.toThrow(NewerRecordError);
  }
  expect(phone.account.replica.records.SessionLog).toEqual([]);
  expect(phone.account.progress.unsent).toBe(0);
});

it('lets a derived record pass over it in silence', async () => {
  const phone = await phoneThatPulled(swim);
  await phone.account.save([run, runEdit(5)], true);
  expect(phone.account.replica.records.SessionLog).toMatchObject([{ run: { km: 5 } }]);
  expect([...phone.disk.values()].join()).toContain('"swim"');
});

it('sends no later offline edit over such a record', async () => {
  const { phone } = await server.signUp();
  const [session] = planEdits([daysFromNow(0)]);
  await phone.account.save([session]);
  const newer = {
    ...changeFrom(session, Date.now() - 60_000),
    data: { ...session.data, kind: 'swim' },
  };
  phone.network = alsoPulling(server.online, [newer]);
  await phone.sync();
  expect(await server.direct(phone).records()).toEqual([]);
  expect(phone.account.progress.unreadable).toEqual(['PlannedSession']);
});

describe('after an update', () => {
  it('a record with a newly known value is read, with no connection', async () => {
    const older = jest.spyOn(RECORD_SCHEMAS.SessionLog, 'safeParse');
    older.mockReturnValue({ success: false } as never);
    const phone = await phoneThatPulled(changeFrom(run));
    expect(phone.account.progress.unreadable).toEqual(['SessionLog']);
    older.mockRestore();

    const { account } = await phone.launch();
    expect(account.replica.records.SessionLog).toMatchObject([{ run: { km: 2 } }]);
    expect(account.progress.unreadable).toEqual([]);
  });

  it('records of a newly known kind are pulled', async () => {
    const { phone } = await server.signUp();
    const note = { type: 'DayNote', id: run.id, data: { date: daysFromNow(0) } };
    await server.direct(phone).push([changeFrom(note)]);
    phone.network = async (url, init) => {
      const text = await (await server.online(url, init)).text();
      return { status: 200, text: async () => text.replace('"DayNote"', '"Mood"') };
    };
    await phone.sync();
    // The manifest as an app that knew no day notes would have left it.
    onDisk(phone, ',"DayNote"', '');
    onDisk(phone, '"Mood"', '"DayNote"');

    phone.network = server.online;
    await (await phone.launch()).sync();
    expect(phone.account.replica.records.DayNote).toHaveLength(1);
    expect(phone.account.progress.unreadable).toEqual([]);
  });

  it('stored records are checked once, not at every start, and none is sent again', async () => {
    const phone = await phoneThatPulled(changeFrom(run));
    onDisk(phone, `"checked":${SCHEMA_EDITION}`, '"checked":0');
    await phone.launch();
    const check = jest.spyOn(RECORD_SCHEMAS.SessionLog, 'safeParse');
    const { account } = await phone.launch();
    expect(check).not.toHaveBeenCalled();
    expect([account.replica.records.SessionLog.length, account.progress.unsent]).toEqual([1, 0]);
  });
});
