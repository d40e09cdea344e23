// What the app knows of particular objects, by catalogue number.
import type { Satellite } from '@/astro/types';

const ISS = 25544;
const TIANGONG = 48274;

export const STATION_IDS = [ISS, TIANGONG];

/** Modules that have a number of their own but never leave their station. */
export const STATION_OF_MODULE: Partial<Record<number, number>> = {
  25575: ISS,
  26400: ISS,
  26700: ISS,
  36086: ISS,
  49044: ISS,
  53239: TIANGONG,
  54216: TIANGONG,
};

/** In the order in which they lead the catalogue. All are among the bundled orbits. */
export const NOTABLE = new Map<number, Pick<Satellite, 'name' | 'modelAsset'>>([
  [ISS, { name: 'ISS', modelAsset: 'iss' }],
  [TIANGONG, { name: 'Tiangong', modelAsset: 'tiangong' }],
  [20580, { name: 'Hubble', modelAsset: 'hubble' }],
  [53807, { name: 'BlueWalker 3' }],
  [27386, { name: 'Envisat' }],
  [25994, { name: 'Terra' }],
  [49260, { name: 'Landsat 9' }],
  [25867, { name: 'Chandra' }],
  [33053, { name: 'Fermi' }],
  [36395, { name: 'Solar Dynamics Observatory' }],
  [60133, { name: 'GOES 19' }],
  [59588, { name: 'ACS3 solar sail' }],
]);
