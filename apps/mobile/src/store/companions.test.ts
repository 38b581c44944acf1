// The real stores, storage engine and server, with stand-ins only for the phone's own hardware.
import { randomUUID } from 'node:crypto';

import type { LiftLog } from '@rlt/records';
import { readBriefing, type Briefing, type Tap } from '@rlt/watch';
import fc from 'fast-check';

import type { KeyValue } from '@/data/storage/keyValue';
import { deleteRecord, putRecord } from '@/domain/records/recordSet';
import { withoutSet } from '@/domain/logging/liftLog';
import { localTime } from '@/domain/time/civil';
import type { WidgetEntry } from '@/domain/widgets/content';
import { push } from '@/services/push';

import { newAthlete } from '../../../../tools/sample/athlete';
import { readingsForBand } from '../../../../tools/sample/readings';
import { uploadAccount } from '../../../../tools/sample/upload';
import { startStandIn, type StandIn } from '../../../api/src/testing/standIn';
import { deleteAccount, signInOrUp, resumeAccount, signOut, useAccount } from './account';
import { useClock } from './clock';
import { startUpdatingCompanions, startCompanions } from './companions';
import { saveEdits, useRecordStore } from './records';
import { changeLift, endLift, logTypedSet } from './liftSession';
import { scheduleRestAlert, setReminder, useReminders } from './reminders';
import { skipRest, useRestTimer } from './restTimer';
import { syncNow } from './sync';

const mockPhone = {
  serverUrl: '',
  diskFull: false,
  disk: new Map<string, string>(),
  permission: 'granted',
  toWatch: [] as string[],
  fromWatch: (_text: unknown): void => {},
  timelines: [] as WidgetEntry[][],
  loadTimeline: async (): Promise<WidgetEntry[]> => [],
};

jest.mock('@/config/server', () => ({ SERVER_URL: 'https://server.test' }));
jest.mock('@/data/storage/deviceStorage', () => ({
  deviceStorage: {
    read: async (keys) => keys.map((key) => mockPhone.disk.get(key)),
    async write(values) {
      if (mockPhone.diskFull) throw new Error('database or disk is full');
      values.forEach((value) => mockPhone.disk.set(...value));
    },
    remove: async (keys) => keys.forEach((key) => mockPhone.disk.delete(key)),
    keys: async () => [...mockPhone.disk.keys()],
    exclusive: jest.requireActual('@/data/storage/keyValue').inProcessLocks(),
  } satisfies KeyValue,
}));
jest.mock('@/services/tokens', () => {
  let kept: string | null = null;
  const write = async (text: string | null = null) => void (kept = text);
  return { tokenVault: { read: async () => kept, write, clear: write } };
});
jest.mock('@/services/device', () => ({ newId: () => crypto.randomUUID() }));
jest.mock('@/services/network', () => ({}));
jest.mock('@/services/workout', () => ({ soundRestOver: async () => {} }));
// In the background, as a phone is while its owner lifts with a watch: no timer may be relied on.
jest.mock('react-native', () => ({
  AppState: { currentState: 'background', addEventListener: () => ({ remove() {} }) },
}));
jest.mock('@/services/push/notifier', () => ({
  systemPages: {},
  notifier: {
    ...Object.fromEntries(
      ['prepare', 'post', 'withdraw', 'withdrawAll'].map((call) => [call, async () => {}]),
    ),
    permission: async () => mockPhone.permission,
    ask: async () => mockPhone.permission,
  },
}));
jest.mock('@/services/watch', () => ({
  watchLink: {
    send: (text: string) => mockPhone.toWatch.push(text),
    listen: (listener: never) => ((mockPhone.fromWatch = listener), () => {}),
  },
}));
jest.mock('@/services/widgets', () => ({
  homeWidgets: {
    show: async (timeline: WidgetEntry[]) => mockPhone.timelines.push(timeline),
    drawOnRequest: (load: never) => (mockPhone.loadTimeline = load),
  },
}));

const MONDAY = '2027-02-01';
const realFetch = fetch;
let server: StandIn;
let stopFollowing = (): void => {};

const settle = (): Promise<void> => new Promise((resolve) => setImmediate(resolve));

