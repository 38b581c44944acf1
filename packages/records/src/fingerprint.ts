import type { z } from 'zod';

import { hashOf } from './hash';

/** Every field, limit, value and default of some schemas, as text. */
export const rulesOf = (schemas: object): string =>
  JSON.stringify(schemas, (_, part: unknown) => {
    if (part instanceof RegExp) return String(part);
    return (part as z.ZodType | undefined)?._zod?.def ?? part;
  });

/** A number that changes with the rules. */
export const fingerprintOf = (schemas: object): number => hashOf(rulesOf(schemas));
