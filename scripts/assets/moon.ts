// Makes the Moon's face from NASA's LROC colour map (public domain), as carried by the globe.gl package.
import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { MOON_MAP_REACH_DEG } from '../../src/astro/disc/moon';
import { npmSource } from './sources';

const PIXELS_PER_DEG = 8;

const source = readFileSync(
  path.join(
    npmSource('globe.gl@2.46.2'),
    'example/moon-landing-sites/lunar_surface.jpg',
  ),
);
console.log('SHA-256', createHash('sha256').update(source).digest('hex'));

mkdirSync('assets/moon', { recursive: true });
void sharp(source)
  .resize(360 * PIXELS_PER_DEG, 180 * PIXELS_PER_DEG, { fit: 'fill' })
  .extract({
    left: (180 - MOON_MAP_REACH_DEG) * PIXELS_PER_DEG,
    top: 0,
    width: 2 * MOON_MAP_REACH_DEG * PIXELS_PER_DEG,
    height: 180 * PIXELS_PER_DEG,
  })
  .jpeg({ quality: 78, mozjpeg: true })
  .toFile('assets/moon/near-side.jpg');
