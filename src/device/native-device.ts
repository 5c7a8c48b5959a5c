import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import * as Network from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { Platform, Share } from 'react-native';

import type { Device } from './device';
import { nativeCamera } from './native-camera';
import { AndroidDatePicker, IosDatePicker } from './native-date-picker';
import { pickDocument, shareFile } from './native-files';
import { getCurrentLocation } from './native-location';
import { NativeMap } from './native-map';
import { pickPhoto } from './native-photos';

const hasMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsApiKey;

/** Accepts `farelane://orders/1` and Expo Go's `exp://host/--/orders/1`. */
export function getLinkPath(url: string): string {
  return url.replace(/^.*\/--\//, '').replace(/^farelane:\/*/, '');
}

export const nativeDevice: Device = {
  secureStorage: {
    getItem: (key) => SecureStore.getItemAsync(key),
    setItem: (key, value) => SecureStore.setItemAsync(key, value),
    removeItem: (key) => SecureStore.deleteItemAsync(key),
  },
  DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  Map: hasMap ? NativeMap : null,

  subscribeToNetwork(listener) {
    // `isInternetReachable` is not used: Android probes hosts that mainland networks can block.
    const reportState = (state: Network.NetworkState): void => listener(state.isConnected !== false);
    void Network.getNetworkStateAsync().then(reportState);
    const subscription = Network.addNetworkStateListener(reportState);
    return () => subscription.remove();
  },

  subscribeToLinks(listener) {
    const initialUrl = Linking.getLinkingURL();
    if (initialUrl) listener(getLinkPath(initialUrl));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(getLinkPath(url)));
    return () => subscription.remove();
  },

  getCurrentLocation,
  openSettings: () => Linking.openSettings(),

  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile,
  pickDocument,
  pickPhoto,
  camera: nativeCamera,

  async openUrl(url) {
    await Linking.openURL(url);
  },
};
