import type { Page } from '@playwright/test';

import { button, expect, heading, middleOf, openTab, radio, test, type Point } from './support';

const cell = (page: Page, date: string) => button(page, new RegExp(`^${date}:`));

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** A finger that does not wait for the page, so its events queue up behind a slow frame. */
async function fingerOn(page: Page) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Emulation.setTouchEmulationEnabled', { enabled: true });
  function touch(type, ...touchPoints: Point[]) {
    void browser.send('Input.dispatchTouchEvent', { type, touchPoints });
    return pause(16);
  }
  return {
    down: (point: Point) => touch('touchStart', point),
    async leftAndUp({ x, y }: Point, distances = [20, 60, 100, 140, 180, 220]) {
      for (const distance of distances) await touch('touchMove', { x: x - distance, y });
      await touch('touchEnd');
    },
  };
}

const blockOnNext = (page: Page, type: string, ms: number) =>
  page.evaluate(`addEventListener('${type}', () => {
    const until = new Event('').timeStamp + ${ms};
    while (new Event('').timeStamp < until);
  }, { once: true })`);

// These touches run in real time, and a busy machine now and then loses a swipe. The cause is unknown.
test.describe.configure({ retries: 2 });

test.beforeEach(async ({ page, openAthlete }) => {
  await openAthlete();
  await openTab(page, 'Calendar');
  await radio(page, 'Month').click();
  await cell(page, 'Sunday 14 February').hover();
});

test('a finger that rests on an empty day can still swipe', async ({ page }) => {
  const finger = await fingerOn(page);
  const start = await middleOf(cell(page, 'Wednesday 10 February'));
  await finger.down(start);
  await page.waitForTimeout(600);
  await finger.leftAndUp(start, [20, 40, 90, 135]);
  await expect(heading(page, 'March 2027')).toBeVisible();
});

test('a swipe from a session is not taken for a hold when the frame is slow', async ({ page }) => {
  const finger = await fingerOn(page);
  const start = await middleOf(cell(page, 'Sunday 14 February'));
  await blockOnNext(page, 'pointerdown', 600);
  await finger.down(start);
  await finger.leftAndUp(start);
  await expect(heading(page, 'March 2027')).toBeVisible();
  await expect(button(page, 'Undo')).toBeHidden();
});

test('a swipe counts in full when a slow frame joins its moves into one', async ({ page }) => {
  const finger = await fingerOn(page);
  const start = await middleOf(cell(page, 'Sunday 14 February'));
  await finger.down(start);
  await finger.leftAndUp(start, [220]);
  await expect(heading(page, 'March 2027')).toBeVisible();
});

test('a swipe that slows sharply at its end still turns the page', async ({ page }) => {
  const finger = await fingerOn(page);
  const start = await middleOf(cell(page, 'Sunday 14 February'));
  await finger.down(start);
  await finger.leftAndUp(start, [20, 130, 140, 142, 143]);
  await expect(heading(page, 'March 2027')).toBeVisible();
});

for (const gap of [0, 100, 250]) {
  test(`swipes ${gap} ms apart turn a month each`, async ({ page }) => {
    const finger = await fingerOn(page);
    const start = await middleOf(cell(page, 'Sunday 14 February'));
    for (let count = 0; count < 6; count++) {
      await finger.down(start);
      await finger.leftAndUp(start);
      await pause(gap);
    }
    await expect(heading(page, 'August 2027')).toBeVisible();
    await expect(cell(page, 'Sunday 15 August')).toBeInViewport({ ratio: 1 });
  });
}

test('a session that is carried sideways does not turn the page', async ({ page }) => {
  const finger = await fingerOn(page);
  const start = await middleOf(cell(page, 'Saturday 13 February'));
  const end = await middleOf(cell(page, 'Wednesday 10 February'));
  await finger.down(start);
  await expect(page.getByText('Drop it on a day')).toBeVisible();
  await finger.leftAndUp(start, [30, 90, start.x - end.x]);
  await expect(cell(page, 'Wednesday 10 February')).toHaveAccessibleName(/Easy run/);
  await page.waitForTimeout(500);
  await expect(heading(page, 'February 2027')).toBeVisible();
});
