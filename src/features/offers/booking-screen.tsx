import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';

import { useOtherTraveller } from './booking';

/** The frame of a booking flow's screens. It names the traveller unless that is the signed-in user. */
export function BookingScreen({ header, children }: PropsWithChildren<{ header: ReactNode }>): ReactNode {
  const { t } = useTranslation();
  const traveller = useOtherTraveller();
  return (
    <Screen isBooking header={header}>
      {traveller && (
        <View className="flex-row items-center gap-2 bg-accent px-4 py-2">
          <Icon name="person" size={16} color="on-accent" />
          <Text className="flex-1 font-semibold text-caption text-on-accent">
            {t('companyOrders.booking.banner', { name: traveller.name })}
          </Text>
        </View>
      )}
      {children}
    </Screen>
  );
}
