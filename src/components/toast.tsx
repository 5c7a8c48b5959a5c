import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { playSuccessHaptic } from '@/lib/haptics';

import { Icon } from './icon';
import { Text } from './text';

const DURATION_MS = 2500;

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

export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const bottom = useSafeAreaInsets().bottom + 96;
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  // The store outlives the tree, which Android unmounts while the app's process keeps running.
  useEffect(() => hideToast, []);

  if (!toast) return null;
  return (
    <View className="absolute inset-x-6 items-center" style={{ bottom, pointerEvents: 'none' }}>
      <View className="flex-row items-center gap-2 rounded-chip bg-foreground px-4 py-2.5">
        <Icon name="check-circle" size={18} color="background" />
        <Text className="shrink font-semibold text-background">{toast.message}</Text>
      </View>
    </View>
  );
}
