import { MINUTE_MS } from '@/astro/constants';
import { nearestLinePoint, SAME_PLACE_KM } from '@/astro/disc/corridor';
import { courseBetween } from '@/astro/geodesy';
import type { Observer } from '@/astro/types';
import { compassPoint } from '@/helpers/figures';
import {
  CERTAINTY_NAMES,
  checkAgainAdvice,
  safetyWarning,
} from '@/helpers/shot-text';
import { honestDistance } from '@/helpers/transit-figures';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import type { OpenShot } from '@/hooks/useShot';
import { useSettingsStore } from '@/stores/settings.store';

import { Notice } from '../Notice';

interface ShotNoticesProps {
  open: OpenShot;
  onSpotChange(spot: Observer): void;
}

/** The first is always there, so that the map below does not jump while the spot is dragged. */
export const ShotNotices = ({
  open: { shot, home },
  onSpotChange,
}: ShotNoticesProps) => {
  const format = useFormat();
  const units = useSettingsStore((settings) => settings.units);
  const advice = checkAgainAdvice(shot, format, useNow(MINUTE_MS));
  const warning = safetyWarning(shot);
  const nearest = shot.crosses ? null : nearestLinePoint(shot);
  const trip = courseBetween(home, shot.spot);
  const isAway = trip.distanceKm > SAME_PLACE_KM;
  const way = ({ distanceKm, bearingDeg }: typeof trip): string =>
    `${honestDistance(distanceKm, shot.uncertainty.groundKm, units)} ${compassPoint(bearingDeg, 8)}`;
  return (
    <>
      {nearest ? (
        <Notice
          tone="accent"
          icon="target"
          title={`Transit ${way(nearest)}`}
          text="Stand on the centre line"
          onPress={() =>
            onSpotChange({
              lat: nearest.lat,
              lon: nearest.lon,
              elevationM: shot.spot.elevationM,
            })
          }
        />
      ) : (
        <Notice
          tone="accent"
          icon="map-marker-outline"
          title={
            isAway ? `${way(trip)} of your location` : 'Seen from your location'
          }
          text={
            isAway
              ? 'All shown is for that spot'
              : shot.crosses
                ? 'No need to travel'
                : 'No centre line to travel to'
          }
        />
      )}
      {advice && (
        <Notice
          icon="calendar-refresh-outline"
          title={
            shot.uncertainty.grade === 'rough'
              ? CERTAINTY_NAMES.rough
              : 'The path may still shift'
          }
          text={advice}
        />
      )}
      {warning && (
        <Notice
          icon="sun-wireless-outline"
          title="Solar filter needed"
          text={warning}
        />
      )}
    </>
  );
};
