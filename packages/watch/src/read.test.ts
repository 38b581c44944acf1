import fc from 'fast-check';

import { readBriefing, readTaps } from './read';
import { example, exampleNames, exampleText } from './testing/examples';

const report = example('taps-each-kind');

test.each(exampleNames('briefing'))('%s is read whole', (name) => {
  expect(readBriefing(exampleText(name))).toEqual({ ok: true, content: example(name) });
});

test.each(exampleNames('taps'))('%s is read whole', (name) => {
  expect(readTaps(exampleText(name))).toEqual({ ok: true, content: example(name).taps });
});

test('a field from a later release of the same format is ignored', () => {
  const taps = report.taps.map((tap: object) => ({ ...tap, heartRate: 120 }));
  expect(readTaps(JSON.stringify({ ...report, taps, battery: 80 }))).toEqual({
    ok: true,
    content: report.taps,
  });
});

test('a newer format is told apart from a broken message', () => {
  expect(readTaps(JSON.stringify({ ...report, v: 2 }))).toEqual({ ok: false, problem: 'newer' });
  for (const text of [
    '',
    '{',
    'null',
    '[]',
    '{"v":1}',
    exampleText('briefing-no-lift'),
    undefined,
  ]) {
    expect(readTaps(text)).toEqual({ ok: false, problem: 'malformed' });
  }
});

test.each([
  ['too many reps', { set: { ...report.taps[0].set, reps: 51 } }],
  ['a negative load', { set: { ...report.taps[0].set, kg: -1 } }],
  ['no set', { set: undefined }],
  ['an impossible time', { at: 1e18 }],
  ['an unknown kind', { kind: 'dropSet' }],
  ['no id', { id: '' }],
])('a tap with %s does not hold up the others', (_, flaw) => {
  const taps = [{ ...report.taps[0], ...flaw }, ...report.taps.slice(1)];
  expect(readTaps(JSON.stringify({ ...report, taps }))).toEqual({
    ok: true,
    content: report.taps.slice(1),
  });
});

test('nothing that can arrive makes a reader throw', () => {
  fc.assert(
    fc.property(fc.oneof(fc.anything({ withNullPrototype: true }), fc.json()), (message) => {
      expect([readTaps(message).ok, readBriefing(message).ok]).toEqual([false, false]);
    }),
    { seed: 7 },
  );
});
