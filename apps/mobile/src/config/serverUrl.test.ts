import { chooseServerUrl } from './serverUrl';

it.each([
  [' https://api.example.com/ ', undefined, true, 'https://api.example.com'],
  ['http://api.example.com', undefined, true, undefined],
  ['http://192.168.1.20:3000', undefined, false, 'http://192.168.1.20:3000'],
  ['api.example.com', undefined, false, undefined],
  [undefined, undefined, true, undefined],
  ['', 'http://127.0.0.1:3000', true, 'http://127.0.0.1:3000'],
  ['https://api.example.com', 'https://app.example.com', true, 'https://api.example.com'],
])('setting %p, page %p, release %p gives %p', (setting, pageOrigin, release, url) => {
  expect(chooseServerUrl({ setting, pageOrigin, release })).toBe(url);
});

it('takes the development server on a phone, but never in a release build', () => {
  const phone = { setting: '', pageOrigin: undefined, devServerHost: '192.168.1.20:8081' };
  expect(chooseServerUrl({ ...phone, release: false })).toBe('http://192.168.1.20:8081');
  expect(chooseServerUrl({ ...phone, release: true })).toBeUndefined();
});
