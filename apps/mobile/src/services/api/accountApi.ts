import {
  pullReply,
  pushReply,
  type Change,
  type CivilDate,
  type Credentials,
  type PasswordChange,
  type PullReply,
  type PushReply,
  type SummaryBody,
  type TokenReply,
} from '@rlt/records';
import { z } from 'zod';

import type { TokenVault } from '../tokens/vault';
import {
  callServer,
  failureOf,
  ServerError,
  TIMEOUT_MS,
  type Call,
  type HttpPorts,
} from './request';
import { renewTokens, storedTokens } from './signIns';

const LONGEST_DOWNLOAD_MS = 120_000;

/** An older server reads only `since`. */
export interface PullQuery {
  since: string;
  /** About the most records, or KB, that the page may hold. */
  limit?: number;
  /** With `build`, asks for only the months from this day on, and a summary of those before. */
  from?: CivilDate;
  build?: string;
}

const queryText = (query: PullQuery): string =>
  Object.entries(query)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');

export interface AccountApi {
  push(changes: Change[]): Promise<PushReply>;
  pull(query: PullQuery): Promise<PullReply>;
  sendSummary(summary: SummaryBody): Promise<void>;
  /** Ends the pushes and pulls in flight, each with a `DroppedError`. */
  dropSyncRequests(): void;
  changePassword(change: PasswordChange): Promise<void>;
  /** `email` is the new one, and `password` the current one. */
  changeEmail(credentials: Credentials): Promise<void>;
  deleteAccount(): Promise<void>;
}

interface Ports extends HttpPorts {
  vault: TokenVault;
}

/** The vault is changed only under this lock. */
export type VaultLock = <Result>(work: () => Promise<Result>) => Promise<Result>;

interface Locks {
  vault: VaultLock;
  /** Held across a refresh, because an outdated refresh token would end the sign-in. */
  refresh: VaultLock;
}

/** The calls of one account. A 401 gets one refresh; a second is thrown as `unauthorized`. */
export function accountApi(ports: Ports, userId: string, locks: Locks): AccountApi {
  let downloadMs = TIMEOUT_MS;
  let syncing = new AbortController();

  async function currentTokens(): Promise<TokenReply> {
    const tokens = await storedTokens(ports.vault, userId);
    if (!tokens) throw new ServerError('unauthorized', 'No tokens');
    return tokens;
  }

  async function refreshed(expired: TokenReply, drop?: AbortSignal): Promise<TokenReply> {
    const tokens = await currentTokens();
    if (tokens.refreshToken !== expired.refreshToken) return tokens;
    const renewed = await renewTokens(ports, tokens, drop);
    return locks.vault(async () => {
      // The athlete may have signed out, and in again, while the reply was on its way.
      const latest = await currentTokens();
      if (latest.refreshToken !== tokens.refreshToken) return latest;
      await ports.vault.write(JSON.stringify(renewed));
      return renewed;
    });
  }

  /** On a slow link a large page would otherwise time out for ever. */
  function onSlowDownload(): void {
    downloadMs = Math.min(LONGEST_DOWNLOAD_MS, downloadMs * 2);
  }

  async function attempt<Reply>(call: Call<Reply>, { accessToken }: TokenReply): Promise<Reply> {
    const reply = await callServer(ports, { ...call, accessToken, downloadMs, onSlowDownload });
    downloadMs = Math.max(TIMEOUT_MS, downloadMs * 0.9);
    return reply;
  }

  async function authorised<Reply>(call: Call<Reply>): Promise<Reply> {
    const tokens = await currentTokens();
    try {
      return await attempt(call, tokens);
    } catch (error) {
      if (failureOf(error) !== 'unauthorized') throw error;
      return attempt(call, await locks.refresh(() => refreshed(tokens, call.drop)));
    }
  }

  return {
    push: (changes) =>
      authorised({
        method: 'POST',
        path: '/sync/push',
        body: { changes },
        reply: pushReply,
        drop: syncing.signal,
      }),
    pull: (query) =>
      authorised({
        method: 'GET',
        path: `/sync/pull?${queryText(query)}`,
        reply: pullReply,
        drop: syncing.signal,
      }),
    sendSummary: (body) =>
      authorised({
        method: 'POST',
        path: '/sync/summary',
        body,
        reply: z.void(),
        drop: syncing.signal,
      }),
    dropSyncRequests() {
      syncing.abort();
      syncing = new AbortController();
    },
    changePassword: (body) =>
      authorised({ method: 'POST', path: '/account/password', body, reply: z.void() }),
    changeEmail: (body) =>
      authorised({ method: 'POST', path: '/account/email', body, reply: z.void() }),
    deleteAccount: () => authorised({ method: 'DELETE', path: '/account', reply: z.void() }),
  };
}
