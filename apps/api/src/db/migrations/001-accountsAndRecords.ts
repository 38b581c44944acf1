import type { Knex } from 'knex';

import { isPostgres } from '../sql';

export async function accountsAndRecords(db: Knex): Promise<void> {
  // Compared byte by byte on both databases, whatever PostgreSQL's locale.
  const text = isPostgres(db) ? 'text collate "C"' : 'text';
  const owner = `account_id ${text} not null references accounts (id) on delete cascade`;
  const statements = [
    `create table accounts (
      id ${text} not null primary key,
      email ${text} not null unique,
      password_hash text not null,
      last_position bigint not null default 0,
      era bigint not null default 0
    )`,
    `create table sign_ins (
      id ${text} not null primary key,
      ${owner},
      generation integer not null,
      expires_at bigint not null
    )`,
    'create index sign_ins_by_account on sign_ins (account_id)',
    `create table sign_in_series (id ${text} not null primary key, issued integer not null)`,
    `create table records (
      ${owner},
      name ${text} not null,
      version ${text} not null,
      position bigint not null,
      body text not null,
      primary key (account_id, name)
    )`,
    'create index records_by_position on records (account_id, position)',
    `create table attempts (
      subject ${text} not null,
      address ${text} not null,
      tally integer not null,
      expires_at bigint not null,
      primary key (subject, address)
    )`,
    `create table generated_values (name ${text} not null primary key, content text not null)`,
  ];
  for (const statement of statements) await db.raw(statement);
}
