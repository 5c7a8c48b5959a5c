import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';

import { useBookingEmployee } from './use-booking-employee';

/** Renders nothing while users book for themselves. */
export function BookingEmployeeBanner(): ReactNode {
  const { t } = useTranslation();
  const employee = useBookingEmployee();
  if (!employee) return null;
  return (
    <View className="flex-row items-center gap-2 bg-accent px-4 py-2">
      <Icon name="person" size={16} color="on-accent" />
      <Text className="flex-1 font-semibold text-caption text-on-accent">
        {t('companyOrders.booking.banner', { name: employee.name })}
      </Text>
    </View>
  );
}
