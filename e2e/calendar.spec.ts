import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import { weekEdits } from '@/domain/builder/testing/athletes';

import {
  expect,
  expectAccessible,
  heading,
  middleOf,
  MONDAY,
  readingsForBand,
  openTab,
  press,
  test,
  type Point,
} from './support';

const dayRow = (page: Page, weekday: string): Locator =>
  page.getByRole('group', { name: new RegExp(`^${weekday} \\d`) });
const cell = (page: Page, date: string): Locator =>
  page.getByRole('button', { name: new RegExp(`^${date}:`) });
const handle = (page: Page, session: string): Locator =>
  page.getByRole('button', { name: new RegExp(`^Move ${session}`) });
const showView = (page: Page, name: string): Promise<void> =>
  page.getByRole('radio', { name }).click();

/** Presses and holds until the session lifts, then carries it over the target. */
async function carry(page: Page, from: Locator, to: Locator): Promise<void> {
  await from.hover();
  await page.mouse.down();
  await expect(page.getByText('Drop it on a day')).toBeVisible();
  const { x, y } = await middleOf(to);
  await page.mouse.move(x, y, { steps: 6 });
}

async function drag(page: Page, from: Locator, to: Locator): Promise<void> {
  await carry(page, from, to);
  await page.mouse.up();
}

async function swipeLeft(page: Page, { x, y }: Point): Promise<void> {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 220, y, { steps: 3 });
  await page.mouse.up();
}

async function fingerOn(page: Page) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Emulation.setTouchEmulationEnabled', { enabled: true });
  return (type, ...touchPoints: Point[]) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints });
}

const weekOf = (...days: string[]) => ({
  edits: (records: Parameters<typeof weekEdits>[0]) => weekEdits(records, MONDAY, days),
});

test('check 5: the squat dragged to Wednesday lands on a free Thursday', async ({
  page,
  openAthlete,
}) => {
  await openAthlete(weekOf('squat', 'interval', '', '', '', 'easy', 'long'));
  await openTab(page, 'Calendar');
  await carry(page, handle(page, 'Squat'), dayRow(page, 'Wednesday'));
  await expect(dayRow(page, 'Wednesday')).toContainText('Conflict');
  await expect(dayRow(page, 'Thursday')).toContainText('Good');
  await page.mouse.up();

  const notice = page.getByRole('dialog', { name: 'Moved to Thursday' });
  await expect(notice).toContainText('Legs on Wednesday would follow the intervals on Tuesday.');
  await expect(notice).not.toContainText('occupied');
  await expectAccessible(page);
  await press(page, 'OK');
  await expect(dayRow(page, 'Thursday')).toContainText('Squat');

  await page.reload();
  await expect(dayRow(page, 'Thursday')).toContainText('Squat');
  await expect(dayRow(page, 'Monday')).toContainText('Rest');
  await expect(dayRow(page, 'Wednesday')).toContainText('Rest');
});

test('check 5: an occupied Thursday is named in a warning, and Wednesday can be kept', async ({
  page,
  openAthlete,
}) => {
  await openAthlete(weekOf('squat', 'interval', '', 'easy', '', 'easy', 'long'));
  await openTab(page, 'Calendar');
  await drag(page, handle(page, 'Squat'), dayRow(page, 'Wednesday'));
  await expect(page.getByRole('dialog', { name: 'Moved to Friday' })).toContainText(
    'Thursday is occupied',
  );
  await press(page, 'Undo');
  await expect(dayRow(page, 'Monday')).toContainText('Squat');

  await drag(page, handle(page, 'Squat'), cell(page, 'Wednesday 3 February'));
  await press(page, 'Keep Wednesday');
  await expect(dayRow(page, 'Wednesday')).toContainText(/Squat.*Conflict/);
  await press(page, 'Undo');
  await expect(dayRow(page, 'Monday')).toContainText('Squat');
});

