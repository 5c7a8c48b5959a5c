import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Blocker } from '@/api/schema';
import { Banner } from '@/components/banner';
import { useTranslation } from '@/locales/use-translation';
import type { Traveller, TripPrefill } from '@/navigation/routes';
import { useProfile } from '@/session/profile-context';

import { useOtherTravellers } from './booking';

interface BlockerBannerProps {
  blocker: Blocker | null;
  tripPrefill: TripPrefill;
  /** Whom `blocker` concerns. Defaults to the booking's first traveller. */
  traveller?: Traveller | null;
}

/** True for a blocker that reads the same for every traveller. */
export function isSharedBlocker(
  blocker: Blocker,
): blocker is 'company_not_activated' | 'sold_out' | 'departs_before_arrival' {
  return ['company_not_activated', 'sold_out', 'departs_before_arrival'].includes(blocker);
}

/** Says why the user cannot book yet, and opens the screen that resolves it. */
export function BlockerBanner({ blocker, tripPrefill, ...props }: BlockerBannerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const firstTraveller = useOtherTravellers()?.[0];
  const traveller: Traveller = props.traveller ?? firstTraveller ?? profile;
  const { id, name } = traveller;
  if (!blocker) return null;
  if (isSharedBlocker(blocker)) {
    return <Banner tone="warning" message={t(`travel.blockers.${blocker}`)} />;
  }
  const documentType = blocker === 'passport_required' ? 'passport' : undefined;
  if (traveller.is_guest) {
    const action = {
      title: t('travel.blockers.addDetails'),
      onPress: () => navigation.navigate('GuestForm', { guestId: id, documentType }),
    };
    return <Banner tone="warning" message={t('travellers.guests.needsPassport', { name })} action={action} />;
  }
  // Only the employee can resolve these.
  if (id !== profile.id || blocker === 'shared_trip_required') {
    return <Banner tone="warning" message={t(`companyOrders.blockers.${blocker}`, { name })} />;
  }
  const action =
    blocker === 'trip_required'
      ? {
          title: t('travel.blockers.requestTrip'),
          onPress: () => navigation.navigate('TripForm', { prefill: tripPrefill }),
        }
      : {
          title: t('travel.blockers.addDetails'),
          onPress: () => navigation.navigate('DocumentForm', { type: documentType }),
        };
  return <Banner tone="warning" message={t(`travel.blockers.${blocker}`)} action={action} />;
}
