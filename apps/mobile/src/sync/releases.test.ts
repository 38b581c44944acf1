import { RECORD_TYPES } from '@rlt/records';

import { trainingDayOn } from '@/domain/day/day';
import { civilDateOf } from '@/domain/time/civil';

import { releasedPhones } from '../../../../tools/fixtures/released';
import { OFFLINE, settle, TestPhone } from './testing/testPhone';
import { withServer } from './testing/withServer';

const server = withServer();
const byId = (records: readonly { id: string }[] = []) =>
  [...records].sort((a, b) => a.id.localeCompare(b.id));

describe.each(releasedPhones())('$name', ({ disk, storedAt, unsent, records }) => {
  const { userId } = JSON.parse(disk.roster!).signedIn;

  async function openStored(phone: TestPhone, asUser: string): Promise<TestPhone> {
    phone.disk.clear();
    for (const [key, text] of Object.entries(disk)) {
      phone.disk.set(key.replace(userId, asUser), text.replaceAll(userId, asUser));
    }
    phone.clockErrorMs = Date.parse(storedAt) - Date.now();
    phone.network = OFFLINE;
    return phone.launch();
  }

  it('opens whole, with no connection', async () => {
    const phone = new TestPhone(OFFLINE);
    phone.keychain = JSON.stringify({ userId, accessToken: 'none', refreshToken: 'none' });
    const { replica, local, progress, isUsable } = (await openStored(phone, userId)).account;
    for (const type of RECORD_TYPES)
      expect(byId(await replica.history(type))).toMatchObject(byId(records[type]));
    for (const [key, value] of Object.entries(JSON.parse(disk[`account/${userId}/local`] ?? '{}')))
      expect(local.get(key)).toEqual(value);
    expect({ ...progress, isUsable }).toMatchObject({ isUsable: true, unsent, rejected: 0 });
    await settle();
    expect([...phone.disk.keys()].join()).not.toMatch(/damaged|redo/);

    const today = civilDateOf(new Date(storedAt));
    const context = { records: replica.records, today, healthAccess: 'unavailable' as const };
    for (const { id, date } of replica.records.SessionLog) {
      const { sessions, extraLogs } = trainingDayOn(context, date);
      expect([...sessions.map(({ log }) => log), ...extraLogs].map((log) => log?.id)).toContain(id);
    }
  });

  it('gives every record to a server that has none', async () => {
    const { phone } = await server.signUp();
    await openStored(phone, phone.account.identity.userId);
    await phone.sync();
    phone.network = server.online;
    await phone.sync();
    await phone.sync();
    const live = (await server.direct(phone).records()).filter(({ deleted }) => !deleted);
    expect(live).toHaveLength(Object.values(records).flat().length);
    expect(phone.account.progress).toMatchObject({ state: 'synced', unsent: 0, rejected: 0 });
  });
});
