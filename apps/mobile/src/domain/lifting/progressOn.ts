import type { CivilDate, CycleWeek, Enrollment } from '@rlt/records';

import type { RecordSet } from '../records/recordSet';
import { cutbackWeeks } from '../running/cutbacks';
import { enrollmentOn } from '../schedule/timeline';
import { mondayOf, plusDays } from '../time/civil';
import { cycleWeekOn, firstWeek, OUT_OF_STEP } from './cycle';
import { inCycleWeek } from './cycleProgress';
import type { Gym } from './gym';
import { hasCycle } from './programs';
import { releasedBy, statesIn, type LiftProgress } from './progress';
import { inProgram, isFormat1 } from './switching';

/** The day on which the athlete took up this build's program. */
function programStart(records: RecordSet, enrollment: Enrollment): CivilDate {
  const before = enrollmentOn(records.Enrollment, plusDays(enrollment.startDate, -1));
  return before?.liftProgramId === enrollment.liftProgramId
    ? programStart(records, before)
    : enrollment.startDate;
}

export type ProgressOn = (from: LiftProgress, build: Enrollment, date: CivilDate) => LiftProgress;

/** Makes the function that brings progress to a later day: its program, its week and its holds. */
export function progressOnFor(records: RecordSet, today: CivilDate, gym: Gym): ProgressOn {
  const cutbacks = new Set(cutbackWeeks(records));

  function knownWeek(progress: LiftProgress, build: Enrollment, date: CivilDate): CycleWeek {
    if (progress.cycle) return progress.cycle;
    const isOutOfStep = isFormat1(build) || statesIn(progress).some(({ step }) => step > 0);
    if (!isOutOfStep) return firstWeek(programStart(records, build));
    return { ...firstWeek(today, OUT_OF_STEP), monday: mondayOf(date < today ? date : today) };
  }

  return (from, build, date) => {
    const program = build.liftProgramId;
    const progress = releasedBy(inProgram(from, program, build), date);
    if (!hasCycle(program)) return progress;
    const cycle = cycleWeekOn(knownWeek(progress, build, date), date, cutbacks);
    return inCycleWeek(progress, cycle, program, gym);
  };
}
