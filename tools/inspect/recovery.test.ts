import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { InputProblem } from './output';
import { inspect } from './recovery';

const folder = mkdtempSync(join(tmpdir(), 'inspect-'));
afterAll(() => rmSync(folder, { recursive: true }));
afterEach(() => jest.restoreAllMocks());

function run(rows: string[], ...flags: string[]) {
  const path = join(folder, 'readings.csv');
  writeFileSync(path, ['date,hrvMs,restingHr,sleepMin', ...rows].join('\n'));
  const log = jest.spyOn(console, 'log').mockImplementation();
  const error = jest.spyOn(console, 'error').mockImplementation();
  inspect([path, ...flags]);
  return {
    lines: log.mock.calls.map(([line]) => JSON.parse(line)),
    notes: error.mock.calls.flat(),
  };
}

it('prints a line a day, oldest first, and its notes apart', () => {
  const steady = [1, 2, 3, 4, 5].map((day) => `2026-03-0${day},60,50,480`);
  const { lines, notes } = run(['2026-03-06,60,0,240', ...steady]);
  expect(lines).toHaveLength(6);
  expect(lines[0]).toEqual({
    date: '2026-03-01',
    score: null,
    band: null,
    inputsUsed: 0,
    hrvMs: 60,
    restingHr: 50,
    sleepMin: 480,
  });
  expect(lines[5]).toEqual({
    date: '2026-03-06',
    score: 27,
    band: 'red',
    inputsUsed: 2,
    hrvMs: 60,
    restingHr: null,
    sleepMin: 240,
  });
  expect(notes).toEqual([expect.stringMatching(/^Row 2: Resting HR “0” is outside/)]);
});

it('names the flag that settles an unclear date', () => {
  const rows = ['03/04/2026,60,50,480'];
  expect(() => run(rows)).toThrow(/row 2\?\n {2}--dates dmy {2}Day first: Fri 3 Apr 2026/);
  expect(run(rows, '--dates', 'mdy').lines).toMatchObject([{ date: '2026-03-04' }]);
});

it.each([[[]], [['a.csv', '--dates', 'soon']], [[join(folder, 'absent.csv')]], [[folder]]])(
  'refuses the arguments %j with a message',
  (args) => expect(() => inspect(args)).toThrow(InputProblem),
);
