import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/locales/use-translation';

export type SheetSize = 'content' | 'large' | 'full';

const SHEET_CLASSES: Record<SheetSize, string> = { content: 'max-h-[80%]', large: 'h-[74%]', full: 'h-full' };

interface MapSheetProps extends PropsWithChildren {
  /** Null for the list form, in which the content fills the screen. */
  map: ReactNode;
  size: SheetSize;
  /** Called by the handle, which a sheet of the size of its content lacks. */
  onResize(size: SheetSize): void;
}

/** A map, with scrolling content in a sheet over its lower edge. */
export function MapSheet({ map, size, onResize, children }: MapSheetProps): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 16);
  const hasHandle = map !== null && size !== 'content';
  const isFull = size === 'full';
  return (
    <View className="flex-1 overflow-hidden bg-border">
      {map !== null && <View className="-mb-5 flex-1">{map}</View>}
      <View
        className={map === null ? 'flex-1 bg-surface' : `rounded-t-sheet bg-surface ${SHEET_CLASSES[size]}`}
      >
        {hasHandle && (
          <Touchable
            aria-label={t(isFull ? 'rides.showMap' : 'rides.hideMap')}
            hitSlop={{ top: 20 }}
            onPress={() => onResize(isFull ? 'large' : 'full')}
            className="h-6 items-center justify-center"
          >
            <View className="h-1 w-10 rounded-full bg-input-border/50" />
          </Touchable>
        )}
        <ScrollView
          contentContainerStyle={{
            flexGrow: 1,
            gap: 12,
            padding: 16,
            paddingTop: hasHandle ? 0 : 16,
            paddingBottom,
          }}
        >
          {children}
        </ScrollView>
      </View>
    </View>
  );
}
