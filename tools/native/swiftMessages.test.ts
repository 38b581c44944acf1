import { example } from '@rlt/watch/src/testing/examples';

import { ROOT, textOf } from './expo';
import { mismatches } from './swiftMessages';
import { syntaxErrors } from './syntax';

const SWIFT = textOf(ROOT, 'apps/mobile/targets/watch/Messages.swift');
const BRIEFING = example('briefing-resting');

test("the Apple Watch's structs fit the examples", () => {
  expect(mismatches(SWIFT, 'Briefing', BRIEFING)).toEqual([]);
  expect(mismatches(SWIFT, 'TapReport', example('taps-each-kind'))).toEqual([]);
});

test.each([
  ['let restSec: Int', 'let rest: Int', 'Briefing.lift.sets[0].restSec is not declared'],
  ['let sentAt: Double', 'let sentAt: Int', 'Briefing.sentAt does not fit Int'],
  ['let erase: String?', 'let erase: String', 'Briefing.erase does not fit String'],
])('changing "%s" to "%s" is caught', (before, after, problem) => {
  expect(mismatches(SWIFT.replace(before, after), 'Briefing', BRIEFING)).toContain(problem);
});

test('a kind of tap that Swift lacks is caught', () => {
  expect(
    mismatches(SWIFT.replace('case finish', ''), 'TapReport', example('taps-each-kind')),
  ).toEqual(['TapReport.taps[3].kind does not fit TapKind']);
});

test.each([
  ['Face.swift', 'struct Face {\n  let reps: Int\n}\n'],
  ['Main.kt', 'class Main {\n  fun reps() = 5\n}\n'],
])('%s parses, and does not without its last brace', (file, source) => {
  expect(syntaxErrors(file, source)).toEqual([]);
  expect(syntaxErrors(file, source.replace(/}\n$/, ''))).not.toEqual([]);
});
