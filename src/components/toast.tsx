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
const WARNING_DURATION_MS = 8000;
const BOTTOM_BAR_CLEARANCE = 96;

interface ToastProps {
  message: string;
  isWarning?: boolean;
}

const useToastStore = create<{ toast: ToastProps | null }>(() => ({ toast: null }));

/** Confirms an action whose result is not otherwise visible. Errors use `ErrorBanner`, which stays. */
export function showToast(message: string): void {
  if (useToastStore.getState().toast?.isWarning) return;
  playSuccessHaptic();
  AccessibilityInfo.announceForAccessibility(message);
  useToastStore.setState({ toast: { message } });
}

/** Reports that an action had another result than the user asked for. `showToast` does not replace it. */
export function showWarningToast(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
  useToastStore.setState({ toast: { message, isWarning: true } });
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

function Toast({ message, isWarning }: ToastProps): ReactNode {
  const bottom = useSafeAreaInsets().bottom + useKeyboardHeight() + BOTTOM_BAR_CLEARANCE;
  const translateY = useEntrance(24, 0);
  return (
    <View className="absolute inset-x-6 items-center" style={{ bottom, pointerEvents: 'none' }}>
      <Animated.View style={{ transform: [{ translateY }] }}>
        <View className="flex-row items-center gap-2 rounded-chip bg-foreground px-4 py-2.5">
          <Icon name={isWarning ? 'warning' : 'check-circle'} size={18} color="background" />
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
    const timer = setTimeout(hideToast, toast.isWarning ? WARNING_DURATION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  // The store outlives the tree, which Android unmounts while the app's process keeps running.
  useEffect(() => hideToast, []);

  return toast && <Toast key={toast.message} {...toast} />;
}
