import { derivedId, type CivilDate, type Race, type RaceResult, type RunLog } from '@rlt/records';

import { putRecord, type Edit, type RecordSet, type Saved } from '../records/recordSet';
import { isRace } from '../schedule/sessionSpec';
import { calendarOf, countedLog, raceOf } from '../schedule/timeline';
import { isWithin, plusDays } from '../time/civil';
import { RACE_KM, raceOfLength } from './runs';
import { isFinishTime } from './targetTime';

/** One result a day, so that entering it again corrects it. */
export const typedResultEdit = (result: RaceResult): Edit =>
  putRecord('RaceResult', { ...result, id: derivedId('RaceResult', result.date) });

/** The result for the race's day and distance, however it was entered. */
export const resultOfRace = (records: RecordSet, race: Race): Saved<RaceResult> | undefined =>
  records.RaceResult.find(({ date, km }) => date === race.date && km === RACE_KM[race.distance]);

const raceSessionOn = (records: RecordSet, date: CivilDate): { id: string } | undefined =>
  calendarOf(records).find((session) => isRace(session) && session.date === date);

function raceLog(records: RecordSet, race: Race): Saved<RunLog> | undefined {
  const log = countedLog(records, raceSessionOn(records, race.date)?.id);
  return log?.kind === 'run' ? log : undefined;
}

/** The time in the race's run log, if it has one. */
export const loggedRaceSec = (records: RecordSet, race: Race): number | undefined =>
  raceLog(records, race)?.run.durationSec;

/** The race is behind the athlete: it is past, or it is today's and has a result or a log. */
export const hasRaced = (records: RecordSet, race: Race, today: CivilDate): boolean =>
  race.date < today ||
  (race.date === today && !!(resultOfRace(records, race) ?? loggedRaceSec(records, race)));

/** A watch measures a course a little long or short; further off than this is another run. */
const COURSE_SHARE = 0.05;

/** A result that had the same time as the race's run log follows a correction of that log. */
export function resultAfterEdit(records: RecordSet, before: RunLog, { run }: RunLog): Edit[] {
  const result = records.RaceResult.find(
    ({ date, timeSec }) => date === before.date && timeSec === before.run.durationSec,
  );
  const distance = result && raceOfLength(result.km);
  if (!result || !distance) return [];
  const timeSec = run.durationSec;
  const isFinish =
    Math.abs(run.km / result.km - 1) <= COURSE_SHARE && isFinishTime(timeSec, distance);
  return isFinish && timeSec !== result.timeSec
    ? [putRecord('RaceResult', { ...result, timeSec })]
    : [];
}

const RACE_EFFORT = 9;

/**
 * Saves the goal race's result, and logs the run unless the athlete already has. A log that had the
 * old result's time takes the new one.
 */
export function finishRace(records: RecordSet, race: Saved<Race>, timeSec: number): Edit[] {
  const { date, id: raceId } = race;
  const km = RACE_KM[race.distance];
  const result = typedResultEdit({ date, km, timeSec, raceId });

  const log = raceLog(records, race);
  if (log) {
    const follows = log.run.durationSec === resultOfRace(records, race)?.timeSec;
    const run = { ...log.run, durationSec: timeSec };
    return follows ? [result, putRecord('SessionLog', { ...log, run })] : [result];
  }
  const session = raceSessionOn(records, date);
  if (!session) return [result];
  return [
    result,
    putRecord('SessionLog', {
      id: derivedId('SessionLog', 'result', raceId),
      plannedSessionId: session.id,
      date,
      kind: 'run',
      source: 'manual',
      run: { km, durationSec: timeSec, effort: RACE_EFFORT },
    }),
  ];
}

const DAYS_TO_ASK = 14;

/** The race of the last two weeks, which is still known once the next one has been chosen. */
export function recentRace(records: RecordSet, today: CivilDate): Saved<Race> | undefined {
  const span = { from: plusDays(today, -DAYS_TO_ASK), to: today };
  const session = calendarOf(records).findLast((one) => isRace(one) && isWithin(one.date, span));
  const enrollment = records.Enrollment.find(({ id }) => id === session?.enrollmentId);
  return raceOf(records, enrollment);
}
