import type { Page } from '@playwright/test';

import { calendarOf } from '@/domain/schedule/timeline';
import type { RecordSet } from '@/domain/records/recordSet';

import {
  button,
  expect,
  expectAccessible,
  field,
  group,
  heading,
  openSession,
  press,
  readingsForBand,
  test,
  type Scene,
} from './support';
import { submitRun } from './support/runs';

const liftsIn = (records: RecordSet) => calendarOf(records).filter(({ kind }) => kind === 'lift');
const liftDay = (index: number) => (records: RecordSet) => liftsIn(records)[index]!.date;

const FIVE_BY_FIVE: Scene = { liftProgram: '5x5', oneRepMaxKg: { squat: 200 }, today: liftDay(0) };

const current = (page: Page) => group(page, 'Current set');
const squats = (page: Page) => group(page, 'Squat');

async function completeSets(page: Page, count: number) {
  for (let set = 0; set < count; set++) {
    await press(page, 'Complete set');
    await press(page, 'Skip rest');
  }
}

async function finishEarly(page: Page) {
  await press(page, 'Finish');
  await press(page, 'Finish lift');
  await expect(heading(page, 'Today')).toBeVisible();
}

async function wakeOn(page: Page, date: string) {
  await page.clock.setSystemTime(new Date(`${date}T08:00Z`));
  await page.goto('/');
}

test('check 6: 5×5 at 100 kg makes the next squat 105 kg', async ({ page, openAthlete }) => {
  let next = '';
  await openAthlete({ ...FIVE_BY_FIVE, edits: (records) => ((next = liftDay(1)(records)), []) });
  await expect(group(page, 'Lift')).toContainText('Squat 5 × 5 × 100 kg');
  await press(page, 'Start lift');
  await completeSets(page, 2);
  await expect(current(page)).toContainText(/Set 1 \/ 5.*Planned: 5 × 100 kg/);
  await expectAccessible(page);
  await completeSets(page, 5);
  await finishEarly(page);

  await wakeOn(page, next);
  await expect(group(page, 'Lift')).toContainText('Squat 5 × 5 × 105 kg');
  const lift = await openSession(page, 'Lift');
  await expect(squats(page)).toContainText('Up from 100 kg');
  await press(lift, 'Start lift');
  await expect(current(page)).toContainText('Last time: 5, 5, 5, 5, 5 × 100 kg');
});

test('check 7: the alert sounds 180 s after a set, across a restart', async ({
  page,
  openAthlete,
}) => {
  const chimes: number[] = [];
  await page.exposeFunction('heard', (seconds: number) => chimes.push(seconds));
  // Reports the sound only once the browser has really decoded and started it.
  await page.addInitScript(`{
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      return play.call(this).then(() => heard(this.duration));
    };
  }`);
  const { today } = await openAthlete(FIVE_BY_FIVE);
  await press(page, 'Start lift');
  await completeSets(page, 1);
  await page.clock.pauseAt(new Date(`${today}T10:00:00Z`));
  await press(page, 'Complete set');
  await expect(page.getByRole('timer')).toHaveText('3:00');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await page.clock.fastForward(70_000);
  await expect(page.getByRole('timer')).toHaveText('1:50');
  await page.clock.resume();
  await page.reload();
  await expect(current(page)).toContainText('Set 1 / 5');
  await expect(button(page, /^Warm-up.*done$/)).toHaveCount(2);
  await expectAccessible(page);
  await page.clock.pauseAt(new Date(`${today}T10:02:59Z`));
  await expect(page.getByRole('timer')).toHaveText('0:01');
  expect(chimes).toEqual([]);

  await page.clock.runFor(1000);
  await expect(page.getByText('Rest over')).toBeVisible();
  await expect.poll(() => chimes).toEqual([0.9]);
  await expect(button(page, 'Complete set')).toBeVisible();
});

