import type { Knex } from 'knex';

import { runSql } from '../../db/sql';
import type { Caller } from '../accounts/signer';
import { CALLERS_ACCOUNT, callerValues, lapsedToken } from '../accounts/signIns';

export const PAGE_POSITIONS = 2000;

/** A position, then the account's era once it has been restored from a backup. */
export const CURSOR_FORMAT = /^(\d{1,15}(\.\d{1,15})?)?$/;

export interface Page {
  /** A JSON array, joined from the stored text without parsing it. */
  changes: string;
  cursor: string;
  more: boolean;
  restarted: boolean;
}

/**
 * One statement, so the page and the account's newest position come from one snapshot. A page is a
 * range and not a `limit`: PostgreSQL takes any account to be of average size, and would sort all
 * of a large one's records for each page.
 */
const READ_PAGE = `
  select era, page.bodies, page.reached,
    (select max(position) from records where account_id = ?) as newest
  from accounts, (
    select string_agg(body, ',') as bodies, max(position) as reached
    from (
      select position, body from records
      where account_id = ? and position > ? and position < ${PAGE_POSITIONS} +
        (select min(position) from records where account_id = ? and position > ?)
      order by position
    ) as ordered
  ) as page
  where ${CALLERS_ACCOUNT}`;

type PageRow = Record<'era' | 'bodies' | 'reached' | 'newest', string | number | null>;

export async function readPage(db: Knex, caller: Caller, since: string): Promise<Page> {
  const [after = 0, cursorEra = 0] = since.split('.').map(Number);
  const { accountId } = caller;
  const values = [accountId, accountId, after, accountId, after, ...callerValues(caller)];
  const { rows } = await runSql<PageRow>(db, READ_PAGE, values);
  const [row] = rows;
  if (!row) throw await lapsedToken(db, caller);

  const [era, newest] = [Number(row.era), Number(row.newest)];
  // This database never gave out that cursor: it has been restored from a backup since.
  if (after > 0 && (cursorEra !== era || after > newest)) {
    return { ...(await readPage(db, caller, '')), restarted: true };
  }
  const reached = Number(row.reached ?? after);
  return {
    changes: `[${row.bodies ?? ''}]`,
    cursor: era ? `${reached}.${era}` : String(reached),
    more: reached < newest,
    restarted: false,
  };
}
