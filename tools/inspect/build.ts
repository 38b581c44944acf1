import {
  civilDate,
  derivedId,
  liftProgramId,
  LIMITS,
  MAIN_LIFTS,
  RACE_DISTANCES,
  weekday,
  within,
  type PlannedSession,
  type RunDetail,
} from '@rlt/records';
import { z } from 'zod';

import { runPlanById } from '@/data/runPlans';
import { enroll } from '@/domain/builder/enroll';
import { applyEdits, EMPTY_RECORDS } from '@/domain/records/recordSet';
import { gymOf } from '@/domain/lifting/gym';
import { startingMaxes } from '@/domain/lifting/maxes';
import { prescribeLifts } from '@/domain/lifting/prescribe';
import { calendarOf } from '@/domain/schedule/timeline';
import { buildProblemText, buildWarningText } from '@/i18n/phrases/calendar';
import { shortfallText } from '@/i18n/phrases/planFit';

import { equipmentField, plateWarnings, recordsOwning } from './equipment';
import { liftingFields, liftLine, liftPreferences, type LiftLine } from './lifting';
import { InputProblem } from './output';
import { answerEachLine, readRequest } from './requests';
import { ownWeekFields, withOwnWeekFields } from './ownWeek';
import { runnerChoices, runnerFields } from './runner';

const requestSchema = z.object({
  today: civilDate.regex(/^(19|2\d)/, 'Expected a year from 1900 to 2999'),
  race: z.object({ distance: z.enum(RACE_DISTANCES), date: civilDate }).nullable(),
  runPlanId: z
    .string()
    .refine(runPlanById, 'No plan has this id. "inspect plans" lists them.')
    .nullish(),
  ...runnerFields,
  liftProgram: liftProgramId,
  ...liftingFields,
  oneRepMaxKg: z.record(z.enum(MAIN_LIFTS), within(LIMITS.loadKg)),
  longRunDay: weekday.nullish(),
  daysOff: z.array(weekday).nullish(),
  liftsPerWeek: z.int().nullish(),
  ...ownWeekFields,
  ...equipmentField,
});

type Request = z.infer<typeof requestSchema>;

export type Answer =
  | { error: string }
  | {
      sessions: (Omit<PlannedSession, 'detail'> & { detail: RunDetail | LiftLine })[];
      warnings: { date: string; message: string }[];
    };

/** Signs up a new athlete as the app does, and gives their calendar. */
function answerOf(request: Request | { error: string }): Answer {
  if ('error' in request) return request;
  const { today, race, liftProgram, longRunDay, daysOff, liftsPerWeek } = request;
  const choices = runnerChoices(
    request,
    withOwnWeekFields(request, {
      longRunDay: longRunDay ?? undefined,
      daysOff: [...new Set(daysOff)].sort(),
      liftsPerWeek: liftsPerWeek ?? undefined,
      ...liftPreferences(request),
    }),
  );
  const outcome = enroll(EMPTY_RECORDS, {
    today,
    builtAt: `${today}T12:00:00.000Z`,
    race: race ? { ...race, id: derivedId('Race', race.distance, race.date) } : undefined,
    liftProgram,
    ...choices,
  });
  if (!outcome.ok) return { error: buildProblemText(outcome.problem) };

  const owner = recordsOwning(request.equipment);
  const maxes = startingMaxes(liftProgram, request.oneRepMaxKg, today, 'kg', gymOf(owner));
  const records = applyEdits(owner, [...maxes, ...outcome.edits]);
  const lifts = prescribeLifts(records, today);
  return {
    sessions: calendarOf(records).map((session) =>
      session.kind === 'lift'
        ? {
            ...session,
            detail: liftLine(session, lifts.get(session.id)!),
          }
        : session,
    ),
    warnings: [
      ...outcome.warnings.map((one) => ({ date: one.date, message: buildWarningText(one) })),
      ...plateWarnings(records, lifts),
      ...outcome.shortfalls.map((one) => ({ date: today, message: shortfallText(one, 'km') })),
    ],
  };
}

export const answerTo = (line: string): Answer => answerOf(readRequest(requestSchema, line));

export async function inspect(args: string[]): Promise<void> {
  if (args.length > 0) throw new InputProblem('Usage: inspect build < requests.jsonl');
  await answerEachLine(requestSchema, answerOf);
}
