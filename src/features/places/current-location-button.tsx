import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Location } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { Banner, ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { useDevice } from '@/device/device';
import { useTranslation } from '@/locales/use-translation';

import { useFindCurrentPlace } from './queries';

interface CurrentLocationButtonProps {
  /** Shares the button's row. */
  trailing?: ReactNode;
  onSelect(place: Location): void;
}

/** Finds the phone's position, or says why the user must type a place. */
export function CurrentLocationButton({ trailing, onSelect }: CurrentLocationButtonProps): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const isOnline = useIsOnline();
  const lookup = useFindCurrentPlace();
  const status = lookup.data?.status;

  function findCurrentPlace(): void {
    // This callback is dropped on unmount, so a late position cannot replace a typed place.
    lookup.mutate(undefined, {
      onSuccess(result) {
        if (result.status === 'found') onSelect(result.place);
      },
    });
  }

  const settingsAction = { title: t('places.openSettings'), onPress: () => void device.openSettings() };
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          size="small"
          icon="my-location"
          className="grow px-2"
          title={t('places.currentLocation')}
          isLoading={lookup.isPending}
          isDisabled={!isOnline}
          onPress={findCurrentPlace}
        />
        {trailing}
      </View>
      {status && status !== 'found' && (
        <Banner
          tone="warning"
          icon="location-off"
          message={t(`places.failures.${status}`)}
          action={status === 'blocked' ? settingsAction : undefined}
        />
      )}
      <ErrorBanner error={lookup.error} onRetry={findCurrentPlace} />
    </>
  );
}