test('check 5: with no free day, a warning comes before anything is saved', async ({
  page,
  openAthlete,
}) => {
  await openAthlete(weekOf('squat', 'interval', '', 'easy', 'bench', 'easy', 'long'));
  await openTab(page, 'Calendar');
  await drag(page, handle(page, 'Squat'), dayRow(page, 'Wednesday'));
  await expect(page.getByRole('dialog', { name: 'No free day that week' })).toContainText(
    'Thursday is occupied',
  );
  await press(page, 'Cancel');
  await expect(dayRow(page, 'Monday')).toContainText('Squat');

  await drag(page, handle(page, 'Squat'), dayRow(page, 'Wednesday'));
  await press(page, 'Keep Wednesday');
  await expect(dayRow(page, 'Wednesday')).toContainText(/Squat.*Conflict/);
});

test('"Move to…" moves a run without a drag, and the lift in its way makes room', async ({
  page,
  openAthlete,
}) => {
  await openAthlete(weekOf('easy', 'tempo', '', 'squat', '', 'easy', 'long'));
  await openTab(page, 'Calendar');
  await cell(page, 'Tuesday 2 February').click();
  await press(page, 'Move to…');
  await expectAccessible(page);
  await page
    .getByRole('button', { name: /^Wednesday 3 February.*the lift goes to Friday/ })
    .click();
  await expect(page.getByRole('dialog', { name: 'Your lift moved to Friday' })).toBeVisible();
  await press(page, 'OK');
  await press(page, 'Back');
  await expect(dayRow(page, 'Wednesday')).toContainText('Tempo run');
  await expect(dayRow(page, 'Friday')).toContainText('Squat');
});

test('the month shows how each day went, and takes swipes and drags', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({ today: '2027-02-09', edits: (_, today) => readingsForBand('red', today) });
  await openTab(page, 'Calendar');
  await expect(page.getByRole('heading', { name: 'Week 2 of 18 · Base' })).toBeVisible();
  await expectAccessible(page);
  await showView(page, 'Month');
  await expect(cell(page, 'Sunday 7 February')).toHaveAccessibleName(/Long run .* skipped/);
  await expect(cell(page, 'Tuesday 9 February')).toHaveAccessibleName(
    /Easy run .* eased; Squat.* eased/,
  );
  await expectAccessible(page);

  await drag(page, cell(page, 'Thursday 11 February'), cell(page, 'Wednesday 17 February'));
  await expect(cell(page, 'Wednesday 17 February')).toHaveAccessibleName(/Easy run/);
  await drag(page, cell(page, 'Friday 12 February'), cell(page, 'Wednesday 3 February'));
  await expect(page.getByText('That day is past.')).toBeVisible();

  await swipeLeft(page, await middleOf(cell(page, 'Sunday 14 February')));
  await expect(page.getByRole('heading', { name: 'March 2027' })).toBeVisible();
  await press(page, 'Back to today');
  await expect(page.getByRole('heading', { name: 'February 2027' })).toBeVisible();
});

test('an arrow counts from the month that a swipe is bringing in', async ({
  page,
  openAthlete,
}) => {
  await openAthlete();
  await openTab(page, 'Calendar');
  await showView(page, 'Month');
  const start = await middleOf(cell(page, 'Sunday 14 February'));
  for (const [arrow, month] of [
    ['Previous month', 'February'],
    ['Next month', 'April'],
  ]) {
    const tap = await middleOf(page.getByRole('button', { name: arrow }));
    await swipeLeft(page, start);
    await page.mouse.click(tap.x, tap.y);
    await page.waitForTimeout(600);
    await expect(page.getByRole('heading', { name: `${month} 2027` })).toBeVisible();
  }
});

test('a tap after a brisk swipe with a finger opens its day', async ({ page, openAthlete }) => {
  await openAthlete();
  await openTab(page, 'Calendar');
  await showView(page, 'Month');
  const touch = await fingerOn(page);
  const { x, y } = await middleOf(cell(page, 'Sunday 14 February'));
  await touch('touchStart', { x, y });
  for (let step = 1; step <= 8; step++) await touch('touchMove', { x: x - 25 * step, y });
  await touch('touchEnd');
  await expect(page.getByRole('heading', { name: 'March 2027' })).toBeVisible();
  await touch('touchStart', await middleOf(cell(page, 'Wednesday 17 March')));
  await touch('touchEnd');
  await expect(page).toHaveURL(/day\/2027-03-17/);
});

