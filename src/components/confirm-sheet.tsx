import type { ReactNode } from 'react';

import { useTranslation } from '@/locales/use-translation';

import { ErrorBanner } from './banner';
import { Button } from './button';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer' | 'isFullHeight'> {
  message?: string;
  confirmTitle: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** The mutation that `onConfirm` starts. */
  mutation?: { isPending: boolean; error: unknown };
  onConfirm(): void;
}

export function ConfirmSheet({
  title,
  message,
  mutation,
  onConfirm,
  onClose,
  ...props
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorBanner error={mutation?.error} onRetry={onConfirm} />
      <Button
        title={props.confirmTitle}
        variant={props.isDestructive ? 'destructive' : 'primary'}
        isLoading={mutation?.isPending}
        isDisabled={props.isDisabled}
        onPress={onConfirm}
      />
    </>
  );
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={footer}
      cancelTitle={props.cancelTitle ?? t('common.cancel')}
      hasChanges={props.hasChanges}
    >
      {message ? <Text className="text-row text-muted">{message}</Text> : null}
      {props.children}
    </Sheet>
  );
}
