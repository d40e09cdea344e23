// Draws the app icon: a satellite on its arc over the Earth's limb.
import { mkdirSync } from 'node:fs';

import sharp from 'sharp';

const MARK = `
  <defs>
    <radialGradient id="earth" cx="0.3" cy="0.22" r="0.95">
      <stop offset="0" stop-color="#3f8fdc"/><stop offset="0.45" stop-color="#123a6b"/><stop offset="0.8" stop-color="#07111f"/>
    </radialGradient>
  </defs>
  <g transform="rotate(-28 512 512)" fill="none" stroke="#4ade80" stroke-width="24" stroke-linecap="round">
    <path d="M92 512a420 150 0 0 1 840 0" opacity="0.45"/>
    <circle cx="512" cy="512" r="268" fill="url(#earth)" stroke="#7cc4ff" stroke-opacity="0.35" stroke-width="8"/>
    <path d="M92 512a420 150 0 0 0 840 0"/>
    <circle cx="812" cy="617" r="56" fill="#fff" stroke="#0a0a0a" stroke-width="18"/>
  </g>`;

const draw = (file: string, size: number, body: string): Promise<unknown> =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${body}</svg>`,
    ),
  )
    .resize(size)
    .png()
    .toFile(`assets/icon/${file}`);

const onBlack = `<rect width="1024" height="1024" fill="#0a0a0a"/>${MARK}`;

mkdirSync('assets/icon', { recursive: true });
void Promise.all([
  draw('icon.png', 1024, onBlack),
  draw('favicon.png', 64, onBlack),
  draw(
    'foreground.png',
    1024,
    `<g transform="translate(169 169) scale(0.67)">${MARK}</g>`,
  ),
]);
