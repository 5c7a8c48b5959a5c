import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import type { TripDetail, TripView } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { showToast } from '@/components/toast';
import { useUpcomingOrders } from '@/features/orders/use-order-list';
import { ApprovalBanner, DraftBanner } from '@/features/requests/approval-banner';
import { RequestEditBar } from '@/features/requests/request-edit-bar';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';
import { useProfile } from '@/session/profile-context';

import { CancelTripSheet } from './cancel-trip-sheet';
import { CompanionOrders } from './companion-orders';
import { Itinerary } from './itinerary';
import { groupOrdersByDay, listStays } from './itinerary-days';
import { findCachedTrip, useSaveTrip, useTrip } from './queries';
import { BookTripBar, CalendarButton, TripActions } from './trip-actions';
import { TripChangeStatus } from './trip-change-status';
import { getSavedTripValues } from './trip-form-values';
import { TripShortcuts } from './trip-shortcuts';
import { TripSummary } from './trip-summary';

/** The requester's actions on a draft or rejected trip. */
function TripEditBar({ trip }: { trip: TripDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveTrip = useSaveTrip(trip.id);

  function submitDraft(): void {
    saveTrip.mutate(
      { ...getSavedTripValues(trip), budget_fen: trip.budget_fen, is_draft: false },
      { onSuccess: () => showToast(t('approvals.request.submitted')) },
    );
  }

  return (
    <RequestEditBar
      isDraft={trip.status === 'draft'}
      mutation={saveTrip}
      onEdit={() => navigation.navigate('TripForm', { tripId: trip.id })}
      onSubmit={submitDraft}
    />
  );
}

function TripStatusBanner({ trip }: { trip: TripDetail }): ReactNode {
  const { t } = useTranslation();
  if (trip.status === 'cancelled')
    return <Banner tone="muted" icon="block" title={t('trips.detail.cancelled')} />;
  if (trip.status === 'draft') return <DraftBanner approval={trip.approval} />;
  if (trip.approval && trip.change)
    return <TripChangeStatus trip={trip} change={trip.change} approval={trip.approval} />;
  return trip.approval && <ApprovalBanner approval={trip.approval} />;
}

function TripContent({ trip, onRefresh }: { trip: TripDetail; onRefresh(): Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const isOnline = useIsOnline();
  const [isCancelling, setIsCancelling] = useState(false);
  const isApproved = trip.status === 'approved';
  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <TripStatusBanner trip={trip} />
        <TripSummary trip={trip} />
        <TripActions trip={trip} />
        {(isApproved || trip.orders.length > 0) && (
          <Itinerary trip={trip} days={trip.days} stays={listStays(trip, profile.id)} />
        )}
        {isApproved && trip.travellers.some(({ id }) => id === profile.id) && <TripShortcuts trip={trip} />}
        {isApproved && <CompanionOrders trip={trip} />}
        {isApproved && <CalendarButton tripId={trip.id} />}
        {trip.can_cancel && (
          <Button
            variant="destructiveOutline"
            title={t('trips.cancellation.action')}
            isDisabled={!isOnline}
            onPress={() => setIsCancelling(true)}
          />
        )}
      </ScrollContent>
      {trip.can_edit && <TripEditBar trip={trip} />}
      {trip.gaps.length > 1 && <BookTripBar trip={trip} />}
      {isCancelling && <CancelTripSheet trip={trip} onClose={() => setIsCancelling(false)} />}
    </>
  );
}

/** Offline without the trip's detail: its entry in a cached list, and its upcoming orders. */
function CachedTripContent({ trip }: { trip: TripView }): ReactNode {
  const { t } = useTranslation();
  const orders = useUpcomingOrders().data?.filter((order) => order.trip_id === trip.id) ?? [];
  return (
    <ScrollContent>
      <TripSummary trip={trip} />
      {orders.length > 0 && <Itinerary trip={trip} days={groupOrdersByDay(orders)} />}
      <Banner tone="muted" icon="cloud-off" message={t('trips.detail.ordersOffline')} />
    </ScrollContent>
  );
}

export function TripDetailScreen({ route }: ScreenProps<'TripDetail'>): ReactNode {
  const { t } = useTranslation();
  const { tripId } = route.params;
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const query = useTrip(tripId);
  const listEntry = isOnline || query.data ? undefined : findCachedTrip(queryClient, tripId);
  return (
    <Screen
      header={<Header title={t('trips.detail.title')} />}
      cachedAt={listEntry?.updatedAt ?? query.dataUpdatedAt}
    >
      {listEntry ? (
        <CachedTripContent trip={listEntry.trip} />
      ) : (
        <QueryContent query={query}>
          {(trip) => <TripContent trip={trip} onRefresh={query.refetch} />}
        </QueryContent>
      )}
    </Screen>
  );
}
