import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Hotel } from '@/api/schema';
import { Button } from '@/components/button';
import { showWarningToast } from '@/components/toast';
import { useDevice } from '@/device/device';
import { useIsInMainland } from '@/features/cities/queries';
import { CallButton } from '@/features/places/call-button';
import { useTranslation } from '@/locales/use-translation';

/** Opens `hotel` in the phone's map app, and calls it if the supplier gave its number. */
export function HotelActions({ hotel }: { hotel: Hotel }): ReactNode {
  const { t, localize } = useTranslation();
  const device = useDevice();
  const isInMainland = useIsInMainland(hotel.city.id);
  const destination = { name: localize(hotel.name), coordinates: hotel.coordinates, isInMainland };
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="outline"
        size="small"
        icon="directions"
        className="grow px-3"
        title={t('hotels.openMap')}
        onPress={() => void device.openMap(destination).catch(() => showWarningToast(t('hotels.noMapApp')))}
      />
      {hotel.phone ? (
        <CallButton
          variant="outline"
          className="grow px-3"
          phone={hotel.phone}
          title={hotel.phone}
          accessibilityLabel={t('hotels.call', { phone: hotel.phone })}
        />
      ) : null}
    </View>
  );
}
