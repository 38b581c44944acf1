import type { Readable } from 'node:stream';

import type { FastifyReply } from 'fastify';
import type { Knex } from 'knex';
import { z } from 'zod';

import { pullReply, PUSH_LIMITS, pushBody, pushReply } from '@rlt/records';

import { BEARER_SECURITY } from '../../middlewares/bearer';
import { errorResponses, type Routes } from '../../middlewares/openApi';
import { tooLarge } from '../../middlewares/errors';
import { CURSOR_FORMAT, pullPage } from './pull';
import { applyPush } from './push';

/** Stored records are JSON already, so these answers skip the schema's serializer. */
const sendJson = (reply: FastifyReply, json: string | Readable): FastifyReply =>
  reply.type('application/json; charset=utf-8').send(json);

export function addSyncRoutes(app: Routes, db: Knex): void {
  const pushContract = {
    summary: 'Store changes',
    description: 'Each item is a `Change`, whose `data` follows the schema that its `type` names.',
    security: BEARER_SECURITY,
    body: pushBody,
    response: { 200: pushReply, ...errorResponses(400, 401, 413) },
  };
  app.post(
    '/sync/push',
    { schema: pushContract, bodyLimit: PUSH_LIMITS.bytes },
    async ({ caller, body: { changes } }, reply) => {
      if (changes.length > PUSH_LIMITS.changes) throw tooLarge();
      return sendJson(reply, await applyPush(db, caller, changes));
    },
  );

  const pullContract = {
    summary: 'Read the changes after a cursor',
    security: BEARER_SECURITY,
    querystring: z.object({
      since: z.string().regex(CURSOR_FORMAT, 'is not a cursor from an earlier pull').default(''),
    }),
    response: { 200: pullReply, ...errorResponses(400, 401) },
  };
  app.get('/sync/pull', { schema: pullContract }, async ({ caller, query }, reply) => {
    return sendJson(reply, await pullPage(db, caller, query.since));
  });
}
