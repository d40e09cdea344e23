import { freshCloudPicture } from '@/actions/clouds';
import { MINUTE_MS } from '@/astro/constants';
import { useNow } from '@/hooks/useNow';
import { useCloudsStore } from '@/stores/clouds.store';

/** The cloud feed's picture while it is fresh, otherwise null. */
export const useRealClouds = () => {
  const nowMs = useNow(10 * MINUTE_MS);
  return useCloudsStore((clouds) => freshCloudPicture(clouds, nowMs));
};
