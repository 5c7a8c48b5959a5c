import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { HeaderButton } from '@/components/header';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { type CameraHandle, type PickedFile, useDevice } from '@/device/device';
import { useTranslation } from '@/locales/use-translation';
import { useColors } from '@/theme/use-colors';

import { FullScreenModal, ModalToolbar } from './full-screen-modal';
import { useCameraPermission } from './use-camera-permission';

const INVOICE_QR_PATTERN = /^01,\d\d,/;

interface CameraCaptureProps {
  onCapture(file: PickedFile): void;
  onClose(): void;
}

function Viewfinder({ onCapture, onClose }: CameraCaptureProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { Preview } = useDevice().camera;
  const cameraRef = useRef<CameraHandle>(null);
  const hasScannedRef = useRef(false);
  const [status, setStatus] = useState<'starting' | 'ready' | 'unavailable'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const capture = useMutation({ mutationFn: (camera: CameraHandle) => camera.takePhoto() });

  function takePhoto(): void {
    if (cameraRef.current) capture.mutate(cameraRef.current, { onSuccess: (file) => onCapture(file) });
  }

  /** The server reads the code from the photo. After a failure the shutter takes over, so it cannot loop. */
  function captureInvoice(text: string): void {
    if (status !== 'ready' || hasScannedRef.current || !capture.isIdle || !INVOICE_QR_PATTERN.test(text))
      return;
    hasScannedRef.current = true;
    takePhoto();
  }

  if (status === 'unavailable') {
    return (
      <EmptyState
        icon="no-photography"
        tone="error"
        title={t('expenses.camera.unavailable')}
        message={t('expenses.camera.unavailableHint')}
        action={{ title: t('common.back'), onPress: onClose }}
      />
    );
  }
  return (
    <>
      <View className="flex-1 bg-scrim">
        <Preview
          ref={cameraRef}
          isTorchOn={isTorchOn}
          onReady={() => setStatus('ready')}
          onScanCode={captureInvoice}
          onUnavailable={() => setStatus('unavailable')}
        />
        <View
          className="absolute inset-6 rounded-card border-2 border-on-header/60"
          style={{ pointerEvents: 'none' }}
        />
      </View>
      <ModalToolbar>
        <Text role={capture.isError ? 'alert' : undefined} className="text-center text-on-header">
          {t(capture.isError ? 'expenses.camera.captureFailed' : 'expenses.camera.hint')}
        </Text>
        <View className="flex-row items-center justify-around">
          <View className="w-11" />
          <Touchable
            aria-label={t('expenses.camera.shutter')}
            disabled={status !== 'ready' || capture.isPending}
            onPress={takePhoto}
            className="h-[72px] w-[72px] rounded-full border-4 border-on-header p-1"
          >
            <View className="flex-1 items-center justify-center rounded-full bg-on-header">
              {capture.isPending && <ActivityIndicator color={colors.header} />}
            </View>
          </Touchable>
          <HeaderButton
            icon={isTorchOn ? 'flashlight-off' : 'flashlight-on'}
            label={t(isTorchOn ? 'expenses.camera.torchOff' : 'expenses.camera.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </ModalToolbar>
    </>
  );
}

export function CameraCapture(props: CameraCaptureProps): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const { permission, requestPermission } = useCameraPermission();
  return (
    <FullScreenModal title={t('expenses.camera.title')} onClose={props.onClose}>
      {permission === 'granted' && <Viewfinder {...props} />}
      {permission === 'denied' && (
        <EmptyState
          icon="photo-camera"
          title={t('expenses.camera.denied')}
          message={t('expenses.camera.deniedHint')}
          action={{ title: t('expenses.camera.allow'), onPress: requestPermission }}
        />
      )}
      {permission === 'blocked' && (
        <EmptyState
          icon="no-photography"
          tone="warning"
          title={t('expenses.camera.blocked')}
          message={t('expenses.camera.blockedHint')}
          action={{ title: t('expenses.camera.openSettings'), onPress: () => void device.openSettings() }}
        />
      )}
    </FullScreenModal>
  );
}
