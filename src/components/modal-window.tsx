import type { PropsWithChildren, ReactNode } from 'react';
import { Modal } from 'react-native';

import { useIsScreenFocused } from '@/lib/use-is-screen-focused';

/** An edge-to-edge modal. It hides while its screen is covered, so that it cannot cover a deep link's screen. */
export function ModalWindow(props: PropsWithChildren<{ onRequestClose(): void }>): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={useIsScreenFocused()}
      {...props}
    />
  );
}
