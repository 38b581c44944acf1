import { randomUUID } from 'node:crypto';

import { deviceStorage } from '@/data/storage/deviceStorage';
import { writeKnownAccounts } from '@/data/storage/knownAccounts';
import type { Edit } from '@/domain/records/recordSet';

import { resumeAccount } from '../account';
import { thisDevice } from '../device';

/** Opens a new account on the real store, with sync switched off. Returns its user id. */
export async function openLocalAccount(edits: readonly Edit[] = []): Promise<string> {
  const signedIn = { userId: randomUUID(), email: 'athlete@example.com' };
  await writeKnownAccounts(deviceStorage, { signedIn, kept: [], wiping: [] });
  const unsubscribe = thisDevice.subscribe(() => thisDevice.state.account?.loop.stop());
  await resumeAccount();
  unsubscribe();
  const account = thisDevice.state.account!;
  await account.load(true);
  await account.save(edits);
  return signedIn.userId;
}
