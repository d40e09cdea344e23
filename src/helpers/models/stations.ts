// The two space stations, at about their true dimensions. They fly towards +z.
import type { Axis, Ring, Solid, Triple } from './solids';
import { BOTH_SIDES, box, hinged, tiled, turned } from './solids';

/** A pressurised module with tapered ends. A negative length runs against the axis. */
const can = (
  axis: Axis,
  origin: Triple,
  length: number,
  radius: number,
  material: Ring[2] = 'steel',
): Solid[] => {
  const taper = Math.sign(length) * 0.8;
  return turned(axis, origin, [
    [0, 0.55 * radius, 'frame'],
    [taper, radius, material],
    [length - taper, radius, 'hull'],
    [length, 0.55 * radius, 'frame'],
  ]);
};

/** A Soyuz, a Progress or a Shenzhou: orbital module, capsule and service module, with two wings. */
const ferry = (axis: 'y' | 'z', origin: Triple, way: number): Solid[] => {
  const rings: Ring[] = [
    [0, 0.6, 'frame'],
    [0.8, 1.15],
    [2.2, 1.15],
    [2.7, 0.7],
    [4.6, 1.3, 'white'],
    [7.4, 1.35, 'dark'],
  ];
  const [x, y, z] = origin;
  return [
    ...turned(
      axis,
      origin,
      rings.map(([along, ...rest]) => [way * along, ...rest]),
      8,
    ),
    ...BOTH_SIDES.map((side) =>
      axis === 'z'
        ? box('cell', [x + side * 3.5, y, z + way * 6], [4.2, 0.08, 1.4])
        : box('cell', [x + side * 3.5, y + way * 6, z], [4.2, 1.4, 0.08]),
    ),
  ];
};

/** One of the eight: two blankets beside a mast, some with a newer roll-out array in front. */
const issWing = (way: number, hasRollOut: boolean): Solid[] => [
  ...BOTH_SIDES.map((side) =>
    tiled(
      ['umber', 'amber'],
      [side * 3.4, 0, way * 20],
      [4.8, 0.1, 33],
      [1, 0, 11],
      0.3,
    ),
  ),
  box('frame', [0, 0, way * 19.05], [0.45, 0.45, 34.9]),
  box('hull', [0, 0, way * 36.75], [11.6, 0.4, 0.5]),
  ...(hasRollOut
    ? [
        tiled(
          ['frame', 'navy'],
          [0, 1, way * 13.5],
          [6, 0.1, 18],
          [2, 0, 1],
          0.35,
        ),
      ]
    : []),
];

const issSide = (side: number): Solid[] => [
  ...turned(
    'x',
    [side * 24, 0, 0],
    [
      [0, 2.1, 'hull'],
      [side * 2, 2.1],
    ],
    8,
  ),
  ...hinged(
    'x',
    18,
    [0, 0, 0],
    [
      tiled(
        ['hull', 'frame'],
        [side * 38.5, 0, 0],
        [25, 2.8, 3.2],
        [8, 1, 1],
        0.7,
      ),
      ...[33.5, 48.5].flatMap((x, outer) => [
        ...hinged(
          'z',
          0,
          [side * x, 0, 0],
          [
            ...issWing(1, outer === 0 || side < 0),
            ...issWing(-1, outer === 0 ? side < 0 : true),
          ],
        ),
        tiled(
          ['frame', 'white'],
          [side * (x - 4), -8, 0],
          [3.2, 13, 0.15],
          [1, 6, 0],
          0.15,
        ),
      ]),
    ],
  ),
  ...hinged(
    'x',
    4,
    [side * 14.7, 0, -2.6],
    [-3.8, 0, 3.8].map((x) =>
      tiled(
        ['frame', 'white'],
        [x, 0, -11.4],
        [3.3, 0.15, 22],
        [1, 0, 8],
        0.15,
      ),
    ),
  ),
  box('white', [side * 20, 3, 0], [3.6, 2, 2.4]),
  box('hull', [side * 9, 2.6, 0.4], [2.4, 1.2, 2]),
  tiled(
    ['frame', 'cell'],
    [side * 8.4, -4.2, -26],
    [13, 0.1, 3.3],
    [5, 0, 1],
    0.2,
  ),
  box('cell', [side * 5, -4.2, -17], [5.6, 0.1, 3]),
];

