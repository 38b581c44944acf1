import { trainingDayOn } from '../day/day';
import { dayStateOf } from '../day/state';
import { athleteOn, dayIn, runLogged, runOn, SUN } from '../day/testing/scenes';
import { applyEdits, deleteRecord, putRecord } from '../records/recordSet';
import { withResultCopies } from './resultCopies';
import {
  addResult,
  endWithoutResult,
  finishRace,
  hasRaced,
  removeResult,
  resultOfRace,
  resultsOf,
} from './results';
import { RACE_KM } from './runs';

const context = athleteOn(dayIn(18, SUN));
const start = { ...context.records, RaceResult: [] };
const [race] = start.Race;
const save = (records, edits) => applyEdits(records, withResultCopies(records, edits));
const timesOf = (records) => resultsOf(records).map(({ timeSec }) => timeSec);
const finished = save(start, finishRace(start, race, 13_785));
const [log] = finished.SessionLog;
const withoutOldLogs = (records) => ({ ...records, SessionLog: [] });

describe('a finish time', () => {
  it('is the time of the race’s log, however it is corrected', () => {
    const retyped = save(finished, finishRace(finished, race, 13_700));
    expect(retyped.SessionLog).toMatchObject([{ run: { durationSec: 13_700 } }]);
    const edited = save(retyped, [
      putRecord('SessionLog', { ...log, run: { ...log.run, durationSec: 13_600 } }),
    ]);
    expect([timesOf(edited), timesOf(withoutOldLogs(edited))]).toEqual([[13_600], [13_600]]);
  });

  it('keeps the rest of a log that came first', () => {
    const run = { km: 42.6, durationSec: 13_800, avgHr: 162, effort: 10 };
    const logged = save(start, [runLogged(race.date, run, runOn(context))]);
    expect(resultOfRace(logged, race)).toBeUndefined();
    expect(save(logged, finishRace(logged, race, 13_785)).SessionLog).toMatchObject([
      { run: { ...run, durationSec: 13_785 }, race: { km: RACE_KM.M } },
    ]);
  });

  it('goes with its log', () => {
    expect(save(finished, [deleteRecord('SessionLog', log.id)]).RaceResult).toEqual([]);
  });

  it('can be removed while the run stays', () => {
    const removed = save(finished, removeResult(finished, resultOfRace(finished, race)));
    expect([timesOf(removed), removed.SessionLog.length]).toEqual([[], 1]);
  });

  it('is not replaced by another result of that day', () => {
    const both = save(finished, addResult(finished, { date: race.date, km: 5, timeSec: 1500 }));
    expect(timesOf(both)).toEqual([1500, 13_785]);
  });
});

describe('a finish time of format 1, kept beside its log', () => {
  const result = { id: 'old', date: race.date, km: RACE_KM.M, timeSec: 13_770, raceId: race.id };
  const old = { ...finished, RaceResult: [result], SessionLog: [{ ...log, race: undefined }] };

  it('is read as it was', () => expect(timesOf(old)).toEqual([13_770]));

  it('moves into the log when it is corrected', () => {
    const corrected = save(old, finishRace(old, race, 13_700));
    expect(corrected.RaceResult).toMatchObject([{ logId: log.id, timeSec: 13_700 }]);
  });

  it('goes with its log', () => {
    expect(timesOf(save(old, [deleteRecord('SessionLog', log.id)]))).toEqual([]);
  });
});

it('keeps on the race that it was not finished, until a time is entered', () => {
  const ended = save(finished, endWithoutResult(finished, race, 'notFinished'));
  expect([ended.Race[0].outcome, timesOf(ended)]).toEqual(['notFinished', []]);
  expect(hasRaced(start, { ...race, outcome: 'notStarted' }, race.date)).toBe(true);
  expect(save(ended, finishRace(ended, ended.Race[0], 14_000)).Race[0].outcome).toBeUndefined();
});

it('does not congratulate a race that was abandoned', () => {
  const stateAfter = (km) => {
    const records = save(start, [runLogged(race.date, { km }, runOn(context))]);
    return dayStateOf(records, trainingDayOn({ ...context, records }, race.date));
  };
  expect([12, 42.4].map(stateAfter)).toEqual(['raceUnfinished', 'raced']);
});
