import { z } from 'zod';

import { accountFolder, parseStored, type KeyValue } from './keyValue';
import { FOLDER_LOCK } from './shardStore';

const KEY = 'roster';

const identitySchema = z.object({
  userId: z.string(),
  email: z.string(),
  /** Used after a sign-out to ask the server whether the account has been deleted. */
  signInId: z.string().optional(),
});
export type Identity = z.infer<typeof identitySchema>;

/** The accounts that have something on this device. */
const knownAccountsSchema = z.object({
  signedIn: identitySchema.nullable(),
  /** Signed out with records that the server lacks, or may lack. */
  kept: z.array(identitySchema),
  /** User ids. Named here first, so that a wipe which is cut short is finished later. */
  wiping: z.array(z.string()),
});
export type KnownAccounts = z.infer<typeof knownAccountsSchema>;

export async function readKnownAccounts(storage: KeyValue): Promise<KnownAccounts> {
  const stored = parseStored((await storage.read([KEY]))[0]);
  return knownAccountsSchema.safeParse(stored).data ?? { signedIn: null, kept: [], wiping: [] };
}

export const writeKnownAccounts = (storage: KeyValue, accounts: KnownAccounts): Promise<void> =>
  storage.write([[KEY, JSON.stringify(accounts)]]);

export async function finishWiping(
  storage: KeyValue,
  accounts: KnownAccounts,
): Promise<KnownAccounts> {
  if (accounts.wiping.length === 0) return accounts;
  for (const userId of accounts.wiping) {
    const folder = accountFolder(storage, userId);
    await folder.exclusive(FOLDER_LOCK, async () => folder.remove([...(await folder.keys())]));
  }
  const wiped = { ...accounts, wiping: [] };
  await writeKnownAccounts(storage, wiped);
  return wiped;
}

/** Wipes accounts that were being kept. */
export async function wipeKeptAccounts(storage: KeyValue, userIds: string[]): Promise<void> {
  const { signedIn, kept, wiping } = await readKnownAccounts(storage);
  const going = kept.filter(({ userId }) => userIds.includes(userId));
  const next = {
    signedIn,
    kept: kept.filter((identity) => !going.includes(identity)),
    wiping: [...wiping, ...going.map(({ userId }) => userId)],
  };
  await writeKnownAccounts(storage, next);
  await finishWiping(storage, next);
}
