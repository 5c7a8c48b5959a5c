import { useIsFocused } from '@react-navigation/native';
import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getErrorBody, isRetryable } from '@/api/api-error';
import { api } from '@/api/client';
import type { Checkout, OrderConflict, OrderDetail, OrderForm } from '@/api/schema';
import { useIdempotencyHeader } from '@/api/use-idempotency-header';
import { cacheOrder, ORDER_MUTATION_META } from '@/features/orders/queries';

const getCheckoutKey = (offerId: string): QueryKey => ['checkout', offerId];

/** `offerId` is the offer that the user chose. After a re-quote, the data has the id of the fresh offer. */
export function useCheckout(offerId: string): UseQueryResult<Checkout> {
  return useQuery({
    queryKey: getCheckoutKey(offerId),
    queryFn({ client, queryKey }) {
      const currentOfferId = client.getQueryData<Checkout>(queryKey)?.id ?? offerId;
      return api.get('/offers/{offer_id}', { path: { offer_id: currentOfferId } });
    },
    // Refetches on return from a screen that edits the traveller's details or trips.
    subscribed: useIsFocused(),
  });
}

/** An `offer_expired` error replaces the data of `useCheckout` with the fresh quote. */
export function useCreateOrder(offerId: string): UseMutationResult<OrderDetail, Error, OrderForm> {
  const queryClient = useQueryClient();
  const header = useIdempotencyHeader();
  const queryKey = getCheckoutKey(offerId);
  return useMutation({
    mutationFn: (body) => api.post('/orders', { header, body }),
    onSuccess: (order) => cacheOrder(queryClient, order),
    async onError(error) {
      const freshCheckout = getErrorBody<OrderConflict>(error, 'offer_expired')?.checkout;
      if (freshCheckout) {
        await queryClient.cancelQueries({ queryKey });
        queryClient.setQueryData(queryKey, freshCheckout);
      } else if (!isRetryable(error)) {
        // A refusal can mean that the verdict, the blocker or the points balance has changed.
        await queryClient.invalidateQueries({ queryKey });
      }
    },
    meta: ORDER_MUTATION_META,
  });
}
