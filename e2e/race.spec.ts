import { expect, expectAccessible, group, openTab, press, test } from './support';

const RACE_DAY = '2027-06-06';
const FOUR_HOURS = { targetTimeSec: 4 * 3600 };

test('race day has splits, and the result sets the paces for the next race', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({ today: RACE_DAY, race: FOUR_HOURS });
  const splits = group(page, 'Race-day splits');
  await expect(splits).toContainText('5:41 /km');
  await expect(splits.getByRole('listitem').filter({ hasText: 'Halfway' })).toContainText(
    '2:00:00',
  );
  await expectAccessible(page);

  await press(page, 'Enter my result');
  await page.getByRole('textbox', { name: 'Finish time' }).fill('3:49:45');
  await press(page, 'Save');
  const finished = group(page, 'Marathon: 3:49:45');
  await expect(finished).toContainText('10:15 inside your target');
  await expect(finished).toContainText('Easy days until Sunday 20 June');

  await press(page, 'Pick my next race');
  await page
    .getByRole('combobox', { name: 'Race distance' })
    .selectOption({ label: 'Half marathon' });
  await expect(page.getByText(/Predicted finish: 1:4\d:/)).toBeVisible();
  await press(page, 'Preview changes');
  await expect(group(page, 'Your next seven days')).not.toContainText(/Tempo|Intervals|Long run/);
  await expect(group(page, 'Your next seven days')).toContainText('Recovery run');
  await press(page, 'Rebuild my plan');
  await expect(finished).toBeHidden();
  await openTab(page, 'Plans');
  await expect(group(page, 'Current plan')).toContainText('Half marathon on');
  await expect(group(page, 'Current plan')).toContainText('Recovery');
});

test('a race that was not run brings base training at once, and then the next race', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({ today: '2027-06-08' });
  await expect(group(page, 'How did your marathon go?')).toBeVisible();
  await press(page, 'I did not finish or race');
  await press(page, 'I did not start');
  await expect(group(page, 'What is next?')).toContainText('You are in base training');
  await expect(page.getByText(/Progression run/).first()).toBeVisible();
  await expect(page.getByText(/(^|\s)[-−]\d+ days/)).toHaveCount(0);

  await press(page, 'Pick my next race');
  await press(page, 'Preview changes');
  await press(page, 'Rebuild my plan');
  await openTab(page, 'Plans');
  await expect(group(page, 'Current plan')).toContainText(/marathon on Sun/i);
});

test('the result is still asked for once the next race is chosen', async ({
  page,
  openAthlete,
}) => {
  await openAthlete({ today: '2027-06-07' });
  await openTab(page, 'Plans');
  await press(page, 'Pick my next race');
  await press(page, 'Preview changes');
  await press(page, 'Rebuild my plan');
  await openTab(page, 'Today');
  await press(page, 'Enter my result');
  await page.getByRole('dialog').getByRole('textbox').fill('3:49:45');
  await press(page, 'Save');
  await expect(group(page, 'How did your marathon go?')).toBeHidden();
  await openTab(page, 'Plans');
  await press(page, /^Paces and progress/);
  await expect(page.getByText(/From your marathon in 3:49:45/)).toBeVisible();
});
