import { failureOf } from '@/services/api/request';

import { runEdit } from './testing/edits';
import { OFFLINE, settle, type TestPhone, type Network } from './testing/testPhone';
import { newCredentials } from './testing/testServer';
import { withServer } from './testing/withServer';

const server = withServer();

const accountKeys = (phone: TestPhone): string[] =>
  [...phone.disk.keys()].filter((key) => key.startsWith('account/'));

/** Notes each request's path, and lets a test answer some of them. */
function watched(phone: TestPhone, answer?: (path: string) => ReturnType<Network> | undefined) {
  const paths: string[] = [];
  phone.network = (url, init) => {
    const { pathname } = new URL(url);
    paths.push(pathname);
    return answer?.(pathname) ?? server.online(url, init);
  };
  return paths;
}

async function logOffline(phone: TestPhone) {
  const run = runEdit(8);
  phone.network = OFFLINE;
  await phone.account.save([run]);
  phone.network = server.online;
  return run;
}

async function syncUntilSignedOut(phone: TestPhone): Promise<void> {
  expect(await phone.sync()).toBe(false);
  await settle();
  expect(phone.device.state.account).toBeUndefined();
}

describe('a 401', () => {
  it('case 16: keeps an offline run for its own account, and shows it to no other', async () => {
    const { phone, credentials } = await server.signUp();
    const run = await logOffline(phone);
    const paths = watched(phone);
    server.faults().failWith = 401;
    await syncUntilSignedOut(phone);
    expect(paths).toEqual(['/sync/pull', '/auth/refresh']);
    expect(phone.device.state.lastSignOut).toEqual({
      reason: 'unauthorized',
      email: credentials.email,
    });
    expect(phone.keychain).toBeNull();
    server.faults().failWith = null;

    await (await phone.launch()).signInOrUp('signup', newCredentials());
    expect(await phone.account.replica.history('SessionLog')).toEqual([]);
    expect(await server.direct(phone).records()).toEqual([]);
    await phone.device.signOut();

    paths.length = 0;
    await phone.signInOrUp('signin', credentials);
    await phone.sync();
    expect(paths.filter((path) => path === '/sync/push')).toHaveLength(1);
    expect(await server.direct(phone).records()).toMatchObject([{ id: run.id, data: run.data }]);
  });

  it('wipes nothing, because a server that forgot the sign-in may have lost records too', async () => {
    const { phone, credentials } = await server.signUp();
    await phone.account.save([runEdit(8)]);
    await phone.sync();
    server.faults().failWith = 401;
    await syncUntilSignedOut(phone);
    server.faults().failWith = null;
    watched(phone, (path) => (path.startsWith('/sync') ? OFFLINE('', {}) : undefined));
    await phone.signInOrUp('signin', credentials);
    expect(phone.account.replica.records.SessionLog).toHaveLength(1);
  });

  it('is mended by one refresh when the access token has expired', async () => {
    const { phone } = await server.signUp();
    phone.keychain = JSON.stringify({ ...JSON.parse(phone.keychain!), accessToken: 'expired' });
    const paths = watched(phone);
    expect(await phone.sync()).toBe(true);
    expect(paths).toEqual(['/sync/pull', '/auth/refresh', '/sync/pull']);
  });

  it('signs no one out when the refresh goes unanswered, or a Wi-Fi login page sent it', async () => {
    const { phone } = await server.signUp();
    phone.keychain = JSON.stringify({ ...JSON.parse(phone.keychain!), accessToken: 'expired' });
    watched(phone, (path) => (path === '/auth/refresh' ? OFFLINE('', {}) : undefined));
    expect(await phone.sync()).toBe(false);
    watched(phone, async () => ({ status: 401, text: async () => '<h1>Gym Wi-Fi</h1>' }));
    expect(await phone.sync()).toBe(false);
    watched(phone);
    expect(await phone.sync()).toBe(true);
  });
});

describe('signing out', () => {
  it('wipes a synced account and ends its sign-in on the server', async () => {
    const { phone } = await server.signUp();
    await phone.account.save([runEdit(8)]);
    await phone.account.local.set('draft', 'kept here');
    await phone.sync();
    const paths = watched(phone);
    await phone.device.signOut();
    expect(accountKeys(phone)).toEqual([]);
    expect(phone.keychain).toBeNull();
    expect(paths).toEqual(['/auth/signout']);
  });

  it('works offline, and keeps a save that was still being written', async () => {
    const { phone, credentials } = await server.signUp();
    phone.network = OFFLINE;
    await Promise.all([phone.account.save([runEdit(8)]), phone.device.signOut()]);
    expect((await phone.launch()).device.state.account).toBeUndefined();
    phone.network = server.online;
    await phone.signInOrUp('signin', credentials);
    expect(await server.direct(phone).records()).toHaveLength(1);
  });

  it('clears tokens that outlived an uninstall', async () => {
    const { phone } = await server.signUp();
    phone.disk.clear();
    expect((await phone.launch()).device.state.account).toBeUndefined();
    expect(phone.keychain).toBeNull();
  });
});

describe('deleting the account', () => {
  it('wipes both phones, and the second cannot bring anything back', async () => {
    const { phone, credentials, signIn } = await server.signUp();
    const second = await signIn();
    await logOffline(second);
    await phone.device.deleteAccount();
    await syncUntilSignedOut(second);

    for (const each of [phone, second]) {
      expect(accountKeys(each)).toEqual([]);
      expect([...each.disk.values()].join()).not.toContain(credentials.email);
      expect(each.keychain).toBeNull();
    }
    expect(second.device.state.lastSignOut?.reason).toBe('accountGone');
    expect(await second.signInOrUp('signin', credentials).catch(failureOf)).toBe('unauthorized');
    await second.signInOrUp('signup', credentials);
    expect(await server.direct(second).records()).toEqual([]);
  });

  it('reaches a phone that was signed out with unsent changes', async () => {
    const { phone, signIn } = await server.signUp();
    const second = await signIn();
    await logOffline(second);
    await second.device.signOut();
    await second.device.forgetDeleted();
    expect(accountKeys(second)).not.toEqual([]);
    await phone.device.deleteAccount();
    await second.device.forgetDeleted();
    expect(accountKeys(second)).toEqual([]);
  });

  it('gives nothing that a signed-out phone kept to a new account with that email', async () => {
    const { phone, credentials, signIn } = await server.signUp();
    const second = await signIn();
    const { userId } = second.account.identity;
    await logOffline(second);
    await second.device.signOut();
    await phone.device.deleteAccount();
    await second.signInOrUp('signup', credentials);
    expect(accountKeys(second).join()).not.toContain(userId);
    expect(await server.direct(second).records()).toEqual([]);
  });

  it('changes nothing without a connection', async () => {
    const { phone } = await server.signUp();
    await phone.account.save([runEdit(8)]);
    phone.network = OFFLINE;
    expect(await phone.device.deleteAccount().catch(failureOf)).toBe('unreachable');
    expect((await phone.launch()).account.replica.records.SessionLog).toHaveLength(1);
  });

  it.each([0, 1, 2, 3])('finishes the wipe after a kill at write %i', async (writes) => {
    const { phone } = await server.signUp();
    await logOffline(phone);
    await settle();
    phone.writesUntilKill = writes;
    await Promise.race([phone.device.deleteAccount(), phone.killed]);
    expect(phone.alive).toBe(false);
    if ((await phone.launch()).device.state.account) await syncUntilSignedOut(phone);
    expect(accountKeys(phone)).toEqual([]);
    expect(phone.keychain).toBeNull();
  });
});
