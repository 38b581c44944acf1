import { putRecord } from '../records/recordSet';
import { newRunLog } from '../logging/runLog';
import { withProfile } from '../nutrition/bodyProfile';
import { endAbsence, removeAbsence, saveAbsence } from '../offers/absence';
import { sessionsIn, withEdits } from '../offers/preview';
import { changesOf } from './changes';
import { setSessionChoice } from './choices';
import { trainingDayOn } from './day';
import {
  withAbsence,
  athleteOn,
  dayIn,
  doneAsAsked,
  FRI,
  liftOn,
  MON,
  runOn,
  SAT,
  SUN,
  THU,
  withPastLogged,
  TUE,
  WED,
} from './testing/scenes';

const changed = (context, changes) =>
  withEdits(context, [
    putRecord('User', withProfile(context.records.User[0], changes, context.today)),
  ]);
const on = (context, today) => ({ ...context, today });

describe('a new weight', () => {
  const start = athleteOn(dayIn(5, TUE));
  const fuel = (context, weekday) => trainingDayOn(context, dayIn(5, weekday)).nutrition;

  it('leaves the days before it, on which the app was never opened', () => {
    const once = changed(start, { weightKg: 80, heightCm: 170 });
    const typo = changed(on(once, dayIn(5, THU)), { weightKg: 100 });
    const twice = changed(typo, { weightKg: 70 });
    expect(fuel(twice, MON)).toEqual(fuel(start, MON));
    expect(fuel(twice, WED)).toEqual(fuel(once, WED));
    expect([MON, TUE, WED, THU].map((day) => fuel(twice, day).proteinG)).toEqual([
      135, 144, 144, 126,
    ]);
  });

  it('leaves a target that format 1 stored, though it kept no earlier weight', () => {
    const stored = { date: dayIn(5, MON), kcal: 2400, proteinG: 126, carbsG: 324, fatG: 67 };
    const context = withEdits(start, [putRecord('NutritionTarget', { ...stored, id: 'monday' })]);
    expect(fuel(context, MON)).toMatchObject({ ...stored, weightKg: 70 });
    expect(fuel(on(context, dayIn(5, MON)), MON).proteinG).toBe(135);
  });
});

describe('sessions that are done', () => {
  const week = { from: dayIn(5, MON), to: dayIn(5, FRI) };
  const shown = (context) =>
    sessionsIn(context, week).map((each) => [each.reliefs, each.run ?? each.sets]);
  const cold = { reason: 'ill', mode: 'lighten', from: dayIn(5, THU), to: dayIn(5, SUN) };
  const lived = withPastLogged(withAbsence(athleteOn(dayIn(5, SAT)), cold));
  // Logs of format 1 do not say what was asked.
  const formatOne = withEdits(
    lived,
    lived.records.SessionLog.map(({ reliefs: _, asked: __, ...log }) =>
      putRecord('SessionLog', log),
    ),
  );
  const [saved] = lived.records.Absence;

  it.each([
    ['starts earlier', (records) => saveAbsence(records, { ...saved, from: dayIn(5, MON) })],
    ['starts later', (records) => saveAbsence(records, { ...saved, from: dayIn(5, SAT) })],
    ['becomes a trip', (records) => saveAbsence(records, { ...saved, reason: 'away' })],
    ['ends on a day with a log', (records) => endAbsence(records, saved, dayIn(5, FRI))],
    ['is removed', (records) => removeAbsence(records, saved)],
  ])('stay as they were when an illness %s', (_, edit) => {
    for (const context of [lived, formatOne]) {
      expect(shown(withEdits(context, edit(context.records)))).toEqual(shown(lived));
    }
  });

  it('stay as they were when another phone, which has not seen them, saves an illness', () => {
    const well = athleteOn(dayIn(5, TUE));
    const run = { km: 9, durationSec: 2700, effort: 7 };
    const done = withEdits(well, [
      putRecord('SessionLog', newRunLog('run', { date: well.today, run, session: runOn(well) })),
      doneAsAsked(well, liftOn(well)),
    ]);
    const synced = withEdits(done, saveAbsence(well.records, { ...saved, from: well.today }));
    expect(trainingDayOn(synced, well.today).sessions).toEqual(
      trainingDayOn(done, well.today).sessions,
    );
  });

  it('keep their loads after a switch to pounds', () => {
    const start = athleteOn(dayIn(5, TUE));
    const sore = withEdits(start, [
      setSessionChoice(start.records, liftOn(start), { relief: 'sore' }),
    ]);
    const done = withEdits(sore, [doneAsAsked(sore, liftOn(sore))]);
    expect(changesOf(liftOn(changed(done, { weightUnit: 'lb' })))).toEqual(changesOf(liftOn(done)));
  });
});
