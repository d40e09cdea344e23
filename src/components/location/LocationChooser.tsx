import { useState } from 'react';

import { locateByGps, setManualLocation } from '@/actions/location';
import { useLocationStore } from '@/stores/location.store';

import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { CoordinatesForm } from './CoordinatesForm';

const GPS_FAILURES = {
  denied:
    'Location access is off for this app. Enter your location by hand, or allow access in the device’s settings.',
  unavailable:
    'No position was found. Check that location is turned on, or enter yours by hand.',
};

interface LocationChooserProps {
  /** Whether the form is open. The chooser asks for it when the GPS fails. */
  isByHand: boolean;
  onByHandChange(isByHand: boolean): void;
  submitLabel: string;
  /** After a typed location is saved. */
  onSubmitted(): void;
}

/** Sets the user's location from the GPS, or from typed coordinates. */
export const LocationChooser = ({
  isByHand,
  onByHandChange,
  submitLabel,
  onSubmitted,
}: LocationChooserProps) => {
  const location = useLocationStore((state) => state.location);
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<string>();

  const locate = async (): Promise<void> => {
    setIsLocating(true);
    const fix = await locateByGps();
    setIsLocating(false);
    setFailure(typeof fix === 'string' ? GPS_FAILURES[fix] : undefined);
    onByHandChange(typeof fix === 'string');
  };

  return (
    <>
      <Button
        kind={isByHand || location ? 'secondary' : 'primary'}
        icon="crosshairs-gps"
        label="Use my location"
        busy={isLocating}
        onPress={() => void locate()}
      />
      {failure && <Notice icon="map-marker-off-outline" text={failure} />}
      {isByHand ? (
        <Card title="Enter by hand">
          <CoordinatesForm
            initial={location}
            submitLabel={submitLabel}
            onSubmit={(observer) => {
              setManualLocation(observer);
              onSubmitted();
            }}
          />
        </Card>
      ) : (
        <Button
          icon="keyboard-outline"
          label="Enter by hand"
          onPress={() => onByHandChange(true)}
        />
      )}
    </>
  );
};
