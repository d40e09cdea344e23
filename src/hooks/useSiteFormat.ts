import { useMemo } from 'react';

import { timeZoneFor } from '@/actions/format';
import type { LatLon } from '@/astro/types';
import type { TimeFormat } from '@/helpers/times';
import { timeFormat } from '@/helpers/times';

import { useFormat } from './useFormat';

/** Times in a site's own zone, or without a site in the user's. */
export const useSiteFormat = (site?: LatLon): TimeFormat => {
  const own = useFormat();
  return useMemo(
    () => (site ? timeFormat(timeZoneFor({ ...site, source: 'manual' })) : own),
    [site, own],
  );
};
