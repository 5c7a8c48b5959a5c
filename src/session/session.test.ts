import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';

import { createRecentStore } from './create-recent-store';
import { CREDENTIALS_KEY, endSession, restoreSession, startSession, useSessionStore } from './session';
import { createTestPhone } from '../../tests/support/test-phone';

jest.mock('./verify-token', () => ({
  async verifyToken({ token }) {
    if (token === 'expired') throw new Error('"exp" claim timestamp check failed');
    return `${token}@company.example`;
  },
}));

const rejectOperation = () => Promise.reject(new Error('The keystore is unavailable'));
let storage;

const storeToken = (token) => storage.setItem(CREDENTIALS_KEY, JSON.stringify({ token }));

beforeEach(() => {
  storage = createTestPhone().device.secureStorage;
});

test('an expired token is reported as an expired session', async () => {
  await storeToken('expired');

  await restoreSession(storage);

  expect(useSessionStore.getState()).toMatchObject({ session: null, hasExpired: true });
});

test("an expired token's recent choices are cleared", async () => {
  const recentStore = createRecentStore('recent-test', 3, String);
  recentStore.addItem('Beijing');
  await storeToken('expired');

  await restoreSession(storage);

  expect((await renderHook(recentStore.useItems)).result.current).toEqual([]);
});

test('sign-out clears the recent choices of a screen that was not opened', async () => {
  await AsyncStorage.setItem('recent-places', '{}');

  await endSession('signedOut');

  expect(await AsyncStorage.getItem('recent-places')).toBeNull();
});

test('a start without credentials clears the offline cache', async () => {
  await AsyncStorage.setItem('offline-cache', '{}');

  await restoreSession(storage);

  expect(await AsyncStorage.getItem('offline-cache')).toBeNull();
});

test('a failed read leaves the credentials for the next start', async () => {
  await storeToken('wei');
  await restoreSession({ ...storage, getItem: rejectOperation });

  await restoreSession(storage);

  expect(useSessionStore.getState().session?.email).toBe('wei@company.example');
});

test('sign-in succeeds when the write fails', async () => {
  await restoreSession({ ...storage, setItem: rejectOperation });

  await startSession({ token: 'wei' });

  expect(useSessionStore.getState().session?.email).toBe('wei@company.example');
});

test("a failed write removes the previous user's credentials", async () => {
  await storeToken('previous');
  await restoreSession({ ...storage, getItem: rejectOperation, setItem: rejectOperation });

  await startSession({ token: 'wei' });

  expect(await storage.getItem(CREDENTIALS_KEY)).toBeNull();
});

test('sign-out succeeds when the deletion fails', async () => {
  await storeToken('wei');
  await restoreSession({ ...storage, removeItem: rejectOperation });

  await endSession('signedOut');

  expect(useSessionStore.getState().session).toBeNull();
});
