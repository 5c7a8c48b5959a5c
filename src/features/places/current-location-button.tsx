import type { ReactNode } from 'react';

import { useIsOnline } from '@/api/use-is-online';
import { Banner, ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { useDevice } from '@/device/device';
import { useTranslation } from '@/locales/use-translation';

import type { ChosenPlace } from './chosen-place';
import { useFindCurrentPlace } from './queries';

/** Finds the phone's position, or says why the user must type a place. */
export function CurrentLocationButton({ onSelect }: { onSelect(choice: ChosenPlace): void }): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const isOnline = useIsOnline();
  const lookup = useFindCurrentPlace();
  const status = lookup.data?.status;

  function findCurrentPlace(): void {
    // This callback is dropped on unmount, so a late position cannot replace a typed place.
    lookup.mutate(undefined, {
      onSuccess(result) {
        if (result.status === 'found') onSelect(result.choice);
      },
    });
  }

  const settingsAction = { title: t('places.openSettings'), onPress: () => void device.openSettings() };
  return (
    <>
      <Button
        variant="outline"
        size="small"
        icon="my-location"
        title={t('places.useCurrentLocation')}
        isLoading={lookup.isPending}
        isDisabled={!isOnline}
        onPress={findCurrentPlace}
      />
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
