import { type ReactNode, useEffect, useImperativeHandle } from 'react';

import type { CameraPermission, CameraPreviewProps, DeviceCamera, PickedFile } from '@/device/device';

interface FileCameraOptions {
  pickFile(): Promise<PickedFile | null>;
  readPermission(): CameraPermission;
  /** Reports the QR codes that come into view. */
  subscribeToCodes?(listener: (text: string) => void): () => void;
}

/** A camera without a preview image. Its shutter returns the result of `pickFile`. */
export function createFileCamera({
  pickFile,
  readPermission,
  subscribeToCodes,
}: FileCameraOptions): DeviceCamera {
  function Preview({ ref, onReady, onScanCode }: CameraPreviewProps): ReactNode {
    useEffect(() => onReady(), [onReady]);
    useEffect(() => subscribeToCodes?.(onScanCode), [onScanCode]);
    useImperativeHandle(ref, () => ({
      takePhoto: async () => (await pickFile()) ?? Promise.reject(new Error('pickFile returned null')),
    }));
    return null;
  }
  return {
    getPermission: async () => readPermission(),
    requestPermission: async () => readPermission(),
    Preview,
  };
}
