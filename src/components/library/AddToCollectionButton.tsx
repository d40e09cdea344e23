import { useState } from 'react';

import {
  addToCollection,
  createCollection,
  removeFromCollection,
} from '@/actions/library';
import type { Satellite } from '@/astro/types';
import { useLibraryStore } from '@/stores/library.store';

import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Toggle } from '../Toggle';
import { Txt } from '../Txt';
import { CollectionNameForm } from './CollectionNameForm';

interface AddToCollectionButtonProps {
  satellite: Satellite;
  className?: string;
}

export const AddToCollectionButton = ({
  satellite,
  className,
}: AddToCollectionButtonProps) => {
  const [isOpen, setIsOpen] = useState(false);
  const collections = useLibraryStore((library) => library.collections);
  return (
    <>
      <Button
        icon="playlist-plus"
        label="Add to Collection"
        className={className}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={`Collections with ${satellite.name}`}
          onClose={() => setIsOpen(false)}
        >
          {collections.map(({ id, name, noradIds }) => (
            <Toggle
              key={id}
              label={name}
              value={noradIds.includes(satellite.noradId)}
              onChange={(isIn) =>
                isIn
                  ? addToCollection(id, satellite)
                  : removeFromCollection(id, satellite.noradId)
              }
            />
          ))}
          <Txt variant="label">Start a new collection with it:</Txt>
          <CollectionNameForm
            onSubmit={(name) => createCollection(name, satellite)}
          />
        </Sheet>
      )}
    </>
  );
};
