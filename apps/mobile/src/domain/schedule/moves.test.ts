import { derivedId, plannedSessionSchema } from '@rlt/records';
import fc from 'fast-check';

import { build, sessionOn, weekEdits, weekIn, withLogs } from '../builder/testing/athletes';
import { applyEdits, putRecord, type RecordSet } from '../records/recordSet';
import { invertEdits } from '../records/testing/invertEdits';
import { plusDays } from '../time/civil';
import { conflictsIn } from './conflicts';
import { proposeMove, rateDay, type AllowedMove } from './moves';
import type { SessionSpec } from './sessionSpec';
import { calendarOf } from './timeline';

const MONDAY = '2027-03-01';
const [MON, TUE, WED, THU, FRI, SAT, SUN] = [0, 1, 2, 3, 4, 5, 6];
const day = (weekday: number): string => plusDays(MONDAY, weekday);

const plan = build().records;

/** The week of `MONDAY` as given, after a week with nothing on its Sunday. */
function withWeek(days: string[], records = plan): RecordSet {
  return applyEdits(records, [
    ...weekEdits(records, day(-7), []),
    ...weekEdits(records, MONDAY, days),
  ]);
}

function move(
  records: RecordSet,
  from: number,
  kind: SessionSpec['kind'],
  to: number,
  today = MONDAY,
) {
  const outcome = proposeMove(
    records,
    today,
    sessionOn(records, day(from), kind).id,
    day(to),
  ) as AllowedMove;
  return { ...outcome, week: weekIn(applyEdits(records, outcome.edits ?? []), MONDAY) };
}

describe('check 5: squats dragged to the Wednesday after intervals', () => {
  test('land on a free Thursday', () => {
    const outcome = move(withWeek(['squat', 'interval', '', '', '', '', 'long']), MON, 'lift', WED);
    expect(outcome.week).toEqual(['', 'interval', '', 'squat', '', '', 'long']);
    expect(outcome).toMatchObject({
      verdict: 'relocated',
      relocations: [{ to: day(THU), occupied: null }],
    });
  });

  test('go further when Thursday is occupied, and say so', () => {
    const records = withWeek(['squat', 'interval', '', 'easy', '', '', 'long']);
    const outcome = move(records, MON, 'lift', WED);
    expect(outcome.relocations).toMatchObject([{ to: day(FRI), occupied: day(THU) }]);
    expect(weekIn(applyEdits(records, outcome.askedEdits), MONDAY)[WED]).toBe('squat');
  });

  test('stay there, with a warning, when no day is free', () => {
    const outcome = move(
      withWeek(['squat', 'interval', '', 'easy', 'bench', 'easy', 'long']),
      MON,
      'lift',
      WED,
    );
    expect(outcome).toMatchObject({ verdict: 'conflict', warnings: [{ run: { date: day(TUE) } }] });
    expect(outcome.week.slice(0, 3)).toEqual(['', 'interval', 'squat']);
  });
});

describe('the free day', () => {
  const week = ['', 'interval', '', 'easy', '', 'squat', 'long'];
  const landing = (records: RecordSet, today = MONDAY) =>
    move(records, SAT, 'lift', WED, today).relocations[0]?.to;
  const fridayOff = build({ preferences: { daysOff: [FRI] } }).records;

  test('is the later of two as near', () => expect(landing(withWeek(week))).toBe(day(FRI)));
  test('is no day off', () => expect(landing(withWeek(week, fridayOff))).toBe(day(MON)));
  test('is not past', () => expect(landing(withWeek(week, fridayOff), day(TUE))).toBeUndefined());

  test('makes no new conflict', () => {
    expect(landing(withWeek(['', 'interval', '', 'tempo', '', 'squat', 'easy']))).toBe(day(MON));
  });

  test('is not one that an absence cleared', () => {
    const absence = { reason: 'away', mode: 'clear', from: day(FRI), to: day(FRI) } as const;
    const away = applyEdits(withWeek(week), [
      putRecord('Absence', { ...absence, id: derivedId('Absence') }),
    ]);
    expect(landing(away)).toBe(day(MON));
  });
});

test('the rule looks across Sunday to Monday', () => {
  const outcome = move(plan, FRI, 'lift', 7);
  expect(outcome.warnings).toMatchObject([{ run: { date: day(SUN) }, lift: { date: day(7) } }]);
});

test('a key run moved in front of a leg day sends the lift away, perhaps to the day it left', () => {
  const outcome = move(
    withWeek(['easy', 'tempo', '', 'squat', 'easy', 'easy', 'long']),
    TUE,
    'run',
    WED,
  );
  expect(outcome.week).toEqual(['easy', 'squat', 'tempo', '', 'easy', 'easy', 'long']);
});

