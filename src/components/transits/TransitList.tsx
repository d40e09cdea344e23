import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useMemo } from 'react';

import { shortlist, timeOf } from '@/astro/transit/shortlist';
import type { TransitEvent } from '@/astro/transit/types';
import type { Observer } from '@/astro/types';
import { useFormat } from '@/hooks/useFormat';
import { useCatalogStore } from '@/stores/catalog.store';

import { Txt } from '../Txt';
import { TransitRow } from './TransitRow';

const LIST_PADDING = { paddingHorizontal: 16, paddingBottom: 16 };
const STAY_AT_TOP = { disabled: true };

interface TransitListProps {
  events: TransitEvent[];
  observer: Observer;
  nowMs: number;
  header: ReactElement;
  footer: ReactElement | null;
}

/** The best fifty events, under a heading for each day. */
export const TransitList = ({
  events,
  observer,
  nowMs,
  header,
  footer,
}: TransitListProps) => {
  const format = useFormat();
  const byId = useCatalogStore((catalog) => catalog.byId);
  const entries = useMemo(() => {
    const listed = shortlist(events);
    const days = listed.map((event) => format.day(timeOf(event)));
    const today = format.day(nowMs);
    return listed.flatMap((event, index): (string | TransitEvent)[] => {
      const day = days[index]!;
      return day === days[index - 1]
        ? [event]
        : [day === today ? `Today, ${day}` : day, event];
    });
  }, [events, format, nowMs]);

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) =>
        typeof entry === 'string'
          ? entry
          : `${entry.noradId} ${entry.body} ${entry.time}`
      }
      getItemType={(entry) => typeof entry}
      renderItem={({ item }) => {
        if (typeof item === 'string')
          return (
            <Txt
              variant="heading"
              role="heading"
              aria-level={2}
              className="py-2"
            >
              {item}
            </Txt>
          );
        const satellite = byId.get(item.noradId);
        return satellite ? (
          <TransitRow
            event={item}
            satellite={satellite}
            observer={observer}
            nowMs={nowMs}
          />
        ) : null;
      }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={LIST_PADDING}
      maintainVisibleContentPosition={STAY_AT_TOP}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
};
