// Unlike the package's main entry point, this one falls back to Android's provider without Google Play services.
import { Location } from 'expo-location/next';

import type { LocationResult } from '@/device/device';

const FIX_TIMEOUT_SECONDS = 15;
const MAX_FIX_AGE_SECONDS = 120;

export async function getCurrentLocation(): Promise<LocationResult> {
  const permission = await Location.requestForegroundPermissions();
  if (!permission.granted) return { status: permission.canAskAgain ? 'denied' : 'blocked' };
  // It rejects on iOS if location services are off. After the timeout it returns the last fix, however old.
  const position = await Location.getPosition({ timeout: FIX_TIMEOUT_SECONDS }).catch(() => null);
  if (!position || Date.now() - position.timestamp > MAX_FIX_AGE_SECONDS * 1000)
    return { status: 'unavailable' };
  const { latitude, longitude } = position.coordinates;
  return { status: 'found', coordinates: { latitude, longitude } };
}
