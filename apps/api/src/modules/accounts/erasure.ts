import type { Knex } from 'knex';

import type { DiskSpace } from '../../db/diskSpace';
import { emptySqliteLog, runSql } from '../../db/sql';
import { createLock, letOthersRun } from '../../support/turns';
import { callersAccount } from './accounts';
import type { Caller } from './signer';

/** At most 250 records, or about 250 KB. SQLite serves no one else while it deletes them. */
const POSITIONS_AT_ONCE = 250;

const DELETE_OLDEST = `
  delete from records where account_id = ? and position <
    (select min(position) + ${POSITIONS_AT_ONCE} from records where account_id = ?)`;

/** From here on the account is gone for every phone, and its email is free. Returns that email. */
export async function closeAccount(db: Knex, caller: Caller): Promise<string> {
  const { id, email } = await callersAccount(db, caller);
  const blank = { erasing: 1, email: id, password_hash: '', reset_code_hash: null };
  await db.transaction(async (trx) => {
    await trx('accounts').where({ id }).update(blank);
    await trx('sign_ins').where({ account_id: id }).delete();
  });
  return email;
}

/** Deletions take turns, so that several cost others no more than one does. */
const inTurn = createLock();

async function eraseBatch(db: Knex, id: string): Promise<number> {
  const { count } = await inTurn(() => runSql(db, DELETE_OLDEST, [id, id]).finally(letOthersRun));
  return count;
}

export async function eraseRecords(db: Knex, disk: DiskSpace, id: string): Promise<void> {
  while ((await disk.evenIfFull(() => eraseBatch(db, id))) > 0);
  await disk.evenIfFull(async () => db('accounts').where({ id }).delete());
  // SQLite has zeroed the rows, but its write-ahead log still holds earlier copies of them.
  await emptySqliteLog(db);
}

/** Finishes the deletions that a stop, a crash or a backup cut short. */
export async function finishErasures(db: Knex, disk: DiskSpace): Promise<void> {
  for (const id of await db('accounts').where({ erasing: 1 }).pluck('id')) {
    await eraseRecords(db, disk, id);
  }
  await emptySqliteLog(db);
}
