import type { Readable } from 'node:stream';

import type { FastifyReply } from 'fastify';
import type { Knex } from 'knex';
import { z } from 'zod';

import { pullReply, PUSH_LIMITS, pushBody, pushReply } from '@rlt/records';

import { isDiskFull, type DiskSpace } from '../../db/diskSpace';
import { asLargeWrite } from '../../db/sql';
import { BEARER_SECURITY } from '../../middlewares/bearer';
import { errorResponses, type Routes } from '../../middlewares/openApi';
import { diskFull } from '../../middlewares/errors';
import { acceptJsonOnly } from '../../middlewares/jsonBody';
import { createMemoryShare } from '../../middlewares/memoryShare';
import { createAllowance } from '../../support/turns';
import type { Caller } from '../accounts/signer';
import { CURSOR_FORMAT, pullPage } from './pull';
import { applyPush, MAX_CURRENT_BYTES } from './push';
import { PIECE_BYTES } from './pushBody';

/** Stored records are JSON already, so these answers skip the schema's serializer. */
const sendJson = (reply: FastifyReply, json: string | Readable): FastifyReply =>
  reply.type('application/json; charset=utf-8').send(json);

export function addSyncRoutes(app: Routes, db: Knex, disk: DiskSpace, quotaBytes: number): void {
  const holdMemory = createMemoryShare();
  const takeTurn = createAllowance(1);
  acceptJsonOnly(app, (json) => json);

  async function push(caller: Caller, json: Buffer): Promise<string> {
    if (!(await disk.hasRoom())) throw diskFull();
    // Large pushes go one at a time, which bounds both their memory and their share of the thread.
    const endTurn = json.length > PIECE_BYTES ? await takeTurn('large pushes', 1) : undefined;
    const apply = (): Promise<string> => applyPush(db, caller, json, quotaBytes);
    try {
      return await (endTurn ? asLargeWrite(db, apply) : apply());
    } catch (error) {
      if (isDiskFull(error)) await disk.noteFull();
      throw error;
    } finally {
      endTurn?.();
    }
  }

  const pushContract = {
    summary: 'Store changes',
    description: 'Each item is a `Change`, whose `data` follows the schema that its `type` names.',
    security: BEARER_SECURITY,
    body: pushBody,
    response: { 200: pushReply, ...errorResponses(400, 401, 413, 503) },
  };
  app.post(
    '/sync/push',
    {
      schema: pushContract,
      bodyLimit: PUSH_LIMITS.bytes,
      // The body stays bytes, and is checked a piece at a time.
      validatorCompiler: () => () => true,
      async preParsing({ headers }, reply) {
        const length = Number(headers['content-length'] ?? PUSH_LIMITS.bytes);
        await holdMemory(reply, Math.min(length, PUSH_LIMITS.bytes) + MAX_CURRENT_BYTES);
      },
    },
    async ({ caller, body }, reply) =>
      sendJson(reply, await push(caller, Buffer.isBuffer(body) ? body : Buffer.alloc(0))),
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
    return sendJson(
      reply,
      await pullPage(db, caller, query.since, (bytes) => holdMemory(reply, bytes)),
    );
  });
}
