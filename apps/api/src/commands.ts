// What the `running-lifting-training` command does.
import { signInBody } from '@rlt/records';

import { readSettings, type Environment, type Settings } from './config/settings';
import { backUp, hasDatabase, restore } from './db/backup';
import { openDatabase } from './db/database';
import { issueResetCode, RESET_CODE_MINUTES } from './modules/accounts/resetCodes';
import { serve } from './server';

const USAGE = 'Usage: running-lifting-training [backup FILE | restore FILE | reset-code EMAIL]';

const accountsText = (count: number): string => `${count} account${count === 1 ? '' : 's'}`;

const COMMANDS: Record<string, (settings: Settings, argument: string) => Promise<string>> = {
  backup: async (settings, file) =>
    `Saved ${accountsText(await backUp(settings, file))} to ${file}`,

  async restore(settings, file) {
    const { accounts, replaced } = await restore(settings, file);
    const kept = replaced ? ` What was there before is in ${replaced}` : '';
    return `Restored ${accountsText(accounts)}.${kept}`;
  },

  async 'reset-code'(settings, typed) {
    const email = signInBody.shape.email.safeParse(typed).data ?? '';
    const db = hasDatabase(settings) ? await openDatabase(settings) : undefined;
    const code = db && (await issueResetCode(db, email).finally(() => db.destroy()));
    if (!code) throw new Error(`No account has the email ${typed}.`);
    return `${code}\nIt works once, within ${RESET_CODE_MINUTES} minutes.`;
  },
};

/** With no arguments it serves. Returns what to print, or rejects with a message for the operator. */
export async function runCommand(
  args: readonly string[],
  { webRoot, env = process.env }: { webRoot?: string; env?: Environment } = {},
): Promise<string> {
  const [name, argument] = args;
  if (!name) return `Running Lifting Training is at ${(await serve({ webRoot, env })).url}`;
  if (name === '--help') return USAGE;
  if (!Object.hasOwn(COMMANDS, name) || !argument || args.length > 2) throw new Error(USAGE);
  return COMMANDS[name]!(readSettings(env), argument);
}
