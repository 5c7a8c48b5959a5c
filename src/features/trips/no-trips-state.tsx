import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/states';
import { useTranslation } from '@/locales/use-translation';

export function NoTripsState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="luggage"
      title={t('trips.empty')}
      message={t('trips.emptyHint')}
      action={{ title: t('trips.startRequest'), icon: 'add', onPress: () => navigation.navigate('TripForm') }}
    />
  );
}
