import { Platform } from 'react-native';

import { pickFiles, shareFile } from '.';

const mockSystem = {
  disk: new Map(),
  pick: jest.fn(),
  share: jest.fn(),
  startActivity: jest.fn(),
};
jest.mock('expo-document-picker', () => ({ getDocumentAsync: () => mockSystem.pick() }));
jest.mock('expo-sharing', () => ({ shareAsync: (...args) => mockSystem.share(...args) }));
jest.mock('expo-intent-launcher', () => ({
  startActivityAsync: (...args) => mockSystem.startActivity(...args),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
      this.contentUri = this.uri.replace('file://', 'content://app');
    }
    get size() {
      return mockSystem.disk.get(this.uri)?.length ?? 0;
    }
    create({ overwrite } = {}) {
      if (mockSystem.disk.has(this.uri) && !overwrite) throw new Error('It already exists');
      this.write('');
    }
    write(text) {
      mockSystem.disk.set(this.uri, Buffer.from(text));
    }
    async bytes() {
      return mockSystem.disk.get(this.uri);
    }
  },
}));

const PLAN = { name: 'plan.ics', mimeType: 'text/calendar', text: 'BEGIN:VCALENDAR' };

beforeEach(() => {
  jest.resetAllMocks();
  mockSystem.disk.clear();
});

test('cancelling the picker gives no file', async () => {
  mockSystem.pick.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFiles()).toEqual([]);
});

test('a picked file is measured on disk, since a provider may not say its size', async () => {
  const uri = 'file:///cache/DocumentPicker/1.csv';
  mockSystem.disk.set(uri, Buffer.from('date,hrv'));
  mockSystem.pick.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'trends.csv' }] });
  const [file] = await pickFiles();
  expect(file).toMatchObject({ name: 'trends.csv', size: 8 });
  expect(String(await file.bytes())).toBe('date,hrv');
});

test('a second export on one day replaces the first, and goes to the share sheet', async () => {
  const file = { name: 'data.json', mimeType: 'application/json' };
  await shareFile({ ...file, text: '{"first":1}' });
  await shareFile({ ...file, text: '{}' });
  expect(mockSystem.share).toHaveBeenLastCalledWith('file:///cache/data.json', {
    mimeType: 'application/json',
  });
  expect(String(mockSystem.disk.get('file:///cache/data.json'))).toBe('{}');
  expect(mockSystem.startActivity).not.toHaveBeenCalled();
});

test('a calendar file opens in a calendar on Android, and is shared on iOS', async () => {
  mockSystem.startActivity.mockResolvedValue({ resultCode: 0 });
  await shareFile(PLAN);
  const view = [
    'android.intent.action.VIEW',
    { data: 'content://app/cache/plan.ics', type: 'text/calendar', flags: 1 },
  ];
  const calls = [mockSystem.startActivity.mock.calls, mockSystem.share.mock.calls.length];
  expect(calls).toEqual(Platform.OS === 'android' ? [[view], 0] : [[], 1]);
});

test('with no calendar app, it is shared', async () => {
  mockSystem.startActivity.mockRejectedValue(new Error('No Activity found to handle Intent'));
  await shareFile(PLAN);
  expect(mockSystem.share).toHaveBeenCalledTimes(1);
});
