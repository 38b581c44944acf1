// Changing a password or an email, resetting a forgotten password, and deleting the account.
import type { FastifyRequest } from 'fastify';

import {
  emailChangeBody,
  passwordChangeBody,
  passwordResetBody,
  resetRequestBody,
  resetRequestReply,
  tokenReply,
} from '@rlt/records';

import type { Settings } from '../../config/settings';
import { BEARER_SECURITY } from '../../middlewares/bearer';
import { emailTaken, HttpError } from '../../middlewares/errors';
import { errorResponses, NO_CONTENT, type Routes } from '../../middlewares/openApi';
import { callersAccount, changeEmail, changePassword, type Account } from './accounts';
import { closeAccount, eraseRecords } from './erasure';
import { passwordMatches } from './passwords';
import { issueResetCode, useResetCode } from './resetCodes';
import { resetMailer } from './resetMail';
import type { AccountServices } from './routes';
import { beginSignIn } from './signIns';

export function addResetRoutes(app: Routes, services: AccountServices, settings: Settings): void {
  const { db, signer, attempts } = services;
  const mailResetCode = resetMailer(settings);

  const requestContract = {
    summary: 'Ask for a code that resets the password',
    body: resetRequestBody,
    response: { 200: resetRequestReply, ...errorResponses(400) },
  };
  app.post('/auth/reset-code', { schema: requestContract }, async ({ body, ip, log }) => {
    if (!mailResetCode) return { mailed: false, contact: settings.SUPPORT_CONTACT };
    await attempts.countTry('mail', body.email, ip);
    // Not waited for, so that neither the answer nor its time tells who has an account.
    issueResetCode(db, body.email)
      .then((code) => code && mailResetCode(body.email, code))
      .catch(({ code }: NodeJS.ErrnoException) => log.error({ code }, 'a reset code was not sent'));
    return { mailed: true };
  });

  const resetContract = {
    summary: 'Set a new password with a reset code, and sign in',
    body: passwordResetBody,
    response: { 200: tokenReply, ...errorResponses(400, 401) },
  };
  app.post('/auth/reset', { schema: resetContract }, async ({ body, ip }) => {
    await attempts.countTry('code', body.email, ip);
    const account = await useResetCode(db, body);
    const claims = account && (await beginSignIn(db, account));
    if (!claims) throw new HttpError(401, 'wrong_code', 'The code is wrong, used or expired.');
    await attempts.forget(body.email);
    return signer.issue(claims);
  });
}

export function addAccountRoutes(app: Routes, { db, disk, attempts }: AccountServices): void {
  /** A stolen token alone must not be enough to take the account over. */
  async function confirmed({ caller, ip }: FastifyRequest, password: string): Promise<Account> {
    const account = await callersAccount(db, caller);
    await attempts.countTry('password', account.email, ip);
    if (!(await passwordMatches(password, account.password_hash))) {
      throw new HttpError(403, 'wrong_password', 'The current password is wrong.');
    }
    await attempts.clearTry('password', account.email, ip);
    return account;
  }

  const passwordContract = {
    summary: 'Change the password, and end the other sign-ins',
    security: BEARER_SECURITY,
    body: passwordChangeBody,
    response: { 204: NO_CONTENT, ...errorResponses(400, 401, 403) },
  };
  app.post('/account/password', { schema: passwordContract }, async (request, reply) => {
    const { caller, body } = request;
    await changePassword(db, caller, await confirmed(request, body.password), body.newPassword);
    return reply.code(204).send();
  });

  const emailContract = {
    summary: 'Change the email',
    security: BEARER_SECURITY,
    body: emailChangeBody,
    response: { 204: NO_CONTENT, ...errorResponses(400, 401, 403, 409) },
  };
  app.post('/account/email', { schema: emailContract }, async (request, reply) => {
    const { caller, body, ip } = request;
    const account = await confirmed(request, body.password);
    await attempts.countSignUp(ip);
    if (!(await changeEmail(db, caller, account, body.email))) throw emailTaken();
    return reply.code(204).send();
  });

  const erasureContract = {
    summary: 'Delete the account and everything in it',
    security: BEARER_SECURITY,
    response: { 204: NO_CONTENT, ...errorResponses(401) },
  };
  app.delete('/account', { schema: erasureContract }, async ({ caller }, reply) => {
    const email = await closeAccount(db, caller);
    await eraseRecords(db, disk, caller.accountId);
    await attempts.forget(email);
    return reply.code(204).send();
  });
}
