import type { Page } from '@playwright/test';
import { pullReply, type LiftLog } from '@rlt/records';

import { calendarOf } from '@/domain/schedule/timeline';

import {
  button,
  expect,
  expectAccessible,
  field,
  group,
  heading,
  MONDAY,
  readingsForBand,
  openTab,
  press,
  test,
  type Athlete,
  type Scene,
} from './support';

/** The Wear OS screen, in a second tab of the phone's browser. It counts its vibrations. */
async function openWatch(phone: Page) {
  const page = await phone.context().newPage();
  const buzzes: unknown[] = [];
  await page.exposeFunction('noteBuzz', (pattern: unknown) => buzzes.push(pattern));
  await page.addInitScript('navigator.vibrate = (pattern) => window.noteBuzz(pattern)');
  await page.goto('/watch/');
  return {
    page,
    buzzes,
    inReach: page.getByRole('checkbox', { name: 'Phone in reach' }),
    press: (name: string) => press(page, name),
    shows: (text: string | RegExp) => expect(page.getByText(text)).toBeVisible(),
  };
}

async function liftsOnServer(page: Page, { accessToken }: Athlete): Promise<LiftLog[]> {
  const headers = { authorization: `Bearer ${accessToken}` };
  const { changes } = pullReply.parse(
    await (await page.request.get('/sync/pull?since=', { headers })).json(),
  );
  return changes.flatMap(({ type, data }) =>
    type === 'SessionLog' && data ? (data as LiftLog) : [],
  );
}

test('check 7: the watch buzzes after 180 s, and its sets arrive once across a cut link', async ({
  page,
  openAthlete,
}) => {
  const athlete = await openAthlete();
  await press(page, 'Start lift');
  const watch = await openWatch(page);
  await watch.shows('Warm-up 1 /');
  await expectAccessible(watch.page);

  await test.step('a set on the watch moves the open Lift Logger on', async () => {
    await watch.press('Increase reps');
    await watch.press('Complete set');
    await expect(watch.page.getByRole('timer')).toHaveText(/3:00|2:5\d/);
    await expect(page.getByText(/^1 \/ \d+ sets$/)).toBeVisible();
    await expect(button(page, 'Skip rest')).toBeVisible();
    await expectAccessible(watch.page);
  });

  await test.step('the haptic comes at the end of the rest, and not before', async () => {
    await page.clock.fastForward(160_000);
    await expect(watch.page.getByRole('timer')).toHaveText(/^0:/);
    expect(watch.buzzes).toHaveLength(0);
    await page.clock.runFor(20_000);
    await watch.shows('Warm-up 2 /');
    await expect.poll(() => watch.buzzes).toHaveLength(1);
  });

  await test.step('out of reach it goes on alone', async () => {
    await watch.inReach.uncheck();
    await watch.press('Complete set');
    await watch.press('Skip rest');
    await watch.press('Decrease reps');
    await watch.press('Complete set');
    await watch.shows('2 sets to send');
    await expect(page.getByText(/^1 \/ \d+ sets$/)).toBeVisible();
  });

  await test.step('back in reach, the phone catches up', async () => {
    await watch.inReach.check();
    await expect(page.getByText(/^3 \/ \d+ sets$/)).toBeVisible();
    await expect(watch.page.getByText(/to send/)).toBeHidden();
  });

  await test.step('a set on the phone moves the watch on', async () => {
    await press(page, 'Skip rest');
    await expect(button(watch.page, 'Complete set')).toBeVisible();
    await press(page, 'Complete set');
    await expect(watch.page.getByRole('timer')).toBeVisible();
  });

  await expect.poll(async () => (await liftsOnServer(page, athlete))[0]?.sets).toHaveLength(4);
  const lifts = await liftsOnServer(page, athlete);
  const planned = lifts[0]!.prescribed!;
  expect(lifts).toMatchObject([{ source: 'watch', date: MONDAY }]);
  expect(lifts[0]!.sets).toMatchObject(
    [1, 0, -1, 0].map((extra, index) => ({
      index,
      reps: planned[index]!.reps + extra,
      kg: planned[index]!.kg,
    })),
  );
  expect(lifts[0]!.sets.map(({ source }) => source)).toEqual([
    'watch',
    'watch',
    'watch',
    undefined,
  ]);
  expect(watch.buzzes).toHaveLength(1);
});

