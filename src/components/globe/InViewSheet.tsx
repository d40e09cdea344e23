import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { selectOnGlobe } from '@/actions/globe';
import type { Satellite } from '@/astro/types';
import { formatCount } from '@/helpers/figures';

import { openSatellite, SatelliteRow } from '../catalog/SatelliteRow';
import { EmptyState } from '../EmptyState';
import { Sheet } from '../Sheet';
import { Txt } from '../Txt';
import type { Engine } from './engine';

const rowsOf = ({ scene }: Engine) =>
  [
    ...scene
      .inView('sunlit')
      .map(({ satellite }) => ({ satellite, state: 'Sunlit' })),
    ...scene
      .inView('shadowed')
      .map(({ satellite }) => ({ satellite, state: 'In shadow' })),
  ].sort(
    ({ satellite: a }, { satellite: b }) =>
      Number(b.notable) - Number(a.notable) || (a.name < b.name ? -1 : 1),
  );

interface InViewSheetProps {
  engine: Engine;
  onClose(): void;
}

/** The dots in view as a list, as they were when it opened. */
export const InViewSheet = ({ engine, onClose }: InViewSheetProps) => {
  const [rows] = useState(() => rowsOf(engine));
  const pick = (satellite: Satellite): void => {
    onClose();
    selectOnGlobe(satellite.noradId);
    openSatellite(satellite);
  };
  return (
    <Sheet
      title={`${formatCount(rows.length, 'satellite')} in view`}
      scrolls={false}
      onClose={onClose}
    >
      <FlashList
        data={rows}
        keyExtractor={({ satellite }) => String(satellite.noradId)}
        contentContainerStyle={{ paddingHorizontal: 16 }}
        renderItem={({ item: { satellite, state } }) => (
          <SatelliteRow
            satellite={satellite}
            trailing={<Txt variant="label">{state}</Txt>}
            onPick={pick}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="satellite-variant"
            title="Nothing in view"
            text="Zoom out, or turn a category on under Style and layers."
          />
        }
      />
    </Sheet>
  );
};
