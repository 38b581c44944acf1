import type { Page } from '@playwright/test';
import { derivedId } from '@rlt/records';

import { ownExerciseId } from '@/domain/exercises/catalogue';
import { putRecord, type RecordSet } from '@/domain/records/recordSet';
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
  type Scene,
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

const longNames = [
  'Safety bar box squat with a pause',
  'Half-kneeling single-arm landmine press',
  'Chest-supported dumbbell row on an incline',
].map(ownExerciseId);
const workout = [...longNames, 'romanianDeadlift', 'bench', 'calfRaise'].map((exercise) => ({
  exercise,
  sets: 3,
  reps: 10,
  kg: 42.5,
}));

const RED_DAYS: Record<string, Scene> = {
  '5/3/1': {},
  RSS: { liftProgram: 'RSS' },
  'six exercises and long names': {
    liftProgram: 'own',
    preferences: { routine: [workout, workout], liftsPerWeek: 2 },
  },
  '5x5, a lead-in and a trip ahead': {
    planId: '10k-advanced-12',
    liftProgram: '5x5',
    race: { date: '2027-05-23', targetTimeSec: 2400 },
    preferences: { weeklyKm: 60, longestKm: 18 },
    today: plusDays(MONDAY, 8),
    edits: (_, today) => [
      ...readingsForBand('red', today),
      putRecord('Absence', {
        id: derivedId('Absence'),
        reason: 'away',
        mode: 'clear',
        from: plusDays(today, 6),
        to: plusDays(today, 12),
      }),
    ],
  },
};

for (const [name, scene] of Object.entries(RED_DAYS)) {
  test(`a red double day with ${name} fits two screens`, async ({ page, openAthlete }) => {
    await openAthlete({
      race,
      today: hardDoubleDay,
      lived: true,
      edits: (_, today) => readingsForBand('red', today),
      ...scene,
    });
    const firstScreen = ['Recovery', 'Run', 'Lift'].map((name) => group(page, name));
    for (const part of [...firstScreen, button(page, 'Undo'), button(page, 'Log run')]) {
      await expect(part).toBeInViewport({ ratio: 1 });
    }
    await expect(page.getByRole('status')).toHaveText([/^Save the workout: /]);
    for (const part of ['HRV', 'Resting HR', 'Sleep', 'Nutrition', /^(Marathon|10K) in$/]) {
      await expect(group(page, part)).toBeVisible();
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

test('only the next session has a main button on the Calendar’s page for today', async ({
  page,
  openAthlete,
}) => {
  const { today } = await openAthlete({ today: plusDays(MONDAY, 1) });
  await page.goto(`/day/${today}`);
  const fillOf = (name: string) =>
    button(page, name).evaluate((node) => getComputedStyle(node).backgroundColor);
  expect(await fillOf('Start lift')).not.toBe(await fillOf('Log run'));
});