async function signIn(credentials: { email: string; password: string }) {
  await signInOrUp('signin', credentials);
  await syncNow();
  stopFollowing = startUpdatingCompanions();
  await settle();
  return credentials;
}

async function newAccount() {
  const credentials = { email: `${randomUUID()}@example.com`, password: 'long run' };
  await uploadAccount(server.url, credentials, (userId) =>
    newAthlete({ startedOn: MONDAY, userId, liftProgram: '5/3/1' }),
  );
  return signIn(credentials);
}

async function leave(how: () => Promise<unknown> = signOut) {
  skipRest();
  await how();
  stopFollowing();
  await settle();
}

let athlete: Awaited<ReturnType<typeof newAccount>>;

beforeAll(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'] });
  server = await startStandIn();
  global.fetch = (url, init) =>
    realFetch(String(url).replace('https://server.test', server.url), init);
  startCompanions();
  await resumeAccount();
});
beforeEach(async () => {
  jest.setSystemTime(localTime(MONDAY, 18));
  useClock.setState({ today: MONDAY });
  Object.assign(mockPhone, { diskFull: false, permission: 'granted' });
  athlete = await newAccount();
});
afterEach(() => leave());
afterAll(() => (jest.useRealTimers(), server.close()));

function briefing(): Briefing {
  const reading = readBriefing(mockPhone.toWatch.at(-1));
  if (!reading.ok) throw new Error(`The watch could not read ${mockPhone.toWatch.at(-1)}`);
  return reading.content;
}

/** Taps for the next sets, as the watch would make them from the last briefing. */
function tapsFor(count: number, kind: 'set' | 'skipSet' = 'set'): Tap[] {
  const { account, lift } = briefing();
  return lift!.sets.slice(0, count).map(({ index, exercise, reps, kg }) => ({
    id: randomUUID(),
    kind,
    account: account!,
    session: lift!.session,
    at: Date.now(),
    prescription: lift!.prescription,
    set: { index, exercise, reps, kg },
  }));
}

const bareTap = (kind: 'skipRest' | 'finish'): Tap => {
  const { account, session, id, at } = tapsFor(1)[0]!;
  return { id, kind, account, session, at };
};

async function deliver(message: unknown): Promise<string[]> {
  mockPhone.fromWatch(message);
  await settle();
  return briefing().stored;
}

const report = (taps: Tap[], v = 1) => deliver(JSON.stringify({ v, type: 'taps', taps }));
const idsOf = (items: { id?: string }[]) => items.map(({ id }) => id);
const records = () => useRecordStore.getState().records;
const logs = () => records().SessionLog as (LiftLog & { id: string })[];

