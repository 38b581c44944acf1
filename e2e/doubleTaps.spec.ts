import type { Locator, Page } from '@playwright/test';

import { plusDays } from '@/domain/time/civil';

import {
  button,
  expect,
  field,
  heading,
  middleOf,
  MONDAY,
  readingsForBand,
  openTab,
  press,
  signUp,
  test,
  type Point,
} from './support';

/** Unlike a locator's click, these do not wait until anything is ready for them. */
async function tapTwice(page: Page, { x, y }: Point) {
  await page.mouse.click(x, y);
  await page.waitForTimeout(80);
  await page.mouse.click(x, y);
}

async function doubleTap(target: Locator) {
  await target.click({ trial: true });
  await tapTwice(target.page(), await middleOf(target));
}

async function fillProfile(page: Page) {
  await page.goto('/');
  await signUp(page, { email: 'new@example.com', password: 'a long easy run' });
  await field(page, 'Birth year').fill('1991');
  await field(page, 'Height').fill('170');
  await field(page, 'Weight').fill('62');
}

test('a double tap on Next or Back moves one step', async ({ page }) => {
  await fillProfile(page);
  await doubleTap(button(page, 'Next'));
  await button(page, 'Back').click({ trial: true });
  await expect(heading(page, 'Your goal race')).toBeVisible();

  await doubleTap(button(page, 'Back'));
  await press(page, 'Next');
  await press(page, 'Back');
  await expect(field(page, 'Weight')).toHaveValue('62');
});

test('a double tap on Delete account only asks', async ({ page, openAthlete }) => {
  await openAthlete();
  await openTab(page, 'Settings');
  const row = button(page, 'Delete account');
  await row.click();
  const confirm = await middleOf(button(page.getByRole('dialog'), 'Delete account'));
  await press(page, 'Cancel');
  await row.click({ trial: true });

  // The row is scrolled to just where the confirmation comes up.
  await page.mouse.wheel(0, (await middleOf(row)).y - confirm.y);
  await expect.poll(async () => Math.abs((await middleOf(row)).y - confirm.y)).toBeLessThan(20);
  await tapTwice(page, confirm);
  await press(page, 'Cancel');
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('nothing closes a deletion that is under way', async ({ page, openAthlete }) => {
  await openAthlete();
  await openTab(page, 'Settings');
  await press(page, 'Delete account');
  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  await page.route('**/*', (route) => answered.then(() => route.continue()));
  const sheet = page.getByRole('dialog');
  await button(sheet, 'Delete account').click();

  await expect(button(sheet, 'Cancel')).toBeDisabled();
  await expect(button(sheet, 'Close')).toBeDisabled();
  await page.mouse.click(195, 40);
  await page.keyboard.press('Escape');
  await expect(sheet).toBeVisible();
  answer();
  await expect(field(page, 'Email')).toBeVisible();
});

test('a double tap on Undo does not reapply', async ({ page, openAthlete }) => {
  await openAthlete({
    today: plusDays(MONDAY, 1),
    edits: (_, today) => readingsForBand('red', today),
  });
  await doubleTap(button(page, 'Undo').first());
  await button(page, 'Reapply').click({ trial: true });
  await expect(page.getByText('Adjustment undone')).toBeVisible();
});

test('quick taps count on a stepper, elsewhere, and from the keyboard', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({
    today: plusDays(MONDAY, 1),
    edits: (_, today) => readingsForBand('red', today),
  });
  await button(page, 'Undo').first().press('Enter');
  await button(page, 'Reapply').press('Enter');
  await expect(page.getByText('Adjustment undone')).toBeHidden();

  await press(page, 'Start lift');
  await field(page, 'Reps').fill('5');
  await doubleTap(button(page, 'Increase Reps'));
  await expect(field(page, 'Reps')).toHaveValue('7');

  const less = await middleOf(button(page, 'Decrease Reps'));
  await press(page, 'Add RPE');
  await page.mouse.click(less.x, less.y);
  await expect(field(page, 'Reps')).toHaveValue('6');
});

test('a stopped clock does not keep a button covered', async ({ page }) => {
  await page.clock.install({ time: new Date(`${MONDAY}T08:00Z`) });
  await fillProfile(page);
  await page.clock.pauseAt(new Date(`${MONDAY}T09:00Z`));
  await press(page, 'Next');
  await press(page, 'Next');
  await expect(heading(page, 'Your running plan')).toBeVisible();
});
