import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type MapProps, useDevice } from '@/device/device';
import { formatUnitPrice } from '@/features/policy/describe-policy';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import type { HotelOffer } from './filter-hotels';
import { HotelCard } from './hotel-card';

interface HotelMapProps extends Pick<MapProps, 'isInMainland' | 'onUnavailable'> {
  /** One offer for each hotel. The first is selected initially. */
  views: HotelOffer[];
  header: ReactNode;
  onOpenHotel(hotelId: string): void;
}

/** Price pins, above the card of the selected hotel. */
export function HotelMap({ views, header, onOpenHotel, ...mapProps }: HotelMapProps): ReactNode {
  const translator = useTranslation();
  const { Map: DeviceMap } = useDevice();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 16);
  const [selectedHotelId, setSelectedHotelId] = useState<string>();
  const selectedView = views.find(({ offer }) => offer.details.hotel.id === selectedHotelId) ?? views[0];
  if (!DeviceMap || !selectedView) return null;

  // Later markers are drawn on top, so the first results go last.
  const markers = [...views].reverse().map((view) => {
    const { hotel } = view.offer.details;
    const priceFen = view.verdict.unit_price_fen;
    return {
      id: hotel.id,
      coordinates: hotel.coordinates,
      label: formatMoney(priceFen),
      accessibilityLabel: translator.formatList([
        translator.localize(hotel.name),
        formatUnitPrice(translator, priceFen, 'night'),
      ]),
      isSelected: view === selectedView,
    };
  });
  return (
    <>
      <View className="px-4 py-3">{header}</View>
      <View className="flex-1">
        <DeviceMap markers={markers} onSelectMarker={setSelectedHotelId} {...mapProps} />
      </View>
      <View className="px-4 pt-3" style={{ paddingBottom }}>
        <HotelCard view={selectedView} onSelect={onOpenHotel} />
      </View>
    </>
  );
}
