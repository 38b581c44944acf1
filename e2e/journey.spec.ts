import type { Page } from '@playwright/test';

import {
  button,
  expect,
  field,
  group,
  heading,
  openTab,
  press,
  radio,
  signIn,
  signUp,
  test,
} from './support';

const ATHLETE = { email: 'hybrid@example.com', password: 'a long easy run' };
/** A Tuesday, which holds both sports, and the Sunday that ends the 18th whole week after it. */
const [TODAY, RACE_DAY] = ['2027-01-05', '2027-05-16'];

async function next(page: Page, step: string) {
  await press(page, 'Next');
  await expect(heading(page, step)).toBeVisible();
}

async function onboard(page: Page) {
  await page.clock.install({ time: new Date(`${TODAY}T07:00Z`) });
  await page.goto('/');
  await signUp(page, ATHLETE);
  await radio(page, 'Female').click();
  await field(page, 'Birth year').fill('1992');
  await field(page, 'Height').fill('170');
  await field(page, 'Weight').fill('62,5');
  await next(page, 'Your goal race');
  await page.getByRole('combobox', { name: 'Race distance' }).selectOption({ label: 'Marathon' });
  await page.getByLabel('Race date').fill(RACE_DAY);
  await next(page, 'Your running plan');
  await next(page, 'Your lifting');
  await radio(page, /^5\/3\/1/).click();
  await field(page, 'Squat').fill('100');
  await next(page, 'Your recovery');
  await press(page, 'Build my plan');
  await press(page, 'Start free trial');
}

test('check 1: a new plan is built', async ({ page }) => {
  await onboard(page);
  await expect(group(page, 'Your day')).toContainText(/Easy run.*(Squat|Press|Deadlift)/);
  await expect(group(page, 'Marathon in')).toContainText('131 days');

  await openTab(page, 'Calendar');
  for (let week = 1; week <= 18; week++) {
    await press(page, 'Next week');
    await expect(heading(page, new RegExp(`^Week ${week} of 18`))).toBeVisible();
    await expect(button(page, /^Move .*( run|Intervals)/).first()).toBeVisible();
    await expect(button(page, /^Move (Squat|Bench|Deadlift|Press)/).first()).toBeVisible();
  }
  await expect(group(page, /^Sunday 16/)).toContainText('Marathon');
});

test('a run and a lift are logged, and found after a reload and on a second phone', async ({
  page,
  anotherPhone,
}) => {
  await onboard(page);
  await press(page, 'Log run');
  await field(page, 'Distance').fill('6,2');
  await field(page, 'Duration').fill('37:12');
  await radio(page, 'Effort 4').click();
  await press(page, 'Save run');

  await press(page, 'Start lift');
  await field(page, 'Reps').fill('7');
  for (let step: string | null = null; step !== 'Finish lift';) {
    await press(page, 'Complete set');
    step = await button(page, /^(Skip rest|Finish lift)$/).getAttribute('aria-label');
    await press(page, step!);
  }

  async function expectBothLogs(phone: Page) {
    await expect(group(phone, 'Run')).toContainText('6.2 km in 37:12');
    await expect(group(phone, 'Lift')).toContainText('Done');
    await press(phone, 'Edit lift');
    await expect(phone.getByRole('button', { name: /7 × / })).toBeVisible();
    await press(phone, 'Back');
  }
  await expectBothLogs(page);
  await page.reload();
  await expectBothLogs(page);

  const second = await anotherPhone();
  await second.clock.setFixedTime(new Date(`${TODAY}T19:00Z`));
  await second.reload();
  await signIn(second, ATHLETE);
  await expectBothLogs(second);
});
