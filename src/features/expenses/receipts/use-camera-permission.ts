import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { type CameraPermission, useDevice } from '@/device/device';

interface CameraPermissionState {
  /** Null until the first request has been answered. */
  permission: CameraPermission | null;
  requestPermission(): void;
}

/** Requests the permission on mount, and detects a change in the system settings when the app resumes. */
export function useCameraPermission(): CameraPermissionState {
  const { camera } = useDevice();
  const [permission, setPermission] = useState<CameraPermission | null>(null);
  const requestPermission = useCallback(() => {
    camera.requestPermission().then(setPermission, () => setPermission('denied'));
  }, [camera]);

  useEffect(() => {
    requestPermission();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') camera.getPermission().then(setPermission, () => setPermission('denied'));
    });
    return () => subscription.remove();
  }, [camera, requestPermission]);
  return { permission, requestPermission };
}
