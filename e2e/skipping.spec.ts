import { proposeMove } from '@/domain/schedule/moves';
import { calendarOf } from '@/domain/schedule/timeline';
import { plusDays } from '@/domain/time/civil';

import { button, expect, group, MONDAY, openSession, press, test } from './support';

test('a skip in a session’s sheet leaves its Undo in reach', async ({ page, openAthlete }) => {
  await openAthlete({ today: plusDays(MONDAY, 1) });
  const sheet = await openSession(page, 'Run');
  await button(sheet, 'Skip').click();
  await expect(sheet).toBeHidden();
  await expect(group(page, 'Run')).toContainText('You chose to rest');
  await press(page, 'Undo');
  await expect(button(page, 'Log run')).toBeVisible();
});

test('a sheet stays closed when its session comes back to today', async ({ page, openAthlete }) => {
  await openAthlete({
    today: plusDays(MONDAY, 2),
    edits(records, today) {
      const run = calendarOf(records).find(({ date }) => date === plusDays(today, 1))!;
      const move = proposeMove(records, today, run.id, today);
      return move.verdict === 'clear' ? move.edits : [];
    },
  });
  const sheet = await openSession(page, 'Run');
  await button(sheet, /^Put /).click();
  await expect(group(page, 'Run')).toBeHidden();
  await press(page, 'Undo');
  await expect(button(group(page, 'Your day'), 'Log run')).toBeVisible();
  await expect(button(page, 'Close')).toHaveCount(0);
});

test('a later day’s session can be skipped and restored, and a past one’s cannot', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({ today: plusDays(MONDAY, 2) });
  await page.goto(`/day/${plusDays(MONDAY, 71)}`);
  const [run, lift] = [group(page, 'Run'), group(page, 'Lift')];
  await button(run, 'Skip').click();
  await expect(page.getByRole('status')).toContainText('Intervals skipped.');
  await page.reload();
  await expect(button(lift, 'Skip')).toBeVisible();
  await button(run, 'Do it in full').click();
  await expect(button(run, 'Skip')).toBeVisible();

  await page.goto(`/day/${plusDays(MONDAY, 1)}`);
  await expect(run).toContainText('Skipped');
  await expect(button(page, /^(Skip|Do it in full)$/)).toHaveCount(0);
});
