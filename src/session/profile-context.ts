import { createContext, use } from 'react';

import type { Profile } from '@/api/schema';

export const ProfileContext = createContext<Profile | null>(null);

/** The signed-in employee. Available on every screen of the main navigator. */
export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('useProfile requires a ProfileContext provider');
  return profile;
}