test('bad sets are refused, and a double tap logs one set', async ({ page, openAthlete }) => {
  await openAthlete(FIVE_BY_FIVE);
  await press(page, 'Start lift');
  await field(page, 'Load (kg)').fill('501');
  await field(page, 'Reps').fill('51');
  await press(page, 'Complete set');
  await expect(page.getByText('Enter a number from 0 to 500 kg.')).toBeVisible();
  await expect(page.getByText('Enter a whole number from 0 to 50.')).toBeVisible();

  await field(page, 'Load (kg)').fill('42,5');
  await field(page, 'Reps').fill('5');
  await press(page, 'Increase Reps');
  await press(page, 'Add RPE');
  await field(page, 'RPE (optional)').fill('7.5');
  await button(page, 'Complete set').dblclick();
  await expect(button(page, /done$/)).toHaveText(/6 × 42.5 kg.*planned 5 × 50 kg · RPE 7.5/);
  await expect(page.getByRole('timer')).toBeVisible();

  await press(page, 'Undo set');
  await expect(button(page, /done$/)).toHaveCount(0);
  await expect(field(page, 'Load (kg)')).toHaveValue('42,5');
  await press(page, 'Skip set');
  await expect(current(page)).toContainText('Warm-up 2 / 2');
});

test('the rest can be set from 30 to 600 s', async ({ page, openAthlete }) => {
  await openAthlete(FIVE_BY_FIVE);
  await press(page, 'Start lift');
  await press(page, 'Rest 3:00');
  await expect(field(page, 'Accessories (seconds)')).toHaveValue('90');
  await field(page, 'Main lifts (seconds)').fill('29');
  await press(page, 'Save');
  await expect(page.getByText('Enter a whole number from 30 to 600.')).toBeVisible();
  await field(page, 'Main lifts (seconds)').fill('600');
  await press(page, 'Save');
  await press(page, 'Complete set');
  await press(page, '15 seconds more rest');
  await expect(page.getByRole('timer')).toHaveText(/^(10:00|9:[45]\d)$/);
});

test('a missed lift can be added, mended and deleted, and the load follows', async ({
  page,
  openAthlete,
}) => {
  let missed = '';
  const edits = (records: RecordSet) => ((missed = liftsIn(records)[0]!.id), []);
  await openAthlete({ ...FIVE_BY_FIVE, today: liftDay(1), edits });
  await page.goto(`/lift?session=${missed}`);
  await press(page, 'Log remaining sets as planned');
  await press(page, 'Finish lift');
  await expect(group(page, 'Lift')).toContainText('Squat 5 × 5 × 105 kg');

  await page.goto(`/lift?session=${missed}`);
  await squats(page)
    .getByRole('button', { name: /^Set 5/ })
    .click();
  await press(page, 'Decrease Reps');
  await expectAccessible(page);
  await press(page, 'Save');
  await press(page, 'Back');
  await openSession(page, 'Lift');
  await expect(squats(page)).toContainText(/5 × 5 × 100 kg.*after a miss/);

  await page.goto(`/lift?session=${missed}`);
  await press(page, 'Delete this lift');
  await press(page, 'Delete');
  await openSession(page, 'Lift');
  await expect(squats(page)).toContainText(/5 × 5 × 100 kg.*Starts at 50%/);
});

test('an eased lift is logged at 80% and moves no load', async ({ page, openAthlete }) => {
  await openAthlete({ ...FIVE_BY_FIVE, edits: (_, today) => readingsForBand('red', today) });
  await press(page, 'Start lift');
  await completeSets(page, 2);
  await expect(current(page)).toContainText(/Eased.*Planned: 5 × 80 kg/);
  await completeSets(page, 5);
  await finishEarly(page);
  await page.goto('/maxes');
  await expect(button(page, /^Squat/)).toContainText('100 kg');
});

test('a set outlasts a reload at the moment that its rest appears', async ({
  page,
  openAthlete,
}) => {
  await openAthlete(FIVE_BY_FIVE);
  await press(page, 'Start lift');
  for (let done = 1; done <= 6; done++) {
    await expect(button(page, 'Complete set')).toBeVisible();
    await page.evaluate(`new MutationObserver((_, observer) => {
      if (!document.querySelector('[role="timer"]')?.offsetParent) return;
      observer.disconnect();
      location.reload();
    }).observe(document.body, { subtree: true, childList: true, attributes: true })`);
    await Promise.all([page.waitForEvent('load'), press(page, 'Complete set')]);
    await expect(page.getByText(`${done} / 21 sets`)).toBeVisible();
    await button(page, 'Complete set').waitFor();
    if (await button(page, 'Skip rest').isVisible()) await press(page, 'Skip rest');
  }
});

