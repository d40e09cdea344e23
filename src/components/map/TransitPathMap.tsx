import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { toIso } from '@/astro/time';
import { groundPath, nearestCentreLine } from '@/astro/transit/centre-line';
import type { LatLon, Observer, OrbitElement, SkyBody } from '@/astro/types';
import { formatBearing } from '@/helpers/figures';
import { useFormat } from '@/hooks/useFormat';

import { Notice } from '../Notice';
import { OfflineMap } from './OfflineMap';
import { pathTimesMs, transitFocus, transitShapes } from './transit-shapes';
import { TransitPathLegend } from './TransitPathLegend';
import type { MapMarker, MapShape } from './types';

interface TransitPathMapProps {
  element: OrbitElement;
  body: SkyBody;
  /** The middle of the event for `observer`. */
  timeMs: number;
  /** Frames the map. */
  observer: Observer;
  /** Where the user will stand. The line is drawn for its elevation. */
  spot: Observer;
  onSpotChange(place: LatLon): void;
  /** How far to either side the line may really lie. */
  uncertaintyKm: number;
}

const MAP_HEIGHT = 340;
const ON_THE_LINE_KM = 0.05;

export const TransitPathMap = ({
  element,
  body,
  timeMs,
  observer,
  spot,
  onSpotChange,
  uncertaintyKm,
}: TransitPathMapProps) => {
  const format = useFormat();
  const length = (km: number): string =>
    format.distance(Math.max(km, 0.1), km < 10 ? 1 : 0);
  const event = useMemo(
    () => ({ element, body, time: toIso(timeMs) }),
    [element, body, timeMs],
  );
  const fromHome = useMemo(
    () => nearestCentreLine({ ...event, observer }),
    [event, observer],
  );
  const fromSpot = useMemo(
    () => nearestCentreLine({ ...event, observer: spot }),
    [event, spot],
  );

  // The band varies a little with the spot, which must not move the map under a finger.
  const [framedKm] = useState(uncertaintyKm);

  const { elevationM } = spot;
  const pathShapes = useMemo(() => {
    if (!fromHome) return [];
    const query = { ...event, observer: { ...observer, elevationM } };
    return transitShapes(
      groundPath(query, pathTimesMs(fromHome)),
      uncertaintyKm,
    );
  }, [event, observer, elevationM, fromHome, uncertaintyKm]);

  const markers: MapMarker[] = [{ at: observer, kind: 'home' }];
  const shapes: MapShape[] = [...pathShapes];
  let course = 'out of reach';
  if (fromSpot) {
    const isOnLine = fromSpot.distanceKm < ON_THE_LINE_KM;
    course = isOnLine
      ? 'On the line'
      : `${length(fromSpot.distanceKm)} · ${formatBearing(fromSpot.bearingDeg)}`;
    markers.push({ at: fromSpot, kind: 'target', label: course });
    shapes.push({ points: [spot, fromSpot], color: 'ink' });
  }

  return (
    <View testID="transit-map" className="gap-3">
      <OfflineMap
        label={`Map of the transit's path. From your spot to the centre line: ${course}`}
        height={MAP_HEIGHT}
        focus={transitFocus(observer, fromHome, framedKm)}
        markers={markers}
        shapes={shapes}
        spot={spot}
        onSpotChange={onSpotChange}
      />
      {fromHome ? (
        <TransitPathLegend
          width={length((fromSpot ?? fromHome).widthKm)}
          uncertainty={length(uncertaintyKm)}
        />
      ) : (
        <Notice
          tone="muted"
          icon="information-outline"
          text="The satellite's shadow misses the Earth on this pass, so there is no centre line to travel to."
        />
      )}
    </View>
  );
};
