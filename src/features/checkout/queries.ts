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
import type { OrderConflict, OrderDetail, TransferConflict } from '@/api/schema';
import { useCreateOnce } from '@/components/form/use-create-once';
import { useOtherTraveller } from '@/features/offers/booking';
import { cacheOrder, ORDER_MUTATION_META } from '@/features/orders/queries';

import type { AnyCheckout, CheckoutBody, CheckoutParams } from './checkout-terms';

const getCheckoutKey = (params: CheckoutParams): QueryKey => ['checkout', params];

function fetchCheckout(
  params: CheckoutParams,
  currentId: string | undefined,
  employeeId: string | undefined,
): Promise<AnyCheckout> {
  if ('transferId' in params) {
    return api.get('/offers/transfers/{transfer_id}', {
      path: { transfer_id: currentId ?? params.transferId },
      query: { employee_id: employeeId },
    });
  }
  return api.get('/offers/{offer_id}', {
    path: { offer_id: currentId ?? params.offerId },
    query: { pays_excess: params.paysExcess, employee_id: employeeId },
  });
}

/** `params` names what the user chose. After a re-quote, the data has the id of the fresh offer or transfer. */
export function useCheckout(params: CheckoutParams): UseQueryResult<AnyCheckout> {
  const employeeId = useOtherTraveller()?.id;
  return useQuery({
    queryKey: getCheckoutKey(params),
    queryFn: ({ client, queryKey }) =>
      fetchCheckout(params, client.getQueryData<AnyCheckout>(queryKey)?.id, employeeId),
    // Refetches on return from a screen that edits the traveller's details or trips.
    subscribed: useIsFocused(),
  });
}

/** An `offer_expired` error replaces the data of `useCheckout` with the fresh quote. */
export function useCreateOrder(params: CheckoutParams): UseMutationResult<OrderDetail, Error, CheckoutBody> {
  const queryClient = useQueryClient();
  const employeeId = useOtherTraveller()?.id;
  const queryKey = getCheckoutKey(params);
  const createOrder = useCreateOnce({
    create: (body: CheckoutBody, header) =>
      'transfer_id' in body
        ? api.post('/orders/transfers', { header, body: { ...body, employee_id: employeeId } })
        : api.post('/orders', { header, body: { ...body, employee_id: employeeId } }),
    fetch: (orderId) => api.get('/orders/{order_id}', { path: { order_id: orderId } }),
  });
  return useMutation({
    mutationFn: createOrder,
    onSuccess(order) {
      cacheOrder(queryClient, order);
      // The order has reduced the budget behind the cached verdicts. The next search refetches them.
      void queryClient.invalidateQueries({ queryKey: ['offers'], refetchType: 'none' });
    },
    async onError(error) {
      const freshCheckout = getErrorBody<OrderConflict | TransferConflict>(error, 'offer_expired')?.checkout;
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
