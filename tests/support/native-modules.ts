/* eslint-disable @typescript-eslint/no-require-imports -- A mock's factory cannot use imports. */
/** Replaces the native code that Node cannot run. */
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({
  randomUUID: () => require('node:crypto').randomUUID(),
  getRandomBytes: (byteCount: number) => require('node:crypto').randomBytes(byteCount),
}));
jest.mock('react-native/Libraries/Network/RCTNetworking', () => require('./node-networking'));

// There is no layout, so FlashList is told that its viewport holds many items.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 3000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
  };
});

globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;

// Hermes has no WebCrypto.
Object.defineProperty(globalThis, 'crypto', { value: undefined, writable: true, configurable: true });
delete globalThis.CryptoKey;
