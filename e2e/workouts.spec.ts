import type { Page } from '@playwright/test';

import { datesIn, plusDays, weekOf } from '@/domain/time/civil';

import {
  button,
  expect,
  expectAccessible,
  field,
  group,
  heading,
  MONDAY,
  openTab,
  press,
  radio,
  test,
} from './support';

test.slow();

const row = (page: Page, name: string) => button(page, new RegExp(`^${name}`));
const inWorkout = (page: Page, n: number, name: string | RegExp) =>
  group(page, `Workout ${n}`).getByRole('button', { name });

async function wakeOn(page: Page, date: string) {
  await page.clock.setSystemTime(new Date(`${date}T08:00Z`));
  await page.goto('/');
  await expect(heading(page, 'Today')).toBeVisible();
}

/** Does every lift of a week as planned, and gives what the logger listed for each. */
async function liftThrough(page: Page, monday: string): Promise<string[]> {
  const lifts: string[] = [];
  for (const date of datesIn(weekOf(monday))) {
    await wakeOn(page, date);
    const start = button(page, 'Start lift').first();
    if (!(await start.isVisible())) continue;
    await start.click();
    await expect(group(page, 'Current set')).toBeVisible();
    lifts.push(await page.locator('body').innerText());
    const total = Number((await page.getByText(/^0 \/ \d+ sets$/).innerText()).split(' ')[2]);
    for (let done = 1; done <= total; done++) {
      await press(page, 'Complete set');
      await expect(page.getByText(`${done} / ${total} sets`)).toBeVisible();
    }
    await press(page, 'Finish lift');
    await expect(heading(page, 'Today')).toBeVisible();
  }
  return lifts;
}

test('a home gym with no press lifts through a week', async ({ page, openAthlete }) => {
  await openAthlete({ user: { equipment: { barKg: 15, platesKg: [20, 20, 10, 5, 5, 2.5, 0.5] } } });
  await openTab(page, 'Plans');
  await page.getByRole('img', { name: /Lifting peaks/ }).scrollIntoViewIfNeeded();
  await row(page, 'Workouts').click();
  await inWorkout(page, 1, /^Press/).click();
  await press(page, 'Leave out');
  await inWorkout(page, 2, /^Deadlift/).click();
  await press(page, 'Swap');
  await row(page, 'Romanian deadlift').click();
  await expectAccessible(page);
  await press(page, 'Preview changes');
  await expect(group(page, 'Training maxes')).toContainText(/Romanian deadlift.*kg/);
  await expectAccessible(page);
  await press(page, 'Rebuild my plan');
  await expect(page.getByText('Your plan is rebuilt.')).toBeVisible();

  const lifts = await liftThrough(page, MONDAY);
  expect(lifts).toHaveLength(3);
  expect(lifts.join()).not.toMatch(/^(Press|Deadlift)$/m);
  // 85% of the 126 kg training max, on a 15 kg bar.
  expect(lifts.find((lift) => /^Squat$/m.test(lift))).toContain('5+ × 106 kg');
  for (const name of ['Bench press', 'Romanian deadlift', 'Chin-ups']) {
    expect(lifts.filter((lift) => lift.includes(name))).toHaveLength(1);
  }
});

const UPPER_LOWER = [
  ['Bench press', '75'],
  ['Romanian deadlift', '80'],
  ['Barbell row', '60'],
  ['Front squat', '70'],
] as const;

test('a four-day upper/lower routine is written, lifted for a week, and rises', async ({
  page,
  openAthlete,
}) => {
  await openAthlete();
  await openTab(page, 'Plans');
  await row(page, 'Lifting program').click();
  await radio(page, /^My own routine/).click();
  await press(page, 'Preview changes');
  await expect(page.getByText(/Your routine is empty/)).toBeVisible();

  for (const [index, [name, kg]] of UPPER_LOWER.entries()) {
    if (index > 0) await press(page, 'Add a workout');
    await inWorkout(page, index + 1, 'Add an exercise').click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: new RegExp(`^${name}`) })
      .click();
    await field(page, 'Load (kg)').fill(kg);
    await press(page, 'Done');
  }
  await expect(group(page, 'Workout 2')).toContainText(/Leg day.*Romanian deadlift.*3 × 8 × 80 kg/);
  await expectAccessible(page);
  await press(page, 'Preview changes');
  await press(page, 'Rebuild my plan');
  await expect(row(page, 'Lifting program')).toContainText('My own routine · 4 lifts a week');

  const lifts = await liftThrough(page, MONDAY);
  for (const [name] of UPPER_LOWER)
    expect(lifts.filter((lift) => lift.includes(name))).toHaveLength(1);
  await wakeOn(page, plusDays(MONDAY, 7));
  await page.goto('/maxes');
  await expect(row(page, 'Romanian deadlift')).toContainText(/Up from 80 kg.*82.5 kg/);
});
