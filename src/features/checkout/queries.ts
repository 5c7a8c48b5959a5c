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
import type { BookingCheckout, BookingConflict, BookingDetail, BookingForm } from '@/api/schema';
import { useCreateOnce } from '@/components/form/use-create-once';
import { ORDER_MUTATION_META, ORDER_POLL_INTERVAL_MS } from '@/features/orders/queries';
import type { MainParamList } from '@/navigation/routes';
import { useProfile } from '@/session/profile-context';

import { getSelection } from './checkout-terms';

type CheckoutParams = MainParamList['Checkout'];

const getCheckoutKey = (params: CheckoutParams): QueryKey => ['checkout', params];
const getBookingKey = (bookingId: string): QueryKey => ['orders', 'booking', bookingId];

function fetchBooking(bookingId: string): Promise<BookingDetail> {
  return api.get('/bookings/{booking_id}', { path: { booking_id: bookingId } });
}

/** `params` names what the user chose. After a re-quote, the data has the ids of the fresh offers. */
export function useCheckout(params: CheckoutParams): UseQueryResult<BookingCheckout> {
  return useQuery({
    queryKey: getCheckoutKey(params),
    queryFn({ client, queryKey }) {
      const current = client.getQueryData<BookingCheckout>(queryKey);
      const items = current?.items.map(getSelection) ?? params.items;
      const traveller_ids = params.booking.travellers?.map(({ id }) => id);
      return api.post('/bookings/preview', { body: { items, traveller_ids } });
    },
    // Refetches on return from a screen that edits the traveller's details or trips.
    subscribed: useIsFocused(),
  });
}

/** An `offer_expired` error replaces the data of `useCheckout` with the fresh quote. */
export function useCreateBooking(
  params: CheckoutParams,
): UseMutationResult<BookingDetail, Error, BookingForm> {
  const queryClient = useQueryClient();
  const queryKey = getCheckoutKey(params);
  return useMutation({
    mutationFn: useCreateOnce({
      create: (body: BookingForm, header) => api.post('/bookings', { header, body }),
      fetch: fetchBooking,
    }),
    onSuccess(booking) {
      queryClient.setQueryData(getBookingKey(booking.id), booking);
      // The orders have reduced the budget behind the cached verdicts. The next search refetches them.
      void queryClient.invalidateQueries({ queryKey: ['offers'], refetchType: 'none' });
    },
    async onError(error) {
      const freshCheckout = getErrorBody<BookingConflict>(error, 'offer_expired')?.checkout;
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

/** Polls while another employee's order is processing, because only they receive its stream messages. */
export function useBookingDetail(bookingId: string): UseQueryResult<BookingDetail> {
  const userId = useProfile().id;
  return useQuery({
    queryKey: getBookingKey(bookingId),
    queryFn: () => fetchBooking(bookingId),
    refetchInterval: ({ state }) =>
      state.data?.orders.some(({ status, traveller }) => status === 'processing' && traveller.id !== userId)
        ? ORDER_POLL_INTERVAL_MS
        : false,
  });
}
