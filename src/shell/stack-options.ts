import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { isRunningInExpoGo } from 'expo';

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // On iOS the top screen's view controller overrides `StatusBar`, and its default is dark text in the light
  // theme. Expo Go's Info.plist can disable that mechanism, and the option is then an error.
  statusBarStyle: isRunningInExpoGo() ? undefined : 'light',
};
