import { plusDays } from '@/domain/time/civil';

import { button, expect, field, group, MONDAY, openTab, press, test, openSession } from './support';

test('a new weight changes today’s food, and not yesterday’s', async ({ page, openAthlete }) => {
  const { today } = await openAthlete({ today: plusDays(MONDAY, 3) });
  await openTab(page, 'Settings');
  await press(page, /^Weight and profile/);
  await field(page, 'Weight').fill('80');
  await press(page, 'Save');
  await expect(button(page, /^Weight and profile/)).toContainText('80 kg');
  await page.goto(`/day/${today}`);
  await expect(group(page, 'Protein')).toContainText('144 g');
  await page.goto(`/day/${plusDays(today, -1)}`);
  await expect(group(page, 'Protein')).toContainText('135 g');
});

test('the review counts a skipped run as skipped, and an extra one apart', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({ today: plusDays(MONDAY, 6), lived: true });
  await button(await openSession(page, 'Run'), 'Skip').click();
  await press(page, 'Add a run');
  await field(page, 'Distance').fill('3');
  await field(page, 'Duration').fill('18');
  await page.getByRole('radio', { name: 'Effort 3' }).click();
  await press(page, 'Save run');
  await press(page, /^This week/);
  const summary = group(page, 'Planned and done');
  await expect(summary).toContainText('6 of 7 sessions');
  await expect(summary).toContainText('1 skipped.');
  await expect(summary).toContainText('3 of 4 runs · 1 extra');
});
