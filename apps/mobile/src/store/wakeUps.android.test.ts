// Android starts the app with no screen. Each launch loads every module afresh over the same disk.
import { randomUUID } from 'node:crypto';

import { localTime, plusDays } from '@/domain/time/civil';
import { FakeHealthConnect } from '@/services/health/testing/FakeHealthConnect';

import { newAthlete } from '../../../../tools/sample/athlete';

const MONDAY = '2027-02-01';
const mockPhone = {
  disk: new Map(),
  tokens: null,
  health: new FakeHealthConnect(),
  tasks: new Map(),
  registered: new Set(),
  reports: [],
  toWatch: [],
  timelines: [],
  waiting: new Map(),
};

jest.mock('@/data/storage/deviceStorage', () => ({
  deviceStorage: {
    read: async (keys) => keys.map((key) => mockPhone.disk.get(key)),
    write: async (values) => values.forEach((value) => mockPhone.disk.set(...value)),
    remove: async (keys) => keys.forEach((key) => mockPhone.disk.delete(key)),
    keys: async () => [...mockPhone.disk.keys()],
    exclusive: jest.requireActual('@/data/storage/keyValue').inProcessLocks(),
  },
}));
jest.mock('@/services/tokens', () => ({
  tokenVault: { read: async () => mockPhone.tokens, write: async () => {}, clear: async () => {} },
}));
jest.mock('@/services/crash', () => ({
  recordError: (error) => mockPhone.reports.push(String(error)),
  setCrashUser() {},
}));
jest.mock('expo-task-manager', () => ({
  defineTask: (_name, work) => mockPhone.tasks.set('interval', work),
}));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: async (name) => mockPhone.registered.add(name),
  unregisterTaskAsync: async (name) => mockPhone.registered.delete(name),
}));
jest.mock('@/services/widgets', () => ({
  homeWidgets: { show: async (timeline) => mockPhone.timelines.push(timeline) },
}));
jest.mock('@/services/push/notifier', () => ({
  systemPages: {},
  notifier: {
    prepare: async () => {},
    permission: async () => 'granted',
    ask: async () => 'granted',
    post: async (notification) => void mockPhone.waiting.set(notification.id, notification),
    withdraw: async (id) => void mockPhone.waiting.delete(id),
    withdrawAll: async () => mockPhone.waiting.clear(),
  },
}));

const load = jest.requireActual;

function launch(currentState = 'background') {
  jest.resetModules();
  const { AppRegistry, AppState, NativeModules } = load('react-native');
  AppState.currentState = currentState;
  NativeModules.HealthConnect = mockPhone.health;
  NativeModules.WearConnectivity = {
    sendMessage: ({ json }) => mockPhone.toWatch.push(JSON.parse(json)),
  };
  AppRegistry.registerHeadlessTask = (name, task) => mockPhone.tasks.set(name, task());
  load('./companions').startCompanions();
  load('./wakeUps').answerWakeUps();
}

async function fromWatch(taps) {
  const json = JSON.stringify({ v: 1, type: 'taps', taps });
  await mockPhone.tasks.get('WatchMessage')({
    payload: JSON.stringify({ json, event: 'message' }),
  });
  return mockPhone.toWatch.at(-1);
}

function nextSetOf({ account, lift }) {
  const { index, exercise, reps, kg } = lift.sets[0];
  const set = { index, exercise, reps, kg };
  return { id: randomUUID(), kind: 'set', account, session: lift.session, at: Date.now(), set };
}

function addHrv(date, heartRateVariabilityMillis) {
  const time = `${date}T03:00`;
  mockPhone.health.add('HeartRateVariabilityRmssd', { time, heartRateVariabilityMillis });
}

/** On Sunday evening, with the app in front. */
async function setUp({ inBackground = true } = {}) {
  jest.setSystemTime(localTime(plusDays(MONDAY, -1), 20));
  mockPhone.health = new FakeHealthConnect();
  mockPhone.health.accepts = (kind) => inBackground || kind !== 'BackgroundAccessPermission';
  for (let ago = 1; ago <= 14; ago++) addHrv(plusDays(MONDAY, -ago), ago % 2 ? 58 : 66);
  launch('active');
  const { putRecord } = load('@/domain/records/recordSet');
  const userId = await load('./testing/openLocalAccount').openLocalAccount(
    Object.entries(newAthlete({ startedOn: MONDAY, liftProgram: '5/3/1' })).flatMap(
      ([type, records]) => records.map((each) => putRecord(type, each)),
    ),
  );
  mockPhone.tokens = JSON.stringify({ userId, accessToken: 'a', refreshToken: 'r' });
  await load('./health').requestHealthAccess();
  await load('./reminders').setReminder('morning', true);
  addHrv(MONDAY, 30);
  mockPhone.health.reads = [];
}

async function wakeAt(hour) {
  jest.setSystemTime(localTime(MONDAY, hour));
  launch();
  await mockPhone.tasks.get('interval')();
}

beforeAll(() => {
  // No timer fires, and with no server's address no request is made.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
});

afterEach(() => {
  const reports = mockPhone.reports.splice(0);
  expect(reports.filter((text) => !text.includes('noServerUrl'))).toEqual([]);
});

test('the morning read puts the eased day on the widget and in the reminder', async () => {
  await setUp();
  expect(mockPhone.registered.size).toBe(1);
  await wakeAt(3);
  expect(mockPhone.health.reads).toEqual([]);

  await wakeAt(6);
  expect(JSON.stringify(mockPhone.timelines.at(-1)[0])).toContain('Eased');
  expect(JSON.stringify(mockPhone.waiting.get(`morning-${MONDAY}`))).toContain('Eased');

  await load('./account').signOut();
  expect(mockPhone.registered.size).toBe(0);
});

test('without leave to read in the background, nothing is read', async () => {
  await setUp({ inBackground: false });
  await wakeAt(6);
  expect(mockPhone.health.reads).toEqual([]);
  expect(JSON.stringify(mockPhone.waiting.get(`morning-${MONDAY}`))).not.toContain('Eased');
});

test('a watch is answered by a closed app, and its set outlasts the next kill', async () => {
  await setUp();
  jest.setSystemTime(localTime(MONDAY, 18));
  launch();
  const first = await fromWatch([]);
  const tap = nextSetOf(first);
  launch();
  const second = await fromWatch([tap]);
  expect(second.stored).toEqual([tap.id]);

  launch();
  const third = await fromWatch([]);
  expect(third.lift.sets).toHaveLength(first.lift.sets.length - 1);
  expect(third.restEndsAt).toBe(second.restEndsAt);
  expect(mockPhone.health.reads).toEqual([]);

  await load('./account').signOut();
  expect(await fromWatch([])).toEqual({
    v: 1,
    type: 'briefing',
    sentAt: Date.now(),
    entitledUntil: 0,
    validUntil: 0,
    stored: [],
  });
  expect(JSON.stringify(mockPhone.timelines.at(-1))).toContain('Sign in');
});
