import type { Page } from '@playwright/test';
import { pullReply } from '@rlt/records';

import { build } from '@/domain/builder/testing/athletes';
import { proposeMove } from '@/domain/schedule/moves';
import { calendarOf } from '@/domain/schedule/timeline';

import { button, expect, group, heading, openTab, press, test, type Athlete } from './support';
import { submitRun } from './support/runs';

// Week 5: Monday press; Tuesday a hard run, squat and bench; Wednesday rest; Thursday easy; Sunday long.
const [MONDAY, TUESDAY, WEDNESDAY] = ['2027-03-01', '2027-03-02', '2027-03-03'];
const [THURSDAY, SUNDAY] = ['2027-03-04', '2027-03-07'];
const SYNCED = { timeout: 30_000 };

// Most of these wait on two phones’ sync.
test.slow();

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

async function onServer(page: Page, { accessToken }: Athlete, wanted: string) {
  const reply = await page.request.get('/sync/pull?since=', {
    headers: { authorization: `Bearer ${accessToken}` },
  });
  const { changes } = pullReply.parse(await reply.json());
  return changes.flatMap(({ type, data }) => (type === wanted && data ? [data] : []));
}

async function setOffline(phones: Page[], offline: boolean) {
  for (const phone of phones) await phone.context().setOffline(offline);
}

/** Reconnects, and waits until each phone has sent its changes and has then read the other's. */
async function syncUp(phones: Page[]) {
  await setOffline(phones, false);
  for (const phone of phones) await expect(shown(phone, 'Will sync later')).toHaveCount(0, SYNCED);
  for (const phone of phones) {
    const pulled = phone.waitForResponse(/sync\/pull/);
    await phone.reload();
    await pulled;
    await expect(heading(phone, 'Today')).toBeVisible();
  }
}

async function rebuild(page: Page, part: string, change: () => Promise<void>) {
  await openTab(page, 'Plans');
  await press(page, new RegExp(`^${part}`));
  await change();
  await press(page, 'Preview changes');
  await press(page, 'Rebuild my plan');
  await expect(group(page, 'Current plan')).toBeVisible();
}

async function switchProgram(page: Page, name: RegExp) {
  await rebuild(page, 'Lifting program', () => page.getByRole('radio', { name }).click());
  await openTab(page, 'Today');
}

const moveRace = (page: Page, date: string) =>
  rebuild(page, 'Goal race', () => page.getByLabel('Race date').fill(date));

async function logRun(page: Page, km: string) {
  await press(page, 'Log run');
  await submitRun(page, km);
  await expect(heading(page, 'Today')).toBeVisible();
}

async function deleteRun(page: Page) {
  await press(page, 'Edit run');
  await press(page, 'Delete this run');
  await press(page, 'Delete');
}

async function expectOneRun(page: Page, km: string) {
  await expect(button(page, 'Edit run')).toHaveCount(1, SYNCED);
  await expect(button(page, 'Log run')).toHaveCount(0);
  await expect(shown(page, /Extra run|kcal more/)).toHaveCount(0);
  await openTab(page, 'Plans');
  await expect(group(page, 'Your weeks').getByRole('img')).toHaveAccessibleName(
    new RegExp(`You have run ${km} km`),
  );
  await openTab(page, 'Today');
}

test('a run logged on two offline phones is one run, and is deleted as one', async ({
  page,
  openAthlete,
  anotherPhone,
}) => {
  const athlete = await openAthlete({ today: THURSDAY });
  const phones = [page, await anotherPhone(athlete)];
  await setOffline(phones, true);
  for (const phone of phones) await logRun(phone, '8');
  await syncUp(phones);
  expect(await onServer(page, athlete, 'SessionLog')).toHaveLength(2);
  for (const phone of phones) await expectOneRun(phone, '8');

  await deleteRun(page);
  for (const phone of phones) await expect(button(phone, 'Log run')).toBeVisible(SYNCED);
  expect(await onServer(page, athlete, 'SessionLog')).toEqual([]);
});

