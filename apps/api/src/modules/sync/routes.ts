import type { FastifyReply } from 'fastify';
import type { Knex } from 'knex';
import { z } from 'zod';

import { pullReply, PUSH_LIMITS, pushBody, pushReply } from '@rlt/records';

import { BEARER_SECURITY } from '../../middlewares/bearer';
import { refusedWith, type Routes } from '../../middlewares/describe';
import { tooLarge } from '../../middlewares/refusals';
import { CURSOR_FORMAT, readPage } from './pull';
import { applyPush } from './push';

/** Sends fields that are JSON already, with the clock that phones stamp their changes by. */
function sendFields(reply: FastifyReply, fields: string): FastifyReply {
  return reply
    .type('application/json; charset=utf-8')
    .send(`{${fields},"serverTime":"${new Date().toISOString()}"}`);
}

export function addSyncRoutes(app: Routes, db: Knex): void {
  const pushContract = {
    summary: 'Store changes',
    description: 'Each item is a `Change`, whose `data` follows the schema that its `type` names.',
    security: BEARER_SECURITY,
    body: pushBody,
    response: { 200: pushReply, ...refusedWith(400, 401, 413) },
  };
  app.post(
    '/sync/push',
    { schema: pushContract, bodyLimit: PUSH_LIMITS.bytes },
    async ({ caller, body: { changes } }, reply) => {
      if (changes.length > PUSH_LIMITS.changes) throw tooLarge();
      return sendFields(reply, `"results":${await applyPush(db, caller, changes)}`);
    },
  );

  const pullContract = {
    summary: 'Read the changes after a cursor',
    security: BEARER_SECURITY,
    querystring: z.object({
      since: z.string().regex(CURSOR_FORMAT, 'is not a cursor from an earlier pull').default(''),
    }),
    response: { 200: pullReply, ...refusedWith(400, 401) },
  };
  app.get('/sync/pull', { schema: pullContract }, async ({ caller, query }, reply) => {
    const { changes, cursor, more, restarted } = await readPage(db, caller, query.since);
    const fields = `"changes":${changes},"cursor":"${cursor}","more":${more}`;
    return sendFields(reply, restarted ? `${fields},"restarted":true` : fields);
  });
}
