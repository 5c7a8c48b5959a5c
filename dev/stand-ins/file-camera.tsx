import { type ReactNode, useEffect, useImperativeHandle } from 'react';

import type { CameraPermission, CameraPreviewProps, DeviceCamera, PickedFile } from '@/device/device';

interface FileCameraOptions {
  pickFile(): Promise<PickedFile | null>;
  readPermission(): CameraPermission;
}

/** A camera without a preview image. Its shutter returns the result of `pickFile`. */
export function createFileCamera({ pickFile, readPermission }: FileCameraOptions): DeviceCamera {
  function Preview({ ref, onReady }: CameraPreviewProps): ReactNode {
    useEffect(() => onReady(), [onReady]);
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
