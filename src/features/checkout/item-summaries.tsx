import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import type { BookingCheckout, Checkout, TransferView } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Text } from '@/components/text';
import { ConnectionNotice } from '@/features/offers/connection-notice';
import { getFirst } from '@/lib/lists';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { listItemOrders } from './checkout-terms';
import { OfferSummary } from './offer-summary';

function ConnectionHeading({ transfer }: { transfer: TransferView }): ReactNode {
  const { t, localize } = useTranslation();
  return (
    <View className="gap-2">
      <Text className="font-semibold text-row">
        {t('checkout.transfer.connection', { city: localize(transfer.transfer_city.name) })}
      </Text>
      <ConnectionNotice transfer={transfer} />
    </View>
  );
}

/** `order` is the share of the room's first guest. */
function SharedRoomBanner({ order }: { order: Checkout }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="primary"
      icon="group"
      title={t('checkout.sharedRoom.title', {
        first: order.traveller.name,
        second: order.roommate_name ?? '',
      })}
      message={t('checkout.sharedRoom.message', {
        limit: formatMoney(2 * (order.verdict.limit.max_unit_price_fen ?? 0)),
      })}
    />
  );
}

/** Each item, with the verdict of a traveller for whom it is out of policy if there is one. */
export function ItemSummaries({ checkout }: { checkout: BookingCheckout }): ReactNode {
  const { t } = useTranslation();
  const { items } = checkout;
  const hasApproval = checkout.orders.some((order) => order.needs_approval);
  return (
    <>
      {items.map(({ offer, transfer }, index) => {
        const orders = listItemOrders(checkout, index);
        const { verdict } = orders.find((order) => !order.verdict.in_policy) ?? getFirst(orders);
        const firstGuestOrders = orders.filter(
          (order, guestIndex) => order.roommate_name && guestIndex % 2 === 0,
        );
        return (
          <Fragment key={index}>
            {transfer && <ConnectionHeading transfer={transfer} />}
            <OfferSummary offer={offer} verdict={verdict} />
            {firstGuestOrders.map((order) => (
              <SharedRoomBanner key={order.traveller.id} order={order} />
            ))}
          </Fragment>
        );
      })}
      {items.length > 1 && (
        <Banner
          tone="muted"
          title={hasApproval ? t('checkout.items.oneApproval') : undefined}
          message={t('checkout.items.separateOrders')}
        />
      )}
    </>
  );
}
