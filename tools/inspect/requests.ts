import { createInterface } from 'node:readline';

import type { z } from 'zod';

import { InputProblem, printLine } from './output';

export function readRequest<Request>(
  schema: z.ZodType<Request>,
  line: string,
): Request | { error: string } {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch {
    return { error: 'This line is not JSON. Give one request on each line.' };
  }
  const { data, error } = schema.safeParse(json);
  if (!error) return data;
  const faults = error.issues.map(
    ({ path, message }) => `${path.join('.') || 'request'}: ${message}`,
  );
  return { error: faults.join('; ') };
}

/** Answers every line. A request that the engine refuses is an answer; a malformed one is a fault. */
export async function answerEachLine<Request extends object>(
  schema: z.ZodType<Request>,
  answerOf: (request: Request | { error: string }) => unknown,
): Promise<void> {
  let fault: string | undefined;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    if (!line.trim()) continue;
    const request = readRequest(schema, line);
    if ('error' in request) fault ??= request.error;
    printLine(answerOf(request));
  }
  if (fault) throw new InputProblem(fault);
}
