// What each layer of the base map takes from Natural Earth at each level.
import path from 'node:path';

import type { Feature, Position } from 'geojson';
import { read } from 'shapefile';

import type { MapLayer } from '@/formats/map-tile';

import { condaSource } from './sources';

/** Countries so large that people find their way by state. */
const DIVIDED = ['ARG', 'AUS', 'BRA', 'CAN', 'CHN', 'IND', 'MEX', 'RUS', 'USA'];

export const readShapes = async (name: string): Promise<Feature[]> => {
  const folder = path.join(
    condaSource('cartopy_offlinedata=0.25.0'),
    'share/cartopy/shapefiles/natural_earth',
  );
  const { features } = await read(path.join(folder, `${name}.shp`));
  return features.filter((feature) => feature.geometry);
};

const having = (features: Feature[], key: string, pattern: RegExp) =>
  features.filter(({ properties }) => pattern.test(properties![key]));

const lacking = (features: Feature[], key: string, pattern: RegExp) =>
  features.filter(({ properties }) => !pattern.test(properties![key]));

const upToRank = (features: Feature[], rank: number) =>
  features.filter(({ properties }) => properties!.scalerank <= rank);

export const ringsOf = ({ geometry }: Feature): Position[][] => {
  if (geometry.type === 'Polygon') return geometry.coordinates;
  return geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [];
};

/** The edges that two states of a country share, each once. */
const innerBorders = (states: Feature[]): Feature => {
  const seen = new Set<string>();
  const lines: Position[][] = [];
  for (const ring of states.flatMap(ringsOf)) {
    ring.slice(1).forEach((to, index) => {
      const from = ring[index]!;
      seen.add(`${from} ${to}`);
      if (!seen.has(`${to} ${from}`)) return;
      if (lines.at(-1)?.at(-1) === from) lines.at(-1)!.push(to);
      else lines.push([from, to]);
    });
  }
  return {
    type: 'Feature',
    properties: {},
    geometry: { type: 'MultiLineString', coordinates: lines },
  };
};

export const readLayers = async (): Promise<
  (level: number) => Record<MapLayer, Feature[]>
> => {
  const land = await readShapes('physical/ne_10m_land');
  const coasts = await readShapes('physical/ne_10m_coastline');
  const lakes = await readShapes('physical/ne_10m_lakes');
  const rivers = await readShapes('physical/ne_10m_rivers_lake_centerlines');
  const urban = await readShapes('cultural/ne_10m_urban_areas');
  const borders = await readShapes(
    'cultural/ne_10m_admin_0_boundary_lines_land',
  );
  const states = await readShapes(
    'cultural/ne_10m_admin_1_states_provinces_lakes',
  );
  const regions = DIVIDED.map((country) =>
    innerBorders(having(states, 'adm0_a3', new RegExp(country))),
  );
  const worldRoads = await readShapes('cultural/ne_10m_roads');
  // North America has a denser set of its own.
  const allRoads = lacking(
    [
      ...worldRoads.filter(
        ({ properties }) => !/CAN|MEX|USA/.test(properties!.sov_a3),
      ),
      ...(await readShapes('cultural/ne_10m_roads_north_america')),
    ],
    'type',
    /Ferry|Track|Trail|Winter/,
  );
  const HIGHWAY = /Major|Beltway|Freeway|Tollway/;

  return (level) => {
    // A null island marks 0°, 0° in the source.
    const isReal = (features: Feature[]) =>
      lacking(features, 'featurecla', /Null/);
    const roads = level < 5 ? [] : upToRank(allRoads, level < 7 ? 7 : 12);
    return {
      land: isReal(land),
      coasts: isReal(coasts),
      lakes: upToRank(lakes, 2 * level),
      rivers: level < 3 ? [] : upToRank(rivers, 2 * level - 2),
      urban: level < 5 ? [] : urban,
      borders,
      regions: level < 3 ? [] : regions,
      roads: lacking(roads, 'type', HIGHWAY),
      highways: having(roads, 'type', HIGHWAY),
    };
  };
};
