import { bodyTeme } from './ephemeris';
import type { LookAngles, Site } from './frames';
import { ecefToGeodetic, lookAngles, temeToEcef } from './frames';
import { apparentMagnitude, isSunlit } from './illumination';
import type { Orbit } from './orbit';
import { orbitOf, stateAt } from './orbit';
import { toMs } from './time';
import type { LatLon, OrbitElement, SkyBody } from './types';
import { norm } from './vector';

export interface Position extends LatLon {
  altitudeKm: number;
  speedKmS: number;
  sunlit: boolean;
}

/** Null once the object has decayed. */
export const positionAt = ({
  element,
  time,
}: {
  element: OrbitElement;
  time: string;
}): Position | null => {
  const ms = toMs(time);
  const state = stateAt(orbitOf(element), ms);
  return (
    state && {
      ...ecefToGeodetic(temeToEcef(state.position, ms)),
      speedKmS: norm(state.velocity),
      sunlit: isSunlit(state.position, bodyTeme.sun(ms)),
    }
  );
};

export interface Sighting extends LookAngles {
  sunlit: boolean;
  /** As if sunlit. Null when the intrinsic magnitude is unknown. */
  magnitude: number | null;
}

/** A satellite as seen from a site. Null once it has decayed. */
export const sightingAt = (
  orbit: Orbit,
  site: Site,
  ms: number,
  intrinsicMag?: number,
): Sighting | null => {
  const state = stateAt(orbit, ms);
  if (!state) return null;
  const satellite = temeToEcef(state.position, ms);
  const sun = temeToEcef(bodyTeme.sun(ms), ms);
  const { azDeg, elDeg, rangeKm } = lookAngles(site, satellite);
  return {
    azDeg,
    elDeg,
    rangeKm,
    sunlit: isSunlit(satellite, sun),
    magnitude:
      intrinsicMag === undefined
        ? null
        : apparentMagnitude(intrinsicMag, satellite, sun, site.ecef),
  };
};

/** The topocentric centre of the Sun or Moon, without refraction. */
export const bodyLookAngles = (
  body: SkyBody,
  site: Site,
  ms: number,
): LookAngles => lookAngles(site, temeToEcef(bodyTeme[body](ms), ms));
