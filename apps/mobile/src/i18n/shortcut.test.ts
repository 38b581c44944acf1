import { createInstance } from 'i18next';

import { i18n, t } from '.';
import { en } from './en';

const textsOf = (part: unknown, path: string[] = []): [key: string, text: string][] =>
  typeof part === 'string'
    ? [[path.join('.').replace(/_(zero|one|other)$/, ''), part]]
    : Object.entries(part as object).flatMap(([name, inner]) => textsOf(inner, [...path, name]));

test.each([0, 1, 2.5, 'Squat & <row>', '', null, undefined])(
  'every text reads as i18next alone would have it, with %p for its values',
  async (value) => {
    const plain = await createInstance().init(i18n.options);
    const say = (translate: unknown) =>
      [...textsOf(en), ['no.such.key', ''] as const].map(([key, text]) => {
        const values = [...text.matchAll(/{{(\w+)/g)].map(([, name]) => [name, value]);
        return (translate as (...args: unknown[]) => string)(key, Object.fromEntries(values));
      });
    expect(say(t)).toEqual(say(plain));
  },
);
