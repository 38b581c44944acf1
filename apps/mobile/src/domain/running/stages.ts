import type { Phase } from '@rlt/records';

import type { Load, PlanOutline } from './outline';

/** A week's place in the training, before it has any distances. */
export interface Stage {
  phase: Phase;
  isCutback: boolean;
  /** How far its workouts have progressed, from 0 to 1. */
  progress: number;
  /** A taper week's shares of the peak. */
  taper?: Load;
  /** Its long run ends at race pace. */
  isRehearsal?: boolean;
  /** It adds nothing to the week before it, or to the athlete's own if it comes first. */
  holds?: boolean;
  /** The few days before the first full week of a lead-in or of base training, which are all easy. */
  isOpening?: boolean;
}

/** Three weeks up and one down, which is also the rhythm of 5/3/1. */
export const CYCLE_WEEKS = 4;

/** Base workouts get harder over three cycles, and then start again. */
const baseProgress = (week: number): number => (week % (3 * CYCLE_WEEKS)) / (5 * CYCLE_WEEKS);

export const baseStages = (count: number, startsMidweek: boolean): Stage[] =>
  Array.from({ length: count }, (_, index) => {
    const week = index - (startsMidweek ? 1 : 0);
    return {
      phase: 'base',
      isCutback: week % CYCLE_WEEKS === CYCLE_WEEKS - 1,
      progress: baseProgress(index),
      holds: week < 0,
      isOpening: week < 0,
    };
  });

export interface Timing {
  /** The numbered weeks. */
  weeks: number;
  /** The weeks before them; below zero, the numbered weeks that are already past. */
  leadIn: number;
  /** The plan starts a week early, and its last week before race week comes twice. */
  ahead?: 0 | 1;
  /** How many weeks at the start only hold the athlete's present running. */
  held?: number;
  startsMidweek?: boolean;
  /** The numbered weeks keep the cutbacks that they have with no lead-in. */
  isAsWritten?: boolean;
}

/** None comes before `earliest`, and an extra one breaks up a long first climb. */
function cutbacksOf(climb: number, earliest: number): Set<number> {
  const weeks: number[] = [];
  for (let week = climb - CYCLE_WEEKS; week >= earliest; week -= CYCLE_WEEKS) weeks.unshift(week);
  const [first = 0] = weeks;
  return new Set(earliest && first - 3 >= earliest ? [first - 3, ...weeks] : weeks);
}

const WEEKS_BEFORE_CUTBACK = 2;

/** Every week from the first that is planned to race week. Cutbacks count back from the taper. */
export function raceStages(outline: PlanOutline, timing: Timing): Stage[] {
  const { weeks, ahead = 0, held = 0 } = timing;
  const leadIn = timing.leadIn - ahead;
  const climb = weeks - outline.taper.length;
  const base = Math.floor(climb * 0.4);
  const peak = Math.max(1, Math.round(climb * 0.25));
  const cutbacks = cutbacksOf(
    leadIn + climb,
    timing.leadIn < 0 ? 0 : WEEKS_BEFORE_CUTBACK + Math.min(1, held),
  );
  const written = timing.isAsWritten && cutbacksOf(climb, WEEKS_BEFORE_CUTBACK);

  function phaseOf(week: number): Phase {
    if (week < 0) return 'leadIn';
    if (week >= climb) return 'taper';
    return week < base ? 'base' : week < climb - peak ? 'build' : 'peak';
  }

  function stageOf(week: number): Stage {
    const index = week + leadIn;
    return {
      phase: phaseOf(week),
      isCutback: written && week >= 0 ? written.has(week) : cutbacks.has(index),
      progress: week < 0 ? baseProgress(index) : Math.min(1, (week + 0.5) / (climb - 0.5)),
      taper: outline.taper[week - climb],
      isRehearsal: outline.rehearsals?.includes(climb - week),
      holds: index < held,
      isOpening: index === 0 && timing.leadIn > 0 && timing.startsMidweek,
    };
  }

  return [
    ...Array.from({ length: weeks - 1 + leadIn }, (_, index) => stageOf(index - leadIn)),
    ...(ahead ? [{ ...stageOf(weeks - 2), holds: true }] : []),
    stageOf(weeks - 1),
  ];
}
