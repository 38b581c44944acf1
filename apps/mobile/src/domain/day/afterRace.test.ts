import { sessionLogSchema } from '@rlt/records';

import { deleteRecord, putRecord } from '../records/recordSet';
import { withEdits } from '../offers/preview';
import { proposeMove } from '../schedule/moves';
import { trainingDayOn } from './day';
import { worksLegs } from './liftSets';
import {
  athleteOn,
  dayIn,
  doneAsAsked,
  FRI,
  liftOn,
  MON,
  runOn,
  SAT,
  SUN,
  TUE,
  withRecovery,
} from './testing/scenes';

const athlete = athleteOn(dayIn(4, TUE));
const raced = (km, date = dayIn(3, SUN), context = athlete) =>
  withEdits(context, [
    putRecord('SessionLog', {
      id: 'race',
      date,
      kind: 'run',
      source: 'manual',
      run: { km, durationSec: km * 280 },
      race: { km },
    }),
  ]);

test('two days after a half that nobody planned, the run is easy and the squats are gone', () => {
  expect(runOn(athlete).planned.isHard && liftOn(athlete).planned.lowerBody).toBe(true);
  const after = withRecovery('green', raced(21.0975));
  expect(runOn(after)).toMatchObject({ run: { type: 'easy' }, reliefs: ['raced'] });
  expect(liftOn(after).sets.filter(({ exercise }) => worksLegs(exercise))).toEqual([]);
  expect(liftOn(after).sets.map(({ exercise }) => exercise)).toContain('bench');
  expect(liftOn(after).adjustment).toBe('none');
});

test('a lift with nothing else in it is cleared, until the days are over', () => {
  expect(liftOn(raced(21.0975), dayIn(4, FRI)).cleared).toBe('raced');
  expect(liftOn(raced(10), dayIn(4, FRI)).cleared).toBeUndefined();
  expect(runOn(raced(21.0975), dayIn(4, SUN)).run.type).toBe('long');
});

test.each([
  [5, dayIn(3, SAT), false],
  [5, dayIn(3, SUN), true],
  [10, dayIn(3, FRI), false],
  [10, dayIn(3, SAT), true],
  [42.195, dayIn(3, TUE), true],
  [42.195, dayIn(3, MON), false],
])('a %d km race on %s eases the Tuesday after: %s', (km, date, eases) => {
  expect(runOn(raced(km, date)).run.type === 'easy').toBe(eases);
});

test('deleting the log gives the day back', () => {
  const undone = withEdits(raced(10), [deleteRecord('SessionLog', 'race')]);
  expect(trainingDayOn(undone, athlete.today)).toEqual(trainingDayOn(athlete, athlete.today));
});

test('what is logged on such a day is a valid record, and keeps what was asked', () => {
  const after = raced(21.0975);
  const logs = trainingDayOn(after, after.today).sessions.map((one) => doneAsAsked(after, one));
  for (const { data } of logs) sessionLogSchema.parse(data);
  expect(liftOn(withEdits(after, logs)).sets.some(({ exercise }) => worksLegs(exercise))).toBe(
    false,
  );
});

test('no key run moves into those days', () => {
  const { records, today } = raced(21.0975);
  const { id } = runOn(athlete, dayIn(4, SUN));
  expect(proposeMove(records, today, id, dayIn(4, FRI))).toMatchObject({ reason: 'nearTuneUp' });
});