export const buildIss = (): Solid[] => [
  tiled(['hull', 'frame'], [0, 0, 0], [48, 4, 4.2], [12, 1, 1], 0.9),
  ...BOTH_SIDES.flatMap(issSide),
  // Destiny, Harmony and a Dragon; Columbus and Kibo to the sides.
  ...can('z', [0, -4.2, -2], 8.8, 2.15),
  ...can('z', [0, -4.2, 6.8], 7, 2.15),
  ...turned(
    'z',
    [0, -4.2, 13.8],
    [
      [0, 1, 'dark'],
      [1.8, 0.8, 'white'],
      [5, 1.95],
      [8.4, 1.95, 'dark'],
    ],
  ),
  ...can('x', [-2.15, -4.2, 10.6], -6.9, 2.2),
  ...can('x', [2.15, -4.2, 10.6], 11.2, 2.2),
  ...can('y', [10, -2, 10.6], 4, 2.1),
  tiled(['frame', 'white'], [16.1, -4.8, 10.6], [5.5, 1.4, 5], [3, 1, 2], 0.3),
  // Unity with Quest and Tranquility, then Zarya, Zvezda and Nauka.
  ...can('z', [0, -4.2, -2], -5.6, 2.15),
  ...can('x', [-2.15, -4.2, -4.8], -5, 1.9, 'white'),
  ...can('x', [2.15, -4.2, -4.8], 6.7, 2.15),
  ...turned(
    'z',
    [0, -4.2, -7.6],
    [
      [0, 0.9, 'dark'],
      [-2, 1.2, 'hull'],
      [-4, 2.05],
      [-13.5, 2.05, 'frame'],
      [-14.6, 1.1, 'white'],
      [-17, 1.45],
      [-20.5, 1.45, 'hull'],
      [-21.7, 2.1],
      [-27.6, 2.1, 'frame'],
    ],
  ),
  ...can('y', [0, -5.7, -23.5], -12, 1.9, 'hull'),
  ...can('y', [0, -2.7, -23.5], 4, 1.25, 'hull'),
  ...ferry('z', [0, -4.2, -35.2], -1),
  ...ferry('y', [0, -6.3, -11.5], -1),
];

/** Wentian or Mengtian, with the pair of long wings at its end. */
const laboratory = (side: number): Solid[] => [
  ...turned(
    'x',
    [side * 1.4, 0, 0],
    [
      [0, 0.8, 'frame'],
      [side * 1.4, 2.1, 'white'],
      [side * 5, 2.1, 'hull'],
      [side * 5.4, 2.1, 'white'],
      [side * 9.2, 2.1, 'hull'],
      [side * 12.6, 2.1, 'frame'],
      [side * 13.4, 1.2, 'white'],
      [side * 16.4, 1.2, 'frame'],
    ],
    16,
  ),
  box('hull', [side * 12.3, 2.35, 0], [2.4, 0.5, 1.6]),
  ...hinged(
    'x',
    20,
    [side * 18.8, 0, 0],
    [
      box('frame', [0, 0, 0], [2, 1.4, 3]),
      ...BOTH_SIDES.flatMap((way) => [
        ...BOTH_SIDES.map((half) =>
          tiled(
            ['amber', 'navy'],
            [half * 1.55, 0, way * 15.2],
            [2.5, 0.08, 24],
            [1, 0, 12],
            0.22,
          ),
        ),
        box('hull', [0, 0, way * 14.35], [0.3, 0.3, 25.7]),
        box('hull', [0, 0, way * 27.4], [5.6, 0.3, 0.4]),
      ]),
    ],
  ),
  box('frame', [side * 2, 0, -5.4], [1.2, 0.25, 0.25]),
  tiled(
    ['amber', 'navy'],
    [side * 8.2, 0, -5.4],
    [11.2, 0.08, 4.2],
    [6, 0, 2],
    0.2,
  ),
  tiled(
    ['frame', 'cell'],
    [side * 4.6, 0, -24.2],
    [6.2, 0.08, 2.3],
    [3, 0, 1],
    0.15,
  ),
];

export const buildTiangong = (): Solid[] => [
  // Tianhe from its docking hub aft, then a Tianzhou freighter.
  ...turned(
    'z',
    [0, 0, 0],
    [
      [1.5, 0.8, 'hull'],
      [0.7, 1.4],
      [-0.7, 1.4, 'frame'],
      [-1.6, 1, 'white'],
      [-2.4, 1.4],
      [-7, 1.4, 'hull'],
      [-8.2, 2.1, 'white'],
      [-14.6, 2.1, 'frame'],
      [-15.4, 0.8],
      [-16.6, 1.68, 'hull'],
      [-22, 1.68, 'frame'],
      [-22.6, 1.4, 'white'],
      [-25.8, 1.4, 'dark'],
    ],
    16,
  ),
  box('red', [0, 2.12, -11], [0.9, 0.04, 1.4]),
  ...BOTH_SIDES.flatMap(laboratory),
  ...ferry('z', [0, 0, 1.5], 1),
  ...ferry('y', [0, -1.4, 0], -1),
];
