import type { Locator, Page } from '@playwright/test';
import { pullReply } from '@rlt/records';

import { runLogged } from '@/domain/day/testing/scenes';
import { deleteRecord } from '@/domain/records/recordSet';
import { plusDays } from '@/domain/time/civil';

import {
  button,
  expect,
  expectAccessible,
  group,
  MONDAY,
  readingsForBand,
  test,
  type Athlete,
  openTab,
  openSession,
  press,
  report,
} from './support';

/** Week 5 of the marathon plan: a hard run, then squat and bench. */
const HARD_DAY = plusDays(MONDAY, 29);
const DAY_MS = 24 * 3_600_000;

const hero = (page: Page): Locator => group(page, 'Your day');

async function storedAdjustments(page: Page, { accessToken, today }: Athlete): Promise<string[]> {
  const headers = { authorization: `Bearer ${accessToken}` };
  const reply = await page.request.get('/sync/pull?since=', { headers });
  return pullReply
    .parse(await reply.json())
    .changes.filter(({ type }) => type === 'PlannedSession')
    .map(({ data }) => data as { date: string; adjustment: string })
    .filter(({ date }) => date === today)
    .map(({ adjustment }) => adjustment);
}

test('check 2: red day eases training', async ({ page, openAthlete }) => {
  const athlete = await openAthlete({
    today: plusDays(MONDAY, 1),
    edits: (_, today) => readingsForBand('red', today),
  });
  await expect(hero(page).getByRole('img', { name: 'Recovery score 30 of 100' })).toBeVisible();
  await expect(hero(page).getByText('Red', { exact: true })).toBeVisible();
  await expect(hero(page).getByText('Run first, then lift six hours')).toBeVisible();
  await expect(button(hero(page), 'Log run')).toBeInViewport({ ratio: 1 });

  await expect(group(page, 'Run')).toContainText(/Easy run · 4.9 km.*Was: Tempo run · 7 km/);
  await expect(group(page, 'Lift')).toContainText(/Squat up to 5 × 85 kg.*Was: Squat at 107.5 kg/);
  await expectAccessible(page);

  const changes = (await openSession(page, 'Lift')).getByRole('img');
  await expect(changes.first()).toHaveAccessibleName('Squat: from 107.5 kg to 85 kg');
  await expect(changes.last()).toHaveAccessibleName('Accessories: from 6 sets to None');
  await expect(group(page, 'Squat')).toContainText('1 × 5 × 85 kg');
  await expect.poll(() => storedAdjustments(page, athlete)).toEqual(['eased', 'eased']);
  await expectAccessible(page);
});

test('check 3: adjustment undone', async ({ page, openAthlete, anotherPhone }) => {
  const athlete = await openAthlete({
    today: plusDays(MONDAY, 1),
    edits: (_, today) => readingsForBand('red', today),
  });
  await expect.poll(() => storedAdjustments(page, athlete)).toEqual(['eased', 'eased']);
  await button(hero(page), 'Undo').click();
  await expect(hero(page)).toContainText('Tempo run · 7 km');
  await expect(group(page, 'Lift')).toContainText('Squat up to 5+ × 107.5 kg');
  await expect.poll(() => storedAdjustments(page, athlete)).toEqual(['none', 'none']);

  await page.reload();
  await expect(hero(page)).toContainText('Adjustment undone');
  await expect(hero(await anotherPhone(athlete))).toContainText('Tempo run · 7 km');

  await button(hero(page), 'Reapply').click();
  await button(await openSession(page, 'Lift'), 'Keep as planned').click();
  await press(page, 'Close');
  await expect(hero(page)).toContainText('Easy run · 4.9 km');
  await expect(hero(page)).toContainText('Squat up to 5+ × 107.5 kg');
});

test('a green day offers one more top set', async ({ page, openAthlete }) => {
  await openAthlete({
    today: plusDays(MONDAY, 1),
    edits: (_, today) => readingsForBand('green', today),
  });
  await expect(hero(page)).toContainText('Pushed: an optional top set');
  await expect(hero(page)).toContainText('Tempo run · 7 km');
  await openSession(page, 'Lift');
  const topSet = page.getByRole('img', { name: 'Optional top set: from None to 5 × 107.5 kg' });
  await expect(topSet).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Keep as planned');
  await expect(topSet).toBeHidden();
});

