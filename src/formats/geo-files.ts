// GPX 1.1 and KML 2.2, for navigation apps and Google Earth.
import XmlBuilder from 'fast-xml-builder';

import type { LatLon, Observer } from '@/astro/types';

/** Places and lines to hand to another app. */
export interface GeoPlan {
  name: string;
  description: string;
  places: { name: string; at: Observer }[];
  lines: { name: string; points: LatLon[] }[];
}

/** No escape can put these into XML 1.0. */
const FORBIDDEN_IN_XML = /[\0-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;

const toXml = (root: object): string =>
  new XmlBuilder({ ignoreAttributes: false, format: true })
    .build({ '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' }, ...root })
    .replace(FORBIDDEN_IN_XML, '');

/** To about a metre. */
const degrees = (value: number): string => value.toFixed(5);

/** Apps would join the two sides of the antimeridian with a line around the world. */
const splitAtAntimeridian = (points: LatLon[]): LatLon[][] => {
  const parts: LatLon[][] = [];
  points.forEach((point, index) => {
    const before = points[index - 1];
    if (before && Math.abs(point.lon - before.lon) < 180)
      parts[parts.length - 1]!.push(point);
    else parts.push([point]);
  });
  return parts.filter((part) => part.length > 1);
};

const gpxPoint = ({ lat, lon }: LatLon): object => ({
  '@_lat': degrees(lat),
  // The schema does not allow 180 itself.
  '@_lon': degrees(Math.min(lon, 179.99999)),
});

export const writeGpx = (plan: GeoPlan): string =>
  toXml({
    gpx: {
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      '@_version': '1.1',
      '@_creator': 'Satellite Pass Tracker',
      metadata: { name: plan.name, desc: plan.description },
      wpt: plan.places.map(({ name, at }) => ({
        ...gpxPoint(at),
        ele: at.elevationM.toFixed(0),
        name,
      })),
      trk: plan.lines.map(({ name, points }) => ({
        name,
        trkseg: splitAtAntimeridian(points).map((part) => ({
          trkpt: part.map(gpxPoint),
        })),
      })),
    },
  });

const kmlPoint = ({ lat, lon }: LatLon): string =>
  `${degrees(lon)},${degrees(lat)}`;

/** Readers of KML take a description as HTML. */
const asHtml = (text: string): string =>
  text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('\n', '<br>');

export const writeKml = (plan: GeoPlan): string =>
  toXml({
    kml: {
      '@_xmlns': 'http://www.opengis.net/kml/2.2',
      Document: {
        name: plan.name,
        description: asHtml(plan.description),
        Placemark: [
          ...plan.places.map(({ name, at }) => ({
            name,
            Point: { coordinates: kmlPoint(at) },
          })),
          ...plan.lines.map(({ name, points }) => ({
            name,
            MultiGeometry: {
              LineString: splitAtAntimeridian(points).map((part) => ({
                tessellate: 1,
                coordinates: part.map(kmlPoint).join(' '),
              })),
            },
          })),
        ],
      },
    },
  });
