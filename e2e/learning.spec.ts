import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { derivedId } from '@rlt/records';
import FitParser from 'fit-file-parser';

import { putRecord, type Edit, type RecordSet } from '@/domain/records/recordSet';
import { askedMainPace, mainSetKm } from '@/domain/running/mainSet';
import { pacesFrom } from '@/domain/running/paces';
import { typedResultEdit } from '@/domain/running/results';
import { calendarOf } from '@/domain/schedule/timeline';

import {
  button,
  expect,
  expectAccessible,
  field,
  group,
  openTab,
  press,
  radio,
  test,
} from './support';

const TEN_K = { km: 10, timeSec: 3003 };
const result = typedResultEdit({ ...TEN_K, date: '2027-01-24' });

/** Logs each run before today at a share of its distance, with its main set at a share of its pace. */
const runsLogged = (
  records: RecordSet,
  today: string,
  shareOn: (date: string) => number,
  pace = 1,
): Edit[] =>
  calendarOf(records).flatMap(({ id, date, kind, detail }) => {
    const km = kind === 'run' && date < today ? detail.km * shareOn(date) : 0;
    if (kind !== 'run' || !km) return [];
    const mainSetPaceSec = mainSetKm(detail)
      ? askedMainPace(detail, pacesFrom(TEN_K, undefined)!) * pace
      : undefined;
    const run = {
      km,
      durationSec: Math.round(km * 370),
      effort: mainSetPaceSec ? 6 : 4,
      mainSetPaceSec,
    };
    const log = { id: derivedId('SessionLog', id), plannedSessionId: id, date, kind, run };
    return putRecord('SessionLog', { ...log, source: 'manual' });
  });

const offer = (page: Page, title: string | RegExp) =>
  page.getByRole('status').filter({ hasText: title });
const undo = (page: Page) => button(page, 'Undo').last().click();
/** These athletes log no lifts, so a day with one asks about its loads first. */
const keepLoads = (page: Page) => press(page, 'Carry on');

test('new paces are offered with their evidence, taken and undone', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({
    today: '2027-03-15',
    race: { targetTimeSec: 4 * 3600 },
    edits: (records, today) => [result, ...runsLogged(records, today, () => 1, 0.94)],
  });
  await keepLoads(page);
  const faster = offer(page, 'Ready for faster paces?');
  await expect(faster).toContainText(/4:47 against 5:06/);
  await press(page, 'Use the new paces');
  await expect(faster).toBeHidden();
  await undo(page);
  await press(page, 'Use the new paces');
  await openTab(page, 'Plans');
  await press(page, /^Paces and progress/);
  await expect(group(page, 'Your paces')).toContainText(/From your workouts.*4:57 \/km/);
  await expect(group(page, 'Running progress')).toContainText(/faster than in the week of/);
  await expectAccessible(page);
});

test('after light weeks, the refit and the full long run are taken and undone', async ({
  page,
  openAthlete,
}) => {
  const shareOn = (date: string) => (date < '2027-03-22' ? 1 : 0.25);
  await openAthlete({
    today: '2027-04-05',
    edits: (records, today) => runsLogged(records, today, shareOn),
  });
  await keepLoads(page);
  const refit = offer(page, 'Fit the plan to your running?');
  await press(page, 'Refit my plan');
  await expect(refit).toBeHidden();
  await undo(page);
  await expect(page.getByText('Your earlier plan is back.')).toBeVisible();

  const shorter = offer(page, 'A shorter long run on Sunday');
  await shorter.getByRole('button', { name: /Run the full/ }).click();
  await expect(shorter).toBeHidden();
  await undo(page);
  await expect(shorter).toBeVisible();
});

test('an athlete who does not log is asked', async ({ page, openAthlete }) => {
  await openAthlete({ today: '2027-03-01' });
  await keepLoads(page);
  await press(page, 'I took a break');
  await expect(offer(page, 'No runs logged for two weeks')).toBeHidden();
  await undo(page);
  await expect(page.getByText('Your earlier plan is back.')).toBeVisible();
});

test('a workout goes to a watch and is judged, and a hard 5 km becomes a result', async ({
  page,
  openAthlete,
}) => {
  const { today } = await openAthlete({
    today: (records) =>
      calendarOf(records).find(
        (each) => each.isHard && each.kind === 'run' && each.detail.zone === 4,
      )!.date,
    edits: () => [result],
  });
  await page.goto(`/day/${today}`);
  await press(page, 'Export for a running watch');
  const download = page.waitForEvent('download');
  await press(page, 'Export this run');
  const bytes = await readFile(await (await download).path());
  expect((await new FitParser().parseAsync(bytes)).workout).toMatchObject({ sport: 'running' });

  await page.goto(`/run?date=${today}`);
  await field(page, 'Distance').fill('8');
  await field(page, 'Duration').fill('48:00');
  await field(page, 'Main set pace (optional)').fill('5:04');
  await radio(page, 'Effort 7').click();
  await press(page, 'Save run');
  await expect(page.getByText('On target: main set at 5:04 /km, against 5:06 /km.')).toBeVisible();

  await page.goto(`/run?date=${today}`);
  await field(page, 'Distance').fill('5.03');
  await field(page, 'Duration').fill('23:10');
  await radio(page, 'Effort 10').click();
  await press(page, 'Save run');
  await press(page, 'Yes, count it');
  await undo(page);
  await press(page, 'Yes, count it');
  await openTab(page, 'Plans');
  await press(page, /^Paces and progress/);
  await expect(group(page, 'Your paces')).toContainText('From your 5K in 23:10');
});

test('an abandoned race is no result, on either phone', async ({
  page,
  openAthlete,
  anotherPhone,
}) => {
  const athlete = await openAthlete({
    planId: 'hm-intermediate-12',
    today: '2027-04-25',
    edits: () => [result],
  });
  await page.goto('/run?date=2027-04-25');
  await page.getByRole('switch', { name: 'This is the day’s planned run' }).click();
  await field(page, 'Distance').fill('12');
  await field(page, 'Duration').fill('1:06:00');
  await radio(page, 'Effort 9').click();
  await press(page, 'Save run');
  await expect(page.getByText('You logged 12 km of it.')).toBeVisible();
  await expect(page.getByText('You did it')).toBeHidden();

  await press(page, 'Enter my result');
  await expect(field(page, 'Finish time')).toHaveValue('');
  await field(page, 'Finish time').fill('1:06:00');
  await press(page, 'Save');
  await expect(page.getByText(/1:06:00 is far faster than/)).toBeVisible();
  await press(page, 'Cancel');
  await page.keyboard.press('Escape');

  await press(page, 'I did not finish or race');
  await press(page, 'I did not finish');
  await expect(group(await anotherPhone(athlete), 'What is next?')).toBeVisible();
});
