import { derivedId } from '@rlt/records';

import { deleteRecord, putRecord } from '@/domain/records/recordSet';
import { checkpointOf } from '@/domain/lifting/checkpoint';
import { currentLoadsOf } from '@/domain/lifting/currentLoads';
import { Lifter } from '@/domain/lifting/testing/lifter';
import { firstOfMonth, plusMonths } from '@/domain/time/civil';
import { openAt, advanceTime, restart } from '@/screens/lift/testing/liftSetup';

import { useAccount } from './account';
import { useClock } from './clock';
import { thisDevice } from './device';
import { readLocal, writeLocal } from './local';
import { readHistory, saveEdits, useRecordStore } from './records';
import { startLiftCheckpoint, useLiftCheckpoint } from './liftCheckpoint';

const TODAY = '2027-09-01';

function squatKg() {
  const { records } = useRecordStore.getState();
  return currentLoadsOf(records, TODAY, useLiftCheckpoint.getState().checkpoint)[0]?.kg;
}

it('folds old logs once, is ready at once after a restart, and follows a change to them', async () => {
  jest.useFakeTimers();
  const athlete = new Lifter('5x5', { weeks: 1 });
  athlete.repeat(2);
  const last = athlete.lift();
  await openAt(TODAY, athlete.records);
  expect(useRecordStore.getState().records.SessionLog).toEqual([]);

  let stop = startLiftCheckpoint();
  expect(useLiftCheckpoint.getState().ready).toBe(false);
  await advanceTime();
  expect([useLiftCheckpoint.getState().ready, squatKg()]).toEqual([true, 115]);

  stop();
  await restart();
  stop = startLiftCheckpoint();
  expect([useLiftCheckpoint.getState().ready, squatKg()]).toEqual([true, 115]);

  await saveEdits([deleteRecord('SessionLog', last.id)]);
  await advanceTime();
  expect(squatKg()).toBe(110);
  stop();
});

it('carries on from another phone’s checkpoint until the older months have arrived', async () => {
  jest.useFakeTimers();
  const athlete = new Lifter('5/3/1', { weeks: 12 });
  athlete.repeat(24);
  const { SessionLog } = athlete.records;
  const before = plusMonths(firstOfMonth(SessionLog[0]!.date), 1);
  await openAt(plusMonths(before, 3), athlete.records);
  let stop = startLiftCheckpoint();
  await advanceTime();
  const summary = thisDevice.state.account!.summary.source!()!;
  expect(summary.before).toBe(before);
  stop();

  const arrived = SessionLog.filter(({ date }) => date >= before);
  const loadsOf = (logs) => currentLoadsOf({ ...athlete.records, SessionLog: logs }, TODAY)[0]!.kg;
  expect(loadsOf(arrived)).not.toBe(loadsOf(SessionLog));
  await openAt(TODAY, { ...athlete.records, SessionLog: arrived });
  const { replica } = thisDevice.state.account!;
  const setBacklog = (backlog) =>
    replica.transact(() => replica.store.commit([], () => ({ backlog })));
  await setBacklog({ ...summary, build: 'unbundled', cursor: '' });
  stop = startLiftCheckpoint();
  const onRead = jest.fn();
  void readHistory('SessionLog').then(onRead);
  await advanceTime();
  expect(squatKg()).toBe(loadsOf(SessionLog));
  expect(onRead).not.toHaveBeenCalled();

  await setBacklog(undefined);
  await advanceTime();
  expect(squatKg()).toBe(loadsOf(arrived));
  expect(onRead).toHaveBeenCalled();
  stop();
});

it.each(['5/3/1', '5x5', 'RSS'] as const)(
  'stays open after an update during a backlog, if the checkpoint of %s has kept its shape',
  async (program) => {
    jest.useFakeTimers();
    const athlete = new Lifter(program, { weeks: 6 });
    athlete.repeat(10);
    const { records } = athlete;
    const checkpoint = checkpointOf(records, records.SessionLog, '2027-06-01');
    await openAt(TODAY, { ...records, SessionLog: [] });
    const { replica } = thisDevice.state.account!;
    async function stageWith(handed) {
      const value = JSON.stringify(handed);
      const backlog = { before: checkpoint.before, value, build: 'older', cursor: '' };
      await replica.transact(() => replica.store.commit([], () => ({ backlog })));
      return useAccount.getState().stage;
    }
    const { lifts, ...rest } = checkpoint.progress;
    const renamed = { ...checkpoint, progress: { ...rest, loads: lifts } };
    expect([await stageWith(renamed), await stageWith(checkpoint)]).toEqual(['restoring', 'open']);
  },
);

it('comes to the same in slices, with a lift that two phones logged on either side of a cut', async () => {
  jest.useFakeTimers();
  const athlete = new Lifter('5x5', { weeks: 40 });
  athlete.repeat(90);
  const logs = athlete.records.SessionLog;
  const copies = ['2027-06-01', '2027-07-01'].map((date, n) => {
    expect(logs.some((log) => log.date > date)).toBe(true);
    return {
      ...logs.findLast((log) => log.date < date)!,
      date,
      id: derivedId('SessionLog', 'copy', n),
    };
  });
  const records = { ...athlete.records, SessionLog: [...logs, ...copies] };
  await openAt('2028-06-01', records);
  const stop = startLiftCheckpoint();
  await advanceTime();
  expect(useLiftCheckpoint.getState().checkpoint).toEqual(
    checkpointOf(records, records.SessionLog, '2028-03-01'),
  );
  stop();
});

describe('a stored checkpoint', () => {
  let stop;
  beforeEach(async () => {
    jest.useFakeTimers();
    const athlete = new Lifter('5x5', { weeks: 1 });
    athlete.repeat(3);
    await openAt(TODAY, athlete.records);
    stop = startLiftCheckpoint();
    await advanceTime();
  });
  afterEach(() => stop());

  it('is not used by other code', async () => {
    stop();
    await writeLocal('liftCheckpoint', {
      ...readLocal<object>('liftCheckpoint'),
      sourceHash: 'older',
    });
    stop = startLiftCheckpoint();
    expect(useLiftCheckpoint.getState().ready).toBe(false);
    await advanceTime();
    expect(squatKg()).toBe(115);
  });

  it('opens a new month without waiting for the older ones', async () => {
    stop();
    useClock.setState({ today: '2027-10-01' });
    const read = jest.spyOn(thisDevice.state.account!.replica, 'history');
    let readFrom;
    const stopWatching = useLiftCheckpoint.subscribe(() => {
      readFrom ??= read.mock.calls.map(([, span]) => span!.from);
    });
    stop = startLiftCheckpoint();
    await advanceTime();
    stopWatching();
    expect([readFrom, squatKg()]).toEqual([['2027-06-01', '2027-06-01'], 115]);
  });

  it('follows any field of an old max, and ignores a new max', async () => {
    const { checkpoint } = useLiftCheckpoint.getState();
    const { TrainingMax } = useRecordStore.getState().records;
    const old = TrainingMax.find(({ exercise }) => exercise === 'squat')!;
    const id = '00000000-0000-4000-8000-000000000001';
    await saveEdits([putRecord('TrainingMax', { ...old, id, since: TODAY })]);
    await advanceTime();
    expect(useLiftCheckpoint.getState().checkpoint).toBe(checkpoint);

    await saveEdits([putRecord('TrainingMax', { ...old, oneRepMaxKg: 300 })]);
    await advanceTime();
    expect(useLiftCheckpoint.getState().checkpoint?.progress.lifts.squat?.oneRepMaxKg).toBe(300);
  });
});
