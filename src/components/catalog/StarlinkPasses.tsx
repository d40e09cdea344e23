import { router } from 'expo-router';
import { useMemo } from 'react';

import { restOfNight } from '@/actions/tonight';
import { brightestPossible } from '@/astro/brightness-bound';
import { MINUTE_MS } from '@/astro/constants';
import { listPasses } from '@/astro/pass-list';
import { toIso } from '@/astro/time';
import { findTrains } from '@/astro/trains';
import type { Observer } from '@/astro/types';
import { formatCount, formatDegrees, formatMagnitude } from '@/helpers/figures';
import { useJob } from '@/hooks/useJob';
import { useNight } from '@/hooks/useNight';
import { useNow } from '@/hooks/useNow';
import { useSiteFormat } from '@/hooks/useSiteFormat';
import { useVisibilityLimits } from '@/hooks/useVisibilityLimits';
import { useCatalogStore } from '@/stores/catalog.store';

import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { Notice } from '../Notice';
import { PassList } from '../pass/PassList';
import { ProgressBar } from '../ProgressBar';
import { Txt } from '../Txt';

interface StarlinkPassesProps {
  observer: Observer;
  /** True when the observer is not the user's own location. */
  isElsewhere: boolean;
}

export const StarlinkPasses = ({
  observer,
  isElsewhere,
}: StarlinkPassesProps) => {
  const site = isElsewhere ? observer : undefined;
  const format = useSiteFormat(site);
  const night = useNight(observer);
  const nowMs = useNow(MINUTE_MS);
  const limits = useVisibilityLimits();
  const satellites = useCatalogStore((catalog) => catalog.satellites);
  const starlinks = useMemo(
    () => satellites.filter(({ category }) => category === 'starlink'),
    [satellites],
  );
  const trains = useMemo(
    () => findTrains(starlinks, night.startMs),
    [starlinks, night],
  );

  const search = useMemo(() => {
    const inTrains = new Set(trains.flatMap(({ members }) => members));
    const candidates = [...new Set([...inTrains, ...starlinks])].filter(
      ({ element, intrinsicMag }) =>
        intrinsicMag === undefined ||
        brightestPossible(element, intrinsicMag, night.endMs) <=
          limits.maxMagnitude,
    );
    return {
      satellites: candidates.map(({ element, intrinsicMag }) => ({
        element,
        intrinsicMag,
      })),
      priorityCount: candidates.filter((satellite) => inTrains.has(satellite))
        .length,
      observer,
      span: restOfNight(night),
      limits,
    };
  }, [starlinks, trains, observer, night, limits]);
  const { items, progress, done, error } = useJob('visiblePasses', search);

  const sections = useMemo(() => {
    const nowIso = toIso(nowMs);
    const entries = listPasses(
      items.filter((pass) => pass.visiblePart!.end.time > nowIso),
      trains,
    );
    return [
      { title: 'Trains', entries: entries.filter(({ train }) => train) },
      {
        title: 'Single satellites',
        entries: entries.filter(({ train }) => !train),
      },
    ].filter((section) => section.entries.length > 0);
  }, [items, nowMs, trains]);

  return (
    <>
      <Txt variant="label">
        {formatCount(starlinks.length, 'Starlink')}, night of{' '}
        {format.day(night.startMs)}, {format.zone(night.startMs)}
      </Txt>
      {!done && (
        <ProgressBar label="Searching for passes" progress={progress} />
      )}
      {error ? <Notice tone="danger" text={error} /> : null}
      {sections.map(({ title, entries }) => (
        <Card key={title} title={title}>
          <PassList entries={entries} nowMs={nowMs} site={site} />
        </Card>
      ))}
      {done && !error && sections.length === 0 && (
        <EmptyState
          icon="satellite-variant"
          title="No visible Starlink passes tonight"
          text={`None gets above ${formatDegrees(limits.minElevationDeg)} and brighter than magnitude ${formatMagnitude(limits.maxMagnitude)} in a dark sky. Most Starlinks are magnitude 4 to 7.`}
          action={{
            label: 'Change the limits',
            onPress: () => router.push('/settings'),
          }}
        />
      )}
    </>
  );
};
