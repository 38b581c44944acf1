import { LIMITS, RACE_DISTANCES, within } from '@rlt/records';
import { z } from 'zod';

import { predictFinish, type Prediction } from '@/domain/running/prediction';
import { RACE_KM } from '@/domain/running/runs';
import { isPlausibleResult } from '@/domain/running/targetTime';

import { InputProblem } from './output';
import { answerEachLine, readRequest } from './requests';

const resultSchema = z
  .object({ km: z.number().min(1).max(100), timeSec: z.number().positive() })
  .refine(isPlausibleResult, 'That is faster than a record or slower than a walk.');

const requestSchema = z.object({
  distance: z.enum(RACE_DISTANCES),
  weeklyKm: within(LIMITS.runKm),
  results: z.array(resultSchema).min(1, 'Give at least one result.').max(100),
});

type Answer = Prediction | { error: string };

const answerOf = (request: z.infer<typeof requestSchema> | { error: string }): Answer =>
  'error' in request
    ? request
    : predictFinish(RACE_KM[request.distance], request.results, request.weeklyKm);

export const answerTo = (line: string): Answer => answerOf(readRequest(requestSchema, line));

export async function inspect(args: string[]): Promise<void> {
  if (args.length > 0) throw new InputProblem('Usage: inspect predict < requests.jsonl');
  await answerEachLine(requestSchema, answerOf);
}
