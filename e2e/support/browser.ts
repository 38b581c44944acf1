import { resolve } from 'node:path';

import type { Page } from '@playwright/test';
import type { Credentials } from '@rlt/records';

import { findChromium } from './chromium';
import { field, press, radio } from './controls';

export const WEB_ROOT = resolve(__dirname, '../../dist/web');

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
};

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB', timezoneId: 'UTC' };

async function enter(page: Page, way: string, { email, password }: Credentials): Promise<void> {
  await radio(page, way).click();
  await field(page, 'Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await press(page, way);
}

/** Both start from the Welcome screen. */
export const signIn = (page: Page, credentials: Credentials) => enter(page, 'Sign in', credentials);
export const signUp = (page: Page, credentials: Credentials) =>
  enter(page, 'Create account', credentials);
