import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { cloudPicture } from '@test/cloud-picture';
import { startServer } from '@test/loopback-server';

import { expect, openApp, test } from './support/app';

const place = (lat: number, lon: number) => ({ lat, lon, elevationM: 0 });

const openFirstPass = async (page: Page): Promise<void> => {
  await expect(page.getByTestId('pass-count')).toHaveText(/\d/);
  await page
    .getByTestId('other-passes')
    .getByTestId('pass-row')
    .first()
    .click();
  await page.getByTestId('moment-Peak').waitFor();
};

/** Headless Chromium shows no notifications, so the page gets a stand-in that lists them. */
const answerNotifications = (page: Page, permission: NotificationPermission) =>
  page.addInitScript((answer) => {
    const stand = function (this: object, title: string) {
      Object.assign(window, {
        lastNotification: Object.assign(this, { title }),
      });
    };
    Object.assign(window, {
      Notification: Object.assign(stand, { permission: answer }),
    });
  }, permission);

test('a pass opens, is saved to the calendar and shows on the globe', async ({
  page,
}) => {
  await answerNotifications(page, 'denied');
  await openApp(page, '/tonight');
  await expect(page.getByTestId('figure-Sunset')).toContainText('Mon 20:19');
  await openFirstPass(page);

  await expect(page.getByRole('switch', { name: 'Reminders' })).toBeDisabled();
  await expect(
    page.getByRole('button', { name: /Open settings/ }),
  ).toBeVisible();

  const rise = await page.getByTestId('moment-Rise').innerText();
  const [, hour, minute, second] = /(\d\d):(\d\d):(\d\d)/.exec(rise)!;
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Add to Calendar' }).click(),
  ]);
  const ics = await readFile(await file.path(), 'utf8');
  expect(ics).toContain(
    `DTSTART:20260817T${Number(hour) - 1}${minute}${second}Z`,
  );
  expect(ics).not.toMatch(/51\.5|GEO/);

  await expect(page.getByTestId('moment-Peak')).toContainText('20:58:28');
  await page.getByRole('button', { name: 'Show on globe' }).click();
  await expect(
    page.getByRole('button', { name: /^SL-16 R.B.*Sunlit/ }),
  ).toBeVisible();
  await expect(page.getByText('Mon 17 Aug, 20:58:28')).toBeVisible();
});

test('a reminder survives a restart, fires, and leads back to its pass', async ({
  page,
}) => {
  await answerNotifications(page, 'granted');
  await openApp(page, '/tonight');
  await openFirstPass(page);
  const passUrl = page.url();
  await page.getByRole('switch', { name: 'Reminders' }).click();
  await expect(page.getByRole('switch', { name: 'Go outside' })).toBeChecked();
  await page.reload();
  await expect(page.getByRole('switch', { name: 'Heads-up' })).toBeChecked();

  // Start again with the clock held just before the heads-up.
  const fireAt = await page.evaluate(
    () =>
      JSON.parse(localStorage.reminders).state.reminders[0].fireAt as string,
  );
  const setClock = (ms: number): void => {
    Date.now = () => ms;
  };
  await page.addInitScript(setClock, Date.parse(fireAt) - 500);
  await page.goto('/tonight');
  await expect(page.getByTestId('pass-count')).toHaveText(/\d/);
  await page.evaluate(setClock, Date.parse(fireAt));
  const shown = await page.waitForFunction('window.lastNotification');
  expect(await shown.evaluate((it) => (it as Notification).title)).toMatch(
    /rises in 30 min$/,
  );
  await page.evaluate('lastNotification.onclick()');
  await expect(page).toHaveURL(passUrl);
});

test('acceptance 4: passes below the minimum elevation are not listed', async ({
  page,
}) => {
  const heights = async (): Promise<number[]> => {
    await expect(page.getByTestId('pass-count')).toHaveText(/\d/);
    const more = page.getByRole('button', { name: /Show more/ });
    while (await more.count()) await more.first().click();
    const text = await page.getByTestId('visible-passes').innerText();
    return [...text.matchAll(/up to (\d+)°/g)].map(([, deg]) => Number(deg));
  };
  await openApp(page, '/tonight', { settings: { minElevationDeg: 0 } });
  expect(Math.min(...(await heights()))).toBeLessThanOrEqual(5);

  await page.getByRole('button', { name: /Limits/ }).click();
  await page.getByRole('textbox', { name: /Minimum.*elevation/i }).fill('10');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Above 10°')).toBeVisible();
  const listed = await heights();
  expect(listed.length).toBeGreaterThan(20);
  expect(Math.min(...listed)).toBeGreaterThanOrEqual(10);
});

test('clouds come from a world picture, or from the user', async ({ page }) => {
  const picture = await cloudPicture();
  const server = await startServer((_, response) => response.end(picture));
  const addresses = { clouds: `${server.url}/clouds.png` };
  try {
    await openApp(page, '/tonight', {
      location: place(40, -85),
      stores: { sources: { version: 1, state: { addresses } } },
    });
    await expect(page.getByTestId('figure-Clouds')).toContainText('100%');
    await expect(page.getByText(/rough cloud estimate/)).toBeVisible();
    await expect(page.getByTestId('score')).toHaveText('0');
    expect(server.requests).toEqual(['/clouds.png']);
  } finally {
    server.stop();
  }

  await page.getByRole('button', { name: 'Set clouds' }).click();
  await page.getByRole('radio', { name: '25%' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.reload();
  await expect(page.getByTestId('figure-Clouds')).toContainText('25%');
  await expect(page.getByTestId('score')).not.toHaveText('0');
});

test.describe('on a device in another zone', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('a typed site has its own night, in a named zone', async ({ page }) => {
    await openApp(page, '/tonight', {
      location: place(34, -118),
      at: '2026-08-18T00:00:00Z',
    });
    await expect(
      page.getByText('Mon 17 Aug · Los Angeles time (UTC−7)'),
    ).toBeVisible();
    await expect(page.getByTestId('figure-Sunset')).toContainText('Mon 19:3');
    await expect(page.getByText(/clouds unknown/)).toBeVisible();
  });

  for (const [says, location, at] of [
    [/No full darkness/, place(52.5, 13.4), '2018-06-07T12:00:00Z'],
    [/Sun does not set/, place(66.1, 29.7), '2020-06-11T12:00:00Z'],
  ] as const)
    test(`a summer night says ${says.source}`, async ({ page }) => {
      await openApp(page, '/tonight', { location, at });
      await expect(page.getByTestId('darkness-card')).toContainText(says);
      await expect(page.getByTestId('score')).toHaveText('0');
      await expect(page.getByRole('main')).not.toContainText(/NaN|Invalid/);
    });
});

test('a bad link, or no location, is explained', async ({ page }) => {
  await openApp(page, '/pass/nonsense', { location: null });
  await expect(page.getByText('Pass not found')).toBeVisible();
  await page.goto('/pass/25544-1787020500');
  await expect(page.getByText('No location yet')).toBeVisible();
});
