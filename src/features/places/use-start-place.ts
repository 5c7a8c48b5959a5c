import { useEffect, useEffectEvent, useState } from 'react';

import type { Location } from '@/api/schema';
import { useOtherTravellers } from '@/features/offers/booking';

import { useFindCurrentPlace, usePersonalPlaces } from './queries';

interface StartPlace {
  place: Location | undefined;
  isLocating: boolean;
  setPlace(place: Location): void;
}

/**
 * Where a search starts: the user's choice, else the phone's location, else the hotel of the current stay.
 * A guess outside `cityId` is ignored, and a booking for someone else has none.
 */
export function useStartPlace(options: { initialPlace?: Location; cityId?: string }): StartPlace {
  const [chosenPlace, setPlace] = useState(options.initialPlace);
  const isOwnBooking = useOtherTravellers() === undefined;
  const lookup = useFindCurrentPlace();
  const currentHotel = usePersonalPlaces()?.booked.find((place) => place.is_current)?.location;
  const findCurrentPlace = useEffectEvent(() => {
    if (isOwnBooking && !chosenPlace) lookup.mutate();
  });
  useEffect(() => findCurrentPlace(), []);

  const fallback = lookup.isPending || lookup.isIdle ? undefined : currentHotel;
  const guess = lookup.data?.status === 'found' ? lookup.data.place : fallback;
  const isGuessInCity = !options.cityId || guess?.city.id === options.cityId;
  return {
    place: chosenPlace ?? (isGuessInCity ? guess : undefined),
    isLocating: lookup.isPending,
    setPlace,
  };
}
