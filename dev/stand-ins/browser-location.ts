import type { LocationResult } from '@/device/device';

const FIX_TIMEOUT_MS = 15_000;

export function getCurrentLocation(): Promise<LocationResult> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude } }) =>
        resolve({ status: 'found', coordinates: { latitude, longitude } }),
      (error) => resolve({ status: error.code === error.PERMISSION_DENIED ? 'blocked' : 'unavailable' }),
      { timeout: FIX_TIMEOUT_MS },
    );
  });
}
