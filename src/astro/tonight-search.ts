import { brightestPossible } from './brightness-bound';
import type { PassSearch } from './pass-search';
import type { Span } from './time';
import type { Observer, Satellite } from './types';
import type { VisibilityLimits } from './visibility';

/** Stations and favourites are searched first, and listed apart. */
export const isFeatured = (
  { category, noradId }: Satellite,
  favoriteIds: ReadonlySet<number>,
): boolean => category === 'station' || favoriteIds.has(noradId);

/** The search behind Tonight. It leaves out every object that could not be listed. */
export const tonightSearch = (
  catalog: Satellite[],
  favoriteIds: ReadonlySet<number>,
  observer: Observer,
  span: Span,
  limits: VisibilityLimits,
): PassSearch => {
  const candidates = catalog.filter(
    ({ noradId, category, element, intrinsicMag }) =>
      intrinsicMag === undefined
        ? category === 'bright' || favoriteIds.has(noradId)
        : brightestPossible(element, intrinsicMag, span.endMs) <=
          limits.maxMagnitude,
  );
  const featured = candidates.filter((each) => isFeatured(each, favoriteIds));
  const others = candidates.filter((each) => !isFeatured(each, favoriteIds));
  return {
    satellites: [...featured, ...others].map(({ element, intrinsicMag }) => ({
      element,
      intrinsicMag,
    })),
    priorityCount: featured.length,
    observer,
    span,
    limits,
  };
};
