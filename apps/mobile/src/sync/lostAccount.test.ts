import { putRecord } from '@/domain/records/recordSet';
import { failureOf } from '@/services/api/request';

import { daysFromNow, planEdits, runEdit } from './testing/edits';
import { settle, type TestPhone } from './testing/testPhone';
import { newCredentials } from './testing/testServer';
import { withServer } from './testing/withServer';

const original = withServer();
/** As after a restore from a backup that is older than the account. */
const restored = withServer();

async function loseServer(phone: TestPhone): Promise<void> {
  phone.network = restored.online;
  expect(await phone.sync()).toBe(false);
  await settle();
  expect(phone.device.state.lastSignOut?.reason).toBe('unauthorized');
}

async function syncedAccount() {
  const account = await original.signUp();
  const { userId: id, email } = account.phone.account.identity;
  const body = { sex: 'female', birthYear: 1990, heightCm: 170, weightKg: 60 } as const;
  const createdAt = new Date().toISOString();
  const run = runEdit(8, daysFromNow(-400));
  await account.phone.account.save([
    putRecord('User', { id, email, ...body, units: 'metric', createdAt }),
    run,
    ...planEdits([daysFromNow(0)]),
  ]);
  await account.phone.sync();
  return { ...account, run, lostId: id };
}

it('gives an account that the server lost to the next one with that email, and to no other', async () => {
  const { phone, credentials, lostId } = await syncedAccount();
  await loseServer(phone);
  await phone.device.forgetDeleted();
  await phone.signInOrUp('signup', newCredentials());
  expect(await restored.direct(phone).records()).toEqual([]);
  await phone.device.signOut();

  expect(await phone.signInOrUp('signin', credentials).catch(failureOf)).toBe('unauthorized');
  await phone.signInOrUp('signup', credentials);
  expect(phone.account.replica.records.User).toMatchObject([{ id: phone.account.identity.userId }]);
  expect(await restored.direct(phone).records()).toHaveLength(4);
  expect([...phone.disk].join()).not.toContain(lostId);
});

it('keeps the newer version when two phones bring their copies', async () => {
  const { phone, credentials, signIn, run } = await syncedAccount();
  const second = await signIn();
  await phone.account.save([runEdit(9, daysFromNow(0), run.id)]);
  await second.account.save([runEdit(5)]);
  await Promise.all([phone, second].map(loseServer));
  await phone.signInOrUp('signup', credentials);
  await second.signInOrUp('signin', credentials);
  await phone.sync();
  for (const { account } of [phone, second]) {
    const logs = await account.replica.history('SessionLog');
    expect(logs.map((log) => log.kind === 'run' && log.run.km).sort()).toEqual([5, 9]);
    expect(account.replica.records.User).toHaveLength(1);
  }
});

it.each([2, 5, 9, 14, 19, 23, 24, 25])('loses nothing to a kill at write %i', async (writes) => {
  const { phone, credentials } = await syncedAccount();
  await loseServer(phone);
  phone.writesUntilKill = writes;
  await Promise.race([phone.device.signInOrUp('signup', credentials), phone.killed]);
  expect(phone.alive).toBe(false);
  await (await phone.launch()).sync();
  expect(await restored.direct(phone).records()).toHaveLength(4);
});
