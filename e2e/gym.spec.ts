import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { unplannedLiftLog } from '@/domain/logging/liftLog';
import { putRecord, type RecordSet } from '@/domain/records/recordSet';
import { calendarOf } from '@/domain/schedule/timeline';

import {
  button,
  expect,
  expectAccessible,
  field,
  group,
  heading,
  openTab,
  press,
  test,
} from './support';

const liftDay = (index: number) => (records: RecordSet) =>
  calendarOf(records).filter(({ kind }) => kind === 'lift')[index]!.date;
const current = (page: Page) => group(page, 'Current set');

test('a lift as planned takes one tap a set, and ends on its records', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({ liftProgram: '5x5', lived: true, today: liftDay(3) });
  await press(page, 'Start lift');
  await expect(current(page)).toContainText('Last time:');
  const total = Number((await page.getByText(/^0 \/ \d+ sets$/).innerText()).split(' ')[2]);
  for (let done = 1; done <= total; done++) {
    await press(page, 'Complete set');
    await expect(page.getByText(`${done} / ${total} sets`)).toBeVisible();
    if (done !== 2) continue;
    await expect(group(page, 'Rest')).toContainText(/Next: 5 × [\d.]+ kg · Squat/);
    await expectAccessible(page);
  }
  await expect(group(page, 'New records')).toContainText(/Squat.*Heaviest yet/);
  await press(page, 'Finish lift');
  await expect(heading(page, 'Today')).toBeVisible();

  await press(page, 'Summary');
  await press(page, 'Options for Squat');
  await press(page, 'History');
  await expect(page.getByRole('img', { name: /^Estimated 1RM \(kg\): from/ })).toBeVisible();
  await expect(group(page, 'Sessions')).toContainText('Feb 2027');
  await expectAccessible(page);
});

test('an exercise’s bests cover the years that its page has not read yet', async ({
  page,
  openAthlete,
}) => {
  const old = {
    ...unplannedLiftLog({ id: randomUUID(), date: '2024-03-05' }),
    sets: [{ exercise: 'squat', reps: 3, kg: 200 }],
  };
  await openAthlete({
    liftProgram: '5x5',
    lived: true,
    today: liftDay(5),
    edits: () => [putRecord('SessionLog', old)],
  });
  await page.goto('/exercise?id=squat');
  await expect(group(page, 'Heaviest')).toContainText('3 × 200 kg');
  await expect(group(page, 'Sessions')).not.toContainText('Mar 2024');
  await press(page, 'Show older');
  await expect(group(page, 'Sessions')).toContainText('Mar 2024');
  await expect(button(page, 'Show older')).toBeHidden();
});

test('loads round to my plates', async ({ page, openAthlete }) => {
  await openAthlete({ liftProgram: '5x5', oneRepMaxKg: { squat: 124 }, today: liftDay(0) });
  await press(page, 'Start lift');
  await press(page, /a side$/);
  await field(page, 'Bar (kg)').fill('15');
  for (const plate of [20, 15, 10, 5, 2.5, 1.25]) await field(page, `${plate} kg pairs`).fill('0');
  await press(page, 'Save');
  await expect(page.getByText('Add from 1 to 40 pairs of plates.')).toBeVisible();
  await field(page, '5 kg pairs').fill('2');
  for (const plate of [10, 2.5, 0.5]) await press(page, `Increase ${plate} kg pairs`);
  await expectAccessible(page);
  await press(page, 'Save');

  await expect(current(page)).toContainText('Planned: 5 × 31 kg');
  await expect(button(page, '5 + 2.5 + 0.5 a side')).toBeVisible();
  await press(page, 'Increase Load (kg)');
  await expect(field(page, 'Load (kg)')).toHaveValue('35');
  await field(page, 'Load (kg)').fill('34');
  await expect(button(page, 'Your plates cannot make 34 kg. The nearest is 35 kg.')).toBeVisible();
});

test('an own exercise stands in for a day, syncs, and outlives its deletion', async ({
  page,
  openAthlete,
  anotherPhone,
}) => {
  const name = '<b>Log</b> {{press}}';
  const athlete = await openAthlete({ liftProgram: '5x5', today: liftDay(0) });
  await press(page, 'Start lift');
  await press(page, 'Options for Barbell row');
  await press(page, 'Leave out');
  await press(page, 'Just today');
  await expect(group(page, 'Barbell row')).toHaveCount(0);

  await press(page, 'Exercise options');
  await press(page, 'Swap');
  await expect(group(page, 'Alternatives')).toContainText(/Front squat.*Leg press/);
  await press(page, 'New exercise');
  await field(page, 'Name').fill('front SQUAT');
  await press(page, 'Save');
  await expect(page.getByText('You already have an exercise with that name.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Name').fill(name);
  await press(page, 'Save');
  await press(page, 'Just today');
  await press(page, 'Exercise options');
  await press(page, 'Note');
  await field(page, 'Note').fill('<i>Pins</i> at 4');
  await press(page, 'Save');
  await expect(current(page)).toContainText(name);
  await expect(current(page)).toContainText('<i>Pins</i> at 4');
  for (let set = 0; set < 3; set++) await press(page, 'Complete set');
  await press(page, 'Finish');
  await press(page, 'Finish lift');
  await openTab(page, 'Settings');
  await expect(page.getByText('Everything is synced')).toBeVisible();

  const other = await anotherPhone(athlete);
  await other.goto('/exercises');
  await expect(group(other, 'Your exercises')).toContainText(/Squat.*Deadlift.*Log/);
  await field(other, 'Search exercises').fill('log');
  await press(other, /Log/);
  await expect(group(other, 'Sessions')).toContainText(/5 × [\d.]+ kg/);
  await press(other, 'Delete exercise');
  await press(other, 'Delete');
  await expect(other.getByText(/^No exercise has that name/)).toBeVisible();
  await other.goto('/');
  await press(other, 'Edit lift');
  await expect(group(other, name)).toContainText('Set 1');
});

test('a swap from now on stays in the logger, before and after the first set', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({ liftProgram: '5x5', today: liftDay(0) });
  await press(page, 'Start lift');
  await press(page, 'Exercise options');
  await press(page, 'Swap');
  await press(page, /^Front squat/);
  await press(page, 'From now on');
  await press(page, 'Dismiss');
  await expect(current(page)).toContainText('Front squat');

  await press(page, 'Complete set');
  await press(page, 'Options for Bench press');
  await press(page, 'Swap');
  await press(page, /^Floor press/);
  await press(page, 'From now on');
  await press(page, 'Dismiss');
  await expect(group(page, 'Floor press')).toBeVisible();
  await expect(page.getByText('1 / 21 sets')).toBeVisible();
  await page.goto('/maxes');
  await expect(button(page, /^(Front squat|Floor press)/)).toHaveCount(2);
});
