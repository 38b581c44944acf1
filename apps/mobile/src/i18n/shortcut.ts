import type { i18n as I18n, TFunction } from 'i18next';

type Values = Record<string, unknown>;

/** Splits a text so that the names of its values are at the odd places. */
const PLACEHOLDER = /{{(\w+)}}/;

/**
 * A `t` that looks each plain text up once, and then only fills in its values. A screen asks for
 * hundreds, and i18next works out every option anew for each. Plurals, formats and faults go to i18next.
 */
export function withShortcut(i18n: I18n): TFunction {
  const translate = i18n.t as unknown as (key: string, values?: Values) => string;
  const { language } = i18n;
  const known = new Map<string, string[] | undefined>();

  function partsOf(key: string): string[] | undefined {
    if (known.has(key)) return known.get(key);
    let text: unknown = i18n.store.data[language]?.translation;
    for (const name of key.split('.')) text = (text as Values | undefined)?.[name];
    const isPlain = typeof text === 'string' && !/\$t\(|{{\w*[^\w}]/.test(text);
    return known.set(key, isPlain ? String(text).split(PLACEHOLDER) : undefined).get(key);
  }

  function t(key: string, values?: Values): string {
    const hasForms = values?.count !== undefined && partsOf(`${key}_one`);
    const parts = i18n.language === language && !hasForms && partsOf(key);
    if (!parts) return translate(key, values);
    let text = parts[0]!;
    for (let at = 1; at < parts.length; at += 2) {
      const value = values?.[parts[at]!];
      if (value === undefined || value === null) return translate(key, values);
      text += `${value}${parts[at + 1]}`;
    }
    return text;
  }
  return t as unknown as TFunction;
}
