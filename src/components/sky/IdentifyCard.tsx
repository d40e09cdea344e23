import { selectionAsync } from 'expo-haptics';
import { useEffect } from 'react';

import { IDENTIFY_DEG, objectsNear } from '@/astro/sky-objects';
import type { SkyScene } from '@/astro/sky-scene';
import { everyObject } from '@/astro/sky-scene';
import type { Vector3 } from '@/astro/vector';
import { describeDirection, describeObject, keyOf } from '@/helpers/sky-words';
import { useNow } from '@/hooks/useNow';

import { Card } from '../Card';
import { openSatellite } from '../catalog/SatelliteRow';
import { ListRow } from '../ListRow';
import { Txt } from '../Txt';

interface IdentifyCardProps {
  scene: SkyScene;
  /** Where the reticle points at this moment. */
  aim(): Vector3 | undefined;
  /** How to move the reticle. */
  hint: string;
  floating?: boolean;
}

const READ_EVERY_MS = 200;

export const IdentifyCard = ({
  scene,
  aim,
  hint,
  floating,
}: IdentifyCardProps) => {
  useNow(READ_EVERY_MS);
  const direction = aim();
  const [nearest, ...others] = direction
    ? objectsNear(everyObject(scene), direction)
    : [];
  // The nearest may be a satellite too faint to see, beside the light that the user means.
  const magnitudeOf = (object = nearest): number =>
    object?.magnitude ?? Infinity;
  const [brighter] = others
    .filter((other) => magnitudeOf(other) < magnitudeOf(nearest))
    .sort((a, b) => magnitudeOf(a) - magnitudeOf(b));

  const lockedOn = nearest && keyOf(nearest);
  useEffect(() => {
    // A device with nothing to tick with refuses.
    if (lockedOn) selectionAsync().catch(() => undefined);
  }, [lockedOn]);

  return (
    <Card
      title="Identify"
      testID="identify"
      floating={floating}
      aside={
        direction && <Txt variant="label">{describeDirection(direction)}</Txt>
      }
    >
      {nearest ? (
        <ListRow
          title={nearest.name}
          subtitle={describeObject(nearest)}
          onPress={
            nearest.kind === 'satellite'
              ? () => openSatellite(nearest.satellite)
              : undefined
          }
        />
      ) : (
        <ListRow title="No tracked object" subtitle={hint} />
      )}
      {brighter && (
        <Txt variant="label">
          Brightest within {IDENTIFY_DEG}°: {brighter.name}
        </Txt>
      )}
    </Card>
  );
};
