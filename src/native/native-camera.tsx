import type { PermissionResponse } from 'expo';
import { Camera, CameraView } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef } from 'react';

import type { CameraPermission, CameraPreviewProps, DeviceCamera } from '@/device/device';

import { convertToJpeg } from './native-photos';

function convertPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}

function NativeCameraPreview({
  ref,
  isTorchOn,
  onReady,
  onScanCode,
  onUnavailable,
}: CameraPreviewProps): ReactNode {
  const viewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!viewRef.current) throw new Error('takePhoto requires a mounted CameraView');
      return convertToJpeg(await viewRef.current.takePictureAsync());
    },
  }));
  return (
    <CameraView
      ref={viewRef}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScanCode(data)}
      onCameraReady={onReady}
      onMountError={onUnavailable}
      style={{ flex: 1 }}
    />
  );
}

export const nativeCamera: DeviceCamera = {
  getPermission: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),
  Preview: NativeCameraPreview,
};
