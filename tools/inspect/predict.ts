import { createInterface } from 'node:readline';

import { LIMITS, RACE_DISTANCES, within } from '@rlt/records';
import { z } from 'zod';

import { predictFinish, type Prediction } from '@/domain/running/prediction';
import { RACE_KM } from '@/domain/running/runs';
import { isPlausibleResult } from '@/domain/running/targetTime';

import { InputProblem, printLine } from './output';

const resultSchema = z
  .object({ km: z.number().min(1).max(100), timeSec: z.number().positive() })
  .refine(isPlausibleResult, 'That is faster than a record or slower than a walk.');

const requestSchema = z.object({
  distance: z.enum(RACE_DISTANCES),
  weeklyKm: within(LIMITS.runKm),
  results: z.array(resultSchema).min(1, 'Give at least one result.').max(100),
});

export function answerTo(line: string): Prediction | { error: string } {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch {
    return { error: 'This line is not JSON. Give one request on each line.' };
  }
  const { data, error } = requestSchema.safeParse(json);
  if (data) return predictFinish(RACE_KM[data.distance], data.results, data.weeklyKm);
  return { error: z.prettifyError(error).replace(/\s+/g, ' ') };
}

export async function inspect(args: string[]): Promise<void> {
  if (args.length > 0) throw new InputProblem('Usage: inspect predict < requests.jsonl');
  let fault: string | undefined;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    if (!line.trim()) continue;
    const answer = answerTo(line);
    if ('error' in answer) fault ??= answer.error;
    printLine(answer);
  }
  if (fault) throw new InputProblem(fault);
}
