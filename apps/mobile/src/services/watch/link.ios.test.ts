import { DeviceEventEmitter, NativeModules } from 'react-native';

// Only the Objective-C side is a stand-in.
const native = {
  updateApplicationContext: jest.fn(),
  sendMessage: jest.fn(() => Promise.reject(new Error('Not reachable'))),
  getQueuedUserInfo: async () => ({ '1799256600000': { json: 'queued before launch' } }),
  dequeueUserInfo() {},
  addListener() {},
  removeListeners() {},
};
NativeModules.WatchConnectivity = native;
const { watchLink } = jest.requireActual<typeof import('.')>('.');

const settle = () => new Promise((resolve) => setImmediate(resolve));

test('a message is left for a closed watch app too, and being out of reach is no error', async () => {
  const warn = jest.spyOn(console, 'warn');
  watchLink.send('{"v":1}');
  await settle();
  expect(native.updateApplicationContext).toHaveBeenCalledWith({ json: '{"v":1}' });
  expect(native.sendMessage).toHaveBeenCalledWith({ json: '{"v":1}' });
  expect(warn).not.toHaveBeenCalled();
});

test('live and queued messages are passed on until listening stops', async () => {
  const heard = jest.fn();
  const stop = watchLink.listen(heard);
  await settle();
  DeviceEventEmitter.emit('WatchReceiveMessage', { json: 'live' });
  DeviceEventEmitter.emit('WatchUserInfoReceived', { id: '1', userInfo: { json: 'queued' } });
  stop();
  DeviceEventEmitter.emit('WatchReceiveMessage', { json: 'too late' });
  expect(heard.mock.calls.flat()).toEqual(['queued before launch', 'live', 'queued']);
});
