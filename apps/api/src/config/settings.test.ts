import { readSettings } from './settings';

test('the defaults are private and limited, and there is no built-in secret', () => {
  expect(readSettings({ PORT: '', TOKEN_SECRET: '', HOME: '/somewhere' })).toEqual({
    PORT: 3000,
    HOST: '127.0.0.1',
    DATA_DIR: '.data',
    QUOTA_MB: 100,
    RATE_LIMIT: true,
    LOG_LEVEL: 'warn',
  });
});

test('lists are split at commas', () => {
  const { TRUST_PROXY } = readSettings({ TRUST_PROXY: 'loopback, 10.0.0.0/8' });
  expect(TRUST_PROXY).toEqual(['loopback', '10.0.0.0/8']);
});

test.each([
  ['PORT', '70000', 'PORT must be from 0 to 65535.'],
  ['PORT', 'http', 'PORT must be from 0 to 65535.'],
  ['TOKEN_SECRET', 'hunter2', 'TOKEN_SECRET must be at least 16 characters long.'],
  ['DATABASE_URL', 'mysql://user:hunter2@db/app', 'DATABASE_URL must start with postgres://.'],
  ['RATE_LIMIT', 'maybe', 'RATE_LIMIT must be 1 or 0.'],
  [
    'TRUST_PROXY',
    'true',
    'TRUST_PROXY must list addresses, CIDR ranges, "loopback" or "uniquelocal".',
  ],
  ['CORS_ORIGINS', '*', 'CORS_ORIGINS must list origins such as https://app.example.com.'],
])('%s=%s is refused without repeating the value', (name, value, message) => {
  expect(() => readSettings({ [name]: value })).toThrow(new Error(message));
});