test('a lift in progress can finish after expiry, and stays readable', async ({
  page,
  openAthlete,
}) => {
  const { today } = await openAthlete({ subscribedUntil: '2027-02-01T09:00:00.000Z' });
  await press(page, 'Start lift');
  await completeSets(page, 1);
  const logger = page.url();
  await page.clock.setSystemTime(new Date(`${today}T09:30Z`));
  await page.reload();
  await completeSets(page, 1);
  await press(page, 'Finish');
  await press(page, 'Finish lift');
  await expect(button(page, /^Restore/)).toBeVisible();
  await page.goto(logger);
  await expect(group(page, 'Press')).toContainText('Warm-up 2');
  await expect(button(page, /Delete|Add a set|done$/)).toHaveCount(0);
});

test('a working load can be edited and held, in pounds', async ({ page, openAthlete }) => {
  await openAthlete({ ...FIVE_BY_FIVE, user: { units: 'imperial' } });
  await page.goto('/maxes');
  await press(page, /^Barbell row/);
  await field(page, 'Working load (lb)').fill('2000');
  await press(page, 'Save');
  const outOfRange = page.getByText('Enter a number from 4.5 to 1102.3 lb.');
  await expect(outOfRange).toBeVisible();
  await field(page, 'Working load (lb)').fill('0');
  await press(page, 'Save');
  await expect(outOfRange).toBeVisible();
  await field(page, 'Working load (lb)').fill('95');
  await page.getByRole('switch', { name: 'Hold this load' }).click();
  await press(page, 'Save');
  await expect(button(page, /^Barbell row/)).toContainText(/95 lb.*Held/);
  await expectAccessible(page);
  await press(page, 'Back');
  await expect(group(page, 'Lift')).toContainText('Barbell row 5 × 5 × 95 lb');
});

test('Undo set takes back one thing, the last, and can itself be undone', async ({
  page,
  openAthlete,
}) => {
  await openAthlete(FIVE_BY_FIVE);
  await press(page, 'Start lift');
  await completeSets(page, 3);
  await press(page, 'Skip set');
  await expect(current(page)).toContainText('Set 3 / 5');
  await press(page, 'Undo set');
  await expect(current(page)).toContainText('Set 2 / 5');
  await expect(group(page, 'Sets')).toHaveText('Sets3');

  await button(page, 'Undo set').dblclick({ delay: 40 });
  await expect(group(page, 'Sets')).toHaveText('Sets2');
  await press(page, 'Undo');
  await expect(group(page, 'Sets')).toHaveText('Sets3');

  // Undo would bring back a log without the set that follows.
  await press(page, 'Undo set');
  await expect(button(page, 'Undo')).toBeVisible();
  await press(page, 'Complete set');
  await expect(button(page, 'Undo')).toBeHidden({ timeout: 3000 });
});

test('a skip goes on from the exercise that was jumped to, and a refusal comes into view', async ({
  page,
  openAthlete,
}) => {
  await openAthlete(FIVE_BY_FIVE);
  await press(page, 'Start lift');
  await button(group(page, 'Bench press'), /^\d sets 5 × [\d.]+ kg$/).click();
  await button(group(page, 'Bench press'), /^Set 1,/).click();
  await expect(current(page)).toBeInViewport();
  await press(page, 'Skip set');
  await expect(current(page)).toContainText(/Set 2 \/ 5/);
  await expect(current(page)).toContainText('Bench');

  await field(page, 'Reps').fill('55');
  await button(page, 'Add a set').scrollIntoViewIfNeeded();
  await press(page, 'Complete set');
  await expect(page.getByRole('alert')).toBeInViewport();
});

test('a toast floats clear of the rest', async ({ page, openAthlete }) => {
  await openAthlete(FIVE_BY_FIVE);
  await press(page, 'Add a run');
  await submitRun(page, '5');
  await press(page, 'Start lift');
  await press(page, 'Complete set');
  const edge = async (part, side) =>
    (await part.evaluate((node) => node.getBoundingClientRect().toJSON()))[side];
  const top = await edge(group(page, 'Rest'), 'top');
  await expect.poll(() => edge(button(page, 'Dismiss'), 'bottom')).toBeLessThan(top);
});
