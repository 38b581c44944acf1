import type { Page } from '@playwright/test';
import { pullReply } from '@rlt/records';

import {
  button,
  expect,
  field,
  MONDAY,
  openTab,
  press,
  signIn,
  signUp,
  test,
  type Athlete,
} from './support';
import { expectTabsToShareRuns, loggedRun, openRunLog, saveRun, submitRun } from './support/runs';

const syncNote = (page: Page) => page.getByText('Will sync later').filter({ visible: true });

async function confirmInSettings(page: Page, name: string): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

async function runsOnServer(page: Page, { accessToken }: Athlete): Promise<unknown[]> {
  const reply = await page.request.get('/sync/pull?since=', {
    headers: { authorization: `Bearer ${accessToken}` },
  });
  const { changes } = pullReply.parse(await reply.json());
  return changes.filter(({ type }) => type === 'SessionLog').map(({ data }) => data);
}

/** Every key and value that the origin holds, in IndexedDB and localStorage. */
async function storedText(page: Page): Promise<string> {
  return JSON.stringify((await page.context().storageState({ indexedDB: true })).origins);
}

test('check 8: a run logged offline reaches the other phone', async ({
  page,
  context,
  openAthlete,
  anotherPhone,
}) => {
  const athlete = await openAthlete();
  const other = await anotherPhone(athlete);
  await openRunLog(page, MONDAY);
  await context.setOffline(true);
  await saveRun(page, '7.3');
  await expect(syncNote(page)).toBeVisible();
  expect(await runsOnServer(other, athlete)).toEqual([]);

  await context.setOffline(false);
  await expect(loggedRun(other, '7.3')).toBeVisible({ timeout: 15_000 });
  expect(await runsOnServer(other, athlete)).toMatchObject([{ run: { km: 7.3 } }]);
  await expect(syncNote(page)).toHaveCount(0);
});

test('check 11: a deleted account leaves nothing, and starts afresh', async ({
  page,
  openAthlete,
  anotherPhone,
}) => {
  const athlete = await openAthlete({ today: '2027-02-08', lived: true });
  const other = await anotherPhone(athlete);
  await openRunLog(other, MONDAY);
  await other.context().setOffline(true);
  await submitRun(other, '7.3');
  await expect(syncNote(other)).toBeVisible();
  expect(await storedText(page)).toContain('SessionLog');

  // Every tab is mounted when the record set empties.
  for (const name of ['Calendar', 'Recovery', 'Plans']) await openTab(page, name);
  await confirmInSettings(page, 'Delete account');
  await expect(page.getByText('Your account and all of its records have been')).toBeVisible();
  await other.context().setOffline(false);
  await expect(other.getByText('Your account was deleted')).toBeVisible();
  for (const phone of [page, other]) {
    await expect.poll(() => storedText(phone)).not.toContain(athlete.userId);
    expect(await storedText(phone)).not.toMatch(/SessionLog|Token|example\.com|Marathon/);
  }

  await signIn(page, athlete);
  await page.getByRole('button', { name: 'Start fresh with these details' }).click();
  await expect(page).toHaveURL(/onboarding/);
  await signIn(other, athlete);
  await expect(other).toHaveURL(/onboarding/);
  expect(await storedText(other)).not.toContain('SessionLog/');
});

test('case 16: a forced sign-out keeps an offline run', async ({ page, server, openAthlete }) => {
  const athlete = await openAthlete();
  await openRunLog(page, MONDAY);
  server.faults.failWith = 503;
  await saveRun(page, '7.3');
  await expect(syncNote(page)).toBeVisible();

  server.faults.failWith = 401;
  await page.reload();
  await expect(page.getByText(/You were signed out.*safe on this device/)).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue(athlete.email);
  server.faults.failWith = null;
  await signIn(page, athlete);
  await expect(loggedRun(page, '7.3')).toBeVisible();
  await expect.poll(() => runsOnServer(page, athlete)).toHaveLength(1);
});

test('another athlete on the same phone sees nothing of the first', async ({
  page,
  server,
  openAthlete,
}) => {
  const first = await openAthlete();
  await openRunLog(page, MONDAY);
  server.faults.failWith = 503;
  await saveRun(page, '7.3');
  await confirmInSettings(page, 'Sign out');
  await expect(field(page, 'Email')).toHaveValue('');
  server.faults.failWith = null;

  await signUp(page, { email: 'second@example.com', password: 'long enough' });
  await expect(page).toHaveURL(/onboarding/);
  await page.goto('/');
  await expect(page).toHaveURL(/onboarding/);
  await press(page, 'Sign out');
  await signIn(page, first);
  await expect(loggedRun(page, '7.3')).toBeVisible();
  await expect.poll(() => runsOnServer(page, first)).toHaveLength(1);
});

test('deleting the account needs a connection', async ({ page, context, openAthlete }) => {
  await openAthlete();
  await openTab(page, 'Settings');
  await expect(page.getByRole('button', { name: 'Delete account' })).toBeVisible();
  await context.setOffline(true);
  await confirmInSettings(page, 'Delete account');
  await expect(page.getByText('Connect and try again')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('two tabs share one store, with no server', async ({ page, context, server, openAthlete }) => {
  await openAthlete();
  server.faults.failWith = 503;
  const tab = await context.newPage();
  await expectTabsToShareRuns(page, tab, MONDAY);

  await confirmInSettings(tab, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
});
