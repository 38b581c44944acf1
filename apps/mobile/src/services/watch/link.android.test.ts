import { DeviceEventEmitter, NativeModules } from 'react-native';

// Only the Java side is a stand-in.
const native = { sendMessage: jest.fn() };
NativeModules.WearConnectivity = native;
const { watchLink } = jest.requireActual<typeof import('.')>('.');

test('a message goes out as one string, and being out of reach is no error', () => {
  watchLink.send('{"v":1}');
  const [message, , onFailed] = native.sendMessage.mock.calls[0];
  expect(message).toEqual({ json: '{"v":1}', event: 'message' });
  expect(() => onFailed('No connected nodes found.')).not.toThrow();
});

test("the watch's messages are passed on until listening stops", () => {
  const heard = jest.fn();
  const stop = watchLink.listen(heard);
  DeviceEventEmitter.emit('message', { json: 'first', event: 'message' });
  stop();
  DeviceEventEmitter.emit('message', { json: 'second', event: 'message' });
  expect(heard.mock.calls).toEqual([['first']]);
});
