import { randomUUID } from 'node:crypto';

import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

import { applyEdits, type Edit, type RecordSet } from '@/domain/records/recordSet';
import { plusDays } from '@/domain/time/civil';

import { startStandIn, type StandIn } from '../../apps/api/src/testing/standIn';
import { newAthlete, type AthleteChoices } from '../../tools/sample/athlete';
import { simulateTraining } from '../../tools/sample/simulateTraining';
import { uploadAccount, type UploadedAccount } from '../../tools/sample/upload';
import { PHONE, signIn, WEB_ROOT } from './browser';

export { readingsForBand } from '../../tools/sample/readings';
export { signIn, signUp } from './browser';
export * from './controls';
export * from './today';
export { expect };

/** The day on which a test's athlete starts unless it says otherwise: week 1 of the plan. */
export const MONDAY = '2027-02-01';

export interface Scene extends Partial<AthleteChoices> {
  /** The phone's day, or a function that picks it from the calendar. By default `startedOn`. */
  today?: string | ((records: RecordSet) => string);
  time?: string;
  /** Gives every day before today its readings and logs. */
  lived?: boolean;
  /** Further records, such as `readingsForBand('red', today)`. */
  edits?: (records: RecordSet, today: string) => Edit[];
}

export interface Athlete extends UploadedAccount {
  today: string;
  now: Date;
}

interface Fixtures {
  /** The real server, on an in-memory database of this test's own. */
  server: StandIn;
  /** Makes the account on the server, sets the page's clock, signs in, and waits for the tabs. */
  openAthlete: (scene?: Scene) => Promise<Athlete>;
  /** A browser context with its own storage, signed in when it is given an athlete. */
  anotherPhone: (athlete?: Athlete) => Promise<Page>;
}

async function arrive(page: Page, athlete: Athlete) {
  await page.clock.install({ time: athlete.now });
  await page.goto('/');
  await signIn(page, athlete);
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
}

/** The app polls, so a routed request can still be on its way when a test ends. */
const dropRoutes = async (page: Page) => {
  if (!page.isClosed()) await page.unrouteAll({ behavior: 'ignoreErrors' });
};

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
  async server({}, provide) {
    const server = await startStandIn({ webRoot: WEB_ROOT });
    await provide(server);
    await server.close();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  async page({ page }, provide) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await provide(page);
    await dropRoutes(page);
    expect(errors).toEqual([]);
  },

  openAthlete: ({ page, server }, provide) =>
    provide(async ({ startedOn = MONDAY, today: day = startedOn, ...scene } = {}) => {
      const credentials = {
        email: `${randomUUID().slice(0, 8)}@example.com`,
        password: 'long run',
      };
      let today = '';
      const account = await uploadAccount(server.url, credentials, (userId) => {
        const user = { email: credentials.email, ...scene.user };
        let records = newAthlete({ ...scene, startedOn, userId, user });
        today = typeof day === 'string' ? day : day(records);
        if (scene.lived)
          records = simulateTraining(records, { from: startedOn, to: plusDays(today, -1) });
        return applyEdits(records, scene.edits?.(records, today) ?? []);
      });
      const athlete = { ...account, today, now: new Date(`${today}T${scene.time ?? '08:00'}Z`) };
      await arrive(page, athlete);
      return athlete;
    }),

  async anotherPhone({ browser, baseURL }, provide) {
    const pages: Page[] = [];
    await provide(async (athlete) => {
      const page = await (await browser.newContext({ ...PHONE, baseURL })).newPage();
      pages.push(page);
      await (athlete ? arrive(page, athlete) : page.goto('/'));
      return page;
    });
    await Promise.all(pages.map(dropRoutes));
    await Promise.all(pages.map((page) => page.context().close()));
  },
});

/** No serious axe finding, and no text that i18next left unfilled. */
export async function expectAccessible(page: Page) {
  // A sheet that is still fading in would be measured at part of its contrast.
  await page.evaluate(() =>
    Promise.allSettled(document.getAnimations().map(async (a) => a.finish())),
  );
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  expect(serious).toEqual([]);
  await expect(page.getByText(/\{\{|undefined|NaN/)).toHaveCount(0);
}
