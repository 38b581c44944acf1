import { en } from './en';

const ALL_TEXT = JSON.stringify(en);

// Hermes has no Intl.PluralRules, for which i18next falls back on "one" and "other".
test('no text needs a plural form or a formatter that a phone lacks', () => {
  expect(ALL_TEXT).toContain('_other"');
  expect(ALL_TEXT.match(/\w+_(ordinal\w*|two|few|many)":|{{\w+, *(list|relativetime)/g)).toBeNull();
});
