import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { createCollection } from '@/actions/library';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { CollectionCard } from '@/components/library/CollectionCard';
import { CollectionNameForm } from '@/components/library/CollectionNameForm';
import { FavoriteButton } from '@/components/library/FavoriteButton';
import { LibraryRow } from '@/components/library/LibraryRow';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { SavedTransits } from '@/components/transit-detail/SavedTransits';
import { useLibraryStore } from '@/stores/library.store';

const PROMPT = 'Star a satellite to keep it here';

const openCatalog = (): void => router.push('/catalog');

export const Library = () => {
  const favorites = useLibraryStore((library) => library.favorites);
  const collections = useLibraryStore((library) => library.collections);
  const [isCreating, setIsCreating] = useState(false);

  return (
    <Screen
      isTab
      title="Library"
      actions={
        <IconButton
          icon="magnify"
          label="Search the Catalog"
          onPress={openCatalog}
        />
      }
    >
      <Card title="Favorites" testID="favorites">
        {favorites.length === 0 ? (
          <EmptyState
            icon="star-outline"
            title={PROMPT}
            action={{ label: 'Open the Catalog', onPress: openCatalog }}
          />
        ) : (
          <View>
            {favorites.map(({ noradId }) => (
              <LibraryRow
                key={noradId}
                noradId={noradId}
                renderTrailing={(name) => (
                  <FavoriteButton compact satellite={{ noradId, name }} />
                )}
              />
            ))}
          </View>
        )}
      </Card>
      {collections.length === 0 && (
        <Card title="Collections">
          <EmptyState
            icon="playlist-star"
            title={PROMPT}
            text="A collection is a list of your own, such as the stations or targets for a trip."
          />
        </Card>
      )}
      {collections.map((collection) => (
        <CollectionCard key={collection.id} collection={collection} />
      ))}
      <Button
        icon="plus"
        label="New collection"
        onPress={() => setIsCreating(true)}
      />
      <SavedTransits />
      {isCreating && (
        <Sheet title="New collection" onClose={() => setIsCreating(false)}>
          <CollectionNameForm
            autoFocus
            onSubmit={(name) => {
              createCollection(name);
              setIsCreating(false);
            }}
          />
        </Sheet>
      )}
    </Screen>
  );
};
