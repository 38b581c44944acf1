import { RECORD_SCHEMAS } from '@rlt/records';
import { z } from 'zod';

import { applyEdits, EMPTY_RECORDS } from '@/domain/records/recordSet';
import { pacesFor } from '@/domain/running/paces';
import { readFinishTime } from '@/domain/running/targetTime';
import { METRIC, type Units } from '@/domain/units/units';

import { profileAnswersOf, profileFrom } from './profile';
import { firstAnswers, inUnits, type SignUpAnswers } from './signUpAnswers';
import { firstBuild, firstUnfinishedStep, oneRepMaxOf, rulesOf } from './signUpRules';

const IMPERIAL: Units = { distance: 'mi', weight: 'lb' };
const today = '2027-01-06';
const formContext = { records: EMPTY_RECORDS, today };
const answered: SignUpAnswers = {
  ...firstAnswers(METRIC, today),
  birthYear: '1991',
  heightCm: '171',
  weight: '62,5',
};

describe('the five steps', () => {
  it.each<[Partial<SignUpAnswers>, string]>([
    [{}, 'health'],
    [{ weight: '' }, 'profile'],
    [{ weight: '4,2,5' }, 'profile'],
    [{ heightCm: '231' }, 'profile'],
    [{ raceDate: '' }, 'race'],
    [{ raceDate: '2027-02-07' }, 'race'],
    [{ targetTime: '0:40:00' }, 'race'],
    [{ resultTime: 'fast' }, 'race'],
    [{ resultTime: '19:57', resultDate: '2031-01-01' }, 'race'],
    [{ weeklyDistance: '-1' }, 'running'],
    [{ daysOff: [6] }, 'running'],
    [{ daysOff: [0, 1, 2, 3, 4, 5] }, 'running'],
    [{ weeklyDistance: '80', longestRun: '20', runs: 2 }, 'running'],
    [{ noRace: true, raceDate: '', targetTime: 'fast' }, 'health'],
    [{ loads: { ...answered.loads, squat: '501' } }, 'lifting'],
    [{ reps: { ...answered.reps, press: '0' } }, 'lifting'],
  ])('with %j get as far as %s', (changes, step) => {
    expect(firstUnfinishedStep({ ...answered, ...changes }, formContext)).toBe(step);
  });

  const inFeet = { units: IMPERIAL, weight: '140' };
  it.each([
    ['profile', { ...inFeet, feet: '5', inches: '12' }, ['inches']],
    ['profile', { ...inFeet, feet: '5', inches: 'x' }, ['inches']],
    ['profile', { ...inFeet, feet: '8', inches: '' }, ['feet']],
    ['profile', { ...inFeet, feet: '', inches: '12' }, ['feet', 'inches']],
    ['profile', { ...inFeet, feet: '5', inches: '11.5' }, []],
    ['running', { weeklyDistance: '0', longestRun: '30' }, ['longestRun']],
    ['running', { weeklyDistance: '', longestRun: '30' }, ['weeklyDistance']],
    ['running', { weeklyDistance: '0', longestRun: '0' }, []],
    ['running', { weeklyDistance: '5', longestRun: '21.1' }, []],
  ])('mark the field at fault: %s %j', (step, changes, fields) => {
    const answers = { ...answered, ...changes };
    const { error } = z.object(rulesOf(step, answers, formContext)).safeParse(answers);
    expect(error?.issues.map(({ path }) => path[0]) ?? []).toEqual(fields);
  });

  it('go back to the race when its date has come too close since the last visit', () => {
    expect(firstUnfinishedStep(answered, { ...formContext, today: '2027-03-25' })).toBe('race');
  });

  it('make valid records, the user first and the enrollment last', () => {
    const newcomer = { userId: 'user', email: 'new@example.com', now: `${today}T08:00:00.000Z` };
    const built = firstBuild({ ...answered, resultTime: '19:57' }, formContext, newcomer);
    const edits = built.ok ? built.edits : [];
    expect([edits[0]?.type, edits.at(-1)?.type]).toEqual(['User', 'Enrollment']);
    for (const { type, data } of edits)
      expect(RECORD_SCHEMAS[type].safeParse(data).error).toBeUndefined();

    const records = applyEdits(EMPTY_RECORDS, edits);
    expect(records.User[0]).toMatchObject({ id: 'user', heightCm: 171, weightKg: 62.5 });
    expect(pacesFor(records)?.vdot).toBeCloseTo(50, 0);
  });
});

describe('typed values', () => {
  it('estimate a 1RM from a recent best, within the limit on loads', () => {
    const best = (load: string, reps: string) =>
      oneRepMaxOf(
        {
          ...answered,
          loads: { ...answered.loads, squat: load },
          reps: { ...answered.reps, squat: reps },
        },
        'squat',
      );
    expect([best('120', '1'), best('120', '6'), best('490', '5'), best('', '5')]).toEqual([
      120,
      144,
      500,
      null,
    ]);
  });

  it('read a finish time in hours and minutes only where minutes make no sense', () => {
    expect(readFinishTime('3:45', 'M')).toBe(13_500);
    expect(readFinishTime('24:08', '5K')).toBe(1448);
    expect(readFinishTime('25', '5K')).toBe(1500);
    expect(readFinishTime('4', 'M')).toBeNull();
  });

  it('change unit and come back the same, and defaults stay round', () => {
    const imperial = inUnits(answered, IMPERIAL);
    expect(imperial).toMatchObject({
      feet: '5',
      inches: '7.5',
      weight: '137.8',
      weeklyDistance: '15',
    });
    expect(imperial.loads.deadlift).toBe('135');
    expect(inUnits(imperial, METRIC)).toMatchObject({ heightCm: '171', loads: answered.loads });
  });

  it.each([METRIC, IMPERIAL])('keep a stored profile exact when left unedited in %j', (units) => {
    const stored = {
      sex: 'female',
      birthYear: 1988,
      heightCm: 170.18,
      weightKg: 83.91458845,
    } as const;
    expect(profileFrom(profileAnswersOf(units, stored), today, stored)).toEqual(stored);
  });
});
