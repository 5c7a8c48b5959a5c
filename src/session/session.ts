import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { Credentials } from '@/api/schema';
import type { SecureStorage } from '@/device/device';

import { useLanguageStore } from './language';
import { clearOfflineCache } from './offline-cache';
import { verifyToken } from './verify-token';

/** The public key is stored with the token, so that an offline start can verify it. */
export const CREDENTIALS_KEY = 'credentials';

/** Starts the storage key of each list of recent choices. */
export const RECENT_KEY_PREFIX = 'recent-';

export interface Session {
  token: string;
  email: string;
}

interface SessionState {
  session: Session | null;
  /** True if the last session ended without the user signing out. */
  hasExpired: boolean;
  /** Set by `restoreSession` when the app starts. */
  storage: SecureStorage | null;
}

export const useSessionStore = create<SessionState>(() => ({
  session: null,
  hasExpired: false,
  storage: null,
}));

async function createSession(credentials: Credentials): Promise<Session> {
  return { token: credentials.token, email: await verifyToken(credentials) };
}

/** A list of recent choices is cleared by its key, because its screen may not have loaded its store. */
async function clearUserData(): Promise<void> {
  await clearOfflineCache();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(RECENT_KEY_PREFIX)));
}

/** Never rejects: a storage failure must not hide why the session ended. */
async function removeStoredSession(): Promise<void> {
  const { storage } = useSessionStore.getState();
  await Promise.allSettled([storage?.removeItem(CREDENTIALS_KEY), clearUserData()]);
}

export async function restoreSession(storage: SecureStorage): Promise<void> {
  // A read can fail temporarily, so a failure leaves the credentials for the next start.
  const stored = await storage.getItem(CREDENTIALS_KEY).catch(() => null);
  if (!stored) {
    useSessionStore.setState({ storage, session: null, hasExpired: false });
    return clearUserData();
  }
  try {
    const session = await createSession(JSON.parse(stored));
    useSessionStore.setState({ storage, session, hasExpired: false });
  } catch {
    useSessionStore.setState({ storage });
    await endSession('expired');
  }
}

/** If the keystore fails, the session lasts until the app's process ends. The sign-in code is already used. */
export async function startSession(credentials: Credentials): Promise<void> {
  const session = await createSession(credentials);
  const { storage } = useSessionStore.getState();
  // After a failed write, the next start must not restore an earlier user's credentials.
  await storage?.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)).catch(removeStoredSession);
  useSessionStore.setState({ session, hasExpired: false });
}

export async function endSession(cause: 'signedOut' | 'expired'): Promise<void> {
  useSessionStore.setState({ session: null, hasExpired: cause === 'expired' });
  useLanguageStore.setState({ isChosen: false });
  await removeStoredSession();
}
