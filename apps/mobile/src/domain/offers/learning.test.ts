import { derivedId } from '@rlt/records';

import { restoreSession, setSessionChoice } from '../day/choices';
import { trainingDayOn } from '../day/day';
import {
  athleteOn,
  dayIn,
  MON,
  runLogged,
  runOn,
  SAT,
  START,
  SUN,
  TUE,
  WED,
  withAbsence,
  withRecovery,
} from '../day/testing/scenes';
import { plannedRunLink } from '../logging/runLog';
import { putRecord } from '../records/recordSet';
import { askedMainPace, mainSetKm } from '../running/mainSet';
import { pacesFor, pacesFrom, pacesOn, stepSeconds } from '../running/paces';
import { resultsOf, typedResultEdit } from '../running/results';
import { stepsOf } from '../running/runs';
import { predictedSec } from '../running/vdot';
import { datesIn, plusDays } from '../time/civil';
import { newPacesOffers } from './newPaces';
import { declineOffer, offersFor } from './offers';
import { withEdits } from './preview';
import { refitOffers } from './refit';
import { wasItARaceOffers } from './wasItARace';

/** Roughly normal, with a deviation of 1, and always the same for the same day and subject. */
const seededNoise = (date, subject) =>
  [0, 2, 4].reduce(
    (sum, at) =>
      sum + parseInt(derivedId('SessionLog', date, subject).slice(at, at + 2), 16) / 127.5 - 1,
    0,
  );

const START_VDOT = 45;
const tenK = (vdot) => ({ km: 10, timeSec: predictedSec(vdot, 10) });
const fresh = withEdits(athleteOn(START), [
  typedResultEdit({ ...tenK(START_VDOT), date: plusDays(START, -7) }),
]);
const on = (context, today) => ({ ...context, today });
const runsOf = (context, date) =>
  trainingDayOn(context, date).sessions.filter(({ kind, cleared }) => kind === 'run' && !cleared);
const logOf = (session, run) =>
  putRecord('SessionLog', {
    ...plannedRunLink(session),
    id: derivedId('SessionLog', session.id),
    kind: 'run',
    source: 'manual',
    date: session.date,
    run,
  });

/** Runs each session at the paces of `vdotIn(week)`, give or take, and takes all new paces. */
function season(seed, vdotIn, { typesPace = true, noise = 0.02 } = {}) {
  let context = fresh;
  const changes = [];
  datesIn({ from: START, to: dayIn(15, SUN) }).forEach((date, day) => {
    context = on(context, date);
    const [session] = runsOf(context, date);
    if (!session) return;
    const { run } = session;
    const truth = pacesFrom(tenK(vdotIn(day / 7, date)), undefined);
    const wobble = (name) => 1 + noise * seededNoise(date, `${name} ${seed}`);
    const seconds = stepsOf(run).reduce((sum, step) => sum + stepSeconds(step, truth), 0);
    // A watch counts the ground that the jogs cover.
    const jogSec = stepsOf(run).reduce(
      (sum, { count = 1, jogSec = 0 }) => sum + (count - 1) * jogSec,
      0,
    );
    const isWorkout = mainSetKm(run) > 0;
    context = withEdits(context, [
      logOf(session, {
        km: run.km + jogSec / truth.zones[1].slow,
        durationSec: Math.round(seconds * wobble('whole')),
        effort: Math.round((isWorkout ? 7 : 4) + seededNoise(date, `effort ${seed}`)),
        mainSetPaceSec:
          isWorkout && typesPace ? askedMainPace(run, truth) * wobble('main') : undefined,
      }),
    ]);
    const [offer] = newPacesOffers(context);
    if (!offer) return;
    changes.push(offer.after.zones[4].fast / offer.before.zones[4].fast - 1);
    context = withEdits(context, offer.actions[0].edits);
  });
  return { context, changes, vdot: pacesFor(context.records).vdot };
}

const SEEDS = Array.from({ length: Number(process.env.SEASONS ?? 3) }, (_, index) => index + 1);

describe('over a season, the paces', () => {
  it.each(SEEDS)('follow a runner who improves, in small steps (seed %d)', (seed) => {
    const { changes, vdot, context } = season(seed, (week) => 48 + week / 3);
    expect(changes.length).toBeGreaterThanOrEqual(2);
    expect(changes.every((change) => change < 0 && change > -0.031)).toBe(true);
    expect(vdot).toBeGreaterThan(47);
    expect(vdot).toBeLessThan(53);
    expect(pacesOn(context.records, dayIn(1, TUE)).vdot).toBeCloseTo(START_VDOT, 1);
  });

  it.each(SEEDS)('ease for a runner who struggles (seed %d)', (seed) => {
    const { changes, vdot } = season(seed, () => 41);
    expect(changes.every((change) => change > 0 && change < 0.031)).toBe(true);
    expect(vdot).toBeLessThan(43.7);
    expect(vdot).toBeGreaterThan(40);
  });

  it.each(SEEDS)('stay for a steady runner with noisy logs (seed %d)', (seed) => {
    expect(season(seed, () => START_VDOT).changes).toEqual([]);
    expect(season(seed, () => START_VDOT, { typesPace: false, noise: 0.03 }).changes).toEqual([]);
  });

  it('stay when intervals are run on pace at an effort of 9, between two hard tempo runs', () => {
    expect(season(15, () => START_VDOT).changes).toEqual([]);
  });

  it('follow whole runs alone, when those are far faster', () => {
    expect(season(1, () => 54, { typesPace: false }).vdot).toBeGreaterThan(47);
  });

  it('stay after one odd week', () => {
    expect(season(1, (week) => (Math.floor(week) === 5 ? 60 : START_VDOT)).changes).toEqual([]);
  });
});

