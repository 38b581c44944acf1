import { startMailServer } from '../../../api/src/testing/mailServer';
import { startStandIn } from '../../../api/src/testing/standIn';
import { POLL_MS, SLOWEST_POLL_MS } from './loop';
import { runEdit } from './testing/edits';
import { OFFLINE, settle, TestPhone } from './testing/testPhone';
import { directClient, networkTo, newCredentials } from './testing/testServer';

let mail;
let server;
beforeAll(async () => {
  mail = await startMailServer();
  server = await startStandIn({ env: { SMTP_URL: mail.url, QUOTA_MB: '1' } });
});
afterAll(() => Promise.all([server.close(), mail.close()]));

const signUp = (credentials) => new TestPhone(networkTo(server)).signInOrUp('signup', credentials);
const onServer = (phone) => directClient(server, phone).records();

it('keeps unsent changes through a forced sign-out and a reset', async () => {
  const credentials = newCredentials();
  const { email } = credentials;
  const phone = await signUp(credentials);
  const other = await new TestPhone(networkTo(server)).signInOrUp('signin', credentials);
  await phone.account.save([runEdit(8)]);
  await other.account.api.changePassword({ ...credentials, newPassword: 'since forgotten' });
  await phone.sync();
  while (phone.device.state.account) await settle();

  await phone.device.askForResetCode(email);
  while (!mail.codeFor(email)) await settle();
  await phone.device.signInOrUp('reset', {
    email,
    code: mail.codeFor(email),
    password: 'a third one',
  });
  await phone.sync();
  expect(await onServer(phone)).toMatchObject([{ data: { run: { km: 8 } } }]);
});

it('never gives kept records to whoever takes over the old email', async () => {
  const credentials = newCredentials();
  const shared = await signUp(credentials);
  const own = await new TestPhone(networkTo(server)).signInOrUp('signin', credentials);
  shared.network = OFFLINE;
  await shared.account.save([runEdit(8)]);
  await shared.device.signOut();
  const moved = { ...credentials, email: newCredentials().email };
  await own.device.changeEmail(moved);
  expect((await own.launch()).account.identity.email).toBe(moved.email);

  shared.network = networkTo(server);
  await shared.signInOrUp('signup', credentials);
  expect(await onServer(shared)).toEqual([]);
  await shared.device.signOut();
  await shared.signInOrUp('signin', moved);
  expect(await onServer(shared)).toHaveLength(1);
});

it('says that the account is full, keeps the change, and sends it once there is room', async () => {
  const phone = await signUp(newCredentials());
  const large = Array.from({ length: 11 }, () => runEdit(8));
  for (const { data } of large) data.note = 'x'.repeat(100_000);
  await phone.account.save(large);
  await phone.sync();
  expect(phone.account.progress).toMatchObject({ rejected: 1, isFull: true });

  await phone.account.save([{ ...large[0], data: null }]);
  await phone.sync();
  await phone.account.syncAfresh();
  expect(phone.account.progress).toMatchObject({ rejected: 0, unsent: 0, isFull: false });
});

it('polls less often while nothing changes, and quickly again after a change', async () => {
  const phone = await signUp(newCredentials());
  const wait = () => [...phone.timers].map(({ ms }) => ms);
  for (let rounds = 0; rounds < 15; rounds++) await phone.sync();
  expect(wait()).toEqual([SLOWEST_POLL_MS]);
  await phone.account.save([runEdit(8)]);
  await phone.sync();
  expect(wait()).toEqual([POLL_MS]);
});
