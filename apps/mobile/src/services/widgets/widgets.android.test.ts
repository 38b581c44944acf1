import { AppRegistry, NativeModules } from 'react-native';

import { MEDIUM_TEXTS, MIDNIGHT, SMALL_TEXTS, textsIn, TIMELINE } from './testing/timeline';

jest.mock('expo-linking', () => ({ createURL: (path: string) => `runlift://${path}` }));

// Only the Java side is a stand-in: the library's own code builds the tree.
const native = {
  getWidgetInfo: async (widgetName: string) => [{ widgetName, widgetId: 1 }],
  drawWidgetById: jest.fn(),
};
NativeModules.AndroidWidget = native;
const homeWidgets = jest.requireActual<typeof import('.')>('.').homeWidgets!;

const drawn = () =>
  native.drawWidgetById.mock.calls.map(([{ light }, name]) => [name, textsIn(light)]);

beforeEach(() => {
  native.drawWidgetById.mockClear();
  jest.useFakeTimers({ now: MIDNIGHT - 1 });
});
afterEach(() => jest.useRealTimers());

test('both sizes show the sessions, the medium one adds the countdown, and a tap opens Today', async () => {
  await homeWidgets.show(TIMELINE);
  await jest.advanceTimersByTimeAsync(0);
  expect(drawn()).toEqual([
    ['TodaySmall', SMALL_TEXTS],
    ['TodayMedium', MEDIUM_TEXTS],
  ]);
  expect(native.drawWidgetById.mock.calls[0][0].light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'runlift:///' },
    accessibilityLabel: 'Tue 2 Feb. Easy run, 7 km · Eased. Squat, 6 sets',
  });
});

test('asked by the system after midnight, it draws the new day', async () => {
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  homeWidgets.drawOnRequest!(async () => TIMELINE);
  jest.setSystemTime(MIDNIGHT);
  await register.mock.calls[0]![1]()({
    widgetAction: 'WIDGET_UPDATE',
    widgetName: 'TodayMedium',
    widgetId: 1,
  });
  expect(drawn()).toEqual([
    ['TodayMedium', ['Wed 3 Feb', 'Rest day', '123', 'days to the marathon']],
  ]);
});
