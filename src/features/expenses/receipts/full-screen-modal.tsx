import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { HeaderBand, HeaderButton } from '@/components/header';
import { ModalWindow } from '@/components/modal-window';
import { Text } from '@/components/text';
import { BAR_LABEL_PROPS } from '@/components/text-scale';
import { useBottomPadding } from '@/lib/use-keyboard';
import { useTranslation } from '@/locales/use-translation';

interface FullScreenModalProps extends PropsWithChildren {
  title: string;
  /** A `HeaderButton` before the close button. */
  action?: ReactNode;
  onClose(): void;
}

export function FullScreenModal({ title, action, onClose, children }: FullScreenModalProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ModalWindow onRequestClose={onClose}>
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <View aria-modal onAccessibilityEscape={onClose} className="flex-1 bg-background">
          <HeaderBand className="flex-row items-center gap-2">
            <Text role="heading" {...BAR_LABEL_PROPS} className="flex-1 font-bold text-header text-on-header">
              {title}
            </Text>
            {action}
            <HeaderButton icon="close" label={t('common.close')} onPress={onClose} />
          </HeaderBand>
          {children}
        </View>
      </GestureHandlerRootView>
    </ModalWindow>
  );
}

/** The controls below a photo or the camera preview. */
export function ModalToolbar({ children }: PropsWithChildren): ReactNode {
  const paddingBottom = useBottomPadding(16);
  return (
    <View className="gap-4 bg-header px-4 pt-4" style={{ paddingBottom }}>
      {children}
    </View>
  );
}
