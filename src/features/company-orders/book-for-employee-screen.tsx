import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Header } from '@/components/header';
import { ListRow, RowGroup } from '@/components/list-row';
import { QueryErrorBanner } from '@/components/query-error-banner';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { Section } from '@/components/section';
import { TravelTiles } from '@/features/offers/travel-tiles';
import { OrderCard } from '@/features/orders/order-card';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { useEmployeeOrders } from './queries';

const RULES = [
  { key: 'policy', icon: 'policy' },
  { key: 'documents', icon: 'badge' },
  { key: 'points', icon: 'stars' },
  { key: 'notice', icon: 'notifications' },
] as const;

function BookingRules(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('companyOrders.booking.rules')}>
      <RowGroup>
        {RULES.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            tone="muted"
            title={t(`companyOrders.booking.${key}Title`)}
            subtitle={t(`companyOrders.booking.${key}Note`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** Where an arranger or an admin books for an employee, and finds the orders to change. */
export function BookForEmployeeScreen({ route }: ScreenProps<'BookForEmployee'>): ReactNode {
  const { t } = useTranslation();
  const { traveller } = route.params;
  const query = useEmployeeOrders(traveller.id);
  return (
    <Screen isBooking header={<Header title={t('companyOrders.booking.action')} subtitle={traveller.name} />}>
      <ScrollContent onRefresh={query.refetch}>
        <TravelTiles booking={{ travellers: [traveller] }} />
        <QueryErrorBanner query={query} />
        {query.data?.length ? (
          <Section title={t('travellers.arrangers.orders')}>
            {query.data.map((order) => (
              <OrderCard key={order.id} order={order} />
            ))}
            {query.hasNextPage && (
              <Button
                variant="link"
                title={t('travellers.arrangers.moreOrders')}
                onPress={query.fetchNextPage}
              />
            )}
          </Section>
        ) : (
          <BookingRules />
        )}
      </ScrollContent>
    </Screen>
  );
}
