import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useLiveUpdates } from '@/api/use-live-updates';
import { useLanguageSync } from '@/features/auth/use-language-sync';
import { useOrderList } from '@/features/orders/use-order-list';
import { usePrefetchItineraries } from '@/features/trips/queries';
import { usePendingLink } from '@/navigation/links';
import type { MainParamList } from '@/navigation/routes';
import { usePermissionCheck } from '@/session/profile-context';

import { ROUTES } from './routes';
import { STACK_OPTIONS } from './stack-options';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<MainParamList>();

/** Keeps orders and trips current in the offline cache, whether or not the user opens their tabs. */
function OfflinePrefetcher(): null {
  useOrderList({});
  usePrefetchItineraries();
  return null;
}

export function MainNavigator(): ReactNode {
  const hasPermission = usePermissionCheck();
  useLiveUpdates();
  useLanguageSync();
  usePendingLink(ROUTES);
  const routes = Object.entries(ROUTES).filter(
    ([, { permission }]) => !permission || hasPermission(permission),
  );
  return (
    <>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {routes.map(([name, { load }]) => (
          <Stack.Screen key={name} name={name as keyof MainParamList} getComponent={load} />
        ))}
      </Stack.Navigator>
      <OfflinePrefetcher />
    </>
  );
}
