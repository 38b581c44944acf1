import { derivedId, type CivilDate, type PlannedSession } from '@rlt/records';

import { deleteRecord, putRecord, type Edit, type RecordSet } from '../records/recordSet';
import { currentEnrollment } from '../schedule/timeline';
import { datesIn, plusDays, type DateSpan } from '../time/civil';
import { trainingDayOn } from './day';
import type { DayContext, DaySession, TrainingDay } from './types';

/** With its 14 days of baseline, the oldest of these days is still in the record set. */
const DAYS_BACK = 60;
const DAYS_AHEAD = 6;

/** A stored copy of a value that `trainingDayOn` computes. */
export interface DerivedRecord {
  /** Stays the same from one run to the next. */
  id: string;
  /** What it should hold, as text that can be compared. */
  value: string;
  /** Null when it holds that already. */
  edit: Edit | null;
}

function derivedRecord<Fields extends object>(
  id: string,
  wanted: Fields,
  stored: Partial<Fields> | undefined,
  write: () => Edit,
): DerivedRecord {
  const fields = Object.keys(wanted) as (keyof Fields)[];
  const inStep = fields.every((field) => stored?.[field] === wanted[field]);
  return { id, value: JSON.stringify(wanted), edit: inStep ? null : write() };
}

const byDay = <Dated extends { date: CivilDate }>(records: readonly Dated[]) =>
  new Map(records.map((record) => [record.date, record]));

function derivedScores(days: TrainingDay[], stored: RecordSet): DerivedRecord[] {
  const scores = byDay(stored.RecoveryScore);
  return days.flatMap(({ date, recovery }) => {
    const old = scores.get(date);
    const key = `score ${date}`;
    if (recovery?.state === 'building' && old) {
      return { id: key, value: '', edit: deleteRecord('RecoveryScore', old.id) };
    }
    if (recovery?.state !== 'scored') return [];
    const { score, band, inputsUsed } = recovery;
    const wanted = { date, score, band, inputsUsed };
    return derivedRecord(key, wanted, old, () =>
      putRecord('RecoveryScore', { ...old, ...wanted, id: derivedId('RecoveryScore', date) }),
    );
  });
}

/** A past day keeps the target that it had, whatever the athlete weighs now. */
function derivedNutrition(
  days: TrainingDay[],
  stored: RecordSet,
  context: DayContext,
): DerivedRecord[] {
  const targets = byDay(stored.NutritionTarget);
  return days.flatMap(({ date, nutrition, recovery, sessions }) => {
    if (!nutrition || date < context.today) return [];
    const old = targets.get(date);
    const mayBeAdjusted = recovery?.state === 'denied' && sessions.some(({ log }) => !log);
    if (old && mayBeAdjusted && stored.RecoveryScore.some((score) => score.date === date))
      return [];
    return derivedRecord(`nutrition ${date}`, nutrition, old, () =>
      putRecord('NutritionTarget', {
        ...old,
        ...nutrition,
        id: derivedId('NutritionTarget', date),
      }),
    );
  });
}

function statusOf({ status, planned }: DaySession): PlannedSession['status'] {
  if (status === 'done' || status === 'skipped') return status;
  return planned.movedFrom ? 'moved' : 'planned';
}

function derivedSessions(days: TrainingDay[], stored: RecordSet): DerivedRecord[] {
  const records = new Map(stored.PlannedSession.map((session) => [session.id, session]));
  return days.flatMap(({ sessions, recovery }) =>
    sessions.flatMap((session) => {
      const old = records.get(session.id);
      if (!old) return [];
      const cannotTell = recovery?.state === 'denied' && !session.log;
      const wanted = {
        status: statusOf(session),
        ...(!cannotTell && { adjustment: session.adjustment }),
      };
      return derivedRecord(old.id, wanted, old, () =>
        putRecord('PlannedSession', { ...old, ...wanted }),
      );
    }),
  );
}

/** Two phones that both rebuilt each left their own build active. */
function enrollmentMirrors(stored: RecordSet, today: CivilDate): DerivedRecord[] {
  const current = currentEnrollment(stored, today);
  return stored.Enrollment.map((old) => {
    const wanted = { status: old === current ? ('active' as const) : ('ended' as const) };
    return derivedRecord(old.id, wanted, old, () => putRecord('Enrollment', { ...old, ...wanted }));
  });
}

/** During a lift every set is a change, and none of them touches another day. */
function spanToDerive(context: DayContext): DateSpan {
  const { today } = context;
  return trainingDayOn(context, today).sessions.some(({ status }) => status === 'started')
    ? { from: today, to: today }
    : { from: plusDays(today, -DAYS_BACK), to: plusDays(today, DAYS_AHEAD) };
}

/**
 * The records that copy what `trainingDayOn` returns, each with the edit that updates it. A
 * phone that is denied health access has no score, so it leaves alone whatever follows from one.
 */
export function derivedRecordsOf(
  context: DayContext,
  stored: RecordSet = context.records,
): DerivedRecord[] {
  const days = datesIn(spanToDerive(context)).map((date) => trainingDayOn(context, date));
  return [
    ...derivedScores(days, stored),
    ...derivedNutrition(days, stored, context),
    ...derivedSessions(days, stored),
    ...enrollmentMirrors(stored, context.today),
  ];
}
