import { startStandIn } from './standIn';

test('the stand-in fails on demand, and recovers', async () => {
  const { url, faults, close } = await startStandIn();
  faults.failWith = 503;
  expect((await fetch(`${url}/health`)).status).toBe(503);
  faults.failWith = null;
  expect((await fetch(`${url}/health`)).status).toBe(200);
  await close();
});
