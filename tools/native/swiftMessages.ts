// Holds the Apple Watch's Codable structs against JSON messages, as JSONDecoder would.
import { parse } from './syntax';

interface Declarations {
  /** Each struct's fields, with their types as written: `[ShownSet]`, `Double?`. */
  structs: Map<string, Map<string, string>>;
  enums: Map<string, string[]>;
}

function declarationsOf(source: string): Declarations {
  const declared: Declarations = { structs: new Map(), enums: new Map() };
  for (const node of parse('.swift', source).descendantsOfType('class_declaration')) {
    const name = node.childForFieldName('name')?.text ?? '';
    const cases = node.descendantsOfType('enum_entry').map((entry) => entry.text.slice(5));
    const fields = node.descendantsOfType('property_declaration').map((field) => {
      const type = field.descendantsOfType('type_annotation')[0]?.text.slice(1).trim();
      return [field.childForFieldName('name')?.text ?? '', type ?? ''] as const;
    });
    if (cases.length) declared.enums.set(name, cases);
    else declared.structs.set(name, new Map(fields));
  }
  return declared;
}

const SIMPLE: Record<string, (value: unknown) => boolean> = {
  String: (value) => typeof value === 'string',
  Bool: (value) => typeof value === 'boolean',
  Double: (value) => typeof value === 'number',
  // An Int has 32 bits on most Apple Watches, which is too few for a moment in ms.
  Int: (value) => value === ((value as number) | 0),
};

/** Where a message would not survive being decoded as the named struct and encoded again. */
export function mismatches(source: string, struct: string, message: unknown): string[] {
  const { structs, enums } = declarationsOf(source);

  function compare(type: string, value: unknown, path: string): string[] {
    const wrong = [`${path} does not fit ${type}`];
    if (type.endsWith('?'))
      return value === undefined ? [] : compare(type.slice(0, -1), value, path);
    if (type.startsWith('[')) {
      if (!Array.isArray(value)) return wrong;
      return value.flatMap((item, i) => compare(type.slice(1, -1), item, `${path}[${i}]`));
    }
    const fields = structs.get(type);
    if (!fields) {
      return (SIMPLE[type]?.(value) ?? enums.get(type)?.includes(value as string)) ? [] : wrong;
    }
    if (typeof value !== 'object' || value === null) return wrong;
    const object = value as Record<string, unknown>;
    const unknown = Object.keys(object).filter((key) => !fields.has(key));
    return [
      ...unknown.map((key) => `${path}.${key} is not declared`),
      ...[...fields].flatMap(([key, fieldType]) =>
        compare(fieldType, object[key], `${path}.${key}`),
      ),
    ];
  }

  return compare(struct, message, struct);
}
