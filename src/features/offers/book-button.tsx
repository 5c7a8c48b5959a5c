import type { ReactNode } from 'react';

import { useIsOnline } from '@/api/use-is-online';
import { Button, type ButtonProps } from '@/components/button';

interface BookButtonProps extends Pick<ButtonProps, 'title' | 'accessibilityLabel' | 'onPress'> {
  isInPolicy: boolean;
}

/** Chooses an offer in a result list. Filled for an offer in policy, and disabled while offline. */
export function BookButton({ isInPolicy, ...buttonProps }: BookButtonProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <Button
      size="small"
      className="min-w-20"
      variant={isInPolicy ? 'primary' : 'outline'}
      isDisabled={!isOnline}
      {...buttonProps}
    />
  );
}
