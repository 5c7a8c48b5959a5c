import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ApprovalProgress, TripChangeView, TripDetail } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { Banner, ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { ApprovalBanner } from '@/features/requests/approval-banner';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

import { findOutdatedReturn } from './itinerary-days';
import { useWithdrawTripChange } from './queries';
import { TripChangeCard } from './trip-change-card';

interface TripChangeStatusProps {
  trip: TripDetail;
  change: TripChangeView;
  approval: ApprovalProgress;
}

/** Heads an approved trip whose latest request is a change. */
export function TripChangeStatus({ trip, change, approval }: TripChangeStatusProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const withdrawChange = useWithdrawTripChange(trip.id);
  const outdatedReturn = findOutdatedReturn(trip, useProfile().id);
  const name = approval.decider?.name ?? '';
  switch (approval.status) {
    case 'pending':
      return (
        <>
          <ApprovalBanner approval={approval} />
          <TripChangeCard change={change}>
            <Text className="text-caption text-muted">{t('trips.change.stillApproved')}</Text>
            <ErrorBanner error={withdrawChange.error} onRetry={withdrawChange.mutate} />
            {trip.can_change && (
              <Button
                variant="outline"
                size="small"
                title={t('trips.change.withdraw')}
                isLoading={withdrawChange.isPending}
                isDisabled={!isOnline}
                onPress={withdrawChange.mutate}
              />
            )}
          </TripChangeCard>
        </>
      );
    case 'approved':
      return (
        <>
          <Banner tone="success" title={t('trips.change.approved', { name })} message={approval.comment} />
          {outdatedReturn && (
            <Banner
              tone="warning"
              message={t('trips.change.outdatedReturn')}
              action={{
                title: t('trips.change.openReturn'),
                onPress: () => navigation.navigate('OrderDetail', { orderId: outdatedReturn.id }),
              }}
            />
          )}
        </>
      );
    case 'rejected':
      return (
        <Banner tone="warning" title={t('trips.change.rejected', { name })} message={approval.comment} />
      );
    default:
      return null;
  }
}
