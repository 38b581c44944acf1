import type { Page } from '@playwright/test';

import { expect, expectAccessible, field, openTab, press, signUp, test } from './support';

/** A Wednesday. */
const NOW = new Date('2027-01-06T08:00Z');

const expectStep = (page: Page, name: string) =>
  expect(page.getByRole('heading', { level: 1, name })).toBeVisible();

async function startOnboarding(page: Page) {
  await page.clock.install({ time: NOW });
  await page.goto('/');
  await signUp(page, { email: 'new@example.com', password: 'a long easy run' });
  await expectStep(page, 'About you');
}

async function reachRaceStep(page: Page) {
  await startOnboarding(page);
  await field(page, 'Birth year').fill('1991');
  await field(page, 'Height').fill('170');
  await field(page, 'Weight').fill('62,5');
  await press(page, 'Next');
  await expectStep(page, 'Your goal race');
}

async function setRace(page: Page, distance: string, date: string) {
  await page.getByRole('combobox', { name: 'Race distance' }).selectOption({ label: distance });
  await page.getByLabel('Race date').fill(date);
}

async function finishAndOpenPlans(page: Page) {
  await press(page, 'Build my plan');
  await openTab(page, 'Plans');
}

async function finishFromRunning(page: Page) {
  for (const step of ['Your lifting', 'Your recovery']) {
    await press(page, 'Next');
    await expectStep(page, step);
  }
  await finishAndOpenPlans(page);
}

test('three typed answers and the defaults give a plan', async ({ page }) => {
  await reachRaceStep(page);
  for (const step of ['Your running plan', 'Your lifting', 'Your recovery']) {
    await expectAccessible(page);
    await press(page, 'Next');
    await expectStep(page, step);
  }
  await expectAccessible(page);
  await finishAndOpenPlans(page);

  const plan = page.getByRole('group', { name: 'Current plan' });
  await expect(plan).toContainText('Intermediate half marathon');
  await expect(plan).toContainText('Week 1 starts Mon 11 Jan');
});

test('a bad race says what to change, and keeps what was typed', async ({ page }) => {
  await reachRaceStep(page);
  const alerts = page.getByRole('alert');

  await setRace(page, 'Marathon', '2027-01-26');
  await expect(alerts).toHaveText('Pick a date at least 3 weeks away: Wed 27 Jan 2027 or later.');
  await page.getByLabel('Race date').fill('2028-01-06');
  await expect(alerts).toHaveText('Pick a date within 52 weeks: Wed 5 Jan 2028 or earlier.');
  await page.getByLabel('Race date').fill('2027-02-21');
  await expect(alerts).toContainText('at least 12 weeks. Pick a shorter race, such as the 10K');
  await press(page, 'Next');
  await expectStep(page, 'Your goal race');

  await page.getByLabel('Race date').fill('2027-05-16');
  await field(page, 'Target time (optional)').fill('1:30:00');
  await press(page, 'Next');
  await expect(alerts).toContainText('Enter a marathon time from 1:59:00 to 10:00:00');

  await field(page, 'Target time (optional)').fill('3:00');
  await field(page, 'Result time').fill('24:08');
  await expect(page.getByText(/Predicted finish: 4:\d\d:/)).toBeVisible();
  await expect(page.getByText(/3:00:00 is far beyond your current fitness/)).toBeVisible();
  await press(page, 'Next');
  await expectStep(page, 'Your running plan');
});

test('the plan list fits the weeks left, and follows the running and the days', async ({
  page,
}) => {
  await reachRaceStep(page);
  await setRace(page, 'Marathon', '2027-05-16');
  await press(page, 'Next');

  const chosen = page.getByRole('group', { name: 'Chosen plan' });
  await expect(chosen).toContainText('Beginner marathon');
  await expect(chosen.getByRole('img', { name: /to a peak of 60 km/ })).toBeVisible();
  await field(page, 'Weekly distance').fill('35');
  await field(page, 'Longest run').fill('14');
  await expect(chosen).toContainText('Your 35 km a week carries one workout');

  await press(page, /^More choices/);
  await page
    .getByRole('combobox', { name: 'Runs a week' })
    .selectOption({ label: '5 runs a week' });
  const daysOff = page.getByRole('group', { name: 'Days off' });
  for (const name of ['Monday', 'Wednesday', 'Friday']) {
    await daysOff.getByRole('checkbox', { name }).click();
  }
  await press(page, 'Next');
  await expect(page.getByRole('alert')).toContainText('runs on 5 days a week');

  await press(page, 'Back');
  await page.getByLabel('Race date').fill('2027-04-11');
  await press(page, 'Next');
  const levels = page.getByRole('radiogroup', { name: 'Plans that fit' }).getByRole('radio');
  await expect(levels).toHaveText(['Intermediate', 'Advanced']);
  for (const level of await levels.all()) {
    await level.click();
    await expect(chosen).toContainText('12 weeks');
  }
});

test('a beginner starts on run-walks', async ({ page }) => {
  await reachRaceStep(page);
  await setRace(page, '5K', '2027-03-21');
  await press(page, 'Next');
  await field(page, 'Weekly distance').fill('0');
  await field(page, 'Longest run').fill('0');
  await expect(page.getByRole('group', { name: 'Chosen plan' })).toContainText(
    /· 3 to \d+ km.*it starts with walk breaks/,
  );
  await finishFromRunning(page);
  await openTab(page, 'Calendar');
  await expect(page.getByRole('button', { name: /^Run-walk/ }).first()).toBeVisible();
});

