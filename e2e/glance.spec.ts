import type { Page } from '@playwright/test';

import type { RecordSet } from '@/domain/records/recordSet';
import { calendarOf } from '@/domain/schedule/timeline';
import { plusDays } from '@/domain/time/civil';

import {
  button,
  expect,
  group,
  MONDAY,
  openSession,
  press,
  readingsForBand,
  test,
} from './support';

const race = { targetTimeSec: 13_500 };

function hardDoubleDay(records: RecordSet) {
  const sessions = calendarOf(records).filter(({ date }) => date >= plusDays(MONDAY, 28));
  const hasLift = (day: string) =>
    sessions.some(({ date, kind }) => date === day && kind === 'lift');
  return sessions.find(({ isHard, date }) => isHard && hasLift(date))!.date;
}

const measureToday = (page: Page) =>
  group(page, 'Your day').evaluate(({ parentElement: content }) => ({
    height: content!.scrollHeight,
    words: content!.innerText.match(/\S*[\p{L}\d]\S*/gu)!.length,
  }));

for (const liftProgram of ['5/3/1', '5x5', 'RSS'] as const) {
  test(`a red double day with ${liftProgram} fits two screens`, async ({ page, openAthlete }) => {
    await openAthlete({
      race,
      liftProgram,
      today: hardDoubleDay,
      lived: true,
      edits: (_, today) => readingsForBand('red', today),
    });
    const firstScreen = ['Recovery', 'Run', 'Lift'].map((name) => group(page, name));
    for (const part of [...firstScreen, button(page, 'Undo'), button(page, 'Log run')]) {
      await expect(part).toBeInViewport({ ratio: 1 });
    }
    await expect(page.getByRole('status')).toHaveText([/^Save the workout: /]);
    for (const name of ['HRV', 'Resting HR', 'Sleep', 'Nutrition', 'Marathon in']) {
      await expect(group(page, name)).toBeVisible();
    }
    const { height, words } = await measureToday(page);
    expect(height).toBeLessThanOrEqual(1500);
    expect(words).toBeLessThanOrEqual(200);
  });
}

test('the main set and top sets show at once, and the rest a tap away', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({ race, today: plusDays(MONDAY, 64), lived: true });
  await expect(group(page, 'Run')).toContainText(/\d × [\d.]+ k?m at \d:\d\d \/km/);
  await expect(group(page, 'Lift')).toContainText(/Squat up to 3\+ × .*Bench press up to 3\+ × /);
  await expect(page.getByText(/^Warm.up/)).toHaveCount(0);

  const sheet = await openSession(page, 'Lift');
  await expect(group(sheet, 'Squat')).toContainText('Warm-up');
  await button(sheet, 'Start lift').click();
  await expect(sheet).toBeHidden();
  await press(page, 'Complete set');
  await press(page, 'Back');
  await expect(group(page, 'Lift')).toContainText(/1 of \d+ sets done/);
});

test('the day before a marathon has one carbohydrate figure', async ({ page, openAthlete }) => {
  await openAthlete({ today: ({ Race }) => plusDays(Race[0]!.date, -1) });
  await expect(group(page, 'Carbs')).toContainText('750 g');
  expect((await group(page, 'Nutrition').innerText()).match(/\d+ g\b/g)).toHaveLength(3);
});
