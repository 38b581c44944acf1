import type { Page } from '@playwright/test';

import { group, press } from './controls';

/** Opens one of Today's sessions, and returns its sheet. */
export async function openSession(page: Page, kind: 'Run' | 'Lift') {
  await group(page, kind).getByRole('button').first().click();
  return page.getByRole('dialog');
}

export async function report(page: Page, trouble: string) {
  await press(page, /^Sore, ill, injured or away/);
  await page.getByRole('button', { name: trouble }).click();
}
