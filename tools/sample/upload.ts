import { randomUUID } from 'node:crypto';

import { PUSH_LIMITS, pushReply, RECORD_TYPES, tokenReply, type Credentials } from '@rlt/records';

import { putRecord, type RecordSet } from '@/domain/records/recordSet';

async function post(url: string, body: unknown, token?: string): Promise<unknown> {
  const authorization = token && { authorization: `Bearer ${token}` };
  const response = await fetch(url, {
    method: 'POST',
    // The server would drop a kept connection while a long history is being made.
    headers: { 'content-type': 'application/json', connection: 'close', ...authorization },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${url}: ${response.status} ${await response.text()}`);
  return response.json();
}

export interface UploadedAccount extends Credentials {
  userId: string;
  accessToken: string;
  records: RecordSet;
}

/** Signs up through the API and pushes the records, as another phone would have. */
export async function uploadAccount(
  server: string,
  credentials: Credentials,
  recordsFor: (userId: string) => RecordSet,
): Promise<UploadedAccount> {
  const { userId, accessToken } = tokenReply.parse(
    await post(`${server}/auth/signup`, credentials),
  );
  const records = recordsFor(userId);
  const stamp = { updatedAt: new Date(Date.now() - 60_000).toISOString(), deviceId: randomUUID() };
  const changes = RECORD_TYPES.flatMap((type) =>
    records[type].map((record) => ({ ...putRecord(type, record), ...stamp })),
  );
  while (changes.length > 0) {
    const body = { changes: changes.splice(0, PUSH_LIMITS.changes) };
    const { results } = pushReply.parse(await post(`${server}/sync/push`, body, accessToken));
    const refused = results.find((result) => result.status !== 'applied');
    if (refused) throw new Error(`The server refused a record: ${JSON.stringify(refused)}`);
  }
  return { ...credentials, userId, accessToken, records };
}
