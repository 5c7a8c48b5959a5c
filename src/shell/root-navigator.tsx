import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { AccountGate } from '@/features/auth/account-gate';
import { CodeScreen } from '@/features/auth/code-screen';
import { EmailScreen } from '@/features/auth/email-screen';
import type { SignInParamList } from '@/navigation/routes';
import { useColors, useIsDark } from '@/theme/use-colors';

import { MainNavigator } from './main-navigator';
import { STACK_OPTIONS } from './stack-options';

const SignInStack = createNativeStackNavigator<SignInParamList>();

function useNavigationTheme(): Theme {
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  const { primary, background, surface, foreground, border } = useColors();
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary, background, border, card: surface, text: foreground },
  };
}

export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }): ReactNode {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      {isSignedIn ? (
        <AccountGate>
          <MainNavigator />
        </AccountGate>
      ) : (
        <SignInStack.Navigator screenOptions={STACK_OPTIONS}>
          <SignInStack.Screen name="Email" component={EmailScreen} />
          <SignInStack.Screen name="Code" component={CodeScreen} />
        </SignInStack.Navigator>
      )}
    </NavigationContainer>
  );
}
