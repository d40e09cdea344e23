import type { Page } from '@playwright/test';

import { expect } from './app';

export const globeLoaded = (page: Page): Promise<void> =>
  expect(page.getByTestId('globe-summary')).toHaveAttribute(
    'aria-busy',
    'false',
  );

export const chooseStyle = async (page: Page, name: string): Promise<void> => {
  await page.getByRole('button', { name: 'Style and layers' }).click();
  await page.getByRole('radio', { name }).click();
  await page.getByRole('button', { name: 'Close style and layers' }).click();
};

/** Call before the page loads. Returns how to read the number of frames that Skia has drawn. */
export const watchDrawing = async (
  page: Page,
): Promise<() => Promise<number>> => {
  await page.addInitScript(() => {
    const { prototype } = WebGL2RenderingContext;
    const { clear } = prototype;
    const counter = Object.assign(window, { framesDrawn: 0 });
    prototype.clear = function (mask) {
      counter.framesDrawn++;
      clear.call(this, mask);
    };
  });
  return () => page.evaluate('window.framesDrawn');
};
