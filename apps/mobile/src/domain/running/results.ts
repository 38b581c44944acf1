import {
  derivedId,
  RACE_DISTANCES,
  type CivilDate,
  type Race,
  type RaceResult,
  type RunLog,
} from '@rlt/records';

import { put, type Edit, type Journal, type Saved } from '../journal/journal';
import { calendarOf } from '../schedule/timeline';
import { RACE_KM } from './runs';
import { FINISH_SEC } from './target';

/** One result a day, so that entering it again corrects it. */
export const typedResultEdit = (result: RaceResult): Edit =>
  put('RaceResult', { ...result, id: derivedId('RaceResult', result.date) });

/** Whatever was run on that day over the race's distance, however it was entered. */
export const resultOfRace = (journal: Journal, race: Race): Saved<RaceResult> | undefined =>
  journal.RaceResult.find(({ date, km }) => date === race.date && km === RACE_KM[race.distance]);

const raceSessionOn = (journal: Journal, date: CivilDate): { id: string } | undefined =>
  calendarOf(journal).find(
    (session) => session.kind === 'run' && session.detail.type === 'race' && session.date === date,
  );

/** The time in the race's run log, if it has one. */
export function loggedRaceSec(journal: Journal, race: Race): number | undefined {
  const id = raceSessionOn(journal, race.date)?.id;
  const log = id && journal.SessionLog.find((one) => one.plannedSessionId === id);
  return log && log.kind === 'run' ? log.run.durationSec : undefined;
}

/** The race is behind the athlete: it is past, or it is today's and has a result or a log. */
export const hasRaced = (journal: Journal, race: Race, today: CivilDate): boolean =>
  race.date < today ||
  (race.date === today && !!(resultOfRace(journal, race) ?? loggedRaceSec(journal, race)));

/** A watch measures a course a little long or short; further off than this is another run. */
const COURSE_SHARE = 0.05;

/** A result that had the same time as the race's run log follows a correction of that log. */
export function resultAfterEdit(journal: Journal, before: RunLog, { run }: RunLog): Edit[] {
  const result = journal.RaceResult.find(
    ({ date, timeSec }) => date === before.date && timeSec === before.run.durationSec,
  );
  const distance = RACE_DISTANCES.find((one) => RACE_KM[one] === result?.km);
  if (!result || !distance) return [];
  const { min, max } = FINISH_SEC[distance];
  const timeSec = run.durationSec;
  const isFinish =
    Math.abs(run.km / result.km - 1) <= COURSE_SHARE && timeSec >= min && timeSec <= max;
  return isFinish && timeSec !== result.timeSec ? [put('RaceResult', { ...result, timeSec })] : [];
}

const RACE_EFFORT = 9;

/** Saves the goal race's result, and logs the run unless the athlete already has. */
export function finishRace(journal: Journal, race: Saved<Race>, timeSec: number): Edit[] {
  const { date, id: raceId } = race;
  const km = RACE_KM[race.distance];
  const result = typedResultEdit({ date, km, timeSec, raceId });

  const session = raceSessionOn(journal, date);
  const id = derivedId('SessionLog', 'result', raceId);
  const loggedByHand = journal.SessionLog.some(
    (log) => log.plannedSessionId === session?.id && log.id !== id,
  );
  if (!session || loggedByHand) return [result];
  const run = { km, durationSec: timeSec, effort: RACE_EFFORT };
  return [
    result,
    put('SessionLog', {
      id,
      plannedSessionId: session.id,
      date,
      kind: 'run',
      source: 'manual',
      run,
    }),
  ];
}
