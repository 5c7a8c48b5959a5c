import type { ReactElement, ReactNode } from 'react';

import { CardList } from '@/components/card-list';
import { ScrollReset } from '@/components/scroll-reset';

import { SearchNotices, type SearchNoticesProps } from './search-notices';

export interface OfferListProps<Item> extends SearchNoticesProps {
  items: Item[];
  renderItem(item: Item): ReactElement;
  /** An `EmptyState`. */
  empty: ReactElement;
  /** The query, sort and filters that produced `items`. A change scrolls the list to its top. */
  criteria: unknown[];
}

/** The results of a search, below its notices. */
export function OfferList<Item extends { id: string }>({
  items,
  renderItem,
  empty,
  criteria,
  ...noticesProps
}: OfferListProps<Item>): ReactNode {
  const header = (
    <>
      <ScrollReset resetKey={JSON.stringify(criteria)} />
      <SearchNotices {...noticesProps} />
    </>
  );
  return (
    <CardList
      items={items}
      renderItem={renderItem}
      header={header}
      empty={empty}
      onRefresh={noticesProps.onRefetch}
    />
  );
}
