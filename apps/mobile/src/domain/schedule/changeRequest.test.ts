import { plannedSessionSchema } from '@rlt/records';

import {
  build,
  DEFAULT_BUILD,
  sessionOn,
  weekEdits,
  weekIn,
  withLogs,
} from '../builder/testing/athletes';
import { applyEdits } from '../records/recordSet';
import { stepKm } from '../running/runs';
import { plusDays } from '../time/civil';
import { proposeChange } from './moves';
import { calendarOf } from './timeline';

const MONDAY = '2027-03-01';
const [MON, TUE, WED, THU, FRI, SAT, SUN] = [0, 1, 2, 3, 4, 5, 6].map((day) =>
  plusDays(MONDAY, day),
);
const plan = build().records;
const withWeek = (...days) => applyEdits(plan, weekEdits(plan, MONDAY, days));

function change(records, date, kind, request, today = MONDAY) {
  const outcome = proposeChange(records, today, sessionOn(records, date, kind).id, request);
  outcome.edits?.forEach(({ data }) => plannedSessionSchema.parse(data));
  const after = applyEdits(records, outcome.edits ?? []);
  return { ...outcome, records: after, week: weekIn(after, MONDAY) };
}
const swap = (to) => ({ kind: 'swap', to });
const edit = (type, km) => ({ kind: 'edit', type, km });
const PUT_BACK = { kind: 'putBack' };
const rebuilt = (records, wish = {}) => build({ today: MONDAY, ...wish }, records);

describe('swapping two days', () => {
  const records = withWeek('', 'tempo bench', '', 'easy', 'squat', '', 'long');

  test('exchanges all that they hold', () => {
    expect(change(records, TUE, 'run', swap(FRI))).toMatchObject({
      verdict: 'clear',
      week: ['', 'squat', '', 'easy', 'tempo bench', '', 'long'],
    });
  });

  test('meets the conflict rule', () => {
    expect(change(records, THU, 'run', swap(TUE))).toMatchObject({
      verdict: 'relocated',
      week: ['', 'easy', '', 'tempo bench', '', 'squat', 'long'],
    });
  });

  test('leaves a logged session where it was done', () => {
    const logged = withLogs(records, ({ date, kind }) => date === TUE && kind === 'lift');
    const { week } = change(logged, TUE, 'run', swap(THU), TUE);
    expect(week[1]).toBe('easy bench');
  });

  test('sends nothing into the past', () => {
    expect(change(records, TUE, 'run', swap(THU), WED)).toMatchObject({ reason: 'past' });
  });

  test('is put back whole, from either side, also after a rebuild', () => {
    const swapped = change(plan, THU, 'run', swap(MON));
    expect(swapped.week).not.toEqual(weekIn(plan, MONDAY));
    expect(calendarOf(change(swapped.records, THU, 'lift', PUT_BACK).records)).toEqual(
      calendarOf(plan),
    );
    const again = rebuilt(swapped.records).records;
    expect(weekIn(again, MONDAY)).toEqual(swapped.week);
    expect(change(again, MON, 'run', PUT_BACK).week).toEqual(weekIn(plan, MONDAY));
  });
});

describe('editing a planned run', () => {
  const workout = sessionOn(plan, TUE, 'run').detail;

  test('keeps its main set when only the distance changes', () => {
    const { detail } = sessionOn(
      change(plan, TUE, 'run', edit(workout.type, workout.km + 2)).records,
      TUE,
      'run',
    );
    expect(detail.steps.slice(1)).toEqual(workout.steps.slice(1));
    expect(detail.steps.reduce((km, step) => km + stepKm(step), 0)).toBeCloseTo(workout.km + 2);
  });

  test.each([1, 2.5, 5, 9.66, 50])('makes a workout whose steps add up to %d km', (km) => {
    for (const type of ['tempo', 'interval']) {
      const run = sessionOn(change(plan, SAT, 'run', edit(type, km)).records, SAT, 'run');
      expect(run).toMatchObject({ isHard: true, detail: { type, km } });
      expect(run.detail.steps.reduce((sum, step) => sum + stepKm(step), 0)).toBeCloseTo(km);
    }
  });

  test('meets the conflict rule when it becomes a key run', () => {
    const records = withWeek('', '', '', 'easy', 'squat', '', 'long');
    expect(change(records, THU, 'run', edit('interval', 8)).week.slice(3, 6)).toEqual([
      'interval',
      '',
      'squat',
    ]);
  });

  test('warns of a spike, and refuses what is no distance', () => {
    expect(change(plan, SUN, 'run', edit('long', 30)).advice).toEqual(['spike']);
    expect(change(plan, SUN, 'run', edit('long', 10)).advice).toEqual([]);
    for (const km of [0, 51, NaN])
      expect(change(plan, SUN, 'run', edit('long', km)).reason).toBe('badDistance');
  });

  test('outlasts rebuilds along with a move, and can then be put back', () => {
    const edited = change(plan, TUE, 'run', edit('easy', 6)).records;
    const moved = change(edited, TUE, 'run', { kind: 'move', to: WED }).records;
    const { records, moves } = rebuilt(rebuilt(moved).records, {
      preferences: { liftsPerWeek: 2 },
    });
    expect(moves).toEqual({ kept: 1, dropped: 0 });
    expect(sessionOn(records, WED, 'run')).toMatchObject({
      movedFrom: TUE,
      detail: { type: 'easy', km: 6 },
    });
    const back = sessionOn(change(records, WED, 'run', PUT_BACK).records, TUE, 'run');
    expect(back).toMatchObject({ detail: workout, isHard: true, status: 'planned' });
    expect(back.editedFrom ?? back.movedFrom).toBeUndefined();
  });
});

test('a session that is put back on a day that is past is missed again', () => {
  const madeUp = change(plan, MON, 'lift', { kind: 'move', to: WED }, TUE).records;
  const later = build({ today: TUE }, madeUp).records;
  expect(change(later, WED, 'lift', PUT_BACK, WED).week).toEqual(weekIn(plan, MONDAY));
});

describe('the athlete’s own week', () => {
  const own = (preferences) => build({ preferences }).records;
  const move = (to) => ({ kind: 'move', to });

  test('gives advice on a move that departs from it', () => {
    const records = own({ liftDays: [0, 4], liftsPerWeek: 2, oneSessionADay: true });
    const week = applyEdits(records, weekEdits(records, MONDAY, ['bench', '', 'easy']));
    expect(change(week, MON, 'lift', move(WED)).advice).toEqual(['notGymDay', 'twoSessions']);
  });

  test('relocates a lift to a gym day only', () => {
    const records = own({ liftDays: [0, 2, 5] });
    const week = applyEdits(records, weekEdits(records, MONDAY, ['squat', 'tempo']));
    expect(change(week, MON, 'lift', move(WED)).relocations).toMatchObject([{ to: SAT }]);
  });

  test('keeps the days around a tune-up clear, and drops an older move into them', () => {
    const tuneUps = [{ distance: '10K', date: SUN }];
    const records = own({ tuneUps });
    expect(change(records, TUE, 'lift', move(FRI)).reason).toBe('nearTuneUp');
    expect(change(records, TUE, 'lift', move(SUN)).reason).toBe('raceDay');
    expect(change(records, SUN, 'run', move(SAT)).reason).toBe('isRace');

    const moved = change(plan, TUE, 'lift', move(SAT), DEFAULT_BUILD.today).records;
    expect(rebuilt(moved, { preferences: { tuneUps } }).moves).toEqual({ kept: 0, dropped: 1 });
  });
});
