import type { Page } from '@playwright/test';

import { button, expect, expectAccessible, heading, openTab, signIn, test } from './support';

/** Has the server's replies hold a value that only a newer app knows. */
const fromNewerApp = (page: Page, known: RegExp, newer: string) =>
  page.route('**/sync/pull*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replace(known, newer) });
  });

test('a plan with an unknown program asks for an update, and nothing is sent over it', async ({
  openAthlete,
  anotherPhone,
}) => {
  const athlete = await openAthlete();
  const phone = await anotherPhone();
  const pushes: string[] = [];
  phone.on('request', (request) => request.url().includes('/push') && pushes.push(request.url()));
  await fromNewerApp(phone, /"liftProgramId":"[^"]+"/, '"liftProgramId":"from the future"');
  await signIn(phone, athlete);
  await expect(heading(phone, 'Update the app')).toBeVisible();
  await expectAccessible(phone);
  await phone.goto('/onboarding');
  await expect(heading(phone, 'Update the app')).toBeVisible();
  expect(pushes).toEqual([]);
});

test('an unknown entitlement status opens Today, and asks for an update', async ({
  page,
  openAthlete,
}) => {
  await fromNewerApp(page, /"status":"\w+","productId"/, '"status":"grace","productId"');
  await openAthlete();
  await expect(button(page, 'Start lift')).toBeVisible();
  await expect(page.getByText(/saved by a newer version/).first()).toBeVisible();
  await openTab(page, 'Settings');
  await expect(button(page, /^Sync now/)).toBeVisible();
  await expect(page.getByText(/No subscription/i)).toHaveCount(0);
});