describe('the watch', () => {
  test('a set is stored as the watch’s, starts the rest, and leaves the next briefing', async () => {
    const taps = tapsFor(1);
    expect(briefing().lift!.sets[0]).toMatchObject({
      index: 0,
      caption: expect.stringMatching(/^Warm-up 1 \//),
      restSec: 180,
    });
    expect(await report(taps)).toEqual(idsOf(taps));
    expect(logs()).toMatchObject([{ source: 'watch', date: MONDAY, sets: [{ id: taps[0]!.id }] }]);
    expect(briefing()).toMatchObject({ restEndsAt: Date.now() + 180_000, lift: { started: true } });
    expect(briefing().lift!.sets[0]!.index).toBe(1);
  });

  test('however reports are lost, repeated or reordered, each set is logged once', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.shuffledSubarray([0, 1, 2, 3, 4]), { maxLength: 6 }),
        async (arrivals) => {
          const taps = tapsFor(5);
          // None is waited for, so they also overlap.
          for (const picked of arrivals) void report(picked.map((place) => taps[place]!));
          expect(await report(taps)).toEqual(idsOf(taps));
          expect(logs().map(({ sets }) => idsOf(sets).sort())).toEqual([idsOf(taps).sort()]);
          await saveEdits([deleteRecord('SessionLog', logs()[0]!.id)]);
          await settle();
        },
      ),
      { seed: 7, numRuns: 25 },
    );
  });

  test('a set that could not be stored is not acknowledged', async () => {
    const taps = tapsFor(2);
    mockPhone.diskFull = true;
    expect(await report(taps)).toEqual([]);
    mockPhone.diskFull = false;
    expect(await report(taps)).toEqual(idsOf(taps));
    expect(idsOf(logs()[0]!.sets)).toEqual(idsOf(taps));
  });

  test('a malformed or newer message is answered, and stores nothing', async () => {
    const sentBefore = mockPhone.toWatch.length;
    for (const junk of [undefined, 42, '{"v":1', '{"v":1,"type":"taps","taps":[null]}']) {
      expect(await deliver(junk)).toEqual([]);
    }
    expect(await report(tapsFor(1), 2)).toEqual([]);
    expect([logs(), mockPhone.toWatch.length - sentBefore]).toEqual([[], 5]);
  });

  test('a repeat does not bring back a set that was deleted on the phone', async () => {
    const taps = tapsFor(2);
    await report(taps);
    await changeLift({ sessionId: taps[0]!.session }, (log) => withoutSet(log, 0));
    expect(await report(taps)).toEqual(idsOf(taps));
    expect(idsOf(logs()[0]!.sets)).toEqual([taps[1]!.id]);
  });

  test('a set that was ticked on both devices is one set', async () => {
    const taps = tapsFor(1);
    await logTypedSet({ sessionId: taps[0]!.session }, 0, { reps: 4, kg: 20 });
    expect(await report(taps)).toEqual(idsOf(taps));
    expect(logs()[0]!.sets).toMatchObject([{ reps: 4, kg: 20 }]);
  });

  test('sets that arrive the next day belong to the day they were done, and start no rest', async () => {
    const [skip] = tapsFor(1, 'skipSet');
    const taps = [skip!, ...tapsFor(3).slice(1), bareTap('finish')];
    jest.setSystemTime(localTime('2027-02-02', 9));
    expect(await report(taps)).toEqual(idsOf(taps));
    expect(logs()).toMatchObject([
      { date: MONDAY, source: 'watch', skipped: [0], inProgress: false, sets: [{}, {}] },
    ]);
    expect(useRestTimer.getState().endsAt).toBeNull();
    expect(briefing().lift?.session).not.toBe(skip!.session);
  });

  test('a lift that runs past midnight stays on the watch', async () => {
    const taps = tapsFor(1);
    await report(taps);
    jest.setSystemTime(localTime('2027-02-02', 0, 10));
    await report([]);
    expect(briefing().lift).toMatchObject({ session: taps[0]!.session, started: true });
  });

  test('a set that arrives after the lift was finished is added, and the lift stays finished', async () => {
    const [first, late] = tapsFor(2);
    await report([first!]);
    await endLift({ sessionId: first!.session });
    await report([late!]);
    expect(logs()).toMatchObject([
      { inProgress: false, sets: [{ id: first!.id }, { id: late!.id }] },
    ]);
    expect(briefing().lift).toMatchObject({ finished: true, sets: [] });
  });

  test('a set is kept when its session has left the calendar', async () => {
    const taps = tapsFor(2);
    await saveEdits([deleteRecord('PlannedSession', taps[0]!.session)]);
    await report(taps);
    expect(logs().map(({ sets }) => idsOf(sets))).toEqual([idsOf(taps)]);
  });

  test('another account never gets the sets, and their own does when it returns', async () => {
    const taps = tapsFor(2);
    await leave();
    await report(taps);
    expect(briefing().account).toBeUndefined();
    await newAccount();
    expect([await report(taps), logs()]).toEqual([[], []]);
    await leave();
    await signIn(athlete);
    expect(await report(taps)).toEqual(idsOf(taps));
  });

  test('sets that wake the app are stored once the account is open', async () => {
    const taps = tapsFor(1);
    stopFollowing();
    await report(taps);
    stopFollowing = startUpdatingCompanions();
    await settle();
    expect(briefing().stored).toEqual(idsOf(taps));
  });

  test('a skip ends its own rest, and not one that began later', async () => {
    await report(tapsFor(1));
    const late = bareTap('skipRest');
    await report([bareTap('skipRest')]);
    expect(briefing().restEndsAt).toBeUndefined();
    jest.setSystemTime(Date.now() + 60_000);
    await report(tapsFor(1));
    await report([late]);
    expect(briefing().restEndsAt).toBe(Date.now() + 180_000);
  });

  test('a rest that runs out on the phone first keeps its end, for the watch’s haptic', async () => {
    await report(tapsFor(1));
    const { restEndsAt } = briefing();
    jest.advanceTimersByTime(180_000);
    await report([]);
    expect([useRestTimer.getState().endsAt, briefing().restEndsAt]).toEqual([null, restEndsAt]);
  });

  test('a red morning eases the loads on the watch', async () => {
    const topKg = () => Math.max(...briefing().lift!.sets.map(({ kg }) => kg));
    const planned = topKg();
    await saveEdits(readingsForBand('red', MONDAY));
    expect(Math.abs(topKg() - 0.8 * planned)).toBeLessThanOrEqual(2.5);
  });
});