test('a finger drags by holding, in the week and in the month', async ({ page, openAthlete }) => {
  await openAthlete();
  await openTab(page, 'Calendar');
  const touch = await fingerOn(page);
  async function touchDrag(from: Locator, to: Locator): Promise<void> {
    const [start, end] = [await middleOf(from), await middleOf(to)];
    await touch('touchStart', start);
    await expect(page.getByText('Drop it on a day')).toBeVisible();
    for (const point of [{ x: start.x, y: (start.y + end.y) / 2 }, end]) {
      await touch('touchMove', point);
    }
    await touch('touchEnd');
  }

  await touchDrag(handle(page, 'Press'), dayRow(page, 'Wednesday'));
  await expect(dayRow(page, 'Wednesday')).toContainText('Press');
  await showView(page, 'Month');
  await touchDrag(cell(page, 'Thursday 4 February'), cell(page, 'Wednesday 17 February'));
  await expect(cell(page, 'Wednesday 17 February')).toHaveAccessibleName(/Easy run/);
});

test('the Plan view lists all 18 weeks, each with runs and lifts', async ({
  page,
  openAthlete,
}) => {
  await openAthlete();
  await openTab(page, 'Calendar');
  await showView(page, 'Plan');
  await expectAccessible(page);
  for (let week = 1; week <= 18; week++) {
    const card = page.getByRole('group', { name: new RegExp(`^Week ${week} of 18`) });
    await card.evaluate((element) => element.scrollIntoView());
    await expect(card).toContainText(/\d+ km · .*\d lifts?/);
  }
  await expect(cell(page, 'Sunday 6 June')).toHaveAccessibleName(/Marathon/);
  await page.getByRole('button', { name: /^Week 18 of 18/ }).click();
  await expect(dayRow(page, 'Sunday')).toContainText('Marathon');
});

test('old months and their logs stay readable after the subscription ends', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({
    today: '2027-07-14',
    lived: true,
    subscribedUntil: '2027-07-01T00:00:00.000Z',
  });
  await openTab(page, 'Calendar');
  await expect(heading(page, 'Base')).toBeVisible();
  await showView(page, 'Month');
  for (let month = 0; month < 5; month++) await press(page, 'Previous month');
  await expect(cell(page, 'Tuesday 2 February')).toHaveAccessibleName(/done/);
  await cell(page, 'Tuesday 2 February').click();
  await expect(page.getByRole('group', { name: 'Lift', exact: true })).toContainText(/Squat.*kg/);
  await expect(page.getByRole('button', { name: 'Edit run' })).toBeVisible();
  await expectAccessible(page);

  await page.goto('/day/2027-02-30');
  await expect(page.getByText('That is not a day in the calendar')).toBeVisible();
});

test('the totals of a week that has begun lead to its review', async ({ page, openAthlete }) => {
  await openAthlete({ today: '2027-02-17', lived: true });
  await openTab(page, 'Calendar');
  await press(page, 'Previous week');
  await press(page, 'Review');
  await expect(heading(page, 'Week in review')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Planned and done' })).toContainText(
    'Everything done.',
  );
});

test('the plan exports as an .ics file', async ({ page, openAthlete }) => {
  await openAthlete({ today: '2027-05-31' });
  await openTab(page, 'Calendar');
  const download = page.waitForEvent('download');
  await press(page, 'Export to your calendar');
  expect((await download).suggestedFilename()).toBe('training-plan-2027-06-06.ics');
  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toMatch(/SUMMARY:Marathon.*\r\nDTSTAMP:.*\r\nDTSTART;VALUE=DATE:20270606\r\n/);
  expect(text).not.toContain('VALUE=DATE:202705');
});

test('on a narrow phone every view keeps its days wide enough to tap', async ({
  page,
  openAthlete,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openAthlete();
  await openTab(page, 'Calendar');
  for (const view of ['Week', 'Month', 'Plan']) {
    await showView(page, view);
    const sunday = cell(page, 'Sunday 7 February').first();
    await expect(sunday).toBeInViewport({ ratio: 1 });
    expect((await sunday.boundingBox())?.width).toBeGreaterThanOrEqual(44);
  }
});
