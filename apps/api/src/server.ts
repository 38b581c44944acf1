import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';

import { assembleServer } from './app';
import { type Environment, readSettings } from './config/settings';
import { openDatabase } from './db/database';

export interface RunningServer {
  url: string;
  /** Finishes the requests under way, then closes the database. */
  close(): Promise<void>;
}

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;
const DRAIN_MS = 10_000;

async function listen(app: FastifyInstance, host: string, port: number): Promise<string> {
  try {
    await app.listen({ host, port });
  } catch (cause) {
    await app.close();
    if ((cause as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw cause;
    throw new Error(`Port ${port} is in use. Set PORT to another.`, { cause });
  }
  const name = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : host;
  const bound = app.server.address() as AddressInfo;
  return `http://${name.includes(':') ? `[${name}]` : name}:${bound.port}`;
}

async function drain(app: FastifyInstance): Promise<void> {
  // A kept-alive connection whose request was under way would otherwise stay open for a minute.
  const idle = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  try {
    await app.close();
  } finally {
    clearInterval(idle);
    clearTimeout(deadline);
  }
}

/**
 * Starts the production server, which stops gracefully on SIGINT and SIGTERM. If it cannot start,
 * it rejects with a message meant for the operator.
 */
export async function serve({
  webRoot,
  env = process.env,
}: { webRoot?: string; env?: Environment } = {}): Promise<RunningServer> {
  const settings = readSettings(env);
  const db = await openDatabase(settings);
  const app = await assembleServer({ db, settings, webRoot }).catch(async (error: unknown) => {
    await db.destroy();
    throw error;
  });
  const url = await listen(app, settings.HOST, settings.PORT);

  let closing: Promise<void> | undefined;
  function close(): Promise<void> {
    // The handlers stay until the end: npm repeats the Ctrl-C that the terminal has already sent.
    closing ??= drain(app).finally(() => {
      for (const signal of STOP_SIGNALS) process.off(signal, close);
    });
    return closing;
  }
  for (const signal of STOP_SIGNALS) process.on(signal, close);
  return { url, close };
}
