import type { Profile } from '@kayoeru/contract/profile';
import { createContext, use } from 'react';
import type { Remote } from '@/core/network/api';
import { profileApi, useProfileWithEdits } from './repository';

export const ProfileContext = createContext<Profile | null>(null);

export function useRemoteProfile(): Remote<Profile> {
  return useProfileWithEdits(profileApi.useProfileQuery());
}

/** The signed-in user, with any edits that are waiting. */
export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('The profile is read outside the signed-in screens.');
  return profile;
}
