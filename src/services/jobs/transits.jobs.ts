import { searchSpan } from '@/astro/time';
import type { Obstacle } from '@/astro/transit/obstacle';
import { findObstacle } from '@/astro/transit/obstacle';
import type { TransitQuery } from '@/astro/transit/search';
import { findTransits, MAX_TRANSIT_DAYS } from '@/astro/transit/search';
import type { TransitEvent } from '@/astro/transit/types';
import type { OrbitElement, SkyBody } from '@/astro/types';

import type { Job } from './job';

interface TransitsInput extends Omit<
  Required<TransitQuery>,
  'element' | 'body'
> {
  elements: OrbitElement[];
  bodies: SkyBody[];
}

/** The events, a satellite at a time. A single satellite that has none gives its obstacle, if it has one. */
export const transits: Job<TransitsInput, TransitEvent | Obstacle> =
  function* ({ elements, bodies, ...search }) {
    const searches = elements.flatMap((element) =>
      bodies.map((body) => ({ ...search, element, body })),
    );
    let count = 0;
    for (const [index, query] of searches.entries()) {
      const items = findTransits(query);
      count += items.length;
      yield { progress: (index + 1) / searches.length, items };
    }
    if (count > 0 || elements.length !== 1) return;
    const span = searchSpan(search.start, search.days, MAX_TRANSIT_DAYS);
    const obstacle = findObstacle({
      ...search,
      element: elements[0]!,
      bodies,
      span,
    });
    if (obstacle) yield { progress: 1, items: [obstacle] };
  };
