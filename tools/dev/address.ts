import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { readSettings, type Environment } from '../../apps/api/src/config/settings';

const EXPO_PORT = '8081';

/** Expo listens on loopback or on every interface, and on no single other address. */
const EXPO_HOSTS: Record<string, 'localhost' | 'lan'> = {
  '127.0.0.1': 'localhost',
  localhost: 'localhost',
  '0.0.0.0': 'lan',
};

/** Where Expo should listen. Left to itself, it asks a question or exits 0 when its port is taken. */
export async function expoAddress(env: Environment): Promise<{ host: string; port: number }> {
  const { HOST, PORT } = readSettings({ HOST: env.HOST, PORT: env.PORT || EXPO_PORT });
  const host = EXPO_HOSTS[HOST];
  if (!host) throw new Error('HOST must be 127.0.0.1, or 0.0.0.0 to serve the local network too.');

  const probe = createServer().listen(PORT, host === 'lan' ? HOST : '127.0.0.1');
  await once(probe, 'listening').catch((cause: NodeJS.ErrnoException) => {
    if (cause.code !== 'EADDRINUSE') throw cause;
    throw new Error(`Port ${PORT} is in use. Set PORT to another.`, { cause });
  });
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return { host, port };
}
