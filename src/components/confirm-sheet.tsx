import type { PropsWithChildren, ReactNode } from 'react';

import { useTranslation } from '@/locales/use-translation';

import { ErrorBanner } from './banner';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps extends PropsWithChildren {
  title: string;
  message?: string;
  confirmTitle: string;
  cancelTitle?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** The mutation that `onConfirm` starts. */
  mutation?: { isPending: boolean; error: unknown };
  onConfirm(): void;
  onClose(): void;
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
      <Button
        title={props.cancelTitle ?? t('common.cancel')}
        variant="link"
        className="-mt-1"
        onPress={onClose}
      />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {message ? <Text className="text-row text-muted">{message}</Text> : null}
      {props.children}
    </Sheet>
  );
}
