import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

import { useIsOnline } from '@/api/use-is-online';
import { useBottomPadding } from '@/lib/use-keyboard';
import { useTranslation } from '@/locales/use-translation';

import { Icon } from './icon';
import { QueryErrorScope } from './query-error-banner';
import { Text } from './text';
import { MAX_BAR_FONT_SCALE } from './text-scale';

interface OfflineBannerProps {
  /** The `dataUpdatedAt` of the cached query that the screen shows. */
  cachedAt?: number;
  /** True on screens that lead to a booking. */
  isBooking?: boolean;
}

/** Continues the header band. */
function OfflineBanner({ cachedAt, isBooking }: OfflineBannerProps): ReactNode {
  const { t, formatInstant } = useTranslation();
  if (useIsOnline()) return null;
  const cacheMessage = cachedAt
    ? t('common.offline.bannerWithTime', { time: formatInstant(cachedAt) })
    : t('common.offline.banner');
  return (
    <View className="bg-header px-4 pb-3">
      <View role="alert" className="flex-row items-center gap-2 rounded-field bg-warning px-3 py-2">
        <Icon name="cloud-off" size={16} color="on-primary" />
        <Text
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          className="flex-1 font-semibold text-caption text-on-primary"
        >
          {isBooking ? t('common.offline.booking') : cacheMessage}
        </Text>
      </View>
    </View>
  );
}

interface ScreenProps extends PropsWithChildren, OfflineBannerProps {
  header: ReactNode;
}

/** The frame of every screen. `children` are a `ScrollContent` or a list, then optionally a `BottomBar`. */
export function Screen({ header, children, ...bannerProps }: ScreenProps): ReactNode {
  return (
    <View className="flex-1 bg-background">
      {header}
      <OfflineBanner {...bannerProps} />
      {/* Android needs the padding too: an edge-to-edge window is not resized for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <QueryErrorScope>{children}</QueryErrorScope>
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
