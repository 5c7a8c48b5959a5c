import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useExclusiveMutation } from '@/api/use-exclusive-mutation';
import { useIsOnline } from '@/api/use-is-online';
import { type DownloadedFile, useDevice } from '@/device/device';
import { mergeClasses } from '@/theme/merge-classes';

import { ErrorBanner } from './banner';
import { Button, type ButtonProps } from './button';

interface ShareButtonProps extends Omit<ButtonProps, 'onPress'> {
  downloadFile(): Promise<DownloadedFile>;
}

/** Downloads a file and offers it in the phone's share sheet. */
export function ShareButton({ downloadFile, className, ...button }: ShareButtonProps): ReactNode {
  const device = useDevice();
  const isOnline = useIsOnline();
  const share = useExclusiveMutation({ mutationFn: async () => device.shareFile(await downloadFile()) });
  return (
    <View className={mergeClasses('gap-3', className)}>
      <ErrorBanner error={share.error} onRetry={share.mutate} />
      <Button
        variant="outline"
        icon="ios-share"
        isLoading={share.isPending}
        isDisabled={!isOnline}
        onPress={share.mutate}
        {...button}
      />
    </View>
  );
}
