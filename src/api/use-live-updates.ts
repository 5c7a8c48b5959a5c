import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { openEventStream } from './event-stream';
import { invalidateResources, RESOURCES_BY_TOPIC } from './query-client';
import { useIsOnline } from './use-is-online';

/** Refetches what the server reports as changed, while the app is online and in the foreground. */
export function useLiveUpdates(): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (!isOnline || !isInForeground) return;
    return openEventStream({
      onConnect: () => {
        // Offers have their own expiry, and a new search would reorder the list that the user is reading.
        const resources = Object.values(RESOURCES_BY_TOPIC).flat();
        invalidateResources(
          queryClient,
          resources.filter((resource) => resource !== 'offers'),
        );
      },
      onTopics: (topics) =>
        invalidateResources(
          queryClient,
          topics.flatMap((topic) => RESOURCES_BY_TOPIC[topic]),
        ),
      // The refetch gets a 401 too, which ends the session.
      onUnauthorized: () => invalidateResources(queryClient, ['account']),
    });
  }, [queryClient, isOnline, isInForeground]);
}
