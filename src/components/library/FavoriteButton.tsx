import { toggleFavorite } from '@/actions/library';
import type { Satellite } from '@/astro/types';
import { useLibraryStore } from '@/stores/library.store';

import { Button } from '../Button';
import { IconButton } from '../IconButton';

interface FavoriteButtonProps {
  satellite: Pick<Satellite, 'noradId' | 'name'>;
  /** The star alone, for a row or a header. */
  compact?: boolean;
  className?: string;
}

export const FavoriteButton = ({
  satellite,
  compact,
  className,
}: FavoriteButtonProps) => {
  const isFavorite = useLibraryStore(({ favorites }) =>
    favorites.some(({ noradId }) => noradId === satellite.noradId),
  );
  const icon = isFavorite ? 'star' : 'star-outline';
  const toggle = (): void => toggleFavorite(satellite);
  return compact ? (
    <IconButton
      icon={icon}
      active={isFavorite}
      label={
        isFavorite
          ? `Remove ${satellite.name} from Favorites`
          : `Add ${satellite.name} to Favorites`
      }
      onPress={toggle}
    />
  ) : (
    <Button
      icon={icon}
      label={isFavorite ? 'Favorited' : 'Favorite'}
      className={className}
      onPress={toggle}
    />
  );
};
