import type { Page } from '@playwright/test';

import { plusDays } from '@/domain/time/civil';

import {
  button,
  expect,
  field,
  group,
  heading,
  MONDAY,
  press,
  radio,
  readingsForBand,
  signUp,
  type Athlete,
  type Scene,
} from '.';

interface Visit {
  page: Page;
  openAthlete: (scene?: Scene) => Promise<Athlete>;
  /** Called at each stop, once the page or the sheet of that name is open. */
  look: (name: string) => Promise<void>;
}

const RED_TUESDAY: Scene = {
  today: '2027-03-30',
  lived: true,
  edits: (_, today) => readingsForBand('red', today),
};

async function lookAtPage({ page, look }: Visit, path: string) {
  await page.goto(path);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await look(path.replace(/\?.*/, ''));
}

/** Presses each button in turn, looks at the sheet that it opens, and closes the last. */
async function lookAtSheets({ page, look }: Visit, ...names: string[]) {
  const sheet = page.getByRole('dialog');
  for (const [index, name] of names.entries()) {
    const opener = (index ? sheet : page).getByRole('button', { name: new RegExp(`^${name}`) });
    await opener.first().click();
    await expect(sheet).toBeVisible();
    await look(name);
  }
  while (await sheet.isVisible()) await press(page, 'Close');
}

async function chooseFiles(page: Page, ...files: string[][]) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, /^Choose (a|another) file$/);
  const named = files.map((rows, index) => ({
    name: `export${index + 1}.csv`,
    mimeType: 'text/csv',
    buffer: Buffer.from(rows.join('\n')),
  }));
  await (await chooser).setFiles(named);
}

/** Walks that between them open every page of the app. */
export const TOURS: Record<string, (visit: Visit) => Promise<void>> = {
  async 'signing up'(visit) {
    const { page, look } = visit;
    async function next(title: string) {
      await press(page, 'Next');
      await expect(heading(page, title)).toBeVisible();
      await look(title);
    }
    await page.clock.install({ time: new Date('2027-01-06T08:00Z') });
    await lookAtPage(visit, '/welcome');
    await signUp(page, { email: 'new@example.com', password: 'a long easy run' });
    await field(page, 'Birth year').fill('1991');
    await field(page, 'Height').fill('181');
    await field(page, 'Weight').fill('102.5');
    await radio(page, 'mi').click();
    await look('About you');
    await radio(page, 'km').click();
    await next('Your goal race');
    await radio(page, 'No race yet').click();
    await page.getByLabel('Result distance').selectOption({ label: 'Half marathon' });
    await field(page, 'Result time').fill('1:48:30');
    await look('No race yet');
    await radio(page, 'I have a race').click();
    await next('Your running plan');
    await field(page, 'Weekly distance').fill('42.5');
    await lookAtSheets(visit, 'See every week');
    await press(page, /^More choices/);
    await look('More choices');
    await lookAtSheets(visit, 'Add a fixed run');
    await lookAtSheets(visit, 'Add a tune-up race');
    await press(page, 'Next');
    await field(page, 'Deadlift').fill('182.5');
    await field(page, 'Deadlift reps').fill('5');
    await look('Your lifting');
    await next('Your recovery');
    await press(page, 'Build my plan');
    await expect(button(page, 'Start free trial')).toBeVisible();
    await look('Paywall');
  },

  async 'the tabs and the loggers'(visit) {
    const { records, today } = await visit.openAthlete(RED_TUESDAY);
    const lift = records.PlannedSession.find(({ kind, date }) => kind === 'lift' && date === today);
    const paths = [
      ...[
        '/',
        '/recovery',
        '/plans',
        '/settings',
        '/profile',
        '/paces',
        '/day/2027-03-29',
        '/review',
      ],
      ...[`/run?date=${today}`, `/lift?session=${lift!.id}`, '/calendar'],
    ];
    for (const path of paths) await lookAtPage(visit, path);
    await radio(visit.page, 'Month').click();
    await visit.look('Month');
  },

  async 'exercises and short forms'(visit) {
    await visit.openAthlete(RED_TUESDAY);
    for (const path of ['/privacy', '/readings', '/absence']) await lookAtPage(visit, path);
    await radio(visit.page, 'Injured').click();
    await visit.look('Injured');
    await lookAtPage(visit, '/maxes');
    await lookAtSheets(visit, 'Deadlift');
    await lookAtPage(visit, '/exercises');
    await lookAtSheets(visit, 'New exercise');
    await lookAtPage(visit, '/exercise?id=squat');
    await lookAtSheets(visit, 'Note');
    await visit.page.goto('/settings');
    await lookAtSheets(visit, 'Bar and plates');
  },

  async 'changing the plan'(visit) {
    await visit.openAthlete();
    for (const part of ['race', 'running', 'days', 'workouts'])
      await lookAtPage(visit, `/plan/${part}`);
    await lookAtSheets(visit, 'Deadlift', 'Swap');
    await lookAtSheets(visit, 'Chin-ups');
    await lookAtPage(visit, '/plan/lifting');
    await radio(visit.page, /^5×5/).click();
    await lookAtSheets(visit, 'Preview changes');
  },

  async 'the watch'(visit) {
    const { page, look } = visit;
    const equipment = { barKg: 20, platesKg: [20, 20, 10, 5, 5, 2.5, 1.25] };
    await visit.openAthlete({ today: '2027-02-02', user: { equipment } });
    await page.goto('/watch/?alarms');
    await (await page.context().newPage()).goto('/');
    for (const name of ['Not now', 'Complete set', 'Skip rest']) {
      await expect(button(page, name)).toBeVisible();
      await look(name);
      await press(page, name);
    }
  },

  async importing(visit) {
    const { page, look } = visit;
    async function lookAtCard(title: string) {
      await expect(group(page, new RegExp(`^${title}`))).toBeVisible();
      await look(title);
    }
    const ago = (days: number) => plusDays(MONDAY, -days);
    await visit.openAthlete();
    await lookAtPage(visit, '/import');
    const days = [104, 62, 900, 61].map((hrv, index) => `${ago(index + 2)},${hrv},104,10:45`);
    await chooseFiles(page, ['Date,HRV,Resting HR,Sleep', ...days]);
    await lookAtCard('Newest days');
    await lookAtSheets(visit, 'Columns');
    await lookAtSheets(visit, 'HRV is measured as');

    const sets = ['Squat (Barbell)', 'Yoke Carry'].map((name) => `${ago(3)},${name},1,152.5,5`);
    const runs = [2, 4, 9, 16].map((days) => `${ago(days)},12,1:06:00`);
    await chooseFiles(
      page,
      ['Date,Exercise Name,Set Order,Weight,Reps', ...sets],
      ['Date,Distance (km),Time', ...runs],
    );
    await lookAtCard('One question first');
    await press(page, 'In kilograms');
    await lookAtCard('Newest workouts');
    await lookAtSheets(visit, 'Squat');
    await press(page, /^Import 1 lift/);
    await lookAtCard('Earlier imports');
    await lookAtSheets(visit, 'export1');
  },
};
