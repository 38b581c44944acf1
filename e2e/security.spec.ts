import { startMailServer, type MailServer } from '../apps/api/src/testing/mailServer';
import { startStandIn } from '../apps/api/src/testing/standIn';
import {
  expect,
  expectAccessible,
  field,
  openTab,
  press,
  radio,
  signIn,
  test as base,
  button,
} from './support';
import { WEB_ROOT } from './support/browser';

const test = base.extend<{ mail: MailServer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
  async mail({}, provide) {
    const mail = await startMailServer();
    await provide(mail);
    await mail.close();
  },
  async server({ mail }, provide) {
    const server = await startStandIn({ webRoot: WEB_ROOT, env: { SMTP_URL: mail.url } });
    await provide(server);
    await server.close();
  },
});

test('a forgotten password is reset by mail, then the email and password are changed', async ({
  openAthlete,
  anotherPhone,
  mail,
  page,
}) => {
  const { email } = await openAthlete();
  const phone = await anotherPhone();
  const sheet = phone.getByRole('dialog');
  await field(phone, 'Email').fill(email);
  await press(phone, 'Forgot password?');
  await press(phone, 'Get a code');
  await expect.poll(() => mail.codeFor(email)).toBeDefined();
  await field(phone, 'Reset code').fill('WRONG-WRONG');
  await sheet.getByLabel('New password').fill('a second password');
  await press(phone, 'Set password and sign in');
  await expect(sheet).toContainText('That code is wrong');
  await expectAccessible(phone);
  await field(phone, 'Reset code').fill(mail.codeFor(email)!.toLowerCase());
  await press(phone, 'Set password and sign in');
  await expect(page.getByText(/You were signed out/)).toBeVisible({ timeout: 30_000 });

  await openTab(phone, 'Settings');
  await press(phone, 'Email and password');
  await sheet.getByLabel('Current password').fill('not this');
  await sheet.getByLabel('New password').fill('a third password');
  await press(phone, 'Change password');
  await expect(sheet).toContainText('That is not your current password.');
  await expectAccessible(phone);
  await sheet.getByLabel('Current password').fill('a second password');
  await press(phone, 'Change password');
  await expect(sheet).toBeHidden();

  await button(phone, 'Email and password').click();
  await radio(phone, 'Email').click();
  await sheet.getByLabel('Current password').fill('a third password');
  await field(phone, 'New email').fill('Moved@example.com ');
  await press(phone, 'Change email');
  await expect(phone.getByText('moved@example.com')).toBeVisible();
  await signIn(page, { email: 'moved@example.com', password: 'a third password' });
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});
