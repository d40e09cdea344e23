import { useState } from 'react';
import { View } from 'react-native';

import { addToCollection, removeFromCollection } from '@/actions/library';
import type { Collection } from '@/stores/library.store';

import { Card } from '../Card';
import { SatellitePicker } from '../catalog/SatellitePicker';
import { IconButton } from '../IconButton';
import { Txt } from '../Txt';
import { CollectionSheet } from './CollectionSheet';
import { LibraryRow } from './LibraryRow';

interface CollectionCardProps {
  collection: Collection;
}

export const CollectionCard = ({ collection }: CollectionCardProps) => {
  const { id, name, noradIds } = collection;
  const [sheet, setSheet] = useState<'add' | 'edit' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <>
      <Card
        title={name}
        testID={`collection-${name}`}
        aside={
          <View className="-my-2.5 flex-row">
            <IconButton
              icon="plus"
              label={`Add a satellite to ${name}`}
              onPress={() => setSheet('add')}
            />
            <IconButton
              icon="pencil-outline"
              label={`Edit ${name}`}
              onPress={() => setSheet('edit')}
            />
          </View>
        }
      >
        <View>
          {noradIds.length === 0 && (
            <Txt variant="label">Empty. Tap + to add a satellite.</Txt>
          )}
          {noradIds.map((noradId) => (
            <LibraryRow
              key={noradId}
              noradId={noradId}
              renderTrailing={(object) => (
                <IconButton
                  icon="close"
                  label={`Remove ${object} from ${name}`}
                  onPress={() => removeFromCollection(id, noradId)}
                />
              )}
            />
          ))}
        </View>
      </Card>
      {sheet === 'add' && (
        <SatellitePicker
          title={`Add to ${name}`}
          onPick={(satellite) => addToCollection(id, satellite)}
          onClose={close}
        />
      )}
      {sheet === 'edit' && (
        <CollectionSheet collection={collection} onClose={close} />
      )}
    </>
  );
};
