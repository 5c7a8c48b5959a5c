import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PagedQuery } from '@/api/use-paged-query';
import { useColors } from '@/theme/use-colors';

import { QueryContent } from './query-content';
import { ScrollContent, useRefreshControl } from './scroll-content';

interface ListProps<Item> {
  renderItem(item: Item): ReactElement;
  /** An `EmptyState`. */
  empty: ReactElement;
  /** Scrolls with the items. */
  header?: ReactElement;
}

interface CardListProps<Item> extends ListProps<Item> {
  items: Item[];
  onRefresh?(): Promise<unknown>;
  onEndReached?(): void;
  isLoadingMore?: boolean;
}

function ItemSeparator(): ReactNode {
  return <View className="h-3" />;
}

export function CardList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  ...props
}: CardListProps<Item>): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(props.onRefresh);
  if (items.length === 0) {
    return (
      <ScrollContent onRefresh={props.onRefresh}>
        {header}
        {props.empty}
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={header && <View className="pb-3">{header}</View>}
      ListFooterComponent={
        props.isLoadingMore ? <ActivityIndicator className="pt-4" color={colors.muted} /> : null
      }
      contentContainerStyle={{ padding: 16, paddingBottom: 16 + insets.bottom }}
      // By default the list would scroll to keep the old first item in place when one is added or sorted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      onEndReached={props.onEndReached}
    />
  );
}

/** A `CardList` that loads its pages and renders the query's states. */
export function PagedList<Item extends { id: string }>({
  query,
  ...props
}: ListProps<Item> & { query: PagedQuery<Item> }): ReactNode {
  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }
  return (
    <QueryContent query={query} header={props.header}>
      {(items) => (
        <CardList
          items={items}
          onRefresh={query.refetch}
          onEndReached={loadNextPage}
          isLoadingMore={query.isFetchingNextPage}
          {...props}
        />
      )}
    </QueryContent>
  );
}
