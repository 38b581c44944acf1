import { trainingDayOn } from '../day/day';
import { athleteOn, dayIn, runLogged, runOn, THU, TUE, WED } from '../day/testing/scenes';
import { putRecord } from '../records/recordSet';
import { withEdits } from '../offers/preview';
import { plannedRunLink } from './runLog';
import { runLinksFor } from './runLinks';

const context = athleteOn(dayIn(5, THU));
const [tuesday, thursday] = [runOn(context, dayIn(5, TUE)), runOn(context)];
const ran = withEdits(context, [runLogged(tuesday.date, {}, tuesday)]);

it('takes today’s form, dated to a missed run’s day, for that run', () => {
  const typed = { date: tuesday.date, km: tuesday.run.km };
  expect(runLinksFor(context, typed, { session: thursday })).toEqual({
    options: [tuesday, thursday],
    likely: tuesday,
  });
  expect(runLinksFor(ran, typed, { session: thursday })).toEqual({ options: [thursday] });
});

it('takes it for today’s run done early when that day had no run', () => {
  const typed = { date: dayIn(5, WED), km: thursday.run.km };
  expect(runLinksFor(context, typed, { session: thursday }).likely).toBe(thursday);
});

it('takes a jog for an extra run, unless it was logged from the session itself', () => {
  const jog = { date: tuesday.date, km: 2 };
  expect(runLinksFor(context, jog, {})).toEqual({ options: [tuesday] });
  expect(runLinksFor(context, { ...jog, km: tuesday.run.km - 1 }, {}).likely).toBe(tuesday);
  expect(runLinksFor(context, jog, { session: tuesday }).likely).toBe(tuesday);
});

it('unties a log, which opens its session again and does not tie itself back', () => {
  const log = { ...ran.records.SessionLog[0], ...plannedRunLink() };
  const untied = withEdits(ran, [putRecord('SessionLog', log)]);
  expect(trainingDayOn(untied, log.date).extraLogs).toEqual([log]);
  expect(runLinksFor(untied, { date: log.date, km: log.run.km }, { log })).toEqual({
    options: [tuesday],
  });
});
