import type { Locator, Page } from '@playwright/test';

import { expect } from './app';

/** The map with this name, once its tiles are painted, and where its middle is on the page. */
export const paintedMap = async (page: Page, name: RegExp) => {
  const map = page.getByRole('img', { name });
  await expect(map).toHaveAttribute('aria-busy', 'false');
  await map.scrollIntoViewIfNeeded();
  return { map, ...(await middleOf(map)) };
};

const middleOf = async (map: Locator) => {
  const { x, y, width, height } = (await map.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
};

export const dragMouse = async (
  page: Page,
  from: { x: number; y: number },
  by: { x: number; y: number },
  steps = 10,
) => {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + by.x, from.y + by.y, { steps });
  await page.mouse.up();
};
