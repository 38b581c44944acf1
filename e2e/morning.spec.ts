import type { Page } from '@playwright/test';

import { addReadings } from '@/domain/readings/edits';
import { plusDays } from '@/domain/time/civil';

import {
  button,
  expect,
  expectAccessible,
  group,
  MONDAY,
  readingsForBand,
  test,
  openSession,
  report,
} from './support';

/** Week 5 of the marathon plan: a hard run, then squat and bench. */
const HARD_DAY = plusDays(MONDAY, 29);

const hero = (page: Page) => group(page, 'Your day');
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

test('the hero takes the morning’s HRV, and a glitch is questioned', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({
    today: plusDays(MONDAY, 1),
    edits: () => readingsForBand('yellow', MONDAY),
  });
  await field(page, 'This morning’s HRV (ms)').fill('255');
  await expectAccessible(page);
  await button(hero(page), 'Save HRV').click();
  await expect(page.getByText('Was your HRV really 255 ms?')).toBeVisible();
  await button(page, 'Correct it').click();
  await field(page, 'HRV').fill('50');
  await button(page, 'Replace').click();
  await expect(hero(page)).toContainText('Eased for a red day');

  await button(page, /^Recovery score \d+ of 100\. Red/).click();
  await button(page, 'Leave out HRV').click();
  await expect(page.getByRole('dialog')).toContainText('You left out 50 ms');
  await button(page, 'Count it: HRV').click();
  await expect(page.getByRole('dialog')).toContainText('Low recovery');
});

test('with no HRV, feeling drained eases the day and saves the workout', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({ today: plusDays(MONDAY, 1) });
  await page.getByRole('radio', { name: 'Drained' }).click();
  await expectAccessible(page);
  await button(page, 'Ease today').click();
  await expect(hero(page)).toContainText('Eased: you feel drained');
  await button(page, 'Do a shorter one').click();
  await expect(await openSession(page, 'Run')).toContainText('a shorter workout');
  await button(page, 'Close').click();
  await page.getByRole('radio', { name: 'Fine' }).click();
  await expect(hero(page)).not.toContainText('Eased');
});

test('an injury stops the leg work, and the rest carries on', async ({ page, openAthlete }) => {
  await openAthlete({ today: HARD_DAY, lived: true });
  await report(page, 'I’m injured');
  await page.getByRole('checkbox', { name: 'Running' }).click();
  await expect(button(page, 'Update my plan')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Leg work' }).click();
  await expect(group(page, 'What changes')).toContainText('Then 7 days to ramp back');
  await expectAccessible(page);
  await button(page, 'Update my plan').click();
  await expect(button(hero(page), 'Log run')).toBeVisible();
  const lift = await openSession(page, 'Lift');
  await expect(lift.getByRole('img').first()).toHaveAccessibleName(/^Squat: from .* to Left out$/);
  await expect(group(page, 'Bench press')).toBeVisible();
});

test('the Readings form keeps what is typed, says what it replaces, and follows midnight', async ({
  page,
  openAthlete,
}) => {
  const days = [
    { date: plusDays(MONDAY, -1), hrvMs: 70, sleepMin: 450 },
    { date: MONDAY, hrvMs: 60, restingHr: 55 },
  ];
  await openAthlete({ edits: () => addReadings([], days, 'typed') });
  await page.goto('/readings');
  const day = page.getByLabel('Morning of');
  await field(page, 'HRV').fill('64');
  await day.fill(plusDays(MONDAY, -1));
  await expect(page.getByText('Replaces the 70 ms that you typed')).toBeVisible();
  await expect(field(page, 'HRV')).toHaveValue('64');
  await expect(field(page, 'Resting HR')).toHaveValue('55');
  await expect(field(page, 'Sleep')).toHaveValue('7:30');
  await expect(button(page, 'Replace')).toBeVisible();

  await day.fill(MONDAY);
  await page.clock.fastForward(24 * 3_600_000);
  await expect(day).toHaveValue(plusDays(MONDAY, 1));
  await expect(field(page, 'Sleep')).toHaveValue('');
  await expect(field(page, 'HRV')).toHaveValue('64');
  await button(page, 'Back').click();
  await expect(page.getByRole('dialog')).toBeVisible();
});
