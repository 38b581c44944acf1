import type { Knex } from 'knex';

import {
  deletionAnswer,
  deletionQuestion,
  refreshBody,
  signInBody,
  signUpBody,
  tokenReply,
} from '@rlt/records';

import type { DiskSpace } from '../../db/diskSpace';
import { NO_CONTENT, errorResponses, type Routes } from '../../middlewares/openApi';
import { emailTaken, notSignedIn, HttpError } from '../../middlewares/errors';
import { findAccountByCredentials, addAccount } from './accounts';
import type { AttemptLimiter } from './attempts';
import type { Signer } from './signer';
import { wasIssuedHere } from './signInIds';
import { accountExists, beginSignIn, endSignIn, rotateSignIn } from './signIns';

export interface AccountServices {
  db: Knex;
  disk: DiskSpace;
  signer: Signer;
  attempts: AttemptLimiter;
}

export function addSignInRoutes(app: Routes, { db, signer, attempts }: AccountServices): void {
  const signUpContract = {
    summary: 'Create an account and sign in',
    body: signUpBody,
    response: { 201: tokenReply, ...errorResponses(400, 409) },
  };
  app.post('/auth/signup', { schema: signUpContract }, async ({ body, ip }, reply) => {
    await attempts.countSignUp(ip);
    const account = await addAccount(db, body);
    const claims = account && (await beginSignIn(db, account));
    if (!claims) throw emailTaken();
    return reply.code(201).send(signer.issue(claims));
  });

  const signInContract = {
    summary: 'Sign in',
    body: signInBody,
    response: { 200: tokenReply, ...errorResponses(400, 401) },
  };
  app.post('/auth/signin', { schema: signInContract }, async ({ body, ip }) => {
    await attempts.countTry('password', body.email, ip);
    const account = await findAccountByCredentials(db, body);
    const claims = account && (await beginSignIn(db, account));
    if (!claims) throw new HttpError(401, 'wrong_credentials', 'The email or password is wrong.');
    await attempts.clearTry('password', body.email, ip);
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
  app.post('/auth/deleted', { schema: deletionContract }, async ({ body }) => {
    const accountId = body.userId.toLowerCase();
    if (await accountExists(db, accountId)) return { deleted: false, exists: true };
    return { deleted: await wasIssuedHere(db, body.signInId) };
  });
}
