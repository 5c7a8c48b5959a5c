import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { FieldError } from '@/components/form/field';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { type PickedFile, useDevice } from '@/device/device';
import { useTranslation } from '@/locales/use-translation';

import { CameraCapture } from './camera-capture';

const SOURCES = [
  { name: 'camera', icon: 'photo-camera' },
  { name: 'library', icon: 'photo-library' },
  { name: 'pdf', icon: 'description' },
] as const;

type SourceName = (typeof SOURCES)[number]['name'];

/** Buttons instead of a sheet, because iOS cannot present a picker while a modal is being dismissed. */
export function ReceiptSources({ onPick }: { onPick(file: PickedFile): void }): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const picker = useMutation({
    mutationFn: (source: SourceName) =>
      source === 'pdf' ? device.pickDocument(['application/pdf']) : device.pickPhoto(),
  });

  function openSource(source: SourceName): void {
    Keyboard.dismiss();
    picker.reset();
    if (source === 'camera') setIsCameraOpen(true);
    else picker.mutate(source, { onSuccess: (file) => file && onPick(file) });
  }

  function acceptPhoto(file: PickedFile): void {
    setIsCameraOpen(false);
    onPick(file);
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-2">
        {SOURCES.map(({ name, icon }) => (
          <Touchable
            key={name}
            aria-label={t(`expenses.file.${name}`)}
            disabled={picker.isPending}
            onPress={() => openSource(name)}
            className="min-h-[68px] flex-1 items-center justify-center gap-1 rounded-field bg-primary/10 p-2"
          >
            <Icon name={icon} size={24} color="primary" />
            <Text className="text-center font-semibold text-primary">{t(`expenses.file.${name}`)}</Text>
          </Touchable>
        ))}
      </View>
      <FieldError error={picker.isError ? t('expenses.file.pickFailed') : undefined} />
      {isCameraOpen && <CameraCapture onCapture={acceptPhoto} onClose={() => setIsCameraOpen(false)} />}
    </View>
  );
}
