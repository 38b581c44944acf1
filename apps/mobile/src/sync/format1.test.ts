import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { OFFLINE, TestPhone } from './testing/testPhone';
import { withServer } from './testing/withServer';

/** A phone killed in the middle of a save, with older changes still unsent. Never rewrite it. */
const stored: Record<string, string> = JSON.parse(
  readFileSync(join(__dirname, '../../../../fixtures/phone-format-1.json'), 'utf8'),
);
const { userId } = JSON.parse(stored.roster!).signedIn;
const STORED_AT = Date.parse('2026-12-07T18:00:00Z');

const COUNTS = {
  User: 1,
  Entitlement: 1,
  Race: 1,
  RaceResult: 1,
  Enrollment: 1,
  TrainingMax: 4,
  Absence: 1,
  PlannedSession: 23,
  SessionLog: 9,
  HealthDaily: 7,
  RecoveryScore: 2,
  NutritionTarget: 7,
  SessionChoice: 1,
  DayNote: 1,
};

const server = withServer();

async function openStored(phone: TestPhone, asUser: string): Promise<TestPhone> {
  phone.disk.clear();
  for (const [key, text] of Object.entries(stored)) {
    phone.disk.set(key.replace(userId, asUser), text.replaceAll(userId, asUser));
  }
  phone.clockErrorMs = STORED_AT - Date.now();
  phone.network = OFFLINE;
  return phone.launch();
}

it('opens a phone’s state of format 1 whole', async () => {
  const phone = new TestPhone(OFFLINE);
  phone.keychain = JSON.stringify({ userId, accessToken: 'none', refreshToken: 'none' });
  const { replica, local, progress } = (await openStored(phone, userId)).account;
  for (const [type, count] of Object.entries(COUNTS)) {
    expect([type, (await replica.history(type as 'User')).length]).toEqual([type, count]);
  }
  expect(replica.store.manifest.restored).toBe(true);
  expect(replica.records.User).toMatchObject([{ weightKg: 75 }]);
  expect(replica.records.SessionLog).toContainEqual(
    expect.objectContaining({ date: '2026-12-07', run: expect.objectContaining({ km: 12.5 }) }),
  );
  expect(local.get('example')).toEqual({ kept: true });
  expect(progress).toMatchObject({ unsent: 3, rejected: 0 });
  expect([...phone.disk.keys()].join()).not.toMatch(/damaged|redo/);
});

it('gives every record of it to a server that has none', async () => {
  const { phone } = await server.signUp();
  await openStored(phone, phone.account.identity.userId);
  await phone.sync();
  phone.network = server.online;
  await phone.sync();
  await phone.sync();
  const live = (await server.direct(phone).records()).filter(({ deleted }) => !deleted);
  expect(live).toHaveLength(Object.values(COUNTS).reduce((sum, count) => sum + count));
  expect(phone.account.progress).toMatchObject({ state: 'synced', unsent: 0, rejected: 0 });
});
