import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { createQueryClient, invalidateResources } from './query-client';

test("a change during a query's first fetch causes a second fetch", async () => {
  const queryClient = createQueryClient();
  const queryFn = jest.fn().mockResolvedValueOnce('stale').mockResolvedValue('fresh');
  const unsubscribe = new QueryObserver(queryClient, { queryKey: ['home'], queryFn }).subscribe(() => {});

  invalidateResources(queryClient, ['home']);

  await waitFor(() => expect(queryClient.getQueryData(['home'])).toBe('fresh'));
  unsubscribe();
});
