import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { MapDestination } from '@/device/device';

import { convertToGcj02 } from './map-coordinates';

/** Apple Maps on iOS. On Android, a `geo:` URL lets the user choose among the installed map apps. */
export function buildMapUrl({ name, coordinates, isInMainland }: MapDestination, platform: string): string {
  const { latitude, longitude } = isInMainland ? convertToGcj02(coordinates) : coordinates;
  const point = `${latitude.toFixed(6)},${longitude.toFixed(6)}`;
  if (platform === 'ios') return `https://maps.apple.com/?ll=${point}&q=${encodeURIComponent(name)}`;
  // A parenthesis would end the label.
  return `geo:${point}?q=${point}(${encodeURIComponent(name.replace(/[()]/g, ' '))})`;
}

export async function openMap(destination: MapDestination): Promise<void> {
  await Linking.openURL(buildMapUrl(destination, Platform.OS));
}
