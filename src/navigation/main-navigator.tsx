import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import { useLiveUpdates } from '@/api/use-live-updates';
import { useProfile } from '@/features/auth/profile-context';
import { useLanguageSync } from '@/features/auth/use-language-sync';

import { ADMIN_SCREENS } from './admin-screens';
import { usePendingLink } from './links';
import { MEMBER_SCREENS } from './member-screens';
import type { MainParamList } from './routes';
import { STACK_OPTIONS } from './stack-options';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<MainParamList>();

export function MainNavigator(): ReactNode {
  const { role } = useProfile();
  useLiveUpdates();
  useLanguageSync();
  usePendingLink();
  const screens = { ...MEMBER_SCREENS, ...(role === 'admin' && ADMIN_SCREENS) };
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name as keyof MainParamList} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
