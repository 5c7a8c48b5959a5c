import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/use-is-online';

import { ErrorBanner } from './banner';
import { ErrorState, LoadingState, OfflineState } from './states';

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'fetchStatus'> & { refetch(): Promise<unknown> };
  children(data: Data): ReactNode;
}

/** Renders a query's loading, offline and error states. Data stays on screen when a refetch fails. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  const isOnline = useIsOnline();
  const error = isOnline && query.fetchStatus === 'idle' ? query.error : null;
  if (query.data === undefined) {
    if (!isOnline) return <OfflineState />;
    return error ? <ErrorState error={error} onRetry={query.refetch} /> : <LoadingState />;
  }
  return (
    <>
      {error && (
        <View className="px-4 pt-4">
          <ErrorBanner error={error} onRetry={query.refetch} />
        </View>
      )}
      {children(query.data)}
    </>
  );
}
