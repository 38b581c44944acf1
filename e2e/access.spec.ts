import type { Locator, Page } from '@playwright/test';

import {
  button,
  expect,
  expectAccessible,
  field,
  group,
  heading,
  readingsForBand,
  radio,
  test,
  type Scene,
} from './support';

const RED_TUESDAY: Scene = {
  today: '2027-03-30',
  lived: true,
  edits: (_, today) => readingsForBand('red', today),
};

const PAGES = [
  ...['/', '/calendar', '/recovery', '/plans', '/settings', '/day/2027-03-29', '/review', '/paces'],
  ...['/absence', '/readings', '/import', '/maxes', '/profile', '/run?date=2027-03-30'],
  ...['race', 'running', 'lifting', 'days'].map((part) => `/plan/${part}`),
];

/** Controls that are too small for a thumb, or that reach past the side of the screen. */
const misfits = (page: Page) =>
  page.evaluate(() =>
    [
      ...document.querySelectorAll(
        '[role=button],[role=radio],[role=checkbox],[role=switch],[role=tab]',
      ),
    ]
      .filter((control) => !control.closest('[aria-hidden=true]'))
      .filter((control) => {
        const { left, right, width, height } = control.getBoundingClientRect();
        return (
          width > 0 && (left < -0.5 || right > innerWidth + 0.5 || Math.min(width, height) < 43.5)
        );
      })
      .map((control) => control.ariaLabel ?? control.textContent),
  );

for (const [width, colorScheme] of [
  [320, 'dark'],
  [430, 'light'],
] as const) {
  test(`every page fits and passes axe at ${width} wide, ${colorScheme}`, async ({
    page,
    openAthlete,
  }) => {
    test.slow();
    await page.setViewportSize({ width, height: 844 });
    await page.emulateMedia({ colorScheme });
    const { records, today } = await openAthlete(RED_TUESDAY);
    const lift = records.PlannedSession.find(
      ({ kind, date }) => kind === 'lift' && date === today,
    )!;
    for (const path of [...PAGES, `/lift?session=${lift.id}`]) {
      await test.step(path, async () => {
        await page.goto(path);
        await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
        await expectAccessible(page);
        expect.soft(await misfits(page), path).toEqual([]);
      });
    }
  });
}

async function tabTo(target: Locator, key?: string) {
  await expect(target).toBeVisible();
  const { keyboard } = target.page();
  const isFocused = () => target.evaluate((node) => node === document.activeElement);
  for (let presses = 0; presses < 80 && !(await isFocused()); presses++)
    await keyboard.press('Tab');
  await expect(target).toBeFocused();
  if (key) await keyboard.press(key);
}

test('a day is trained, and a session moved, by keyboard alone', async ({ page, openAthlete }) => {
  await openAthlete(RED_TUESDAY);
  await tabTo(button(page, 'Log run'), 'Enter');
  await tabTo(field(page, 'Duration'));
  await page.keyboard.type('39:30');
  await tabTo(radio(page, 'Effort 4'), 'Space');
  await tabTo(button(page, 'Save run'), 'Enter');
  await expect(group(page, 'Run')).toContainText('39:30');

  await tabTo(button(page, 'Start lift'), 'Enter');
  await tabTo(button(page, 'Complete set'), 'Enter');
  await tabTo(button(page, 'Finish'), 'Enter');
  await tabTo(button(page, 'Finish lift'), 'Enter');
  await expect(group(page, 'Lift')).toContainText('Done');

  await tabTo(page.getByRole('tab', { name: 'Calendar' }), 'Enter');
  await tabTo(button(page, /^Move Easy run/).first(), 'Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await tabTo(button(page, /^Move Easy run/).first(), 'Enter');
  await tabTo(page.getByRole('dialog').getByRole('button', { name: /^Wednesday 31/ }), 'Enter');
  await expect(group(page, 'Wednesday 31 March')).toContainText('Easy run');
});

test('with reduced motion, the calendar turns its page without sliding', async ({
  page,
  openAthlete,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openAthlete();
  await page.goto('/calendar');
  // The weeks on either side are drawn once the strip has been used.
  await button(page, 'Next week').click();
  const nextMonday = page.locator('[aria-label^="Monday 15 February:"]');
  await expect(nextMonday).toBeAttached();
  const places = nextMonday.evaluate(async (cell) => {
    const lefts = new Set();
    for (let frame = 0; frame < 90; frame++) {
      lefts.add(Math.round(cell.getBoundingClientRect().left));
      await new Promise(requestAnimationFrame);
    }
    return lefts.size;
  });
  await button(page, 'Next week').click();
  await expect(heading(page, /^Week 3 of 18/)).toBeVisible();
  expect(await places).toBeLessThanOrEqual(2);
});
