import { router } from 'expo-router';
import { memo, useMemo } from 'react';
import { Pressable, View } from 'react-native';

import { toMs } from '@/astro/time';
import { transitId } from '@/astro/transit/id';
import { kindOf, timeOf } from '@/astro/transit/shortlist';
import { apparentSizeArcsec, spanOf } from '@/astro/transit/span';
import type { TransitEvent } from '@/astro/transit/types';
import type { Observer, Satellite } from '@/astro/types';
import { compassPoint, formatDegrees, formatNumber } from '@/helpers/figures';
import {
  honestNumber,
  plusMinusDistance,
  plusMinusTime,
  transitClock,
} from '@/helpers/transit-figures';
import { BODY_NAMES, caution, eventLabel } from '@/helpers/transit-text';
import { useFormat } from '@/hooks/useFormat';
import { useSettingsStore } from '@/stores/settings.store';

import { Figure } from '../Figure';
import { MiniDisc } from '../transit-detail/MiniDisc';
import { Txt } from '../Txt';

interface TransitRowProps {
  event: TransitEvent;
  satellite: Satellite;
  observer: Observer;
  nowMs: number;
}

const Row = ({ event, satellite, observer, nowMs }: TransitRowProps) => {
  const format = useFormat();
  const units = useSettingsStore((settings) => settings.units);
  const { travel, uncertainty } = event;
  const ms = toMs(timeOf(event));
  const spot = useMemo(
    () =>
      travel
        ? { lat: travel.lat, lon: travel.lon, elevationM: observer.elevationM }
        : observer,
    [travel, observer],
  );
  const { durationS, elDeg } = travel ?? event;
  const span = spanOf(satellite);
  const sizeArcsec = apparentSizeArcsec(span.metres, event.rangeKm);
  const warning = caution(uncertainty, satellite.element.epoch, nowMs, format);

  return (
    <Pressable
      role="button"
      testID="transit-row"
      onPress={() =>
        router.push(`/transit/${transitId(event)}${travel ? '?spot=line' : ''}`)
      }
      className="mb-2 gap-2 rounded-xl border border-line/50 bg-card px-4 py-3 active:opacity-70"
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Txt
            variant="heading"
            tone={kindOf(event) === 'transit' ? 'accent' : 'ink'}
          >
            {eventLabel(event, units)}
          </Txt>
          <Txt>
            {transitClock(ms, uncertainty.timeS, format)}{' '}
            <Txt variant="label">{plusMinusTime(uncertainty.timeS)}</Txt>
          </Txt>
          <Txt variant="label">
            {satellite.name} · {BODY_NAMES[event.body]} {formatDegrees(elDeg)}{' '}
            up, {compassPoint(event.azDeg, 8)}
          </Txt>
        </View>
        <MiniDisc
          element={satellite.element}
          observer={spot}
          body={event.body}
          ms={ms}
          size={64}
        />
      </View>
      <View className="flex-row flex-wrap gap-1">
        <Figure
          stacked
          className="min-w-[72px] grow"
          label={travel ? 'From here' : 'Separation'}
          value={`${honestNumber(event.separationArcmin, uncertainty.discArcmin)}′`}
        />
        <Figure
          stacked
          className="min-w-[58px] grow"
          label="Duration"
          value={
            durationS > 0
              ? `${formatNumber(durationS, durationS >= 10 ? 0 : uncertainty.grade === 'firm' ? 2 : 1)} s`
              : '—'
          }
        />
        <Figure
          stacked
          className="min-w-10 grow"
          label="Size"
          value={`${span.estimated ? '≈' : ''}${formatNumber(sizeArcsec, sizeArcsec < 3 ? 1 : 0)}″`}
        />
        <Figure
          stacked
          className="min-w-[72px] grow"
          label="Path"
          value={plusMinusDistance(uncertainty.groundKm, units)}
        />
      </View>
      {warning && (
        <Txt
          variant="label"
          tone={uncertainty.grade === 'rough' ? 'warning' : 'muted'}
        >
          {warning}
        </Txt>
      )}
    </Pressable>
  );
};

export const TransitRow = memo(Row);
