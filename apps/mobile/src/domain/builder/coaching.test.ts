import { stepKm, totalKm } from '../running/runs';
import { calendarOf } from '../schedule/timeline';
import { isWithin, weekOf } from '../time/civil';
import { build, sessionOn, weekIn } from './testing/athletes';

const built = (preferences, wish = {}) => build({ ...wish, preferences }).records;
const runsOf = (records, date?) =>
  calendarOf(records).flatMap((one) =>
    one.kind === 'run' && (!date || isWithin(one.date, weekOf(date))) ? one.detail : [],
  );
const runOn = (records, date) => sessionOn(records, date, 'run').detail;
const BIG_WEEK = { weeklyKm: 120, longestKm: 28 };
const ADVANCED = { planId: 'm-advanced-18' };

describe('a recovery run', () => {
  const recoveryKm = (runs) => runs.filter(({ type }) => type === 'recovery').map(({ km }) => km);

  it('stays short in a big week, and the other runs take the rest', () => {
    const week = runsOf(built(BIG_WEEK, ADVANCED), '2027-02-01');
    expect(recoveryKm(week)).toEqual([10, 10]);
    expect(totalKm(week)).toBe(120);
  });

  it('gives way to an easy run when a few runs must hold the week', () => {
    const week = runsOf(built({ ...BIG_WEEK, runsPerWeek: 5 }, ADVANCED), '2027-02-01');
    expect(recoveryKm(week)).toEqual([]);
    expect(totalKm(week)).toBe(120);
  });
});

describe('workouts', () => {
  const workoutsOf = (records) => runsOf(records).filter(({ type }) => /tempo|interval/.test(type));

  it('build up their race pace, however big the week', () => {
    const stretches = runsOf(built(BIG_WEEK, ADVANCED)).flatMap(({ steps = [] }) =>
      steps.filter(({ racePace }) => racePace).map(stepKm),
    );
    expect(stretches[0]).toBeLessThanOrEqual(12);
    expect(Math.max(...stretches)).toBe(16);
  });

  it('are not at threshold week after week before a half', () => {
    const half = { planId: 'hm-intermediate-12', raceDate: '2027-04-25' };
    const zones = workoutsOf(built({}, half)).map(({ steps }) => steps[1].zone);
    expect(zones.join('')).not.toContain('444');
  });

  it('do not repeat once a midweek race has cut them down', () => {
    const wish = { planId: 'm-intermediate-15', today: '2027-01-05', raceDate: '2027-04-27' };
    const records = built({ weeklyKm: 23.5, longestKm: 8, peak: 'bigger' }, wish);
    const [before, last] = ['2027-04-13', '2027-04-20'].map(
      (date) => runOn(records, date).steps[1],
    );
    expect(last.zone).toBe(before.zone);
    expect(last).not.toEqual(before);
  });

  it('do not give a beginner hills two weeks in a row', () => {
    const records = built({ weeklyKm: 30 }, { planId: 'm-beginner-18', today: '2027-01-04' });
    const drills = workoutsOf(records).map(({ steps }) => steps[1].drill ?? 'flat');
    expect(drills).toContain('hills');
    expect(drills.join()).not.toContain('hills,hills');
  });
});

describe('around a tune-up', () => {
  const racing = (distance, date, preferences = {}) =>
    built({ ...BIG_WEEK, runsPerWeek: 5, ...preferences, tuneUps: [{ distance, date }] }, ADVANCED);

  it.each([5, 6])('the day before is a short jog, with long runs on weekday %i', (longRunDay) => {
    expect(runOn(racing('10K', '2027-04-11', { longRunDay }), '2027-04-10').km).toBe(6);
  });

  it('the long run three days before is cut', () => {
    const longKm = (date) => runOn(racing('HM', date, { runsPerWeek: 7 }), '2027-03-21').km;
    expect(longKm('2027-03-24')).toBeLessThan(0.7 * longKm('2027-05-02'));
  });

  it('no long run within a week ends at race pace', () => {
    expect(runOn(racing('5K', '2027-02-14'), '2027-05-09').steps).toHaveLength(2);
    expect(runOn(racing('HM', '2027-05-02'), '2027-05-09').steps).toBeUndefined();
    expect(runOn(racing('HM', '2027-05-16'), '2027-05-09').steps).toBeUndefined();
  });

  it('no leg set goes all out in the five days before', () => {
    const records = racing('10K', '2027-03-14');
    const legDays = (date) =>
      calendarOf(records).filter((one) => one.lowerBody && isWithin(one.date, weekOf(date)));
    expect(legDays('2027-03-14').map(({ detail }) => detail.taper)).toEqual([
      'noLegMax',
      'noLegMax',
    ]);
    expect(legDays('2027-03-07').map(({ detail }) => detail.taper)).toEqual([undefined, undefined]);
  });

  it('an early one takes the time trial’s place', () => {
    const hasTrial = (date) => runsOf(racing('10K', date)).some(({ timeTrial }) => timeTrial);
    expect(hasTrial('2027-02-28')).toBe(false);
    expect(hasTrial('2027-04-25')).toBe(true);
  });
});

test('the legs rest for three days after a 10K', () => {
  const records = built(
    {},
    { planId: '10k-beginner-6', raceDate: '2027-03-20', liftProgram: '5x5' },
  );
  const next = calendarOf(records).find(({ date, lowerBody }) => lowerBody && date > '2027-03-20');
  expect(next.date > '2027-03-23').toBe(true);
});

describe('a new runner', () => {
  const newRunner = (preferences) =>
    built(
      { weeklyKm: 0, longestKm: 0, ...preferences },
      { planId: '5k-beginner-8', raceDate: '2027-03-27' },
    );

  it('rests on the day after the last long run, before a Saturday race', () => {
    const days = weekIn(newRunner({}), '2027-03-27').map((day) => /easy|race/.test(day));
    expect(days).toEqual([false, true, false, true, false, true, false]);
  });

  it('keeps the walk breaks in a fixed run, and in a long run that is eased', () => {
    const records = newRunner({
      fixedRuns: [{ weekday: 2, type: 'easy', km: 3 }],
      tuneUps: [{ distance: '5K', date: '2027-02-27' }],
    });
    const runs = runsOf(records, '2027-02-27').filter(({ type }) => type !== 'race');
    expect(runs.map(({ steps }) => steps?.[0].kind)).toEqual(['runWalk', 'runWalk']);
  });
});
