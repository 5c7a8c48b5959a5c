import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import type { TransferView } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Text } from '@/components/text';
import { ConnectionNotice } from '@/features/offers/connection-notice';
import { useTranslation } from '@/locales/use-translation';

import { OfferSummary } from './offer-summary';

/** Both legs, with the connection between them. */
export function TransferSummary({ transfer }: { transfer: TransferView }): ReactNode {
  const { t, localize } = useTranslation();
  return (
    <>
      {transfer.legs.map(({ id, offer, verdict }, index) => (
        <Fragment key={id}>
          {index > 0 && (
            <View className="gap-2">
              <Text className="font-semibold text-row">
                {t('checkout.transfer.connection', { city: localize(transfer.transfer_city.name) })}
              </Text>
              <ConnectionNotice transfer={transfer} />
            </View>
          )}
          <OfferSummary offer={offer} verdict={verdict} />
        </Fragment>
      ))}
      <Banner
        tone="muted"
        title={transfer.in_policy ? undefined : t('checkout.transfer.oneApproval')}
        message={t('checkout.transfer.separateTickets')}
      />
    </>
  );
}
