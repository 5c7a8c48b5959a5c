import axios from 'axios';
import { EventEmitter } from 'node:events';

import type { CameraPermission, Device, DownloadedFile, LocationResult, PickedFile } from '@/device/device';

import { createFileCamera } from '../../dev/stand-ins/file-camera';
import { SchematicMap } from '../../dev/stand-ins/schematic-map';
import { TextDatePicker } from '../../dev/stand-ins/text-date-picker';

/** A `Device` in memory, with the controls and records that tests need. */
export function createTestPhone(initialLinkPath?: string) {
  const secureItems = new Map<string, string>();
  const sharedTexts: string[] = [];
  const sharedFiles: DownloadedFile[] = [];
  const openedUrls: string[] = [];
  const filesToPick: PickedFile[] = [];
  const emitter = new EventEmitter();
  let isOnline = true;
  let cameraPermission: CameraPermission = 'granted';
  let location: LocationResult = { status: 'denied' };

  function subscribe(eventName, listener) {
    emitter.on(eventName, listener);
    return () => void emitter.off(eventName, listener);
  }

  const device: Device = {
    secureStorage: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => void secureItems.set(key, value),
      removeItem: async (key) => void secureItems.delete(key),
    },
    DatePicker: TextDatePicker,
    Map: SchematicMap,
    subscribeToNetwork(listener) {
      listener(isOnline);
      return subscribe('network', listener);
    },
    subscribeToLinks(listener) {
      if (initialLinkPath) listener(initialLinkPath);
      initialLinkPath = undefined;
      return subscribe('link', listener);
    },
    getCurrentLocation: async () => location,
    openSettings: async () => void openedUrls.push('app-settings:'),
    shareText: async (text) => void sharedTexts.push(text),
    shareFile: async (file) => void sharedFiles.push(file),
    async shareRemoteFile({ url, headers, ...file }) {
      const { data } = await axios.get(url, { headers, responseType: 'arraybuffer' });
      sharedFiles.push({ ...file, bytes: new Uint8Array(data) });
    },
    pickDocument: async () => filesToPick.shift() ?? null,
    pickDocuments: async () => filesToPick.splice(0),
    pickPhotos: async () => filesToPick.splice(0),
    camera: createFileCamera({
      pickFile: async () => filesToPick.shift() ?? null,
      readPermission: () => cameraPermission,
      subscribeToCodes: (listener) => subscribe('code', listener),
    }),
    openUrl: async (url) => void openedUrls.push(url),
    openMap: async ({ name }) => void openedUrls.push(`map:${name}`),
  };

  return {
    device,
    secureItems,
    sharedTexts,
    sharedFiles,
    openedUrls,
    /** Makes the next picker return this file. */
    queueFile(name: string, content: Buffer | string) {
      const uri = `data:;base64,${Buffer.from(content).toString('base64')}`;
      filesToPick.push({ name, formValue: { uri, name, type: 'application/octet-stream' } });
    },
    setLocation: (result: LocationResult) => void (location = result),
    setCameraPermission: (permission: CameraPermission) => void (cameraPermission = permission),
    showCodeToCamera: (text: string) => void emitter.emit('code', text),
    openLink: (path: string) => void emitter.emit('link', path),
    setOnline(newState: boolean) {
      isOnline = newState;
      emitter.emit('network', newState);
    },
  };
}
