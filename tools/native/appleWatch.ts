import { basename, join } from 'node:path';

import { WATCH_FORMAT } from '@rlt/watch';

import { notices } from '../../apps/wear/src/strings';
import { filesIn, ROOT, textOf } from './expo';
import { hasAll, noneOf, type Finding } from './findings';
import { mismatches } from './swiftMessages';
import { syntaxErrors } from './syntax';

export function checkAppleWatchSource(): Finding[] {
  const target = join(ROOT, 'apps/mobile/targets/watch');
  const messages = textOf(target, 'Messages.swift');
  const examples = filesIn(join(ROOT, 'packages/watch/examples'), '.json');
  return [
    noneOf(
      'Apple Watch: the Swift parses',
      filesIn(target, '.swift').flatMap((file) => syntaxErrors(file, textOf(file))),
    ),
    hasAll('Apple Watch: it speaks the current format', messages, [
      `watchFormat = ${WATCH_FORMAT}\n`,
    ]),
    ...examples.map((file) => {
      const example = JSON.parse(textOf(file));
      return {
        claim: `Apple Watch: its structs fit ${basename(file)}`,
        problems: mismatches(messages, example.type === 'taps' ? 'TapReport' : 'Briefing', example),
      };
    }),
    hasAll(
      'Apple Watch: its notices are those of the Wear OS app',
      textOf(target, 'RunLiftWatch.swift'),
      Object.entries(notices).map(
        ([name, { title, body }]) => `.${name}: return ("${title}", "${body}")`,
      ),
    ),
  ];
}
