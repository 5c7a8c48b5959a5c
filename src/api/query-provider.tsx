import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '@/device/device';
import { useLanguageStore } from '@/session/language';
import { createPersistOptions } from '@/session/offline-cache';
import { type Session, useSessionStore } from '@/session/session';

import { hasServerMessage } from './api-error';
import { createQueryClient } from './query-client';

/** iOS is `inactive` behind a permission prompt or Control Centre, which must not restart every query. */
function updateFocus(state: typeof AppState.currentState): void {
  focusManager.setFocused(state !== 'background');
}

/** As a child of the provider, it unmounts after the persister unsubscribes, so the cleared cache is not saved. */
function ClearCacheOnUnmount(): null {
  const queryClient = useQueryClient();
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return null;
}

/** Holds one session's server data. Give it a `key` that changes with `session`. */
export function QueryProvider({
  session,
  children,
}: PropsWithChildren<{ session: Session | null }>): ReactNode {
  const device = useDevice();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(
      session?.email,
      () => session !== null && useSessionStore.getState().session === session,
    ),
  );

  useEffect(
    () => onlineManager.setEventListener((setOnline) => device.subscribeToNetwork(setOnline)),
    [device],
  );
  useEffect(
    () =>
      useLanguageStore.subscribe((state, previousState) => {
        if (state.language === previousState.language) return;
        // The server writes an error's message in the request's language.
        void queryClient.invalidateQueries({ predicate: (query) => hasServerMessage(query.state.error) });
      }),
    [queryClient],
  );
  useEffect(() => {
    // `focusManager` outlives the tree, which Android can unmount in the background and mount in the foreground.
    updateFocus(AppState.currentState);
    const subscription = AppState.addEventListener('change', updateFocus);
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
      <ClearCacheOnUnmount />
    </PersistQueryClientProvider>
  );
}
