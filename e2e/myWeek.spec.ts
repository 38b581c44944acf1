import type { Page } from '@playwright/test';

import {
  button,
  expect,
  expectAccessible,
  field,
  group,
  openTab,
  press,
  radio,
  signUp,
  test,
} from './support';

const row = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name}`) });
const dayRow = (page: Page, weekday: string) =>
  page.getByRole('group', { name: new RegExp(`^${weekday} \\d`) });

/** Signs up on Wednesday 6 January 2027 for a marathon, and opens the further choices. */
async function reachMoreChoices(page: Page, raceDate: string, weekly: string, longest: string) {
  await page.clock.install({ time: new Date('2027-01-06T08:00Z') });
  await page.goto('/');
  await signUp(page, { email: 'new@example.com', password: 'a long easy run' });
  await field(page, 'Birth year').fill('1991');
  await field(page, 'Height').fill('170');
  await field(page, 'Weight').fill('62');
  await press(page, 'Next');
  await page.getByRole('combobox', { name: 'Race distance' }).selectOption({ label: 'Marathon' });
  await page.getByLabel('Race date').fill(raceDate);
  await press(page, 'Next');
  await field(page, 'Weekly distance').fill(weekly);
  await field(page, 'Longest run').fill(longest);
  await row(page, 'More choices').click();
}

async function reachSummary(page: Page) {
  for (const name of ['Your lifting', 'Your recovery']) {
    await press(page, 'Next');
    await expect(page.getByRole('heading', { level: 1, name })).toBeVisible();
  }
}

async function buildPlan(page: Page) {
  await reachSummary(page);
  await press(page, 'Build my plan');
  await openTab(page, 'Calendar');
}

test('45 km a week, with a marathon and a half on the way', async ({ page }) => {
  await reachMoreChoices(page, '2027-05-16', '45', '16');
  await row(page, 'Add a tune-up race').click();
  await radio(page, 'Half').click();
  await page.getByLabel('Date', { exact: true }).fill('2027-05-09');
  await expect(page.getByRole('alert')).toContainText('Move it to Sat 1 May 2027 or earlier');
  await expect(button(page, 'Done')).toBeDisabled();
  await page.getByLabel('Date', { exact: true }).fill('2027-04-04');
  await press(page, 'Done');
  await expect(row(page, 'Half marathon tune-up')).toContainText('Sunday 4 April');
  await expectAccessible(page);
  await buildPlan(page);
  await radio(page, 'Month').click();
  for (const month of ['February', 'March', 'April']) {
    await press(page, 'Next month');
    await expect(page.getByText(`${month} 2027`)).toBeVisible();
  }
  const day = (date: string) => page.getByRole('button', { name: new RegExp(`^\\w+ ${date}:`) });
  await expect(day('4 April')).toHaveAccessibleName(/: Half marathon tune-up$/);
  for (const date of [2, 3, 5, 6, 7, 8, 9]) {
    await expect(day(`${date} April`)).not.toHaveAccessibleName(
      /Squat|Deadlift|Tempo|Interval|Long/i,
    );
  }
  await expect(day('11 April')).toHaveAccessibleName(/Long run/);
});

test('110 km a week, with a club night and a race 40 weeks off', async ({ page }) => {
  await reachMoreChoices(page, '2027-10-17', '110', '28');
  await row(page, 'Add a fixed run').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio', { name: 'Saturday' }).click();
  await field(page, 'Distance').fill('14');
  await press(page, 'Done');
  await expect(page.getByText('Your hard run on Saturday is next to your long run')).toBeVisible();
  await row(page, 'Every Saturday').click();
  await sheet.getByRole('radio', { name: 'Thursday' }).click();
  await press(page, 'Done');
  await buildPlan(page);
  await expect(dayRow(page, 'Thursday')).toContainText('Intervals · 14 km');

  await openTab(page, 'Plans');
  await row(page, 'My week').click();
  for (const name of ['Tuesday', 'Thursday'])
    await group(page, 'Gym days').getByRole('checkbox', { name }).click();
  await press(page, 'Preview changes');
  await press(page, 'Rebuild my plan');
  await expect(row(page, 'My week')).toContainText('Thu intervals · Gym Tue, Thu');
  await openTab(page, 'Calendar');
  await press(page, 'Next week');
  await expect(dayRow(page, 'Thursday')).toContainText('Intervals · 14 km');
  await expect(dayRow(page, 'Saturday')).not.toContainText('sets');
  await expect(dayRow(page, 'Thursday')).toContainText('sets');
});

test('a fixed run that is too short is warned of at sign-up, as at a change of plan', async ({
  page,
}) => {
  const warning = page.getByText(/^Your fixed runs are shorter than the plan’s/);
  await reachMoreChoices(page, '2027-05-16', '45', '16');
  for (const km of ['3', '4']) {
    await row(page, 'Add a fixed run').click();
    await radio(page, 'Easy').click();
    await field(page, 'Distance').fill(km);
    await press(page, 'Done');
  }
  const text = await warning.innerText();
  await reachSummary(page);
  await expect(warning).toHaveText(text);

  await press(page, 'Build my plan');
  await openTab(page, 'Plans');
  await row(page, 'My week').click();
  await press(page, 'Preview changes');
  await expect(warning).toHaveText(text);
});

test('two days are swapped and a run is changed, and both are put back', async ({
  page,
  openAthlete,
}) => {
  await openAthlete();
  await openTab(page, 'Calendar');
  const thursday = await dayRow(page, 'Thursday').innerText();
  await dayRow(page, 'Thursday')
    .getByRole('button', { name: /^Move / })
    .click();
  await radio(page, 'Swap days').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Monday 1 February/ })
    .click();
  await expect(dayRow(page, 'Monday')).toContainText(/Easy run.*Moved/);
  await expect(dayRow(page, 'Thursday')).toContainText(/Press.*Moved/i);

  await dayRow(page, 'Monday')
    .getByRole('button', { name: /^Easy run/ })
    .click();
  await press(page, 'Change run');
  await field(page, 'Distance').fill('99');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('from 1 to 50 km');
  await field(page, 'Distance').fill('24,5');
  await expect(page.getByText('far beyond your longest run')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Distance').fill('4');
  await press(page, 'Save');
  await expect(group(page, 'Run')).toContainText('Changed from easy run');

  await press(page, 'Put back');
  await press(page, 'Back');
  await expect(dayRow(page, 'Thursday')).toHaveText(thursday, { useInnerText: true });
});
