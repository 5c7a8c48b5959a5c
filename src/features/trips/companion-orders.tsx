import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { api } from '@/api/client';
import type { CompanionOrder, TripDetail } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FactRow } from '@/components/detail-row';
import { Pill } from '@/components/pill';
import { QueryErrorBanner } from '@/components/query-error-banner';
import { Section } from '@/components/section';
import { summarizeDetails } from '@/features/offers/describe-details';
import { DetailsHeading } from '@/features/offers/details-card';
import { useTranslation } from '@/locales/use-translation';

function CompanionOrderCard({ order }: { order: CompanionOrder }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const quote = useMutation({
    mutationFn: () => api.post('/orders/{order_id}/same-quote', { path: { order_id: order.id } }),
  });

  function openCheckout(): void {
    quote.mutate(undefined, {
      onSuccess: ({ offer_id }) => navigation.navigate('Checkout', { booking: {}, items: [{ offer_id }] }),
    });
  }

  return (
    <Card>
      <View className="flex-row">
        <Pill tone="primary" icon="person" label={order.traveller.name} />
      </View>
      <DetailsHeading details={order.details} />
      <FactRow facts={summarizeDetails(translator, order.details).facts} />
      <ErrorBanner error={quote.error} onRetry={openCheckout} />
      {order.can_book_same && (
        <Button
          variant="outline"
          size="small"
          title={t('travellers.companions.bookSame')}
          isLoading={quote.isPending}
          isDisabled={!isOnline}
          onPress={openCheckout}
        />
      )}
    </Card>
  );
}

/** What the trip's other travellers have booked. Renders nothing until one of them has. */
export function CompanionOrders({ trip }: { trip: TripDetail }): ReactNode {
  const { t } = useTranslation();
  const query = useQuery({
    enabled: trip.travellers.length > 1,
    queryKey: ['company-orders', 'companions', trip.id],
    queryFn: () => api.get('/trips/{trip_id}/companion-orders', { path: { trip_id: trip.id } }),
  });
  const orders = query.data ?? [];
  if (orders.length === 0) return <QueryErrorBanner query={query} />;
  return (
    <Section title={t('travellers.companions.title')}>
      {orders.map((order) => (
        <CompanionOrderCard key={order.id} order={order} />
      ))}
    </Section>
  );
}
