import { runInNewContext } from 'node:vm';

import * as modifiers from '@expo/ui/swift-ui/modifiers';
import * as jsxRuntime from 'expo-widgets/bundle/jsx-runtime-stub';

import { homeWidgets } from '.';
import { MEDIUM_TEXTS, MIDNIGHT, SMALL_TEXTS, textsIn, TIMELINE } from './testing/timeline';

const mockStored = { layout: '', timeline: [] as { timestamp: number; props: object }[] };

jest.mock('expo-linking', () => ({ createURL: (path: string) => `runlift://${path}` }));
jest.mock('expo-widgets/build/ExpoWidgets', () => ({
  Widget: class {
    constructor(_name: string, layout: string) {
      mockStored.layout = layout;
    }
    updateTimeline(timeline: never) {
      mockStored.timeline = timeline;
    }
  },
}));

let render: (props: object, environment: object) => unknown;

// The layout reaches iOS as text, and runs there with the kit's names as its only globals.
beforeAll(async () => {
  await homeWidgets!.show(TIMELINE);
  const Text = ({ children }: { children: string }) => ({ text: children });
  const shapes = { HStack: 'HStack', VStack: 'VStack', Spacer: 'Spacer', Capsule: 'Capsule' };
  render = runInNewContext(`(${mockStored.layout})`, {
    ...modifiers,
    ...jsxRuntime,
    ...shapes,
    Text,
  });
});

test('iOS gets an entry for each midnight, with nothing that a property list cannot hold', () => {
  expect(mockStored.timeline.map(({ timestamp }) => timestamp)).toEqual([
    TIMELINE[0]!.from,
    MIDNIGHT,
  ]);
  expect(JSON.stringify(mockStored.timeline, (_, value) => value ?? null)).not.toContain('null');
});

test.each([
  ['systemSmall', SMALL_TEXTS],
  ['systemMedium', MEDIUM_TEXTS],
])('%s draws from its props alone, and a tap opens Today', (widgetFamily, texts) => {
  const tree = render(mockStored.timeline[0]!.props, { widgetFamily });
  expect(textsIn(tree)).toEqual(texts);
  expect(JSON.stringify(tree)).toContain('{"$type":"widgetURL","url":"runlift:///"}');
});

test('the placeholder, which has no props, draws nothing', () => {
  expect(textsIn(render({}, { widgetFamily: 'systemSmall' }))).toEqual([]);
});
