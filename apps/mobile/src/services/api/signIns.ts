import {
  deletionAnswer,
  resetRequestReply,
  tokenReply,
  type Credentials,
  type DeletionAnswer,
  type DeletionQuestion,
  type PasswordReset,
  type ResetRequestReply,
  type TokenReply,
} from '@rlt/records';
import { z } from 'zod';

import type { TokenVault } from '../tokens/vault';
import { callServer, type HttpPorts } from './request';

export type SignInKind = 'signin' | 'signup';

export const requestTokens = (
  ports: HttpPorts,
  kind: SignInKind | 'reset',
  body: Credentials | PasswordReset,
): Promise<TokenReply> =>
  callServer(ports, { method: 'POST', path: `/auth/${kind}`, body, reply: tokenReply });

export const renewTokens = (
  ports: HttpPorts,
  { refreshToken }: TokenReply,
  drop?: AbortSignal,
): Promise<TokenReply> =>
  callServer(ports, {
    method: 'POST',
    path: '/auth/refresh',
    body: { refreshToken },
    reply: tokenReply,
    drop,
  });

export const revokeTokens = (ports: HttpPorts, { refreshToken }: TokenReply): Promise<void> =>
  callServer(ports, {
    method: 'POST',
    path: '/auth/signout',
    body: { refreshToken },
    reply: z.void(),
  });

export const askAboutAccount = (
  ports: HttpPorts,
  body: DeletionQuestion,
): Promise<DeletionAnswer> =>
  callServer(ports, { method: 'POST', path: '/auth/deleted', body, reply: deletionAnswer });

export const requestResetCode = (ports: HttpPorts, email: string): Promise<ResetRequestReply> =>
  callServer(ports, {
    method: 'POST',
    path: '/auth/reset-code',
    body: { email },
    reply: resetRequestReply,
  });

/** Never another account's, which a second browser tab may have put there. */
export async function storedTokens(
  vault: TokenVault,
  userId: string,
): Promise<TokenReply | undefined> {
  const text = await vault.read();
  try {
    const tokens = tokenReply.parse(JSON.parse(text ?? ''));
    return tokens.userId === userId ? tokens : undefined;
  } catch {
    return undefined;
  }
}
