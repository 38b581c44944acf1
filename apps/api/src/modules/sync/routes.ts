import type { Readable } from 'node:stream';

import type { FastifyReply } from 'fastify';
import type { Knex } from 'knex';
import { z } from 'zod';

import {
  civilDate,
  pullReply,
  PUSH_LIMITS,
  pushBody,
  pushReply,
  SUMMARY_LENGTH,
  summaryBody,
} from '@rlt/records';

import { isDiskFull, type DiskSpace } from '../../db/diskSpace';
import { asLargeWrite } from '../../db/sql';
import { BEARER_SECURITY } from '../../middlewares/bearer';
import { errorResponses, NO_CONTENT, withSchemas, type Routes } from '../../middlewares/openApi';
import { diskFull } from '../../middlewares/errors';
import { acceptJsonOnly } from '../../middlewares/jsonBody';
import { createMemoryShare } from '../../middlewares/memoryShare';
import { createLock } from '../../support/turns';
import type { Caller } from '../accounts/signer';
import { CURSOR_FORMAT } from './cursor';
import { PAGE_POSITIONS, pullPage, type HoldMemory } from './pull';
import { applyPush, MAX_CURRENT_BYTES } from './push';
import { PIECE_BYTES } from './pushBody';
import { keepSummary, recentPage } from './summary';

/** Stored records are JSON already, so these answers skip the schema's serializer. */
const sendJson = (reply: FastifyReply, json: string | Readable): FastifyReply =>
  reply.type('application/json; charset=utf-8').send(json);

type MemoryShare = ReturnType<typeof createMemoryShare>;

async function ifRoom<Result>(disk: DiskSpace, write: () => Promise<Result>): Promise<Result> {
  if (!(await disk.hasRoom())) throw diskFull();
  try {
    return await write();
  } catch (error) {
    if (isDiskFull(error)) await disk.noteFull();
    throw error;
  }
}

function addPushRoute(
  app: Routes,
  db: Knex,
  disk: DiskSpace,
  holdMemory: MemoryShare,
  quotaBytes: number,
): void {
  const inTurn = createLock();
  acceptJsonOnly(app, (json) => json);

  function push(caller: Caller, json: Buffer): Promise<string> {
    const apply = (): Promise<string> => applyPush(db, caller, json, quotaBytes);
    // Large pushes go one at a time, which bounds both their memory and their share of the thread.
    return ifRoom(disk, () =>
      json.length > PIECE_BYTES ? inTurn(() => asLargeWrite(db, apply)) : apply(),
    );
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
}

function addPullRoutes(app: Routes, db: Knex, disk: DiskSpace, holdMemory: MemoryShare): void {
  const cursor = z.string().regex(CURSOR_FORMAT, 'is not a cursor from an earlier pull');
  const pullContract = {
    summary: 'Read the changes after a cursor',
    description: 'With `from` and `build`, a first page may hold only the recent months.',
    security: BEARER_SECURITY,
    querystring: z.object({
      since: cursor.default(''),
      limit: z.coerce.number().int().min(1).max(PAGE_POSITIONS).default(PAGE_POSITIONS),
      from: civilDate.optional(),
      build: summaryBody.shape.build.optional(),
    }),
    response: { 200: pullReply, ...errorResponses(400, 401) },
  };
  app.get('/sync/pull', { schema: pullContract }, async ({ caller, query }, reply) => {
    const { since, from, build } = query;
    const hold: HoldMemory = (bytes) => holdMemory(reply, bytes);
    const recent = !since && from && build && (await recentPage(db, caller, { from, build }, hold));
    return sendJson(reply, recent || (await pullPage(db, caller, query, hold)));
  });

  const summaryContract = {
    summary: 'Keep a summary of the older months, for a new phone to start from',
    security: BEARER_SECURITY,
    body: summaryBody.extend({ cursor }),
    response: { 204: NO_CONTENT, ...errorResponses(400, 401, 413, 503) },
  };
  app.post(
    '/sync/summary',
    { schema: summaryContract, bodyLimit: 2 * SUMMARY_LENGTH },
    async ({ caller, body }, reply) => {
      await ifRoom(disk, () => keepSummary(db, caller, body));
      return reply.code(204).send();
    },
  );
}

export async function addSyncRoutes(
  app: Routes,
  db: Knex,
  disk: DiskSpace,
  quotaBytes: number,
): Promise<void> {
  const holdMemory = createMemoryShare();
  addPullRoutes(app, db, disk, holdMemory);
  // In a scope of its own, since its body is not parsed as the others are.
  await app.register(async (scope) =>
    addPushRoute(withSchemas(scope), db, disk, holdMemory, quotaBytes),
  );
}
