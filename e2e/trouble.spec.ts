import { button, expect, field, heading, MONDAY, openTab, press, signIn, test } from './support';
import { openRunLog, saveRun, submitRun } from './support/runs';

test('Restore says why it could not check', async ({ page, server, openAthlete }) => {
  await openAthlete({ subscribedUntil: null });
  await page.context().setOffline(true);
  await press(page, 'Restore');
  await expect(page.getByText(/couldn’t check your subscription. Connect/)).toBeVisible();
  server.faults.failWith = 500;
  await page.context().setOffline(false);
  await press(page, 'Restore');
  await expect(page.getByText(/the server is having trouble/)).toBeVisible();
  server.faults.failWith = null;
  await press(page, 'Restore');
  await expect(page.getByText(/no current subscription/)).toBeVisible();
});

test('a 500 is the server’s trouble, in a restore and in a deletion', async ({
  page,
  server,
  openAthlete,
  anotherPhone,
}) => {
  const athlete = await openAthlete();
  const phone = await anotherPhone();
  await phone.route('**/sync/pull*', (route) => route.fulfill({ status: 500, json: {} }));
  await signIn(phone, athlete);
  await expect(phone.getByText('The server is having trouble')).toBeVisible();

  server.faults.failWith = 500;
  await openTab(page, 'Settings');
  await press(page, 'Delete account');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText(/^The server is having trouble/)).toBeVisible();
});

test('check 8: Sync now drops a request that hangs', async ({ page, openAthlete }) => {
  await openAthlete();
  let hanging = true;
  await page.route('**/sync/*', (route) => (hanging ? undefined : route.continue()));
  await openRunLog(page, MONDAY);
  await saveRun(page, '6');
  await openTab(page, 'Settings');
  hanging = false;
  const pushed = page.waitForResponse('**/sync/push', { timeout: 5000 });
  await press(page, /^Sync now/);
  expect((await pushed).request().postData()).toContain('"km":6');
});

test('a half-typed run outlasts the subscription', async ({ page, openAthlete }) => {
  await openAthlete({ subscribedUntil: `${MONDAY}T09:00:00.000Z` });
  await openRunLog(page, MONDAY);
  await field(page, 'Distance').fill('6');
  await page.clock.fastForward(2 * 3600_000);
  await expect(
    heading(page, 'Subscribe to keep training').or(field(page, 'Distance')),
  ).toBeVisible();
  await expect(field(page, 'Distance')).toHaveValue('6');
  const pushed = page.waitForRequest((request) => !!request.postData()?.includes('"km":6,"dur'));
  await submitRun(page, '6');
  await pushed;
  await page.goto('/');
  await expect(heading(page, 'Subscribe to keep training')).toBeVisible();
});

test('Start fresh shows the email that it would sign up', async ({ page }) => {
  await page.goto('/');
  await signIn(page, { email: 'sam@exmaple.com', password: 'long enough' });
  await expect(page.getByRole('alert')).toContainText('empty account for sam@exmaple.com');
  await field(page, 'Email').fill("o'neil@example.com");
  await expect(page.getByText("account for o'neil@example.com")).toBeVisible();
});

test('a change of plan warns of a wrong clock until it is put right', async ({
  page,
  openAthlete,
}) => {
  await openAthlete();
  await page.clock.setSystemTime(Date.now() + 365 * 86_400_000);
  await page.goto('/plan/lifting');
  await expect(page.getByText('Check this phone’s date')).toBeVisible();
  await page.clock.setSystemTime(Date.now());
  await page.reload();
  await expect(button(page, /^Preview/)).toBeVisible();
  await expect(page.getByText('Check this phone’s date')).toHaveCount(0);
});
