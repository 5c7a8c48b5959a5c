import { createContext, use } from 'react';

import type { Permission, Profile } from '@/api/schema';

export const ProfileContext = createContext<Profile | null>(null);

/** The signed-in employee. Available on every screen of the main navigator. */
export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('useProfile requires a ProfileContext provider');
  return profile;
}

export function usePermissionCheck(): (permission: Permission) => boolean {
  const { permissions } = useProfile();
  return (permission) => permissions.includes(permission);
}