test('check 9: nutrition responds to load', async ({ page, openAthlete }) => {
  await openAthlete({ today: plusDays(MONDAY, 2) });
  const targets = () =>
    Promise.all(
      ['kcal', 'Carbs', 'Protein'].map(async (name) =>
        Number((await group(page, name).innerText()).replace(/\D/g, '')),
      ),
    );
  await expect(hero(page)).toContainText('Rest day');
  const [kcal = NaN, carbs = NaN, protein] = await targets();
  expect([kcal, protein]).toEqual([2187, 135]);

  await page.clock.fastForward(4 * DAY_MS);
  await expect(hero(page)).toContainText('Long run');
  const onLongRun = await targets();
  expect(onLongRun[0]).toBeGreaterThan(kcal);
  expect(onLongRun[1]).toBeGreaterThan(carbs);
  expect(onLongRun[2]).toBe(protein);
});

test('a double tap answers one offer, though the next slides under the finger', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({
    today: plusDays(HARD_DAY, 1),
    lived: true,
    edits: (records) =>
      records.SessionLog.filter(({ date }) => date === HARD_DAY).map(({ id }) =>
        deleteRecord('SessionLog', id),
      ),
  });
  const missed = page.getByText(/^Missed on Tuesday/);
  await expect(missed).toHaveText(['Missed on Tuesday: Tempo run']);
  await button(page, 'No thanks').dblclick({ delay: 60 });
  await expect(missed).toHaveText(['Missed on Tuesday: Squat and bench']);
});

test('an extra run brings advice to eat more, and leaves the targets', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({
    today: plusDays(MONDAY, 2),
    edits: (_, today) => [runLogged(today, { km: 8 })],
  });
  await expect(group(page, 'Nutrition')).toContainText('Eat about 600 kcal on top');
  await expect(group(page, 'kcal')).toContainText('2,187');
});

test('one tap moves a red day’s workout, and one takes it back', async ({ page, openAthlete }) => {
  await openAthlete({
    today: HARD_DAY,
    lived: true,
    edits: (_, today) => readingsForBand('red', today),
  });
  await expect(page.getByRole('img', { name: /from Today to Friday$/ })).toBeVisible();
  await button(page, 'Move to Friday').click();
  await expect(group(page, 'Run')).toBeHidden();
  await button(page.getByRole('status').filter({ hasText: 'Moved to Friday' }), 'Undo').click();
  await expect(hero(page)).toContainText('Easy run');

  await button(page, 'Move to Friday').click();
  await page.clock.fastForward(3 * DAY_MS);
  await expect(group(page, 'Run')).toContainText('Tempo run');
  await expect(await openSession(page, 'Run')).toContainText('Moved from Tue 2 Mar');
});

test('a session can be skipped, put back and moved from its sheet', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({ today: plusDays(MONDAY, 1) });
  await button(await openSession(page, 'Run'), 'Skip').click();
  await expect(button(hero(page), 'Log run')).toBeHidden();
  await expect(button(hero(page), 'Start lift')).toBeVisible();
  await button(await openSession(page, 'Run'), 'Do it in full').click();
  await expect(button(hero(page), 'Log run')).toBeVisible();

  // Wednesday follows the hard run, so the conflict rule speaks up.
  await button(await openSession(page, 'Lift'), 'Move to…').click();
  await button(page, /^Wednesday 3 February/).click();
  await expect(page.getByRole('dialog')).toContainText('No free day that week');
  await button(page, 'Keep Wednesday').click();
  await expect(group(page, 'Lift')).toBeHidden();
  await expect(button(page, /^Tomorrow/)).toContainText('Squat and bench');
});

test('sore legs ease the leg work, and leave the score', async ({ page, openAthlete }) => {
  await openAthlete({ today: HARD_DAY, edits: (_, today) => readingsForBand('yellow', today) });
  await press(page, /^Sore, ill/);
  await page.getByRole('switch', { name: 'Sore legs' }).click();
  await button(page, 'Ease the leg work').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(group(page, 'Lift')).toContainText('Squat up to 5 × 85 kg');
  await expect(group(page, 'Lift')).toContainText('Bench press up to 5+ × 77.5 kg');
  await expect(hero(page).getByRole('img', { name: 'Recovery score 50 of 100' })).toBeVisible();
});

