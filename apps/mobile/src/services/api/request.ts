import { ACCOUNT_GONE, errorReply } from '@rlt/records';
import type { z } from 'zod';

export type ServerFailure =
  | 'noServerUrl'
  | 'unreachable'
  | 'timeout'
  | 'unauthorized'
  | 'accountGone'
  | 'forbidden'
  | 'emailTaken'
  | 'rateLimited'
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

/** Its caller gave the request up, which is no fault of the connection or the server. */
export class DroppedError extends Error {}

/** The cause of a failure, as shown to the athlete. */
export type FailureCause = 'connection' | 'server' | 'device';

export function failureCauseOf(error: unknown): FailureCause {
  const failure = failureOf(error);
  if (!failure) return 'device';
  return failure === 'unreachable' || failure === 'timeout' ? 'connection' : 'server';
}

export interface HttpPorts {
  serverUrl: string | undefined;
  fetch(url: string, init: RequestInit): Promise<Pick<Response, 'status' | 'text'>>;
  /** Returns a function that cancels it. */
  later(work: () => void, ms: number): () => void;
}

export interface Call<Reply> {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  body?: unknown;
  reply: z.ZodType<Reply>;
  accessToken?: string;
  /** How long a reply may take once it has begun to arrive. */
  downloadMs?: number;
  /** Called if it took longer. */
  onSlowDownload?(): void;
  drop?: AbortSignal;
}

export const TIMEOUT_MS = 15_000;
/** The slowest link on which a large body is still given the time to go up. */
const UPLOAD_BYTES_PER_MS = 5;
const WIFI_LOGIN_NEEDED = 511;

const FAILURES: Record<number, ServerFailure> = {
  400: 'invalid',
  401: 'unauthorized',
  403: 'forbidden',
  409: 'emailTaken',
  413: 'invalid',
  429: 'rateLimited',
};

async function send(ports: HttpPorts, call: Call<unknown>, route: string) {
  const { method, path, accessToken, drop, downloadMs = TIMEOUT_MS } = call;
  if (drop?.aborted) throw new DroppedError(route);
  const body = call.body === undefined ? undefined : JSON.stringify(call.body);
  const abort = new AbortController();
  const giveUp = (): void => abort.abort();
  drop?.addEventListener('abort', giveUp);
  const uploadMs = (body?.length ?? 0) / UPLOAD_BYTES_PER_MS;
  let cancelTimeout = ports.later(giveUp, Math.max(TIMEOUT_MS, uploadMs));
  try {
    const response = await ports.fetch(ports.serverUrl + path, {
      method,
      signal: abort.signal,
      body,
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
    });
    cancelTimeout();
    cancelTimeout = ports.later(() => {
      call.onSlowDownload?.();
      giveUp();
    }, downloadMs);
    return { status: response.status, text: await response.text() };
  } catch {
    if (drop?.aborted) throw new DroppedError(route);
    throw new ServerError(abort.signal.aborted ? 'timeout' : 'unreachable', route);
  } finally {
    cancelTimeout();
    drop?.removeEventListener('abort', giveUp);
  }
}

export async function callServer<Reply>(ports: HttpPorts, call: Call<Reply>): Promise<Reply> {
  const route = `${call.method} ${call.path.split('?')[0]}`;
  if (!ports.serverUrl) throw new ServerError('noServerUrl', route);
  const { status, text } = await send(ports, call, route);
  const fail = (failure: ServerFailure) => new ServerError(failure, `${route} gave ${status}`);

  let json: unknown;
  try {
    json = status === 204 ? undefined : JSON.parse(text);
  } catch {
    // A gym's Wi-Fi login page, or a proxy: not a reply from our server, so it signs no one out.
    throw fail(status < 500 || status === WIFI_LOGIN_NEEDED ? 'unreachable' : 'server');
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
