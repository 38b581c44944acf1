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
import { NO_CONTENT, refusedWith, type Routes } from '../../middlewares/describe';
import { notSignedIn, Refusal } from '../../middlewares/refusals';
import { accountMatching, addAccount, eraseAccount } from './accounts';
import type { Attempts } from './attempts';
import type { Signer } from './signer';
import { beginSignIn, endSignIn, lapsedToken, rotateSignIn, wasDeleted } from './signIns';

export function addSignInRoutes(app: Routes, db: Knex, signer: Signer, attempts: Attempts): void {
  const signUpContract = {
    summary: 'Create an account and sign in',
    body: signUpBody,
    response: { 201: tokenReply, ...refusedWith(400, 409) },
  };
  app.post('/auth/signup', { schema: signUpContract }, async ({ body, ip }, reply) => {
    await attempts.countSignUp(ip);
    const accountId = await addAccount(db, body);
    const grant = accountId && (await beginSignIn(db, accountId));
    if (!grant) throw new Refusal(409, 'email_taken', 'That email already has an account.');
    return reply.code(201).send(signer.issue(grant));
  });

  const signInContract = {
    summary: 'Sign in',
    body: signInBody,
    response: { 200: tokenReply, ...refusedWith(400, 401) },
  };
  app.post('/auth/signin', { schema: signInContract }, async ({ body, ip }) => {
    await attempts.countSignIn(body.email, ip);
    const accountId = await accountMatching(db, body);
    const grant = accountId && (await beginSignIn(db, accountId));
    if (!grant) throw new Refusal(401, 'wrong_credentials', 'The email or password is wrong.');
    await attempts.forgiveSignIn(body.email, ip);
    return signer.issue(grant);
  });

  const refreshContract = {
    summary: 'Trade a refresh token for new tokens',
    body: refreshBody,
    response: { 200: tokenReply, ...refusedWith(400, 401) },
  };
  app.post('/auth/refresh', { schema: refreshContract }, async ({ body }) => {
    const grant = signer.readRefresh(body.refreshToken);
    if (!grant) throw notSignedIn();
    return signer.issue(await rotateSignIn(db, grant));
  });

  const signOutContract = {
    summary: 'End the sign-in that a refresh token belongs to',
    body: refreshBody,
    response: { 204: NO_CONTENT, ...refusedWith(400) },
  };
  app.post('/auth/signout', { schema: signOutContract }, async ({ body }, reply) => {
    const grant = signer.readRefresh(body.refreshToken);
    if (grant) await endSignIn(db, grant);
    return reply.code(204).send();
  });

  const deletionContract = {
    summary: 'Ask whether the account of an earlier sign-in has been deleted',
    body: deletionQuestion,
    response: { 200: deletionAnswer, ...refusedWith(400) },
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
    response: { 204: NO_CONTENT, ...refusedWith(401) },
  };
  app.delete('/account', { schema }, async ({ caller }, reply) => {
    if (!(await eraseAccount(db, signer, caller))) throw await lapsedToken(db, caller);
    return reply.code(204).send();
  });
}
