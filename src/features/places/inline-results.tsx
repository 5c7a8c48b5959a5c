import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SearchResponse } from '@/api/schema';
import { QueryContent } from '@/components/query-content';
import { getTripPrefill } from '@/features/offers/describe-details';
import { SearchNotices } from '@/features/offers/search-notices';

interface InlineResultsProps<Response> {
  search: UseQueryResult<Response>;
  /** An `EmptyState`. */
  empty: ReactNode;
  children(response: Response): ReactNode;
}

/** The results of a search around a place, below its form in a `ScrollContent`. */
export function InlineResults<Response extends SearchResponse>({
  search,
  empty,
  children,
}: InlineResultsProps<Response>): ReactNode {
  function renderResponse(response: Response): ReactNode {
    const [firstView] = response.offers;
    const tripPrefill = firstView ? getTripPrefill(firstView.offer.details) : {};
    return (
      <View className="grow gap-3 p-4">
        <SearchNotices response={response} tripPrefill={tripPrefill} onRefetch={search.refetch} />
        {firstView ? children(response) : empty}
      </View>
    );
  }

  // The negative margin cancels the gutter, which the states of `QueryContent` add themselves.
  return (
    <View className="-m-4 grow">
      <QueryContent query={search}>{renderResponse}</QueryContent>
    </View>
  );
}
