import { z } from 'zod';

import { accountFolder, parseStored, type KeyValue } from './keyValue';
import { FOLDER_LOCK } from './shardStore';

const KEY = 'roster';

const identitySchema = z.object({ userId: z.string(), email: z.string() });
export type Identity = z.infer<typeof identitySchema>;

/** The accounts that have something on this device. */
const rosterSchema = z.object({
  signedIn: identitySchema.nullable(),
  /** Signed out with changes that the server lacks. */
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
