import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import type { TransferView } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Icon } from '@/components/icon';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';

import { OfferSummary } from './offer-summary';

function Connection({ transfer }: { transfer: TransferView }): ReactNode {
  const { t, localize, formatDuration } = useTranslation();
  const [first, second] = transfer.legs.map((leg) => leg.offer.details);
  if (first?.type !== 'train' || second?.type !== 'train') return null;
  return (
    <View className="-my-1 flex-row gap-3 px-4">
      <View className="w-11 items-center">
        <Icon name="transfer-within-a-station" size={24} color="primary" />
      </View>
      <View className="flex-1 gap-1">
        <Text className="font-semibold text-row">
          {t('checkout.transfer.connection', {
            city: localize(transfer.transfer_city.name),
          })}
        </Text>
        <Text className="text-caption text-muted">
          {t(transfer.is_same_station ? 'checkout.transfer.sameStation' : 'checkout.transfer.otherStation', {
            duration: formatDuration(transfer.connection_minutes),
            arrival: localize(first.arrival.station.name),
            departure: localize(second.departure.station.name),
          })}
        </Text>
        {(transfer.is_short_connection || transfer.is_overnight) && (
          <View className="flex-row flex-wrap gap-1.5">
            {transfer.is_short_connection && (
              <Pill tone="warning" icon="directions-run" label={t('checkout.transfer.short')} />
            )}
            {transfer.is_overnight && (
              <Pill tone="warning" icon="bedtime" label={t('checkout.transfer.overnight')} />
            )}
          </View>
        )}
      </View>
    </View>
  );
}

/** Both legs, with the connection between them. */
export function TransferSummary({ transfer }: { transfer: TransferView }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {transfer.legs.map(({ id, offer, verdict }, index) => (
        <Fragment key={id}>
          {index > 0 && <Connection transfer={transfer} />}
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
