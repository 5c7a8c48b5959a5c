import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { type CameraPermission, useDevice } from '@/device/device';

interface CameraPermissionState {
  /** Null until the first request has been answered. */
  permission: CameraPermission | null;
  requestPermission(): void;
}

/** Requests the permission on mount, and detects a grant in the system settings when the app resumes. */
export function useCameraPermission(): CameraPermissionState {
  const { camera } = useDevice();
  const [permission, setPermission] = useState<CameraPermission | null>(null);
  const requestPermission = useCallback(() => {
    camera.requestPermission().then(setPermission, () => setPermission('denied'));
  }, [camera]);

  useEffect(() => {
    requestPermission();
    const subscription = AppState.addEventListener('change', async (state) => {
      if (state === 'active' && (await camera.getPermission()) === 'granted') setPermission('granted');
    });
    return () => subscription.remove();
  }, [camera, requestPermission]);
  return { permission, requestPermission };
}
