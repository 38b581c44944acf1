import { derivedId, type LiftLog } from '@rlt/records';
import type { Tap } from '@rlt/watch';

import { toShownLift } from '@/i18n/phrases/watch';

import { athleteOn, liftOn, START, withRecovery } from '../day/testing/scenes';
import type { DayContext } from '../day/types';
import { applyEdits, deleteRecord, putRecord, type Edit } from '../records/recordSet';
import { applySet } from '../logging/applySet';
import { localTime, plusDays } from '../time/civil';
import { fromKg } from '../units/units';
import { applyTap } from './applyTap';

const morning = athleteOn(START, { liftProgram: '5x5', oneRepMaxKg: { squat: 200 } });
const at = +localTime(START, 7);
const sessionId = liftOn(morning).id;

const edited = (context: DayContext, edits: Edit[]) => ({
  ...context,
  records: applyEdits(context.records, edits),
});
const logOf = ({ records }: DayContext) => records.SessionLog[0] as LiftLog;
const shownIn = (context: DayContext) => toShownLift(liftOn(context), context.records);
const hearing = (context: DayContext, taps: Tap[]) =>
  taps.reduce((before, tap) => edited(before, applyTap(before, tap).edits), context);

/** Every set that the watch shows, done as shown, and then Finish. */
function wholeLift(context: DayContext): Tap[] {
  const { session, prescription, sets } = shownIn(context);
  const made = { account: derivedId('User'), session, prescription, at };
  return [
    ...sets.map(({ index, exercise, reps, kg }) => ({
      ...made,
      id: derivedId('tap', index),
      kind: 'set' as const,
      set: { index, exercise, reps, kg },
    })),
    { ...made, id: derivedId('finish'), kind: 'finish' },
  ];
}

function onPhone(context: DayContext, index: number): DayContext {
  const { reps, kg } = shownIn(context).sets.find((set) => set.index === index)!;
  const report = { id: derivedId('phone', index), at, index, reps, kg };
  return edited(context, applySet(context, { sessionId }, report)!.edits);
}

/** The next loads of the lifts in today's workout. */
function nextLoads(context: DayContext) {
  const again = liftOn({ ...context, today: plusDays(START, 1) }, nextDayOf(context));
  return Object.fromEntries(again.origins.map(({ exercise, kg }) => [exercise, kg]));
}
const nextDayOf = ({ records }: DayContext) =>
  records.PlannedSession.filter(({ kind }) => kind === 'lift')
    .map(({ date }) => date)
    .sort()[2];

const RISEN = nextLoads(hearing(morning, wholeLift(morning)));

function expectEachOnItsRow({ sets, prescribed }: LiftLog, count: number) {
  expect(sets).toHaveLength(count);
  for (const { index, exercise, reps, kg } of sets) {
    expect(prescribed![index!]).toMatchObject({ exercise, reps, kg });
  }
}

test('a whole 5×5 raises every lift', () => {
  const { origins } = liftOn(morning);
  expect(origins.map(({ exercise, kg }) => RISEN[exercise]! > kg)).toEqual([true, true, true]);
});

describe.each([
  ['with its prescription', (tap: Tap) => tap],
  ['from a watch that sends no prescription', (tap: Tap) => ({ ...tap, prescription: undefined })],
])('a lift done out of reach, %s,', (_, sent) => {
  const taps = wholeLift(morning).map(sent);

  test.each(['green', 'red'] as const)('counts as done when the phone then scores %s', (band) => {
    const after = hearing(withRecovery(band, morning), [...taps, ...taps]);
    expectEachOnItsRow(logOf(after), taps.length - 1);
    expect(logOf(after)).toMatchObject({ neutral: false, inProgress: false });
    expect(nextLoads(after)).toEqual(RISEN);
  });

  test('finds its rows in a log that the phone began on a green day', () => {
    const after = hearing(onPhone(withRecovery('green', morning), 0), taps);
    expectEachOnItsRow(logOf(after), taps.length - 1);
    expect(nextLoads(after)).toEqual(RISEN);
  });
});

test('a lift that was shown eased stays eased, though the easing was since undone', () => {
  const after = hearing(morning, wholeLift(withRecovery('red', morning)));
  expect(logOf(after)).toMatchObject({ adjustment: 'eased', neutral: true });
});

test('a lift keeps its prescription when its session has left the plan', () => {
  const taps = wholeLift(morning);
  const after = hearing(edited(morning, [deleteRecord('PlannedSession', sessionId)]), taps);
  expectEachOnItsRow(logOf(after), taps.length - 1);
});

test('a prescription that cannot be read costs no set', () => {
  const taps = wholeLift(morning).map((tap) => ({ ...tap, prescription: '{"prescribed":7' }));
  expectEachOnItsRow(logOf(hearing(morning, taps)), taps.length - 1);
});

test('a load typed on the phone is shown for its set and the like sets after it', () => {
  const lift = liftOn(morning);
  const index = lift.sets.findIndex(({ role }) => role === 'work');
  const { sets } = toShownLift(lift, morning.records, { session: sessionId, index, kg: 90 });
  expect(sets.slice(0, 5).map(({ load }) => load)).toEqual(Array(5).fill('90 kg'));
  expect(sets[5]!.kg).toBe(lift.sets[index + 5]!.kg);
});

test('a switch to pounds in mid-lift asks for whole plates, and lifting them is no miss', () => {
  const begun = [0, 1, 2, 3].reduce(onPhone, morning);
  const inPounds = edited(begun, [
    putRecord('User', { ...begun.records.User[0]!, weightUnit: 'lb' }),
  ]);
  expect(shownIn(inPounds).sets[0]!.load).toBe('220 lb');
  expect(fromKg(nextLoads(hearing(inPounds, wholeLift(inPounds))).squat!, 'lb')).toBeGreaterThan(
    224,
  );
});
