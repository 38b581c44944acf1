import { setSessionChoice } from '../day/choices';
import {
  withAbsence,
  athleteOn,
  dayIn,
  liftOn,
  MON,
  runLogged,
  runOn,
  SAT,
  SUN,
  THU,
  withPastLogged,
  TUE,
  WED,
} from '../day/testing/scenes';
import { proposeMove, rateDay } from '../schedule/moves';
import { conflictingRun } from '../schedule/overview';
import { trainingGap } from './longRunCap';
import { offersFor } from './offers';
import { withEdits } from './preview';

describe('squats on the day after a key run', () => {
  const [tuesday, wednesday] = [dayIn(5, TUE), dayIn(5, WED)];
  const missed = withPastLogged(athleteOn(wednesday), [tuesday]);
  const squats = liftOn(missed, tuesday);
  const move = ({ records, today }) => proposeMove(records, today, squats.id, wednesday);

  it('are no conflict when the run was missed', () => {
    expect(move(missed)).toMatchObject({ verdict: 'clear', advice: [] });
    expect(rateDay(missed.records, wednesday, squats.id, wednesday)).toBe('good');
    const moved = withEdits(missed, move(missed).edits);
    expect(conflictingRun(moved, liftOn(moved))).toBeUndefined();
    expect(offersFor(missed).find(({ session }) => session?.id === squats.id)).toMatchObject({
      actions: [{ to: wednesday }],
    });
  });

  it('are no conflict when the run was skipped or cleared', () => {
    const morning = { ...missed, today: tuesday };
    const skip = setSessionChoice(morning.records, runOn(morning), { relief: 'rest' });
    const trip = { reason: 'away', mode: 'clear', from: tuesday, to: tuesday };
    expect(move(withEdits(morning, [skip])).verdict).toBe('clear');
    expect(move(withAbsence(morning, trip)).verdict).toBe('clear');
  });

  it('are a conflict when the run was done, or is still to do', () => {
    const ran = withEdits(missed, [runLogged(tuesday, {}, runOn(missed, tuesday))]);
    expect(move(ran).verdict).not.toBe('clear');
    expect(move({ ...missed, today: tuesday }).verdict).not.toBe('clear');
  });
});

describe('a long run that was run as asked', () => {
  const sunday = dayIn(9, SUN);
  const start = athleteOn(dayIn(10, MON));
  const capped = withEdits(start, [
    setSessionChoice(start.records, runOn(start, sunday), { capKm: 12 }),
  ]);
  const trip = { reason: 'ill', mode: 'lighten', from: dayIn(9, THU), to: dayIn(9, SAT) };

  it('is not called short, after a cap or in the ramp', () => {
    expect(trainingGap(withPastLogged(capped)).cause).toBe('easedLongRun');
    expect(trainingGap(withPastLogged(withAbsence(start, trip))).cause).toBe('easedLongRun');
  });

  it('is called short when it fell short of the cap too', () => {
    const short = runLogged(sunday, { km: 7 }, runOn(capped, sunday));
    expect(trainingGap(withEdits(withPastLogged(capped), [short])).cause).toBe('shortLongRun');
  });
});
