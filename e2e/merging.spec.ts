import type { Page } from '@playwright/test';
import { pullReply } from '@rlt/records';

import { putRecord, type RecordSet } from '@/domain/records/recordSet';
import { calendarOf } from '@/domain/schedule/timeline';

import {
  button,
  expect,
  field,
  heading,
  MONDAY,
  openTab,
  press,
  radio,
  test,
  type Athlete,
} from './support';

const PROFILE = /^Weight and profile/;
const RUN_ID = '0b0f6c0e-6f0b-4a53-9d55-3f1c2a7e8b10';
/** A phone that has been offline may be waiting out a failure. */
const SYNCED = { timeout: 20_000 };

async function onServer(page: Page, { accessToken }: Athlete, type: string): Promise<unknown[]> {
  const reply = await page.request.get('/sync/pull?since=', {
    headers: { authorization: `Bearer ${accessToken}` },
  });
  const { changes } = pullReply.parse(await reply.json());
  return changes.filter((change) => change.type === type).map(({ data }) => data);
}

/** Waits until the phone has stored a pull that held this text. */
async function receives(page: Page, text: string): Promise<void> {
  const stored = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await expect.poll(stored, SYNCED).toContain(text);
}

async function completeSets(page: Page, count: number) {
  for (let set = 0; set < count; set++) {
    await press(page, 'Complete set');
    await press(page, 'Skip rest');
  }
}

async function saveWeight(page: Page, kg: string) {
  await openTab(page, 'Settings');
  await press(page, PROFILE);
  await field(page, 'Weight').fill(kg);
  await press(page, 'Save');
  await expect(button(page, PROFILE)).toContainText(`${kg} kg`);
}

test('sets logged offline outlive a finish on the other phone', async ({
  page,
  openAthlete,
  anotherPhone,
}) => {
  const today = (records: RecordSet) =>
    calendarOf(records).find(({ kind }) => kind === 'lift')!.date;
  const athlete = await openAthlete({ liftProgram: '5x5', today });
  const other = await anotherPhone(athlete);
  const logs = () => onServer(other, athlete, 'SessionLog');
  await press(page, 'Start lift');
  await completeSets(page, 2);
  await expect.poll(logs).toMatchObject([{ sets: { length: 2 } }]);
  await page.context().setOffline(true);
  await completeSets(page, 7);

  await button(other, 'Resume lift').click(SYNCED);
  await press(other, 'Finish');
  await press(other, 'Finish lift');
  await expect(heading(other, 'Today')).toBeVisible();
  await expect.poll(logs).toMatchObject([{ inProgress: false }]);

  await page.context().setOffline(false);
  await expect.poll(logs, SYNCED).toMatchObject([{ inProgress: false, sets: { length: 9 } }]);
  await expect(other.getByText(/\b9 sets/).first()).toBeVisible(SYNCED);
});

test('a switch to miles, made offline, leaves the new weight', async ({
  page,
  openAthlete,
  anotherPhone,
}) => {
  const athlete = await openAthlete();
  const other = await anotherPhone(athlete);
  await openTab(other, 'Settings');
  await expect(radio(other, 'mi')).toBeVisible();
  await other.context().setOffline(true);
  await saveWeight(page, '81.3');
  await expect.poll(() => onServer(page, athlete, 'User')).toMatchObject([{ weightKg: 81.3 }]);
  await radio(other, 'mi').click();

  await other.context().setOffline(false);
  for (const phone of [page, other]) {
    await expect(radio(phone, 'mi')).toBeChecked(SYNCED);
    await expect(button(phone, PROFILE)).toContainText('81.3 kg', SYNCED);
  }
});

test('an open Profile saves only what was typed in it', async ({
  page,
  openAthlete,
  anotherPhone,
}) => {
  const athlete = await openAthlete();
  const other = await anotherPhone(athlete);
  await openTab(other, 'Settings');
  await press(other, PROFILE);
  await field(other, 'Height').fill('191');
  await saveWeight(page, '81.3');
  await receives(other, ':81.3');

  await press(other, 'Save');
  await expect
    .poll(() => onServer(page, athlete, 'User'))
    .toMatchObject([{ weightKg: 81.3, heightCm: 191 }]);
});

test('an open Edit run saves only what was typed in it', async ({
  page,
  openAthlete,
  anotherPhone,
}) => {
  const run = { km: 8, durationSec: 2400, effort: 5 };
  const athlete = await openAthlete({
    edits: () => [
      putRecord('SessionLog', { id: RUN_ID, date: MONDAY, kind: 'run', source: 'manual', run }),
    ],
  });
  const other = await anotherPhone(athlete);
  for (const phone of [page, other]) await press(phone, /^Extra run/);
  await radio(other, 'Effort 8').click();
  await field(page, 'Distance').fill('8.47');
  await press(page, 'Save run');
  await receives(other, ':8.47');

  await press(other, 'Save run');
  await expect
    .poll(() => onServer(page, athlete, 'SessionLog'))
    .toMatchObject([{ run: { km: 8.47, effort: 8 } }]);
});
