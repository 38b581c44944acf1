import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { sendRequest, errorOf } from '../../testing/caller';
import { suiteServer } from '../../testing/suiteServer';

const HASH = '0123456789abcdef0123456789abcdef';
const SCRIPT = `/_expo/static/js/web/index-${HASH}.js`;
const IMAGE = `/assets/images/mark.${HASH}@2x.png`;
const PAGE = '<!doctype html><title>The app</title>';
const FILES = {
  'web/index.html': PAGE,
  [`web${SCRIPT}`]: 'console.log(1);'.repeat(500),
  [`web${IMAGE}`]: 'picture',
  'web/.hidden': 'private',
  'outside.txt': 'private',
};

const folder = mkdtempSync(join(tmpdir(), 'rlt-web-'));
for (const [name, text] of Object.entries(FILES)) {
  mkdirSync(dirname(join(folder, name)), { recursive: true });
  writeFileSync(join(folder, name), text);
}
const server = suiteServer({}, join(folder, 'web'));
afterAll(() => rmSync(folder, { recursive: true }));

const visit = (path: string) =>
  sendRequest(server.url, `GET ${path}`, { headers: { accept: 'text/html' } });

test.each(['/', '/calendar', '/day/2027-01-06', '/run?km=8.5'])(
  '%s is the app, revalidated each time',
  async (path) => {
    const { status, text, headers } = await visit(path);
    expect([status, text, headers.get('cache-control')]).toEqual([200, PAGE, 'no-cache']);
  },
);

test('hashed files are immutable, and scripts are compressed', async () => {
  const [script, image] = [await visit(SCRIPT), await visit(IMAGE)];
  expect(script.text).toBe(FILES[`web${SCRIPT}`]);
  expect(script.headers.get('content-encoding')).toBe('gzip');
  for (const { headers } of [script, image]) {
    expect(headers.get('cache-control')).toContain('immutable');
  }
});

test.each(['/sync/nothing', '/auth/signin', '/account', '/_expo/static/js/web/old.js', '/.hidden'])(
  '%s is a JSON 404 and not the app',
  async (path) => {
    expect(errorOf(await visit(path))).toBe('404 not_found');
  },
);

test('only a request for a page gets the app', async () => {
  const headers = { accept: 'application/json' };
  expect((await sendRequest(server.url, 'GET /calendar', { headers })).status).toBe(404);
  expect((await sendRequest(server.url, 'POST /calendar', { body: {} })).status).toBe(404);
});

test.each(['/..%2foutside.txt', '/%2e%2e%5coutside.txt', '/a%00.js', `/${'a'.repeat(5000)}.js`])(
  'an odd path is refused (%#)',
  async (path) => {
    expect(errorOf(await visit(path))).toMatch(/^40[04] /);
  },
);

test("the page's policy allows only its own scripts, and works on plain http", async () => {
  const policy = (await visit('/calendar')).headers.get('content-security-policy');
  expect(policy).toContain("default-src 'self';");
  expect(policy).not.toMatch(/script-src|upgrade-insecure-requests/);
});
