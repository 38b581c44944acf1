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
  openTab,
  test,
} from './support';

const ring = (page: Page, score: number) =>
  page.getByRole('img', { name: `Recovery score ${score} of 100` });

/** The day after the first Monday holds a hard run and a lift. */
const TUESDAY = plusDays(MONDAY, 1);

test('check 4: baseline still building', async ({ page, openAthlete }) => {
  // Today's readings would make a deep red day if they were scored.
  const days = [70, 68, 25].map((hrvMs, i) => ({
    date: plusDays(MONDAY, i - 1),
    hrvMs,
    sleepMin: 240,
  }));
  await openAthlete({ today: TUESDAY, edits: () => addReadings([], days, 'file') });

  await expect(group(page, 'Recovery')).toContainText('Building baseline (3/5 days)');
  await expect(group(page, 'Recovery')).toContainText('first score comes in 3 days');
  await expect(group(page, 'Run')).toContainText(/Tempo run|Intervals/);
  await expect(group(page, 'Lift')).toBeVisible();
  await expect(page.getByText(/^(Eased|Pushed)/)).toHaveCount(0);
  await expectAccessible(page);
});

test('the card adds up to the score, and says how it works', async ({ page, openAthlete }) => {
  await openAthlete({ edits: (_, today) => readingsForBand('red', today) });
  await expect(ring(page, 30)).toBeVisible();
  await expect(group(page, 'Recovery')).toContainText(/Red.*HRV is 19% below your average/);
  await expect(group(page, 'Readings')).toContainText(/50 msBelow normal.*50 bpmNormal.*8 h/);

  await button(page, /^Recovery score 30 of 100\. Red\..*HRV is 19% below/).press('Enter');
  const sheet = page.getByRole('dialog');
  await expect(group(sheet, 'Every day starts at')).toContainText('50');
  await expect(group(sheet, 'HRV')).toContainText(
    /50 ms−20Below your normal 56–69 ms · From a file/,
  );
  await expect(group(sheet, 'Score')).toContainText('30');
  await button(page, 'Close').click();

  await openTab(page, 'Recovery');
  await button(page, 'How the score works').click();
  await expect(page.getByRole('dialog')).toContainText('not medical advice');
  await expectAccessible(page);
});

test('a typed reading is checked, wins over the file, and can be removed', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({ edits: (_, today) => readingsForBand('yellow', today) });
  await openTab(page, 'Recovery');
  await button(page, 'Type readings').click();
  const hrv = page.getByRole('textbox', { name: 'HRV' });
  await hrv.fill('620');
  await page.getByRole('textbox', { name: 'Sleep' }).fill('7:75');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a number from 1 to 500 ms.')).toBeVisible();
  await expect(page.getByText('Enter a time up to 24 hours')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
  await hrv.fill('40,5');
  await page.getByRole('textbox', { name: 'Sleep' }).fill('7:30');
  await button(page, 'Save').click();
  await expect(ring(page, 7)).toBeVisible();
  await openTab(page, 'Today');
  await button(page, /^Recovery score 7 of 100/).click();
  await expect(page.getByRole('dialog')).toContainText('Consider a rest day');

  await page.goto('/readings');
  await expect(hrv).toHaveValue('40.5');
  await button(page, 'Remove typed readings').click();
  await expect(ring(page, 50)).toBeVisible();
});

test('the history words its charts, and a tapped day shows what was adjusted', async ({
  page,
  openAthlete,
}) => {
  const longAgo = [{ date: '2026-10-20', hrvMs: 77 }];
  await openAthlete({
    today: plusDays(TUESDAY, 1),
    edits: () => [...readingsForBand('red', TUESDAY), ...addReadings([], longAgo, 'file')],
  });
  await openTab(page, 'Recovery');
  await expect(page.getByRole('img', { name: / chart\. / })).toHaveCount(4);
  const scores = page.getByRole('img', { name: /^Score chart\. Scored on 10 of 30 days: 1 red/ });
  // Each bar is one closed outline.
  expect((await scores.innerHTML()).match(/\dZ/g)).toHaveLength(10);
  await expectAccessible(page);

  const { width } = (await scores.boundingBox())!;
  await scores.click({ position: { x: width - 15, y: 60 } });
  const sheet = page.getByRole('dialog', { name: 'Tuesday 2 February' });
  await expect(sheet).toContainText('From a file');
  await expect(sheet).toContainText('an easy run at 70% of the distance');
  await expectAccessible(page);
  await button(page, 'Day after').click();
  await expect(page.getByRole('dialog')).toContainText('No HRV yet today.');
  await button(page, 'Close').click();

  await button(page, /^HRV trend/).click();
  await expect(page.getByRole('img', { name: /^HRV trend chart\. Your 7-day mean/ })).toBeVisible();
  await button(page, 'Close').click();

  for (let turn = 0; turn < 3; turn++) await button(page, 'Earlier 30 days').click();
  await expect(page.getByRole('img', { name: /^HRV chart\. Averaged 77 ms/ })).toBeVisible();
});

test('typed readings survive a change of date, and a future date is refused', async ({
  page,
  openAthlete,
}) => {
  await openAthlete();
  await button(page, 'Type readings').click();
  await page.getByRole('textbox', { name: 'HRV' }).fill('64');
  await page.getByLabel('Morning of').fill(TUESDAY);
  await button(page, 'Save').click();
  await expect(page.getByText('Choose today or an earlier day.')).toBeVisible();
  await page.getByLabel('Morning of').fill(plusDays(MONDAY, -1));
  await button(page, 'Save').click();
  await openTab(page, 'Recovery');
  await button(page, /^Day by day/).click();
  await expect(page.getByRole('button', { name: /^Sun 31 Jan 64 ms/ })).toBeVisible();
});
