import { runEdit } from './testing/edits';
import { settle, type Network } from './testing/testPhone';
import { withServer } from './testing/withServer';

const server = withServer();

const untilAborted = (signal) =>
  new Promise<never>((_, reject) => signal.addEventListener('abort', reject));
const HANGING: Network = (_, { signal }) => untilAborted(signal);
const longestWait = (phone) => Math.max(...[...phone.timers].map(({ ms }) => ms));

it('has a run on its way within 30 s of the end of any spell of hanging requests', async () => {
  const { phone } = await server.signUp();
  phone.network = HANGING;
  await phone.account.save([runEdit(8)]);
  for (let tries = 0; tries < 10; tries++) {
    phone.fireTimers();
    await settle();
    const hang = longestWait(phone);
    phone.fireTimers();
    await settle();
    expect(hang + longestWait(phone)).toBeLessThan(27_000);
  }
});

it.each(['/sync/pull', '/sync/push', '/auth/refresh'])(
  'drops a stuck %s when asked to sync afresh, and calls that no failure',
  async (route) => {
    const { phone } = await server.signUp();
    phone.keychain = JSON.stringify({ ...JSON.parse(phone.keychain), accessToken: 'expired' });
    await phone.account.save([runEdit(8)]);
    let waiting;
    await new Promise<void>((stuck) => {
      phone.network = (url, init) => {
        if (!url.includes(route)) return server.online(url, init);
        stuck();
        return HANGING(url, init);
      };
      waiting = phone.sync();
    });
    await phone.account.save([runEdit(9)]);

    phone.network = server.online;
    expect(await Promise.all([phone.account.syncAfresh(), waiting])).toEqual([true, true]);
    expect(await server.direct(phone).records()).toHaveLength(2);
    expect(phone.reports).toEqual([]);
  },
);

it('never drops a deletion', async () => {
  const { phone } = await server.signUp();
  const { account } = phone;
  phone.network = async (url, init) => {
    if (init.method !== 'DELETE') return HANGING(url, init);
    void account.syncAfresh();
    return init.signal.aborted ? Promise.reject(new Error()) : server.online(url, init);
  };
  await phone.device.deleteAccount();
  expect(phone.device.state.lastSignOut.reason).toBe('deleted');
});

it('gives a reply that has begun to arrive longer each time, as a slow link needs', async () => {
  const { phone } = await server.signUp();
  phone.network = async (_, { signal }) => ({ status: 200, text: () => untilAborted(signal) });
  for (const allowed of [15_000, 30_000, 60_000]) {
    const round = phone.sync();
    await settle();
    expect(longestWait(phone)).toBe(allowed);
    phone.fireTimers();
    expect(await round).toBe(false);
  }
});

it('gives a large push the time to go up', async () => {
  const { phone } = await server.signUp();
  await phone.account.save(Array.from({ length: 1000 }, () => runEdit(8)));
  await new Promise<void>((sent) => {
    phone.network = (url, init) => {
      if (!url.includes('/sync/push')) return server.online(url, init);
      sent();
      return HANGING(url, init);
    };
    void phone.sync();
  });
  expect(longestWait(phone)).toBeGreaterThan(45_000);
});

it.each([
  ['server', 500, '{}'],
  ['server', 502, '<html>Bad gateway</html>'],
  ['connection', 200, '<html>Join our Wi-Fi</html>'],
  ['connection', 511, '<html>Join our Wi-Fi</html>'],
])('blames the %s for a %i of %s', async (failureCause, status, text) => {
  const { phone } = await server.signUp();
  phone.network = async () => ({ status, text: async () => text });
  await phone.sync();
  expect(phone.account.progress).toMatchObject({ state: 'waiting', failureCause });
});

it('blames the device for a full disk', async () => {
  const { phone } = await server.signUp();
  await phone.account.save([runEdit(8)]);
  phone.writesUntilFull = 0;
  await phone.sync();
  expect(phone.account.progress.failureCause).toBe('device');
});
