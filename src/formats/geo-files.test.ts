import fc from 'fast-check';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

import type { GeoPlan } from './geo-files';
import { writeGpx, writeKml } from './geo-files';

const PLAN: GeoPlan = {
  name: 'ISS across the Sun',
  description: 'First line\n<b>R&D</b>',
  places: [{ name: 'Spot', at: { lat: -16.5, lon: 179.9, elevationM: 12.4 } }],
  lines: [
    {
      name: 'Centre line',
      points: [179.8, 179.999999, -179.9, -179.8].map((lon) => ({
        lat: -16.6,
        lon,
      })),
    },
  ],
};

const read = (xml: string) => {
  expect(XMLValidator.validate(xml)).toBe(true);
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
    trimValues: false,
  }).parse(xml);
};

test('GPX holds the place, and the line split at the antimeridian', () => {
  const { gpx } = read(writeGpx(PLAN));
  expect(gpx.wpt).toMatchObject({
    lat: '-16.50000',
    lon: '179.90000',
    ele: '12',
    name: 'Spot',
  });
  expect(
    gpx.trk.trkseg.map(({ trkpt }) => trkpt.map(({ lon }) => lon)),
  ).toEqual([
    ['179.80000', '179.99999'],
    ['-179.90000', '-179.80000'],
  ]);
});

test('KML puts longitude first, and keeps the description as text', () => {
  const { Document } = read(writeKml(PLAN)).kml;
  expect(Document.Placemark[0].Point.coordinates).toBe('179.90000,-16.50000');
  expect(Document.Placemark[1].MultiGeometry.LineString).toHaveLength(2);
  expect(Document.description).toBe('First line<br>&lt;b>R&amp;D&lt;/b>');
});

test('any name comes back as it went in, less control characters', () => {
  const pieces = fc.constantFrom(
    '<',
    '>',
    '&',
    '"',
    "'",
    ']]>',
    '&amp;',
    '</name>',
    'é',
    '天',
    '\0',
    'A',
  );
  fc.assert(
    fc.property(fc.string({ unit: pieces }), (name) => {
      const kept = name.replaceAll('\0', '');
      expect(read(writeGpx({ ...PLAN, name })).gpx.metadata.name).toBe(kept);
      expect(read(writeKml({ ...PLAN, name })).kml.Document.name).toBe(kept);
    }),
  );
});
