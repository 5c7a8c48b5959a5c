import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { isRetryable } from '@/api/api-error';
import { useIsOnline } from '@/api/use-is-online';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { AlternativeCard } from '@/features/offers/alternative-card';
import type { PartialOrder } from '@/features/orders/cached-order';
import { getPassenger } from '@/features/orders/describe-order';
import { useQuoteAlternative } from '@/features/orders/queries';
import { createSearchAction } from '@/features/orders/search-routes';
import { useTranslation } from '@/locales/use-translation';

/** The alternative attached to `order`'s rejection. Opens its checkout at the current price. */
export function SuggestedAlternative({ order }: { order: PartialOrder }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const quote = useQuoteAlternative(order.id);
  if (!order.suggested_alternative) return null;

  function openCheckout(): void {
    quote.mutate(undefined, {
      onSuccess: ({ offer_id }) =>
        navigation.navigate('Checkout', {
          booking: { travellers: [getPassenger(order)] },
          items: [{ offer_id }],
        }),
    });
  }

  return (
    <AlternativeCard
      title={t('alternatives.suggestedBy', { name: order.approval?.decider?.name ?? '' })}
      alternative={order.suggested_alternative}
    >
      <ErrorBanner error={quote.error} onRetry={isOnline ? openCheckout : undefined} />
      {quote.isError && !isRetryable(quote.error) ? (
        <Button
          size="small"
          title={t('orders.detail.searchAgain')}
          onPress={() => navigation.dispatch(createSearchAction(order))}
        />
      ) : (
        <Button
          size="small"
          title={t('alternatives.open')}
          isLoading={quote.isPending}
          isDisabled={!isOnline}
          onPress={openCheckout}
        />
      )}
    </AlternativeCard>
  );
}