test('a lift done with the phone app closed arrives when it opens', async ({
  page,
  openAthlete,
}) => {
  const athlete = await openAthlete({ user: { units: 'imperial' } });
  const watch = await openWatch(page);
  await expect(watch.page.getByRole('status', { name: /^\d+ lb$/ })).toBeVisible();
  await page.goto('about:blank');

  await watch.press('Complete set');
  await watch.page.reload();
  await watch.shows('1 set to send');
  await watch.press('Skip rest');
  const finish = button(watch.page, 'Finish lift');
  while (!(await finish.isVisible())) await watch.press('Skip set');
  await finish.click();
  await watch.shows('Lift done');

  await page.goto('/');
  await expect(button(page, 'Edit lift')).toBeVisible();
  await expect
    .poll(() => liftsOnServer(page, athlete))
    .toMatchObject([{ source: 'watch', inProgress: false, sets: [{ index: 0 }] }]);
});

const FIVE_BY_FIVE: Scene = {
  liftProgram: '5x5',
  oneRepMaxKg: { squat: 200 },
  today: (records) => calendarOf(records).find(({ kind }) => kind === 'lift')!.date,
};

for (const [band, hrv] of [
  ['Green', '80'],
  ['Red', '45'],
] as const) {
  test(`a 5×5 done out of reach counts as done when the phone then scores ${band}`, async ({
    page,
    openAthlete,
  }) => {
    test.slow();
    const athlete = await openAthlete({
      ...FIVE_BY_FIVE,
      edits: (_, today) => readingsForBand('yellow', today),
    });
    const watch = await openWatch(page);
    await watch.shows('Warm-up 1 /');
    await watch.inReach.uncheck();
    for (let set = 1; set <= 21; set++) {
      await watch.press('Complete set');
      await page.clock.fastForward(181_000);
    }
    await watch.press('Finish lift');

    await openTab(page, 'Recovery');
    await press(page, 'Type readings');
    await field(page, 'HRV').fill(hrv);
    await press(page, 'Save');
    await expect(group(page, 'Recovery')).toContainText(band);
    await watch.inReach.check();

    await expect
      .poll(() => liftsOnServer(page, athlete), { timeout: 30_000 })
      .toMatchObject([{ inProgress: false, neutral: false, adjustment: 'none' }]);
    const [{ sets, prescribed }] = (await liftsOnServer(page, athlete)) as [LiftLog];
    expect(sets).toMatchObject(
      prescribed!.map(({ exercise, reps, kg }, index) => ({ index, exercise, reps, kg })),
    );
    await page.goto('/maxes');
    await expect(button(page, /^Squat/)).toContainText('105 kg');
  });
}

test('a load typed on the phone reaches the watch, which can change it', async ({
  page,
  openAthlete,
}) => {
  const athlete = await openAthlete(FIVE_BY_FIVE);
  await press(page, 'Start lift');
  const watch = await openWatch(page);
  await group(page, 'Squat')
    .getByRole('button', { name: /^Set 1,/ })
    .click();
  await field(page, 'Load (kg)').fill('90');
  await expect(watch.page.getByRole('status', { name: '90 kg' })).toBeVisible();
  await watch.press('Complete set');
  await watch.press('Skip rest');

  await watch.inReach.uncheck();
  await watch.press('Decrease load');
  await watch.press('Complete set');
  await watch.shows('5 × 87.5 kg');
  await watch.inReach.check();
  await expect
    .poll(() => liftsOnServer(page, athlete), { timeout: 15_000 })
    .toMatchObject([
      {
        sets: [
          { index: 2, kg: 90 },
          { index: 3, kg: 87.5 },
        ],
      },
    ]);
  await expect(field(page, 'Load (kg)')).toHaveValue('87.5');
});

test('the watch says when a subscription is needed, and clears on sign-out', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({ subscribedUntil: `${MONDAY}T09:00:00.000Z` });
  const watch = await openWatch(page);
  await watch.shows('Warm-up 1 /');
  await page.clock.fastForward('01:00:00');
  await watch.shows('Subscription needed');

  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await watch.shows('Sign in first');
});

test('the watch shows the day’s run with its steps', async ({ page, openAthlete }) => {
  await openAthlete({ today: '2027-03-16', race: { targetTimeSec: 4 * 3600 } });
  const watch = await openWatch(page);
  await expect(watch.page.getByRole('heading', { name: / · \d+ km$/ })).toBeInViewport();
  await watch.shows(/ at \d:\d\d.*\/km/);
  await expectAccessible(watch.page);
});

test('an unknown link opens Today', async ({ page, openAthlete }) => {
  await openAthlete();
  await page.goto('/no/such/page?session=1');
  await expect(heading(page, 'Today')).toBeVisible();
});
