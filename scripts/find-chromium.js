const { existsSync } = require('node:fs');
const path = require('node:path');

const { chromium } = require('@playwright/test');

const onPath = (name) =>
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((dir) => path.join(dir, name));

/** CHROMIUM_PATH, else a Chromium or Chrome on PATH, else Playwright's own download. */
const findChromium = () =>
  [
    process.env.CHROMIUM_PATH,
    ...['chromium', 'google-chrome', 'chromium-browser'].flatMap(onPath),
    chromium.executablePath(),
  ].find((file) => file && existsSync(file));

module.exports = { findChromium };