test('easy runs and upper-body lifts make no conflict', () => {
  const records = withWeek(['bench', 'interval', '', '', 'squat', 'easy', '']);
  expect(move(records, MON, 'lift', WED).verdict).toBe('clear');
  expect(move(records, SAT, 'run', THU).verdict).toBe('clear');
});

test('what only a coach would mind is advice, and moves nothing', () => {
  const records = withWeek(['squat', '', 'tempo', '', 'deadlift', '', 'long']);
  expect(move(records, MON, 'lift', SAT)).toMatchObject({
    verdict: 'clear',
    advice: ['legsInARow', 'legsBeforeKeyRun'],
  });
  expect(move(records, WED, 'run', SUN).advice).toEqual(['twoKeyRuns']);
  expect(move(records, WED, 'run', SAT).advice).toContain('keyRunsInARow');
  const { id } = sessionOn(records, day(MON), 'lift');
  expect([MON, TUE, WED, THU].map((to) => rateDay(records, MONDAY, id, day(to)))).toEqual([
    'unavailable',
    'caution',
    'good',
    'conflict',
  ]);
});

test.each([
  ['2027-03-05', 'lift', '2027-02-28', 'past'],
  ['2027-03-05', 'lift', '2027-03-05', 'sameDay'],
  ['2027-03-05', 'lift', '2027-03-32', 'beyondPlan'],
  ['2027-03-02', 'run', '2027-03-03', 'logged'],
  ['2027-06-06', 'run', '2027-06-05', 'isRace'],
  ['2027-06-05', 'run', '2027-06-06', 'raceDay'],
  ['2027-06-05', 'run', '2027-06-07', 'acrossRace'],
  ['2027-06-20', 'run', '2027-06-21', 'beyondPlan'],
  ['2027-05-28', 'lift', '2027-06-01', 'legsNearRace'],
] as const)('the %s %s cannot go to %s: %s', (from, kind, to, reason) => {
  const records = withLogs(plan, ({ date }) => date === '2027-03-02');
  expect(proposeMove(records, MONDAY, sessionOn(records, from, kind).id, to)).toEqual({
    verdict: 'refused',
    reason,
  });
});

test('a lift takes the taper of its new day, and gives it up on the way back', () => {
  const { id } = sessionOn(plan, '2027-05-21', 'lift');
  const after = (records: RecordSet, to: string): RecordSet =>
    applyEdits(records, (proposeMove(records, MONDAY, id, to) as AllowedMove).askedEdits);
  const there = after(plan, '2027-05-23');
  expect(sessionOn(there, '2027-05-23', 'lift')).toMatchObject({
    status: 'moved',
    detail: { taper: 'noMax' },
  });
  expect(calendarOf(after(there, '2027-05-21'))).toEqual(calendarOf(plan));
});

test('a session missed before a rebuild can still be made up after it', () => {
  const today = day(WED);
  const { records } = build({ today, preferences: { daysOff: [MON] } }, plan);
  expect(move(records, MON, 'lift', WED, today).week[WED]).toContain('press');
});

test('a session missed before the race moved can still be made up', () => {
  const today = day(THU);
  const { records } = build({ today, raceDate: '2027-06-05' }, plan);
  expect(move(records, TUE, 'run', THU, today).verdict).not.toBe('refused');
});

test('any moves lose no session, make no conflict unannounced, and can be undone', () => {
  const anyMove = fc.tuple(fc.nat(30), fc.integer({ min: -6, max: 6 }));
  fc.assert(
    fc.property(fc.array(anyMove, { maxLength: 12 }), (moves) => {
      let records = plan;
      for (const [index, days] of moves) {
        const before = calendarOf(records);
        const { id, date } = before.filter((one) => one.date >= MONDAY)[index]!;
        const outcome = proposeMove(records, MONDAY, id, plusDays(date, days));
        if (outcome.verdict === 'refused') continue;

        const next = applyEdits(records, outcome.edits);
        const after = calendarOf(next);
        const known = [...conflictsIn(before), ...outcome.warnings].map(
          ({ lift }) => lift.id + lift.date,
        );
        expect(
          conflictsIn(after).filter(
            ({ run, lift }) => run.date >= MONDAY && !known.includes(lift.id + lift.date),
          ),
        ).toEqual([]);
        expect(after).toHaveLength(before.length);
        outcome.edits.forEach(({ data }) => plannedSessionSchema.parse(data));
        expect(calendarOf(applyEdits(next, invertEdits(records, outcome.edits)))).toEqual(before);
        records = next;
      }
    }),
    { seed: 5, numRuns: 60 },
  );
});
