import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { PUSH_LIMITS } from '@rlt/records';

import { isDiskFull } from '../db/diskSpace';

/** An error response, with a message that is safe to send to the client. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export const badRequest = (message: string): HttpError =>
  new HttpError(400, 'bad_request', message);

export const notSignedIn = (
  code = 'unauthorized',
  message = 'The token is missing, expired or no longer good.',
): HttpError => new HttpError(401, code, message, { 'www-authenticate': 'Bearer' });

export const notFound = (): HttpError => new HttpError(404, 'not_found', 'There is no such route.');

export const emailTaken = (): HttpError =>
  new HttpError(409, 'email_taken', 'That email already has an account.');

export const diskFull = (): HttpError =>
  new HttpError(503, 'disk_full', 'The server has run out of disk space. Try again later.');

const OVERSIZED =
  `The body is too large. A push holds up to ${PUSH_LIMITS.changes} changes and ` +
  `${PUSH_LIMITS.bytes / 2 ** 20} MB.`;

export const tooLarge = (message = OVERSIZED): HttpError =>
  new HttpError(413, 'too_large', message);

export function tooManyRequests(waitMs: number): HttpError {
  const seconds = String(Math.max(1, Math.ceil(waitMs / 1000)));
  return new HttpError(429, 'rate_limited', `Too many tries. Wait ${seconds} seconds.`, {
    'retry-after': seconds,
  });
}

function toHttpError(error: FastifyError): HttpError | undefined {
  if (error instanceof HttpError) return error;
  if (isDiskFull(error)) return diskFull();
  const { statusCode = 500 } = error;
  if (statusCode >= 500) return undefined;
  if (statusCode === 413) return tooLarge();
  if (statusCode === 415) return badRequest('Send the body as application/json.');
  return badRequest(error.validation ? error.message : 'The request cannot be read.');
}

/** Gives every failure the one error shape. What went wrong inside is logged and never sent. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  // The client went away before the first byte of a streamed answer.
  if (error.code === 'ERR_STREAM_PREMATURE_CLOSE') return void reply.raw.destroy();
  const httpError = toHttpError(error);
  if (!httpError || isDiskFull(error))
    request.log.error({ err: error, req: request }, 'request failed');
  const { status, code, message, headers } =
    httpError ?? new HttpError(500, 'internal', 'The server could not do that. Try again later.');
  // Left behind when a compressed stream fails before its first byte.
  void reply.removeHeader('content-encoding');
  // Fastify would hang up on a client that is still sending, which then never sees the answer.
  void reply.removeHeader('connection');
  void reply.code(status).headers(headers).send({ error: { code, message } });
}
