import type { Locator, Page } from '@playwright/test';

type Name = string | RegExp;

export const button = (page: Page, name: Name) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: Name) => page.getByRole('textbox', { name, exact: true });
export const group = (page: Page, name: Name) => page.getByRole('group', { name, exact: true });
export const radio = (page: Page, name: Name) => page.getByRole('radio', { name, exact: true });
export const heading = (page: Page, name: Name) => page.getByRole('heading', { name, exact: true });
export const press = (page: Page, name: Name) => button(page, name).click();
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export interface Point {
  x: number;
  y: number;
}

export async function middleOf(target: Locator): Promise<Point> {
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}
