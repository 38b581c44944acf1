import { resolve } from 'node:path';

import type { Page } from '@playwright/test';
import type { Credentials } from '@rlt/records';

import { findChromium } from './chromium';

export const WEB_ROOT = resolve(__dirname, '../../dist/web');

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
};

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB', timezoneId: 'UTC' };

/** From the Welcome screen. */
export async function signIn(page: Page, { email, password }: Credentials): Promise<void> {
  await page.getByRole('radio', { name: 'Sign in' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export const openTab = (page: Page, name: string): Promise<void> =>
  page.getByRole('tab', { name }).click();
