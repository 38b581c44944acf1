import { z } from 'zod';

import { RECORD_SCHEMAS, RECORD_TYPES } from '@rlt/records';

/** Room for a newer app to add several fields to every set of a long lift. */
export const MAX_UNKNOWN_VALUES = 1000;

/** The names that a schema knows, at every depth. `each` is for a list's items or a map's values. */
interface KnownNames {
  fields: Map<string, KnownNames>;
  each?: KnownNames;
}

type Schema = z.core.JSONSchema.JSONSchema;

const noNames = (): KnownNames => ({ fields: new Map() });

/** The variants of a union all go into one tree. */
function addNames(names: KnownNames, schema: Schema): KnownNames {
  for (const variant of [...(schema.anyOf ?? []), ...(schema.oneOf ?? [])])
    addNames(names, variant);
  for (const [name, field] of Object.entries(schema.properties ?? {})) {
    names.fields.set(name, addNames(names.fields.get(name) ?? noNames(), field as Schema));
  }
  const each = schema.items ?? (!schema.properties && schema.additionalProperties);
  if (each) names.each = addNames(names.each ?? noNames(), each as Schema);
  return names;
}

const KNOWN_NAMES = new Map<unknown, KnownNames>(
  RECORD_TYPES.map((type) => [
    type,
    addNames(noNames(), z.toJSONSchema(RECORD_SCHEMAS[type], { io: 'input' })),
  ]),
);

function countUnknown(value: unknown, names: KnownNames | undefined): number {
  let count = names ? 0 : 1;
  if (typeof value !== 'object' || value === null) return count;
  if (Array.isArray(value)) {
    for (const item of value) count += countUnknown(item, names?.each);
    return count;
  }
  for (const name in value) {
    const known = names && (names.fields.get(name) ?? names.each);
    count += countUnknown((value as Record<string, unknown>)[name], known);
    if (count > MAX_UNKNOWN_VALUES) break;
  }
  return count;
}

/** Asked before the schema is checked, since that would copy every unknown field. */
export function hasTooManyUnknown(change: unknown): boolean {
  const { type, data } = (change ?? {}) as Record<string, unknown>;
  const names = KNOWN_NAMES.get(type);
  return !!names && countUnknown(data, names) > MAX_UNKNOWN_VALUES;
}
