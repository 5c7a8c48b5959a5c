import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { LocatedTraveller, Presence } from '@/api/schema';
import { Card } from '@/components/card';
import { Icon, type IconName } from '@/components/icon';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { summarizeDetails } from '@/features/offers/describe-details';
import { TRAVEL_ICONS } from '@/features/offers/travel-types';
import { CallButton } from '@/features/places/call-button';
import { formatSchedule } from '@/features/trips/itinerary-cards';
import { useTranslation } from '@/locales/use-translation';
import type { Tone } from '@/theme/tones';

const PRESENCE_TONES: Record<Presence, Tone> = {
  staying: 'success',
  arriving: 'primary',
  leaving: 'warning',
  passing: 'muted',
};

function BookingLine({
  icon,
  title,
  caption,
}: {
  icon: IconName;
  title: string;
  caption: string;
}): ReactNode {
  return (
    <View className="flex-row gap-2.5">
      <Icon name={icon} size={18} />
      <View className="flex-1 gap-0.5">
        <Text className="font-medium">{title}</Text>
        <Text className="text-caption text-muted">{caption}</Text>
      </View>
    </View>
  );
}

export function LocatedTravellerCard({ located }: { located: LocatedTraveller }): ReactNode {
  const translator = useTranslation();
  const { t, localize } = translator;
  const { traveller, presence, tickets, hotel, mobile } = located;
  const host = located.host_name;
  const name = host ? t('travellers.guests.of', { guest: traveller.name, host }) : traveller.name;
  const caption = [located.department, located.trip?.purpose].filter(Boolean).join(' · ');
  return (
    <Card>
      <View className="flex-row items-start gap-3">
        <View className="flex-1 gap-0.5">
          <Text className="font-bold text-row">{name}</Text>
          {caption !== '' && <Text className="text-caption text-muted">{caption}</Text>}
        </View>
        <Pill tone={PRESENCE_TONES[presence]} label={t(`locator.presences.${presence}`)} />
      </View>
      {tickets.map((ticket, index) => {
        const { title, subtitle } = summarizeDetails(translator, ticket);
        const schedule = `${formatSchedule(translator, ticket)} · ${subtitle}`;
        return <BookingLine key={index} icon={TRAVEL_ICONS[ticket.type]} title={title} caption={schedule} />;
      })}
      {hotel && (
        <BookingLine
          icon={TRAVEL_ICONS.hotel}
          title={localize(hotel.name)}
          caption={localize(hotel.address)}
        />
      )}
      {!hotel && tickets.length === 0 && (
        <Text className="text-caption text-muted">{t('locator.noBooking')}</Text>
      )}
      <View className="flex-row flex-wrap items-center gap-2">
        {mobile ? (
          <CallButton variant="outline" className="grow" phone={mobile} title={mobile} />
        ) : (
          <Text className="grow text-muted">{t('locator.noMobile')}</Text>
        )}
        {hotel?.phone && (
          <CallButton variant="outline" className="grow" phone={hotel.phone} title={t('locator.callHotel')} />
        )}
      </View>
    </Card>
  );
}
