import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { Platform, Share } from 'react-native';

import type { Device } from '@/device/device';

import { openMap } from './map-app';
import { nativeCamera } from './native-camera';
import { AndroidDatePicker, IosDatePicker } from './native-date-picker';
import { pickDocument, pickDocuments, shareFile, shareRemoteFile } from './native-files';
import { subscribeToLinks } from './native-links';
import { getCurrentLocation } from './native-location';
import { NativeMap } from './native-map';
import { subscribeToNetwork } from './native-network';
import { pickPhotos } from './native-photos';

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
  Map: hasMap ? NativeMap : null,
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
  pickPhotos,
  camera: nativeCamera,
  openMap,

  async openUrl(url) {
    await Linking.openURL(url);
  },
};
