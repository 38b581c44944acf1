// Retakes the pictures of docs/guide.md from the browser build. Run it from the project's root.
import { chromium, type Page } from '@playwright/test';

import { addReadings } from '@/domain/readings/edits';
import { applyEdits, type RecordSet } from '@/domain/records/recordSet';

import { serve } from '../../apps/api/src/server';
import { LAUNCH_OPTIONS, PHONE, signIn, WEB_ROOT } from '../../e2e/support/browser';
import { group, openTab, press } from '../../e2e/support/controls';
import { openSession } from '../../e2e/support/today';
import { demoAthlete } from '../sample/demoAthlete';
import { temporaryFolder } from '../sample/demoServer';
import { uploadAccount } from '../sample/upload';

const TODAY = '2027-03-30';
const BAD_NIGHT = { date: TODAY, hrvMs: 58, restingHr: 51, sleepMin: 425 };

async function take(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(1000);
  await page.screenshot({ path: `docs/pictures/${name}.png` });
}

async function onGreenDay(page: Page): Promise<void> {
  await take(page, 'today');
  await openSession(page, 'Run');
  await take(page, 'session');
  await press(page, 'Close');
  for (const tab of ['Calendar', 'Recovery', 'Plans', 'Today']) {
    await openTab(page, tab);
    if (tab !== 'Today') await take(page, tab.toLowerCase());
  }
  await press(page, /^This week/);
  await press(page, 'Previous week');
  await take(page, 'review');
  await press(page, 'Back');
  await press(page, 'Log run');
  await take(page, 'run');
  await press(page, 'Back');
  await press(page, 'Start lift');
  for (let set = 0; set < 5; set++) {
    await press(page, 'Complete set');
    await press(page, 'Skip rest');
  }
  await take(page, 'lift');
}

async function main(): Promise<void> {
  const env = { PORT: '0', DATA_DIR: temporaryFolder(), LOG_LEVEL: 'error' };
  const server = await serve({ webRoot: WEB_ROOT, env });
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  async function open(name: string, athlete: (userId: string) => RecordSet): Promise<Page> {
    const credentials = { email: `${name}@example.com`, password: 'a long run' };
    await uploadAccount(server.url, credentials, athlete);
    const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 1.5 });
    await page.clock.install({ time: `${TODAY}T07:00Z` });
    await page.goto(server.url);
    await signIn(page, credentials);
    await group(page, 'Your day').waitFor();
    return page;
  }

  try {
    await onGreenDay(await open('green', (userId) => demoAthlete(TODAY, userId)));
    const red = await open('red', (userId) => {
      const records = demoAthlete(TODAY, userId);
      return applyEdits(records, addReadings(records.HealthDaily, [BAD_NIGHT], 'file'));
    });
    await take(red, 'red-day');
  } finally {
    await browser.close();
    await server.close();
  }
}

void main();
