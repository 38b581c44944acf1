import type { Page } from '@playwright/test';

import { expect, expectAccessible, openTab, press, signIn, test } from './support';

const ARRIVING = 'Older history is still arriving';
const OLD_DAY = '/day/2027-02-02';

async function textAt(page: Page, path: string, sign: RegExp) {
  await page.goto(path);
  await expect(page.locator('body')).toContainText(sign);
  return (await page.locator('body').innerText()).replace(new RegExp(`${ARRIVING}\\s*`, 'i'), '');
}

test('a new phone opens with the right loads before the older months arrive', async ({
  page,
  openAthlete,
  anotherPhone,
}) => {
  const summarySent = page.waitForResponse('**/sync/summary');
  const athlete = await openAthlete({ today: '2027-06-01', lived: true });
  await summarySent;
  const loads = await textAt(page, '/maxes', /Squat/);
  const oldDay = await textAt(page, OLD_DAY, /Done/);

  const phone = await anotherPhone();
  await phone.clock.install({ time: athlete.now });
  await phone.reload();
  await phone.route(/sync\/pull.*limit=/, (route) => route.abort());
  await signIn(phone, athlete);
  await expect(phone.getByText(ARRIVING)).toBeVisible();
  await openTab(phone, 'Settings');
  await press(phone, 'Export my data');
  await press(phone, /^Everything /);
  await expect(phone.getByText('once your older history has arrived')).toBeVisible();
  await expectAccessible(phone);
  expect(await textAt(phone, '/maxes', /Squat/)).toBe(loads);

  await phone.goto(OLD_DAY);
  await expect(phone.getByText('Not here yet')).toBeVisible();
  await phone.unrouteAll();
  await expect(phone.getByText(ARRIVING)).toHaveCount(0);
  await expect(phone.locator('body')).toHaveText(oldDay, { useInnerText: true });
  expect(await textAt(phone, '/maxes', /Squat/)).toBe(loads);
});
