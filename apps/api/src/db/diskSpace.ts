import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm, statfs, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { Knex } from 'knex';

import { sqliteFileOf } from './sql';

export const RESERVE_FILE = 'reserve';

/** More than SQLite's log holds after the largest push. */
const RESERVE_BYTES = 16 * 2 ** 20;
const ENOUGH_BYTES = 2 * RESERVE_BYTES;
const TRIAL_BYTES = 256 * 1024;
export const RECHECK_MS = 1000;

const FULL_CODES = ['SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE', 'ENOSPC', '53100'];

export const isDiskFull = (error: unknown): boolean =>
  FULL_CODES.includes((error as NodeJS.ErrnoException | undefined)?.code ?? '');

/**
 * Knows whether the database can still grow. Beside SQLite it keeps a reserve file, and gives that
 * space up on a full disk, so that people can still sign in and delete their accounts.
 */
export class DiskSpace {
  private readonly reserve: string | undefined;
  private check: { at: number; hasRoom: Promise<boolean> } | undefined;

  constructor(private readonly db: Knex) {
    const file = sqliteFileOf(db);
    this.reserve = file && join(dirname(file), RESERVE_FILE);
  }

  async start(): Promise<void> {
    if (!(await this.restoreReserve())) await this.noteFull();
  }

  /** Costs nothing until a write has failed. From then on it looks again once a second. */
  async hasRoom(): Promise<boolean> {
    if (!this.check) return true;
    if (Date.now() - this.check.at >= RECHECK_MS) {
      this.check = { at: Date.now(), hasRoom: this.isRoomBack() };
    }
    const hasRoom = await this.check.hasRoom;
    if (hasRoom) this.check = undefined;
    return hasRoom;
  }

  /** Also notices a disk that something else has filled, before any write fails. */
  async isHealthy(): Promise<boolean> {
    return (await this.hasRoom()) && (await this.freeBytes()) > TRIAL_BYTES;
  }

  async noteFull(): Promise<void> {
    this.check = { at: Date.now(), hasRoom: Promise.resolve(false) };
    if (!this.reserve) return;
    await rm(this.reserve, { force: true });
    await this.db.raw('pragma wal_checkpoint(restart)').catch(() => {});
  }

  /** Tries again with the reserve's space if `work` meets a full disk. */
  async evenIfFull<Result>(work: () => Promise<Result>): Promise<Result> {
    try {
      return await work();
    } catch (error) {
      if (!isDiskFull(error)) throw error;
      await this.noteFull();
      return work();
    }
  }

  private async freeBytes(): Promise<number> {
    if (!this.reserve) return Infinity;
    const { bavail, bsize } = await statfs(dirname(this.reserve));
    return bavail * bsize;
  }

  private async restoreReserve(): Promise<boolean> {
    if (!this.reserve || existsSync(this.reserve)) return true;
    if ((await this.freeBytes()) < ENOUGH_BYTES) return this.hasFreePages();
    // Random, so that a disk which compresses cannot shrink it.
    await writeFile(this.reserve, randomBytes(RESERVE_BYTES), { mode: 0o600 });
    return true;
  }

  /** A deleted account frees pages inside SQLite's file, and none on the disk. */
  private async hasFreePages(): Promise<boolean> {
    const [{ bytes }] = await this.db.raw(
      'select freelist_count * page_size as bytes from pragma_freelist_count, pragma_page_size',
    );
    return bytes >= ENOUGH_BYTES;
  }

  private async isRoomBack(): Promise<boolean> {
    const name = `trial ${randomBytes(8).toString('hex')}`;
    try {
      if (!(await this.restoreReserve())) return false;
      await this.db.transaction(async (trx) => {
        const content = randomBytes(TRIAL_BYTES).toString('base64');
        await trx('generated_values').insert({ name, content });
        await trx('generated_values').where({ name }).delete();
      });
      return true;
    } catch {
      return false;
    }
  }
}
