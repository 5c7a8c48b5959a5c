import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isUnavailable } from '@/api/api-error';
import { useIsOnline } from '@/api/use-is-online';

import { QueryErrorBanner } from './query-error-banner';
import { ScrollContent } from './scroll-content';
import { ErrorState, LoadingState, OfflineState } from './states';

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'fetchStatus'> & { refetch(): Promise<unknown> };
  children(data: Data): ReactNode;
  /** Stays above the offline and error states. With data, `children` renders it. */
  header?: ReactNode;
  /** For data beside which a failed refetch would mislead, or whose content shows an error of its own. */
  hidesRefetchError?: boolean;
}

/** Renders a query's loading, offline and error states. A failed refetch keeps the data, unless it is gone. */
export function QueryContent<Data>({
  query,
  children,
  header,
  hidesRefetchError,
}: QueryContentProps<Data>): ReactNode {
  const isOnline = useIsOnline();
  const error = isOnline && query.fetchStatus === 'idle' ? query.error : null;
  if (isUnavailable(query.error)) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (query.data === undefined) {
    // No header while loading: it would remount with the data, and close a sheet that it had opened.
    if (isOnline && !error) return <LoadingState />;
    const state = error ? <ErrorState error={error} onRetry={query.refetch} /> : <OfflineState />;
    if (!header) return state;
    return (
      <ScrollContent>
        {header}
        <View className="-m-4 grow">{state}</View>
      </ScrollContent>
    );
  }
  return (
    <>
      {!hidesRefetchError && (
        <QueryErrorBanner className="px-4 pt-4" query={{ data: query.data, error, refetch: query.refetch }} />
      )}
      {children(query.data)}
    </>
  );
}
