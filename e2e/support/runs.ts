import { expect, type Page } from '@playwright/test';

import { button, press } from './controls';

export const loggedRun = (page: Page, km: string) =>
  page
    .getByText(new RegExp(`${km} km`))
    .filter({ visible: true })
    .first();

export async function openRunLog(page: Page, date: string): Promise<void> {
  await page.goto(`/run?date=${date}`);
  await expect(button(page, 'Save run')).toBeVisible();
}

export async function submitRun(page: Page, km: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Distance' }).fill(km);
  await page.getByRole('textbox', { name: 'Duration' }).fill('42:00');
  await page.getByRole('radio', { name: 'Effort 5' }).click();
  await press(page, 'Save run');
}

export async function saveRun(page: Page, km: string): Promise<void> {
  await submitRun(page, km);
  await expect(loggedRun(page, km)).toBeVisible();
}

/** Saves a run in each of two tabs at once, and finds each in the other. */
export async function expectTabsToShareRuns(page: Page, tab: Page, date: string): Promise<void> {
  await Promise.all([openRunLog(page, date), openRunLog(tab, date)]);
  await Promise.all([saveRun(page, '7.3'), saveRun(tab, '8.4')]);
  await expect(loggedRun(page, '8.4')).toBeVisible();
  await expect(loggedRun(tab, '7.3')).toBeVisible();
}
