import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { TestClient } from '../../apps/api/src/testing/caller';
import { aChange } from '../../apps/api/src/testing/changes';
import { suiteServer } from '../../apps/api/src/testing/suiteServer';
import { expoAddress } from './address';
import { withApiProxy } from './apiProxy';

const api = suiteServer();
const front = createServer();
const frontPort = () => (front.address() as AddressInfo).port;

beforeAll(async () => {
  const metro = (_request, response) => response.end('metro');
  front.on('request', withApiProxy(metro, { url: api.url, paths: ['/auth/signup', '/sync/push'] }));
  await once(front.listen(0, '127.0.0.1'), 'listening');
});
afterAll(() => void front.close().closeAllConnections());

test('an account syncs through the development server', async () => {
  const client = await TestClient.signUp(`http://127.0.0.1:${frontPort()}`);
  const change = aChange();
  await client.push(change);
  expect(await client.everything()).toEqual([change]);
});

test.each(['/', '/calendar', '/authors', '/index.bundle?from=/sync'])(
  '%s is left to Metro',
  async (path) => {
    expect(await (await fetch(`http://127.0.0.1:${frontPort()}${path}`)).text()).toBe('metro');
  },
);

test('Expo listens on loopback unless HOST says otherwise', async () => {
  const { host, port } = await expoAddress({ PORT: '0' });
  expect(host).toBe('localhost');
  expect(port).toBeGreaterThan(0);
});

test('a port in use, a bad port and a host that Expo cannot take are explained', async () => {
  const PORT = String(frontPort());
  await expect(expoAddress({ PORT })).rejects.toThrow(`Port ${PORT} is in use`);
  await expect(expoAddress({ PORT: 'eighty' })).rejects.toThrow('PORT must be');
  await expect(expoAddress({ HOST: '127.0.0.2' })).rejects.toThrow('HOST must be');
});
