import { useNavigation } from '@react-navigation/native';

import type { HotelDetails } from '@/api/schema';
import { addDays, getLocalDate } from '@/lib/dates';

/** Returns the action that opens the hotel of `stay` for the nights after it: one, or until `checkOutDate`. */
export function useExtendStay(): (stay: HotelDetails, checkOutDate?: string) => void {
  const navigation = useNavigation();
  return ({ hotel, check_out_time: checkOutTime }, checkOutDate) => {
    const checkInDate = getLocalDate(checkOutTime);
    navigation.navigate('HotelDetail', {
      booking: {},
      hotelId: hotel.id,
      query: {
        city_id: hotel.city.id,
        check_in_date: checkInDate,
        check_out_date: checkOutDate ?? addDays(checkInDate, 1),
      },
    });
  };
}
