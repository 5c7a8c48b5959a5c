import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { BAR_LABEL_PROPS } from '@/components/text-scale';
import { Touchable } from '@/components/touchable';
import { HomeScreen } from '@/features/home/home-screen';
import { playSelectionHaptic } from '@/lib/haptics';
import { useTranslation } from '@/locales/use-translation';
import type { TabParamList } from '@/navigation/routes';
import { mergeClasses } from '@/theme/merge-classes';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'home',
  Trips: 'luggage',
  Orders: 'confirmation-number',
  Expenses: 'receipt-long',
  Profile: 'person',
};

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  function selectTab(name: keyof TabParamList): void {
    playSelectionHaptic();
    navigation.navigate(name);
  }
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(name)}
            className="min-h-14 flex-1 items-center justify-center gap-0.5"
          >
            <Icon name={TAB_ICONS[name]} size={24} color={isSelected ? 'accent-text' : 'muted'} />
            <Text
              {...BAR_LABEL_PROPS}
              className={mergeClasses(
                'px-1 text-caption',
                isSelected ? 'font-bold text-accent-text' : 'font-medium text-muted',
              )}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Trips" getComponent={() => require('@/features/trips/trips-screen').TripsScreen} />
      <Tab.Screen
        name="Orders"
        getComponent={() => require('@/features/orders/orders-screen').OrdersScreen}
      />
      <Tab.Screen
        name="Expenses"
        getComponent={() => require('@/features/expenses/expenses-screen').ExpensesScreen}
      />
      <Tab.Screen
        name="Profile"
        getComponent={() => require('@/features/profile/profile-screen').ProfileScreen}
      />
    </Tab.Navigator>
  );
}
