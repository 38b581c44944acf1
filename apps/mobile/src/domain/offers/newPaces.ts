import type { RunDetail, RunLog } from '@rlt/records';

import type { DayContext } from '../day/types';
import { applyEdits, type Saved } from '../records/recordSet';
import { changePaces, fitnessEvents } from '../running/fitness';
import { averagePace, fastStepsOf } from '../running/mainSet';
import { pacesOn, type PaceRange, type Paces } from '../running/paces';
import { stepZone } from '../running/runs';
import { checkPace, isCutShort, pacesSetFor, type PaceCheck } from '../running/runVerdict';
import { vdotAtPace } from '../running/vdot';
import { median } from '../running/weeklyDistance';
import { calendarOf, logsOf } from '../schedule/timeline';
import { byDate, plusDays } from '../time/civil';
import type { OfferOf } from './types';

const IN_A_ROW = 3;
/** The three lie among this many, of which the others said nothing. */
const MOST_WORKOUTS = 5;
const LOOKBACK_DAYS = 56;
/** The last of the workouts is at most this old. */
const FRESH_DAYS = 10;
/** Paces move by half of what the workouts showed, within these shares. */
const STEP = { min: 0.01, max: 0.03 };
const THRESHOLD_SHARE = 0.88;
const EFFORT = { easy: 4, working: 6, allOut: 9, most: 10 };

export interface WorkoutEvidence {
  log: Saved<RunLog>;
  /** Null for a workout that was cut short. */
  check: PaceCheck | null;
  felt: 'easier' | 'asPlanned' | 'harder';
}

export type NewPacesOffer = OfferOf<'newPaces'> & {
  direction: 'easier' | 'harder';
  workouts: WorkoutEvidence[];
  before: Paces;
  after: Paces;
};

/** A log with the run that its day asked for. */
interface LoggedSession {
  run: RunDetail;
  log: Saved<RunLog>;
}

/** Race pace follows the target, and a club night goes at the club's pace: neither tests the zones. */
function testsFitness({ run, log }: LoggedSession): boolean {
  const steps = fastStepsOf(run);
  const isEased = log.adjustment === 'eased' || !!log.reliefs?.length;
  const isPrescribed = !run.fixed && !run.timeTrial && !log.race && !isEased;
  const isRacePace = steps.some((step) => step.kind !== 'runWalk' && step.racePace);
  return isPrescribed && !isRacePace && steps.some((step) => stepZone(step) > 3);
}

/** Fast at full effort was a race, and slow at little effort was a choice. Neither shows fitness. */
function feltOf(check: PaceCheck | null, { run, log }: LoggedSession): WorkoutEvidence['felt'] {
  const { effort } = log.run;
  const isAllOut = effort !== undefined && effort >= EFFORT.allOut;
  if (!check) return isAllOut ? 'harder' : 'asPlanned';
  if (check.side === 'faster') return isAllOut ? 'asPlanned' : 'easier';
  if (check.side === 'slower')
    return (effort ?? Infinity) >= EFFORT.working ? 'harder' : 'asPlanned';
  // Intervals at the right pace are meant to feel nearly all out.
  const tooHard = run.zone === 5 ? EFFORT.most : EFFORT.allOut;
  if ((effort ?? 0) >= tooHard && check.pace >= check.asked) return 'harder';
  const isKnownPace = check.basis === 'mainSet';
  return isKnownPace && effort !== undefined && effort <= EFFORT.easy ? 'easier' : 'asPlanned';
}

/**
 * Someone who pushes their easy runs pushes their warm-ups, which says nothing of their main set.
 * Fast easy runs that also felt easy do show fitness.
 */
function ownEasyPaces(sessions: readonly LoggedSession[], { zones }: Paces): PaceRange {
  const easy = sessions.flatMap(({ run, log }) =>
    run.type === 'easy' && log.run.km > 0 ? log.run : [],
  );
  if (easy.length === 0) return zones[2];
  const own = median(easy.map(averagePace));
  const isPushed = median(easy.map(({ effort }) => effort ?? EFFORT.working)) > EFFORT.easy;
  return {
    fast: Math.min(zones[2].fast, isPushed ? own : Infinity),
    slow: Math.max(zones[2].slow, own),
  };
}

/** The workouts since the paces last changed, oldest first. */
function recentWorkouts({ records, today }: DayContext): WorkoutEvidence[] {
  const last = fitnessEvents(records).at(-1);
  const counted = last && 'vdot' in last ? last.logIds : [];
  const since = plusDays(today, -LOOKBACK_DAYS);
  const planned = new Map(calendarOf(records).map((session) => [session.id, session]));
  const sessions = logsOf(records)
    .filter((log) => !counted.includes(log.id))
    .filter(({ date }) => date >= since && date >= (last?.date ?? '') && date <= today)
    .sort(byDate)
    .flatMap((log) => {
      const session = planned.get(log.plannedSessionId ?? '');
      return log.kind === 'run' && session?.kind === 'run'
        ? { log, run: log.asked ?? session.detail }
        : [];
    });

  return sessions
    .filter(testsFitness)
    .slice(-MOST_WORKOUTS)
    .flatMap((session) => {
      const { log, run } = session;
      const paces = pacesSetFor(records, log);
      if (!paces) return [];
      const check = isCutShort(log.run.km, run)
        ? null
        : checkPace(log, run, paces, ownEasyPaces(sessions, paces));
      const felt = feltOf(check, session);
      // The jogs hide the pace of repeats, so an ordinary average does not break a row either.
      const hasJogs = fastStepsOf(run).some(({ kind }) => kind === 'repeats');
      const wasOnPace = check?.side === 'onPace' && !(check.basis === 'wholeRun' && hasJogs);
      const isUnknown = felt === 'asPlanned' && !wasOnPace;
      return isUnknown ? [] : { log, check, felt };
    });
}

/** New paces, one small step at a time, after three workouts in a row that tell the same story. */
export function newPacesOffers(context: DayContext): NewPacesOffer[] {
  const { records, today } = context;
  const before = pacesOn(records, today);
  const workouts = before ? recentWorkouts(context).slice(-IN_A_ROW) : [];
  const last = workouts[IN_A_ROW - 1];
  if (!before || !last || last.felt === 'asPlanned') return [];
  const isFresh = last.log.date >= plusDays(today, -FRESH_DAYS);
  if (!isFresh || workouts.some(({ felt }) => felt !== last.felt)) return [];

  const shown = median(
    workouts.map(({ check }) => (check ? Math.abs(check.pace / check.asked - 1) : 0)),
  );
  const step = Math.min(STEP.max, Math.max(STEP.min, shown / 2));
  const threshold = before.zones[4].fast * (last.felt === 'easier' ? 1 - step : 1 + step);
  const logIds = workouts.map(({ log }) => log.id);
  const edits = [
    changePaces({ date: today, vdot: vdotAtPace(threshold, THRESHOLD_SHARE), logIds }),
  ];
  return [
    {
      kind: 'newPaces',
      key: `newPaces ${last.felt}`,
      quietDays: 21,
      actions: [{ kind: 'changePaces', edits }],
      direction: last.felt,
      workouts,
      before,
      after: pacesOn(applyEdits(records, edits), today)!,
    },
  ];
}
