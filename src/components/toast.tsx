import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { playSuccessHaptic } from '@/lib/haptics';
import { useEntrance } from '@/lib/use-entrance';
import { useKeyboardHeight } from '@/lib/use-keyboard';

import { Icon } from './icon';
import { Text } from './text';

const DURATION_MS = 2500;
const BOTTOM_BAR_CLEARANCE = 96;

const useToastStore = create<{ toast: { message: string } | null }>(() => ({ toast: null }));

/** Confirms an action whose result is not otherwise visible. Errors use `ErrorBanner`, which stays. */
export function showToast(message: string): void {
  playSuccessHaptic();
  AccessibilityInfo.announceForAccessibility(message);
  useToastStore.setState({ toast: { message } });
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

function Toast({ message }: { message: string }): ReactNode {
  const bottom = useSafeAreaInsets().bottom + useKeyboardHeight() + BOTTOM_BAR_CLEARANCE;
  const translateY = useEntrance(24, 0);
  return (
    <View className="absolute inset-x-6 items-center" style={{ bottom, pointerEvents: 'none' }}>
      <Animated.View style={{ transform: [{ translateY }] }}>
        <View className="flex-row items-center gap-2 rounded-chip bg-foreground px-4 py-2.5">
          <Icon name="check-circle" size={18} color="background" />
          <Text className="shrink font-semibold text-background">{message}</Text>
        </View>
      </Animated.View>
    </View>
  );
}

export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  // The store outlives the tree, which Android unmounts while the app's process keeps running.
  useEffect(() => hideToast, []);

  return toast && <Toast key={toast.message} message={toast.message} />;
}
