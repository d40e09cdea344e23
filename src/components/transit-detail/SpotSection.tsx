import { useState } from 'react';
import { View } from 'react-native';

import { spotOnLine } from '@/astro/disc/corridor';
import { toMs } from '@/astro/time';
import type { Observer } from '@/astro/types';
import { formatCoordinates, METRES_PER_FOOT } from '@/helpers/figures';
import { describeOutcome } from '@/helpers/shot-text';
import { transitClock } from '@/helpers/transit-figures';
import { BODY_NAMES } from '@/helpers/transit-text';
import { useFormat } from '@/hooks/useFormat';
import type { OpenShot } from '@/hooks/useShot';
import { useSettingsStore } from '@/stores/settings.store';

import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { CoordinatesForm } from '../location/CoordinatesForm';
import { TransitPathMap } from '../map/TransitPathMap';
import { NumberField } from '../NumberField';
import { Sheet } from '../Sheet';
import { Txt } from '../Txt';
import { MiniDisc } from './MiniDisc';

const ELEVATION_UNITS = {
  metric: { name: 'm', metres: 1, min: -500, max: 9000 },
  imperial: { name: 'ft', metres: METRES_PER_FOOT, min: -1640, max: 29_500 },
};

interface SpotSectionProps {
  open: OpenShot;
  onSpotChange(spot: Observer): void;
}

/** The map, with a thumbnail of the disc that stays in view while the spot is dragged. */
export const SpotSection = ({
  open: { shot, home, anchorTime },
  onSpotChange,
}: SpotSectionProps) => {
  const format = useFormat();
  const unit = ELEVATION_UNITS[useSettingsStore((settings) => settings.units)];
  const [isTyping, setIsTyping] = useState(false);
  const { spot, body, ms, uncertainty } = shot;
  const { element } = shot.satellite;
  const onLine = spotOnLine(shot);
  const isHome =
    spot.lat === home.lat &&
    spot.lon === home.lon &&
    spot.elevationM === home.elevationM;

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Txt variant="heading" role="heading" aria-level={2}>
            Where to stand
          </Txt>
          <Txt variant="label" tone="ink" numberOfLines={1}>
            {describeOutcome(shot)}
          </Txt>
          <Txt variant="label" numberOfLines={1}>
            {transitClock(ms, uncertainty.timeS, format)}
          </Txt>
        </View>
        <MiniDisc observer={spot} size={64} {...{ element, body, ms }} />
      </View>
      <TransitPathMap
        {...{ element, body, spot }}
        timeMs={toMs(anchorTime)}
        observer={home}
        // Rounded, so that a drag does not redraw the band.
        uncertaintyKm={Number(uncertainty.groundKm.toPrecision(2))}
        onSpotChange={({ lat, lon }) =>
          onSpotChange({ lat, lon, elevationM: spot.elevationM })
        }
      />

      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Centre line"
          name="Move to the centre line"
          icon="target"
          className="grow"
          disabled={!onLine}
          onPress={() => onLine && onSpotChange(onLine)}
        />
        <Button
          label="My location"
          name="Move to my location"
          icon="home-outline"
          className="grow"
          disabled={isHome}
          onPress={() => onSpotChange(home)}
        />
      </View>
      <View className="flex-row items-center">
        <View className="flex-1">
          <Txt variant="label">Your spot</Txt>
          <Txt variant="value" selectable testID="spot-coordinates">
            {formatCoordinates(spot, 4)}
          </Txt>
        </View>
        <IconButton
          icon="pencil-outline"
          label="Type the spot’s coordinates"
          onPress={() => setIsTyping(true)}
        />
      </View>
      <NumberField
        label={`Elevation of the spot, ${unit.name}`}
        hint={`The map has no heights. On higher ground the line lies further towards the ${BODY_NAMES[body]}.`}
        value={Math.round(spot.elevationM / unit.metres)}
        min={unit.min}
        max={unit.max}
        onChange={(value) =>
          onSpotChange({ ...spot, elevationM: value * unit.metres })
        }
      />
      {isTyping && (
        <Sheet title="Your spot" onClose={() => setIsTyping(false)}>
          <CoordinatesForm
            initial={spot}
            submitLabel="Stand here"
            onSubmit={(typed) => {
              onSpotChange(typed);
              setIsTyping(false);
            }}
          />
        </Sheet>
      )}
    </Card>
  );
};
