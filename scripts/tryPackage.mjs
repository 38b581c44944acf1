// Packs the checkout, installs the tarball elsewhere, and checks that its command serves the app.
// With a git URL as its argument, it installs from there instead.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { ROOT } from './stale.mjs';

const folder = mkdtempSync(join(tmpdir(), 'rlt-package-'));
const npm = (cwd, ...args) => execFileSync('npm', args, { cwd, stdio: ['ignore', 'ignore', 2] });

function pack() {
  npm(ROOT, 'pack', '--loglevel', 'error', '--pack-destination', folder);
  return join(folder, readdirSync(folder)[0]);
}

async function addressOf(server) {
  for await (const line of createInterface(server.stdout)) {
    const address = / is at (\S+)/.exec(line)?.[1];
    if (address) return address;
  }
  throw new Error('The command ended without serving.');
}

async function check(address) {
  const page = await (await fetch(address, { headers: { accept: 'text/html' } })).text();
  const script = await fetch(new URL(/<script src="([^"]+)"/.exec(page)[1], address));
  assert.match(await script.text(), /Running Lifting Training/);
  const signUp = await fetch(`${address}/auth/signup`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: 'runner@example.com', password: 'a long run' }),
  });
  assert.equal(signUp.status, 201);
}

try {
  npm(folder, 'install', '--loglevel', 'error', '--prefix', folder, process.argv[2] ?? pack());
  const server = spawn(join(folder, 'node_modules/.bin/running-lifting-training'), {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT: '0', LOG_LEVEL: 'warn' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(server, 'exit');
  try {
    await check(await addressOf(server));
  } finally {
    server.kill();
    await ended;
  }
  console.log('The installed command serves the API and the app.');
} finally {
  rmSync(folder, { recursive: true, force: true });
}
