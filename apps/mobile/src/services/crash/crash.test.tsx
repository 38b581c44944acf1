import Constants from 'expo-constants';

import { recordError, setCrashUser, startCrashReports } from '.';

const mockCrashlytics = {
  getCrashlytics: jest.fn(() => 'instance'),
  recordError: jest.fn(),
  setUserId: jest.fn(async () => null),
};
jest.mock('@react-native-firebase/crashlytics', () => mockCrashlytics);
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

function buildWith(crashReports: boolean): void {
  jest.clearAllMocks();
  Constants.expoConfig!.extra = { crashReports };
}

test('a build without the Google services files never touches Firebase', () => {
  buildWith(false);
  startCrashReports();
  recordError(new Error('Sync failed'));
  setCrashUser('an-id');
  expect(mockCrashlytics.getCrashlytics).not.toHaveBeenCalled();
});

test('the library, and with it the error handler, is started before anyone signs in', () => {
  buildWith(true);
  startCrashReports();
  expect(mockCrashlytics.getCrashlytics).toHaveBeenCalledTimes(1);
});

test('a report names the account by its id, and by nothing else', () => {
  buildWith(true);
  setCrashUser('an-id');
  recordError(
    Object.assign(new TypeError('No ann@example.com for eyJhbGc.eyJzdWI.c2ln'), { weightKg: 61 }),
  );
  setCrashUser(null);

  const [instance, report] = mockCrashlytics.recordError.mock.calls[0];
  expect([instance, report.name, report.message]).toEqual([
    'instance',
    'TypeError',
    'No [removed] for [removed]',
  ]);
  expect(report.stack).toContain('crash.test');
  expect(JSON.stringify([report, report.stack])).not.toMatch(/ann@|eyJ|weightKg/);
  expect(mockCrashlytics.setUserId.mock.calls).toEqual([
    ['instance', 'an-id'],
    ['instance', ''],
  ]);
});

test('a thrown object is reported without its contents', () => {
  buildWith(true);
  recordError({ email: 'ann@example.com' });
  expect(mockCrashlytics.recordError.mock.calls[0][1].message).toBe('A thrown object');
});

test('a failure of the reporter goes no further', () => {
  buildWith(true);
  mockCrashlytics.getCrashlytics.mockImplementationOnce(() => {
    throw new Error('No Firebase App');
  });
  expect(() => recordError(new Error('Sync failed'))).not.toThrow();
});
