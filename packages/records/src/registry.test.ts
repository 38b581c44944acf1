import { createHash } from 'node:crypto';

import { z } from 'zod';

import { RECORD_SCHEMAS, SCHEMA_EDITION } from './registry';

it('has a new edition whenever a schema changes, since phones trust what an edition passed', () => {
  const described = Object.values(RECORD_SCHEMAS).map((schema) => z.toJSONSchema(schema));
  const fingerprint = createHash('sha256').update(JSON.stringify(described)).digest('hex');
  expect([SCHEMA_EDITION, fingerprint.slice(0, 12)]).toEqual([1, '97f21e6b7135']);
});
