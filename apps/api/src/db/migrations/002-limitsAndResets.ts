import type { Knex } from 'knex';

import { isPostgres } from '../sql';

/** Only an account's latest pushes are marked: each takes the slot of the one this many before. */
export const MARK_SLOTS = 5000;

const markPush = (random: string): string => `
  insert into push_marks (account_id, slot, position, mark)
  values (new.id, new.pushes % ${MARK_SLOTS}, new.last_position, ${random})
  on conflict (account_id, slot) do update set position = excluded.position, mark = excluded.mark;`;

const SQLITE_TRIGGERS = [
  `create trigger mark_push after update of pushes on accounts begin
    ${markPush('abs(random() % 1000000000)')}
  end`,
  `create trigger count_inserted after insert on records begin
    update accounts set stored_bytes = stored_bytes + octet_length(new.body)
    where id = new.account_id;
  end`,
  `create trigger count_updated after update on records begin
    update accounts set stored_bytes = stored_bytes + octet_length(new.body) - octet_length(old.body)
    where id = new.account_id;
  end`,
];

const triggerFunction = (name: string, body: string): string =>
  `create function ${name}() returns trigger language plpgsql as $$ begin ${body} return null; end $$`;

const addBytes = (rows: string): string => `
  update accounts set stored_bytes = stored_bytes + added.bytes
  from (select account_id, sum(bytes) as bytes from (${rows}) as sizes group by account_id) as added
  where accounts.id = added.account_id;`;

const NEW_SIZES = 'select account_id, octet_length(body) as bytes from new_rows';

/** Once a statement, since a row that is updated for every record leaves as many dead copies. */
const POSTGRES_TRIGGERS = [
  triggerFunction('mark_push', markPush('floor(random() * 1000000000)')),
  'create trigger mark_push after update of pushes on accounts for each row execute function mark_push()',
  triggerFunction('count_inserted', addBytes(NEW_SIZES)),
  `create trigger count_inserted after insert on records referencing new table as new_rows
    for each statement execute function count_inserted()`,
  triggerFunction(
    'count_updated',
    addBytes(`${NEW_SIZES} union all select account_id, -octet_length(body) from old_rows`),
  ),
  `create trigger count_updated after update on records
    referencing new table as new_rows old table as old_rows
    for each statement execute function count_updated()`,
];

export async function limitsAndResets(db: Knex): Promise<void> {
  const text = isPostgres(db) ? 'text collate "C"' : 'text';
  const columns = [
    'stored_bytes bigint not null default 0',
    'pushes bigint not null default 0',
    'erasing integer not null default 0',
    'reset_code_hash text',
    'reset_expires_at bigint',
  ];
  const statements = [
    ...columns.map((column) => `alter table accounts add column ${column}`),
    `update accounts set stored_bytes =
      (select coalesce(sum(octet_length(body)), 0) from records where account_id = accounts.id)`,
    `create table push_marks (
      account_id ${text} not null references accounts (id) on delete cascade,
      slot integer not null,
      position bigint not null,
      mark integer not null,
      primary key (account_id, slot)
    )`,
    'create index push_marks_by_position on push_marks (account_id, position)',
    ...(isPostgres(db) ? POSTGRES_TRIGGERS : SQLITE_TRIGGERS),
  ];
  for (const statement of statements) await db.raw(statement);
}
