import type { ReactElement } from 'react';

import type { Satellite } from '@/astro/types';

import { Sheet } from '../Sheet';
import { SatelliteSearch } from './SatelliteSearch';

interface SatellitePickerProps {
  title?: string;
  /** Further choices, above the list. */
  header?: ReactElement;
  onPick(satellite: Satellite): void;
  onClose(): void;
}

/** A sheet that closes once a satellite is picked. */
export const SatellitePicker = ({
  title = 'Choose a satellite',
  header,
  onPick,
  onClose,
}: SatellitePickerProps) => (
  <Sheet title={title} scrolls={false} onClose={onClose}>
    <SatelliteSearch
      header={header}
      onPick={(satellite) => {
        onPick(satellite);
        onClose();
      }}
    />
  </Sheet>
);
