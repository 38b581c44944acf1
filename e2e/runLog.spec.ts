import type { Page } from '@playwright/test';

import type { Journal } from '@/domain/journal/journal';
import { calendarOf } from '@/domain/schedule/timeline';

import { expect, expectAccessible, test } from './support';

const firstRunDay = (journal: Journal) =>
  calendarOf(journal).find(({ kind }) => kind === 'run')!.date;

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name });
const runCard = (page: Page) => page.getByRole('group', { name: 'Run', exact: true });

test('a run is checked, saved, edited and deleted', async ({ page, openAthlete }) => {
  await openAthlete({ today: firstRunDay });
  await button(page, 'Log run').click();
  await field(page, 'Distance').fill('4,2,5');
  await field(page, 'Duration').fill('45:75');
  await field(page, 'Average heart rate').fill('400');
  await button(page, 'Save run').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a number from 0.1 to 500 km.',
    'Enter a time like 45, 45:30 or 1:05:00.',
    'Pick how hard it felt, from 1 to 10.',
    'Enter a whole number from 30 to 250.',
  ]);
  await expectAccessible(page);

  await field(page, 'Distance').fill('10');
  for (const [typed, pace] of [
    ['45', '4:30'],
    ['1:05:00', '6:30'],
    ['45:30', '4:33'],
  ] as const) {
    await field(page, 'Duration').fill(typed);
    await expect(page.getByRole('group', { name: 'Pace' })).toContainText(`${pace} /km`);
  }
  await field(page, 'Average heart rate').fill('152');
  await page.getByRole('radio', { name: 'Effort 7' }).click();
  await button(page, 'Save run').click();
  await expect(runCard(page)).toContainText('45:30');

  await button(page, 'Dismiss').click();
  await button(page, 'Edit run').click();
  await expect(field(page, 'Average heart rate')).toHaveValue('152');
  await field(page, 'Duration').fill('50:10');
  await button(page, 'Save run').click();
  await expect(runCard(page)).toContainText('50:10');

  await button(page, 'Dismiss').click();
  await button(page, 'Edit run').click();
  await button(page, 'Delete this run').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Log run')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(runCard(page)).toContainText('50:10');
});

test('an implausible pace asks first, and so does leaving', async ({ page, openAthlete }) => {
  await openAthlete();
  await button(page, 'Log an extra run').click();
  await field(page, 'Distance').fill('12');
  await field(page, 'Duration').fill('1:05');
  await page.getByRole('radio', { name: 'Effort 3' }).click();
  await button(page, 'Back').click();
  await expect(page.getByRole('dialog')).toContainText('Leave without saving?');
  await button(page, 'Cancel').click();

  await button(page, 'Save run').click();
  await expect(page.getByRole('dialog')).toContainText('12 km in 1:05 is 0:05 /km');
  await button(page, 'Save anyway').click();
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  await expect(page.getByText(/12 km.*1:05/)).toHaveCount(1);

  await button(page, 'Log an extra run').click();
  await field(page, 'Distance').fill('5');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
});

test('a link to a day or a log that does not exist says what to do', async ({
  page,
  openAthlete,
}) => {
  await openAthlete();
  for (const link of ['/run?date=soon', '/lift?log=gone']) {
    await page.goto(link);
    await button(page, 'Back to Today').click();
    await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  }
});
