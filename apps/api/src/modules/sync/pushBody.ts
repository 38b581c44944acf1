// A large push is read in pieces, so that other requests can be served between them.
import { pushBody } from '@rlt/records';

import { badRequest, tooLarge } from '../../middlewares/errors';
import { parseJson } from '../../middlewares/jsonBody';

export const MAX_DEPTH = 32;

/** In one change, or outside them all. The longest possible lift has under half as many. */
export const MAX_VALUES = 10_000;

/** A piece ends with the change that takes it past this. */
export const PIECE_BYTES = 96 * 1024;

/** The list of changes is in the body, and a change is in that list. */
const LIST_DEPTH = 2;

const [QUOTE, BACKSLASH, COMMA] = Buffer.from('"\\,');
const [OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('[]{}');

/**
 * Returns the place of the comma that ends the piece which starts at `from`, or the body's length.
 * It looks at the bytes, because parsing megabytes of brackets would itself hold up the server.
 */
function endOfPiece(json: Buffer, from: number): number {
  const { length } = json;
  let [inChange, outside, isPastList] = [0, 0, false];
  for (let at = from, depth = from === 0 ? 0 : LIST_DEPTH; at < length; at++) {
    const byte = json[at];
    if (byte === QUOTE) {
      while (++at < length && json[at] !== QUOTE) if (json[at] === BACKSLASH) at++;
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
      if (--depth < LIST_DEPTH) isPastList = true;
    } else if (byte === COMMA || byte === OPEN_LIST || byte === OPEN_OBJECT) {
      if (byte !== COMMA && ++depth > MAX_DEPTH) {
        throw badRequest(`The body nests more than ${MAX_DEPTH} levels deep.`);
      }
      if (isPastList || depth < LIST_DEPTH) outside++;
      else if (depth > LIST_DEPTH) inChange++;
      else if (byte === COMMA && at - from >= PIECE_BYTES) return at;
      else inChange = 0;
      if (inChange > MAX_VALUES || outside > MAX_VALUES) {
        throw tooLarge('The body, or a change in it, has too many values.');
      }
    }
  }
  return length;
}

/** The push's changes, a piece at a time. Each piece is parsed as a push of its own. */
export function* piecesOf(json: Buffer): Generator<{ changes: unknown[]; isLast: boolean }> {
  for (let from = 0; from <= json.length;) {
    const end = endOfPiece(json, from);
    const isLast = end === json.length;
    const text = `${from ? '{"changes":[' : ''}${json.toString('utf8', from, end)}${isLast ? '' : ']}'}`;
    const { data } = pushBody.safeParse(parseJson(text));
    if (!data) throw badRequest('The body must be {"changes":[…]}.');
    yield { changes: data.changes, isLast };
    from = end + 1;
  }
}
