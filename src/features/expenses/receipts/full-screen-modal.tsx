import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderBand, HeaderButton } from '@/components/header';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';

interface FullScreenModalProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

export function FullScreenModal({ title, onClose, children }: FullScreenModalProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <View aria-modal className="flex-1 bg-background">
          <HeaderBand className="flex-row items-center gap-2">
            <Text role="heading" className="flex-1 font-bold text-header text-on-header">
              {title}
            </Text>
            <HeaderButton icon="close" label={t('common.close')} onPress={onClose} />
          </HeaderBand>
          {children}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** The controls below a photo or the camera preview. */
export function ModalToolbar({ children }: PropsWithChildren): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 16);
  return (
    <View className="gap-4 bg-header px-4 pt-4" style={{ paddingBottom }}>
      {children}
    </View>
  );
}
