import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { plusDays } from '@/domain/time/civil';

import { button, expect, expectAccessible, group, MONDAY, openTab, test } from './support';

async function chooseFile(page: Page, ...texts: string[]) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file$/ }).click();
  const files = texts.map((text, index) => ({
    name: `export${index + 1}.csv`,
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  }));
  await (await chooser).setFiles(files);
}

test('an import asks about dates, lists a bad row, and changes nothing twice', async ({
  page,
  openAthlete,
}) => {
  await openAthlete();
  await button(page, 'Import a file').click();
  await chooseFile(page, '%PDF-1.7');
  await expect(page.getByRole('alert')).toContainText('That is a PDF');

  // The first row is older than the months that the app holds in memory.
  const rows = ['01/03/2025;61;50;7:40', '02/03/2025;900;51;7:10', '01/02/2027;58,5;49;8:05'];
  const text = ['My export', 'Date;HRV;Resting HR;Sleep', ...rows].join('\r\n');
  await chooseFile(page, text);
  await button(page, 'Day first: Sat 1 Mar 2025').click();
  await expect(group(page, 'Left out (1)')).toContainText('Row 4: HRV “900” is outside 1–500 ms');
  await expect(page.getByRole('row', { name: '1 Feb 59 ms 49 bpm 8 h 5 min' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Import 3 days').click();
  await expect(group(page, 'Recovery')).toContainText('Building baseline (1/5 days)');

  await page.goto('/import');
  await chooseFile(page, text);
  await button(page, 'Day first: Sat 1 Mar 2025').click();
  await expect(page.getByText('Everything in this file is already here.')).toBeVisible();
  await expect(group(page, 'Already here')).toContainText('3');
});

test('unknown headings are pointed at, and a correction is previewed and taken back', async ({
  page,
  openAthlete,
}) => {
  await openAthlete();
  await page.goto('/import');
  const days = [60, 62, 58, 61, 59, 60].map(
    (hrv, index) => `${plusDays(MONDAY, index - 5)},${hrv}`,
  );
  await chooseFile(page, ['Date,Morning HRV', ...days].join('\n'));
  await page.getByRole('combobox', { name: 'HRV' }).selectOption({ label: 'Morning HRV (60)' });
  await button(page, 'Read the file').click();
  await button(page, 'Import 6 days').click();
  await expect(page.getByText('Imported 6 days')).toBeVisible();

  await page.goto('/import');
  await chooseFile(page, `date,hrv\n${MONDAY},40`);
  await expect(page.getByText(/Today’s score will go from 50 to 0/)).toBeVisible();
  await expect(group(page, 'Changed readings (1)')).toContainText('HRV 60 ms → 40 ms');
  await button(page, 'Import 1 day').click();
  await expect(page.getByText('Imported 1 day')).toBeVisible();

  await page.goto('/import');
  await page.getByRole('button', { name: /1 day ·/ }).click();
  await button(page, 'Take back').click();
  await expect(page.getByText('Import taken back')).toBeVisible();
  await page.goto('/');
  await expect(page.getByRole('img', { name: 'Recovery score 50 of 100' })).toBeVisible();
});

test('the columns and the HRV method of a preview can be changed', async ({
  page,
  openAthlete,
}) => {
  await openAthlete();
  await page.goto('/import');
  await chooseFile(page, `date,hrv,evening\n${MONDAY},60,45`);
  const columns = button(page, /^Columns/);
  for (const [way, heading] of [
    ['Close', 'hrv'],
    ['Read the file', 'evening'],
  ] as const) {
    await columns.click();
    await page.getByRole('combobox', { name: 'HRV' }).selectOption({ label: 'evening (45)' });
    await button(page, way).click();
    await expect(columns).toContainText(`HRV from “${heading}”`);
  }
  await expect(group(page, 'Newest days')).toContainText('45 ms');

  await button(page, /^HRV is measured as/).click();
  await page.getByRole('radio', { name: /^SDNN/ }).click();
  await expect(button(page, /^HRV is measured as/)).toContainText('SDNN');
});

test('lifts and runs come in, offer a start, and go out again', async ({ page, openAthlete }) => {
  await openAthlete();
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Import from another app/ }).click();
  const start = `${plusDays(MONDAY, -3)} 18:00:00`;
  const lifts = [
    'Date,Exercise Name,Set Order,Weight,Reps',
    `${start},Squat (Barbell),1,150,5`,
    `${start},Kniebeuge vorn,1,80,5`,
    '2024-03-01 18:00:00,Yoke Carry,1,100,1',
  ];
  const runs = [
    'Date,Distance (km),Time',
    ...[2, 4, 9, 16].map((ago) => `${plusDays(MONDAY, -ago)},12,1:06:00`),
  ];
  await chooseFile(page, lifts.join('\n'), runs.join('\n'));
  await button(page, 'In kilograms').click();
  await page.getByRole('button', { name: /^Kniebeuge vorn/ }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('front sq');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Front squat/ })
    .click();
  await expect(group(page, 'Exercises (3)')).toContainText('as Front squat');
  await expectAccessible(page);
  await button(page, 'Import 2 lifts, 4 runs').click();

  await expect(group(page, 'Start from your history')).toContainText('→ 157.5 kg');
  await button(page, 'Use: Loads from your best recent sets').click();
  await expect(page.getByText('Loads set from your history')).toBeVisible();
  await button(page, 'Use: Four weeks of running').click();
  await expect(page.getByText('In use')).toBeVisible();

  await page.goto('/settings');
  await button(page, 'Export my data').click();
  const download = page.waitForEvent('download');
  await button(page, /^Sets /).click();
  const sets = readFileSync(await (await download).path(), 'utf8');
  expect(sets).toContain('Yoke Carry,work,100,1');
  await page.goto('/import');
  await chooseFile(page, sets);
  await expect(page.getByText('Everything in this file is already here.')).toBeVisible();
});
