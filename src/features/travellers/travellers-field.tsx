import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { PickerField } from '@/components/form/picker-field';
import { SwitchRow } from '@/components/form/switch-row';
import { useBooking } from '@/features/offers/booking';
import { useTranslation } from '@/locales/use-translation';
import type { Booking, Traveller } from '@/navigation/routes';
import { useProfile } from '@/session/profile-context';

import type { SearchRouteName } from './routes';
import { TravellersSheet } from './travellers-sheet';

/** Edits the travellers in the `booking` parameter of the search screen that renders it. */
export function TravellersField(): ReactNode {
  const { t, formatList } = useTranslation();
  const navigation = useNavigation();
  const routeName = useRoute().name as SearchRouteName;
  const booking = useBooking();
  const { id, name } = useProfile();
  const [isOpen, setIsOpen] = useState(false);
  const travellers = booking.travellers ?? [{ id, name }];

  function updateBooking(changes: Partial<Booking>): void {
    setIsOpen(false);
    navigation.dispatch(CommonActions.setParams({ booking: { ...booking, ...changes } }));
  }

  function openGuest(guestId: string | undefined, selection: Traveller[] | undefined): void {
    setIsOpen(false);
    const search = { name: routeName, booking: { ...booking, travellers: selection ?? booking.travellers } };
    navigation.navigate('GuestForm', { guestId, search });
  }

  return (
    <>
      <PickerField
        variant="search"
        icon={travellers.length > 1 ? 'group' : 'person'}
        label={t('travellers.field')}
        text={formatList(travellers.map((traveller) => traveller.name))}
        onPress={() => setIsOpen(true)}
      />
      {routeName === 'HotelSearch' && travellers.length > 1 && (
        <SwitchRow
          label={t('travellers.shareRoom')}
          description={t('travellers.shareRoomHint')}
          value={booking.sharesRoom ?? false}
          onChange={(sharesRoom) => updateBooking({ sharesRoom })}
        />
      )}
      {isOpen && (
        <TravellersSheet
          travellers={travellers}
          onSelect={(selection) => updateBooking({ travellers: selection })}
          onOpenGuest={openGuest}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
