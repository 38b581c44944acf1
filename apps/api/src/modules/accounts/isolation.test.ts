import jwt from 'jsonwebtoken';

import { sendRequest, TestClient } from '../../testing/caller';
import { aChange, manyChanges, runOf, stampAt } from '../../testing/changes';
import { suiteServer } from '../../testing/suiteServer';

const server = suiteServer();

test("no route lets one account read, change or remove another's records", async () => {
  const [owner, other] = [await TestClient.signUp(server.url), await TestClient.signUp(server.url)];
  const owned = manyChanges(3);
  await owner.push(...owned);
  const before = await owner.pull();
  const { userId } = owner.tokens;

  for (const query of ['', 'since=0', `since=${before.cursor}`, `userId=${userId}`]) {
    expect((await other.ask(`GET /sync/pull?${query}`)).json).toMatchObject({ changes: [] });
  }

  // A newer edit, a deletion, and an older edit that would be answered with the owner's version.
  const ownId = (index: number) => ({ id: owned[index]?.id });
  const results = await other.push(
    { ...aChange({ ...ownId(0), updatedAt: stampAt(9), data: { ...runOf(1), userId } }), userId },
    aChange({ ...ownId(1), updatedAt: stampAt(9), deleted: true }),
    aChange({ ...ownId(2), updatedAt: stampAt(-9) }),
  );
  expect(results.map(({ status }) => status)).toEqual(['applied', 'applied', 'applied']);
  expect(await other.everything()).toHaveLength(3);

  const { refreshToken } = other.tokens;
  const refreshed = await other.ask('POST /auth/refresh', { refreshToken, userId });
  expect(refreshed.json).toMatchObject({ userId: other.tokens.userId });
  const theirEmail = { email: owner.credentials.email, password: 'the other password' };
  expect((await other.ask('POST /auth/signup', theirEmail)).status).toBe(409);
  expect((await other.ask('POST /auth/signin', theirEmail)).status).toBe(401);

  const [header, , signature] = other.tokens.accessToken.split('.');
  const claims = { ...(jwt.decode(other.tokens.accessToken) as object), sub: userId };
  const token = [header, Buffer.from(JSON.stringify(claims)).toString('base64url'), signature].join(
    '.',
  );
  for (const route of ['GET /sync/pull', 'POST /sync/push', 'DELETE /account']) {
    expect((await sendRequest(server.url, route, { token })).status).toBe(401);
  }

  const spare = await other.secondPhone();
  expect((await spare.ask('POST /auth/signout', { ...spare.tokens, userId })).status).toBe(204);
  expect((await other.ask(`DELETE /account?userId=${userId}`, { userId })).status).toBe(204);

  expect(await owner.pull()).toMatchObject({ changes: owned, cursor: before.cursor });
  expect((await owner.refresh()).status).toBe(200);
  expect((await owner.secondPhone()).tokens.userId).toBe(userId);
});
