import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { useAnnouncement } from '@/lib/use-announcement';
import { useTranslation } from '@/locales/use-translation';

import { Button } from './button';
import { FormScrollView } from './form/form-scroll-view';
import { SheetFrame } from './sheet-frame';
import { Text } from './text';

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  /** Adds a button below `footer` that closes the sheet. */
  cancelTitle?: string;
  /** True while closing would lose the user's input. The sheet then asks first. */
  hasChanges?: boolean;
  /** Fills the screen, and leaves scrolling and padding to `children`, such as a search box and a list. */
  isFullHeight?: boolean;
}

type SheetFooterProps = PropsWithChildren<{ cancelTitle?: string; onCancel(): void }>;

function SheetFooter({ cancelTitle, onCancel, children }: SheetFooterProps): ReactNode {
  return (
    <View className="gap-3 px-4 pt-3">
      {children}
      {cancelTitle ? (
        <Button title={cancelTitle} variant="link" className="-mt-1" onPress={onCancel} />
      ) : null}
    </View>
  );
}

function DiscardPrompt({ onDiscard, onCancel }: { onDiscard(): void; onCancel(): void }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('common.discard.title'));
  return (
    <>
      <Text className="px-4 pb-2 pt-1 text-row text-muted">{t('common.discard.message')}</Text>
      <SheetFooter cancelTitle={t('common.discard.cancel')} onCancel={onCancel}>
        <Button title={t('common.discard.confirm')} variant="destructive" onPress={onDiscard} />
      </SheetFooter>
    </>
  );
}

/** Open while it is mounted. iOS presents one at a time, so change a sheet's content rather than open a second. */
export function Sheet({ title, onClose, footer, isFullHeight, children, ...props }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const [isPrompting, setIsPrompting] = useState(false);
  function requestClose(): void {
    if (!props.hasChanges) return onClose();
    Keyboard.dismiss();
    setIsPrompting(true);
  }
  const cancelPrompt = (): void => setIsPrompting(false);

  return (
    <SheetFrame
      title={isPrompting ? t('common.discard.title') : title}
      isFullHeight={isFullHeight && !isPrompting}
      onRequestClose={isPrompting ? cancelPrompt : requestClose}
    >
      {isPrompting && <DiscardPrompt onDiscard={onClose} onCancel={cancelPrompt} />}
      {/* The content stays mounted during the prompt, so that it keeps its state. */}
      <View className={isFullHeight ? 'flex-1' : 'shrink'} style={{ display: isPrompting ? 'none' : 'flex' }}>
        {isFullHeight ? (
          <View className="flex-1">{children}</View>
        ) : (
          <FormScrollView style={{ flexGrow: 0 }}>
            <View className="gap-4 px-4 pb-2 pt-1">{children}</View>
          </FormScrollView>
        )}
        {footer && (
          <SheetFooter cancelTitle={props.cancelTitle} onCancel={requestClose}>
            {footer}
          </SheetFooter>
        )}
      </View>
    </SheetFrame>
  );
}
