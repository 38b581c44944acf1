import { derivedId } from '@rlt/records';

import { offerText } from '@/i18n/phrases/offerTexts';

import {
  athleteOn,
  dayIn,
  liftOn,
  MON,
  runLogged,
  SUN,
  THU,
  TUE,
  WED,
  withPastLogged,
  withRecovery,
} from '../day/testing/scenes';
import { liftLogEdit, startLift, withSet } from '../logging/liftLog';
import { offersFor } from './offers';
import { withEdits } from './preview';

const kindsOf = (context) => offersFor(context).map(({ kind }) => kind);
const shown = (context) => offersFor(context, 1).map(({ kind }) => kind);

function leftOpenOn(date, today) {
  const context = withPastLogged(athleteOn(today), [date]);
  const lift = liftOn(context, date);
  const log = startLift(context.records, lift, { id: derivedId('SessionLog', lift.id), date });
  const set = { exercise: 'press', index: 0, reps: 5, kg: 20 };
  return withEdits(context, [liftLogEdit(withSet(log, set))]);
}

it('saves a red day’s workout before it asks about a lift that was left open', () => {
  const context = leftOpenOn(dayIn(1, MON), dayIn(1, TUE));
  expect(shown(context)).toEqual(['unfinishedLift']);
  expect(kindsOf(withRecovery('red', context))).toEqual(['keyRunEased', 'unfinishedLift']);
});

it('names the lift that was left open', () => {
  const context = leftOpenOn(dayIn(1, MON), dayIn(1, TUE));
  const { title } = offerText(offersFor(context)[0], context.today, { weight: 'kg' });
  expect(title).toBe('Monday’s lift is still open: Press');
});

it('offers lighter loads after a layoff first, but only on a day with a lift', () => {
  const trained = withPastLogged(athleteOn(dayIn(3, MON)));
  const [liftDay, runDay] = [TUE, THU].map((day) => ({ ...trained, today: dayIn(7, day) }));
  expect(shown(liftDay)).toEqual(['layoff']);
  expect(kindsOf(runDay)).toContain('layoff');
  expect(shown(runDay)).toEqual(['noRunsLogged']);
});

it('asks about today’s long run before what can be answered later', () => {
  const context = withPastLogged(athleteOn(dayIn(7, SUN)), [dayIn(5, SUN), dayIn(6, SUN)]);
  const raced = runLogged(dayIn(7, WED), { km: 5, durationSec: 1300, effort: 9 });
  expect(kindsOf(withEdits(context, [raced]))).toEqual(['cap', 'wasItARace', 'refit']);
});