test('an illness clears its days, then ramps back', async ({ page, openAthlete }) => {
  await openAthlete({ today: HARD_DAY, lived: true });
  await report(page, 'I’m ill');
  await page.getByLabel('Last day').fill(MONDAY);
  await expect(page.getByText('The last day cannot come before the first.')).toBeVisible();
  await expect(button(page, 'Update my plan')).toBeDisabled();
  await page.getByLabel('Last day').fill(plusDays(HARD_DAY, 4));
  await expect(group(page, 'What changes')).toContainText('Then 5 days to ramp back');
  await expectAccessible(page);
  await button(page, 'Update my plan').click();
  await expect(hero(page).getByText('Get well first')).toBeInViewport();

  await page.clock.fastForward(2 * DAY_MS);
  await button(hero(page), 'I feel better').click();
  await expect(hero(page)).toContainText('Ramping back, day 1 of 2');
  await expect(await openSession(page, 'Run')).toContainText('Lighter while you ramp back.');
});

test('an illness that lingers is lengthened, and its ramp with it', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({ today: HARD_DAY, lived: true });
  await report(page, 'I’m ill');
  await button(page, 'Update my plan').click();
  await expect(hero(page)).toContainText('Get well first');
  await page.clock.fastForward(3 * DAY_MS);
  await expect(hero(page)).toContainText('Ramping back, day 1 of 3');

  await report(page, 'I’m still ill');
  await expect(group(page, 'What changes')).toContainText('Then 6 days to ramp back');
  await button(page, 'Update my plan').click();
  await expect(hero(page)).toContainText('Get well first');
  await expect(page.getByRole('button', { name: /^Illness/ })).toHaveCount(1);
});

test('the week in review covers both sports', async ({ page, openAthlete }) => {
  await openAthlete({ today: plusDays(MONDAY, 56), lived: true });
  await button(page, /^This week/).click();
  await expect(group(page, 'Planned and done')).toContainText('7 of 7 sessions');
  await expect(group(page, 'Combined load')).toContainText('in the 4 weeks before');
  await expect(
    page.getByRole('img', { name: /^Squat, estimated 1RM by week: \d+ kg/ }),
  ).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Next week').click();
  await expect(group(page, 'Planned and done')).toContainText('0 of 7 sessions');
});

test('every stage of the race has its words and a next step', async ({ page, openAthlete }) => {
  await openAthlete({ startedOn: plusDays(MONDAY, -5), planId: 'hm-intermediate-12' });
  await expect(hero(page)).toContainText('Lead-in');
  // The fake clock jumps three weeks at most.
  const stages = [
    [21, 'Rest day'],
    [21, 'Rest day'],
    [21, 'Rest day'],
    [20, 'Race week'],
    [4, 'The race is tomorrow'],
    [1, 'Race day'],
    [1, 'Recovering from your race'],
    [21, 'Start'],
  ] as const;
  for (const [days, words] of stages) {
    await page.clock.fastForward(days * DAY_MS);
    await expect(hero(page)).toContainText(words);
    await expect(page.getByText('Carb loading')).toHaveCount(days === 4 ? 1 : 0);
  }
  await openTab(page, 'Plans');
  await button(page, 'Pick a race').click();
  await expect(page).toHaveURL(/plan\/next/);
});

test.describe('west of UTC', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('case 14: today is the local day, and turns over at midnight', async ({
    page,
    openAthlete,
  }) => {
    const race = { date: '2027-04-18' };
    await openAthlete({ planId: '5k-beginner-8', race, today: '2027-02-10', time: '04:30' });
    await expect(page.getByText('Good evening · Tue 9 Feb')).toBeVisible();
    await expect(group(page, '5K in')).toContainText('68 days');
    await page.clock.fastForward('03:31:00');
    await expect(page.getByText('Good morning · Wed 10 Feb')).toBeVisible();
    await expect(group(page, '5K in')).toContainText('67 days');
  });
});
