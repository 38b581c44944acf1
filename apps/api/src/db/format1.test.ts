// The fixtures were written by the first release and are never regenerated: every later version
// must open them, and accept every record in them.
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { type Change, checkChange, type Credentials } from '@rlt/records';

import { TestClient } from '../testing/caller';
import { aChange } from '../testing/changes';
import { runOnPostgres } from '../testing/scratch';
import { scratchForEach, startOn } from '../testing/suiteServer';
import { SQLITE_FILE } from './database';

const fixture = (name: string) => join(__dirname, '../../../../fixtures/server-format-1', name);

const accounts: { credentials: Credentials; cursor: string; changes: Change[] }[] = JSON.parse(
  readFileSync(fixture('accounts.json'), 'utf8'),
);

const scratch = scratchForEach();

test('a format 1 database opens whole, and carries on from its cursors', async () => {
  const { DATABASE_URL, DATA_DIR } = scratch.env;
  if (DATABASE_URL)
    await runOnPostgres(DATABASE_URL, readFileSync(fixture('postgres.sql'), 'utf8'));
  else copyFileSync(fixture('training.sqlite'), join(DATA_DIR, SQLITE_FILE));

  const server = await startOn(scratch);
  try {
    expect(accounts).toHaveLength(2);
    for (const { credentials, cursor, changes } of accounts) {
      const member = await TestClient.enter(server.url, 'signin', credentials);
      expect(await member.everything()).toEqual(changes);
      const next = aChange();
      await member.push(...changes, next);
      expect(await member.everything(cursor)).toEqual([next]);
    }
  } finally {
    await server.close();
  }
});

test("today's schemas accept every format 1 record", () => {
  const checked = accounts.flatMap(({ changes }) => changes.map(checkChange));
  expect(checked.filter(({ ok }) => !ok)).toEqual([]);
});
