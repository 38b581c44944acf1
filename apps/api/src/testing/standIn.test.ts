import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';

import { sendRequest, TestClient, errorOf } from './caller';
import { aChange } from './changes';
import { type StandIn, startStandIn } from './standIn';

let standIn: StandIn;
beforeEach(async () => {
  standIn = await startStandIn();
});
afterEach(() => standIn.close());

test('while it is set to fail, a push does nothing', async () => {
  const member = await TestClient.signUp(standIn.url);
  standIn.faults.failWith = 503;
  expect(errorOf(await member.ask('POST /sync/push', { changes: [aChange()] }))).toBe('503 fault');
  standIn.faults.failWith = null;
  expect(await member.everything()).toEqual([]);
});

test('latency holds a request back, so a later one overtakes it', async () => {
  const arrived: string[] = [];
  standIn.faults.latencyMs = 1000;
  const slow = sendRequest(standIn.url, 'GET /health').then(() => arrived.push('slow'));
  await once(standIn.app.server, 'request');
  await setImmediate();
  standIn.faults.latencyMs = 0;
  await sendRequest(standIn.url, 'GET /health').then(() => arrived.push('quick'));
  await slow;
  expect(arrived).toEqual(['quick', 'slow']);
});
