import { unzipSync } from 'fflate';
import FitParser from 'fit-file-parser';

import { athleteOn, dayIn, MON, SUN } from '@/domain/day/testing/scenes';
import { sessionsIn } from '@/domain/offers/preview';
import { applyEdits, EMPTY_RECORDS } from '@/domain/records/recordSet';
import { typedResultEdit } from '@/domain/running/results';
import { easyRun, steadyStep, withWalkBreaks } from '@/domain/running/runs';
import { namedWorkouts } from '@/i18n/phrases/workoutFiles';

import { workoutFile } from '.';

const result = typedResultEdit({ date: '2027-01-01', km: 5, timeSec: 1448 });
const records = applyEdits(EMPTY_RECORDS, [result]);
const repeats = { kind: 'repeats', count: 5, km: 1, zone: 5, jogSec: 120 };
const intervals = {
  type: 'interval',
  km: 9,
  zone: 5,
  steps: [steadyStep(2, 2), repeats, steadyStep(2, 2)],
};

async function readBack(bytes) {
  const { messages } = await new FitParser({ force: false }).parseAsync(Buffer.from(bytes));
  return { id: messages.file_id[0], workout: messages.workout[0], steps: messages.workout_step };
}

const fileOf = (run, known = records) =>
  workoutFile(namedWorkouts(known, [{ date: '2027-02-02', run }]));
const paceOf = (mmPerSecond) => Math.round(1_000_000 / mmPerSecond);

it('gives another parser a workout’s steps, repeats and pace ranges', async () => {
  const file = fileOf(intervals);
  const { id, workout, steps } = await readBack(file.bytes);
  expect([file.name, id.type]).toEqual(['2027-02-02-interval.fit', 'workout']);
  expect(workout).toMatchObject({
    wkt_name: '2 Feb Intervals',
    sport: 'running',
    num_valid_steps: 5,
  });
  expect(steps).toMatchObject([
    {
      wkt_step_name: 'Warm up',
      intensity: 'warmup',
      duration_type: 'distance',
      duration_value: 200_000,
    },
    {
      wkt_step_name: 'Interval',
      intensity: 'active',
      duration_value: 100_000,
      target_type: 'speed',
    },
    {
      wkt_step_name: 'Jog',
      intensity: 'recovery',
      duration_type: 'time',
      duration_value: 120_000,
      target_type: 'open',
    },
    { duration_type: 'repeat_until_steps_cmplt', duration_value: 1, target_value: 5 },
    { wkt_step_name: 'Cool down', intensity: 'cooldown' },
  ]);
  const ranges = steps
    .slice(0, 2)
    .map((step) => [step.custom_target_value_high, step.custom_target_value_low].map(paceOf));
  expect(ranges).toEqual([
    [355, 399],
    [277, 286],
  ]);
});

it('sets no pace where there is none, and times a run-walk', async () => {
  const { steps } = await readBack(fileOf(intervals, EMPTY_RECORDS).bytes);
  expect(steps.every(({ target_type }) => target_type === 'open')).toBe(true);
  const runWalk = await readBack(fileOf(withWalkBreaks(easyRun(3), [60, 90])).bytes);
  expect(runWalk.steps.map(({ duration_value }) => duration_value)).toEqual([60_000, 90_000, 0]);
  expect(runWalk.steps[2].target_value).toBe(10);
});

it('keeps a name that is not ASCII', async () => {
  const [workout] = namedWorkouts(records, [{ date: '2027-02-02', run: easyRun(5) }]);
  const read = await readBack(workoutFile([{ ...workout, name: 'Längd · 5 km' }]).bytes);
  expect(read.workout.wkt_name).toBe('Längd · 5 km');
});

it('zips a whole plan’s runs, each with its own id and its whole distance', async () => {
  const context = athleteOn(dayIn(1, MON));
  const runs = sessionsIn(context, { from: dayIn(1, MON), to: dayIn(18, SUN) }).filter(
    ({ kind }) => kind === 'run',
  );
  const zip = workoutFile(namedWorkouts(applyEdits(context.records, [result]), runs));
  const read = await Promise.all(Object.values(unzipSync(zip.bytes)).map(readBack));
  expect(new Set(read.map(({ id }) => id.serial_number)).size).toBe(runs.length);
  read.forEach(({ steps }, index) => {
    const repeated = steps.flatMap((step, at) =>
      step.duration_type === 'repeat_until_steps_cmplt'
        ? Array(step.target_value - 1)
            .fill(steps.slice(step.duration_value, at))
            .flat()
        : step,
    );
    const cm = repeated.reduce(
      (sum, step) => sum + (step.duration_type === 'distance' ? step.duration_value : 0),
      0,
    );
    expect(cm / 100_000).toBeCloseTo(runs[index].run.km, 1);
  });
});
