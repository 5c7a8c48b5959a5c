import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { useExclusiveMutation } from '@/api/use-exclusive-mutation';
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
  { name: 'files', icon: 'upload-file' },
] as const;

type SourceName = (typeof SOURCES)[number]['name'];

interface ReceiptSourcesProps {
  /** Shows the camera as one of three small buttons. */
  isCompact?: boolean;
  /** `files` is never empty. */
  onPick(files: PickedFile[]): void;
}

/** Buttons instead of a sheet, because iOS cannot present a picker while a modal is being dismissed. */
export function ReceiptSources({ isCompact, onPick }: ReceiptSourcesProps): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const picker = useExclusiveMutation({
    mutationFn: (source: SourceName) => (source === 'files' ? device.pickDocuments() : device.pickPhotos()),
  });

  function openSource(source: SourceName): void {
    Keyboard.dismiss();
    if (source !== 'camera')
      return picker.mutate(source, { onSuccess: (files) => files.length > 0 && onPick(files) });
    picker.reset();
    setIsCameraOpen(true);
  }

  function acceptPhoto(file: PickedFile): void {
    setIsCameraOpen(false);
    onPick([file]);
  }

  return (
    <View className="gap-2">
      {!isCompact && (
        <Touchable
          aria-label={t('expenses.file.scan')}
          disabled={picker.isPending}
          onPress={() => openSource('camera')}
          className="min-h-[76px] flex-row items-center gap-3 rounded-button bg-primary px-4 py-3"
        >
          <Icon name="qr-code-scanner" size={36} color="on-primary" />
          <View className="flex-1">
            <Text className="font-bold text-title text-on-primary">{t('expenses.file.scan')}</Text>
            <Text className="text-caption text-on-primary">{t('expenses.file.scanHint')}</Text>
          </View>
        </Touchable>
      )}
      <View className="flex-row gap-2">
        {SOURCES.filter(({ name }) => isCompact || name !== 'camera').map(({ name, icon }) => (
          <Touchable
            key={name}
            aria-label={t(`expenses.file.${name}`)}
            disabled={picker.isPending}
            onPress={() => openSource(name)}
            className="min-h-12 flex-1 flex-row flex-wrap content-center items-center justify-center gap-x-1.5 rounded-field bg-primary/10 p-2"
          >
            <Icon name={icon} size={20} color="primary" />
            <Text className="text-center font-semibold text-primary">{t(`expenses.file.${name}`)}</Text>
          </Touchable>
        ))}
      </View>
      <FieldError error={picker.isError ? t('expenses.file.pickFailed') : undefined} />
      {isCameraOpen && <CameraCapture onCapture={acceptPhoto} onClose={() => setIsCameraOpen(false)} />}
    </View>
  );
}
