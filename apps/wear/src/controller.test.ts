import { randomUUID } from 'node:crypto';

import { readTaps, type Briefing, type ShownSet, type Tap } from '@rlt/watch';
import { example } from '@rlt/watch/src/testing/examples';

import { stepLoad } from './load';
import { createWatchController } from './controller';

const RESTING: Briefing = example('briefing-resting');
const READY: Briefing = { ...RESTING, restEndsAt: undefined };
const [FOURTH, FIFTH] = RESTING.lift!.sets as [ShownSet, ShownSet];
const HOUR = 3_600_000;

beforeEach(() => jest.useFakeTimers({ now: RESTING.sentAt }));
afterEach(() => jest.useRealTimers());

async function watch(briefing?: Briefing, disk = { text: null as string | null }, extras = {}) {
  const reports: { taps: Tap[] }[] = [];
  const buzz = jest.fn();
  const keepAwakeUntil = jest.fn();
  let receive = (_text: unknown): void => {};
  const controller = createWatchController({
    link: {
      send: (text) => reports.push(JSON.parse(text)),
      listen: (listener) => ((receive = listener), () => {}),
    },
    load: async () => disk.text,
    save: async (text) => void (disk.text = text),
    newId: randomUUID,
    buzz,
    keepAwakeUntil,
    ...extras,
  });
  const stop = controller.start();
  await jest.advanceTimersByTimeAsync(0);
  const hear = (message: object): void => receive(JSON.stringify(message));
  if (briefing) hear(briefing);
  const face = () => controller.view.getState().face;
  const unsent = () => (jest.advanceTimersByTime(30_000), reports.at(-1)!.taps);
  return { ...controller, stop, hear, receive, face, unsent, reports, buzz, keepAwakeUntil, disk };
}

const notice = (name: string) => ({ kind: 'notice', notice: name });

test.each([
  ['briefing-resting', { kind: 'rest', endsAt: RESTING.restEndsAt, next: FOURTH }],
  ['briefing-no-lift', notice('noLift')],
  ['briefing-expired', notice('subscription')],
  ['briefing-finished', notice('done')],
  ['briefing-account-deleted', notice('signIn')],
])('%s shows its face', async (name, face) => {
  expect((await watch(example(name))).face()).toEqual(face);
});

test('with no briefing it asks for one until it is answered', async () => {
  const { face, reports } = await watch();
  jest.advanceTimersByTime(5000);
  expect(face()).toEqual(notice('openPhone'));
  expect(reports).toEqual([example('taps-none'), example('taps-none')]);
});

test('with no phone in reach it works through a lift, and reports it as the example does', async () => {
  const { complete, skipRest, skipSet, finish, face, reports } = await watch(READY);
  jest.advanceTimersByTime(200_000);
  complete(FOURTH, 4);
  jest.advanceTimersByTime(60_000);
  skipRest();
  expect(face()).toEqual({ kind: 'set', set: FIFTH });
  jest.advanceTimersByTime(10_000);
  skipSet(FIFTH);
  expect(face()).toEqual({ kind: 'finish', title: 'Squat' });
  jest.advanceTimersByTime(10_000);
  finish();

  expect(face()).toEqual(notice('done'));
  const expected = example('taps-each-kind');
  const taps = expected.taps.map((tap: Tap) => ({ ...tap, id: expect.any(String) }));
  expect(reports.at(-1)).toEqual({ ...expected, taps });
});

test('it buzzes once, when the rest ends', async () => {
  const { complete, buzz, keepAwakeUntil, face } = await watch(READY);
  complete(FOURTH, 5);
  expect(keepAwakeUntil).toHaveBeenLastCalledWith(Date.now() + 180_000);
  jest.advanceTimersByTime(179_900);
  expect(buzz).not.toHaveBeenCalled();
  jest.advanceTimersByTime(100);
  expect(face()).toEqual({ kind: 'set', set: FIFTH });
  jest.advanceTimersByTime(60_000);
  expect(buzz).toHaveBeenCalledTimes(1);
  expect(keepAwakeUntil).toHaveBeenLastCalledWith(null);
});

test('a rest that is skipped on either device ends with no buzz', async () => {
  const [here, there] = [await watch(RESTING), await watch(RESTING)];
  here.skipRest();
  there.hear(READY);
  jest.advanceTimersByTime(200_000);
  expect([here.buzz.mock.calls, there.buzz.mock.calls]).toEqual([[], []]);
});

test('a double tap on Skip rest does not complete the set behind it', async () => {
  const { complete, skipRest, unsent } = await watch(RESTING);
  skipRest();
  jest.advanceTimersByTime(300);
  complete(FOURTH, 5);
  expect(unsent()).toMatchObject([{ kind: 'skipRest' }]);
});

test('a set is resent under one id, across a restart, until the phone has stored it', async () => {
  const first = await watch(READY);
  first.complete(FOURTH, 5);
  const sent = first.unsent();
  first.stop();

  const second = await watch(undefined, first.disk);
  second.hear(READY);
  expect(second.unsent()).toEqual(sent);
  expect(second.view.getState().unsentSets).toBe(1);
  second.hear({ ...READY, stored: [sent[0]!.id] });
  expect(second.unsent()).toEqual([]);
});

test("a set waits out another account's sign-in, and goes when its own is deleted", async () => {
  const { complete, hear, unsent } = await watch(READY);
  complete(FOURTH, 5);
  hear({ ...READY, account: randomUUID() });
  expect(unsent()).toEqual([]);
  hear(READY);
  expect(unsent()).toHaveLength(1);
  hear(example('briefing-account-deleted'));
  hear(READY);
  expect(unsent()).toEqual([]);
});

