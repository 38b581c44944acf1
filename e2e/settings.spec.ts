import { readFileSync } from 'node:fs';

import {
  button,
  expect,
  expectAccessible,
  field,
  group,
  heading,
  openTab,
  press,
  radio,
  test,
} from './support';

const PROFILE = /^Weight and profile/;

test('case 12: 185 lb survives a save in kg', async ({ page, openAthlete }) => {
  await openAthlete();
  await openTab(page, 'Settings');
  await expectAccessible(page);
  await radio(page, 'lb').click();
  await press(page, PROFILE);
  await field(page, 'Weight').fill('900');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a number from 66.2 to 551.1 lb.');
  await field(page, 'Weight').fill('185');
  await press(page, 'Save');

  await radio(page, 'kg').click();
  await press(page, PROFILE);
  await expect(field(page, 'Weight')).toHaveValue('83.91');
  await press(page, 'Save');
  await radio(page, 'lb').click();
  await expect(button(page, PROFILE)).toContainText('185 lb');

  await openTab(page, 'Today');
  await expect(group(page, 'Nutrition')).toContainText('151');
});

test('the export holds every record, also months that are not loaded', async ({
  page,
  openAthlete,
}) => {
  const { records: recordSet } = await openAthlete({ today: '2027-06-01', lived: true });
  await page.clock.setSystemTime(new Date('2027-09-01T08:00Z'));
  await page.goto('/settings');
  const download = page.waitForEvent('download');
  await press(page, 'Export my data');
  await press(page, /^Everything /);
  const { records } = JSON.parse(readFileSync(await (await download).path(), 'utf8'));
  const ids = (logs: readonly { id: string }[]) => logs.map(({ id }) => id).sort();
  expect(ids(records.SessionLog)).toEqual(ids(recordSet.SessionLog));
  expect(records.User).toEqual(recordSet.User);
});

test('a refused notification permission shows as off', async ({ page, openAthlete }) => {
  await openAthlete();
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Morning reminder' }).click();
  await expect(page.getByText(/Notifications are turned off/)).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Morning reminder' })).not.toBeChecked();
});

test('the privacy page opens without an account', async ({ page }) => {
  await page.goto('/privacy');
  await expect(group(page, 'Health data')).toContainText('writes nothing');
  await expectAccessible(page);
  await press(page, 'Back');
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('an unknown link opens Today, or else Welcome', async ({ page, openAthlete }) => {
  await page.goto('/no/such/page');
  await expect(button(page, 'Sign in')).toBeVisible();
  await openAthlete();
  await page.goto('/no/such/page?x=1');
  await expect(heading(page, 'Today')).toBeVisible();
});

test('a screen that throws shows the way back', async ({ page, openAthlete }) => {
  await openAthlete({ today: '2027-03-02', lived: true });
  await page.addInitScript(() => {
    const { log10 } = Math;
    // Breaks one screen's chart, as a bug in it would.
    Math.log10 = (value) => {
      if (location.pathname === '/review' && !sessionStorage.mended) throw new Error('A bug');
      return log10(value);
    };
  });
  await page.goto('/review');
  await expect(page.getByText('This screen hit a problem')).toBeVisible();
  await page.evaluate(() => (sessionStorage.mended = true));
  await press(page, 'Back to Today');
  await expect(heading(page, 'Today')).toBeVisible();
});
