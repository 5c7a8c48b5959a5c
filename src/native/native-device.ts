import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { Platform, Share } from 'react-native';

import type { Device } from '@/device/device';

import { AndroidDatePicker, IosDatePicker } from './native-date-picker';
import { pickDocument, pickDocuments, shareFile, shareRemoteFile } from './native-files';
import { subscribeToLinks } from './native-links';
import { getCurrentLocation } from './native-location';
import { subscribeToNetwork } from './native-network';

const hasMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsApiKey;

/** Readable when iOS prewarms the app on a locked phone, and never restored from a backup to another phone. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeDevice: Device = {
  secureStorage: {
    getItem: (key) => SecureStore.getItemAsync(key),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key),
  },
  DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  subscribeToNetwork,
  subscribeToLinks,
  getCurrentLocation,
  openSettings: () => Linking.openSettings(),

  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile,
  shareRemoteFile,
  pickDocument,
  pickDocuments,

  async openUrl(url) {
    await Linking.openURL(url);
  },

  // These load on first use, so that startup does not evaluate their libraries.
  get Map() {
    return hasMap ? (require('./native-map') as typeof import('./native-map')).NativeMap : null;
  },
  get openMap() {
    return (require('./map-app') as typeof import('./map-app')).openMap;
  },
  get camera() {
    return (require('./native-camera') as typeof import('./native-camera')).nativeCamera;
  },
  get pickPhotos() {
    return (require('./native-photos') as typeof import('./native-photos')).pickPhotos;
  },
};