test('a lift begun on two offline phones is one lift with the sets of both', async ({
  page,
  openAthlete,
  anotherPhone,
}) => {
  const athlete = await openAthlete({ today: MONDAY });
  const phones = [page, await anotherPhone(athlete)];
  await setOffline(phones, true);
  for (const [index, phone] of phones.entries()) {
    await press(phone, 'Start lift');
    for (let set = 0; set < 1 + index * 2; set++) {
      await press(phone, 'Complete set');
      await press(phone, 'Skip rest');
    }
    await press(phone, 'Finish');
    await press(phone, 'Finish lift');
    await expect(heading(phone, 'Today')).toBeVisible();
  }
  await syncUp(phones);
  for (const phone of phones) {
    await expect(group(phone, 'Lift')).toContainText('Done · 3 sets', SYNCED);
    await expect(shown(phone, /Extra lift|\b1 set\b/)).toHaveCount(0);
  }
});

test('a run logged offline is done in the plan that another phone built', async ({
  page,
  openAthlete,
  anotherPhone,
}) => {
  const athlete = await openAthlete({ today: SUNDAY });
  const other = await anotherPhone(athlete);
  await setOffline([page], true);
  await logRun(page, '9');
  await switchProgram(other, /^5×5/);
  await syncUp([page, other]);
  for (const phone of [page, other]) await expectOneRun(phone, '9');
});

test('two phones that both rebuild and log end with one run and one plan', async ({
  page,
  openAthlete,
  anotherPhone,
}) => {
  const athlete = await openAthlete({ today: SUNDAY });
  const other = await anotherPhone(athlete);
  await setOffline([page, other], true);
  await switchProgram(page, /^5×5/);
  await moveRace(other, '2027-06-13');
  await openTab(other, 'Today');
  for (const phone of [page, other]) await logRun(phone, '9');
  await syncUp([page, other]);
  for (const phone of [page, other]) await expectOneRun(phone, '9');
  const states = async () =>
    (await onServer(page, athlete, 'Enrollment')).map(({ status }) => status).sort();
  await expect.poll(states, SYNCED).toEqual(['active', 'ended', 'ended']);
});

test('a run logged before a rebuild is to do again once its log is deleted', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({ today: THURSDAY });
  await logRun(page, '8');
  await switchProgram(page, /^5×5/);
  await deleteRun(page);
  await expect(shown(page, /^Easy run/).first()).toBeVisible();
  await expect(button(page, 'Log run')).toBeVisible();
});

test('a missed run moved to today stays when the race moves a day', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({
    today: WEDNESDAY,
    edits(records, today) {
      const { id } = calendarOf(records).find(({ date }) => date === TUESDAY)!;
      const move = proposeMove(records, today, id, today);
      return move.verdict === 'refused' ? [] : move.askedEdits;
    },
  });
  await expect(button(page, 'Log run')).toBeVisible();
  await moveRace(page, '2027-06-05');
  await openTab(page, 'Today');
  await expect(button(page, 'Log run')).toBeVisible();
});

test('the finished weeks stay when the race moves two weeks', async ({ page, openAthlete }) => {
  await openAthlete({ today: '2027-03-16', lived: true });
  await openTab(page, 'Plans');
  const chart = group(page, 'Your weeks').getByRole('img');
  const [runSoFar] = /You have run .*? so far/.exec(
    (await chart.getAttribute('aria-label')) ?? '',
  )!;
  await moveRace(page, '2027-06-20');
  await expect(chart).toHaveAccessibleName(new RegExp(`over 20 weeks.*${runSoFar}`));

  await openTab(page, 'Calendar');
  await page.getByRole('radio', { name: 'Plan' }).click();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(group(page, /^Week 1 of 18/)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a plan built a year ahead stays out of Plans, and the next build wins', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({
    today: THURSDAY,
    edits: (records) =>
      build({ today: '2028-03-04', raceDate: '2028-06-04', planId: 'hm-intermediate-12' }, records)
        .edits,
  });
  await openTab(page, 'Plans');
  await expect(group(page, 'Current plan')).toContainText('Marathon on Sun 6 Jun 2027');
  await expect(group(page, 'Current plan')).toContainText('Week 5 of 18');
  await moveRace(page, '2027-06-13');
  await expect(group(page, 'Current plan')).toContainText('Marathon on Sun 13 Jun 2027');
});
