import { expect, expectAccessible, signIn, test } from './support';

test('Welcome asks for a connection, then creates the account', async ({ page, context }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Create account' }).click();
  await context.setOffline(true);
  await expect(page.getByText('Connect to sign in')).toBeVisible();
  await page.getByRole('textbox', { name: 'Email' }).fill(' Sam@Example.com ');
  await page.getByLabel('Password', { exact: true }).fill('short');
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByText('Use 8 to 200 characters.')).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(false);
  await expect(page.getByText('Connect to sign in')).toHaveCount(0);
  await page.getByLabel('Password', { exact: true }).fill('long enough');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/onboarding/);
});

test('a wrong password starts nothing fresh', async ({ openAthlete, anotherPhone }) => {
  const athlete = await openAthlete();
  const phone = await anotherPhone();
  await signIn(phone, { ...athlete, password: 'not the one' });
  await phone.getByRole('button', { name: 'Start fresh with these details' }).click();
  await expect(phone.getByRole('alert')).toContainText('it must be the password');
  await expectAccessible(phone);

  await phone.getByLabel('Password', { exact: true }).fill(athlete.password);
  await phone.getByRole('radio', { name: 'Create account' }).click();
  await phone.getByRole('button', { name: 'Create account' }).click();
  await phone.getByRole('button', { name: 'Sign in instead' }).click();
  await expect(phone.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('a new phone restores before it chooses a screen', async ({ openAthlete, anotherPhone }) => {
  const athlete = await openAthlete();
  const phone = await anotherPhone();
  await phone.route('**/sync/pull*', (route) => route.abort());
  await signIn(phone, athlete);
  await expect(phone.getByText('Waiting for a connection')).toBeVisible();
  await phone.reload();
  await expect(phone.getByRole('heading', { name: 'Restoring your training' })).toBeVisible();
  await expectAccessible(phone);

  await phone.unrouteAll();
  await expect(phone.getByRole('tab', { name: 'Today' })).toBeVisible();
});