describe('reminders', () => {
  const mornings = () => push.sent().filter(({ id }) => id.startsWith('morning'));

  test('the morning reminder is off until it is asked for, and follows the plan', async () => {
    expect(mornings()).toEqual([]);
    expect(await setReminder('morning', true)).toBe(true);
    await settle();
    expect(mornings()[0]).toMatchObject({
      id: 'morning-2027-02-02',
      at: +localTime('2027-02-02', 7),
    });

    const tuesday = records().PlannedSession.filter(({ date }) => date === '2027-02-02');
    await saveEdits(tuesday.map(({ id }) => deleteRecord('PlannedSession', id)));
    await settle();
    expect(idsOf(mornings())).not.toContain('morning-2027-02-02');
    expect(mornings().length).toBeGreaterThan(5);

    await setReminder('morning', false);
    await settle();
    expect(mornings()).toEqual([]);
  });

  test('the rest alert follows its switch', async () => {
    await scheduleRestAlert(Date.now() + 90_000);
    expect(push.sent()).toMatchObject([{ id: 'rest', title: 'Rest is over' }]);
    await setReminder('restAlert', false);
    await scheduleRestAlert(Date.now() + 90_000);
    expect(push.sent()).toEqual([]);
  });

  test('a refused permission shows as off', async () => {
    mockPhone.permission = 'denied';
    expect(await setReminder('morning', true)).toBe(false);
    expect(useReminders.getState()).toEqual({
      permission: 'denied',
      restAlert: false,
      morning: false,
    });
  });
});

test('a change that shows nowhere is sent nowhere', async () => {
  await setReminder('morning', true);
  await settle();
  const outputs = () => [mockPhone.toWatch.length, mockPhone.timelines.length];
  const [before, sent] = [outputs(), push.sent()];
  await saveEdits([putRecord('User', { ...records().User[0]!, heightCm: 180 })]);
  await settle();
  expect(outputs()).toEqual(before);
  expect(push.sent()).toBe(sent);
});

test('expiry reaches the watch and the widgets', async () => {
  await saveEdits([putRecord('Entitlement', { ...records().Entitlement[0]!, status: 'expired' })]);
  await settle();
  expect(briefing().entitledUntil).toBe(0);
  expect(await mockPhone.loadTimeline()).toMatchObject([
    { content: { message: 'Subscription needed' } },
  ]);
});

test.each([
  ['signing out', signOut, false],
  ['deleting the account', deleteAccount, true],
])('%s clears the watch, the widgets and the reminders', async (_, close, erases) => {
  const { userId } = useAccount.getState();
  await setReminder('morning', true);
  await settle();
  expect((await mockPhone.loadTimeline())[0]!.content.heading).toBe('Mon 1 Feb');

  await leave(close);
  expect(briefing()).not.toHaveProperty('account');
  expect(briefing()).not.toHaveProperty('lift');
  expect(briefing().erase === userId).toBe(erases);
  expect(push.sent()).toEqual([]);
  const signedOut = [{ content: { rows: [], message: 'Sign in to see today’s plan' } }];
  expect(mockPhone.timelines.at(-1)).toMatchObject(signedOut);
  expect(await mockPhone.loadTimeline()).toMatchObject(signedOut);
});
