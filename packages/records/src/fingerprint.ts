import type { z } from 'zod';

/** Every field, limit, value and default of some schemas, as text. */
export const rulesOf = (schemas: object): string =>
  JSON.stringify(schemas, (_, part: unknown) => {
    if (part instanceof RegExp) return String(part);
    return (part as z.ZodType | undefined)?._zod?.def ?? part;
  });

/** A number that changes with the rules. It is FNV-1a, since a stronger hash would slow start-up. */
export function fingerprintOf(schemas: object): number {
  const rules = rulesOf(schemas);
  let hash = 0x811c9dc5;
  for (let at = 0; at < rules.length; at++)
    hash = Math.imul(hash ^ rules.charCodeAt(at), 0x1000193);
  return hash >>> 0;
}
