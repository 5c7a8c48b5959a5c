import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

import { BookingEmployeeBanner } from '@/features/company-orders/booking-employee-banner';
import { useBottomPadding } from '@/lib/use-keyboard';

import { OfflineBanner, type OfflineBannerProps } from './offline-banner';

interface ScreenProps extends PropsWithChildren, OfflineBannerProps {
  header: ReactNode;
}

/** The frame of every screen. `children` are a `ScrollContent` or a list, then optionally a `BottomBar`. */
export function Screen({ header, children, ...bannerProps }: ScreenProps): ReactNode {
  return (
    <View className="flex-1 bg-background">
      {header}
      <OfflineBanner {...bannerProps} />
      {bannerProps.isBooking && <BookingEmployeeBanner />}
      {/* Android needs the padding too: an edge-to-edge window is not resized for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** Holds a screen's main action, above the keyboard and the home indicator. */
export function BottomBar({ children }: PropsWithChildren): ReactNode {
  const paddingBottom = useBottomPadding(12);
  return (
    <View className="gap-3 border-t border-border bg-surface px-4 pt-3" style={{ paddingBottom }}>
      {children}
    </View>
  );
}
