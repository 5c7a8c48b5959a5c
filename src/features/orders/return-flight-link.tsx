import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { OrderView } from '@/api/schema';
import { ListRow, RowGroup } from '@/components/list-row';
import { useProfile } from '@/features/auth/profile-context';
import { useTranslation } from '@/locales/use-translation';

import { ACTIVE_STATUSES } from './order-status';
import { getReturnQuery } from './search-routes';

/** Renders nothing unless `order` is the user's own flight, booked or still open. */
export function ReturnFlightLink({ order }: { order: OrderView }): ReactNode {
  const { t, localize } = useTranslation();
  const navigation = useNavigation();
  const isOwnOrder = useProfile().id === order.traveller.id;
  const { details } = order.offer;
  const isActive = ACTIVE_STATUSES.includes(order.status);
  if (details.type !== 'flight' || !isOwnOrder || !isActive) return null;
  return (
    <RowGroup>
      <ListRow
        icon="flight-land"
        title={t('orders.detail.bookReturn')}
        subtitle={`${localize(details.arrival.city.name)} → ${localize(details.departure.city.name)}`}
        onPress={() => navigation.navigate('FlightSearch', { prefill: getReturnQuery(details) })}
      />
    </RowGroup>
  );
}
