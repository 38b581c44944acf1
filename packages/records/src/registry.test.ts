import { z } from 'zod';

import { extensibleObject } from './fields';
import { fingerprintOf, rulesOf } from './fingerprint';
import { RECORD_SCHEMAS, SCHEMA_EDITION } from './registry';

it('has another edition after any change of a kind, field, value, limit or default', () => {
  const variants = [
    z.enum(['a', 'b']),
    z.enum(['a', 'b', 'c']),
    z.enum(['a', 'b']).optional(),
    z.enum(['a', 'b']).default('a'),
    z.enum(['a', 'b']).default('b'),
    z.number(),
    z.number().max(5),
    z.number().max(6),
    z.string().regex(/a/),
    z.string().regex(/b/),
    z.array(extensibleObject({ a: z.int() })),
    z.array(extensibleObject({ a: z.int(), b: z.int() })),
    z.discriminatedUnion('kind', [extensibleObject({ kind: z.literal('a') })]),
    z.discriminatedUnion('kind', [extensibleObject({ kind: z.literal('b') })]),
  ];
  const editions = variants.map((field) =>
    fingerprintOf({ ...RECORD_SCHEMAS, Added: extensibleObject({ field }) }),
  );
  expect(new Set([SCHEMA_EDITION, ...editions]).size).toBe(variants.length + 1);
});

it('keeps its edition once the schemas have been used', () => {
  for (const schema of Object.values(RECORD_SCHEMAS)) schema.safeParse({ kind: 'run' });
  expect(fingerprintOf(RECORD_SCHEMAS)).toBe(SCHEMA_EDITION);
});

it('has no rule in a function (refine, transform), whose changes an edition cannot see', () => {
  const inFunction = /"(type|check)":"(custom|transform|overwrite|lazy)"/;
  expect(rulesOf({ refined: z.int().refine(Boolean) })).toMatch(inFunction);
  expect(inFunction.exec(rulesOf(RECORD_SCHEMAS))?.[0]).toBeUndefined();
});
