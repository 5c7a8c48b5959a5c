import type { CameraPermission, Device } from '@/device/device';

import { pickFile, pickFiles, saveFile, saveRemoteFile } from './browser-files';
import { getCurrentLocation } from './browser-location';
import { createFileCamera } from './file-camera';
import { SchematicMap } from './schematic-map';
import { TextDatePicker } from './text-date-picker';

export const browserDevice: Device = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  DatePicker: TextDatePicker,
  Map: SchematicMap,

  subscribeToNetwork(listener) {
    const reportState = (): void => listener(navigator.onLine);
    const controller = new AbortController();
    addEventListener('online', reportState, { signal: controller.signal });
    addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },

  /** The page's fragment stands for a deep link: `#orders/<id>`. */
  subscribeToLinks(listener) {
    const reportLink = (): void => listener(location.hash.slice(1));
    addEventListener('hashchange', reportLink);
    reportLink();
    return () => removeEventListener('hashchange', reportLink);
  },

  getCurrentLocation,
  openSettings: async () => alert("Change the permission in the browser's site settings."),
  shareText: (text) => navigator.clipboard.writeText(text),
  shareFile: saveFile,
  shareRemoteFile: saveRemoteFile,
  pickDocument: pickFile,
  pickDocuments: () => pickFiles([]),
  pickPhotos: () => pickFiles(['image/*']),
  camera: createFileCamera({
    pickFile: () => pickFile(['image/*']),
    readPermission: () => (localStorage.getItem('camera-permission') as CameraPermission | null) ?? 'granted',
  }),
  openUrl: async (url) => void open(url),
  openMap: async ({ name }) => alert(`A phone opens its map app at ${name}.`),
};