test('a broken, older or newer briefing costs no set', async () => {
  const { complete, hear, receive, face, unsent } = await watch(READY);
  complete(FOURTH, 5);
  const stored = unsent().map(({ id }) => id);
  receive('{"v":1,');
  hear({ ...example('briefing-no-lift'), sentAt: READY.sentAt - 1 });
  expect(face().kind).toBe('rest');
  hear({ ...READY, v: 2, stored });
  expect(face()).toEqual(notice('update'));
  expect(unsent()).toHaveLength(1);
});

test('a phone whose clock was put back is still heard', async () => {
  const { hear, face } = await watch({ ...READY, sentAt: Date.now() + HOUR });
  hear(example('briefing-no-lift'));
  expect(face()).toEqual(notice('noLift'));
});

test('a damaged briefing on the disk costs no set', async () => {
  const { taps } = example('taps-each-kind');
  const { unsent } = await watch(READY, { text: JSON.stringify({ briefing: { v: 0 }, taps }) });
  expect(unsent()).toEqual(taps);
});

test.each([
  ['the subscription', { entitledUntil: READY.sentAt + 1000 }, 'subscription'],
  ['the day', { validUntil: READY.sentAt + 1000 }, 'openPhone'],
])('when %s ends, a lift can be finished but not started', async (_, end, shown) => {
  const started = await watch({ ...READY, ...end });
  const unstarted = await watch({ ...READY, ...end, lift: { ...READY.lift!, started: false } });
  expect(unstarted.face().kind).toBe('set');
  jest.advanceTimersByTime(1000);
  expect(started.face().kind).toBe('set');
  expect(unstarted.face()).toEqual(notice(shown));
});

test("yesterday's unfinished lift is gone by morning", async () => {
  const { face } = await watch(READY);
  jest.setSystemTime(READY.validUntil + 4 * HOUR);
  jest.advanceTimersByTime(250);
  expect(face()).toEqual(notice('openPhone'));
});

describe('a lift that begins out of reach', () => {
  const briefing: Briefing = example('briefing-ready');
  const { sets, prescription, unit } = briefing.lift!;
  const [first, second] = sets as [ShownSet, ShownSet];

  test('gives each tap the prescription that it showed, and sends that text once', async () => {
    const { complete, skipRest, reports } = await watch(briefing);
    complete(first, 5);
    jest.advanceTimersByTime(1000);
    skipRest();
    expect(reports.at(-1)!.taps.map((tap) => tap.prescription)).toEqual([prescription, undefined]);
    expect(readTaps(JSON.stringify(reports.at(-1)))).toMatchObject({
      content: [{ prescription }, { prescription }],
    });
  });

  test('is not changed by a phone that has yet to hear of it', async () => {
    const { complete, hear, face } = await watch(briefing);
    complete(first, 5);
    const eased = sets.map((set) => ({ ...set, kg: 80, load: '80 kg' }));
    hear({ ...briefing, lift: { ...briefing.lift, prescription: '{}', sets: eased } });
    expect(face()).toMatchObject({ next: second });
  });

  test('logs a changed load, and offers it for the next set', async () => {
    const { complete, face, unsent } = await watch(briefing);
    complete(stepLoad(first, -1, unit!)!, 4);
    expect(face()).toMatchObject({ next: { index: 1, kg: 97.5, load: '97.5 kg' } });
    expect(unsent()).toMatchObject([{ set: example('taps-with-prescription').taps[0].set }]);
  });

  test('steps through the loads that the athlete’s plates make', () => {
    const own = { ...first, loads: [99, 100, 101, 105] };
    const up = (set) => stepLoad(set, 1, unit!);
    expect([up(own)?.load, up(up(own))?.load, up(up(up(own)))]).toEqual([
      '101 kg',
      '105 kg',
      undefined,
    ]);
    expect(stepLoad(own, -1, unit!)?.kg).toBe(99);
  });

  test('steps in pounds, and stays within what a log can hold', () => {
    const pounds = { name: 'lb', kg: 0.45359237, step: 5 };
    expect(stepLoad({ ...first, kg: 220 * pounds.kg }, 1, pounds)?.load).toBe('225 lb');
    expect(stepLoad({ ...first, kg: 0 }, -1, pounds)).toBeUndefined();
    expect(stepLoad({ ...first, kg: 500 }, 1, unit!)).toBeUndefined();
  });
});

test('the run comes first until the lift is under way, and goes when its day ends', async () => {
  const briefing = example('briefing-run-and-lift');
  const { view, complete } = await watch(briefing);
  expect(view.getState()).toMatchObject({ runs: briefing.runs, runsFirst: true });
  complete(briefing.lift.sets[0], 5);
  expect(view.getState()).toMatchObject({ runs: briefing.runs, runsFirst: false });
  jest.setSystemTime(briefing.validUntil);
  jest.advanceTimersByTime(250);
  expect(view.getState().runs).toEqual([]);
});

test('a watch that needs leave for exact alarms asks once', async () => {
  const device = { openAlarmSettings: jest.fn() };
  const first = await watch(READY, undefined, device);
  expect(first.view.getState().asksForAlarms).toBe(true);
  first.answerAlarms(true);
  expect(device.openAlarmSettings).toHaveBeenCalledTimes(1);
  first.hear(READY);
  first.stop();
  expect((await watch(READY, first.disk, device)).view.getState().asksForAlarms).toBe(false);
  expect((await watch(READY)).view.getState().asksForAlarms).toBe(false);
});
