import type { Page } from '@playwright/test';

import { expect, openTab, test } from './support';

/** Headless Chromium shows no notifications, so this takes the place of its prompt and its tray. */
async function notificationsThatAre(page: Page, answer: 'granted' | 'denied') {
  const shown: string[][] = [];
  await page.exposeFunction('noteShown', (...words: string[]) => shown.push(words));
  await page.addInitScript(`window.Notification = class {
    static permission = 'default';
    static requestPermission = async () => (this.permission = '${answer}');
    constructor(title, { body }) { noteShown(title, body); }
  }`);
  return shown;
}

const morningSwitch = (page: Page) => page.getByRole('switch', { name: /Morning reminder/ });

test("the morning reminder brings the next day's plan at seven", async ({ page, openAthlete }) => {
  const shown = await notificationsThatAre(page, 'granted');
  await openAthlete({ time: '20:00' });
  await openTab(page, 'Settings');
  await morningSwitch(page).click();
  await expect(morningSwitch(page)).toBeChecked();
  await page.clock.runFor(1000);

  await page.clock.fastForward('10:50:00');
  expect(shown).toEqual([]);
  await page.clock.fastForward('00:10:00');
  await expect.poll(() => shown).toEqual([['Today’s training', expect.stringMatching(/ km\n/)]]);
});

test('a refused permission leaves the switch off, and says why', async ({ page, openAthlete }) => {
  await notificationsThatAre(page, 'denied');
  await openAthlete();
  await openTab(page, 'Settings');
  await morningSwitch(page).click();
  await expect(page.getByText('Notifications are turned off for this app')).toBeVisible();
  await expect(morningSwitch(page)).not.toBeChecked();
});
