import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Location } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { Banner, ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { TextField } from '@/components/form/text-field';
import { Text } from '@/components/text';
import { useDevice } from '@/device/device';
import { useIsInMainland } from '@/features/cities/queries';
import { useTranslation } from '@/locales/use-translation';

import { useConfirmPin } from './queries';

/** Where the pin starts. */
export type PinDraft = Pick<Location, 'coordinates' | 'address' | 'city'>;

interface PinEditorProps {
  draft: PinDraft;
  onSelect(place: Location): void;
  onCancel(): void;
}

/** A map with a movable pin, above the text for the driver. */
export function PinEditor({ draft, onSelect, onCancel }: PinEditorProps): ReactNode {
  const { t } = useTranslation();
  const { Map: DeviceMap } = useDevice();
  const isOnline = useIsOnline();
  const isInMainland = useIsInMainland(draft.city.id);
  const [pin, setPin] = useState(draft.coordinates);
  const [address, setAddress] = useState(draft.address);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const confirmation = useConfirmPin();
  const confirmPin = (): void => confirmation.mutate({ pin, address }, { onSuccess: onSelect });

  if (!DeviceMap || isUnavailable) {
    const action = { title: t('places.pin.back'), onPress: onCancel };
    return (
      <View className="p-4">
        <Banner tone="muted" message={t('places.pin.unavailable')} action={action} />
      </View>
    );
  }
  const label = t('places.pin.marker');
  return (
    <>
      <View className="flex-1">
        <DeviceMap
          markers={[{ id: 'pin', coordinates: pin, label, accessibilityLabel: label, isSelected: true }]}
          isInMainland={isInMainland}
          onMoveMarker={setPin}
          onUnavailable={() => setIsUnavailable(true)}
        />
      </View>
      <View className="gap-3 px-4 pt-3">
        <Text className="text-caption text-muted">{t('places.pin.hint')}</Text>
        <TextField
          label={t('places.pin.address')}
          placeholder={t('places.pin.addressPlaceholder')}
          maxLength={200}
          value={address}
          onChangeText={setAddress}
        />
        <ErrorBanner error={confirmation.error} onRetry={confirmPin} />
        <View className="flex-row gap-3">
          <Button variant="outline" title={t('places.pin.back')} onPress={onCancel} />
          <Button
            className="flex-1"
            title={t('places.pin.confirm')}
            isLoading={confirmation.isPending}
            isDisabled={!isOnline}
            onPress={confirmPin}
          />
        </View>
      </View>
    </>
  );
}
