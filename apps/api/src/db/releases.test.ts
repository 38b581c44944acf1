import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { checkChange, isDailyType } from '@rlt/records';

import { fixturePath, releasedServers } from '../../../../tools/fixtures/released';
import { TestClient } from '../testing/caller';
import { aChange } from '../testing/changes';
import { POSTGRES_URL, runOnPostgres } from '../testing/scratch';
import { scratchForEach, startOn, type SuiteServer } from '../testing/suiteServer';
import { SQLITE_FILE } from './database';

const scratch = scratchForEach();

describe.each(releasedServers(!!POSTGRES_URL))('$name', ({ name, accounts }) => {
  let server: SuiteServer;
  beforeEach(async () => {
    const { DATABASE_URL, DATA_DIR } = scratch.env;
    if (DATABASE_URL)
      await runOnPostgres(DATABASE_URL, readFileSync(fixturePath(name, 'postgres.sql'), 'utf8'));
    else copyFileSync(fixturePath(name, SQLITE_FILE), join(DATA_DIR, SQLITE_FILE));
    server = await startOn(scratch);
  });
  afterEach(() => server.close());

  test('opens whole, and carries on from its cursors', async () => {
    expect(accounts).not.toEqual([]);
    for (const { credentials, cursor, changes } of accounts) {
      const member = await TestClient.enter(server.url, 'signin', credentials);
      expect(await member.everything()).toEqual(changes);
      expect(changes.map(checkChange).filter(({ ok }) => !ok)).toEqual([]);
      const next = aChange();
      await member.push(...changes, next);
      expect(await member.everything(cursor)).toEqual([next]);
    }
  });

  test('knows the month of each record', async () => {
    const { credentials, cursor, changes } = accounts[0]!;
    const member = await TestClient.enter(server.url, 'signin', credentials);
    const live = changes.filter(({ deleted }) => !deleted);
    const dateOf = ({ type, data }) => (isDailyType(type) ? data.date : undefined);
    const before = `${live.map(dateOf).filter(Boolean).sort().at(-1).slice(0, 7)}-01`;
    await member.ask('POST /sync/summary', { before, build: 'any', value: '', cursor });
    const page = await member.pull(`&from=${before}&build=any`);
    expect(page.summary).toBeDefined();
    expect(new Set(page.changes.filter(({ deleted }) => !deleted))).toEqual(
      new Set(live.filter((change) => !(dateOf(change) < before))),
    );
  });
});
