import {
  crewReply,
  kpReply,
  launchReply,
  launchRow,
  windReply,
} from '@test/live-replies';
import { hasRealData, readReal } from '@test/real-data';
import fc from 'fast-check';
import { z } from 'zod';

import { crewMemberSchema, groupByCraft, readCrew } from './crew';
import { kpReportSchema, readKp } from './kp';
import { launchSchema, readLaunches } from './launches';
import { readSolarWind, windReadingSchema } from './solar-wind';

const NOW = '2026-10-15T17:57:00.000Z';

const READERS = {
  launches: {
    read: (text: string) => readLaunches(text).launches,
    reply: launchReply(),
    stored: z.array(launchSchema),
  },
  kp: {
    read: (text: string) => readKp(text, NOW),
    reply: kpReply(3),
    stored: kpReportSchema,
  },
  wind: {
    read: readSolarWind,
    reply: windReply(),
    stored: z.array(windReadingSchema),
  },
  crew: {
    read: readCrew,
    reply: crewReply(),
    stored: z.array(crewMemberSchema),
  },
};

const launchFrom = (changes: object) =>
  readLaunches(JSON.stringify({ results: [launchRow(changes)] })).launches[0]!;
const kpFrom = (json: unknown) => readKp(JSON.stringify(json), NOW);
const windFrom = (json: unknown) =>
  readSolarWind(JSON.stringify(json)).map(({ speedKmS }) => speedKmS);
const craftsIn = (text: string) =>
  groupByCraft(readCrew(text)).map(({ craft, members }) => [
    craft,
    members.length,
  ]);

describe('launches', () => {
  test.each([
    [{ id: 6, abbrev: 'In Flight' }, 'inFlight'],
    [{ id: 2, abbrev: 'Hold' }, 'hold'],
    [{ id: 9, abbrev: 'Renamed' }, 'deployed'],
    [{ id: 7 }, 'partialFailure'],
    [{ id: 42, abbrev: 'New' }, 'tbd'],
    [null, 'tbd'],
  ])('status %j is %s', (status, expected) => {
    expect(launchFrom({ status }).status).toBe(expected);
  });

  test('an undetermined launch with no precision is known only to the day', () => {
    expect(
      launchFrom({ net_precision: null, status: { id: 2 } }).precision,
    ).toBe('day');
    expect(launchFrom({ net_precision: null }).precision).toBe('minute');
  });

  test.each([
    { latitude: null, longitude: '' },
    { latitude: 91, longitude: 'west' },
    {
      latitude: 0.7,
      longitude: 23.5,
      location: { celestial_body: { name: 'Moon' } },
    },
  ])('pad %j has no place on the map', (pad) => {
    const { padLat, padLon } = launchFrom({ pad });
    expect([padLat, padLon]).toEqual([undefined, undefined]);
  });

  test('a bad row is counted and a repeated one is listed once', () => {
    const results = [
      launchRow(),
      launchRow({ id: 'b', net: '2026-02-30T00:00:00Z' }),
      launchRow(),
      null,
    ];
    const { launches, skipped } = readLaunches(JSON.stringify({ results }));
    expect([launches.length, skipped]).toEqual([1, 2]);
  });

  test("the app's own records read back unchanged", () => {
    const { launches } = readLaunches(JSON.stringify(launchReply()));
    expect(readLaunches(JSON.stringify(launches)).launches).toEqual(launches);
  });

  test.each([
    '2026-08-19T14:30:00',
    '2026-08-19 14:30:00.000',
    '2026-08-19T16:30:00+02:00',
    ' 2026-08-19T14:30:00Z ',
  ])('"%s" is 14:30 UTC', (net) =>
    expect(launchFrom({ net }).netTime).toBe('2026-08-19T14:30:00.000Z'),
  );
});

