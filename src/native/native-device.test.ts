import { File } from 'expo-file-system';
import * as Linking from 'expo-linking';
import * as Network from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';

import { nativeDevice } from './native-device';
import { getLinkPath } from './native-links';

jest.mock('expo-location/next', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({ uri: `${directory}/${name}`, create() {}, async write() {} })),
}));
jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('expo-network', () => ({
  NetworkStateType: { NONE: 'NONE' },
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));

describe('links', () => {
  test.each([
    'farelane://orders/7',
    'farelane:///orders/7',
    'com.farelane.app://orders/7',
    'exp://laptop.example:8081/--/orders/7',
  ])('the path of %s is orders/7', (url) => {
    expect(getLinkPath(url)).toBe('orders/7');
  });

  test('the link of a cold start is not reported to a recreated activity', () => {
    const getUrl = jest.mocked(Linking.getLinkingURL).mockReturnValue('farelane://orders/7');
    jest.mocked(Linking.clearInitialURL).mockImplementation(() => getUrl.mockReturnValue(null));
    const listener = jest.fn();

    nativeDevice.subscribeToLinks(listener)();
    nativeDevice.subscribeToLinks(listener)();

    expect(listener.mock.calls).toEqual([['orders/7']]);
  });
});

describe('network', () => {
  test.each([
    ['NONE', false],
    ['UNKNOWN', true],
  ])('a network of type %s gives isOnline=%s', async (type, expectedIsOnline) => {
    jest.mocked(Network.getNetworkStateAsync).mockResolvedValue({ type, isConnected: false });

    expect(await new Promise(nativeDevice.subscribeToNetwork)).toBe(expectedIsOnline);
  });

  test('a slow initial read does not overwrite a later event', async () => {
    const initialRead = Promise.resolve({ type: 'NONE' });
    jest.mocked(Network.getNetworkStateAsync).mockReturnValue(initialRead);
    const listener = jest.fn();
    nativeDevice.subscribeToNetwork(listener);

    jest.mocked(Network.addNetworkStateListener).mock.lastCall[0]({ type: 'WIFI' });
    await initialRead;

    expect(listener.mock.calls).toEqual([[true]]);
  });
});

describe('sharing', () => {
  const shareFile = (name) => nativeDevice.shareFile({ name, mimeType: 'text/csv', bytes: new Uint8Array() });

  test('a file name cannot leave the cache directory', async () => {
    await shareFile('../A/B 100%.csv');

    expect(Sharing.shareAsync).toHaveBeenLastCalledWith('file:///cache/..-A-B 100-.csv', {
      mimeType: 'text/csv',
    });
  });

  test('a long Chinese file name is cut to 255 bytes', async () => {
    await shareFile(`${'星'.repeat(200)}.csv`);

    expect(jest.mocked(File).mock.lastCall[1]).toBe(`${'星'.repeat(81)}.csv`);
  });

  const remoteFile = {
    name: 'a.zip',
    mimeType: 'application/zip',
    url: 'https://api.example/a',
    headers: { Authorization: 'Bearer token' },
  };

  test('a remote file is downloaded with its headers to the file that is shared', async () => {
    File.createDownloadTask = jest.fn(() => ({ async downloadAsync() {} }));

    await nativeDevice.shareRemoteFile(remoteFile);

    const uri = 'file:///cache/a.zip';
    expect(File.createDownloadTask).toHaveBeenCalledWith(remoteFile.url, expect.objectContaining({ uri }), {
      headers: remoteFile.headers,
    });
    expect(Sharing.shareAsync).toHaveBeenLastCalledWith(uri, { mimeType: 'application/zip' });
  });
});

test('a secure item is excluded from backups to other phones', async () => {
  await nativeDevice.secureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
