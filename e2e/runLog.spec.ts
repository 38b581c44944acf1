import type { Page } from '@playwright/test';

import type { RecordSet } from '@/domain/records/recordSet';
import { calendarOf } from '@/domain/schedule/timeline';
import { plusDays } from '@/domain/time/civil';

import {
  button,
  expect,
  expectAccessible,
  field,
  group,
  heading,
  MONDAY,
  press,
  radio,
  test,
} from './support';

const firstRunDay = (records: RecordSet) =>
  calendarOf(records).find(({ kind }) => kind === 'run')!.date;

const runCard = (page: Page) => group(page, 'Run');

test('a run is checked, saved, edited and deleted', async ({ page, openAthlete }) => {
  await openAthlete({ today: firstRunDay });
  await press(page, 'Log run');
  await field(page, 'Distance').fill('4,2,5');
  await field(page, 'Duration').fill('45:75');
  await field(page, 'Average heart rate (optional)').fill('400');
  await press(page, 'Save run');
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
    await expect(group(page, 'Pace')).toContainText(`${pace} /km`);
  }
  await field(page, 'Average heart rate (optional)').fill('152');
  await radio(page, 'Effort 7').click();
  await press(page, 'Save run');
  await expect(runCard(page)).toContainText('45:30');

  await press(page, 'Dismiss');
  await press(page, 'Edit run');
  await expect(field(page, 'Average heart rate (optional)')).toHaveValue('152');
  await field(page, 'Duration').fill('50:10');
  await press(page, 'Save run');
  await expect(runCard(page)).toContainText('50:10');

  await press(page, 'Dismiss');
  await press(page, 'Edit run');
  await press(page, 'Delete this run');
  await press(page, 'Delete');
  await expect(button(page, 'Log run')).toBeVisible();
  await press(page, 'Undo');
  await expect(runCard(page)).toContainText('50:10');
});

test('an implausible pace asks first, and so does leaving', async ({ page, openAthlete }) => {
  await openAthlete();
  await press(page, 'Add a run');
  await field(page, 'Distance').fill('12');
  await field(page, 'Duration').fill('1:05');
  await radio(page, 'Effort 3').click();
  await press(page, 'Back');
  await expect(page.getByRole('dialog')).toContainText('Leave without saving?');
  await press(page, 'Cancel');

  await press(page, 'Save run');
  await expect(page.getByRole('dialog')).toContainText('12 km in 1:05 is 0:05 /km');
  await press(page, 'Save anyway');
  await expect(heading(page, 'Today')).toBeVisible();
  await expect(button(page, /12 km.*1:05/)).toHaveCount(1);

  await press(page, 'Add a run');
  await field(page, 'Distance').fill('5');
  await press(page, 'Back');
  await press(page, 'Discard');
  await expect(heading(page, 'Today')).toBeVisible();
});

test('a link to a day or a log that does not exist says what to do', async ({
  page,
  openAthlete,
}) => {
  await openAthlete();
  for (const link of ['/run?date=soon', '/lift?log=gone']) {
    await page.goto(link);
    await press(page, 'Back to Today');
    await expect(heading(page, 'Today')).toBeVisible();
  }
});

test('a run added on a running day is that day’s run, unless it is marked as extra', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({ today: firstRunDay });
  const isPlanned = page.getByRole('switch', { name: 'This is the day’s planned run' });
  await press(page, 'Add a run');
  await expect(isPlanned).toBeChecked();
  await isPlanned.click();
  await field(page, 'Distance').fill('7');
  await field(page, 'Duration').fill('41');
  await radio(page, 'Effort 3').click();
  await button(page, 'Save run').dblclick({ delay: 60 });
  await expect(button(page, 'Log run')).toBeVisible();
  await expect(heading(page, 'Today')).toBeVisible();

  await press(page, /^Extra run/);
  await isPlanned.click();
  await press(page, 'Save run');
  await expect(runCard(page)).toContainText('41:00');
  await expect(button(page, /^Extra run/)).toBeHidden();
});

async function fillRun(page: Page, km: string, minutes: string) {
  await field(page, 'Distance').fill(km);
  await field(page, 'Duration').fill(minutes);
  await radio(page, 'Effort 4').click();
}

test('a short jog leaves the planned run open, and Edit run ties and unties it', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({ today: firstRunDay });
  const isPlanned = page.getByRole('switch', { name: 'This is the day’s planned run' });
  await press(page, 'Add a run');
  await fillRun(page, '2', '12');
  await expect(isPlanned).not.toBeChecked();
  await press(page, 'Save run');
  await expect(button(page, 'Log run')).toBeVisible();

  await press(page, /^Extra run/);
  await isPlanned.click();
  await press(page, 'Save run');
  await expect(runCard(page)).toContainText('12:00');

  await press(page, 'Dismiss');
  await press(page, 'Edit run');
  await isPlanned.click();
  await press(page, 'Save run');
  await expect(button(page, /^Extra run/)).toBeVisible();
  await expect(button(page, 'Log run')).toBeVisible();
});

test('today’s form, dated to Tuesday, logs Tuesday’s run', async ({ page, openAthlete }) => {
  const tuesday = plusDays(MONDAY, 1);
  await openAthlete({ today: plusDays(MONDAY, 3) });
  await press(page, 'Log run');
  await page.getByLabel('Date', { exact: true }).fill(tuesday);
  await fillRun(page, '8', '44');
  await expect(page.getByRole('switch', { name: 'This is the day’s planned run' })).toBeChecked();
  await expect(page.getByRole('switch', { name: /^This is the run planned/ })).not.toBeChecked();
  await expectAccessible(page);
  await press(page, 'Save run');
  await expect(button(page, 'Log run')).toBeVisible();
  await page.goto(`/day/${tuesday}`);
  await expect(runCard(page)).toContainText('44:00');
});
