// The records of signed-out accounts stay on the device while they may exist nowhere else.
import { RECORD_TYPES } from '@rlt/records';

import { accountFolder } from '@/data/storage/keyValue';
import { locateRecords, shardsOf, writesFor } from '@/data/storage/records';
import { wipeKeptAccounts, readKnownAccounts, type Identity } from '@/data/storage/knownAccounts';
import type { ShardName } from '@/data/storage/shard';
import { ShardStore } from '@/data/storage/shardStore';
import { askAboutAccount } from '@/services/api/signIns';

import type { OpenAccount } from './openAccount';
import type { DevicePorts } from './ports';
import { mergeRemote, requeued } from './versions';

/** Asks the server about the kept accounts, or those of one email. Returns their ids, by answer. */
export async function checkKeptAccounts(
  ports: DevicePorts,
  email?: string,
): Promise<Record<'deleted' | 'existing', string[]>> {
  const found = { deleted: [] as string[], existing: [] as string[] };
  for (const { userId, signInId, ...other } of (await readKnownAccounts(ports.storage)).kept) {
    if (!signInId || (email && email !== other.email)) continue;
    const { deleted, exists } = await askAboutAccount(ports, { userId, signInId });
    if (deleted) found.deleted.push(userId);
    if (exists) found.existing.push(userId);
  }
  return found;
}

async function copyRecords(ports: DevicePorts, from: Identity, to: OpenAccount): Promise<void> {
  const { replica } = to;
  const source = new ShardStore(accountFolder(ports.storage, from.userId), ports);
  const manifest = await source.transact(async () => source.manifest);
  const read = (name: ShardName) => source.transact(async () => (await source.load([name]))[0]!);

  for (const type of RECORD_TYPES) {
    for (const name of shardsOf(manifest, type)) {
      const records = [...(await read(name)).values()].map((entry) => {
        // The profile's id is the account's.
        const id = entry.id === from.userId ? to.identity.userId : entry.id;
        return { type, id, data: entry.data, entry: { ...entry, id } };
      });
      await replica.transact(async () => {
        const found = await locateRecords(replica.store, records);
        const writes = records.flatMap(({ entry }, index) => {
          const next = mergeRemote(type, found[index]?.entry, entry, replica.stamper);
          return next ? writesFor(type, requeued(next), found[index]) : [];
        });
        await replica.store.commit(writes);
      });
    }
  }
}

/**
 * Copies into `account` the records of kept accounts with the same email, then wipes those. The
 * server lost them, as in a restore from an older backup. An interrupted copy is done again.
 */
export async function mergeLostAccounts(
  ports: DevicePorts,
  account: OpenAccount,
  kept: readonly Identity[],
): Promise<void> {
  for (const lost of kept) {
    if (lost.email !== account.identity.email) continue;
    await copyRecords(ports, lost, account);
    await wipeKeptAccounts(ports.storage, [lost.userId]);
  }
}
