import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

/** `data` holds the items of all pages fetched so far. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | null) => Promise<Page<Item>>,
): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next_cursor,
    select: flattenPages<Item>,
  });
}
