import { applyEdits, deleteRecord, EMPTY_RECORDS, putRecord } from '../records/recordSet';
import { invertEdits } from '../records/testing/invertEdits';
import { calendarOf, currentEnrollment } from './timeline';

const enrollment = (id, startDate, builtAt) => putRecord('Enrollment', { id, startDate, builtAt });
const run = (id, enrollmentId, date) =>
  putRecord('PlannedSession', { id, enrollmentId, date, kind: 'run' });
const idsOf = (records) => calendarOf(records).map(({ id, date }) => `${id} ${date}`);

const first = applyEdits(EMPTY_RECORDS, [
  enrollment('first', '2027-01-04', '2027-01-04T08:00:00Z'),
  run('past', 'first', '2027-01-05'),
  run('replaced', 'first', '2027-01-12'),
]);

test('two phones that both rebuild are left with one calendar, and the past', () => {
  const a = [run('a', 'A', '2027-01-12'), enrollment('A', '2027-01-10', '2027-01-10T08:00:00Z')];
  const b = [run('b', 'B', '2027-01-13'), enrollment('B', '2027-01-10', '2027-01-10T09:00:00Z')];
  for (const edits of [a.concat(b), b.concat(a)]) {
    const records = applyEdits(first, edits);
    expect(idsOf(records)).toEqual(['past 2027-01-05', 'b 2027-01-13']);
    expect(currentEnrollment(records).id).toBe('B');
  }
});

test('a logged session stays on the day of its log, whatever a stale move says', () => {
  const records = applyEdits(first, [
    putRecord('SessionLog', { id: 'log', plannedSessionId: 'past', date: '2027-01-05' }),
    run('past', 'first', '2027-01-07'),
  ]);
  expect(idsOf(records)).toContain('past 2027-01-05');
});

test('inverted edits restore the calendar', () => {
  const edits = [deleteRecord('PlannedSession', 'past'), run('new', 'first', '2027-01-06')];
  const undone = applyEdits(applyEdits(first, edits), invertEdits(first, edits));
  expect(idsOf(undone)).toEqual(idsOf(first));
});
