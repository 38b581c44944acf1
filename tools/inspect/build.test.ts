import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { daysBetween } from '@/domain/time/civil';

import { answerTo, type Answer } from './build';

const REQUEST = {
  today: '2027-01-07',
  race: { distance: 'M', date: '2027-05-16' },
  runPlanId: 'm-intermediate-18',
  liftProgram: '5/3/1',
  oneRepMaxKg: { squat: 140, bench: 100, deadlift: 180, press: 60 },
};

const lineOf = (changes: object = {}): string => JSON.stringify({ ...REQUEST, ...changes });

function sessionsFor(changes?: object) {
  const answer = answerTo(lineOf(changes));
  if ('error' in answer) throw new Error(answer.error);
  return answer.sessions;
}

function runCommand(lines: string[], TZ = 'UTC') {
  const command = ['--import', 'tsx', 'tools/inspect/main.ts', 'build'];
  const { status, stdout, stderr } = spawnSync(process.execPath, command, {
    cwd: join(__dirname, '../..'),
    input: lines.join('\n'),
    env: { ...process.env, TZ },
    encoding: 'utf8',
    maxBuffer: 2 ** 26,
  });
  return { status, answers: stdout.trimEnd().split('\n'), stderr };
}

test.each([2, 3, 4])(
  'at %i lifts a week, a short first week skips no step of 5/3/1',
  (liftsPerWeek) => {
    for (const today of ['2027-01-05', '2027-01-07', '2027-01-10']) {
      const sessions = sessionsFor({ today, liftsPerWeek }).filter(
        ({ date }) => date >= '2027-01-11',
      );
      const topSets = (lift: string): string[] =>
        sessions
          .flatMap(({ detail }) => detail.sets?.findLast((set) => set.exercise === lift) ?? [])
          .map(({ reps, kg, allOut }) => `${reps}${allOut ? '+' : ''} ${kg}`);
      expect(topSets('squat').slice(0, 5)).toEqual([
        '5+ 107.5',
        '3+ 112.5',
        '1+ 120',
        '5 75',
        '5+ 112.5',
      ]);
      expect(topSets('press').slice(0, 4)).toEqual(['5+ 45', '3+ 47.5', '1+ 52.5', '5 32.5']);
    }
  },
);

test.each(['5/3/1', '5x5', 'RSS'])(
  'the sets of %s match each slot, and taper with the race',
  (liftProgram) => {
    const lifts = sessionsFor({ liftProgram }).filter(({ kind }) => kind === 'lift');
    expect(lifts.length).toBeGreaterThan(50);
    for (const { date, lowerBody, detail } of lifts) {
      const sets = detail.sets ?? [];
      const daysOut = daysBetween(date, REQUEST.race.date);
      expect(new Set(sets.map((set) => set.exercise)).size).toBeGreaterThan(1);
      expect(sets.some(({ exercise }) => /^(squat|deadlift)$/.test(exercise))).toBe(lowerBody);
      if (daysOut <= 14) expect(sets.filter((set) => set.allOut)).toEqual([]);
    }
  },
);

test.each([
  ['{', /not JSON/],
  ['null', /expected object/],
  [lineOf({ today: '2027-02-30' }), /^today/],
  [lineOf({ runPlanId: 'constructor' }), /No plan/],
  [lineOf({ oneRepMaxKg: { squat: 900 } }), /oneRepMaxKg\.squat.*oneRepMaxKg\.bench/],
  [lineOf({ daysOff: [7] }), /^daysOff/],
  [lineOf({ race: { distance: 'M', date: '2027-01-20' } }), /at least 3 weeks/],
])('%s is answered with an error', (line, message) => {
  expect((answerTo(line) as Extract<Answer, { error: string }>).error).toMatch(message);
});

// Santiago changes its clocks at midnight, and Lord Howe by half an hour.
test.each(['America/New_York', 'America/Santiago', 'Australia/Lord_Howe'])(
  'the command answers line for line, and clock changes in %s change nothing',
  (zone) => {
    const years = ['03-13', '03-14', '04-04', '09-05', '10-03', '11-07'].map((day) =>
      lineOf({ today: `2027-${day}`, race: { distance: 'M', date: '2028-03-11' } }),
    );
    const lines = [lineOf({ daysOff: [0, 1, 2, 3, 4] }), ...years];
    const answers = lines.map((line) => JSON.stringify(answerTo(line)));
    expect(answers[0]).toMatch(/^{"error"/);
    expect(runCommand(lines, zone)).toMatchObject({ status: 0, answers });
  },
);

test('a malformed line makes the command fail, after it has answered the rest', () => {
  expect(runCommand(['not JSON', lineOf()])).toEqual({
    status: 1,
    answers: [expect.stringMatching(/^{"error"/), expect.stringMatching(/^{"sessions"/)],
    stderr: expect.stringContaining('This line is not JSON'),
  });
});
