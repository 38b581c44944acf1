import type { FastifyInstance } from 'fastify';

import { badRequest } from './errors';

/**
 * Fastify's own parser fails a whole push over one `__proto__` key. Here that is a field like any
 * other: `JSON.parse` makes it an own property, and no body is ever merged into another object.
 */
export function parseJson(text: string): unknown {
  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    throw badRequest('The body is not valid JSON.');
  }
}

/** `read` turns the bytes into the request's body. */
export function acceptJsonOnly(
  app: FastifyInstance,
  read: (json: Buffer) => unknown = (json) => parseJson(json.toString()),
): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'buffer' },
    async (_request: unknown, json: Buffer) => read(json),
  );
}
