import sharp from 'sharp';

import { expect, openApp, test } from './support/app';

test('Satellite Detail shows live figures and a model that turns', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, '/satellite/25544');
  await expect(page.getByTestId('figure-Altitude')).toContainText(/4\d\d km/);
  await expect(page.getByTestId('figure-Speed')).toContainText(/7\.6\d km\/s/);
  await expect(page.getByTestId('figure-Period')).toContainText('1 h 32 min');
  await expect(
    page.getByRole('img', { name: /orbit and ground track of ISS/ }),
  ).toBeVisible();
  const longitude = page.getByTestId('figure-Longitude');
  await expect(longitude).not.toHaveText((await longitude.textContent())!);

  const model = page.getByRole('img', { name: /3D model: International/ });
  /** How far apart the outermost pixels of the amber solar wings are. */
  const wingspanPx = async () => {
    const { data, info } = await sharp(await model.screenshot())
      .raw()
      .toBuffer({ resolveWithObject: true });
    const columns = [];
    for (let at = 0; at < data.length; at += info.channels)
      if (data[at]! > data[at + 2]! + 40)
        columns.push((at / info.channels) % info.width);
    return Math.max(...columns) - Math.min(...columns);
  };
  await expect.poll(wingspanPx).toBeGreaterThan(300);

  const { x, y } = (await model.boundingBox())!;
  await page.mouse.move(x + 100, y + 130);
  await page.mouse.down();
  await page.mouse.move(x + 235, y + 130, { steps: 12 });
  await page.mouse.up();
  await expect.poll(wingspanPx).toBeLessThan(280);

  await page.getByRole('button', { name: 'Sun and Moon transits' }).click();
  await expect(page).toHaveURL(/transits\?satellite=25544/);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Show on globe' }).click();
  await expect(page.getByTestId('globe')).toBeVisible();
});

test('it explains a missing location, an unknown number and a decayed orbit', async ({
  page,
}) => {
  await openApp(page, '/satellite/20580', { location: null });
  await expect(page.getByTestId('figure-Azimuth')).toContainText('—');
  await expect(page.getByText('No location yet')).toBeVisible();

  await page.goto('/satellite/nonsense');
  await expect(page.getByText('Not in the catalog')).toBeVisible();

  await openApp(page, '/satellite/25544', { at: '2060-01-01T00:00:00Z' });
  await expect(page.getByText('No longer in orbit')).toBeVisible();
  await expect(page.getByTestId('orbit')).toHaveCount(0);
});