describe('"Was this a race?"', () => {
  const today = dayIn(2, 2);
  const after = (run) => withEdits(on(fresh, today), [runLogged(today, run)]);

  it('is asked of a hard run over a race distance, and a yes makes it a result', () => {
    const context = after({ km: 5.06, durationSec: 1230, effort: 9 });
    const [offer] = wasItARaceOffers(context);
    const counted = withEdits(context, offer.actions[0].edits);
    expect(resultsOf(counted.records).at(-1)).toMatchObject({ date: today, km: 5, timeSec: 1230 });
    expect(pacesFor(counted.records).vdot).toBeGreaterThan(46.5);
    expect(wasItARaceOffers(counted)).toEqual([]);
  });

  it.each([
    ['an easy 5 km', { km: 5, durationSec: 1700, effort: 4 }],
    ['a hard 7 km', { km: 7, durationSec: 1800, effort: 9 }],
    ['a slow import with no effort', { km: 10, durationSec: 3500, effort: undefined }],
  ])('is not asked of %s', (_, run) => expect(wasItARaceOffers(after(run))).toEqual([]));
});

/** Logs each run before today at a share of what its day asked; 0 leaves it out. */
function lived(today, shareOn, start = fresh) {
  const past = datesIn({ from: START, to: plusDays(today, -1) }).reduce((context, date) => {
    const [session] = runsOf(on(context, date), date);
    const km = (session?.run.km ?? 0) * shareOn(date);
    return km
      ? withEdits(context, [logOf(session, { km, durationSec: Math.round(km * 350), effort: 4 })])
      : context;
  }, start);
  return on(past, today);
}

describe('the volume', () => {
  const since = (date, share) => (day) => (day >= date ? share : 1);

  it.each([
    ['under', 0.55],
    ['over', 1.4],
  ])('is offered a refit after two weeks well %s the plan', (direction, share) => {
    const [offer] = refitOffers(lived(dayIn(7, TUE), since(dayIn(5, MON), share)));
    const [first, second] = offer.weeks;
    expect(offer).toMatchObject({ kind: 'refit', direction });
    expect(offer.actions[0].rebuild.weeklyKm).toBe(Math.round((first.done + second.done) / 2));
  });

  it('counts runs that were skipped, and not those that red days took', () => {
    const resting = (morning) =>
      [dayIn(5, SUN), dayIn(6, SUN)].reduce((context, date) => {
        const rest = setSessionChoice(context.records, runOn(context, date), { relief: 'rest' });
        return withEdits(morning(on(context, date)), [rest]);
      }, fresh);
    const offersAfter = (morning) => refitOffers(lived(dayIn(7, TUE), () => 1, resting(morning)));
    expect(offersAfter((context) => context)).toMatchObject([{ direction: 'under' }]);
    expect(offersAfter((context) => withRecovery('red', context))).toEqual([]);
  });

  it('is left alone after one such week, and in the taper', () => {
    expect(refitOffers(lived(dayIn(7, TUE), since(dayIn(6, MON), 0.5)))).toEqual([]);
    expect(refitOffers(lived(dayIn(17, TUE), since(dayIn(15, MON), 0.5)))).toEqual([]);
  });

  it('is asked about, not cut, for an athlete who does not log', () => {
    const silent = on(fresh, dayIn(7, WED));
    expect(runOn(silent, dayIn(7, SUN)).reliefs).toEqual([]);
    const [offer] = offersFor(silent);
    expect(offer.kind).toBe('noRunsLogged');
    const later = on(withEdits(silent, declineOffer(silent, offer)), dayIn(9, TUE));
    expect(offersFor(later).filter(({ kind }) => /noRuns|cap|refit/.test(kind))).toEqual([]);
  });
});

describe('the long run', () => {
  const flu = { reason: 'ill', mode: 'clear', from: dayIn(8, MON), to: dayIn(9, SUN) };
  const longOf = (context, week) => runOn(context, dayIn(week, SUN));

  it('climbs back from an illness by safe steps, with no offer taken', () => {
    const back = lived(dayIn(15, MON), () => 1, withAbsence(fresh, flu));
    const logged = back.records.SessionLog.filter(({ date }) => date > flu.to);
    const before = (date) =>
      back.records.SessionLog.filter((log) => log.date < date && log.date >= plusDays(date, -28));
    for (const { date, run } of logged.filter(({ asked }) => asked.type === 'long')) {
      const longest = Math.max(...before(date).map((log) => log.run.km));
      expect(run.km).toBeLessThanOrEqual(longest + Math.max(1.5, longest / 10) + 1);
    }
    expect(logged.some(({ reliefs }) => reliefs.includes('capped'))).toBe(true);
  });

  it('is safe by default after missed weeks, and full by choice', () => {
    const back = lived(dayIn(11, TUE), (date) =>
      date >= dayIn(9, MON) && date <= dayIn(10, SUN) ? 0 : 1,
    );
    const { run, planned } = longOf(back, 11);
    expect(run.km).toBeLessThan(planned.detail.km - 1);
    const offer = offersFor(back).find(({ kind }) => kind === 'safeLongRun');
    for (const edits of [offer.actions[0].edits, restoreSession(back.records, longOf(back, 11))]) {
      const full = withEdits(back, edits);
      expect(longOf(full, 11).run.km).toBe(planned.detail.km);
      expect(offersFor(full).filter(({ kind }) => /safe|cap/.test(kind))).toEqual([]);
    }
  });

  it('is safe after an illness for an athlete who does not log', () => {
    const back = on(withAbsence(fresh, flu), dayIn(11, SAT));
    expect(longOf(back, 11).reliefs).toEqual(['capped']);
  });
});