describe('Kp', () => {
  test('both layouts are read, and 0 is a value', () => {
    const measured = { time: '2022-09-15T03:00:00.000Z', kp: 0 };
    expect(
      kpFrom([{ time_tag: '2022-09-15T03:00:00', Kp: 0 }]).measured,
    ).toEqual(measured);
    expect(
      kpFrom([
        ['time_tag', 'Kp'],
        ['2022-09-15 03:00:00.000', '0.00'],
      ]).measured,
    ).toEqual(measured);
    expect(kpFrom({ kpNow: 0 }).measured).toEqual({ time: NOW, kp: 0 });
  });

  test.each([null, '', -1, 10])('%j is not a value', (Kp) => {
    expect(() => kpFrom([{ time_tag: NOW, Kp }])).toThrow(
      'no usable Kp values',
    );
  });

  test('the minute file gives its estimate', () => {
    expect(
      kpFrom([{ time_tag: NOW, kp_index: 2, estimated_kp: 1.67, kp: '2M' }])
        .measured?.kp,
    ).toBe(1.67);
  });

  test('the newest measured row is the present, in any order', () => {
    const rows = kpReply(3);
    fc.assert(
      fc.property(
        fc.shuffledSubarray(rows, { minLength: rows.length }),
        (shuffled) => {
          expect(kpFrom(shuffled)).toEqual(kpFrom(rows));
          expect(kpFrom(shuffled).measured?.kp).toBe(3);
        },
      ),
    );
  });
});

describe('solar wind', () => {
  const row = (minute: string, proton_speed: number | null, active = true) => ({
    time_tag: `2026-10-15T12:${minute}:00`,
    proton_speed,
    active,
  });

  test('fill values are dropped, and another craft stands in only during a silence', () => {
    expect(
      windFrom([
        row('30', 530, false),
        row('20', -9999),
        row('10', null),
        row('05', 505, false),
        row('04', 404),
        row('04', 504, false),
      ]),
    ).toEqual([404, 530]);
  });

  test('the retired table is read', () => {
    expect(
      windFrom([
        ['time_tag', 'density', 'speed'],
        ['2024-05-10 17:00:00.000', '4.1', '702.5'],
      ]),
    ).toEqual([702.5]);
  });

  test('two days of minutes become one day of five-minute steps', () => {
    const rows = Array.from({ length: 2880 }, (_, at) => ({
      time_tag: new Date(Date.UTC(2026, 0, 1, 0, at)).toISOString(),
      proton_speed: 400,
    }));
    expect(windFrom(rows)).toHaveLength(288);
  });
});

describe('crews', () => {
  test('a ferry is not a station, and not everyone off the ISS is on Tiangong', () => {
    const people = [
      { name: 'A', spacecraft: 'Orion', iss: false },
      { name: 'B', spacecraft: 'Shenzhou 23', iss: false },
      { name: 'C', spacecraft: 'Crew-12 Dragon', iss: true },
    ];
    expect(craftsIn(JSON.stringify({ people }))).toEqual([
      ['ISS', 1],
      ['Tiangong', 1],
      ['Orion', 1],
    ]);
  });

  test('a mannequin is not crew', () => {
    const results = [
      { name: 'Starman', in_space: true, type: { name: 'Non-Human' } },
      {
        name: 'A',
        in_space: true,
        type: { name: 'Government' },
        agency: { abbrev: 'ESA' },
      },
    ];
    expect(readCrew(JSON.stringify({ results }))).toEqual([
      { name: 'A', craft: 'Craft not given', detail: 'ESA' },
    ]);
  });
});

describe.each(Object.entries(READERS))(
  'the %s reader',
  (_, { read, reply, stored }) => {
    const text = JSON.stringify(reply);

    test.each([
      ['<!doctype html><title>Sign in</title>', 'a web page'],
      [text.slice(0, -9), 'cut off'],
      ['[]', 'lists no'],
      ['{"detail":"Request was throttled."}', 'not a list'],
      ['null', 'not a list'],
      ['[{"a":1}]', 'no usable'],
    ])('refuses a reply with its cause (%#)', (bad, cause) => {
      expect(() => read(bad)).toThrow(cause);
    });

    test('gives records that can be stored, or a sentence, whatever is damaged', () => {
      const withValueReplaced = fc
        .tuple(fc.nat(80), fc.jsonValue({ maxDepth: 2 }))
        .map(([target, value]) => {
          let at = 0;
          return JSON.stringify(reply, (_key, old) =>
            at++ === target ? value : old,
          );
        });
      const withTextReplaced = fc
        .tuple(fc.nat(text.length), fc.string({ maxLength: 3 }))
        .map(([at, insert]) => text.slice(0, at) + insert + text.slice(at + 1));
      fc.assert(
        fc.property(
          fc.oneof(withValueReplaced, withTextReplaced, fc.json()),
          (damaged) => {
            let records;
            try {
              records = read(damaged);
            } catch (error) {
              expect((error as Error).message).toMatch(/^The reply .*\.$/);
              return;
            }
            expect(stored.parse(JSON.parse(JSON.stringify(records)))).toEqual(
              records,
            );
          },
        ),
        { numRuns: 400 },
      );
    });
  },
);

