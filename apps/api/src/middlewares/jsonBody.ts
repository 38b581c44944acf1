import type { FastifyInstance } from 'fastify';

import { badRequest, tooLarge } from './errors';

export const MAX_DEPTH = 32;

/** Well over the number of objects and lists in 8 MB of real records. */
const MAX_CONTAINERS = 500_000;

/** In one change, or outside them all. A record that is small enough to store cannot have more. */
export const MAX_VALUES = 65_536;

/** A change is in the list, which is in the body. */
const CHANGE_DEPTH = 3;

const [QUOTE, BACKSLASH, COMMA] = Buffer.from('"\\,');
const [OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('[]{}');

/** Looks at the bytes, because parsing megabytes of brackets would itself hold up the server. */
function checkShape(json: Buffer): void {
  const { length } = json;
  let [inChange, outside] = [0, 0];
  for (let at = 0, depth = 0, containers = 0; at < length; at++) {
    const byte = json[at];
    if (byte === QUOTE) {
      while (++at < length && json[at] !== QUOTE) if (json[at] === BACKSLASH) at++;
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      if (++depth > MAX_DEPTH)
        throw badRequest(`The body nests more than ${MAX_DEPTH} levels deep.`);
      if (++containers > MAX_CONTAINERS) throw tooLarge();
      inChange = depth > CHANGE_DEPTH ? inChange + 1 : 0;
    } else if (byte === COMMA) {
      const values = depth < CHANGE_DEPTH ? ++outside : ++inChange;
      if (values > MAX_VALUES) throw tooLarge('The body, or a change in it, has too many values.');
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth--;
  }
}

async function parseBody(_request: unknown, json: Buffer): Promise<unknown> {
  if (!json.length) return undefined;
  checkShape(json);
  try {
    return JSON.parse(json.toString());
  } catch {
    throw badRequest('The body is not valid JSON.');
  }
}

/**
 * Fastify's own parser fails a whole push over one `__proto__` key. Here that is a field like any
 * other: `JSON.parse` makes it an own property, and no body is ever merged into another object.
 */
export function acceptJsonOnly(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, parseBody);
}
