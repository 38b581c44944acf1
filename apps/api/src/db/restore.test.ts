import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { tokenReply } from '@rlt/records';

import { sendRequest, TestClient, errorOf } from '../testing/caller';
import { aChange, manyChanges } from '../testing/changes';
import { scratchForEach, startOn, suiteServer } from '../testing/suiteServer';
import { SQLITE_FILE } from './database';

const SECRET = { TOKEN_SECRET: 'a secret that only these tests use' };
const original = suiteServer(SECRET);
const target = scratchForEach();

/** Backs up the running server's database, and restores it as the target. */
async function copyToTarget(): Promise<void> {
  const [from, to] = [original.scratch.env.DATABASE_URL, target.env.DATABASE_URL];
  if (from && to) {
    const input = execFileSync('pg_dump', ['--format=custom', from]);
    execFileSync('pg_restore', ['--no-owner', '--dbname', to], { input });
  } else {
    await original.db.raw('vacuum into ?', [join(target.env.DATA_DIR, SQLITE_FILE)]);
  }
}

test('after a restore by hand a phone stays signed in, misses nothing, and is asked for what was lost', async () => {
  const member = await TestClient.signUp(original.url);
  const [backedUp, lost] = [aChange(), aChange()];
  await member.push(backedUp);
  await copyToTarget();
  await member.push(lost);
  const { cursor } = await member.pull();
  const { refreshToken: used } = tokenReply.parse((await member.refresh()).json);
  const { refreshToken: newest } = tokenReply.parse((await member.refresh(used)).json);

  const restored = await startOn(target, SECRET);
  try {
    const phone = member.via(restored.url);
    expect((await phone.refresh(newest)).status).toBe(200);

    // Another phone gets in first, and its records take the positions that the cursor covers.
    const others = manyChanges(3);
    await phone.push(...others);
    const page = await phone.pull(cursor);
    expect(page).toMatchObject({ restarted: true, changes: [backedUp, ...others] });

    await phone.push(backedUp, lost);
    const next = await phone.pull(page.cursor);
    expect([next.restarted, next.changes]).toEqual([undefined, [lost]]);
  } finally {
    await restored.close();
  }
});

test('a restored server tells a deleted account from one that its backup never had', async () => {
  const deletedBefore = await TestClient.signUp(original.url);
  await deletedBefore.ask('DELETE /account');
  const deletedAfter = await TestClient.signUp(original.url);
  const present = await TestClient.signUp(original.url);
  await copyToTarget();
  const newer = await TestClient.signUp(original.url);

  const restored = await startOn(target, SECRET);
  try {
    await deletedAfter.via(restored.url).ask('DELETE /account');
    for (let more = 0; more < 6; more++) await TestClient.signUp(restored.url);
    const deleted = async ({ tokens }: TestClient) =>
      (await sendRequest(restored.url, 'POST /auth/deleted', { body: tokens })).json;
    expect(await Promise.all([deletedBefore, deletedAfter, present, newer].map(deleted))).toEqual([
      { deleted: true },
      { deleted: true },
      { deleted: false, exists: true },
      { deleted: false },
    ]);
    expect(errorOf(await deletedBefore.via(restored.url).refresh())).toBe('401 account_gone');
    const phone = newer.via(restored.url);
    const answers = [await phone.ask('GET /sync/pull'), await phone.refresh()];
    expect(answers.map(errorOf)).toEqual(['401 unauthorized', '401 unauthorized']);
  } finally {
    await restored.close();
  }
});
