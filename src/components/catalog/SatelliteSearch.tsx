import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';

import type { Category, Satellite } from '@/astro/types';
import { groupByCategory, searchCatalog } from '@/helpers/catalog-search';
import { CATEGORY_NAMES } from '@/helpers/categories';
import { formatNumber } from '@/helpers/figures';
import { useCatalogStore } from '@/stores/catalog.store';

import { Choice } from '../Choice';
import { EmptyState } from '../EmptyState';
import { Field } from '../Field';
import { SatelliteRow } from './SatelliteRow';

interface SatelliteSearchProps {
  /** Above the list until the user searches or filters. */
  header?: ReactElement;
  renderTrailing?(satellite: Satellite): ReactNode;
  onPick?(satellite: Satellite): void;
}

const LIST_PADDING = { paddingHorizontal: 16, paddingBottom: 16 };
const STAY_AT_TOP = { disabled: true };

/** The search field, the category filter and the list. */
export const SatelliteSearch = ({
  header,
  renderTrailing,
  onPick,
}: SatelliteSearchProps) => {
  const satellites = useCatalogStore((catalog) => catalog.satellites);
  const [typed, setTyped] = useState('');
  const [category, setCategory] = useState<Category | null>(null);
  const query = useDeferredValue(typed.trim());

  const groups = useMemo(() => groupByCategory(satellites), [satellites]);
  const everything = useMemo(
    () => ([] as Satellite[]).concat(...groups.values()),
    [groups],
  );
  const found = useMemo(
    () =>
      searchCatalog(
        category ? (groups.get(category) ?? []) : everything,
        query,
      ),
    [groups, everything, category, query],
  );
  const options = [
    { value: null, label: `All ${formatNumber(satellites.length)}` },
    ...Array.from(groups, ([value, members]) => ({
      value,
      label: `${CATEGORY_NAMES[value]} ${formatNumber(members.length)}`,
    })),
  ];

  const list = useMemo(
    () => (
      <FlashList
        data={found}
        keyExtractor={({ noradId }) => String(noradId)}
        renderItem={({ item }) => (
          <SatelliteRow
            satellite={item}
            trailing={renderTrailing?.(item)}
            onPick={onPick}
          />
        )}
        ListHeaderComponent={query || category ? null : header}
        ListEmptyComponent={
          <EmptyState
            icon="magnify-close"
            title={`Nothing matches "${query}"`}
            text={
              category
                ? 'Try All, or another spelling.'
                : 'Try another spelling or the catalogue number. Settings → Data sources adds more objects.'
            }
          />
        }
        contentContainerStyle={LIST_PADDING}
        maintainVisibleContentPosition={STAY_AT_TOP}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // A new search starts at the top.
        key={`${category} ${query}`}
      />
    ),
    [found, query, category, header, renderTrailing, onPick],
  );

  return (
    <>
      <View className="gap-1 px-4 pb-1">
        <Field
          label="Search"
          hideLabel
          placeholder="Name or catalogue number"
          returnKeyType="search"
          clearButtonMode="while-editing"
          value={typed}
          onChangeText={setTyped}
        />
        <Choice
          scrolls
          label="Category"
          options={options}
          value={category}
          onChange={setCategory}
        />
      </View>
      <View className="flex-1">{list}</View>
    </>
  );
};
