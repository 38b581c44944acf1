import { ACCOUNT_GONE, errorReply } from '@rlt/records';
import type { z } from 'zod';

export type ServerFailure =
  | 'noAddress'
  | 'unreachable'
  | 'timeout'
  | 'refused'
  | 'accountGone'
  | 'taken'
  | 'tooMany'
  | 'invalid'
  | 'server';

/** Its message holds no token, address or record, so it is safe in a crash report. */
export class ServerError extends Error {
  constructor(
    readonly failure: ServerFailure,
    detail: string,
  ) {
    super(`${detail}: ${failure}`);
  }
}

export const failureOf = (error: unknown): ServerFailure | undefined =>
  error instanceof ServerError ? error.failure : undefined;

export interface HttpPorts {
  serverUrl: string | undefined;
  fetch(url: string, init: RequestInit): Promise<Pick<Response, 'status' | 'text'>>;
  /** Returns the way to cancel. */
  later(work: () => void, ms: number): () => void;
}

export interface Call<Reply> {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  body?: unknown;
  reply: z.ZodType<Reply>;
  accessToken?: string;
  timeoutMs?: number;
}

export const TIMEOUT_MS = 15_000;

const FAILURES: Record<number, ServerFailure> = {
  400: 'invalid',
  401: 'refused',
  409: 'taken',
  413: 'invalid',
  429: 'tooMany',
};

async function send(ports: HttpPorts, call: Call<unknown>, route: string) {
  const { method, path, body, accessToken, timeoutMs = TIMEOUT_MS } = call;
  const abort = new AbortController();
  const cancelTimeout = ports.later(() => abort.abort(), timeoutMs);
  try {
    const response = await ports.fetch(ports.serverUrl + path, {
      method,
      signal: abort.signal,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
    });
    return { status: response.status, text: await response.text() };
  } catch {
    throw new ServerError(abort.signal.aborted ? 'timeout' : 'unreachable', route);
  } finally {
    cancelTimeout();
  }
}

export async function callServer<Reply>(ports: HttpPorts, call: Call<Reply>): Promise<Reply> {
  const route = `${call.method} ${call.path.split('?')[0]}`;
  if (!ports.serverUrl) throw new ServerError('noAddress', route);
  const { status, text } = await send(ports, call, route);
  const fail = (failure: ServerFailure) => new ServerError(failure, `${route} gave ${status}`);

  let json: unknown;
  try {
    json = status === 204 ? undefined : JSON.parse(text);
  } catch {
    // A gym's Wi-Fi login page, or a proxy: not our server's word, so it signs no one out.
    throw fail('server');
  }
  if (status >= 300) {
    const code = errorReply.safeParse(json).data?.error.code;
    if (code === ACCOUNT_GONE) throw fail('accountGone');
    throw fail((code && FAILURES[status]) || 'server');
  }
  const reply = call.reply.safeParse(json);
  if (!reply.success) throw fail('server');
  return reply.data;
}
