import { mondayOf } from '@/domain/time/civil';

import { answerTo } from './build';

const REQUEST = {
  today: '2027-01-06',
  race: { distance: 'M', date: '2027-05-16' },
  runPlanId: 'm-intermediate-18',
  liftProgram: '5/3/1',
  oneRepMaxKg: { squat: 140, bench: 100, deadlift: 180, press: 60 },
};
const ask = (fields) => answerTo(JSON.stringify({ ...REQUEST, ...fields }));
const liftsOf = (fields) => ask(fields).sessions.filter(({ kind }) => kind === 'lift');
const exercisesIn = (lifts) =>
  new Set(lifts.flatMap(({ detail }) => detail.sets.map((set) => set.exercise)));

it('gives each week one cycle week, and deloads where the running is lighter', () => {
  const { sessions } = ask({});
  const km = {};
  const weeks = {};
  for (const { date, kind, detail } of sessions.filter(({ date }) => date < '2027-05-10')) {
    const monday = mondayOf(date);
    if (kind === 'run') km[monday] = (km[monday] ?? 0) + detail.km;
    else weeks[monday] = new Set([...(weeks[monday] ?? []), detail.cycleWeek]);
  }
  const mondays = Object.keys(weeks);
  expect(mondays.filter((monday) => weeks[monday].size > 1)).toEqual([]);
  const deloads = mondays.filter((monday) => weeks[monday].has(4));
  expect(deloads.length).toBeGreaterThanOrEqual(3);
  for (const monday of deloads)
    expect(km[monday]).toBeLessThan(km[mondays[mondays.indexOf(monday) - 1]]);
});

it('leaves out and replaces lifts', () => {
  const held = exercisesIn(liftsOf({ swaps: { press: null, deadlift: 'romanianDeadlift' } }));
  expect(['press', 'deadlift', 'romanianDeadlift'].map((id) => held.has(id))).toEqual([
    false,
    false,
    true,
  ]);
});

it('builds an own routine', () => {
  const routine = ['romanianDeadlift', 'bench'].map((exercise) => [
    { exercise, sets: 3, reps: 8, kg: 80 },
  ]);
  const legs = liftsOf({ liftProgram: 'own', routine }).find(({ lowerBody }) => lowerBody);
  const set = { exercise: 'romanianDeadlift', reps: 8, kg: 80, role: 'work', allOut: false };
  expect(legs.detail.sets).toEqual([set, set, set]);
});

it.each([
  [{ liftProgram: 'own' }, /routine is empty/],
  [{ liftProgram: 'own', routine: Array(7).fill([]) }, /1 to 6 workouts/],
  [{ liftProgram: 'own', routine: [[{ exercise: 'nope', sets: 1, reps: 1 }]] }, /No exercise has/],
  [{ swaps: { nope: null } }, /inspect exercises/],
  [{ swaps: { squat: null, bench: null, deadlift: null, press: null } }, /nothing to lift/],
])('refuses %j', (fields, message) => expect(ask(fields).error).toMatch(message));