test('with no race yet, base training has no countdown, until a race is picked', async ({
  page,
}) => {
  await reachRaceStep(page);
  await page.getByRole('radio', { name: 'No race yet' }).click();
  await expect(page.getByLabel('Race date')).toBeHidden();
  await press(page, 'Next');
  await expect(page.getByRole('group', { name: 'Chosen plan' })).toContainText('Base training');
  await finishFromRunning(page);
  const plan = page.getByRole('group', { name: 'Current plan' });
  await expect(plan).toContainText('No race yet');
  await expectAccessible(page);
  await openTab(page, 'Today');
  await press(page, 'Start free trial');
  await expect(
    page
      .getByText(/Easy run/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  await openTab(page, 'Calendar');

  await openTab(page, 'Plans');
  await press(page, 'Pick a race');
  await press(page, 'Preview changes');
  await press(page, 'Rebuild my plan');
  await expect(plan).toContainText('days to go');
});

test('answers outlast a midnight that brings the race too close', async ({ page }) => {
  await reachRaceStep(page);
  await setRace(page, '5K', '2027-01-27');
  await press(page, 'Next');
  await expectStep(page, 'Your running plan');
  await press(page, 'Next');
  await field(page, 'Squat').fill('123');

  await page.clock.fastForward('17:00:00');
  await expectStep(page, 'Your goal race');
  await expect(page.getByRole('alert')).toContainText('Thu 28 Jan 2027 or later');
  await page.getByLabel('Race date').fill('2027-01-31');
  await press(page, 'Next');
  await expectStep(page, 'Your running plan');
  await press(page, 'Next');
  await expect(field(page, 'Squat')).toHaveValue('123');
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('answers are in pounds, feet and miles, and outlast Back and a restart', async ({
    page,
  }) => {
    await startOnboarding(page);
    await field(page, 'Birth year').fill('abc');
    await field(page, 'Height, feet').fill('8');
    await field(page, 'Weight').fill('40');
    await press(page, 'Next');
    await expect(page.getByRole('alert')).toHaveText([
      'Enter a whole number from 1927 to 2014.',
      'Enter a height from 4 ft 0 in to 7 ft 6 in.',
      'Enter a number from 66.2 to 551.1 lb.',
    ]);

    await field(page, 'Birth year').fill('1988');
    await field(page, 'Height, feet').fill('5');
    await field(page, 'Height, inches').fill('11');
    await field(page, 'Weight').fill('185');
    for (const step of ['Your goal race', 'Your running plan', 'Your lifting']) {
      await press(page, 'Next');
      await expectStep(page, step);
    }
    await page.getByRole('radio', { name: /^5×5/ }).click();
    await field(page, 'Squat').fill('225');
    await field(page, 'Squat reps').fill('5');
    await expect(page.getByText('1RM: about 265 lb')).toBeVisible();

    // Storing takes a few milliseconds, and no athlete restarts within them.
    const stored = async () =>
      JSON.stringify(await page.context().storageState({ indexedDB: true }));
    await expect.poll(stored).toMatch(/reps\W+squat\W+5/);
    await page.reload();
    await expect(field(page, 'Squat reps')).toHaveValue('5');
    await expect(page.getByRole('radio', { name: /^5×5/ })).toBeChecked();
    await press(page, 'Back');
    await expect(field(page, 'Weekly distance')).toHaveValue('15');
    await press(page, 'Back');
    await press(page, 'Back');
    await expect(field(page, 'Weight')).toHaveValue('185');
    await page.getByRole('radio', { name: 'kg' }).click();
    await expect(field(page, 'Weight')).toHaveValue('83.91');
    await page.getByRole('radio', { name: 'lb' }).click();
    await expect(field(page, 'Weight')).toHaveValue('185');

    for (const step of ['Your goal race', 'Your running plan', 'Your lifting', 'Your recovery']) {
      await press(page, 'Next');
      await expectStep(page, step);
    }
    await finishAndOpenPlans(page);
    await expect(page.getByRole('button', { name: /^Lifting program/ })).toContainText('5×5');
    await openTab(page, 'Calendar');
    await expect(page.getByRole('group', { name: 'Sunday 10 January' })).toContainText(
      / \d+(\.\d)? mi/,
    );
  });
});

test('an imported history fills in the running and the best lifts', async ({ page }) => {
  await reachRaceStep(page);
  await press(page, 'Next');
  await press(page, /^Bring your history/);
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a file');
  const runs = [10, 14, 17, 21, 24, 28, 31].map((day) => `2026-12-${day},16,1:30:00`);
  const texts = [
    ['date,km,time', ...runs].join('\n'),
    'date,exercise,kg,reps\n2026-12-30,Squat,110,5',
  ];
  await (
    await chooser
  ).setFiles(
    texts.map((text) => ({ name: 'log.csv', mimeType: 'text/csv', buffer: Buffer.from(text) })),
  );
  await press(page, 'Import 1 lift, 7 runs');

  await press(page, 'Use: Four weeks of running');
  await expect(page.getByRole('textbox', { name: /week/i }).first()).toHaveValue('28');
  await press(page, 'Next');
  await press(page, 'Use: Best recent sets');
  await expect(page.getByRole('textbox', { name: /squat/i }).first()).toHaveValue('110');
});