(hasRealData ? describe : describe.skip)('captured replies', () => {
  const real = (file: string) => readReal(`feeds/${file}`);

  test('Launch Library 2.2.0, detailed', () => {
    const { launches, skipped } = readLaunches(
      real('ll2-2.2.0-upcoming-detailed.json'),
    );
    expect([launches.length, skipped]).toEqual([10, 0]);
    expect(launches[0]).toMatchObject({
      netTime: '2026-07-20T14:49:32.000Z',
      status: 'go',
      provider: 'SpaceX',
      padName: 'Space Launch Complex 4E',
      padLat: 34.632,
      padLon: -120.611,
      description: expect.stringContaining('Starlink'),
    });
    expect(launches[9]?.status).toBe('tbc');
  });

  test('Launch Library 2.2.0, list', () => {
    const { launches } = readLaunches(real('ll2-2.2.0-upcoming-list.json'));
    expect(launches).toHaveLength(10);
    expect(launches[9]).toMatchObject({
      precision: 'month',
      status: 'tbd',
      provider: 'Rocket Lab',
      padName: 'Unknown Pad',
      siteName: expect.stringContaining('Mahia'),
    });
    expect(launches[9]?.padLat).toBeUndefined();
  });

  test('Launch Library 2.3.0', () => {
    expect(
      readLaunches(real('ll2-2.3.0-upcoming-trimmed.json')).launches,
    ).toMatchObject([
      {
        status: 'go',
        precision: 'minute',
        padLat: 28.56194122,
        padLon: -80.57735736,
      },
      { status: 'tbc', precision: 'hour', padName: 'Commercial LC-2' },
    ]);
  });

  test('the newest Kp is 2.67 and the newest wind 466.9 km/s', () => {
    const measured = { time: '2026-10-15T12:00:00.000Z', kp: 2.67 };
    expect(readKp(real('swpc-kp-2026-10-15.json'), NOW)).toEqual({
      measured,
      forecast: [],
    });
    const report = readKp(real('swpc-kp-forecast-2026-10-15.json'), NOW);
    expect([report.measured, report.forecast.length]).toEqual([measured, 20]);
    expect(readSolarWind(real('swpc-rtsw-wind-head.json')).at(-1)).toEqual({
      time: '2026-10-15T17:51:00.000Z',
      speedKmS: 466.9,
    });
  });

  test('the earlier forecast layout', () => {
    const { measured, forecast } = readKp(
      real('swpc-kp-forecast-old-layout.json'),
      NOW,
    );
    expect(measured?.time).toMatch(/^2022-08-03/);
    expect(forecast.at(-1)).toEqual({
      time: '2022-08-06T00:00:00.000Z',
      kp: 0.67,
    });
  });

  test('both lists of people', () => {
    expect(craftsIn(real('open-notify-astros.json'))).toEqual([
      ['ISS', 9],
      ['Tiangong', 3],
    ]);
    expect(craftsIn(real('people-in-space-2026-04.json'))).toEqual([
      ['ISS', 7],
      ['Tiangong', 3],
    ]);
  });

  test.each([
    ['ll2-2.2.0-upcoming-list.json', 'launches'],
    ['ll2-2.3.0-upcoming-trimmed.json', 'launches'],
    ['swpc-kp-2026-10-15.json', 'kp'],
    ['swpc-kp-forecast-old-layout.json', 'kp'],
    ['swpc-rtsw-wind-head.json', 'wind'],
    ['open-notify-astros.json', 'crew'],
    ['people-in-space-2026-04.json', 'crew'],
    ['celestrak-403-not-updated.txt', 'orbits'],
    ['celestrak-six-digit.json', 'orbits'],
  ])('%s is refused by the readers of other feeds', (file, kind) => {
    for (const [name, { read }] of Object.entries(READERS))
      if (name !== kind) expect(() => read(real(file))).toThrow(/^The reply/);
  });
});
