import { LIMITS } from '@rlt/records';

import { weightFigure } from '@/i18n/phrases/measures';

import { optionalRule, weightRule, integerRule } from './fieldRules';

const messageOf = (rule, text) => rule.safeParse(text).error?.issues[0].message;

test('an error names the limit in the athlete’s unit, and that limit is accepted', () => {
  const rule = weightRule(LIMITS.weightKg, 'lb');
  expect(messageOf(rule, '600')).toBe('Enter a number from 66.2 to 551.1 lb.');
  expect(messageOf(rule, 'heavy')).toBe('Enter a number from 66.2 to 551.1 lb.');
  expect(['66.2', '551,1'].map((text) => messageOf(rule, text))).toEqual([undefined, undefined]);
});

test('185 lb saved unedited in kg is still 185 lb', () => {
  const kg = weightRule(LIMITS.weightKg, 'lb').parse('185');
  expect(weightRule(LIMITS.weightKg, 'kg', kg).parse(weightFigure(kg, 'kg'))).toBe(kg);
  expect(weightFigure(kg, 'lb')).toBe('185');
});

test('a blank is an error, not 0, unless the field is optional', () => {
  const reps = integerRule(LIMITS.reps);
  expect(messageOf(reps, '')).toBe('Enter a whole number from 0 to 50.');
  expect(messageOf(optionalRule(reps), '2.5')).toBe('Enter a whole number from 0 to 50.');
  expect(optionalRule(reps).parse(' ')).toBeUndefined();
});
