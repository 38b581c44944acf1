import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createLocalPush } from './localPush';
import { notifier } from './notifier';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}));

const system = jest.mocked(Notifications);
const callOrder = (call: unknown): number[] => (call as jest.Mock).mock.invocationCallOrder;
const rest = () =>
  ({ id: 'rest', channel: 'rest', title: 'Over', body: 'Go', at: Date.now() + 180_000 }) as const;

function pushWith(answer = { granted: true, canAskAgain: true }) {
  jest.resetAllMocks();
  system.getPermissionsAsync.mockResolvedValue(answer as never);
  system.requestPermissionsAsync.mockResolvedValue(answer as never);
  return createLocalPush(notifier);
}

test('a notification goes to the system for its time, and is recorded', async () => {
  const [push, alert] = [pushWith(), rest()];
  expect(await push.schedule(alert)).toBe(true);
  expect(system.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'rest',
    content: expect.objectContaining({ title: 'Over', body: 'Go', sound: true }),
    trigger: { type: 'date', date: alert.at, channelId: 'rest' },
  });
  expect(push.sent()).toEqual([alert]);
});

test('Android has its channels before it is asked', async () => {
  expect(await pushWith().requestPermission()).toBe('granted');
  const [asked] = callOrder(system.requestPermissionsAsync);
  const before = callOrder(system.setNotificationChannelAsync).filter((call) => call < asked!);
  expect(before).toHaveLength(Platform.OS === 'android' ? 2 : 0);
});

test('nothing is scheduled after a refusal, or for a time that is past', async () => {
  const refused = pushWith({ granted: false, canAskAgain: false });
  expect(await refused.requestPermission()).toBe('denied');
  expect(await refused.schedule(rest())).toBe(false);
  expect(refused.sent()).toEqual([]);
  expect(await pushWith().schedule({ ...rest(), at: Date.now() - 1 })).toBe(false);
  expect(system.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a cancel never overtakes the schedule before it', async () => {
  const push = pushWith();
  void push.schedule(rest());
  await push.cancel('rest');
  expect(callOrder(system.cancelScheduledNotificationAsync).at(-1)).toBeGreaterThan(
    callOrder(system.scheduleNotificationAsync)[0]!,
  );
  expect(push.sent()).toEqual([]);
});

test("the system's failure is an answer, and the next call still works", async () => {
  const push = pushWith();
  system.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Too many alarms'));
  expect([await push.schedule(rest()), await push.schedule(rest())]).toEqual([false, true]);
});

test('with the app in front, a reminder shows and the rest alert is left to the app', async () => {
  await pushWith().register();
  const { handleNotification } = system.setNotificationHandler.mock.calls[0]![0]!;
  const on = (channel: string) =>
    handleNotification({ request: { content: { data: { channel } } } } as never);
  expect(await on('plan')).toMatchObject({ shouldShowBanner: true });
  expect(await on('rest')).toMatchObject({ shouldShowBanner: false, shouldPlaySound: false });
});
