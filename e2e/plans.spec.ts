import type { Page } from '@playwright/test';

import { button, expect, expectAccessible, group, openTab, press, test } from './support';

/** The Tuesday of week 5 in an 18-week marathon plan that ends on 6 June. */
const WEEK_FIVE = '2027-03-02';

const row = (page: Page, name: string) => button(page, new RegExp(`^${name}`));

/** Each day of this week, as the Calendar lists it. */
async function thisWeek(page: Page) {
  await openTab(page, 'Calendar');
  const days = group(page, /^\w+day \d/);
  await expect(days).toHaveCount(7);
  return days;
}

test('a new running plan is previewed, joined at this week, and undone', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({ today: WEEK_FIVE, lived: true });
  await openTab(page, 'Plans');
  await expect(group(page, 'Current plan')).toContainText('Week 5 of 18');
  await expectAccessible(page);
  const chart = group(page, 'Your weeks').getByRole('img');
  const runSoFar = /You have run .*/.exec((await chart.getAttribute('aria-label')) ?? '')![0];
  const weekBefore = await (await thisWeek(page)).allTextContents();
  await openTab(page, 'Plans');

  await row(page, 'Running plan').click();
  await page.getByRole('radio', { name: /^Advanced/ }).click();
  await expect(group(page, 'Chosen plan')).toContainText('You join at week 5 of 18.');
  await press(page, 'Preview changes');
  await expect(group(page, 'Running plan')).toContainText('Was: Intermediate marathon');
  await expect(group(page, 'Your next seven days')).toContainText(/Long run · 1\d/);
  await expectAccessible(page);
  await press(page, 'Rebuild my plan');

  await expect(group(page, 'Current plan')).toContainText('Advanced marathon');
  await expect(group(page, 'Current plan')).toContainText('Week 5 of 18');
  await expect(chart).toHaveAccessibleName(new RegExp(`over 18 weeks.* ${runSoFar}`));

  await press(page, 'Undo');
  await expect(group(page, 'Current plan')).toContainText('Intermediate marathon');
  await expect(await thisWeek(page)).toHaveText(weekBefore);
});

test('a change of race can be undone when the old race is days away', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({ today: '2027-05-27' });
  await openTab(page, 'Plans');
  await row(page, 'Goal race').click();
  await page.getByRole('combobox', { name: 'Race distance' }).selectOption({ label: '10K' });
  await page.getByLabel('Race date').fill('2027-06-05');
  await expect(page.getByRole('alert')).toContainText('not brought forward');
  await page.getByLabel('Race date').fill('2027-08-22');
  await press(page, 'Preview changes');
  await press(page, 'Rebuild my plan');
  await expect(group(page, 'Current plan')).toContainText('10K on Sun 22 Aug 2027');

  await press(page, 'Undo');
  await expect(group(page, 'Current plan')).toContainText('Marathon on Sun 6 Jun 2027');
  await expect(group(page, 'Current plan')).toContainText('10 days to go');
});

test('a marathon in 18 days becomes the half, and its target follows', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({ today: '2027-05-19', race: { targetTimeSec: 4 * 3600 } });
  await openTab(page, 'Plans');
  await row(page, 'Goal race').click();
  await page
    .getByRole('combobox', { name: 'Race distance' })
    .selectOption({ label: 'Half marathon' });
  await expect(page.getByLabel('Target time (optional)')).toHaveValue('1:56:00');
  await press(page, 'Preview changes');
  await press(page, 'Rebuild my plan');
  await expect(group(page, 'Current plan')).toContainText('Half marathon on Sun 6 Jun 2027');
});

test('base training follows a race by itself, on both phones', async ({
  page,
  openAthlete,
  anotherPhone,
}) => {
  const athlete = await openAthlete({ planId: '5k-intermediate-6', today: '2027-03-23' });
  for (const phone of [page, await anotherPhone(athlete)]) {
    await openTab(phone, 'Plans');
    await expect(group(phone, 'Current plan')).toContainText('Base training');
    await expect((await thisWeek(phone)).getByText(/Long run/)).toHaveCount(1);
  }
  await openTab(page, 'Today');
});

test('days and the lifting program change, and reach another phone', async ({
  page,
  openAthlete,
  anotherPhone,
}) => {
  const athlete = await openAthlete({ today: WEEK_FIVE });
  await openTab(page, 'Plans');
  await row(page, 'My week').click();
  await group(page, 'Days off').getByRole('checkbox', { name: 'Sunday' }).click();
  await expect(page.getByRole('alert')).toContainText(
    'Sunday is both your long-run day and a day off',
  );
  await page.getByRole('radio', { name: 'Saturday' }).click();
  await press(page, 'Preview changes');
  await press(page, 'Rebuild my plan');
  const days = await thisWeek(page);
  await expect(days.nth(5)).toContainText('Long run');
  await expect(days.nth(6)).toContainText('Rest');

  await openTab(page, 'Plans');
  await row(page, 'Lifting program').click();
  await page.getByRole('radio', { name: /^5×5/ }).click();
  await press(page, 'Back');
  await press(page, 'Cancel');
  await press(page, 'Preview changes');
  await press(page, 'Rebuild my plan');
  await expect(await thisWeek(page)).toContainText(['Squat, bench and row']);

  const other = await anotherPhone(athlete);
  await openTab(other, 'Plans');
  await expect(row(other, 'My week')).toContainText('Long run on Saturday · Off Sun');
});

test('a result turns effort words into paces, on Plans and on Today', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({ today: '2027-02-02' });
  await expect(page.getByText(/1 km comfortably hard/)).toBeVisible();
  await openTab(page, 'Plans');
  await press(page, /^Paces and progress/);
  await press(page, 'Add a result');
  await page.getByRole('combobox', { name: 'Result distance' }).selectOption({ label: '10K' });
  await page.getByRole('textbox', { name: 'Result time' }).fill('12:00');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Enter a 10K time from 26:00 to 2:30:00');
  await page.getByRole('textbox', { name: 'Result time' }).fill('41:21');
  await press(page, 'Save');

  await expect(group(page, 'Your paces')).toContainText('4:15 /km');
  await expect(group(page, 'Your paces')).toContainText(/Predicted finish: 3:2\d:/);
  await expectAccessible(page);
  await press(page, 'Back');
  await expect(row(page, 'Paces and progress')).toContainText(/Predicted finish: 3:2\d:/);
  await openTab(page, 'Today');
  await expect(page.getByText(/1 km at 4:15 \/km with 1 min jog/)).toBeVisible();
});
