import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { RefreshControl, type RefreshControlProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '@/api/use-is-online';
import { mergeClasses } from '@/theme/merge-classes';
import { useColors } from '@/theme/use-colors';

import { FormScrollView } from './form/form-scroll-view';

/** Spins only for the user's pull, not for a refetch in the background. */
export function useRefreshControl(
  refetch?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refetch) return undefined;
  const startRefresh = (): void => {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl refreshing={isRefreshing && isOnline} onRefresh={startRefresh} tintColor={colors.muted} />
  );
}

interface ScrollContentProps extends PropsWithChildren {
  onRefresh?(): Promise<unknown>;
  className?: string;
}

/** A scrolling column of cards, with the standard gutter and gap. */
export function ScrollContent({ onRefresh, className, children }: ScrollContentProps): ReactNode {
  return (
    <FormScrollView
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: useSafeAreaInsets().bottom }}
    >
      <View className={mergeClasses('grow gap-4 p-4', className)}>{children}</View>
    </FormScrollView>
  );
}
