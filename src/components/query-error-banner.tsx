import { createContext, type PropsWithChildren, type ReactNode, use, useEffect, useState } from 'react';
import { View } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import { isRetryable } from '@/api/api-error';
import { useIsOnline } from '@/api/use-is-online';
import { useTranslation } from '@/locales/use-translation';

import { ErrorBanner } from './banner';
import { Text } from './text';

interface Failure {
  /** Increases in the order of rendering, so the lowest belongs to the topmost banner. */
  index: number;
  message: string;
  refetch(): unknown;
}

const createFailureStore = (): StoreApi<Failure[]> => createStore<Failure[]>(() => []);
const FailureStoreContext = createContext(createFailureStore());
let bannerCount = 0;

/** Encloses the `QueryErrorBanner`s that the user sees together: those of a screen or of a sheet. */
export function QueryErrorScope({ children }: PropsWithChildren): ReactNode {
  const [store] = useState(createFailureStore);
  return <FailureStoreContext value={store}>{children}</FailureStoreContext>;
}

interface QueryErrorBannerProps {
  query: { data: unknown; error: unknown; refetch(): unknown };
  className?: string;
}

/** Shows why `query` failed. Queries of one scope that fail with one message share a banner and its Retry. */
export function QueryErrorBanner({ query, className }: QueryErrorBannerProps): ReactNode {
  const { data, error, refetch } = query;
  const { t, getErrorMessage } = useTranslation();
  const message = useIsOnline() && error ? getErrorMessage(error) : undefined;
  const [index] = useState(() => bannerCount++);
  const store = use(FailureStoreContext);
  const failures = useStore(store).filter((failure) => failure.message === message);
  useEffect(() => {
    if (!message) return;
    store.setState((others) => [...others, { index, message, refetch }], true);
    return () => store.setState((all) => all.filter((failure) => failure.index !== index), true);
  }, [store, index, message, refetch]);

  if (!message) return null;
  if (failures.some((failure) => failure.index < index)) {
    // A refusal is about this query's own record.
    const summary = isRetryable(error) ? t('common.errors.title') : message;
    return data === undefined && <Text className="text-muted">{summary}</Text>;
  }
  return (
    <View className={className}>
      <ErrorBanner error={error} onRetry={() => failures.forEach((failure) => failure.refetch())} />
    </View>
  );
}
