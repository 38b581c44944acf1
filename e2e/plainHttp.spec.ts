// As when a phone's browser opens the server at its address on the local network: the page is not
// a secure context, so it has no Web Locks and no `crypto.randomUUID`.
import { expect, MONDAY, signUp, test } from './support';
import { LAUNCH_OPTIONS } from './support/browser';
import { expectTabsToShareRuns } from './support/runs';

const HOST = 'training.test';

test.use({
  launchOptions: {
    ...LAUNCH_OPTIONS,
    args: [...LAUNCH_OPTIONS.args, `--host-resolver-rules=MAP ${HOST} 127.0.0.1`],
  },
  baseURL: ({ server }, provide) => provide(server.url.replace('127.0.0.1', HOST)),
});

test('signing up works on plain HTTP', async ({ page }) => {
  await page.goto('/');
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  await signUp(page, { email: 'sam@example.com', password: 'long enough' });
  await expect(page).toHaveURL(/onboarding/);
});

test('two tabs keep each other’s runs on plain HTTP', async ({
  page,
  context,
  server,
  openAthlete,
}) => {
  await openAthlete();
  server.faults.failWith = 503;
  const tab = await context.newPage();
  await expectTabsToShareRuns(page, tab, MONDAY);
});
