import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Blocker } from '@/api/schema';
import { Banner } from '@/components/banner';
import { useTranslation } from '@/locales/use-translation';
import type { TripPrefill } from '@/navigation/routes';

import { useOtherTraveller } from './booking';

/** Says why the user cannot book yet, and opens the screen that resolves it. */
export function BlockerBanner({
  blocker,
  tripPrefill,
}: {
  blocker: Blocker | null;
  tripPrefill: TripPrefill;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const employee = useOtherTraveller();
  if (!blocker) return null;
  // Only the employee can resolve these.
  if (employee && blocker !== 'company_not_activated' && blocker !== 'sold_out') {
    return (
      <Banner tone="warning" message={t(`companyOrders.blockers.${blocker}`, { name: employee.name })} />
    );
  }
  const actions = {
    company_not_activated: undefined,
    sold_out: undefined,
    trip_required: {
      title: t('travel.blockers.requestTrip'),
      onPress: () => navigation.navigate('TripForm', { prefill: tripPrefill }),
    },
    traveller_details_required: {
      title: t('travel.blockers.addDetails'),
      onPress: () => navigation.navigate('DocumentForm'),
    },
    passport_required: {
      title: t('travel.blockers.addDetails'),
      onPress: () => navigation.navigate('DocumentForm', { type: 'passport' }),
    },
  };
  return <Banner tone="warning" message={t(`travel.blockers.${blocker}`)} action={actions[blocker]} />;
}
