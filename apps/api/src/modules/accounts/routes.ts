import type { Knex } from 'knex';

import {
  deletionAnswer,
  deletionQuestion,
  refreshBody,
  signInBody,
  signUpBody,
  tokenReply,
} from '@rlt/records';

import { BEARER_SECURITY } from '../../middlewares/bearer';
import { NO_CONTENT, errorResponses, type Routes } from '../../middlewares/openApi';
import { notSignedIn, HttpError } from '../../middlewares/errors';
import { findAccountByCredentials, addAccount, eraseAccount } from './accounts';
import type { AttemptLimiter } from './attempts';
import type { Signer } from './signer';
import { beginSignIn, endSignIn, expiredTokenError, rotateSignIn, wasDeleted } from './signIns';

export function addSignInRoutes(
  app: Routes,
  db: Knex,
  signer: Signer,
  attempts: AttemptLimiter,
): void {
  const signUpContract = {
    summary: 'Create an account and sign in',
    body: signUpBody,
    response: { 201: tokenReply, ...errorResponses(400, 409) },
  };
  app.post('/auth/signup', { schema: signUpContract }, async ({ body, ip }, reply) => {
    await attempts.countSignUp(ip);
    const accountId = await addAccount(db, body);
    const claims = accountId && (await beginSignIn(db, accountId));
    if (!claims) throw new HttpError(409, 'email_taken', 'That email already has an account.');
    return reply.code(201).send(signer.issue(claims));
  });

  const signInContract = {
    summary: 'Sign in',
    body: signInBody,
    response: { 200: tokenReply, ...errorResponses(400, 401) },
  };
  app.post('/auth/signin', { schema: signInContract }, async ({ body, ip }) => {
    await attempts.countSignIn(body.email, ip);
    const accountId = await findAccountByCredentials(db, body);
    const claims = accountId && (await beginSignIn(db, accountId));
    if (!claims) throw new HttpError(401, 'wrong_credentials', 'The email or password is wrong.');
    await attempts.clearFailedSignIn(body.email, ip);
    return signer.issue(claims);
  });

  const refreshContract = {
    summary: 'Trade a refresh token for new tokens',
    body: refreshBody,
    response: { 200: tokenReply, ...errorResponses(400, 401) },
  };
  app.post('/auth/refresh', { schema: refreshContract }, async ({ body }) => {
    const claims = signer.readRefresh(body.refreshToken);
    if (!claims) throw notSignedIn();
    return signer.issue(await rotateSignIn(db, claims));
  });

  const signOutContract = {
    summary: 'End the sign-in that a refresh token belongs to',
    body: refreshBody,
    response: { 204: NO_CONTENT, ...errorResponses(400) },
  };
  app.post('/auth/signout', { schema: signOutContract }, async ({ body }, reply) => {
    const claims = signer.readRefresh(body.refreshToken);
    if (claims) await endSignIn(db, claims);
    return reply.code(204).send();
  });

  const deletionContract = {
    summary: 'Ask whether the account of an earlier sign-in has been deleted',
    body: deletionQuestion,
    response: { 200: deletionAnswer, ...errorResponses(400) },
  };
  app.post('/auth/deleted', { schema: deletionContract }, async ({ body }) => ({
    deleted: await wasDeleted(db, {
      accountId: body.userId.toLowerCase(),
      signInId: body.signInId,
    }),
  }));
}

export function addErasureRoute(app: Routes, db: Knex, signer: Signer): void {
  const schema = {
    summary: 'Delete the account and everything in it',
    security: BEARER_SECURITY,
    response: { 204: NO_CONTENT, ...errorResponses(401) },
  };
  app.delete('/account', { schema }, async ({ caller }, reply) => {
    if (!(await eraseAccount(db, signer, caller))) throw await expiredTokenError(db, caller);
    return reply.code(204).send();
  });
}
