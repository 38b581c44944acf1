import { z } from 'zod';

import { accountFolder, parseStored, type KeyValue } from './keyValue';
import { FOLDER_LOCK } from './shardStore';

const KEY = 'roster';

const identitySchema = z.object({
  userId: z.string(),
  email: z.string(),
  /** With it the server can be asked, after a sign-out, whether the account has been deleted. */
  signInId: z.string().optional(),
});
export type Identity = z.infer<typeof identitySchema>;

/** The accounts that have something on this device. */
const rosterSchema = z.object({
  signedIn: identitySchema.nullable(),
  /** Signed out with records that the server lacks, or may lack. */
  kept: z.array(identitySchema),
  /** User ids. Named here first, so that a wipe which is cut short is finished later. */
  wiping: z.array(z.string()),
});
export type Roster = z.infer<typeof rosterSchema>;

export async function readRoster(storage: KeyValue): Promise<Roster> {
  const stored = parseStored((await storage.read([KEY]))[0]);
  return rosterSchema.safeParse(stored).data ?? { signedIn: null, kept: [], wiping: [] };
}

export const writeRoster = (storage: KeyValue, roster: Roster): Promise<void> =>
  storage.write([[KEY, JSON.stringify(roster)]]);

export async function finishWiping(storage: KeyValue, roster: Roster): Promise<Roster> {
  if (roster.wiping.length === 0) return roster;
  for (const userId of roster.wiping) {
    const folder = accountFolder(storage, userId);
    await folder.exclusive(FOLDER_LOCK, async () => folder.remove([...(await folder.keys())]));
  }
  const wiped = { ...roster, wiping: [] };
  await writeRoster(storage, wiped);
  return wiped;
}

/** Wipes accounts that were being kept. */
export async function discardKept(storage: KeyValue, userIds: string[]): Promise<void> {
  const { signedIn, kept, wiping } = await readRoster(storage);
  const going = kept.filter(({ userId }) => userIds.includes(userId));
  const next = {
    signedIn,
    kept: kept.filter((identity) => !going.includes(identity)),
    wiping: [...wiping, ...going.map(({ userId }) => userId)],
  };
  await writeRoster(storage, next);
  await finishWiping(storage, next);
}
