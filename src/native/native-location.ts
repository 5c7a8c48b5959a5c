import * as Location from 'expo-location';

import type { LocationResult } from '@/device/device';

const FIX_TIMEOUT_MS = 15_000;

/** `getCurrentPositionAsync` has no timeout, and indoors it may never settle. */
function getPosition(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export async function getCurrentLocation(): Promise<LocationResult> {
  const permission = await Location.requestForegroundPermissionsAsync();
  if (!permission.granted) return { status: permission.canAskAgain ? 'denied' : 'blocked' };
  const position = await getPosition();
  if (!position) return { status: 'unavailable' };
  const { latitude, longitude } = position.coords;
  return { status: 'found', coordinates: { latitude, longitude } };
}
