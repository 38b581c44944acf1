import {
  button,
  expect,
  expectAccessible,
  group,
  heading,
  openTab,
  press,
  radio,
  test,
} from './support';

const LAPSED = 'Subscribe to keep training';

test('check 10: an expired trial shows the Paywall, and history stays readable', async ({
  page,
  openAthlete,
}) => {
  const { records } = await openAthlete({
    today: '2027-02-15',
    lived: true,
    subscribedUntil: null,
  });
  await expect(radio(page, /^Annual/)).toContainText('£69.99 a year');
  await radio(page, /^Monthly/).click();
  await expect(page.getByText('7 days free, then £8.99 a month.')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Start free trial');
  await expect(heading(page, 'Today')).toBeVisible();

  await page.clock.fastForward((7 * 24 - 1) * 3600_000);
  await expect(button(page, 'Start lift')).toBeVisible();
  await page.clock.fastForward(2 * 3600_000);
  await expect(heading(page, LAPSED)).toBeVisible();

  // A clock that was wrong, and is put right, has ended nothing.
  await page.clock.setSystemTime(new Date('2027-02-16T08:00Z'));
  await page.reload();
  await expect(heading(page, 'Today')).toBeVisible();
  await page.clock.setSystemTime(new Date('2027-02-22T10:00Z'));

  const planned = (kind: string) =>
    records.PlannedSession.find((each) => each.kind === kind && each.date >= '2027-02-22')!;
  for (const kind of ['lift', 'run']) {
    await page.goto(`/${kind}?session=${planned(kind).id}`);
    await expect(heading(page, LAPSED)).toBeVisible();
  }

  await page.goto(`/lift?log=${records.SessionLog.find(({ kind }) => kind === 'lift')!.id}`);
  await expect(page.getByText(/5 × \d+(\.5)? kg/).first()).toBeVisible();
  await press(page, 'Back');
  await openTab(page, 'Recovery');
  await expect(page.getByRole('img', { name: /score/i }).first()).toBeVisible();
  await page.goto('/day/2027-02-07');
  await expect(group(page, 'Run')).toContainText('Done');

  await page.goto('/');
  await press(page, 'Restore');
  await expect(page.getByText('There is no current subscription')).toBeVisible();
  await press(page, 'Subscribe');
  await expect(heading(page, 'Today')).toBeVisible();
});
