import { put } from '../journal/journal';
import { newRunLog } from '../logging/runLog';
import { withProfile } from '../nutrition/physique';
import { endAbsence, removeAbsence, saveAbsence } from '../offers/absence';
import { sessionsIn, withEdits } from '../offers/preview';
import { changesOf } from './changes';
import { choose } from './choices';
import { dayOf } from './day';
import {
  absent,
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
  trained,
  TUE,
  WED,
} from './testing/scenes';

const changed = (context, changes) =>
  withEdits(context, [put('User', withProfile(context.journal.User[0], changes, context.today))]);
const on = (context, today) => ({ ...context, today });

describe('a new weight', () => {
  const start = athleteOn(dayIn(5, TUE));
  const fuel = (context, weekday) => dayOf(context, dayIn(5, weekday)).nutrition;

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
    const context = withEdits(start, [put('NutritionTarget', { ...stored, id: 'monday' })]);
    expect(fuel(context, MON)).toMatchObject({ ...stored, weightKg: 70 });
    expect(fuel(on(context, dayIn(5, MON)), MON).proteinG).toBe(135);
  });
});

describe('sessions that are done', () => {
  const week = { from: dayIn(5, MON), to: dayIn(5, FRI) };
  const shown = (context) =>
    sessionsIn(context, week).map((each) => [each.reliefs, each.run ?? each.sets]);
  const cold = { reason: 'ill', mode: 'lighten', from: dayIn(5, THU), to: dayIn(5, SUN) };
  const lived = trained(absent(athleteOn(dayIn(5, SAT)), cold));
  // Logs of format 1 do not say what was asked.
  const formatOne = withEdits(
    lived,
    lived.journal.SessionLog.map(({ reliefs: _, asked: __, ...log }) => put('SessionLog', log)),
  );
  const [saved] = lived.journal.Absence;

  it.each([
    ['starts earlier', (journal) => saveAbsence(journal, { ...saved, from: dayIn(5, MON) })],
    ['starts later', (journal) => saveAbsence(journal, { ...saved, from: dayIn(5, SAT) })],
    ['becomes a trip', (journal) => saveAbsence(journal, { ...saved, reason: 'away' })],
    ['ends on a day with a log', (journal) => endAbsence(journal, saved, dayIn(5, FRI))],
    ['is removed', (journal) => removeAbsence(journal, saved)],
  ])('stay as they were when an illness %s', (_, edit) => {
    for (const context of [lived, formatOne]) {
      expect(shown(withEdits(context, edit(context.journal)))).toEqual(shown(lived));
    }
  });

  it('stay as they were when another phone, which has not seen them, saves an illness', () => {
    const well = athleteOn(dayIn(5, TUE));
    const run = { km: 9, durationSec: 2700, effort: 7 };
    const done = withEdits(well, [
      put('SessionLog', newRunLog('run', { date: well.today, run, session: runOn(well) })),
      doneAsAsked(well, liftOn(well)),
    ]);
    const synced = withEdits(done, saveAbsence(well.journal, { ...saved, from: well.today }));
    expect(dayOf(synced, well.today).sessions).toEqual(dayOf(done, well.today).sessions);
  });

  it('keep their loads after a switch to pounds', () => {
    const start = athleteOn(dayIn(5, TUE));
    const sore = withEdits(start, [choose(start.journal, liftOn(start), { relief: 'sore' })]);
    const done = withEdits(sore, [doneAsAsked(sore, liftOn(sore))]);
    expect(changesOf(liftOn(changed(done, { weightUnit: 'lb' })))).toEqual(changesOf(liftOn(done)));
  });
});
