import type { Locator, Page } from '@playwright/test';

/**
 * Imports orbits through the file picker, from a path or from the text of a file, and returns the
 * report. It opens Data sources unless the import card is already showing.
 */
export const importOrbits = async (
  page: Page,
  pathOrText: string,
): Promise<Locator> => {
  const button = page.getByRole('button', { name: 'Import a file' });
  if (!/data-sources|onboarding/.test(page.url()))
    await page.goto('/data-sources');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button.click(),
  ]);
  await chooser.setFiles(
    pathOrText.includes('\n')
      ? {
          name: 'orbits.txt',
          mimeType: 'text/plain',
          buffer: Buffer.from(pathOrText),
        }
      : pathOrText,
  );
  const result = page.getByTestId('import-result');
  await result.waitFor();
  return result;
};
