import { create } from 'zustand';

import { clearOfflineCache } from '@/api/offline-cache';
import type { Credentials } from '@/api/schema';
import type { SecureStorage } from '@/device/device';

import { verifyToken } from './verify-token';

/** The public key is stored with the token, so that an offline start can verify it. */
export const CREDENTIALS_KEY = 'credentials';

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

export async function restoreSession(storage: SecureStorage): Promise<void> {
  useSessionStore.setState({ storage, session: null, hasExpired: false });
  try {
    const stored = await storage.getItem(CREDENTIALS_KEY);
    if (stored) useSessionStore.setState({ session: await createSession(JSON.parse(stored)) });
  } catch {
    // The token has expired, or the keystore can no longer decrypt it.
    await endSession('expired');
  }
}

export async function startSession(credentials: Credentials): Promise<void> {
  const session = await createSession(credentials);
  await useSessionStore.getState().storage?.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
  useSessionStore.setState({ session, hasExpired: false });
}

export async function endSession(cause: 'signedOut' | 'expired'): Promise<void> {
  useSessionStore.setState({ session: null, hasExpired: cause === 'expired' });
  await Promise.all([useSessionStore.getState().storage?.removeItem(CREDENTIALS_KEY), clearOfflineCache()]);
}
