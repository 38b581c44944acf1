// Runs a command beside a throwaway PostgreSQL cluster, whose address is in TEST_DATABASE_URL.
// Usage: node scripts/postgres.mjs COMMAND [ARGUMENT…]
import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import * as fs from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findPrograms() {
  const versions = fs.existsSync(DEBIAN_VERSIONS) ? fs.readdirSync(DEBIAN_VERSIONS) : [];
  const folder = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...versions.sort((a, b) => b - a).map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
  ].find((candidate) => fs.existsSync(join(candidate, 'initdb')));
  if (folder) return folder;
  throw new Error('PostgreSQL is not installed. On Debian or Ubuntu: apt-get install postgresql');
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

async function withCluster(work) {
  const programs = findPrograms();
  const user = unprivilegedUser();
  const home = fs.mkdtempSync(join(tmpdir(), 'rlt-postgres-'));
  const run = (program, ...args) =>
    execFileSync(join(programs, program), ['-D', 'data', ...args], {
      ...user,
      cwd: home,
      stdio: 'pipe',
    });
  try {
    const password = randomBytes(16).toString('hex');
    fs.writeFileSync(join(home, 'password'), password);
    if (user)
      for (const name of ['', 'password']) fs.chownSync(join(home, name), user.uid, user.gid);
    run(
      'initdb',
      '-U',
      'rlt',
      '--pwfile=password',
      '-A',
      'scram-sha-256',
      '-E',
      'UTF8',
      '--no-locale',
      '--no-sync',
    );
    const port = await freePort();
    run('pg_ctl', 'start', '-w', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ''`);
    return await work({
      TEST_DATABASE_URL: `postgres://rlt:${password}@127.0.0.1:${port}/postgres`,
      // So that the command finds pg_dump and psql.
      PATH: `${process.env.PATH}${delimiter}${programs}`,
    });
  } finally {
    if (fs.existsSync(join(home, 'data/postmaster.pid'))) run('pg_ctl', 'stop', '-m', 'immediate');
    fs.rmSync(home, { recursive: true, force: true });
  }
}

const [command, ...args] = process.argv.slice(2);
let child;
// A signal ends the command, and this process lives on to remove the cluster.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child?.kill(signal));

try {
  if (!command) throw new Error('Usage: node scripts/postgres.mjs COMMAND [ARGUMENT…]');
  process.exitCode = await withCluster(async (env) => {
    child = spawn(command, args, { stdio: 'inherit', env: { ...process.env, ...env } });
    const [code] = await once(child, 'exit');
    return code ?? 1;
  });
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
